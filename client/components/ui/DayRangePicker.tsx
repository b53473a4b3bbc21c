import { endOfDay } from "date-fns/endOfDay";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import DateTimePicker, { type DateType } from "react-native-ui-datepicker";

import { SPACE } from "@/constants/theme";
import type { DayRange } from "@shared/format/dayRange";

import { useCalendarAppearance } from "./useCalendarAppearance";

// The library works in the phone's time zone, and a day belongs to the operator's, so only year,
// month and day are converted.
function toDay(date: DateType): string | undefined {
  return date ? lightFormat(date.valueOf(), "yyyy-MM-dd") : undefined;
}

// Where Intl formats hour 0 as 24, the library moves a time in that hour to the next day. A day
// therefore starts at 01:00, and the library's "single" mode, which returns midnight, is not used.
function toStartMs(day: string): number {
  return parseISO(`${day}T01:00`).getTime();
}

function toEndMs(day: string): number {
  return endOfDay(parseISO(day)).getTime();
}

/** Days are YYYY-MM-DD. */
interface DayRangePickerProps {
  range: Partial<DayRange>;
  minDay?: string;
  maxDay: string;
  /** After a complete `range`, a press starts a new range with only `from`. */
  onChange: (range: Partial<DayRange>) => void;
}

export function DayRangePicker({
  range,
  minDay,
  maxDay,
  onChange,
}: DayRangePickerProps): ReactNode {
  const appearance = useCalendarAppearance();
  return (
    <DateTimePicker
      {...appearance}
      mode="range"
      allowRangeReset
      startDate={range.from && toStartMs(range.from)}
      endDate={range.to && toEndMs(range.to)}
      minDate={minDay && toStartMs(minDay)}
      maxDate={toEndMs(maxDay)}
      onChange={({ startDate, endDate }) =>
        onChange({ from: toDay(startDate), to: toDay(endDate) })
      }
      style={styles.picker}
    />
  );
}

// Extends into the gutter, so that a day is 44 points wide on a 320-point screen.
const styles = StyleSheet.create({ picker: { marginHorizontal: -SPACE.md } });
