import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import DateTimePicker, { type DateType } from "react-native-ui-datepicker";

import { type DayRange, formatDayRange } from "@shared/format/dayRange";

import { Button } from "./Button";
import { Row } from "./Layout";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { useCalendarAppearance } from "./useCalendarAppearance";

// The picker works in the phone's time zone, and a day belongs to the operator's. Only year, month
// and day cross that boundary: `parseISO` and `toDay` both use the phone's local midnight.
function toDay(date: NonNullable<DateType>): string {
  return lightFormat(date.valueOf(), "yyyy-MM-dd");
}

/** Days are YYYY-MM-DD. */
interface CalendarProps<Selection> {
  title: string;
  /** The last day that can be chosen. */
  maxDay: string;
  onSelect: (selection: Selection) => void;
  /** Called after `onSelect`, and when the user closes the sheet. */
  onClose: () => void;
}

export function CalendarSheet({
  title,
  selectedDay,
  maxDay,
  onSelect,
  onClose,
}: CalendarProps<string> & { selectedDay: string }): ReactNode {
  const appearance = useCalendarAppearance();

  function selectDate({ date }: { date: DateType }): void {
    if (date) onSelect(toDay(date));
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <DateTimePicker
        {...appearance}
        mode="single"
        date={parseISO(selectedDay).getTime()}
        maxDate={parseISO(maxDay).getTime()}
        onChange={selectDate}
      />
    </Sheet>
  );
}

export function CalendarRangeSheet({
  title,
  selectedRange,
  maxDay,
  onSelect,
  onClose,
}: CalendarProps<DayRange> & { selectedRange: DayRange | null }): ReactNode {
  const appearance = useCalendarAppearance();
  const [{ from, to }, setDays] = useState<Partial<DayRange>>(selectedRange ?? {});
  const range = from === undefined ? null : { from, to: to ?? from };

  function changeDates({ startDate, endDate }: { startDate: DateType; endDate: DateType }): void {
    setDays({
      from: startDate ? toDay(startDate) : undefined,
      to: endDate ? toDay(endDate) : undefined,
    });
  }

  function applyRange(): void {
    if (range) onSelect(range);
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <Row canWrap justify="space-between">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text
          variant="detailStrong"
          colour={range ? "primary" : "foregroundMuted"}
          aria-live="polite"
        >
          {range ? formatDayRange(range) : "First day, then last"}
        </Text>
      </Row>
      <DateTimePicker
        {...appearance}
        mode="range"
        allowRangeReset
        startDate={from && parseISO(from).getTime()}
        endDate={to && parseISO(to).getTime()}
        maxDate={parseISO(maxDay).getTime()}
        onChange={changeDates}
      />
      <Button label="Apply" isDisabled={!range} onPress={applyRange} />
    </Sheet>
  );
}
