import { and, or, sql } from "drizzle-orm";
import { difference } from "es-toolkit";

import type { ChangePage } from "@shared/schemas/cachedLists";

import { type ChangeCursor, type PassPosition, resolveCursor } from "./changeCursor";
import type { CachedList } from "./lists";
import { encodeCursor } from "../../../db/pagination";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { isChangedSince } from "../snapshots";

/** Lists the rows to send or to remove. A row that left the officer's zones is outside their scope. */
function listChangedKeys(
  db: ScopedDatabase,
  { table, isListed, wasInZones, pageSize }: CachedList<unknown>,
  { previousSnapshot, snapshot, lastKey }: PassPosition,
): Promise<{ id: string; changeXid: number }[]> {
  const { id, changeXid } = table;
  const { officer } = db.scope;
  const condition = and(
    previousSnapshot
      ? isChangedSince(table, previousSnapshot)
      : or(isListed, isChangedSince(table, snapshot)),
    officer ? wasInZones?.(sql.param(officer.zoneIds)) : undefined,
    lastKey ? sql`(${changeXid}, ${id}) > (${lastKey[0]}, ${lastKey[1]})` : undefined,
  );
  return db
    .widenToOperator()
    .select({ id, changeXid }, table, condition)
    .orderBy(changeXid, id)
    .limit(pageSize + 1);
}

/** Returns the page of `list` that follows `cursor`. Without a cursor it starts a complete download. */
export async function listChanges<Item extends { id: string }>(
  db: ScopedDatabase,
  list: CachedList<Item>,
  cursor: string | undefined,
): Promise<ChangePage<Item>> {
  const position = await resolveCursor(db, cursor);
  const keys = await listChangedKeys(db, list, position);
  const pageKeys = keys.slice(0, list.pageSize);
  const ids = pageKeys.map(({ id }) => id);
  const isInPage = sql`${list.table.id} = any(${sql.param(ids)}) and ${list.isListed}`;
  const items = ids.length > 0 ? await list.selectItems(db, isInPage) : [];

  const { scopeDigest, previousSnapshot, snapshot } = position;
  const lastRow = pageKeys.at(-1);
  const hasMore = lastRow !== undefined && keys.length > pageKeys.length;
  const nextCursor: ChangeCursor = hasMore
    ? {
        scopeDigest,
        previousSnapshot,
        pass: { snapshot, lastKey: [lastRow.changeXid, lastRow.id] },
      }
    : { scopeDigest, previousSnapshot: snapshot, pass: null };

  return {
    items,
    deletedIds: difference(
      ids,
      items.map(({ id }) => id),
    ),
    cursor: encodeCursor(nextCursor),
    hasMore,
    isReset: previousSnapshot === null && position.lastKey === null,
    scopeZoneIds: db.scope.officer?.zoneIds ?? null,
  };
}
