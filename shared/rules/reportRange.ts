import { countCalendarDays } from "./time";
import type { DayRange } from "../format/dayRange";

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

export function getReportFileName({ from, to }: DayRange): string {
  return `charges-${from}-to-${to}.csv`;
}
