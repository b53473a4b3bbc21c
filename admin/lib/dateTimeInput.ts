import { formatTime } from "@shared/format/time";
import {
  getDayBoundaryMs,
  MAX_DAY,
  parseLocalTime,
  type PeriodBoundary,
  toClampedTimestamp,
} from "@shared/rules/localTime";
import { getLocalDay } from "@shared/rules/time";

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
  return toClampedTimestamp(
    time === ""
      ? getDayBoundaryMs(day, boundary, timeZone)
      : parseLocalTime(`${day}T${time}`, timeZone),
  );
}

export function toDateTimeInput(
  timestamp: string | null | undefined,
  boundary: PeriodBoundary,
  timeZone: string,
): DateTimeInput {
  if (!timestamp) return { day: "", time: "" };
  // East of Greenwich, the local day could be in the year 10000.
  if (timestamp.startsWith(MAX_DAY)) return { day: MAX_DAY, time: "" };
  const wholeDay = { day: getLocalDay(timestamp, timeZone), time: "" };
  const isWholeDay = parseDateTimeInput(wholeDay, boundary, timeZone) === timestamp;
  return isWholeDay ? wholeDay : { ...wholeDay, time: formatTime(timestamp, timeZone) };
}
