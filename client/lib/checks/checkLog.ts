import { pick, sumBy } from "es-toolkit";

import type { ServerListActions } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import { createDerivedStore, type ReadonlyStore } from "@/lib/derivedStore";
import { isFreshFix, type PositionStore } from "@/lib/locations/positionStore";
import type { ObservationStore } from "@/lib/observations/observationStore";
import { selectBatchRecords } from "@/lib/outbox/batchQueue";
import { deletePhotoFiles } from "@/lib/photos/photoFiles";
import type { IdleShiftMonitor } from "@/lib/shifts/idleShiftMonitor";
import type { ShiftStore } from "@/lib/shifts/shiftStore";
import { getBreakStart } from "@shared/rules/shiftBreaks";
import { MINUTE_MS } from "@shared/rules/time";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";
import {
  type CheckRecord,
  getCheckCountsEndpoint,
  type ShiftCheckCount,
  shiftCheckCountSchema,
} from "@shared/schemas/checks";

import { checkEntity } from "./checkEntity";
import type { StayStatus } from "./stayStatus";

export const REPEAT_INTERVAL_MS = 10 * MINUTE_MS;

export type NewCheck = Pick<CheckRecord, "plate" | "zoneId" | "verdict" | "source"> &
  Pick<StayStatus, "needsStayObservation">;

interface CheckLogState {
  shiftCounts: ShiftCheckCount[];
  /** Oldest first. */
  unsentChecks: CheckRecord[];
}

export interface CheckLog extends ReadonlyStore<CheckLogState>, ServerListActions<ShiftCheckCount> {
  /**
   * Logs a check on duty, unless it repeats a recent one, and starts any observation of the stay.
   * That observation takes `photos`, which are otherwise deleted. Never rejects.
   */
  logCheck: (check: NewCheck, photos?: CapturedPhoto[]) => Promise<void>;
}

interface CheckLogDependencies extends Dependencies<
  "api" | "clock" | "openServerList" | "outbox" | "reportError" | "services" | "userId"
> {
  observations: ObservationStore;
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
  });
  let recentChecks: CheckRecord[] = [];

  async function logCheck(check: NewCheck, photos: CapturedPhoto[] = []): Promise<void> {
    const { plate, zoneId } = check;
    const startsStay =
      check.needsStayObservation && zoneId !== null && shift.getState().shift !== null;
    await Promise.all([
      enqueueCheck(check),
      startsStay
        ? dependencies.observations.startObservation(
            { plate, zoneId, violationCodeId: null },
            photos,
          )
        : deletePhotoFiles(dependencies, photos),
    ]).catch(dependencies.reportError);
  }

  async function enqueueCheck({ plate, zoneId, verdict, source }: NewCheck): Promise<void> {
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
