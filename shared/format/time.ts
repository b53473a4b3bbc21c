import { format } from "date-fns/format";

import { formatCount } from "./text";
import {
  addCalendarDays,
  DAY_MS,
  getLocalDay,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  toEpochMs,
  toZonedDate,
} from "../rules/time";

/** Formats `instant` in `timeZone` with a date-fns `pattern`. */
export function formatInstant(instant: Instant, timeZone: string, pattern: string): string {
  return format(toZonedDate(instant, timeZone), pattern);
}

/** `11:42` */
export function formatTime(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, "HH:mm");
}

/** `11:42` on the YYYY-MM-DD day `today`, and `6 Jan, 11:42` on any other day. */
export function formatTimeWithDay(instant: Instant, today: string, timeZone: string): string {
  const isToday = getLocalDay(instant, timeZone) === today;
  return formatInstant(instant, timeZone, isToday ? "HH:mm" : "d MMM, HH:mm");
}

/** `31 March 2027` */
export function formatDate(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, "d MMMM yyyy");
}

/** `7 Jan 2027, 11:42` */
export function formatDateTime(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, "d MMM yyyy, HH:mm");
}

/** Formats a YYYY-MM-DD `day` with a date-fns `pattern`. */
export function formatDay(day: string, pattern = "d MMMM"): string {
  return formatInstant(day, "UTC", pattern);
}

/** `Today, 7 January`, `Yesterday, 6 January`, `Tue, 5 January` or `19 December 2026` */
export function formatRelativeDay(day: string, today: string): string {
  if (day === today) return `Today, ${formatDay(day)}`;
  if (day === addCalendarDays(today, -1)) return `Yesterday, ${formatDay(day)}`;
  const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, isCurrentYear ? "EEE, d MMMM" : "d MMMM yyyy");
}

/** `22 min` or `3h 44m` */
export function formatDuration(durationMs: number): string {
  const minutes = Math.floor(Math.max(0, durationMs) / MINUTE_MS);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)}h ${minutes % 60}m`;
}

/** `just now`, `4 min ago`, `2 hours ago` or `3 days ago` */
export function formatAge(instant: Instant, nowMs: number): string {
  const ageMs = nowMs - toEpochMs(instant);
  if (ageMs < MINUTE_MS) return "just now";
  if (ageMs < HOUR_MS) return `${formatDuration(ageMs)} ago`;
  if (ageMs < DAY_MS) return `${formatCount(Math.floor(ageMs / HOUR_MS), "hour")} ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), "day")} ago`;
}
