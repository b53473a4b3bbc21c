import { z } from "zod";

import { idSchema } from "@shared/schemas/common";

import { decodeCursor } from "../../../db/pagination";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import {
  isLaterSnapshot,
  readDatabaseState,
  type Snapshot,
  snapshotSchema,
  xidSchema,
} from "../snapshots";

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

/** Returns where the next page starts. A cursor that no longer applies starts a complete download. */
export async function resolveCursor(
  db: ScopedDatabase,
  encodedCursor: string | undefined,
): Promise<PassPosition> {
  const cursor =
    encodedCursor === undefined ? null : decodeCursor(encodedCursor, changeCursorSchema);
  const { scopeDigest, snapshot } = await readDatabaseState(db);
  const cursorSnapshot = cursor?.pass?.snapshot ?? cursor?.previousSnapshot;
  const isFromFuture = cursorSnapshot && isLaterSnapshot(cursorSnapshot, snapshot);

  const firstPage = { scopeDigest, snapshot, lastKey: null };
  if (cursor?.scopeDigest !== scopeDigest || isFromFuture) {
    return { ...firstPage, previousSnapshot: null };
  }
  return { ...firstPage, ...cursor.pass, previousSnapshot: cursor.previousSnapshot };
}
