import { and, eq, inArray, sql } from "drizzle-orm";
import { pick, union } from "es-toolkit";

import type { VersionedItem } from "@shared/schemas/ingest";

import type { BatchContext, BatchEntry, ChangeCounts } from "./batch";
import { hashPayload } from "../db/insertOnce";
import { receivedItems } from "../db/schema";

const receivedItemFields = pick(receivedItems, [
  "externalId",
  "payloadHash",
  "otherHashes",
  "updatedAt",
]);
type ReceivedItem = Pick<typeof receivedItems.$inferSelect, keyof typeof receivedItemFields>;

async function loadReceivedItems(
  { db, entity }: BatchContext,
  entries: BatchEntry<{ externalId: string }>[],
): Promise<Map<string, ReceivedItem>> {
  const externalIds = entries.map(({ item }) => item.externalId);
  const condition = and(
    eq(receivedItems.entity, entity),
    inArray(receivedItems.externalId, externalIds),
  );
  const rows = await db.select(receivedItemFields, receivedItems, condition);
  return new Map(rows.map((row) => [row.externalId, row]));
}

async function saveReceivedItems(
  { db, entity }: BatchContext,
  items: Pick<ReceivedItem, "externalId" | "payloadHash">[],
): Promise<void> {
  if (items.length === 0) return;
  const rows = items.map((item) => ({ ...item, entity }));
  await db.insert(receivedItems, rows).onConflictDoUpdate({
    target: [receivedItems.operatorId, receivedItems.entity, receivedItems.externalId],
    set: {
      payloadHash: sql`excluded.payload_hash`,
      otherHashes: sql`excluded.other_hashes`,
      updatedAt: sql`excluded.updated_at`,
    },
  });
}

/**
 * For items that never change. It skips a replay, rejects other values under a known `externalId`,
 * and passes the new entries to `storeEntries`, which returns those that it stored.
 */
export async function storeOnce<Item extends { externalId: string }>(
  context: BatchContext,
  entries: BatchEntry<Item>[],
  storeEntries: (newEntries: BatchEntry<Item>[]) => Promise<BatchEntry<Item>[]>,
): Promise<ChangeCounts> {
  const knownItems: Map<string, { payloadHash: string }> = await loadReceivedItems(
    context,
    entries,
  );
  const newEntries: BatchEntry<Item>[] = [];
  for (const { index, item } of entries) {
    const payloadHash = hashPayload(item);
    const knownItem = knownItems.get(item.externalId);
    if (!knownItem) {
      knownItems.set(item.externalId, { payloadHash });
      newEntries.push({ index, item });
    } else if (knownItem.payloadHash !== payloadHash) {
      const message = `${item.externalId} exists with a different payload; send a change under a new externalId`;
      context.rejectItem({ index, field: "externalId", message, conflictCode: "id_conflict" });
    }
  }

  const storedEntries = await storeEntries(newEntries);
  await saveReceivedItems(
    context,
    storedEntries.map(({ item }) => ({
      externalId: item.externalId,
      payloadHash: hashPayload(item),
    })),
  );
  return { createdCount: storedEntries.length, updatedCount: 0 };
}

/** Covers the values only, and treats `isCancelled: false` as omitted. */
function hashVersion(item: VersionedItem): string {
  return hashPayload({ ...item, updatedAt: undefined, isCancelled: item.isCancelled || undefined });
}

/** The sender's `updatedAt` decides. Where it is absent or equal, values not yet received are newer. */
function isNewestVersion(
  known: ReceivedItem,
  hash: string,
  updatedAt: string | undefined,
): boolean {
  if (updatedAt === undefined || updatedAt === known.updatedAt) {
    return !known.otherHashes.includes(hash);
  }
  return known.updatedAt === null || updatedAt > known.updatedAt;
}

/** Returns what is known under the item's `externalId` once `item` has been received. */
function addVersion(known: ReceivedItem | undefined, item: VersionedItem): ReceivedItem {
  const { externalId, updatedAt } = item;
  const payloadHash = hashVersion(item);
  if (!known) return { externalId, payloadHash, otherHashes: [], updatedAt: updatedAt ?? null };

  const newest = isNewestVersion(known, payloadHash, updatedAt)
    ? { externalId, payloadHash, updatedAt: updatedAt ?? known.updatedAt }
    : known;
  const hashes = union(known.otherHashes, [known.payloadHash, payloadHash]);
  return { ...newest, otherHashes: hashes.filter((hash) => hash !== newest.payloadHash) };
}

/** Notes `entries` as received, and returns those that replace the newest values of their record. */
export async function receiveVersions<Entry extends BatchEntry<VersionedItem>>(
  context: BatchContext,
  entries: Entry[],
): Promise<Entry[]> {
  const knownItems = await loadReceivedItems(context, entries);
  const newEntries: Entry[] = [];
  for (const entry of entries) {
    const before = knownItems.get(entry.item.externalId);
    const after = addVersion(before, entry.item);
    knownItems.set(entry.item.externalId, after);
    if (after.payloadHash !== before?.payloadHash) newEntries.push(entry);
  }
  await saveReceivedItems(context, [...knownItems.values()]);
  return newEntries;
}
