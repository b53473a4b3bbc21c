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
  "id" | "plate" | "zoneId" | "reason" | "lat" | "lng" | "externalId"
>;

/**
 * Stores `newFlags` and alerts the users of their zones. Returns the stored flags; one
 * whose `externalId` is already stored is skipped. The caller validates each `zoneId`.
 */
export async function createFlags(db: ScopedDatabase, newFlags: NewFlag[]): Promise<Flag[]> {
  if (newFlags.length === 0) return [];

  return db.runTransaction(async (transaction) => {
    const storedFlags = await transaction
      .insert(flags, newFlags)
      .onConflictDoNothing({ target: [flags.operatorId, flags.externalId] })
      .returning(flagFields);
    await publishRecords(transaction, "flags", storedFlags);
    return storedFlags;
  });
}

async function requireChargeInZone(
  db: ScopedDatabase,
  chargeId: string,
  flag: Flag,
): Promise<void> {
  const { zoneId } = await requireRow(db, charges, chargeId);
  if (zoneId === flag.zoneId) return;
  throw new HttpError(
    409,
    "zone_mismatch",
    `Charge ${chargeId} is not in the zone of flag ${flag.id}`,
  );
}

/** Resolves the flag for `agentId`, or throws 409 if another resolution came first. */
export async function resolveFlag(
  db: ScopedDatabase,
  { flagId, agentId }: { flagId: string; agentId: string },
  resolution: Resolution,
): Promise<Flag> {
  const { chargeId, resolvedAt } = resolution;
  const flag = await getFlag(db.widenToOperator(), flagId);
  await requireZoneAccessAt(db, { zoneId: flag.zoneId, createdAt: flag.flaggedAt }, resolvedAt);
  // The transaction that stored the charge has usually resolved the flag.
  if (chargeId === flag.chargeId) return flag;
  if (chargeId !== undefined) await requireChargeInZone(db, chargeId, flag);

  return db.widenToOperator().runTransaction(async (transaction) => {
    // The activity event takes the resolution's id, and so detects a replay or a reused id.
    const isFirstWrite = await insertOnce(
      transaction,
      activityEvents,
      {
        id: resolution.id,
        agentId,
        type: "resolve",
        refId: flagId,
        at: resolvedAt,
      },
      { ...resolution, queueItemId: flagId, agentId },
    );
    if (!isFirstWrite) return getFlag(transaction, flagId);

    const resolvedFlag = await saveResolution(transaction, flagId, {
      ...resolution,
      resolvedBy: agentId,
    });
    if (!resolvedFlag) throw createAlreadyResolvedError(await getFlag(transaction, flagId));
    return resolvedFlag;
  });
}

function createAlreadyResolvedError({ id, resolvedByName }: Flag): HttpError {
  return new HttpError(409, "already_resolved", `Flag ${id} is already resolved`, {
    resolvedByName: resolvedByName ?? undefined,
  });
}
