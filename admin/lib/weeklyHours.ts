import type { WeeklyPeriod } from "@shared/schemas/zones";

export const DAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

function formatDays(days: number[]): string {
  const names = DAY_NAMES.filter((_name, index) => days.includes(index + 1));
  const isRange = names.length > 2 && Math.max(...days) - Math.min(...days) === names.length - 1;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(", ");
}

/** `Mon–Sat 08:00–18:00` */
export function formatWeeklyPeriod({ days, from, to }: WeeklyPeriod): string {
  return `${formatDays(days)} ${from}–${to}`;
}
