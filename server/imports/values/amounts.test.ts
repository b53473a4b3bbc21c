import fc from "fast-check";

import { amountMinorSchema, MAX_AMOUNT_MINOR } from "@shared/schemas/common";
import { assertCellProperty, PROPERTY_OPTIONS } from "@test/support/cellProperties";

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

  it.each([
    ["en-IE", "point"],
    ["de-DE", "comma"],
    ["fr-FR", "comma"],
  ])("reads any amount that is formatted for %s", (locale, separator) => {
    const { format } = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });
    const parseAmount = createAmountParser(separator, "EUR");

    fc.assert(
      fc.property(fc.nat(MAX_AMOUNT_MINOR), (amountMinor) => {
        expect(parseAmount(format(amountMinor / 100))).toBe(amountMinor);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("returns a valid amount or a cell error for any text", () => {
    assertCellProperty(
      createAmountParser("point", "GBP"),
      /^[£$-]?\d{1,12}([., ]\d{1,4}){0,3}(E\+\d)?$/,
      (amountMinor) => amountMinorSchema.safeParse(amountMinor).success,
    );
  });
});
