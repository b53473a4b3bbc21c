import { union } from "es-toolkit";
import { type ReactNode, useState } from "react";

import { Chip, ChipGroup } from "@/components/ui/Chip";
import { type PickerOption, PickerSheet } from "@/components/ui/PickerSheet";
import { Section } from "@/components/ui/Section";
import { VEHICLE_MAKES } from "@/constants/vehicleMakes";
import { useRecentCharges } from "@/hooks/charges/useCharges";
import { rankMakes, takeWithSelection } from "@/lib/issue/choiceRanking";

const CHIP_COUNT = 7;

interface MakeFieldProps {
  /** Empty until a make is chosen. */
  value: string;
  error: string | undefined;
  onChange: (make: string) => void;
}

export function MakeField({ value, error, onChange }: MakeFieldProps): ReactNode {
  const rankedMakes = rankMakes(useRecentCharges());
  const allMakes = union(VEHICLE_MAKES, rankedMakes);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function createCustomOption(searchText: string): PickerOption<string> | null {
    const isListed = allMakes.some((make) => make.toLowerCase() === searchText.toLowerCase());
    return isListed ? null : { value: searchText, label: `Use “${searchText}”` };
  }

  return (
    <Section title="Make" error={error}>
      <ChipGroup>
        {takeWithSelection(rankedMakes, CHIP_COUNT, value || undefined).map((make) => (
          <Chip
            key={make}
            label={make}
            isSelected={make === value}
            onPress={() => onChange(make)}
          />
        ))}
        <Chip
          label="More"
          accessibilityLabel="More makes"
          icon="search"
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      {isPickerOpen && (
        <PickerSheet
          title="Make"
          options={allMakes.map((make) => ({ value: make, label: make }))}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
          createCustomOption={createCustomOption}
        />
      )}
    </Section>
  );
}
