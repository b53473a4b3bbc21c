import { chunk } from "es-toolkit";

import { formatCount } from "@shared/format/text";
import { IMPORT_NOUNS } from "@shared/schemas/console/importFields";
import type { ImportResult } from "@shared/schemas/console/imports";

import { listColumnWarnings } from "./columnWarnings";
import { forEachYielding } from "./forEachYielding";
import { BATCH_SIZE, type Importer, type ImportSource } from "./importers/importer";
import type { ScopedDatabase } from "../db/ScopedDatabase";
import { recordChange } from "../features/changeLog/auditLog";
import { type ConsoleContext, lockCollection, runChange } from "../features/changeLog/changes";

const PREVIEW_ROW_COUNT = 8;

async function selectChangedRecords<Item>(
  db: ScopedDatabase,
  importer: Importer<Item>,
  { reportProgress }: ImportSource,
  records: Item[],
): Promise<Item[]> {
  const { batchSize = BATCH_SIZE, getFingerprint } = importer;
  const knownFingerprints = new Set<string>();
  const changedRecords: Item[] = [];

  for (const [index, batch] of chunk(records, batchSize).entries()) {
    reportProgress({
      phase: "comparing",
      completedCount: index * batchSize,
      totalCount: records.length,
    });
    const storedRecords = await importer.listStoredRecords(db, batch);
    await forEachYielding(storedRecords, (record) => knownFingerprints.add(getFingerprint(record)));
    await forEachYielding(batch, (record) => {
      const fingerprint = getFingerprint(record);
      if (!knownFingerprints.has(fingerprint)) changedRecords.push(record);
      knownFingerprints.add(fingerprint);
    });
  }
  return changedRecords;
}

/** Runs in the import's transaction, and returns the records that it saved. */
async function saveChangedRecords<Item>(
  context: ConsoleContext,
  importer: Importer<Item>,
  source: ImportSource,
  records: Item[],
): Promise<Item[]> {
  const { db } = context;
  const { entity, batchSize = BATCH_SIZE } = importer;
  // Without the lock, two imports of one file would each find its records missing.
  await lockCollection(db, entity);
  const changedRecords = await selectChangedRecords(db, importer, source, records);
  const totalCount = changedRecords.length;
  if (totalCount === 0) return [];

  for (const [index, batch] of chunk(changedRecords, batchSize).entries()) {
    source.reportProgress({ phase: "saving", completedCount: index * batchSize, totalCount });
    await importer.saveBatch?.(db, batch);
  }
  const summary = formatCount(totalCount, ...IMPORT_NOUNS[source.entity]);
  await recordChange(context, { entity, action: "imported", summary });
  await importer.finishImport?.(context, changedRecords);
  return changedRecords;
}

/** Checks every row first, so that the transaction is open only while it compares and saves. */
export async function runImport<Item>(
  context: ConsoleContext,
  importer: Importer<Item>,
  source: ImportSource,
): Promise<ImportResult> {
  const { dryRun } = source.options;
  const records = await importer.parseRecords(source, context.db);
  const changedRecords = dryRun
    ? await selectChangedRecords(context.db, importer, source, records)
    : await runChange(context, (changeContext) =>
        saveChangedRecords(changeContext, importer, source, records),
      );
  const warnings = listColumnWarnings(source);
  if (dryRun && importer.listWarnings) {
    warnings.push(...(await importer.listWarnings(context.db, changedRecords, source)));
  }

  return {
    importedCount: changedRecords.length,
    unchangedCount: records.length - changedRecords.length,
    warnings,
    previewRows: records
      .slice(0, PREVIEW_ROW_COUNT)
      .map((record) => importer.previewRecord(record, source)),
  };
}
