import { TZDate } from "@date-fns/tz";

import { getDayRange, resolveTimeZone, toEpochMs, toTimestamp } from "./time";

export type PeriodBoundary = "start" | "end";

/** Other systems write "never" as this day. It is the last one that a timestamp can hold. */
export const MAX_DAY = "9999-12-31";
const MAX_EPOCH_MS = toEpochMs(`${MAX_DAY}T23:59:59.999Z`);

/** West of Greenwich, the local end of `MAX_DAY` is later than any timestamp. */
export function toClampedTimestamp(epochMs: number): string {
  return toTimestamp(Math.min(epochMs, MAX_EPOCH_MS));
}

/** Returns the first or the last epoch millisecond of `day` in `timeZone`. */
export function getDayBoundaryMs(day: string, boundary: PeriodBoundary, timeZone: string): number {
  const { start, end } = getDayRange(day, timeZone);
  return boundary === "start" ? toEpochMs(start) : toEpochMs(end) - 1;
}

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
    resolveTimeZone(timeZone),
  ).getTime();
}
