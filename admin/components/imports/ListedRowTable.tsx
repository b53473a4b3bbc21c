import { Stack, Text, VisuallyHidden } from "@mantine/core";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";

import { describeShapeCentre } from "@shared/format/zoneShape";
import { type ImportEntity, listRecordFields } from "@shared/schemas/console/importFields";
import type { ListedRow } from "@shared/schemas/console/imports";

import { type Column, ItemTable } from "../table/ItemTable";
import { PlateBadge } from "../ui/PlateBadge";
import { ZoneSummary } from "../zones/ZoneSummary";

const POSITION_COLUMN: Column<ListedRow> = {
  header: "In the file",
  width: 110,
  renderCell: ({ position }) => (
    <Text inherit c="dimmed" textWrap="nowrap">
      {position}
    </Text>
  ),
};

const REASON_COLUMN: Column<ListedRow> = {
  header: "Why",
  renderCell: ({ reason }) => (
    <Text inherit style={{ whiteSpace: "pre-line" }}>
      {reason}
    </Text>
  ),
};

const CENTRE_COLUMN: Column<ListedRow> = {
  header: "Centre",
  renderCell: ({ polygon }) => polygon && describeShapeCentre(polygon),
};

const OLD_SHAPE_COLUMN: Column<ListedRow> = {
  header: "Old shape",
  renderCell: ({ previous }) =>
    previous?.polygon && (
      <ZoneSummary name={previous.values.name ?? ""} polygon={previous.polygon} />
    ),
};

/** A skipped row of a file shows its own text, which may not be a valid value. */
function isFileText({ outcome, position }: ListedRow): boolean {
  return outcome === "skipped" && position !== undefined;
}

function ValueCell({ row, fieldName }: { row: ListedRow; fieldName: string }): ReactNode {
  const text = row.values[fieldName] ?? "";
  const oldText = row.previous?.values[fieldName] ?? text;
  if (row.polygon) return <ZoneSummary name={text} polygon={row.polygon} />;

  const isChanged = oldText !== text;
  return (
    <Stack gap={2} align="flex-start">
      {isChanged && (
        <Text component="del" inherit c="dimmed" lineClamp={2} title={oldText}>
          <VisuallyHidden>Was </VisuallyHidden>
          {oldText || "None"}
        </Text>
      )}
      {fieldName === "plate" && !isFileText(row) ? (
        <PlateBadge plate={text} />
      ) : (
        <Text inherit lineClamp={2} title={text} {...(isChanged && { fw: 600, c: "primary" })}>
          {text || "–"}
        </Text>
      )}
    </Stack>
  );
}

/** Rows of one outcome. A changed value has its old value above it. */
export function ListedRowTable({
  entity,
  label,
  rows,
}: {
  entity: ImportEntity;
  label: string;
  rows: ListedRow[];
}): ReactNode {
  const [keyField, ...otherFields] = listRecordFields(entity);
  const shownFields = rows.some(isFileText)
    ? []
    : otherFields.filter(({ name }) =>
        rows.some(({ values, previous }) => values[name] || previous?.values[name]),
      );
  const valueColumns = compact([keyField, ...shownFields]).map(
    ({ name, label: header }): Column<ListedRow> => ({
      header,
      renderCell: (row) => <ValueCell row={row} fieldName={name} />,
    }),
  );

  return (
    <ItemTable
      label={label}
      columns={compact([
        ...valueColumns,
        rows.some(({ previous }) => previous?.polygon) && OLD_SHAPE_COLUMN,
        rows.some(({ polygon }) => polygon) && CENTRE_COLUMN,
        rows.some(({ reason }) => reason) && REASON_COLUMN,
        rows.some(({ position }) => position) && POSITION_COLUMN,
      ])}
      items={rows.map((row, index) => ({ ...row, id: String(index) }))}
    />
  );
}
