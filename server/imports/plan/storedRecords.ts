import { sql } from "drizzle-orm";
import { chunk, noop } from "es-toolkit";

import type { ScopedDatabase } from "../../db/ScopedDatabase";
import {
  BATCH_SIZE,
  type Importer,
  type ImportSource,
  type StoredRecord,
} from "../importers/importer";

/** Returns the records that `rows` could match, by id. */
export async function loadRelatedRecords<Values>(
  db: ScopedDatabase,
  { batchSize = BATCH_SIZE, selectRecords, matchRelatedRecords }: Importer<Values>,
  rows: { values: Partial<Values> }[],
  reportProgress: ImportSource["reportProgress"] = noop,
): Promise<Map<string, StoredRecord<Values>>> {
  const records = new Map<string, StoredRecord<Values>>();
  for (const [index, batch] of chunk(rows, batchSize).entries()) {
    reportProgress({
      phase: "comparing",
      completedCount: index * batchSize,
      totalCount: rows.length,
    });
    const condition = matchRelatedRecords(batch.map(({ values }) => values));
    for (const record of await selectRecords(db, condition)) records.set(record.id, record);
  }
  return records;
}

/** Includes archived records. */
export async function loadRecordsById<Values>(
  db: ScopedDatabase,
  { batchSize = BATCH_SIZE, selectRecords, idColumn }: Importer<Values>,
  ids: string[],
): Promise<StoredRecord<Values>[]> {
  const records: StoredRecord<Values>[] = [];
  for (const batch of chunk(ids, batchSize)) {
    records.push(...(await selectRecords(db, sql`${idColumn} = any(${sql.param(batch)})`)));
  }
  return records;
}
