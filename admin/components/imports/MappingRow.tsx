import { Grid, MultiSelect, Select, Text, TextInput } from "@mantine/core";
import { uniq, without } from "es-toolkit";
import type { ReactNode } from "react";

import { joinDetails } from "@shared/format/text";
import type { ImportField } from "@shared/schemas/console/importFields";
import type { FileSummary } from "@shared/schemas/console/imports";

import { useZoneOptions } from "../../hooks/useZoneOptions";
import { MutedText } from "../table/cells";

const ZONE_SEPARATOR = ";";
const ALL_ZONES_OPTION = { value: "All zones", label: "All zones" };

interface FixedValueProps {
  field: ImportField;
  fixedValue: string;
  onChangeFixedValue: (fixedValue: string) => void;
}

/** Choosing "All zones" clears the named zones, and choosing a zone clears "All zones". */
function joinZoneIds(zoneIds: string[]): string {
  if (zoneIds.at(-1) === ALL_ZONES_OPTION.value) return ALL_ZONES_OPTION.value;
  return without(zoneIds, ALL_ZONES_OPTION.value).join(ZONE_SEPARATOR);
}

function FixedValueInput({ field, fixedValue, onChangeFixedValue }: FixedValueProps): ReactNode {
  const zoneOptions = useZoneOptions([]);
  const inputProps = {
    "aria-label": `${field.label} for every row`,
    placeholder: fixedValue ? undefined : "Or use one value for every row",
    size: "md",
  };

  return field.name === "zoneIds" ? (
    <MultiSelect
      {...inputProps}
      searchable
      data={[ALL_ZONES_OPTION, ...zoneOptions]}
      value={fixedValue.split(ZONE_SEPARATOR).filter(Boolean)}
      onChange={(zoneIds) => onChangeFixedValue(joinZoneIds(zoneIds))}
    />
  ) : (
    <TextInput
      {...inputProps}
      value={fixedValue}
      onChange={(event) => onChangeFixedValue(event.target.value)}
    />
  );
}

/** What happens without a column for the fields whose value cannot be the same in every row. */
const UNMAPPED_FIELD_NOTES: Record<string, string> = {
  plate: "Each row needs its own plate",
  code: "Each row needs its own code",
  email: "Each row needs its own email",
  permitNumber: "Without it, permits are matched by plate",
  status: "Without it, every row is active",
};

function UnmappedField(props: FixedValueProps): ReactNode {
  const note = UNMAPPED_FIELD_NOTES[props.field.name];
  return note ? (
    <Text size="sm" c="dimmed">
      {note}
    </Text>
  ) : (
    <FixedValueInput {...props} />
  );
}

interface MappingRowProps extends FixedValueProps {
  columns: FileSummary["columns"];
  columnName: string | null;
  hasError: boolean;
  onChangeColumn: (columnName: string | null) => void;
}

export function MappingRow({
  columns,
  columnName,
  hasError,
  onChangeColumn,
  ...fixedValueProps
}: MappingRowProps): ReactNode {
  const { label, isOptional } = fixedValueProps.field;
  const column = columns.find(({ name }) => name === columnName);

  return (
    <Grid align="center" rowGap={4}>
      <Grid.Col span={{ base: 12, xs: 3 }} fz="sm">
        <strong>{label}</strong> {isOptional && <MutedText>(optional)</MutedText>}
      </Grid.Col>
      <Grid.Col span={{ base: 12, xs: 4 }}>
        <Select
          aria-label={`Column for ${label}`}
          placeholder="Choose a column"
          size="md"
          error={hasError}
          clearable
          data={uniq(columns.map(({ name }) => name))}
          value={columnName}
          onChange={onChangeColumn}
        />
      </Grid.Col>
      <Grid.Col span={{ base: 12, xs: 5 }}>
        {column ? (
          <Text size="sm" c="dimmed" truncate>
            {joinDetails(...uniq(column.sampleValues))}
          </Text>
        ) : (
          <UnmappedField {...fixedValueProps} />
        )}
      </Grid.Col>
    </Grid>
  );
}
