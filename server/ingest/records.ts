import type { IngestFlag, IngestPaymentSession, IngestPermit } from "@shared/schemas/ingest";

import { type BatchEntry, getFieldPath } from "./batch";
import { requireCurrentRows, requireReferencedRows } from "../db/rows";
import { paymentSessions, permits, zones } from "../db/schema";
import type { ScopedDatabase } from "../db/ScopedDatabase";
import { openLateAuthorisationReviews } from "../features/cases/reviews/lateAuthorisation";
import { createFlags } from "../features/queue/service";

function getItems<Item>(entries: BatchEntry<Item>[]): Item[] {
  return entries.map(({ item }) => item);
}

function getPlates(entries: BatchEntry<{ plate: string }>[]): string[] {
  return entries.map(({ item }) => item.plate);
}

function getZoneIdsByField(
  entries: BatchEntry<{ zoneId: string } | { zoneIds: string[] }>[],
): Record<string, string[]> {
  return Object.fromEntries(
    entries.map(({ index, item }) =>
      "zoneIds" in item
        ? [getFieldPath(index, "zoneIds"), item.zoneIds]
        : [getFieldPath(index, "zoneId"), [item.zoneId]],
    ),
  );
}

// Payments and permits may name an archived zone, so that archiving one does not stop a whole feed.

export async function storePaymentSessions(
  db: ScopedDatabase,
  entries: BatchEntry<IngestPaymentSession>[],
): Promise<void> {
  await requireReferencedRows(db, zones, getZoneIdsByField(entries));
  await db.insert(paymentSessions, getItems(entries));
  const [earliestStart] = entries.map(({ item }) => item.startedAt).sort();
  await openLateAuthorisationReviews(db, getPlates(entries), earliestStart);
}

export async function storePermits(
  db: ScopedDatabase,
  entries: BatchEntry<IngestPermit>[],
): Promise<void> {
  await requireReferencedRows(db, zones, getZoneIdsByField(entries));
  await db.insert(permits, getItems(entries));
  await openLateAuthorisationReviews(db, getPlates(entries));
}

export async function storeFlags(
  db: ScopedDatabase,
  entries: BatchEntry<IngestFlag>[],
): Promise<void> {
  await requireCurrentRows(db, zones, getZoneIdsByField(entries));
  await createFlags(db, getItems(entries));
}
