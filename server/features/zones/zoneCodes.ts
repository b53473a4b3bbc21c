import { and, isNull, sql } from "drizzle-orm";
import { difference } from "es-toolkit";

import { violationCodes, zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { publishListChange } from "../sync/events/publish";

/** A new zone has these codes unless the administrator chooses fewer. */
export async function listViolationCodeIds(db: ScopedDatabase): Promise<string[]> {
  const rows = await db
    .select({ id: violationCodes.id }, violationCodes, isNull(violationCodes.archivedAt))
    .orderBy(violationCodes.code);
  return rows.map(({ id }) => id);
}

/**
 * Adds codes that were just inserted to each zone that has all the other codes. A zone that an
 * administrator limited to some codes is not changed.
 */
export async function addCodesToUnrestrictedZones(
  db: ScopedDatabase,
  newCodeIds: string[],
): Promise<void> {
  if (newCodeIds.length === 0) return;
  const codeIds = await listViolationCodeIds(db);
  const hasOtherCodes = sql`${zones.violationCodeIds} @> ${sql.param(difference(codeIds, newCodeIds))}`;
  await db.update(
    zones,
    { violationCodeIds: codeIds },
    and(isNull(zones.archivedAt), hasOtherCodes),
  );
  await publishListChange(db, "zones", "everyone");
}

export async function removeCodeFromZones(db: ScopedDatabase, codeId: string): Promise<void> {
  await db.update(
    zones,
    { violationCodeIds: sql`array_remove(${zones.violationCodeIds}, ${codeId})` },
    and(isNull(zones.archivedAt), sql`${codeId} = any(${zones.violationCodeIds})`),
  );
  await publishListChange(db, "zones", "everyone");
}
