import { and, desc, eq, gte, lt, type SQL, sql } from "drizzle-orm";

import type { TimeRange } from "@shared/rules/time";
import type { Page } from "@shared/schemas/common";
import { MAX_POLLED_ITEM_COUNT, type QueueItem, type Resolution } from "@shared/schemas/queue";

import { aggregateJson } from "../../db/json";
import { createKeyset } from "../../db/pagination";
import { getMissingRowError } from "../../db/requireRow";
import { queueItems, zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { scopeTable } from "../../db/statements";
import { selectUserName } from "../accounts/userFields";

const PAGE_SIZE = 500;

/** With the status as a parameter, PostgreSQL would plan a prepared statement again on every call. */
const isOpen = sql`${queueItems.status} = 'open'`;
const isItemZone = eq(zones.id, queueItems.zoneId);

/** Selects a `QueueItem` from `queueItems`, without a join. */
export const queueItemFields = {
  id: queueItems.id,
  operatorId: queueItems.operatorId,
  plate: queueItems.plate,
  zoneId: queueItems.zoneId,
  zoneName: sql<string>`(select ${zones.name} from ${zones} where ${isItemZone})`,
  reason: queueItems.reason,
  lat: queueItems.lat,
  lng: queueItems.lng,
  flaggedAt: queueItems.flaggedAt,
  status: queueItems.status,
  resolutionId: queueItems.resolutionId,
  resolvedBy: queueItems.resolvedBy,
  resolvedByName: selectUserName(queueItems.resolvedBy),
  resolvedAt: queueItems.resolvedAt,
  outcome: queueItems.outcome,
  chargeId: queueItems.chargeId,
};

/** A value for a `defineStatement` query: the newest open items in scope, as a JSON array. */
export const openQueueItemsJson = sql<QueueItem[]>`(
  select ${aggregateJson(queueItemFields, desc(queueItems.flaggedAt))}
  from (
    select * from ${scopeTable(queueItems)} where ${isOpen}
    order by ${desc(queueItems.flaggedAt)} limit ${sql.raw(String(MAX_POLLED_ITEM_COUNT))}
  ) ${queueItems})`;

/** Returns the item `id`, or throws 403 or 404. */
export async function getQueueItem(db: ScopedDatabase, id: string): Promise<QueueItem> {
  const [item] = await db.select(queueItemFields, queueItems, eq(queueItems.id, id));
  if (!item) throw await getMissingRowError(db, queueItems, id);
  return item;
}

async function listItems(
  db: ScopedDatabase,
  condition: SQL | undefined,
  cursor: string | undefined,
): Promise<Page<QueueItem>> {
  const keyset = createKeyset({
    columns: [queueItems.flaggedAt, queueItems.id],
    direction: "asc",
    pageSize: PAGE_SIZE,
    cursor,
  });
  const rows = await db
    .select(queueItemFields, queueItems, and(condition, keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return keyset.toPage(rows, (item) => [item.flaggedAt, item.id]);
}

export function listOpenItems(
  db: ScopedDatabase,
  cursor: string | undefined,
): Promise<Page<QueueItem>> {
  return listItems(db, isOpen, cursor);
}

export function listResolvedItems(
  db: ScopedDatabase,
  { start, end }: TimeRange,
  cursor: string | undefined,
): Promise<Page<QueueItem>> {
  const isInRange = and(gte(queueItems.resolvedAt, start), lt(queueItems.resolvedAt, end));
  return listItems(db, isInRange, cursor);
}

/** Returns undefined if the item is not open. The row lock serialises concurrent calls. */
export async function saveResolution(
  db: ScopedDatabase,
  queueItemId: string,
  { id, ...resolution }: Resolution & { resolvedBy: string },
): Promise<QueueItem | undefined> {
  const [item] = await db
    .update(
      queueItems,
      { ...resolution, status: "resolved", resolutionId: id },
      and(eq(queueItems.id, queueItemId), isOpen),
    )
    .returning(queueItemFields);
  return item;
}
