import { and, desc, eq, getTableColumns, gte, lt, type SQL, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { omit } from "es-toolkit";

import type { TimeRange } from "@shared/rules/time";
import type { Page } from "@shared/schemas/common";
import { type Flag, MAX_POLLED_ITEM_COUNT, type Resolution } from "@shared/schemas/queue";

import { aggregateJson } from "../../db/json";
import { createKeyset } from "../../db/pagination";
import { getMissingRowError } from "../../db/requireRow";
import { flags, zones } from "../../db/schema";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { scopeTable } from "../../db/statements";
import { selectUserName } from "../accounts/userFields";
import { publishRecords } from "../sync/events/publish";

const PAGE_SIZE = 500;

/** With the status as a parameter, PostgreSQL would plan a prepared statement again on every call. */
export const isOpenFlag = sql`${flags.status} = 'open'`;
const isFlagZone = eq(zones.id, flags.zoneId);

/** Selects a `Flag` from `flags`, without a join. */
export const flagFields = {
  ...omit(getTableColumns(flags), ["externalId", "assignedBy"]),
  zoneName: sql<string>`(select ${zones.name} from ${zones} where ${isFlagZone})`,
  resolvedByName: selectUserName(flags.resolvedBy),
  assignedToName: selectUserName(flags.assignedTo),
  assignedByName: selectUserName(flags.assignedBy),
};

/** A value for a `defineStatement` query: the newest open flags in scope, as a JSON array. */
export const openFlagsJson = sql<Flag[]>`(
  select ${aggregateJson(flagFields, desc(flags.flaggedAt))}
  from (
    select * from ${scopeTable(flags)} where ${isOpenFlag}
    order by ${desc(flags.flaggedAt)} limit ${sql.raw(String(MAX_POLLED_ITEM_COUNT))}
  ) ${flags})`;

/** Returns the flag `id`, or throws 403 or 404. */
export async function getFlag(db: ScopedDatabase, id: string): Promise<Flag> {
  const [flag] = await db.select(flagFields, flags, eq(flags.id, id));
  if (!flag) throw await getMissingRowError(db, flags, id);
  return flag;
}

async function listFlags(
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
  return keyset.toPage(rows, (flag) => [flag.flaggedAt, flag.id]);
}

export function listOpenFlags(db: ScopedDatabase, cursor: string | undefined): Promise<Page<Flag>> {
  return listFlags(db, isOpenFlag, cursor);
}

export function listResolvedFlags(
  db: ScopedDatabase,
  { start, end }: TimeRange,
  cursor: string | undefined,
): Promise<Page<Flag>> {
  const isInRange = and(gte(flags.resolvedAt, start), lt(flags.resolvedAt, end));
  return listFlags(db, isInRange, cursor);
}

/** Changes and publishes the flags that match `condition`, and returns them. */
export async function updateFlags(
  db: ScopedDatabase,
  values: PgUpdateSetSource<typeof flags>,
  condition: SQL | undefined,
): Promise<Flag[]> {
  const changedFlags = await db
    .update(flags, { ...values, version: sql`${flags.version} + 1` }, condition)
    .returning(flagFields);
  await publishRecords(db, "flags", changedFlags);
  return changedFlags;
}

/** Resolves and publishes the flag, or returns undefined if it is not open. */
export async function saveResolution(
  db: ScopedDatabase,
  flagId: string,
  { id, ...resolution }: Resolution & { resolvedBy: string },
): Promise<Flag | undefined> {
  const [flag] = await updateFlags(
    db,
    { ...resolution, status: "resolved", resolutionId: id },
    and(eq(flags.id, flagId), isOpenFlag),
  );
  return flag;
}

/** Withdraws the open flags that match `condition`, and returns them. */
export function withdrawFlags(db: ScopedDatabase, condition: SQL, userId: string): Promise<Flag[]> {
  // A resolved flag needs an outcome. Clients show one without a resolutionId as "Withdrawn".
  return updateFlags(
    db,
    { status: "resolved", outcome: "gone", resolvedBy: userId, resolvedAt: CURRENT_TIME },
    and(condition, isOpenFlag),
  );
}
