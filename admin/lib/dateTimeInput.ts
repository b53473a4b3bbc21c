import { formatTime } from "@shared/format/time";
import { parseLocalTime } from "@shared/rules/localTime";
import { getDayRange, getLocalDay, toEpochMs, toTimestamp } from "@shared/rules/time";

export type PeriodBoundary = "start" | "end";

/** The values of a date input and a time input. An empty `time` means the whole day. */
export interface DateTimeInput {
  day: string;
  time: string;
}

/** Returns null while `day` is empty. */
export function parseDateTimeInput(
  { day, time }: DateTimeInput,
  boundary: PeriodBoundary,
  timeZone: string,
): string | null {
  if (day === "") return null;
  if (time !== "") return toTimestamp(parseLocalTime(`${day}T${time}`, timeZone));
  const { start, end } = getDayRange(day, timeZone);
  return boundary === "start" ? start : toTimestamp(toEpochMs(end) - 1);
}

export function toDateTimeInput(
  timestamp: string | null | undefined,
  boundary: PeriodBoundary,
  timeZone: string,
): DateTimeInput {
  if (!timestamp) return { day: "", time: "" };
  const wholeDay = { day: getLocalDay(timestamp, timeZone), time: "" };
  const isWholeDay = parseDateTimeInput(wholeDay, boundary, timeZone) === timestamp;
  return isWholeDay ? wholeDay : { ...wholeDay, time: formatTime(timestamp, timeZone) };
}
