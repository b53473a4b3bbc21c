import { uniq } from "es-toolkit";
import type { ReactNode } from "react";

import { PickerChip } from "@/components/ui/PickerChip";
import type { PickerOption } from "@/components/ui/PickerSheet";
import { REGION_NAMES } from "@/constants/plateRegions";
import { useProfile } from "@/context/SessionContext";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";
import { joinDetails } from "@shared/format/text";
import { regionSchema } from "@shared/schemas/common";

interface RegionChipProps {
  region: string;
  onChange: (region: string) => void;
}

export function RegionChip({ region, onChange }: RegionChipProps): ReactNode {
  const { defaultRegion } = useProfile().operator;
  const isNarrowWindow = useIsNarrowWindow();
  const regions = uniq([defaultRegion, region, ...Object.keys(REGION_NAMES)]);

  function createCustomOption(searchText: string): PickerOption<string> | null {
    const { data: value } = regionSchema.safeParse(searchText);
    return value && !regions.includes(value) ? { value, label: `Use the code ${value}` } : null;
  }

  return (
    <PickerChip
      title="Region"
      label={isNarrowWindow ? region : `Region ${region}`}
      icon={isNarrowWindow ? "globe" : undefined}
      options={regions.map((value) => ({ value, label: joinDetails(value, REGION_NAMES[value]) }))}
      selectedValue={region}
      onSelect={onChange}
      createCustomOption={createCustomOption}
    />
  );
}
