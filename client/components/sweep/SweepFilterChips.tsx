import type { ReactNode } from "react";

import type { SweepFilter } from "@/lib/sweep/sweepVehicles";

import { Chip, ChipScroller } from "../ui/Chip";

const FILTER_OPTIONS: { value: SweepFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "flag", label: "Flagged" },
  { value: "permit", label: "Permits" },
  { value: "payment", label: "Paid" },
  { value: "pin", label: "Pins" },
];

interface SweepFilterChipsProps {
  filter: SweepFilter;
  onChange: (filter: SweepFilter) => void;
}

export function SweepFilterChips({ filter, onChange }: SweepFilterChipsProps): ReactNode {
  return (
    <ChipScroller>
      {FILTER_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === filter}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipScroller>
  );
}
