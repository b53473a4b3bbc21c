import type { QueueItem, Resolution } from "@shared/schemas/queue";

import { getQueueItem, queueItemFields, saveResolution } from "./queries";
import { insertOnce } from "../../db/insertOnce";
import { requireRow } from "../../db/requireRow";
import { activityEvents, charges, queueItems } from "../../db/schema";
import type { NewRow, ScopedDatabase } from "../../db/ScopedDatabase";
import { HttpError } from "../../http/HttpError";
import { publishQueueItems } from "../sync/events/publish";
import { requireZoneAccessAt } from "../zones/assignments";

export type NewFlag = Pick<
  NewRow<typeof queueItems>,
  "plate" | "zoneId" | "reason" | "lat" | "lng" | "externalId"
>;

/**
 * Opens a queue item for each flag and alerts the users of its zone. Returns the new items; a flag
 * whose `externalId` is already stored is skipped. The caller validates each `zoneId`.
 */
export async function createFlags(db: ScopedDatabase, flags: NewFlag[]): Promise<QueueItem[]> {
  if (flags.length === 0) return [];

  return db.runTransaction(async (transaction) => {
    const items = await transaction
      .insert(queueItems, flags)
      .onConflictDoNothing({ target: [queueItems.operatorId, queueItems.externalId] })
      .returning(queueItemFields);
    await publishQueueItems(transaction, items);
    return items;
  });
}

async function requireResolutionAccess(
  db: ScopedDatabase,
  queueItemId: string,
  { resolvedAt, chargeId }: Resolution,
): Promise<void> {
  const { zoneId, flaggedAt } = await requireRow(db.widenToOperator(), queueItems, queueItemId);
  await requireZoneAccessAt(db, { zoneId, createdAt: flaggedAt }, resolvedAt);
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
