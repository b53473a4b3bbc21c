import type { ReactNode } from "react";

import { Chip, ChipScroller } from "./Chip";

interface FilterChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** One line of chips, of which one is selected. */
export function FilterChips<Value>({
  options,
  selectedValue,
  onSelect,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <ChipScroller>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipScroller>
  );
}
