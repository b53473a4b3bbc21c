import { pick, sumBy } from "es-toolkit";

import type { ServerListActions } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import { createDerivedStore, type ReadonlyStore } from "@/lib/derivedStore";
import { isFreshFix, type PositionStore } from "@/lib/locations/positionStore";
import { selectBatchRecords } from "@/lib/outbox/batchQueue";
import type { IdleShiftMonitor } from "@/lib/shifts/idleShiftMonitor";
import type { ShiftStore } from "@/lib/shifts/shiftStore";
import { getBreakStart } from "@shared/rules/shiftBreaks";
import { MINUTE_MS } from "@shared/rules/time";
import {
  type CheckRecord,
  getCheckCountsEndpoint,
  type ShiftCheckCount,
  shiftCheckCountSchema,
} from "@shared/schemas/checks";

import { checkEntity } from "./checkEntity";

export const REPEAT_INTERVAL_MS = 10 * MINUTE_MS;

export type NewCheck = Pick<CheckRecord, "plate" | "zoneId" | "verdict" | "source">;

interface CheckLogState {
  shiftCounts: ShiftCheckCount[];
  /** Oldest first. */
  unsentChecks: CheckRecord[];
}

export interface CheckLog extends ReadonlyStore<CheckLogState>, ServerListActions<ShiftCheckCount> {
  /** Does nothing off duty, or for a repeat of a recent check. Never rejects. */
  logCheck: (check: NewCheck) => Promise<void>;
}

interface CheckLogDependencies extends Dependencies<
  "api" | "clock" | "openServerList" | "outbox" | "services"
> {
  idleShiftMonitor: IdleShiftMonitor;
  position: PositionStore;
  shift: ShiftStore;
}

/** Whether checking the same vehicle again at `nowMs` only repeats the check that was made `at`. */
export function isRecentCheck({ at }: { at: string }, nowMs: number): boolean {
  return nowMs - Date.parse(at) < REPEAT_INTERVAL_MS;
}

/** Counts the checks, sent or not, of the shifts that began from `start` until `end`, or now. */
export function countChecks(
  { shiftCounts, unsentChecks }: CheckLogState,
  start: string,
  end?: string,
): number {
  const isInRange = (at: string): boolean => at >= start && (!end || at <= end);
  const sentCount = sumBy(shiftCounts, (shift) =>
    isInRange(shift.startedAt) ? shift.checkCount : 0,
  );
  return sentCount + unsentChecks.filter(({ at }) => isInRange(at)).length;
}

export async function createCheckLog(dependencies: CheckLogDependencies): Promise<CheckLog> {
  const { api, clock, idleShiftMonitor, openServerList, outbox, position, services, shift } =
    dependencies;
  const counts = await openServerList({
    name: "checkCounts",
    itemSchema: shiftCheckCountSchema,
    fetchItems: async () => (await api.callEndpoint(getCheckCountsEndpoint, {})).shifts,
    applyPendingWrites: (items) => items,
  });
  let recentChecks: CheckRecord[] = [];

  async function logCheck({ plate, zoneId, verdict, source }: NewCheck): Promise<void> {
    const nowMs = clock.getEpochMs();
    recentChecks = recentChecks.filter((check) => isRecentCheck(check, nowMs));
    const isRepeat = recentChecks.some((check) => check.plate === plate && check.zoneId === zoneId);
    const currentShift = shift.getState().shift;
    if (isRepeat || !currentShift) return;

    const { fix } = position.getState();
    const isOnBreak = getBreakStart(currentShift.breaks) !== null;
    const record = {
      id: services.generateUuid(),
      plate,
      zoneId,
      verdict,
      source,
      at: clock.getTimestamp(),
      ...(!isOnBreak && isFreshFix(fix, nowMs) && pick(fix, ["lat", "lng"])),
    };
    recentChecks.push(record);
    // A patrol of compliant vehicles has no touch that would keep the shift open.
    idleShiftMonitor.recordUserAction();
    await outbox.enqueueRecords(checkEntity, [record]);
  }

  const store = createDerivedStore([counts, outbox], () => ({
    shiftCounts: counts.getState().items,
    unsentChecks: selectBatchRecords(outbox.getState().batches, checkEntity),
  }));
  return { ...counts, ...store, logCheck };
}
