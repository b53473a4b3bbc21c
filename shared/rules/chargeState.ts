import type { Charge } from "../schemas/charges";

// Every switch is exhaustive, so a new status does not compile until each rule decides it.

/** The fields of a charge that these rules depend on. */
export type ChargeState = Pick<Charge, "status">;

/** Whether the charge has been issued and not cancelled. */
function isActive({ status }: ChargeState): boolean {
  switch (status) {
    case "queued_offline":
    case "issued":
    case "disputed":
    case "upheld":
      return true;
    case "draft":
    case "cancelled":
    case "unknown":
      return false;
  }
}

/** Whether the charge is part of totals, and makes a second charge a duplicate. */
export function isCounted(charge: ChargeState): boolean {
  return isActive(charge);
}

/** Whether the motorist is asked to pay. A dispute does not suspend the charge. */
export function isPayable(charge: ChargeState): boolean {
  return isActive(charge);
}

/** A ticket demands payment, so only a payable charge has one. */
export function isPrintable(charge: ChargeState): boolean {
  return isPayable(charge);
}

/** Whether a review can open, and can end with the charge confirmed. */
export function isReviewable(charge: ChargeState): boolean {
  return isActive(charge);
}

/** Whether the motorist can open a dispute or add to it. The decision to uphold is final. */
export function isDisputable({ status }: ChargeState): boolean {
  switch (status) {
    case "issued":
    case "disputed":
      return true;
    case "draft":
    case "queued_offline":
    case "upheld":
    case "cancelled":
    case "unknown":
      return false;
  }
}
