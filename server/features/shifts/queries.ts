import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";

import { type TimeRange, toTimestamp } from "@shared/rules/time";
import { type Shift, SHIFT_TIMEOUT_HOURS, type ShiftEvent } from "@shared/schemas/shifts";

import { SHIFT_TIMEOUT_MS, type StoredShiftEvent } from "./deriveShift";
import { activityEvents, agentLocations, checks, shifts } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeTable } from "../../db/statements";

export type ShiftRow = typeof shifts.$inferSelect;
type AgentRecordTable = typeof activityEvents | typeof agentLocations | typeof checks;
export type AgentPeriod = TimeRange & { agentId: string };

const SHIFT_TIMEOUT = sql.raw(`interval '${SHIFT_TIMEOUT_HOURS} hours'`);

const shiftColumns = getTableColumns(shifts);
const startOrder = [shifts.startedAt, shifts.receivedAt, shifts.id];
const newestFirst = sql.join(startOrder.map(desc), sql`, `);
const isBreakOrEndEvent = inArray(activityEvents.type, ["shift_end", "break_start", "break_end"]);

/** An open shift whose stored `lastRecordAt` is older than the timeout. */
export const mayHaveTimedOut = sql`${shifts.endedAt} is null
  and ${shifts.lastRecordAt} <= now() - ${SHIFT_TIMEOUT}`;

/** False for an event that a phone recorded for a shift that had already ended. */
export const isEffectiveEvent = sql`(not ${isBreakOrEndEvent} or ${activityEvents.at} <= coalesce(
  (select ${shifts.endedAt} from ${shifts} where ${shifts.id} = ${activityEvents.refId}), 'infinity'))`;

export function toShift(row: ShiftRow): Shift {
  const { id, agentId, version, startedAt, onDutySince, endedAt, endReason, breaks } = row;
  return { id, agentId, version, startedAt, onDutySince, endedAt, endReason, breaks };
}

/**
 * A subquery for the `id` and `ended_at` of the shift to which a record of `agentId` at the time
 * `at` belongs. A shift that was closed at its last record accepts later ones until the timeout.
 */
export function selectShiftAt(agentId: SQLWrapper, at: SQLWrapper): SQL {
  return sql`(select ${shifts.id}, ${shifts.endedAt}
    from (
      select * from ${scopeTable(shifts)}
      where ${shifts.agentId} = ${agentId} and ${shifts.startedAt} <= ${at}
      order by ${newestFirst} limit 1
    ) ${shifts}
    where ${shifts.endedAt} is null or ${at} <= ${shifts.endedAt}
      or (${shifts.endReason} in ('replaced', 'timeout') and ${at} < ${shifts.endedAt} + ${SHIFT_TIMEOUT}))`;
}

export async function listShifts(db: ScopedDatabase, condition?: SQL): Promise<ShiftRow[]> {
  return db.select(shiftColumns, shifts, condition).orderBy(...startOrder);
}

/** Lists at most `count` shifts of the agent that match `condition`, newest first. */
export async function listLatestShifts(
  db: ScopedDatabase,
  agentId: string,
  count: number,
  condition?: SQL,
): Promise<ShiftRow[]> {
  return db
    .select(shiftColumns, shifts, and(eq(shifts.agentId, agentId), condition))
    .orderBy(newestFirst)
    .limit(count);
}

export async function findNextShift(
  db: ScopedDatabase,
  { agentId, startedAt, receivedAt, id }: ShiftRow,
): Promise<ShiftRow | undefined> {
  const isLater = sql`${startOrder} > ${[startedAt, receivedAt, id]}`;
  const [nextShift] = await db
    .select(shiftColumns, shifts, and(eq(shifts.agentId, agentId), isLater))
    .orderBy(...startOrder)
    .limit(1);
  return nextShift;
}

/**
 * Lists the break and end events of `shift` up to the start of `nextShift`, in time order. An event
 * that is dated before its shift, because the phone's clock was corrected, gets the shift's start.
 */
export async function listShiftEvents(
  db: ScopedDatabase,
  shift: ShiftRow,
  nextShift: ShiftRow | undefined,
): Promise<StoredShiftEvent[]> {
  const { agentId, refId, type, at, receivedAt, isAutomatic } = activityEvents;
  const limit = nextShift ?? { startedAt: "infinity", receivedAt: "infinity" };
  const earliestAt = toTimestamp(Date.parse(shift.startedAt) - SHIFT_TIMEOUT_MS);
  const isDuringShift = sql`${[at, receivedAt]}
    between ${[shift.startedAt, shift.receivedAt]} and ${[limit.startedAt, limit.receivedAt]}`;
  const belongsToShift = and(
    eq(agentId, shift.agentId),
    between(at, earliestAt, limit.startedAt),
    isBreakOrEndEvent,
    or(eq(refId, shift.id), and(isNull(refId), isDuringShift)),
  );
  const fields = {
    type: sql<ShiftEvent["type"]>`${type}`,
    at: sql`greatest(${at}, ${shift.startedAt})`.mapWith(at),
    isAutomatic,
  };
  return db.select(fields, activityEvents, belongsToShift).orderBy(at, receivedAt);
}

export function isInAgentPeriod(
  table: AgentRecordTable,
  { agentId, start, end }: Record<keyof AgentPeriod, SQLWrapper>,
): SQL {
  return sql`${table.agentId} = ${agentId} and ${table.at} >= ${start} and ${table.at} < ${end}`;
}

/** A subquery for the agent's last record time, from `records.at` until its timeout or `end`. */
function selectLastTime(table: AgentRecordTable, end: SQLWrapper, condition?: SQL): SQL {
  const isBeforeTimeout = isInAgentPeriod(table, {
    agentId: sql`records.agent_id`,
    start: sql`records.at`,
    end: sql`least(records.at + ${SHIFT_TIMEOUT}, ${end})`,
  });
  return sql`(select ${table.at} from ${scopeTable(table)} where ${and(isBeforeTimeout, condition)}
    order by ${table.at} desc limit 1)`;
}

/** Each step of the recursion advances by up to one timeout, so it reads few of a shift's records. */
const selectLastRecordTimes = defineStatement(
  "select_last_shift_record_times",
  ({ shiftIds, end }: Placeholders<{ shiftIds: string[]; end: string }>) => sql<{
    id: string;
    at: string;
  }>`with recursive records as (
      select ${shifts.id}, ${shifts.agentId}, ${shifts.startedAt}::timestamptz as at
      from ${scopeTable(shifts)} where ${shifts.id} = any(${shiftIds})
      union
      select id, agent_id, greatest(at,
        ${selectLastTime(agentLocations, end)},
        ${selectLastTime(checks, end)},
        ${selectLastTime(activityEvents, end, isEffectiveEvent)})
      from records
    )
    select id, max(at) as at from records group by id`,
);

/** Returns, by shift id, the time of the last fix, check or event before `end` and any timeout. */
export async function getLastRecordTimes(
  db: ScopedDatabase,
  shiftIds: string[],
  end: string,
): Promise<Map<string, string>> {
  const rows = await db.execute(selectLastRecordTimes, { shiftIds, end });
  return new Map(rows.map(({ id, at }) => [id, at]));
}
