import { capitalize } from "es-toolkit";

import { joinDetails } from "./text";
import type { BodyType, Charge, ChargeNotice, ChargeStatus } from "../schemas/charges";

export const CHARGE_STATUS_LABELS: Record<ChargeStatus, string> = {
  draft: "Draft",
  queued_offline: "Waiting to sync",
  issued: "Issued",
  disputed: "Disputed",
  upheld: "Upheld",
  cancelled: "Cancelled",
  unknown: "Other status",
};

export const BODY_TYPE_LABELS: Record<BodyType, string> = {
  car: "Car",
  suv: "SUV",
  van: "Van",
  motorcycle: "Motorcycle",
  lorry: "Lorry",
  bus: "Bus",
  other: "Other",
};

/** `Blue Volkswagen Golf` */
export function formatVehicle({
  colour,
  make,
  model,
}: Pick<Charge, "colour" | "make" | "model">): string {
  return [colour !== "unknown" && capitalize(colour), make, model].filter(Boolean).join(" ");
}

/** `05 · Paid time expired` */
export function formatViolation(
  charge: Pick<ChargeNotice, "violationCode" | "violationDescription">,
): string {
  return joinDetails(charge.violationCode, charge.violationDescription);
}
