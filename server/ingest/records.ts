import { randomUUID } from "node:crypto";

import { inArray } from "drizzle-orm";
import { uniqBy } from "es-toolkit";

import type {
  IngestFlag,
  IngestPaymentSession,
  IngestPermit,
  VersionedItem,
} from "@shared/schemas/ingest";

import type { BatchContext, BatchEntry, ChangeCounts } from "./batch";
import { receiveVersions, storeOnce } from "./replays";
import { addZoneId, resolveZones, type ZonedEntry, type ZoneReferences } from "./zoneReferences";
import { paymentSessions, permits } from "../db/schema";
import {
  type AuthorisationValues,
  type NewAuthorisation,
  saveAuthorisations,
} from "../features/authorisations/save";
import { createFlags } from "../features/queue/service";

const FEED_TABLES = { permits, paymentSessions };

async function storeVersions<
  List extends keyof typeof FEED_TABLES,
  Item extends VersionedItem & ZoneReferences,
>(
  context: BatchContext,
  list: List,
  entries: BatchEntry<Item>[],
  getValues: (entry: ZonedEntry<Item>) => AuthorisationValues[List],
): Promise<ChangeCounts> {
  const { db, apiKeyId } = context;
  // A record of an archived zone is still evidence for the charges that were issued there.
  const zonedEntries = await resolveZones(context, entries, { includesArchived: true });
  const newVersions = await receiveVersions(context, zonedEntries);
  const lastVersions = uniqBy(newVersions.toReversed(), ({ item }) => item.externalId);

  const table: typeof permits | typeof paymentSessions = FEED_TABLES[list];
  const externalIds = lastVersions.map(({ item }) => item.externalId);
  const storedRows = await db.select(
    { id: table.id, externalId: table.externalId },
    table,
    inArray(table.externalId, externalIds),
  );
  const storedIds = new Map(storedRows.map(({ id, externalId }) => [externalId, id]));

  const created: NewAuthorisation<List>[] = [];
  const updated: NewAuthorisation<List>[] = [];
  for (const entry of lastVersions) {
    const id = storedIds.get(entry.item.externalId);
    const values = { ...getValues(entry), isArchived: entry.item.isCancelled ?? false };
    if (id) updated.push({ ...values, id });
    else created.push({ ...values, id: randomUUID() });
  }

  const updatedIds = await saveAuthorisations(db, list, { created, updated }, { apiKeyId });
  const replacedInBatchCount = newVersions.length - lastVersions.length;
  return { createdCount: created.length, updatedCount: updatedIds.length + replacedInBatchCount };
}

export function storePaymentSessions(
  context: BatchContext,
  entries: BatchEntry<IngestPaymentSession>[],
): Promise<ChangeCounts> {
  return storeVersions(context, "paymentSessions", entries, addZoneId);
}

export function storePermits(
  context: BatchContext,
  entries: BatchEntry<IngestPermit>[],
): Promise<ChangeCounts> {
  return storeVersions(context, "permits", entries, ({ item, zoneIds }) => {
    const { coversAllZones = false } = item;
    return { ...item, coversAllZones, zoneIds: coversAllZones ? [] : zoneIds };
  });
}

export function storeFlags(
  context: BatchContext,
  entries: BatchEntry<IngestFlag>[],
): Promise<ChangeCounts> {
  return storeOnce(context, entries, async (newEntries) => {
    const zonedEntries = await resolveZones(context, newEntries, { includesArchived: false });
    await createFlags(context.db, zonedEntries.map(addZoneId));
    return zonedEntries;
  });
}
