import { capitalize, compact } from "es-toolkit";

import { formatMoney } from "./money";
import { joinDetails } from "./text";
import type { ChargeState } from "../rules/chargeState";
import type { BodyType, Charge, ChargeNotice, ChargeStatus } from "../schemas/charges";
import type { ServiceRecord } from "../schemas/chargeService";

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

export const SERVICE_METHOD_LABELS: Record<ServiceRecord["method"], string> = {
  windscreen: "Fixed to the windscreen",
  handed: "Handed to the driver",
  drove_away: "Not served: vehicle drove away",
  prevented: "Not served: officer was prevented",
  unknown: "Service recorded",
};

/** `Level 2, Quay Garage` */
export function formatLocation({
  location,
  zoneName,
}: Pick<Charge, "location" | "zoneName">): string {
  return compact([location, zoneName]).join(", ");
}

/** `£70.00` or `Warning` */
export function formatChargeAmount({
  kind,
  amountMinor,
  currency,
}: Pick<Charge, "kind" | "amountMinor" | "currency">): string {
  return kind === "warning" ? "Warning" : formatMoney(amountMinor, currency);
}

export function formatChargeStatus(charge: ChargeState): string {
  return charge.isSuspended ? "Suspended" : CHARGE_STATUS_LABELS[charge.status];
}

/** Returns null if there is nothing to say, as for an operator that records no payments. */
export function describePaymentState(
  charge: Charge,
): { label: string; tone: "success" | "warning" | "danger" } | null {
  if (charge.refundDueMinor > 0) {
    return {
      label: `Refund ${formatMoney(charge.refundDueMinor, charge.currency)}`,
      tone: "warning",
    };
  }
  if (charge.paidAt) return { label: "Paid", tone: "success" };
  if (charge.arrears === null) return null;
  return {
    label: capitalize(charge.arrears),
    tone: charge.arrears === "overdue" ? "danger" : "warning",
  };
}
