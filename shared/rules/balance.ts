import { orderBy, takeRightWhile } from "es-toolkit";

import { type ChargeState, isPayable } from "./chargeState";
import { type DatedCharge, getDiscount, getDueDay } from "./discount";
import { toClampedTimestamp } from "./localTime";
import { DAY_MS, getDayRange, toTimestamp } from "./time";
import type { ChargePayment } from "../schemas/chargePayments";
import type { Charge } from "../schemas/charges";

/** When a charge whose ticket states no due date becomes overdue, unless its discount lasts longer. */
export const DEFAULT_PAYMENT_DAYS = 28;

type DiscountedCharge = DatedCharge &
  Pick<Charge, "amountMinor" | "discountPercent" | "discountDays" | "dispute">;
export type BalanceCharge = DiscountedCharge & ChargeState & Pick<Charge, "payments">;

interface DiscountPeriod {
  amountMinor: number;
  /** Null while a dispute holds the discount. */
  lastDay: string | null;
  endMs: number;
}

export interface Balance extends Pick<Charge, "balanceMinor" | "refundDueMinor" | "paidAt"> {
  /** Payments less refunds. */
  paidMinor: number;
}

function getDayEndMs(day: string, timeZone: string): number {
  return Date.parse(getDayRange(day, timeZone).end);
}

/** Returns the discount as a dispute has held or restarted it, or null when there is none. */
export function getDiscountPeriod(
  charge: DiscountedCharge,
  timeZone: string,
): DiscountPeriod | null {
  const discount = getDiscount(charge, timeZone);
  if (!discount) return null;

  const { dispute } = charge;
  const endMs = getDayEndMs(discount.lastDay, timeZone);
  if (!dispute?.holdsDiscount || Date.parse(dispute.submittedAt) >= endMs) {
    return { ...discount, endMs };
  }
  if (dispute.decidedAt === null) return { ...discount, lastDay: null, endMs: Infinity };
  return getDiscountPeriod({ ...charge, issuedAt: dispute.decidedAt, dispute: null }, timeZone);
}

/** Returns the net amount paid after each payment, in time order. A refund follows a simultaneous payment. */
function listRunningTotals(payments: ChargePayment[]): { paidAt: string; totalMinor: number }[] {
  let totalMinor = 0;
  return orderBy(
    payments,
    [({ paidAt }) => Date.parse(paidAt), "amountMinor"],
    ["asc", "desc"],
  ).map(({ paidAt, amountMinor }) => {
    totalMinor += amountMinor;
    return { paidAt, totalMinor };
  });
}

/** The discount is judged by when the money was paid, not by when the payment was recorded. */
export function getBalance(charge: BalanceCharge, timeZone: string, nowMs: number): Balance {
  const totals = listRunningTotals(charge.payments);
  const paidMinor = Math.max(0, totals.at(-1)?.totalMinor ?? 0);

  function getOwedMinor(): number {
    if (!isPayable(charge)) return 0;
    const discount = getDiscountPeriod(charge, timeZone);
    if (!discount) return charge.amountMinor;

    const discountedPaymentCount = totals.filter(
      ({ paidAt }) => Date.parse(paidAt) < discount.endMs,
    ).length;
    const hasStayedPaid =
      discountedPaymentCount > 0 &&
      totals
        .slice(discountedPaymentCount - 1)
        .every(({ totalMinor }) => totalMinor >= discount.amountMinor);
    return nowMs < discount.endMs || hasStayedPaid ? discount.amountMinor : charge.amountMinor;
  }

  const owedMinor = getOwedMinor();
  const [settlement] = takeRightWhile(totals, ({ totalMinor }) => totalMinor >= owedMinor);
  return {
    paidMinor,
    balanceMinor: Math.max(0, owedMinor - paidMinor),
    refundDueMinor: charge.isSuspended ? 0 : Math.max(0, paidMinor - owedMinor),
    paidAt: isPayable(charge) && settlement ? toTimestamp(settlement.paidAt) : null,
  };
}

/** Returns the time from which `charge` is overdue if it is unpaid. */
export function getOverdueTime(charge: DiscountedCharge, timeZone: string): string {
  const dueDay = getDueDay(charge, timeZone);
  const dueMs = dueDay
    ? getDayEndMs(dueDay, timeZone)
    : Date.parse(charge.issuedAt) + DEFAULT_PAYMENT_DAYS * DAY_MS;
  return toClampedTimestamp(Math.max(dueMs, getDiscountPeriod(charge, timeZone)?.endMs ?? 0));
}
