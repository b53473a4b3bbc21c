import type { Flag, Resolution } from "@shared/schemas/queue";

import { getFlag, flagFields, saveResolution } from "./queries";
import { insertOnce } from "../../db/insertOnce";
import { requireRow } from "../../db/requireRow";
import { activityEvents, charges, flags } from "../../db/schema";
import type { NewRow, ScopedDatabase } from "../../db/ScopedDatabase";
import { HttpError } from "../../http/HttpError";
import { publishRecords } from "../sync/events/publish";
import { requireZoneAccessAt } from "../zones/assignments";

export type NewFlag = Pick<
  NewRow<typeof flags>,
  "plate" | "zoneId" | "reason" | "lat" | "lng" | "externalId"
>;

/**
 * Stores `newFlags` and alerts the users of their zones. Returns the stored flags; one
 * whose `externalId` is already stored is skipped. The caller validates each `zoneId`.
 */
export async function createFlags(db: ScopedDatabase, newFlags: NewFlag[]): Promise<Flag[]> {
  if (newFlags.length === 0) return [];

  return db.runTransaction(async (transaction) => {
    const items = await transaction
      .insert(flags, newFlags)
      .onConflictDoNothing({ target: [flags.operatorId, flags.externalId] })
      .returning(flagFields);
    await publishRecords(transaction, "flags", items);
    return items;
  });
}

async function requireResolutionAccess(
  db: ScopedDatabase,
  queueItemId: string,
  { resolvedAt, chargeId }: Resolution,
): Promise<void> {
  const { zoneId, flaggedAt } = await requireRow(db.widenToOperator(), flags, queueItemId);
  await requireZoneAccessAt(db, { zoneId, createdAt: flaggedAt }, resolvedAt);
  if (chargeId !== undefined) await requireRow(db, charges, chargeId);
}

/** Resolves the item for `agentId`, or throws 409 if another resolution came first. */
export async function resolveFlag(
  db: ScopedDatabase,
  { queueItemId, agentId }: { queueItemId: string; agentId: string },
  resolution: Resolution,
): Promise<Flag> {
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
    if (!isFirstWrite) return getFlag(transaction, queueItemId);

    const item = await saveResolution(transaction, queueItemId, {
      ...resolution,
      resolvedBy: agentId,
    });
    if (!item) throw createAlreadyResolvedError(await getFlag(transaction, queueItemId));
    await publishRecords(transaction, "flags", [item]);
    return item;
  });
}

function createAlreadyResolvedError({ id, resolvedByName }: Flag): HttpError {
  return new HttpError(409, "already_resolved", `Flag ${id} is already resolved`, {
    resolvedByName: resolvedByName ?? undefined,
  });
}
