import { Grid, MultiSelect, Select, Text, TextInput } from "@mantine/core";
import { uniq } from "es-toolkit";
import type { ReactNode } from "react";

import { joinDetails } from "@shared/format/text";
import type { ImportField } from "@shared/schemas/console/importFields";
import type { FileSummary } from "@shared/schemas/console/imports";

import { useZoneOptions } from "../../hooks/useZoneOptions";
import { MutedText } from "../table/cells";

const ZONE_SEPARATOR = ";";

interface FixedValueProps {
  field: ImportField;
  fixedValue: string;
  onChangeFixedValue: (fixedValue: string) => void;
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
      data={zoneOptions}
      value={fixedValue.split(ZONE_SEPARATOR).filter(Boolean)}
      onChange={(zoneIds) => onChangeFixedValue(zoneIds.join(ZONE_SEPARATOR))}
    />
  ) : (
    <TextInput
      {...inputProps}
      value={fixedValue}
      onChange={(event) => onChangeFixedValue(event.target.value)}
    />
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
          <FixedValueInput {...fixedValueProps} />
        )}
      </Grid.Col>
    </Grid>
  );
}
