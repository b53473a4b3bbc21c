import { type ReactNode, useState } from "react";

import { useToday } from "@/hooks/useToday";
import { buildRangePresets } from "@/lib/reports/rangePresets";
import { type DayRange, formatDayRange } from "@shared/format/dayRange";

import { CalendarRangeSheet } from "../ui/CalendarSheet";
import { PickerChip } from "../ui/PickerChip";

const CUSTOM_RANGE_LABEL = "Choose dates";

interface RangeChipProps {
  selectedRange: DayRange;
  onSelect: (range: DayRange) => void;
}

export function RangeChip({ selectedRange, onSelect }: RangeChipProps): ReactNode {
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const presets = buildRangePresets(today).map(({ label, range }) => ({
    label,
    value: range,
    detail: formatDayRange(range),
  }));
  const selectedPreset = presets.find(
    ({ value }) => value.from === selectedRange.from && value.to === selectedRange.to,
  );

  return (
    <>
      <PickerChip<DayRange | "custom">
        title="Dates"
        icon="calendar"
        label={selectedPreset?.label ?? formatDayRange(selectedRange)}
        isSelected
        options={[...presets, { label: CUSTOM_RANGE_LABEL, value: "custom" }]}
        selectedValue={selectedPreset?.value ?? "custom"}
        onSelect={(value) => (value === "custom" ? setIsCalendarOpen(true) : onSelect(value))}
      />
      {isCalendarOpen && (
        <CalendarRangeSheet
          title={CUSTOM_RANGE_LABEL}
          selectedRange={selectedRange}
          maxDay={today}
          onSelect={onSelect}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
