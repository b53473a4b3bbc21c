import { formatInstant } from "@shared/format/time";
import { getLocalDay } from "@shared/rules/time";

/** `11:30` on `today`, and `11:30, 6 Jan` on any other day. */
export function formatTimeWithDay(timestamp: string, today: string, timeZone: string): string {
  const pattern = getLocalDay(timestamp, timeZone) === today ? "HH:mm" : "HH:mm, d MMM";
  return formatInstant(timestamp, timeZone, pattern);
}
