import type { ReactNode } from "react";

import { ChipGroup } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Layout";
import { PickerChip } from "@/components/ui/PickerChip";
import type { PickerOption } from "@/components/ui/PickerSheet";
import { useAgents } from "@/hooks/agents/useAgents";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import type { ReportFilter } from "@shared/schemas/reports";

import { RangeChips } from "./RangeChips";

function buildOptions(
  unfilteredLabel: string,
  entities: { id: string; name: string }[],
): PickerOption<string | undefined>[] {
  return [
    { label: unfilteredLabel, value: undefined },
    ...entities.map(({ id, name }) => ({ label: name, value: id })),
  ];
}

interface ReportFiltersProps {
  filter: ReportFilter;
  /** Those that have charges in the filter's range. */
  archivedZones?: { id: string; name: string }[];
  onChange: (filter: ReportFilter) => void;
}

export function ReportFilters({
  filter,
  archivedZones = [],
  onChange,
}: ReportFiltersProps): ReactNode {
  const { zones } = useReferenceData();
  const { data: agents = [] } = useAgents();

  return (
    <Column>
      <RangeChips selectedRange={filter} onSelect={(range) => onChange({ ...filter, ...range })} />
      <ChipGroup>
        <PickerChip
          title="Zone"
          icon="map"
          isSelected={filter.zoneId !== undefined}
          options={buildOptions("All zones", [
            ...zones,
            ...archivedZones.map(({ id, name }) => ({ id, name: `${name} (archived)` })),
          ])}
          selectedValue={filter.zoneId}
          onSelect={(zoneId) => onChange({ ...filter, zoneId })}
        />
        <PickerChip
          title="Agent"
          icon="user"
          isSelected={filter.agentId !== undefined}
          options={buildOptions("All agents", agents)}
          selectedValue={filter.agentId}
          onSelect={(agentId) => onChange({ ...filter, agentId })}
        />
      </ChipGroup>
    </Column>
  );
}
