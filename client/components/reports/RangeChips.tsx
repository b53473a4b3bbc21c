import { type ReactNode, useState } from "react";

import { CalendarRangeSheet } from "@/components/ui/CalendarSheet";
import { Chip, ChipScroller } from "@/components/ui/Chip";
import { useToday } from "@/hooks/ui/useToday";
import { DEFAULT_RANGE_PRESET, RANGE_PRESETS, type RangePreset } from "@/lib/reports/rangePresets";
import { type DayRange, formatDayRange } from "@shared/format/dayRange";

interface RangeChipsProps {
  selectedRange: DayRange;
  onSelect: (range: DayRange) => void;
}

export function RangeChips({ selectedRange, onSelect }: RangeChipsProps): ReactNode {
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  // The range does not identify its preset: on the 7th, "7 days" equals "This month".
  const [selectedPreset, setSelectedPreset] = useState<RangePreset | null>(DEFAULT_RANGE_PRESET);

  function selectRange(range: DayRange, preset: RangePreset | null): void {
    setSelectedPreset(preset);
    onSelect(range);
  }

  return (
    <>
      <ChipScroller>
        <Chip
          icon="calendar"
          label={selectedPreset ? "Dates" : formatDayRange(selectedRange)}
          isSelected={!selectedPreset}
          onPress={() => setIsCalendarOpen(true)}
        />
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => selectRange(preset.getRange(today), preset)}
          />
        ))}
      </ChipScroller>
      {isCalendarOpen && (
        <CalendarRangeSheet
          title="Choose dates"
          selectedRange={selectedRange}
          maxDay={today}
          onSelect={(range) => selectRange(range, null)}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
