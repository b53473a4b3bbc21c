import type { ReactNode } from "react";

import { useAgents } from "@/hooks/useAgents";
import { useReferenceData } from "@/hooks/useReferenceData";
import type { ReportFilter } from "@shared/schemas/reports";

import { RangeChip } from "./RangeChip";
import { ChipGroup } from "../ui/Chip";
import { PickerChip } from "../ui/PickerChip";
import type { PickerOption } from "../ui/PickerSheet";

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
  onChange: (filter: ReportFilter) => void;
}

export function ReportFilters({ filter, onChange }: ReportFiltersProps): ReactNode {
  const { zones } = useReferenceData();
  const { data: agents = [] } = useAgents();

  return (
    <ChipGroup>
      <RangeChip selectedRange={filter} onSelect={(range) => onChange({ ...filter, ...range })} />
      <PickerChip
        title="Zone"
        isSelected={filter.zoneId !== undefined}
        options={buildOptions("All zones", zones)}
        selectedValue={filter.zoneId}
        onSelect={(zoneId) => onChange({ ...filter, zoneId })}
      />
      <PickerChip
        title="Agent"
        isSelected={filter.agentId !== undefined}
        options={buildOptions("All agents", agents)}
        selectedValue={filter.agentId}
        onSelect={(agentId) => onChange({ ...filter, agentId })}
      />
    </ChipGroup>
  );
}
