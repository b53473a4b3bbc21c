import { memoize } from "es-toolkit";

// From ISO 4217. Intl cannot supply these: Node and iOS disagree about several currencies.
const ZERO_DIGIT_CURRENCIES =
  "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" ");
const THREE_DIGIT_CURRENCIES = "BHD IQD JOD KWD LYD OMR TND".split(" ");

/** Returns the number of decimal digits that `currency` has: 2 for GBP, 0 for JPY. */
export function getMinorDigitCount(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

const getCurrencyFormat = memoize(
  (currency: string) =>
    new Intl.NumberFormat("en", {
      style: "currency",
      currency,
      minimumFractionDigits: getMinorDigitCount(currency),
      maximumFractionDigits: getMinorDigitCount(currency),
    }),
);

/** 7000 GBP becomes `£70.00`. */
export function formatMoney(amountMinor: number, currency: string): string {
  return getCurrencyFormat(currency).format(amountMinor / 10 ** getMinorDigitCount(currency));
}

/** 7000 GBP becomes `70.00`. */
export function formatPlainAmount(amountMinor: number, currency: string): string {
  const digitCount = getMinorDigitCount(currency);
  return (amountMinor / 10 ** digitCount).toFixed(digitCount);
}
