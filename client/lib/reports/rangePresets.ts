import type { DayRange } from "@shared/format/dayRange";
import { formatDay } from "@shared/format/time";
import { addCalendarDays } from "@shared/rules/time";

export interface RangePreset {
  label: string;
  getRange: (today: string) => DayRange;
}

/** The last `dayCount` days, including today. */
function createRecentDaysPreset(dayCount: number, label = `${dayCount} days`): RangePreset {
  return {
    label,
    getRange: (today) => ({ from: addCalendarDays(today, 1 - dayCount), to: today }),
  };
}

function getMonthUpTo(day: string): DayRange {
  return { from: formatDay(day, "yyyy-MM-01"), to: day };
}

function getPreviousMonth(today: string): DayRange {
  return getMonthUpTo(addCalendarDays(getMonthUpTo(today).from, -1));
}

export const DEFAULT_RANGE_PRESET = createRecentDaysPreset(7);

export const RANGE_PRESETS: RangePreset[] = [
  createRecentDaysPreset(1, "Today"),
  DEFAULT_RANGE_PRESET,
  createRecentDaysPreset(30),
  { label: "This month", getRange: getMonthUpTo },
  { label: "Last month", getRange: getPreviousMonth },
];
