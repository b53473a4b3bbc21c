import { memoize } from "es-toolkit";

const getCurrencyFormat = memoize(
  (currency: string) => new Intl.NumberFormat("en", { style: "currency", currency }),
);

/** Returns the number of decimal digits that `currency` has: 2 for GBP, 0 for JPY. */
export function getMinorDigitCount(currency: string): number {
  return getCurrencyFormat(currency).resolvedOptions().maximumFractionDigits ?? 2;
}

/** 7000 GBP becomes `£70.00`. */
export function formatMoney(amountMinor: number, currency: string): string {
  return getCurrencyFormat(currency).format(amountMinor / 10 ** getMinorDigitCount(currency));
}
