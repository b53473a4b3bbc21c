import { and, eq, inArray } from "drizzle-orm";
import { sortBy, uniqBy } from "es-toolkit";

import type { IngestResult } from "@shared/schemas/ingest";

import { hashPayload } from "../db/insertOnce";
import { type IngestEntity, ingestReceipts } from "../db/schema";
import type { ScopedDatabase } from "../db/ScopedDatabase";
import { HttpError } from "../http/HttpError";

/** An item with its index in the request, by which errors name it. */
export interface BatchEntry<Item> {
  index: number;
  item: Item;
}

interface Receipt {
  entity: IngestEntity;
  externalId: string;
  payloadHash: string;
}

/** The key of an item's field in `error.fields`, in the form that schema errors have. */
export function getFieldPath(index: number, field: string): string {
  return `items.${index}.${field}`;
}

export function createConflictError(code: string, fieldPath: string, message: string): HttpError {
  return new HttpError(409, code, `${fieldPath}: ${message}`, { fields: { [fieldPath]: message } });
}

/** Returns the external ids that were new. */
async function insertReceipts(db: ScopedDatabase, receipts: Receipt[]): Promise<Set<string>> {
  // A consistent order prevents a deadlock between overlapping batches.
  const insertedRows = await db
    .insert(ingestReceipts, sortBy(receipts, ["externalId"]))
    .onConflictDoNothing()
    .returning({ externalId: ingestReceipts.externalId });
  return new Set(insertedRows.map(({ externalId }) => externalId));
}

async function rejectChangedItems(
  db: ScopedDatabase,
  entity: IngestEntity,
  receipts: Receipt[],
): Promise<void> {
  const externalIds = receipts.map(({ externalId }) => externalId);
  const storedReceipts = await db.select(
    { externalId: ingestReceipts.externalId, payloadHash: ingestReceipts.payloadHash },
    ingestReceipts,
    and(eq(ingestReceipts.entity, entity), inArray(ingestReceipts.externalId, externalIds)),
  );
  const storedHashes = new Map(storedReceipts.map((row) => [row.externalId, row.payloadHash]));

  for (const [index, { externalId, payloadHash }] of receipts.entries()) {
    if (storedHashes.get(externalId) === payloadHash) continue;
    throw createConflictError(
      "id_conflict",
      getFieldPath(index, "externalId"),
      `${externalId} exists with a different payload; send a change under a new externalId`,
    );
  }
}

/**
 * Passes the items whose `externalId` is new to `storeEntries`, in one transaction. An identical
 * replay is skipped. A changed item is 409: records are evidence, so they are not overwritten, and
 * ignoring an extended payment would get its vehicle charged.
 */
export async function ingestBatch<Item extends { externalId: string }>(
  db: ScopedDatabase,
  entity: IngestEntity,
  items: Item[],
  storeEntries: (transaction: ScopedDatabase, entries: BatchEntry<Item>[]) => Promise<void>,
): Promise<IngestResult> {
  if (items.length === 0) return { createdCount: 0, unchangedCount: 0 };

  const receipts = items.map((item) => ({
    entity,
    externalId: item.externalId,
    payloadHash: hashPayload(item),
  }));
  const entries = uniqBy(
    items.map((item, index) => ({ index, item })),
    ({ item }) => item.externalId,
  );

  return db.runTransaction(async (transaction) => {
    const newIds = await insertReceipts(transaction, receipts);
    await rejectChangedItems(transaction, entity, receipts);

    const newEntries = entries.filter(({ item }) => newIds.has(item.externalId));
    if (newEntries.length > 0) await storeEntries(transaction, newEntries);
    return { createdCount: newEntries.length, unchangedCount: items.length - newEntries.length };
  });
}
