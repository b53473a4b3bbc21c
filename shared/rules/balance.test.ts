import { randomUUID } from "node:crypto";

import { isEqual, sumBy } from "es-toolkit";
import fc from "fast-check";

import { buildDisputeDetail } from "@test/factories/decisions";
import { buildCharge } from "@test/factories/entities";

import { getBalance } from "./balance";
import { DAY_MS, toTimestamp } from "./time";
import type { ChargePayment } from "../schemas/chargePayments";
import type { ChargeDispute } from "../schemas/chargeReviews";
import type { Charge } from "../schemas/charges";

const TIME_ZONE = "Europe/London";
const ISSUED_MS = Date.parse("2026-07-01T10:00:00Z");

const getDayMs = (dayCount: number) => ISSUED_MS + dayCount * DAY_MS;
const getDayTime = (dayCount: number) => toTimestamp(getDayMs(dayCount));

function buildPayment(amountMinor: number, dayCount: number): ChargePayment {
  return { id: randomUUID(), amountMinor, paidAt: getDayTime(dayCount) };
}

function buildDispute(
  submittedDay: number,
  decidedDay: number | null,
  holdsDiscount = true,
): ChargeDispute {
  return buildDisputeDetail({
    holdsDiscount,
    submittedAt: getDayTime(submittedDay),
    decidedAt: decidedDay === null ? null : getDayTime(decidedDay),
  });
}

/** A charge of £100, or £60 within 14 days. */
function getBalanceOnDay(dayCount: number, overrides: Partial<Charge> = {}) {
  const charge = buildCharge({
    amountMinor: 10_000,
    discountPercent: 40,
    discountDays: 14,
    issuedAt: getDayTime(0),
    ...overrides,
  });
  return getBalance(charge, TIME_ZONE, getDayMs(dayCount));
}

it.each([
  ["within the discount period", 5, {}, 6000],
  ["after the discount period", 20, {}, 10_000],
  ["paid early and read late", 40, { payments: [buildPayment(6000, 3)] }, 0],
  ["paid at the discount too late", 40, { payments: [buildPayment(6000, 20)] }, 4000],
  ["paid early in two parts", 40, { payments: [buildPayment(2000, 3), buildPayment(4000, 9)] }, 0],
  ["paid in part before the discount ended", 40, { payments: [buildPayment(2000, 3)] }, 8000],
  ["paid and refunded", 40, { payments: [buildPayment(6000, 3), buildPayment(-6000, 30)] }, 10_000],
  ["in a dispute that holds the discount", 90, { dispute: buildDispute(5, null) }, 6000],
  ["soon after a rejection", 40, { dispute: buildDispute(5, 30) }, 6000],
  ["long after a rejection", 50, { dispute: buildDispute(5, 30) }, 10_000],
  ["disputed after the discount period", 21, { dispute: buildDispute(20, null) }, 10_000],
  ["disputed while the setting was off", 21, { dispute: buildDispute(5, null, false) }, 10_000],
])("gives the balance of a charge %s", (_name, dayCount, overrides, expectedMinor) => {
  expect(getBalanceOnDay(dayCount, overrides).balanceMinor).toBe(expectedMinor);
});

describe("for any payments, refunds, dispute and cancellation", () => {
  const dayArbitrary = fc.integer({ min: 0, max: 60 });
  const historyArbitrary = fc.record({
    status: fc.constantFrom("issued", "upheld", "cancelled"),
    payments: fc.array(
      fc
        .tuple(fc.constantFrom(-6000, -1000, 1000, 4000, 6000, 10_000), dayArbitrary)
        .map(([amount, day]) => buildPayment(amount, day)),
      { maxLength: 5 },
    ),
    dispute: fc.option(
      fc
        .tuple(dayArbitrary, fc.option(dayArbitrary), fc.boolean())
        .map(([day, delay, holds]) =>
          buildDispute(day, delay === null ? null : day + delay, holds),
        ),
    ),
  });
  const checkProperty = (predicate: (history: Partial<Charge>) => void) =>
    fc.check(fc.property(historyArbitrary, predicate), { numRuns: 500 }).counterexample;

  it("does not depend on the order of recording", () => {
    expect(
      checkProperty((history) =>
        isEqual(
          getBalanceOnDay(61, history),
          getBalanceOnDay(61, { ...history, payments: history.payments.toReversed() }),
        ),
      ),
    ).toBeNull();
  });

  it("never has both a balance and a refund due", () => {
    expect(
      checkProperty((history) => {
        const { balanceMinor, refundDueMinor } = getBalanceOnDay(61, history);
        return Math.min(balanceMinor, refundDueMinor) === 0;
      }),
    ).toBeNull();
  });

  it("stays 0 after a payment of its balance", () => {
    expect(
      checkProperty((history) => {
        fc.pre(sumBy(history.payments, ({ amountMinor }) => amountMinor) >= 0);
        const payments = [
          ...history.payments,
          buildPayment(getBalanceOnDay(61, history).balanceMinor, 61),
        ];
        return getBalanceOnDay(500, { ...history, payments }).balanceMinor === 0;
      }),
    ).toBeNull();
  });

  it("returns everything that was paid for a cancelled charge", () => {
    expect(
      checkProperty((history) => {
        const balance = getBalanceOnDay(61, { ...history, status: "cancelled" });
        return balance.balanceMinor === 0 && balance.refundDueMinor === balance.paidMinor;
      }),
    ).toBeNull();
  });

  it("is never raised by a dispute", () => {
    expect(
      checkProperty(
        (history) =>
          getBalanceOnDay(61, history).balanceMinor <=
          getBalanceOnDay(61, { ...history, dispute: null }).balanceMinor,
      ),
    ).toBeNull();
  });
});
