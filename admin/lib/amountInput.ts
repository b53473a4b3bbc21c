import { getMinorDigitCount } from "@shared/format/money";

/** Reads `70`, `70.5` or `70,50` as minor units. Anything else, such as `1,250` GBP, is null. */
export function parseAmountInput(text: string, currency: string): number | null {
  const digitCount = getMinorDigitCount(currency);
  const [, whole, fraction = ""] = /^(\d+)(?:[.,](\d*))?$/.exec(text.trim()) ?? [];
  if (whole === undefined || fraction.length > digitCount) return null;
  return Number(whole + fraction.padEnd(digitCount, "0"));
}
