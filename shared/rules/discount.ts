import { addCalendarDays, getLocalDay } from "./time";
import type { ChargeNotice } from "../schemas/charges";

interface Discount {
  /** The reduced amount, rounded down in the motorist's favour. */
  amountMinor: number;
  /** The last local day on which the reduced amount applies. */
  lastDay: string;
}

/** Returns the early-payment offer of `charge`, or null when it has none. */
export function getDiscount(
  charge: Pick<ChargeNotice, "amountMinor" | "discountPercent" | "discountDays" | "issuedAt">,
  timeZone: string,
): Discount | null {
  const { amountMinor, discountPercent, discountDays, issuedAt } = charge;
  if (discountPercent === null || discountDays === null) return null;
  return {
    amountMinor: Math.floor((amountMinor * (100 - discountPercent)) / 100),
    lastDay: addCalendarDays(getLocalDay(issuedAt, timeZone), discountDays),
  };
}
