import { formatDay } from "./time";

/** Calendar days as YYYY-MM-DD. Both are inclusive. */
export interface DayRange {
  from: string;
  to: string;
}

/** `7 Jan`, `1 Jan – 7 Jan` or `19 Dec 2026 – 7 Jan 2027` */
export function formatDayRange({ from, to }: DayRange): string {
  const pattern = formatDay(from, "yyyy") === formatDay(to, "yyyy") ? "d MMM" : "d MMM yyyy";
  const days = from === to ? [from] : [from, to];
  return days.map((day) => formatDay(day, pattern)).join(" – ");
}
