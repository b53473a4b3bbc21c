import { getLocalDay, type Instant } from "./time";
import type { Charge } from "../schemas/charges";

/** Whether the issuer can replace `charge` with a correction at the time `at`. */
export function isCorrectable(charge: Charge, at: Instant, timeZone: string): boolean {
  const isUndisputed = charge.status === "issued" || charge.status === "queued_offline";
  const isIssueDay = getLocalDay(charge.issuedAt, timeZone) === getLocalDay(at, timeZone);
  return (
    isUndisputed && isIssueDay && charge.replacedByChargeId === null && charge.payments.length === 0
  );
}

/** Whether `correction` could void a ticket unnoticed. `original` is then suspended, not cancelled. */
export function needsApproval(
  original: Pick<Charge, "plate" | "amountMinor">,
  correction: Pick<Charge, "plate" | "amountMinor">,
): boolean {
  return correction.plate !== original.plate || correction.amountMinor < original.amountMinor;
}
