import { formatMoney, getMinorDigitCount } from "@shared/format/money";
import { MAX_AMOUNT_MINOR } from "@shared/schemas/common";
import { DECIMAL_SEPARATORS, type DecimalSeparator } from "@shared/schemas/console/imports";

import { CellError } from "./cells";

/** A number with its separators, and any currency sign or code on one side of it. */
const AMOUNT =
  /^(?<prefix>[\p{L}\p{Sc}]*) ?(?<number>\d(?:[\d.,' ’]*\d)?) ?(?<suffix>[\p{L}\p{Sc}]*)$/u;

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^(\d+|[1-9]\d{0,2}(?:[,' ’]\d{3})+)(?:\.(\d+))?$/,
  comma: /^(\d+|[1-9]\d{0,2}(?:[.' ’]\d{3})+)(?:,(\d+))?$/,
};

function splitAmount(text: string): { numberText: string; currencyText: string } {
  const {
    prefix = "",
    number = "",
    suffix = "",
  } = AMOUNT.exec(text.normalize("NFKC"))?.groups ?? {};
  return { numberText: number, currencyText: prefix + suffix };
}

/** Returns the number as `1234.5`, or undefined when it is not valid with `separator`. */
export function readDecimal(text: string, separator: DecimalSeparator): string | undefined {
  const [, whole, fraction = ""] =
    NUMBER_PATTERNS[separator].exec(splitAmount(text).numberText) ?? [];
  return whole && `${whole.replace(/\D/g, "")}.${fraction}`;
}

/** For CAD: `CAD`, `CA$` and `$`. */
function listCurrencySigns(currency: string): string[] {
  return (["code", "symbol", "narrowSymbol"] as const)
    .flatMap((currencyDisplay) =>
      new Intl.NumberFormat("en", { style: "currency", currency, currencyDisplay }).formatToParts(
        0,
      ),
    )
    .filter(({ type }) => type === "currency")
    .map(({ value }) => value.toUpperCase());
}

function toMinorUnits(decimal: string, currency: string): number {
  const digitCount = getMinorDigitCount(currency);
  const [whole = "", fraction = ""] = decimal.split(".");
  const extraDigits = fraction.slice(digitCount);
  // Among amounts such as 70.00, 1.250 more likely means 1250 than 1.25.
  const resemblesThousands = extraDigits !== "" && fraction.length === 3;
  if (resemblesThousands || /[1-9]/.test(extraDigits)) {
    throw new CellError(`Use at most ${digitCount} decimal places for ${currency}`);
  }
  const amountMinor = Number(whole + fraction.slice(0, digitCount).padEnd(digitCount, "0"));
  if (amountMinor > MAX_AMOUNT_MINOR) {
    throw new CellError(`Enter at most ${formatMoney(MAX_AMOUNT_MINOR, currency)}`);
  }
  return amountMinor;
}

/** The returned function converts an amount in major units, such as `£1,250.50`, to minor units. */
export function createAmountParser(
  separator: DecimalSeparator,
  currency: string,
): (text: string) => number {
  const currencySigns = listCurrencySigns(currency);

  return (text) => {
    const { currencyText } = splitAmount(text);
    if (currencyText && !currencySigns.includes(currencyText.toUpperCase())) {
      throw new CellError(
        `Enter an amount in your currency, ${currency}, without “${currencyText}”`,
      );
    }
    const decimal = readDecimal(text, separator);
    if (decimal) return toMinorUnits(decimal, currency);
    if (DECIMAL_SEPARATORS.some((otherSeparator) => readDecimal(text, otherSeparator))) {
      throw new CellError(`Use a decimal ${separator} throughout the file`);
    }
    if (/\dE[+-]\d/i.test(text)) {
      throw new CellError("Scientific notation can drop digits. Format the column as numbers");
    }
    throw new CellError("Enter an amount such as 70 or 70.50");
  };
}
