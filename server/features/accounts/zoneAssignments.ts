import { and, eq, inArray, isNull, type SQL } from "drizzle-orm";
import { chunk, difference, uniq } from "es-toolkit";

import { toTimestamp } from "@shared/rules/time";
import type { User } from "@shared/schemas/accounts";

import { requireCurrentRows } from "../../db/rows";
import { zoneAssignments, zones } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { publishAccessChange } from "../sync/events/publish";

/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 5000;

function endAssignments(db: ScopedDatabase, ...conditions: SQL[]): Promise<{ userId: string }[]> {
  const condition = and(isNull(zoneAssignments.unassignedAt), ...conditions);
  return db
    .update(zoneAssignments, { unassignedAt: CURRENT_TIME }, condition)
    .returning({ userId: zoneAssignments.userId });
}

/** Changes the zones of `user` to `zoneIds`. An unchanged assignment keeps its start time. */
export async function assignZones(
  db: ScopedDatabase,
  user: Pick<User, "id" | "zoneIds">,
  zoneIds: string[],
): Promise<void> {
  await endAssignments(
    db,
    eq(zoneAssignments.userId, user.id),
    inArray(zoneAssignments.zoneId, difference(user.zoneIds, zoneIds)),
  );

  const addedZoneIds = difference(uniq(zoneIds), user.zoneIds);
  if (addedZoneIds.length === 0) return;
  await requireCurrentRows(db, zones, { zoneIds: addedZoneIds });
  await db.insert(
    zoneAssignments,
    addedZoneIds.map((zoneId) => ({ userId: user.id, zoneId })),
  );
}

/**
 * Records a former supervisor's access to every zone as ended assignments, so that the server still
 * accepts the records in their phone's outbox.
 */
export async function endSupervisorAccess(db: ScopedDatabase, userId: string): Promise<void> {
  const accessPeriods = await db.select({ zoneId: zones.id, assignedAt: zones.createdAt }, zones);
  if (accessPeriods.length === 0) return;
  const unassignedAt = toTimestamp(Date.now());
  await db.insert(
    zoneAssignments,
    accessPeriods.map((period) => ({ ...period, userId, unassignedAt })),
  );
}

async function publishAssignments(
  db: ScopedDatabase,
  assignments: { userId: string }[],
): Promise<void> {
  for (const userId of new Set(assignments.map((assignment) => assignment.userId))) {
    await publishAccessChange(db, userId);
  }
}

/** Ends every current assignment of the zones. */
export async function unassignZones(db: ScopedDatabase, zoneIds: string[]): Promise<void> {
  await publishAssignments(db, await endAssignments(db, inArray(zoneAssignments.zoneId, zoneIds)));
}

/** Starts again the assignments that ended in the transactions that archived the zones. */
export async function reassignArchivedZones(db: ScopedDatabase, zoneIds: string[]): Promise<void> {
  const assignments = await db
    .select(
      { userId: zoneAssignments.userId, zoneId: zoneAssignments.zoneId },
      zoneAssignments,
      and(inArray(zones.id, zoneIds), eq(zoneAssignments.unassignedAt, zones.archivedAt)),
    )
    .innerJoin(zones, eq(zones.id, zoneAssignments.zoneId));
  for (const batch of chunk(assignments, INSERT_BATCH_SIZE)) {
    await db.insert(zoneAssignments, batch);
  }
  await publishAssignments(db, assignments);
}
