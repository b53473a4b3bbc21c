import type { DayRange } from "@shared/format/dayRange";
import { formatDay } from "@shared/format/time";
import { addCalendarDays } from "@shared/rules/time";

/** The last `dayCount` days, including `today`. */
export function getRecentDays(today: string, dayCount: number): DayRange {
  return { from: addCalendarDays(today, 1 - dayCount), to: today };
}

function getMonthUpTo(day: string): DayRange {
  return { from: formatDay(day, "yyyy-MM-01"), to: day };
}

export function buildRangePresets(today: string): { label: string; range: DayRange }[] {
  const thisMonth = getMonthUpTo(today);
  return [
    { label: "Today", range: getRecentDays(today, 1) },
    { label: "Last 7 days", range: getRecentDays(today, 7) },
    { label: "Last 30 days", range: getRecentDays(today, 30) },
    { label: "Last 90 days", range: getRecentDays(today, 90) },
    { label: "This month", range: thisMonth },
    { label: "Last month", range: getMonthUpTo(addCalendarDays(thisMonth.from, -1)) },
  ];
}
