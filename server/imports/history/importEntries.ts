import { crc32 } from "node:zlib";

import { eq, type SQL, sql } from "drizzle-orm";
import { chunk, partition } from "es-toolkit";

import type { ImportEntity } from "@shared/schemas/console/importFields";

import { importBatches, imports } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import {
  defineStatement,
  type Placeholders,
  scopeOperatorId,
  scopeTable,
} from "../../db/statements";
import { forEachYielding } from "../forEachYielding";
import { BATCH_SIZE, type Importer, type RecordChange } from "../importers/importer";

type Effect = typeof importBatches.$inferSelect.effect;

/** An import's effect on one record. */
export interface ImportEntry {
  effect: Effect;
  isOwned: boolean;
  checksum: number | undefined;
  previousValues: unknown;
}

/**
 * The records that imports list, by id. One that came from an import is `owned`, and is archived
 * when no current import lists it. One that came from a form or a feed is only `referenced`.
 */
export type Listings = Map<string, "owned" | "referenced">;

/** A signed 32-bit integer, as PostgreSQL stores it. */
export function computeChecksum<Values>(importer: Importer<Values>, values: Values): number {
  return crc32(importer.serializeValues(values)) | 0;
}

/** The driver quotes and escapes each element of an array, which ids and numbers do not need. */
function toArrayLiteral(elements: (string | number)[]): string {
  return `{${elements.join()}}`;
}

interface BatchValues {
  importId: string;
  effect: string;
  isOwned: boolean;
  recordIds: string;
  checksums: string;
  previousValues: string | null;
}

const insertBatch = defineStatement(
  "insert_import_batch",
  (batch: Placeholders<BatchValues>) => sql`insert into ${importBatches}
      (operator_id, import_id, effect, is_owned, record_ids, checksums, previous_values)
    values (${scopeOperatorId}, ${batch.importId}, ${batch.effect}, ${batch.isOwned},
      ${batch.recordIds}, ${batch.checksums}, ${batch.previousValues})`,
);

export async function saveImportEntries<Values>(
  db: ScopedDatabase,
  importer: Importer<Values>,
  importId: string,
  recordsByEffect: Record<Effect, (RecordChange<Values> & { previousValues?: Values })[]>,
  unownedIds: Set<string>,
): Promise<void> {
  for (const [effect, records] of Object.entries(recordsByEffect)) {
    const [unownedRecords, ownedRecords] = partition(records, ({ id }) => unownedIds.has(id));
    for (const group of [ownedRecords, unownedRecords]) {
      for (const batch of chunk(group, importer.batchSize ?? BATCH_SIZE)) {
        await db.execute(insertBatch, {
          importId,
          effect,
          isOwned: group === ownedRecords,
          recordIds: toArrayLiteral(batch.map(({ id }) => id)),
          checksums: toArrayLiteral(batch.map(({ values }) => computeChecksum(importer, values))),
          previousValues:
            effect === "changed"
              ? JSON.stringify(batch.map((record) => record.previousValues))
              : null,
        });
      }
    }
  }
}

/** Returns the import's entries, by record id. */
export async function loadImportEntries(
  db: ScopedDatabase,
  importId: string,
): Promise<Map<string, ImportEntry>> {
  const { effect, isOwned, recordIds, checksums, previousValues } = importBatches;
  const batches = await db.select(
    {
      effect,
      isOwned,
      previousValues,
      // The driver reads JSON many times faster than an array.
      recordIds: sql<string[]>`to_json(${recordIds})`,
      checksums: sql<number[] | null>`to_json(${checksums})`,
    },
    importBatches,
    eq(importBatches.importId, importId),
  );

  const entries = new Map<string, ImportEntry>();
  await forEachYielding(batches, (batch) => {
    for (const [index, recordId] of batch.recordIds.entries()) {
      entries.set(recordId, {
        effect: batch.effect,
        isOwned: batch.isOwned,
        checksum: batch.checksums?.[index],
        previousValues: batch.previousValues?.[index],
      });
    }
  });
  return entries;
}

export async function loadListedRecords(
  db: ScopedDatabase,
  importId: string | undefined,
): Promise<Listings> {
  const listings: Listings = new Map();
  if (importId === undefined) return listings;
  await forEachYielding(await loadImportEntries(db, importId), ([id, { effect, isOwned }]) => {
    if (effect !== "archived") listings.set(id, isOwned ? "owned" : "referenced");
  });
  return listings;
}

interface ListingQuery {
  entity: ImportEntity;
  recordIds: string;
}

/** The clauses that give a row for each import of `entity` and each of `recordIds` that it lists. */
function buildListingClauses({ entity, recordIds }: Placeholders<ListingQuery>): SQL {
  return sql`from ${scopeTable(imports)}
    join ${importBatches} on ${importBatches.importId} = ${imports.id} and effect <> 'archived'
    cross join unnest(record_ids) as listed (record_id)
    join unnest(${recordIds}::uuid[]) as given (record_id) using (record_id)
    where entity = ${entity}`;
}

/** Adjusts the set of current imports to what it will be after a replacement or an undo. */
interface ImportSelection {
  excludedImportId?: string | null;
  includedImportId?: string | null;
}

const selectListings = defineStatement(
  "select_import_listings",
  (query: Placeholders<ListingQuery & Required<ImportSelection>>) => sql<{
    id: string;
    isOwned: boolean;
  }>`
    select record_id as id, bool_or(is_owned) as "isOwned" ${buildListingClauses(query)}
      and (status = 'current' or import_id = ${query.includedImportId})
      and import_id is distinct from ${query.excludedImportId}
    group by record_id`,
);

/** Returns those of `recordIds` that a current import lists. */
export async function findListedRecords(
  db: ScopedDatabase,
  entity: ImportEntity,
  recordIds: string[],
  { excludedImportId = null, includedImportId = null }: ImportSelection = {},
): Promise<Listings> {
  const listings: Listings = new Map();
  if (recordIds.length === 0) return listings;
  const rows = await db.execute(selectListings, {
    entity,
    recordIds: toArrayLiteral(recordIds),
    excludedImportId,
    includedImportId,
  });
  await forEachYielding(rows, ({ id, isOwned }) =>
    listings.set(id, isOwned ? "owned" : "referenced"),
  );
  return listings;
}

const selectListingCounts = defineStatement(
  "count_import_listings",
  (query: Placeholders<ListingQuery>) => sql<{ id: string; count: number }>`
    select import_id as id, count(*) ${buildListingClauses(query)} and status = 'current'
    group by import_id`,
);

/** Counts how many of `recordIds` each current import lists, by import id. */
export async function countListedRecords(
  db: ScopedDatabase,
  entity: ImportEntity,
  recordIds: string[],
): Promise<Map<string, number>> {
  const rows = await db.execute(selectListingCounts, {
    entity,
    recordIds: toArrayLiteral(recordIds),
  });
  return new Map(rows.map(({ id, count }) => [id, count]));
}
