import { and, inArray, isNull } from "drizzle-orm";
import { difference, uniq } from "es-toolkit";

import type { QueueItem, Resolution } from "@shared/schemas/queue";

import { getQueueItem, queueItemFields, saveResolution } from "./queries";
import { insertOnce } from "../../db/insertOnce";
import { requireRow } from "../../db/requireRow";
import { activityEvents, charges, queueItems, zones } from "../../db/schema";
import type { NewRow, ScopedDatabase } from "../../db/ScopedDatabase";
import { HttpError } from "../../http/HttpError";
import { publishQueueItems } from "../events/publish";
import { requireWritableZone } from "../zones/assignments";

export type NewFlag = Pick<
  NewRow<typeof queueItems>,
  "plate" | "zoneId" | "reason" | "lat" | "lng" | "externalId"
>;

async function requireCurrentZones(db: ScopedDatabase, zoneIds: string[]): Promise<void> {
  const isRequested = and(inArray(zones.id, zoneIds), isNull(zones.archivedAt));
  const rows = await db.select({ id: zones.id }, zones, isRequested);
  const [missingId] = difference(
    zoneIds,
    rows.map(({ id }) => id),
  );
  if (missingId)
    throw new HttpError(404, "not_found", `zoneId ${missingId} is unknown or archived`);
}

/**
 * Opens a queue item for each flag and alerts the users of its zone. Returns the new items; a flag
 * whose `externalId` is already stored is skipped.
 */
export async function createFlags(db: ScopedDatabase, flags: NewFlag[]): Promise<QueueItem[]> {
  if (flags.length === 0) return [];
  await requireCurrentZones(db, uniq(flags.map((flag) => flag.zoneId)));

  return db.runTransaction(async (transaction) => {
    const items = await transaction
      .insert(queueItems, flags)
      .onConflictDoNothing({ target: [queueItems.operatorId, queueItems.externalId] })
      .returning(queueItemFields);
    await publishQueueItems(transaction, items);
    return items;
  });
}

/** An offline resolution is accepted if the zone was the officer's when it was made. */
async function requireResolutionAccess(
  db: ScopedDatabase,
  queueItemId: string,
  { resolvedAt, chargeId }: Resolution,
): Promise<void> {
  const { zoneId, flaggedAt } = await requireRow(db.widenToOperator(), queueItems, queueItemId);
  const recordedAt = resolvedAt > flaggedAt ? resolvedAt : flaggedAt;
  const { wasUnassigned } = await requireWritableZone(db, zoneId, recordedAt);
  if (wasUnassigned) {
    throw new HttpError(403, "forbidden", `zoneId ${zoneId} was not assigned at ${recordedAt}`);
  }
  if (chargeId !== undefined) await requireRow(db, charges, chargeId);
}

/** Resolves the item for `agentId`, or throws 409 if another resolution came first. */
export async function resolveQueueItem(
  db: ScopedDatabase,
  { queueItemId, agentId }: { queueItemId: string; agentId: string },
  resolution: Resolution,
): Promise<QueueItem> {
  await requireResolutionAccess(db, queueItemId, resolution);

  return db.widenToOperator().runTransaction(async (transaction) => {
    // The activity event takes the resolution's id, and so detects a replay or a reused id.
    const isFirstWrite = await insertOnce(
      transaction,
      activityEvents,
      {
        id: resolution.id,
        agentId,
        type: "resolve",
        refId: queueItemId,
        at: resolution.resolvedAt,
      },
      { ...resolution, queueItemId, agentId },
    );
    if (!isFirstWrite) return getQueueItem(transaction, queueItemId);

    const item = await saveResolution(transaction, queueItemId, {
      ...resolution,
      resolvedBy: agentId,
    });
    if (!item) throw createAlreadyResolvedError(await getQueueItem(transaction, queueItemId));
    await publishQueueItems(transaction, [item]);
    return item;
  });
}

function createAlreadyResolvedError({ id, resolvedByName }: QueueItem): HttpError {
  return new HttpError(409, "already_resolved", `Queue item ${id} is already resolved`, {
    resolvedByName: resolvedByName ?? undefined,
  });
}
