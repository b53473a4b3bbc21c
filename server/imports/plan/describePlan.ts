import { compact } from "es-toolkit";

import { formatRecordCount } from "@shared/schemas/console/importFields";
import { type ImportResult, MAX_LISTED_ROW_COUNT } from "@shared/schemas/console/imports";

import { countChanges, formatSkippedRows, listFirstRows } from "./listedRows";
import type { ImportPlan } from "./planImport";
import type { Importer, ImportSource } from "../importers/importer";

const PREVIEW_ROW_COUNT = 8;
const MIN_QUESTIONED_ARCHIVE_COUNT = 100;

function listColumnWarnings({ entity, table }: ImportSource): string[] {
  // A map file has no header row, and nearly always has properties that a zone does not need.
  if (entity === "zones") return [];

  // In a file without a header, the first plate, code or email becomes the name of its column.
  const keyColumn = ["plate", "code", "email"].map(table.getColumnName).join("");
  return compact([
    /[\d@]/.test(keyColumn) &&
      `“${keyColumn}” was read as a column name, so its row is not imported. If the file has no header row, add one.`,
    table.ignoredColumns.length > 0 &&
      `These columns are not used, whatever they say: ${table.ignoredColumns.join(", ")}.`,
  ]);
}

/** Returns the result of `plan`, without the parts that need further queries. */
export async function describePlan<Values extends object>(
  importer: Importer<Values>,
  source: ImportSource,
  plan: ImportPlan<Values>,
): Promise<ImportResult> {
  const formatValues = importer.createFormatter(source);
  const counts = countChanges(plan);
  const missingCount = plan.archived.filter(({ rowIndex }) => rowIndex === undefined).length;
  const seemsIncomplete =
    missingCount >= MIN_QUESTIONED_ARCHIVE_COUNT && missingCount > plan.validRows.length;

  return {
    ...counts,
    importId: null,
    importedCount: counts.addedCount + counts.changedCount,
    unchangedCount: plan.unchangedCount,
    skippedCount: plan.invalidRows.length + plan.inactiveRows.length,
    invalidCount: plan.invalidRows.length,
    questions: compact([
      seemsIncomplete &&
        `${formatRecordCount(source.entity, missingCount)} would be archived, which is more than the file holds. Is the file complete?`,
      ...(await importer.listQuestions(plan, source)),
    ]),
    warnings: compact([
      ...listColumnWarnings(source),
      plan.sharedCount > 0 &&
        `Another import also lists ${formatRecordCount(source.entity, plan.sharedCount)} that this file drops or corrects. Replace or undo that import too, or they stay as they are.`,
    ]),
    listedRows: [
      ...listFirstRows(plan, formatValues, source.table),
      ...formatSkippedRows(plan, source, MAX_LISTED_ROW_COUNT),
    ],
    previewRows: plan.validRows
      .slice(0, PREVIEW_ROW_COUNT)
      .map(({ values }) => formatValues(values)),
    replaceableImports: [],
  };
}
