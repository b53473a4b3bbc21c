import { createHash } from "node:crypto";

import { sql } from "drizzle-orm";
import { z } from "zod";

import { idSchema } from "@shared/schemas/common";

import { decodeCursor } from "../../../db/pagination";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { defineStatement } from "../../../db/statements";

const xidSchema = z.int().min(0);

/** A PostgreSQL snapshot: it sees the transactions below `nextXid`, except `runningXids`. */
const snapshotSchema = z.object({ nextXid: xidSchema, runningXids: z.array(xidSchema) });
export type Snapshot = z.infer<typeof snapshotSchema>;

/**
 * A refresh is one pass over the rows that the previous pass's snapshot could not see. Unlike a
 * timestamp or a sequence number, a snapshot also identifies the transactions that commit late.
 */
const changeCursorSchema = z.object({
  /** Identifies the user's zones and the database. The cursor is valid only while they match. */
  scopeDigest: z.string(),
  /** Taken before the previous pass. Null during a complete download. */
  previousSnapshot: snapshotSchema.nullable(),
  /** Null between passes. */
  pass: z.object({ snapshot: snapshotSchema, lastKey: z.tuple([xidSchema, idSchema]) }).nullable(),
});
export type ChangeCursor = z.infer<typeof changeCursorSchema>;

export interface PassPosition extends Omit<ChangeCursor, "pass"> {
  /** Taken before the first page of this pass. */
  snapshot: Snapshot;
  /** The `changeXid` and `id` of the last row sent, or null on the first page. */
  lastKey: [number, string] | null;
}

/**
 * Transaction ids compare only within one history of one database. Another cluster has another
 * system identifier, a point-in-time recovery starts a timeline, and a restored dump has new OIDs.
 */
const selectDatabaseState = defineStatement(
  "select_database_state",
  () => sql<{ databaseId: string; snapshot: Snapshot }>`select
      concat_ws(':', system_identifier, timeline_id, 'permits'::regclass::oid) as "databaseId",
      json_build_object(
        'nextXid', pg_snapshot_xmax(snapshot)::text::bigint,
        'runningXids', array(select pg_snapshot_xip(snapshot)::text::bigint)) as snapshot
    from pg_control_system(), pg_control_checkpoint(), pg_current_snapshot() as snapshot`,
);

/** Returns where the next page starts. A cursor that no longer applies starts a complete download. */
export async function resolveCursor(
  db: ScopedDatabase,
  encodedCursor: string | undefined,
): Promise<PassPosition> {
  const cursor =
    encodedCursor === undefined ? null : decodeCursor(encodedCursor, changeCursorSchema);
  const [state] = await db.execute(selectDatabaseState, {});
  if (!state) throw new Error("select_database_state returned no row");

  const { databaseId, snapshot } = state;
  const { operatorId, officer } = db.scope;
  const scopeDigest = createHash("sha256")
    .update(JSON.stringify([databaseId, operatorId, officer?.zoneIds.toSorted()]))
    .digest("base64url");

  // A database that was rolled back from a disk image keeps its identity, and reuses its ids.
  const cursorSnapshot = cursor?.pass?.snapshot ?? cursor?.previousSnapshot;
  const isFromFuture = (cursorSnapshot?.nextXid ?? 0) > snapshot.nextXid;

  const firstPage = { scopeDigest, snapshot, lastKey: null };
  if (cursor?.scopeDigest !== scopeDigest || isFromFuture) {
    return { ...firstPage, previousSnapshot: null };
  }
  return { ...firstPage, ...cursor.pass, previousSnapshot: cursor.previousSnapshot };
}
