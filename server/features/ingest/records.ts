import type { IngestFlag, IngestPaymentSession, IngestPermit } from "@shared/schemas/ingest";

import type { BatchEntry } from "./batch";
import { listActiveZones, listAllZones, rejectUnknownZones } from "./zones";
import { paymentSessions, permits } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { createFlags } from "../queue/service";
import { openLateAuthorisationReviews } from "../reviews/lateAuthorisation";

function getItems<Item>(entries: BatchEntry<Item>[]): Item[] {
  return entries.map(({ item }) => item);
}

function getPlates(entries: BatchEntry<{ plate: string }>[]): string[] {
  return entries.map(({ item }) => item.plate);
}

export async function storePaymentSessions(
  db: ScopedDatabase,
  entries: BatchEntry<IngestPaymentSession>[],
): Promise<void> {
  rejectUnknownZones(entries, "zoneId", await listAllZones(db));
  await db.insert(paymentSessions, getItems(entries));
  const [earliestStart] = entries.map(({ item }) => item.startedAt).sort();
  await openLateAuthorisationReviews(db, getPlates(entries), earliestStart);
}

export async function storePermits(
  db: ScopedDatabase,
  entries: BatchEntry<IngestPermit>[],
): Promise<void> {
  rejectUnknownZones(entries, "zoneIds", await listAllZones(db));
  await db.insert(permits, getItems(entries));
  await openLateAuthorisationReviews(db, getPlates(entries));
}

export async function storeFlags(
  db: ScopedDatabase,
  entries: BatchEntry<IngestFlag>[],
): Promise<void> {
  rejectUnknownZones(entries, "zoneId", await listActiveZones(db));
  await createFlags(db, getItems(entries));
}
