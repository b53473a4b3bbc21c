import { and, desc, eq, gte, lt, type SQL, sql } from "drizzle-orm";

import type { TimeRange } from "@shared/rules/time";
import type { Page } from "@shared/schemas/common";
import { MAX_POLLED_ITEM_COUNT, type Flag, type Resolution } from "@shared/schemas/queue";

import { aggregateJson } from "../../db/json";
import { createKeyset } from "../../db/pagination";
import { getMissingRowError } from "../../db/requireRow";
import { flags, zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { scopeTable } from "../../db/statements";
import { selectUserName } from "../accounts/userFields";

const PAGE_SIZE = 500;

/** With the status as a parameter, PostgreSQL would plan a prepared statement again on every call. */
const isOpen = sql`${flags.status} = 'open'`;
const isItemZone = eq(zones.id, flags.zoneId);

/** Selects a `Flag` from `flags`, without a join. */
export const flagFields = {
  id: flags.id,
  operatorId: flags.operatorId,
  plate: flags.plate,
  zoneId: flags.zoneId,
  zoneName: sql<string>`(select ${zones.name} from ${zones} where ${isItemZone})`,
  reason: flags.reason,
  lat: flags.lat,
  lng: flags.lng,
  flaggedAt: flags.flaggedAt,
  status: flags.status,
  resolutionId: flags.resolutionId,
  resolvedBy: flags.resolvedBy,
  resolvedByName: selectUserName(flags.resolvedBy),
  resolvedAt: flags.resolvedAt,
  outcome: flags.outcome,
  chargeId: flags.chargeId,
};

/** A value for a `defineStatement` query: the newest open items in scope, as a JSON array. */
export const openFlagsJson = sql<Flag[]>`(
  select ${aggregateJson(flagFields, desc(flags.flaggedAt))}
  from (
    select * from ${scopeTable(flags)} where ${isOpen}
    order by ${desc(flags.flaggedAt)} limit ${sql.raw(String(MAX_POLLED_ITEM_COUNT))}
  ) ${flags})`;

/** Returns the item `id`, or throws 403 or 404. */
export async function getFlag(db: ScopedDatabase, id: string): Promise<Flag> {
  const [item] = await db.select(flagFields, flags, eq(flags.id, id));
  if (!item) throw await getMissingRowError(db, flags, id);
  return item;
}

async function listItems(
  db: ScopedDatabase,
  condition: SQL | undefined,
  cursor: string | undefined,
): Promise<Page<Flag>> {
  const keyset = createKeyset({
    columns: [flags.flaggedAt, flags.id],
    direction: "asc",
    pageSize: PAGE_SIZE,
    cursor,
  });
  const rows = await db
    .select(flagFields, flags, and(condition, keyset.condition))
    .orderBy(...keyset.order)
    .limit(keyset.limit);
  return keyset.toPage(rows, (item) => [item.flaggedAt, item.id]);
}

export function listOpenItems(db: ScopedDatabase, cursor: string | undefined): Promise<Page<Flag>> {
  return listItems(db, isOpen, cursor);
}

export function listResolvedItems(
  db: ScopedDatabase,
  { start, end }: TimeRange,
  cursor: string | undefined,
): Promise<Page<Flag>> {
  const isInRange = and(gte(flags.resolvedAt, start), lt(flags.resolvedAt, end));
  return listItems(db, isInRange, cursor);
}

/** Returns undefined if the item is not open. The row lock serialises concurrent calls. */
export async function saveResolution(
  db: ScopedDatabase,
  queueItemId: string,
  { id, ...resolution }: Resolution & { resolvedBy: string },
): Promise<Flag | undefined> {
  const [item] = await db
    .update(
      flags,
      { ...resolution, status: "resolved", resolutionId: id },
      and(eq(flags.id, queueItemId), isOpen),
    )
    .returning(flagFields);
  return item;
}
