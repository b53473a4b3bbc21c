import { and, eq } from "drizzle-orm";

import { requireRow } from "../../db/requireRow";
import { zoneAssignments, zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "../../db/statements";
import { HttpError } from "../../http/HttpError";

interface WritableZone {
  zone: typeof zones.$inferSelect;
  /** Whether the zone had been taken from the officer, and not returned, at the record's time. */
  wasUnassigned: boolean;
}

const selectAssignments = defineStatement(
  "select_zone_assignments",
  ({ userId, zoneId }: Placeholders<{ userId: string; zoneId: string }>) =>
    selectScoped(
      { assignedAt: zoneAssignments.assignedAt, unassignedAt: zoneAssignments.unassignedAt },
      zoneAssignments,
      and(eq(zoneAssignments.userId, userId), eq(zoneAssignments.zoneId, zoneId)),
    ),
);

/**
 * Returns the zone of a record that the phone made at the time `recordedAt`. The phone may have
 * been offline since, so an archived or a formerly assigned zone is accepted. A zone that the
 * officer never had is 403.
 */
export async function requireWritableZone(
  db: ScopedDatabase,
  zoneId: string,
  recordedAt: string,
): Promise<WritableZone> {
  const zone = await requireRow(db.widenToOperator(), zones, zoneId);
  if (db.scope.officer === null) return { zone, wasUnassigned: false };

  const { userId } = db.scope.officer;
  const assignments = await db.execute(selectAssignments, { userId, zoneId });
  if (assignments.length === 0) {
    throw new HttpError(403, "forbidden", `zoneId ${zoneId} was never assigned to the officer`);
  }

  const earlierAssignments = assignments.filter(({ assignedAt }) => assignedAt <= recordedAt);
  const wasUnassigned =
    earlierAssignments.length > 0 &&
    earlierAssignments.every(({ unassignedAt }) => unassignedAt && unassignedAt <= recordedAt);
  return { zone, wasUnassigned };
}

/**
 * Throws 403 unless the user had the zone of `record` when they acted on it, which may have been
 * offline. An `actedAt` before the record's creation counts as the time of its creation.
 */
export async function requireZoneAccessAt(
  db: ScopedDatabase,
  record: { zoneId: string; createdAt: string },
  actedAt: string,
): Promise<void> {
  const at = actedAt > record.createdAt ? actedAt : record.createdAt;
  const { wasUnassigned } = await requireWritableZone(db, record.zoneId, at);
  if (wasUnassigned) {
    throw new HttpError(403, "forbidden", `zoneId ${record.zoneId} was not assigned at ${at}`);
  }
}
