import { compact, noop } from "es-toolkit";
import pLimit from "p-limit";

import { IMPORT_FIELDS, type ImportEntity } from "@shared/schemas/console/importFields";
import type {
  ColumnMapping,
  FileSummary,
  ImportOptions,
  ImportProgress,
  ImportResult,
} from "@shared/schemas/console/imports";

import { listColumnNames, mapColumns, suggestColumnMapping } from "./columnMapping";
import { readCsvTable } from "./files/csvTable";
import { readGeoJsonTable } from "./files/geoJsonTable";
import type { SourceTable } from "./files/sourceTable";
import type { ImportSource } from "./importers/importer";
import { permitImporter } from "./importers/permits";
import { violationCodeImporter } from "./importers/violationCodes";
import { whitelistImporter } from "./importers/whitelist";
import { zoneImporter } from "./importers/zones";
import { runImport } from "./runImport";
import type { ConsoleContext } from "../features/changeLog/changes";
import { getOperator } from "../features/operators/queries";
import { listCurrentZoneNames } from "../features/zones/zoneNames";

const SAMPLE_ROW_COUNT = 3;

/** An import holds its whole file in memory, so further imports are queued. */
const MAX_CONCURRENT_IMPORT_COUNT = 2;
const limitConcurrency = pLimit(MAX_CONCURRENT_IMPORT_COUNT);

interface Upload {
  entity: ImportEntity;
  file: Buffer;
}

function readTable(
  { entity, file }: Upload,
  columnMapping: ColumnMapping = {},
): Promise<SourceTable> {
  if (entity === "zones") return readGeoJsonTable(file);
  const suggestedNames = IMPORT_FIELDS[entity].flatMap(listColumnNames);
  return readCsvTable(file, [...suggestedNames, ...compact(Object.values(columnMapping))]);
}

export async function summariseFile(upload: Upload): Promise<FileSummary> {
  const { columns, rows } = await limitConcurrency(() => readTable(upload));
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return {
    rowCount: rows.length,
    columns: columns
      .map((name, index) => ({
        name,
        sampleValues: compact(sampleRows.map(({ cells }) => cells[index])),
      }))
      .filter(({ name }) => name !== ""),
    columnMapping: suggestColumnMapping(IMPORT_FIELDS[upload.entity], columns),
  };
}

function importSource(context: ConsoleContext, source: ImportSource): Promise<ImportResult> {
  switch (source.entity) {
    case "zones":
      return runImport(context, zoneImporter, source);
    case "violation-codes":
      return runImport(context, violationCodeImporter, source);
    case "permits":
      return runImport(context, permitImporter, source);
    case "whitelist":
      return runImport(context, whitelistImporter, source);
  }
}

export function importFile(
  context: ConsoleContext,
  upload: Upload,
  options: ImportOptions,
  reportProgress: (progress: ImportProgress) => void = noop,
): Promise<ImportResult> {
  const { db, config } = context;
  return limitConcurrency(async () => {
    const table = await readTable(upload, options.columnMapping);
    return importSource(context, {
      entity: upload.entity,
      table: mapColumns(table, IMPORT_FIELDS[upload.entity], options),
      options,
      operator: await getOperator(db, config.PUBLIC_URL),
      zones: await listCurrentZoneNames(db),
      reportProgress,
    });
  });
}
