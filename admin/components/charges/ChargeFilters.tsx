import { type ComboboxItem, Select, SimpleGrid, Stack, TextInput } from "@mantine/core";
import { useDebouncedCallback } from "@mantine/hooks";
import { capitalize } from "es-toolkit";
import type { ReactNode } from "react";
import { Search } from "react-feather";

import { CHARGE_STATUS_LABELS } from "@shared/format/charge";
import { MAX_DAY } from "@shared/rules/localTime";
import {
  CHARGE_CONDITIONS,
  type ChargeQuery,
  STORED_CHARGE_STATUSES,
} from "@shared/schemas/charges";

import { useSession } from "../../hooks/useSession";
import { SEARCH_DELAY_MS } from "../../hooks/useTablePage";
import { useZoneOptions } from "../../hooks/useZoneOptions";
import { NoOptions } from "../form/NoOptions";

const CONDITION_LABELS: Record<(typeof CHARGE_CONDITIONS)[number], string> = {
  unpaid: "Unpaid",
  recoverable: "Unpaid, no open dispute",
  overdue: "Overdue",
  paid: "Paid",
  refund_due: "Refund due",
  not_served: "Not served",
};

interface ChargeFiltersProps {
  filter: ChargeQuery;
  /** An empty `value` removes the filter `name`. */
  onChange: (name: keyof ChargeQuery, value: string) => void;
}

export function ChargeFilters({ filter, onChange }: ChargeFiltersProps): ReactNode {
  const { operator, users, zones } = useSession();
  const zoneOptions = useZoneOptions(zones.map(({ id }) => id));
  const conditions = CHARGE_CONDITIONS.filter(
    (name) => operator.paymentsRecordedFrom !== null || name === "not_served",
  );
  const changeSearch = useDebouncedCallback(
    (text: string) => onChange("search", text.trim()),
    SEARCH_DELAY_MS,
  );

  function renderSelect(
    name: keyof ChargeQuery,
    label: string,
    options: ComboboxItem[],
  ): ReactNode {
    return (
      <Select
        label={label}
        placeholder="Any"
        searchable
        clearable
        clearButtonProps={{ "aria-label": `Clear ${label}` }}
        nothingFoundMessage={<NoOptions />}
        data={options}
        value={filter[name] ?? null}
        onChange={(value) => onChange(name, value ?? "")}
      />
    );
  }

  function renderDayInput(name: "from" | "to"): ReactNode {
    return (
      <TextInput
        type="date"
        label={capitalize(name)}
        max={MAX_DAY}
        defaultValue={filter[name]}
        onChange={(event) => onChange(name, event.target.value)}
      />
    );
  }

  return (
    <Stack p="md" gap="sm">
      <TextInput
        type="search"
        radius="xl"
        maw="22rem"
        aria-label="Search by reference or plate"
        placeholder="Search by reference or plate"
        leftSection={<Search size={18} aria-hidden />}
        maxLength={40}
        defaultValue={filter.search}
        onChange={(event) => changeSearch(event.target.value)}
      />
      <SimpleGrid cols={{ base: 2, sm: 3, lg: 6 }} spacing="xs" verticalSpacing="xs">
        {renderSelect(
          "status",
          "Status",
          STORED_CHARGE_STATUSES.map((value) => ({ value, label: CHARGE_STATUS_LABELS[value] })),
        )}
        {renderSelect(
          "condition",
          "Show",
          conditions.map((value) => ({ value, label: CONDITION_LABELS[value] })),
        )}
        {renderSelect("zoneId", "Zone", zoneOptions)}
        {renderSelect(
          "agentId",
          "Officer",
          users.map(({ id, name }) => ({ value: id, label: name })),
        )}
        {renderDayInput("from")}
        {renderDayInput("to")}
      </SimpleGrid>
    </Stack>
  );
}
