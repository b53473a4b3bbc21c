import { MINUTE_MS } from "./time";
import { formatDuration } from "../format/time";
import type { Charge } from "../schemas/charges";

/** An older fix selects no zone, and may not be where the agent now is. */
export const MAX_FRESH_FIX_AGE_MS = 2 * MINUTE_MS;
/** A less accurate fix does not show which street the agent is in. */
export const MAX_USABLE_ACCURACY_M = 50;

type ChargePosition = Pick<Charge, "accuracyM" | "positionAt" | "observedFrom" | "issuedAt">;

/** `GPS, within 6 m`, `Approximate, within 800 m`, `Last known, 12 min earlier`, or null if unknown. */
export function describePosition({
  accuracyM,
  positionAt,
  observedFrom,
  issuedAt,
}: ChargePosition): string | null {
  const ageMs =
    positionAt === null ? 0 : Date.parse(observedFrom ?? issuedAt) - Date.parse(positionAt);
  if (ageMs > MAX_FRESH_FIX_AGE_MS) return `Last known, ${formatDuration(ageMs)} earlier`;
  if (accuracyM === null) return null;
  return `${accuracyM > MAX_USABLE_ACCURACY_M ? "Approximate" : "GPS"}, within ${Math.ceil(accuracyM)} m`;
}
