import { tzOffset } from "@date-fns/tz";
import { z } from "zod";

function isTimeZone(name: string): boolean {
  return (
    /^(UTC|[A-Z][a-z]+\/[A-Za-z_/-]+)$/.test(name) && !Number.isNaN(tzOffset(name, new Date()))
  );
}

export const timeZoneSchema = z
  .string()
  .trim()
  .refine(isTimeZone, "Expected an IANA time zone such as Europe/London");

export const knownCurrencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (currency) => Intl.supportedValuesOf("currency").includes(currency),
    "Expected an ISO 4217 currency code such as GBP",
  );
