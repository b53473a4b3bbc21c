import { type ReactNode, useState } from "react";

import { Chip } from "./Chip";
import type { IconName } from "./Icon";
import { PickerSheet, type PickerSheetProps } from "./PickerSheet";

interface PickerChipProps<Value> extends Omit<PickerSheetProps<Value>, "onClose"> {
  /** By default, the label of the selected option. */
  label?: string;
  icon?: IconName;
  /** Highlights the chip, for a filter that is in use. */
  isSelected?: boolean;
}

/** A chip that shows a choice and opens a `PickerSheet` to change it. */
export function PickerChip<Value>({
  label,
  icon,
  isSelected,
  ...sheetProps
}: PickerChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, selectedValue } = sheetProps;
  const selectedLabel = options.find(({ value }) => value === selectedValue)?.label;

  return (
    <>
      <Chip
        label={label ?? selectedLabel ?? title}
        accessibilityLabel={`${title}: ${selectedLabel ?? label ?? "not chosen"}`}
        icon={icon}
        isSelected={isSelected}
        hasPicker
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
