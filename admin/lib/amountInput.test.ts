import { parseAmountInput } from "./amountInput";

describe("parseAmountInput", () => {
  it.each([
    ["70", "GBP", 7000],
    ["70.5", "GBP", 7050],
    ["70,50", "EUR", 7050],
    ["7000", "JPY", 7000],
  ])("reads %s %s as %i minor units", (text, currency, expected) => {
    expect(parseAmountInput(text, currency)).toBe(expected);
  });

  it.each(["", "1,250", "1,250.00", "-5", "1e3"])("returns null for %j", (text) => {
    expect(parseAmountInput(text, "GBP")).toBeNull();
  });
});
