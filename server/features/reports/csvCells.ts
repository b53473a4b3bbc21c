import { inArray, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import { getMinorDigitCount } from "@shared/format/money";

// CSV has no cell types, and quotes do not stop a spreadsheet from interpreting a value.
// A leading apostrophe does.

const FORMULA_PREFIXES = ["=", "+", "-", "@", "\t", "\r"];

const MONTH_PATTERN = "(JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)";
const CONVERTIBLE_PATTERNS = [
  "0[0-9]+", // 0123 loses its zero.
  "[0-9]+E[+-]?[0-9]+", // 12E34 becomes 1.2E+35.
  "[0-9]{1,2}[-/:][0-9]{1,2}", // 9-3 becomes 9 March.
  `[0-9]{1,2}${MONTH_PATTERN}[0-9]*|${MONTH_PATTERN}[0-9]+`, // So do 9MAR and MAR9.
];
const CONVERTIBLE_VALUE_PATTERN = `^(${CONVERTIBLE_PATTERNS.join("|")})$`;

/** User text, which a spreadsheet must not evaluate as a formula. */
export function toTextCell(text: SQLWrapper): SQL {
  const isFormula = inArray(sql`left(${text}, 1)`, FORMULA_PREFIXES);
  return sql`case when ${isFormula} then '''' || ${text} else ${text} end`;
}

/** Short user text, which a spreadsheet must also not convert to a number or a date. */
export function toIdentifierCell(text: SQLWrapper): SQL {
  const isConvertible = sql`${text} ~* ${CONVERTIBLE_VALUE_PATTERN}`;
  return sql`case when ${isConvertible} then '''' || ${text} else ${toTextCell(text)} end`;
}

/** Major units, with the currency's own number of decimals: `70.00` in GBP, `7000` in JPY. */
export function toAmountCell(amountMinor: SQLWrapper, currency: SQLWrapper): SQL {
  const hasDigitCount = (digitCount: number): SQL =>
    inArray(
      currency,
      Intl.supportedValuesOf("currency").filter((code) => getMinorDigitCount(code) === digitCount),
    );
  return sql`${amountMinor} *
    case when ${hasDigitCount(0)} then 1 when ${hasDigitCount(3)} then 0.001 else 0.01 end`;
}

/** Six decimals of a degree are about 0.1 m. Unlike a float, a numeric never has an exponent. */
export function toCoordinateCell(degrees: SQLWrapper): SQL {
  return sql`trim_scale(round(${degrees}::numeric, 6))`;
}

export function toTimeCell(timestamp: SQLWrapper, timeZone: string): SQL {
  return sql`to_char(${timestamp} at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI:SS')`;
}
