import { Text } from "@mantine/core";
import type { ReactNode } from "react";

import { IMPORT_FIELDS, type ImportEntity } from "@shared/schemas/console/importFields";
import type { PreviewRow } from "@shared/schemas/console/imports";

import { describeShapeCentre } from "../../lib/zoneShape";
import { type Column, ItemTable } from "../table/ItemTable";
import { PlateBadge } from "../ui/PlateBadge";
import { ZoneSummary } from "../zones/ZoneSummary";

const CENTRE_COLUMN: Column<PreviewRow> = {
  header: "Centre",
  renderCell: ({ polygon }) => polygon && describeShapeCentre(polygon),
};

function renderValue({ values, polygon }: PreviewRow, fieldName: string): ReactNode {
  const text = values[fieldName] ?? "";
  if (polygon) return <ZoneSummary name={text} polygon={polygon} />;
  if (fieldName === "plate") return <PlateBadge plate={text} />;
  return (
    <Text inherit lineClamp={2}>
      {text}
    </Text>
  );
}

export function PreviewTable({
  entity,
  rows,
}: {
  entity: ImportEntity;
  rows: PreviewRow[];
}): ReactNode {
  const columns = IMPORT_FIELDS[entity].map(({ name, label }): Column<PreviewRow> => ({
    header: label,
    renderCell: (row) => renderValue(row, name),
  }));
  return (
    <ItemTable
      label="Preview"
      columns={entity === "zones" ? [...columns, CENTRE_COLUMN] : columns}
      items={rows.map((row, index) => ({ ...row, id: String(index) }))}
    />
  );
}
