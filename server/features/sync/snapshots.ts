import { hash } from "node:crypto";

import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { z } from "zod";

import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement } from "../../db/statements";

export const xidSchema = z.int().min(0);

/** A PostgreSQL snapshot: it sees the transactions below `nextXid`, except `runningXids`. */
export const snapshotSchema = z.object({ nextXid: xidSchema, runningXids: z.array(xidSchema) });
export type Snapshot = z.infer<typeof snapshotSchema>;

export const databaseStateSchema = z.object({
  /** Identifies the user's zones and one history of one database. A cursor applies only to those. */
  scopeDigest: z.string(),
  snapshot: snapshotSchema,
});
type DatabaseState = z.infer<typeof databaseStateSchema>;

/**
 * Another cluster has another system identifier, a point-in-time recovery starts a timeline, a copy
 * of the database has a new OID, and so have the tables of a restored dump.
 */
const selectDatabaseState = defineStatement(
  "select_database_state",
  () => sql<{ databaseId: string; snapshot: Snapshot }>`select
      concat_ws(':', system_identifier, timeline_id, pg_database.oid, 'permits'::regclass::oid)
        as "databaseId",
      json_build_object(
        'nextXid', pg_snapshot_xmax(snapshot)::text::bigint,
        'runningXids', array(select pg_snapshot_xip(snapshot)::text::bigint)) as snapshot
    from pg_control_system(), pg_control_checkpoint(), pg_current_snapshot() as snapshot, pg_database
    where datname = current_database()`,
);

export async function readDatabaseState(db: ScopedDatabase): Promise<DatabaseState> {
  const [row] = await db.execute(selectDatabaseState, {});
  if (!row) throw new Error("select_database_state returned no row");

  const { operatorId, officer } = db.scope;
  const scope = [row.databaseId, operatorId, officer?.zoneIds.toSorted()];
  return {
    scopeDigest: hash("sha256", JSON.stringify(scope), "base64url"),
    snapshot: row.snapshot,
  };
}

/** Reveals a database that was rolled back from a disk image, which keeps its identity. */
export function isLaterSnapshot(cursorSnapshot: Snapshot, currentSnapshot: Snapshot): boolean {
  return cursorSnapshot.nextXid > currentSnapshot.nextXid;
}

/**
 * Selects the rows that were written by a transaction that `snapshot` could not see. A row from a
 * restored dump can have an id that this cluster has not reached, and it is not a change.
 */
export function isChangedSince(
  { changeXid }: { changeXid: PgColumn },
  { nextXid, runningXids }: Snapshot,
): SQL {
  return sql`(${changeXid} >= ${Math.min(nextXid, ...runningXids)}
    and (${changeXid} >= ${nextXid} or ${changeXid} = any(${sql.param(runningXids)}))
    and ${changeXid} < (select pg_snapshot_xmax(pg_current_snapshot())::text::bigint))`;
}
