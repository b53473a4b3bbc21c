import { TZDate } from "@date-fns/tz";

/** Returns the epoch milliseconds of `localTime`, an ISO 8601 time without an offset. */
export function parseLocalTime(localTime: string, timeZone: string): number {
  const fields = new Date(`${localTime}Z`);
  return new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    fields.getUTCSeconds(),
    fields.getUTCMilliseconds(),
    timeZone,
  ).getTime();
}
