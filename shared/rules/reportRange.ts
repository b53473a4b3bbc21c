import { range } from "es-toolkit";

import { addCalendarDays, countCalendarDays, getDayRange, type TimeRange } from "./time";
import type { DayRange } from "../format/dayRange";

export const REPORT_NAMES = ["charges", "coverage", "team"] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

const MAX_REPORT_DAY_COUNT = 92;

/** Returns the message that the user sees when a report cannot cover the range, or else null. */
export function getReportRangeError({ from, to }: DayRange): string | null {
  const dayCount = countCalendarDays(from, to);
  if (dayCount < 1) return "The last day can't be before the first day";
  if (dayCount > MAX_REPORT_DAY_COUNT) {
    return `A report covers at most ${MAX_REPORT_DAY_COUNT} days. This range has ${dayCount}.`;
  }
  return null;
}

export function listDays({ from, to }: DayRange): string[] {
  return range(Math.max(0, countCalendarDays(from, to))).map((index) =>
    addCalendarDays(from, index),
  );
}

export function getReportFileName(name: ReportName, { from, to }: DayRange): string {
  return `${name}-${from}-to-${to}.csv`;
}

export function getReportPeriod({ from, to }: DayRange, timeZone: string): TimeRange {
  return { start: getDayRange(from, timeZone).start, end: getDayRange(to, timeZone).end };
}
