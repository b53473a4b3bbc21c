import { addCalendarDays, getLocalDay } from "./time";
import type { ChargeNotice } from "../schemas/charges";

interface Discount {
  /** The reduced amount, rounded down in the motorist's favour. */
  amountMinor: number;
  /** The last local day on which the reduced amount applies. */
  lastDay: string;
}

export type DatedCharge = Pick<ChargeNotice, "issuedAt" | "terms">;

function getLastDay({ issuedAt, terms }: DatedCharge, dayCount: number, timeZone: string): string {
  return addCalendarDays(
    getLocalDay(issuedAt, timeZone),
    terms?.countsIssueDay ? dayCount - 1 : dayCount,
  );
}

/** Returns the last local day for payment, or null if the ticket states none. */
export function getDueDay(charge: DatedCharge, timeZone: string): string | null {
  return charge.terms?.paymentDays ? getLastDay(charge, charge.terms.paymentDays, timeZone) : null;
}

/** Returns the early-payment offer of `charge`, or null when it has none. */
export function getDiscount(
  charge: DatedCharge & Pick<ChargeNotice, "amountMinor" | "discountPercent" | "discountDays">,
  timeZone: string,
): Discount | null {
  const { amountMinor, discountPercent, discountDays } = charge;
  if (discountPercent === null || discountDays === null) return null;
  return {
    amountMinor: Math.floor((amountMinor * (100 - discountPercent)) / 100),
    lastDay: getLastDay(charge, discountDays, timeZone),
  };
}
