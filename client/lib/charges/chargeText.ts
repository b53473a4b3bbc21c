import { BODY_TYPE_LABELS, formatVehicle } from "@shared/format/charge";
import { joinDetails } from "@shared/format/text";
import type { Charge } from "@shared/schemas/charges";
import type { ViolationCode } from "@shared/schemas/violationCodes";

/** `Blue Volkswagen Golf` for a car, or `White Ford Transit · Van` */
export function formatVehicleWithBodyType(
  vehicle: Pick<Charge, "colour" | "make" | "model" | "bodyType">,
): string {
  const { bodyType } = vehicle;
  return joinDetails(formatVehicle(vehicle), bodyType !== "car" && BODY_TYPE_LABELS[bodyType]);
}

/** `05 · Paid time expired` */
export function formatViolationCode({ code, description }: ViolationCode): string {
  return joinDetails(code, description);
}
