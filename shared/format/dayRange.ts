import { formatDay } from "./time";

/** Calendar days as YYYY-MM-DD. Both are inclusive. */
export interface DayRange {
  from: string;
  to: string;
}

/** `7 Jan 2027`, `1 Jan – 7 Jan 2027` or `19 Dec 2026 – 7 Jan 2027` */
export function formatDayRange({ from, to }: DayRange): string {
  const lastDay = formatDay(to, "d MMM yyyy");
  if (from === to) return lastDay;
  const isSameYear = formatDay(from, "yyyy") === formatDay(to, "yyyy");
  return `${formatDay(from, isSameYear ? "d MMM" : "d MMM yyyy")} – ${lastDay}`;
}
