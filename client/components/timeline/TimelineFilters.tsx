import type { ReactNode } from "react";

import type { TimelineFilter } from "@/lib/timeline/timelineEntry";

import { Chip, ChipScroller } from "../ui/Chip";

const FILTER_OPTIONS: { filter: TimelineFilter; label: string }[] = [
  { filter: "all", label: "All" },
  { filter: "charge", label: "Charges" },
  { filter: "resolve", label: "Queue" },
  { filter: "pin", label: "Pins" },
  { filter: "print", label: "Prints" },
  { filter: "gap", label: "Gaps" },
];

interface TimelineFiltersProps {
  selectedFilter: TimelineFilter;
  onSelect: (filter: TimelineFilter) => void;
}

export function TimelineFilters({ selectedFilter, onSelect }: TimelineFiltersProps): ReactNode {
  return (
    <ChipScroller>
      {FILTER_OPTIONS.map(({ filter, label }) => (
        <Chip
          key={filter}
          label={label}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipScroller>
  );
}
