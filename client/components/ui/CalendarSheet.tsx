import { type ReactNode, useState } from "react";

import { type DayRange, formatDayRange } from "@shared/format/dayRange";

import { Button } from "./Button";
import { DayRangePicker } from "./DayRangePicker";
import { Row } from "./Layout";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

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
  function selectDay({ from }: Partial<DayRange>): void {
    if (from !== undefined) onSelect(from);
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <DayRangePicker
        range={{ from: selectedDay, to: selectedDay }}
        maxDay={maxDay}
        onChange={selectDay}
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
  const [{ from, to }, setDays] = useState<Partial<DayRange>>(selectedRange ?? {});
  const range = from === undefined ? null : { from, to: to ?? from };

  function applyRange(): void {
    if (range) onSelect(range);
    onClose();
  }

  return (
    <Sheet
      onClose={onClose}
      footer={<Button label="Apply" flexGrow={1} isDisabled={!range} onPress={applyRange} />}
    >
      <Row canWrap justify="space-between" aria-live="polite">
        <Text role="heading" variant="title">
          {range ? formatDayRange(range) : title}
        </Text>
        {to === undefined && (
          <Text variant="detailStrong" colour="primary">
            {range ? "Now the last day" : "First day, then last"}
          </Text>
        )}
      </Row>
      <DayRangePicker range={{ from, to }} maxDay={maxDay} onChange={setDays} />
    </Sheet>
  );
}
