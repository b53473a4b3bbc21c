import { compact } from "es-toolkit";

import type { ImportSource } from "./importers/importer";

export function listColumnWarnings({ entity, table }: ImportSource): string[] {
  // GeoJSON has no header row, and nearly always has properties that a zone does not need.
  if (entity === "zones") return [];

  // In a file without a header, the first plate or code becomes the name of its column.
  const keyColumn = table.getColumnName("plate") || table.getColumnName("code");
  return compact([
    /\d/.test(keyColumn) &&
      `“${keyColumn}” was read as a column name, so its row is not imported. If the file has no header row, add one.`,
    table.ignoredColumns.length > 0 &&
      `Every row is imported, whatever these unused columns say: ${table.ignoredColumns.join(", ")}.`,
  ]);
}
