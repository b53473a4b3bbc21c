import { createAmountParser } from "./amounts";

describe("createAmountParser", () => {
  it.each([
    ["70", "point", "GBP", 7000],
    ["19.99", "point", "GBP", 1999],
    ["£1,250.5", "point", "GBP", 125_050],
    ["70.00 gbp", "point", "GBP", 7000],
    ["1.250,50 €", "comma", "EUR", 125_050],
    ["1 250,50", "comma", "EUR", 125_050],
    ["¥5,000", "point", "JPY", 5000],
    ["1.250", "point", "KWD", 1250],
  ])("reads %s with a decimal %s in %s", (text, separator, currency, expectedAmountMinor) => {
    expect(createAmountParser(separator, currency)(text)).toBe(expectedAmountMinor);
  });

  it.each([
    ["€70", "your currency"],
    ["50p", "your currency"],
    ["70,50", "decimal point"],
    ["1.250", "2 decimal places"],
    ["1.25E+03", "Scientific notation"],
    ["-70", "Enter an amount"],
    ["", "Enter an amount"],
    ["99999999", "at most"],
  ])("refuses %j among pounds with a decimal point", (text, expectedMessage) => {
    expect(() => createAmountParser("point", "GBP")(text)).toThrow(expectedMessage);
  });
});
