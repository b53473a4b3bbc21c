import { getDiscount } from "./discount";

const charge = {
  amountMinor: 6999,
  discountPercent: 40,
  discountDays: 14,
  issuedAt: "2027-06-30T23:30:00.000Z",
};

describe("getDiscount", () => {
  it("rounds the reduced amount down", () => {
    expect(getDiscount(charge, "Europe/London")?.amountMinor).toBe(4199);
  });

  it("counts discountDays from the local day of issue", () => {
    expect(getDiscount(charge, "Europe/London")?.lastDay).toBe("2027-07-15");
  });

  it("returns null when the charge has no discount", () => {
    const undiscountedCharge = { ...charge, discountPercent: null, discountDays: null };

    expect(getDiscount(undiscountedCharge, "Europe/London")).toBeNull();
  });
});
