import { and, arrayOverlaps, eq, exists, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import { type ChangedLists, LIST_NAMES, type ListName } from "@shared/schemas/sync";

import { MAX_CURSOR_AGE_MS } from "./changeLog";
import { decodeCursor, encodeCursor } from "../../../db/pagination";
import { listChanges, operators } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import type { UserPrincipal } from "../../accounts/principals";
import { CACHED_LISTS } from "../cachedLists/lists";
import { getSubscribedTopics } from "../events/topics";
import {
  databaseStateSchema,
  isChangedSince,
  isLaterSnapshot,
  readDatabaseState,
  type Snapshot,
} from "../snapshots";

const syncCursorSchema = databaseStateSchema.extend({ createdAtMs: z.int() });

/** Whether `list` has a change in the scope of `principal` that `snapshot` could not see. */
function hasChanged(
  db: ScopedDatabase,
  principal: UserPrincipal,
  list: ListName,
  snapshot: Snapshot,
): SQL {
  const { officer } = db.scope;
  const cachedList = CACHED_LISTS[list];
  const table = cachedList?.table ?? listChanges;
  const isInScope = cachedList
    ? officer && cachedList.wasInZones?.(sql.param(officer.zoneIds))
    : and(
        eq(listChanges.list, list),
        arrayOverlaps(listChanges.topics, getSubscribedTopics(principal)),
      );
  const condition = and(isChangedSince(table, snapshot), isInScope ?? undefined);
  return exists(db.widenToOperator().select({ id: table.id }, table, condition));
}

async function listChangedSince(
  db: ScopedDatabase,
  principal: UserPrincipal,
  snapshot: Snapshot,
): Promise<ListName[]> {
  const fields = Object.fromEntries(
    LIST_NAMES.map((list) => [list, hasChanged(db, principal, list, snapshot)]),
  );
  const [isChangedByList] = await db.select(fields, operators);
  return LIST_NAMES.filter((list) => isChangedByList?.[list]);
}

/** The new cursor is read first, so a change that commits during the request is never skipped. */
export async function getChangedLists(
  db: ScopedDatabase,
  principal: UserPrincipal,
  encodedCursor: string | undefined,
): Promise<ChangedLists> {
  const state = await readDatabaseState(db);
  const cursor = encodeCursor({ ...state, createdAtMs: Date.now() });
  const previous =
    encodedCursor === undefined ? null : decodeCursor(encodedCursor, syncCursorSchema);
  const isCursorUsable =
    previous?.scopeDigest === state.scopeDigest &&
    !isLaterSnapshot(previous.snapshot, state.snapshot) &&
    Date.now() - previous.createdAtMs < MAX_CURSOR_AGE_MS;
  const changedLists = isCursorUsable
    ? await listChangedSince(db, principal, previous.snapshot)
    : [...LIST_NAMES];
  return { changedLists, cursor };
}
