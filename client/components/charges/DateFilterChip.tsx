import { isEqual } from "es-toolkit";
import { type ReactNode, useState } from "react";

import { CalendarRangeSheet } from "@/components/ui/CalendarSheet";
import { PickerChip } from "@/components/ui/PickerChip";
import type { PickerOption } from "@/components/ui/PickerSheet";
import { useToday } from "@/hooks/ui/useToday";
import { type DayRange, formatDayRange } from "@shared/format/dayRange";
import { addCalendarDays } from "@shared/rules/time";

function buildPresets(today: string): PickerOption<DayRange | null>[] {
  const yesterday = addCalendarDays(today, -1);
  return [
    { label: "Any date", value: null },
    { label: "Today", value: { from: today, to: today } },
    { label: "Yesterday", value: { from: yesterday, to: yesterday } },
    { label: "Last 7 days", value: { from: addCalendarDays(today, -6), to: today } },
  ];
}

interface DateFilterChipProps {
  dayRange: DayRange | null;
  onChange: (dayRange: DayRange | null) => void;
}

export function DateFilterChip({ dayRange, onChange }: DateFilterChipProps): ReactNode {
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const presets = buildPresets(today);
  const selectedPreset = presets.find(({ value }) => isEqual(value, dayRange));

  return (
    <>
      <PickerChip<DayRange | null | "custom">
        title="Date"
        icon="calendar"
        label={dayRange && !selectedPreset ? formatDayRange(dayRange) : undefined}
        isSelected={dayRange !== null}
        options={[...presets, { label: "Choose dates", value: "custom" }]}
        selectedValue={selectedPreset ? selectedPreset.value : "custom"}
        onSelect={(value) => (value === "custom" ? setIsCalendarOpen(true) : onChange(value))}
      />
      {isCalendarOpen && (
        <CalendarRangeSheet
          title="Choose dates"
          selectedRange={dayRange}
          maxDay={today}
          onSelect={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
