import { and, eq, gte, isNull, lt, or } from "drizzle-orm";
import { isEqual, pick } from "es-toolkit";

import { getBreakStart } from "@shared/rules/shiftBreaks";
import { MINUTE_MS, type TimeRange, toTimestamp } from "@shared/rules/time";
import type { Shift, ShiftEvent } from "@shared/schemas/shifts";

import { deriveShift, findEndEvent } from "./deriveShift";
import {
  findNextShift,
  getLastRecordTimes,
  listLatestShifts,
  listShiftEvents,
  listShifts,
  mayHaveTimedOut,
  type ShiftRow,
  toShift,
} from "./queries";
import { acquireExclusiveLock } from "../../db/advisoryLocks";
import { insertOnce } from "../../db/insertOnce";
import { requireRow } from "../../db/requireRow";
import { getIds } from "../../db/rows";
import { activityEvents, shifts } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import type { ScheduledJob } from "../../jobs/job";
import { releaseClaims } from "../queue/claims";
import { publishRecords } from "../sync/events/publish";

const MAX_CLOCK_ERROR_MS = MINUTE_MS;
const RECENT_SHIFT_COUNT = 10;

/** A later time is in the future, even allowing for the error of a phone's corrected clock. */
export function getLatestValidTime(): string {
  return toTimestamp(Date.now() + MAX_CLOCK_ERROR_MS);
}

function runWithShiftLock<Result>(
  db: ScopedDatabase,
  agentId: string,
  callback: (transaction: ScopedDatabase) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (transaction) => {
    await acquireExclusiveLock(transaction, `shifts:${agentId}`);
    return callback(transaction);
  });
}

/** Derives `shift` again from the stored records, so their order of arrival does not matter. */
async function updateShift(
  transaction: ScopedDatabase,
  shift: ShiftRow,
  checkedAt: string,
): Promise<void> {
  const nextShift = await findNextShift(transaction, shift);
  const events = await listShiftEvents(transaction, shift, nextShift);
  const latestEnd = findEndEvent(events)?.at ?? nextShift?.startedAt ?? getLatestValidTime();
  const lastRecordTimes = await getLastRecordTimes(transaction, [shift.id], latestEnd);
  const lastRecordAt = lastRecordTimes.get(shift.id) ?? shift.startedAt;
  const state = deriveShift({ shift, nextShift, events, lastRecordAt }, checkedAt);

  const hasChanged = !isEqual(state, pick(shift, ["endedAt", "endReason", "breaks"]));
  const values = { ...state, lastRecordAt, version: shift.version + Number(hasChanged) };
  await transaction.update(shifts, values, eq(shifts.id, shift.id));
  if (!hasChanged) return;

  await publishRecords(transaction, "shifts", [toShift({ ...shift, ...values })]);
  const stoppedAt = state.endedAt ?? getBreakStart(state.breaks);
  if (stoppedAt && state.endReason !== "continued") {
    await releaseClaims(transaction, shift.agentId, stoppedAt);
  }
}

async function insertShift(
  transaction: ScopedDatabase,
  agentId: string,
  { id, at, continuesShiftId }: ShiftEvent,
): Promise<void> {
  const [openShift] = await listLatestShifts(transaction, agentId, 1, isNull(shifts.endedAt));
  const isContinuation = openShift !== undefined && openShift.id === continuesShiftId;
  const onDutySince = isContinuation ? openShift.onDutySince : at;
  const rows = await transaction
    .insert(shifts, { id, agentId, startedAt: at, onDutySince, lastRecordAt: at })
    .returning();
  await publishRecords(transaction, "shifts", rows.map(toShift));
}

/** A start, or an event without `shiftId`, can affect the shifts at its time and the one before. */
async function listAffectedShifts(
  transaction: ScopedDatabase,
  agentId: string,
  { type, at, shiftId }: ShiftEvent,
): Promise<ShiftRow[]> {
  const isAgentShift = eq(shifts.agentId, agentId);
  if (shiftId && type !== "shift_start") {
    return listShifts(transaction, and(isAgentShift, eq(shifts.id, shiftId)));
  }
  return [
    ...(await listLatestShifts(transaction, agentId, 1, lt(shifts.startedAt, at))),
    ...(await listShifts(transaction, and(isAgentShift, eq(shifts.startedAt, at)))),
  ];
}

/**
 * Stores `request` and updates the shifts that it affects. Returns false for a replay. An event that
 * is dated in the future gets the current time, so that it cannot override a later one.
 */
export function recordShiftEvent(
  db: ScopedDatabase,
  agentId: string,
  request: ShiftEvent,
): Promise<boolean> {
  const at = request.at > getLatestValidTime() ? toTimestamp(Date.now()) : request.at;
  const event = { ...request, at };
  const { id, type, isAutomatic } = event;
  const refId = type === "shift_start" ? event.continuesShiftId : event.shiftId;

  return runWithShiftLock(db, agentId, async (transaction) => {
    const row = { id, agentId, type, refId, at, isAutomatic };
    if (!(await insertOnce(transaction, activityEvents, row, { ...request, agentId }))) {
      return false;
    }

    if (type === "shift_start") await insertShift(transaction, agentId, event);
    for (const shift of await listAffectedShifts(transaction, agentId, event)) {
      await updateShift(transaction, shift, at);
    }
    return true;
  });
}

/** Updates a shift after the passage of time, or after fixes that are later than its end. */
export function refreshShift(db: ScopedDatabase, agentId: string, shiftId: string): Promise<void> {
  return runWithShiftLock(db, agentId, async (transaction) => {
    const shift = await requireRow(transaction, shifts, shiftId);
    await updateShift(transaction, shift, toTimestamp(Date.now()));
  });
}

/** Applies the timeout to the shifts of `agentId`, or of every agent. Call it before reading any. */
export async function closeTimedOutShifts(db: ScopedDatabase, agentId?: string): Promise<void> {
  const isAgentShift = agentId === undefined ? undefined : eq(shifts.agentId, agentId);
  for (const shift of await listShifts(db, and(mayHaveTimedOut, isAgentShift))) {
    await refreshShift(db, shift.agentId, shift.id);
  }
}

/** Tells a phone that its shift has timed out, although nobody has read the shift. */
export const closeShiftsJob: ScheduledJob = {
  name: "close_timed_out_shifts",
  schedule: "*/5 * * * *",
  runJob: ({ db }) => closeTimedOutShifts(db),
};

/** Newest first. Only the first can be open. */
export async function listRecentShifts(db: ScopedDatabase, agentId: string): Promise<Shift[]> {
  await closeTimedOutShifts(db, agentId);
  return (await listLatestShifts(db, agentId, RECENT_SHIFT_COUNT)).map(toShift);
}

export async function findOpenShift(db: ScopedDatabase, agentId: string): Promise<Shift | null> {
  const [latestShift] = await listRecentShifts(db, agentId);
  return latestShift?.endedAt === null ? latestShift : null;
}

/** Lists the shifts of `agentId`, or of every agent, that overlap `range`, with a current `lastRecordAt`. */
export async function listShiftsInRange(
  db: ScopedDatabase,
  agentId: string | undefined,
  range: TimeRange,
): Promise<ShiftRow[]> {
  const overlapsRange = and(
    lt(shifts.startedAt, range.end),
    or(isNull(shifts.endedAt), gte(shifts.endedAt, range.start)),
  );
  const rows = await listShifts(
    db,
    and(agentId ? eq(shifts.agentId, agentId) : undefined, overlapsRange),
  );
  const openIds = getIds(rows.filter(({ endedAt }) => endedAt === null));
  const lastRecordTimes = await getLastRecordTimes(db, openIds, getLatestValidTime());
  return rows.map((shift) => ({
    ...shift,
    lastRecordAt: lastRecordTimes.get(shift.id) ?? shift.lastRecordAt,
  }));
}
