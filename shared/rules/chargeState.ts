import type { Charge, ChargeNotice } from "../schemas/charges";

// Every switch is exhaustive, so a new status does not compile until each rule decides it.

/** The fields of a charge that these rules depend on. */
export type ChargeState = Pick<Charge, "status" | "kind" | "isSuspended">;

export function getChargeKind({
  kind,
  amountMinor,
}: Pick<ChargeNotice, "kind" | "amountMinor">): Charge["kind"] {
  return amountMinor === 0 ? "warning" : (kind ?? "charge");
}

/** Whether the charge or warning has been issued and not cancelled. */
export function isActive({ status }: ChargeState): boolean {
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
  return isPrintable(charge) && charge.kind === "charge";
}

/** Whether the motorist is asked to pay. A dispute does not suspend the charge. */
export function isPayable(charge: ChargeState): boolean {
  return isCounted(charge);
}

/** Whether what the ticket says still holds. */
export function isPrintable(charge: ChargeState): boolean {
  return isActive(charge) && !charge.isSuspended;
}

/** Whether a review can open, and can end with the charge confirmed. */
export function isReviewable(charge: ChargeState): boolean {
  return isActive(charge);
}

/** Whether the motorist can open a dispute or add to it. The decision to uphold is final. */
export function isDisputable(charge: ChargeState): boolean {
  switch (charge.status) {
    case "issued":
    case "disputed":
      return isPayable(charge);
    case "draft":
    case "queued_offline":
    case "upheld":
    case "cancelled":
    case "unknown":
      return false;
  }
}
