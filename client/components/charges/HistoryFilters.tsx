import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ChipScroller } from "@/components/ui/Chip";
import { Column } from "@/components/ui/Layout";
import { PickerChip } from "@/components/ui/PickerChip";
import type { PickerOption } from "@/components/ui/PickerSheet";
import { SearchField } from "@/components/ui/SearchField";
import { SPACE } from "@/constants/theme";
import { useProfile } from "@/context/SessionContext";
import { type ChargeFilter, HISTORY_STATUSES } from "@/lib/charges/chargeHistory";
import { CHARGE_STATUS_LABELS } from "@shared/format/charge";

import { DateFilterChip } from "./DateFilterChip";

const STATUS_OPTIONS: PickerOption<ChargeFilter["status"]>[] = [
  { label: "Any status", value: null },
  ...HISTORY_STATUSES.map((status) => ({ label: CHARGE_STATUS_LABELS[status], value: status })),
];

const ISSUER_OPTIONS = [
  { label: "All officers", value: false },
  { label: "Only mine", value: true },
];

interface HistoryFiltersProps {
  filter: ChargeFilter;
  onChange: (filter: ChargeFilter) => void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactNode {
  const { role } = useProfile().user;

  return (
    <Column gap="xs" style={styles.container}>
      <SearchField
        label="Search plate or reference"
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipScroller>
        {role === "supervisor" && (
          <PickerChip
            title="Issued by"
            icon="users"
            isSelected={filter.isOwnOnly}
            options={ISSUER_OPTIONS}
            selectedValue={filter.isOwnOnly}
            onSelect={(isOwnOnly) => onChange({ ...filter, isOwnOnly })}
          />
        )}
        <DateFilterChip
          dayRange={filter.dayRange}
          onChange={(dayRange) => onChange({ ...filter, dayRange })}
        />
        <PickerChip
          title="Status"
          icon="filter"
          isSelected={filter.status !== null}
          options={STATUS_OPTIONS}
          selectedValue={filter.status}
          onSelect={(status) => onChange({ ...filter, status })}
        />
      </ChipScroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
