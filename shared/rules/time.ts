import { TZDate, tzOffset } from "@date-fns/tz";
import { lightFormat } from "date-fns/lightFormat";
import { memoize } from "es-toolkit";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An ISO 8601 timestamp, or milliseconds since the Unix epoch. */
export type Instant = string | number;

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

export function toTimestamp(instant: Instant): string {
  return new Date(instant).toISOString();
}

/**
 * Hermes on iOS rejects some IANA aliases, such as Asia/Kolkata. Undefined then selects the phone's
 * own time zone, which for an officer on patrol is the operator's.
 */
export const resolveTimeZone = memoize((timeZone: string) =>
  Number.isNaN(tzOffset(timeZone, new Date())) ? undefined : timeZone,
);

export function toZonedDate(instant: Instant, timeZone: string): TZDate {
  return new TZDate(toEpochMs(instant), resolveTimeZone(timeZone));
}

/** Returns the calendar day, as YYYY-MM-DD, on which `instant` falls in `timeZone`. */
export function getLocalDay(instant: Instant, timeZone: string): string {
  return lightFormat(toZonedDate(instant, timeZone), "yyyy-MM-dd");
}

export function addCalendarDays(day: string, dayCount: number): string {
  return toTimestamp(Date.parse(day) + dayCount * DAY_MS).slice(0, 10);
}

/** Counts the days from `firstDay` to `lastDay`, including both. */
export function countCalendarDays(firstDay: string, lastDay: string): number {
  return (Date.parse(lastDay) - Date.parse(firstDay)) / DAY_MS + 1;
}

export interface TimeRange {
  /** Inclusive. */
  start: string;
  /** Exclusive. */
  end: string;
}

/** Returns the timestamps between which `day` lasts in `timeZone`: 23 to 25 hours apart. */
export function getDayRange(day: string, timeZone: string): TimeRange {
  const date = new Date(day);
  const [year, month, dayOfMonth] = [date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()];
  return {
    start: toTimestamp(new TZDate(year, month, dayOfMonth, resolveTimeZone(timeZone)).getTime()),
    end: toTimestamp(new TZDate(year, month, dayOfMonth + 1, resolveTimeZone(timeZone)).getTime()),
  };
}

/** Returns the range of the day on which `instant` falls in `timeZone`. */
export function getLocalDayRange(instant: Instant, timeZone: string): TimeRange {
  return getDayRange(getLocalDay(instant, timeZone), timeZone);
}
