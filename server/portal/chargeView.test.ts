import { buildCharge } from "@test/factories/entities";

import { buildAmountView } from "./chargeView";

const ISSUED_AT = "2026-07-01T12:00:00+01:00";

function getAmountDue(now: string, overrides = {}): string {
  const charge = buildCharge({ issuedAt: ISSUED_AT, ...overrides });
  return buildAmountView(charge, "Europe/London", Date.parse(now)).amountDue;
}

describe("buildAmountView", () => {
  it("applies the discount until the end of its last local day", () => {
    expect(getAmountDue("2026-07-15T23:59:59+01:00")).toBe("£42.00");
  });

  it("gives the full amount from the next local midnight", () => {
    expect(getAmountDue("2026-07-16T00:00:00+01:00")).toBe("£70.00");
  });

  it("gives the full amount for a charge without a discount", () => {
    expect(getAmountDue(ISSUED_AT, { discountPercent: null, discountDays: null })).toBe("£70.00");
  });

  it("gives zero for a cancelled charge", () => {
    expect(getAmountDue(ISSUED_AT, { status: "cancelled" })).toBe("£0.00");
  });
});
