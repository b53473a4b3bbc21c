import { compact, isEqual, union } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { Frame } from "@/lib/camera/frameLoop";
import { type CachedCheckDependencies, checkCachedVehicle } from "@/lib/checks/cachedCheck";
import { type CheckLog, isRecentCheck } from "@/lib/checks/checkLog";
import { rankPlateCandidates } from "@/lib/checks/plateCandidates";
import type { VehicleCheck } from "@/lib/checks/vehicleCheck";
import type { Dependencies } from "@/lib/dependencies";
import type { ReadonlyStore } from "@/lib/derivedStore";
import { deletePhotoFiles, savePicture } from "@/lib/photos/photoFiles";
import type { QueueStore } from "@/lib/queue/queueStore";
import { MINUTE_MS } from "@shared/rules/time";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";
import type { CheckSource } from "@shared/schemas/checks";

import { decidePatrolStop, type PatrolDecision } from "./patrolDecision";

export const IDLE_PAUSE_MS = 2 * MINUTE_MS;

export interface PatrolResult {
  check: VehicleCheck;
  zoneId: string;
  decision: PatrolDecision;
  source: CheckSource;
  at: string;
  /** The reasons that the officer has seen, for which the vehicle does not stop Patrol again. */
  shownReasons: PatrolDecision["reason"][];
  isRepeat: boolean;
}

export interface PatrolStop extends PatrolResult {
  /** The frame in which the plate was read. */
  photo?: CapturedPhoto;
  /** The plates that the frame may show. */
  readings: string[];
}

interface PatrolState {
  startedAt: string;
  /** The number of vehicles that have had a result. */
  vehicleCount: number;
  /** The recent vehicles, newest first. */
  results: PatrolResult[];
  /** The vehicle that waits for the officer. Its check is logged once its plate is final. */
  stop: PatrolStop | null;
  isPaused: boolean;
}

/** One visit to the Patrol screen. */
export interface PatrolStore extends ReadonlyStore<PatrolState> {
  /** Passes the vehicle or stops for it. Without a `frame`, the plate was typed. */
  addCheck: (check: VehicleCheck, zoneId: string, frame?: Frame) => Promise<void>;
  /** Decides again from a newer `check`, and ends the stop if the vehicle now passes. */
  updateStop: (check: VehicleCheck) => void;
  correctStop: (plate: string, zoneId: string) => Promise<void>;
  /** Logs the check, and deletes the frame unless a record has taken it as evidence. */
  endStop: (options?: { keepsPhoto: boolean }) => void;
  setPaused: (isPaused: boolean) => void;
}

type PatrolDependencies = CachedCheckDependencies &
  Dependencies<"profile" | "reportError" | "services" | "userId"> & {
    checkLog: CheckLog;
    queue: QueueStore;
  };

function isSameVehicle(first: PatrolResult, second: PatrolResult): boolean {
  return first.check.plate === second.check.plate && first.zoneId === second.zoneId;
}

export function createPatrolStore(dependencies: PatrolDependencies): PatrolStore {
  const { checkLog, clock, profile, queue, reportError } = dependencies;
  const { deviceClock } = dependencies.services;
  const { setState, ...store } = createStore<PatrolState>(() => ({
    startedAt: clock.getTimestamp(),
    vehicleCount: 0,
    results: [],
    stop: null,
    isPaused: false,
  }));
  let cancelIdleTimer: (() => void) | undefined;
  /** The camera would read it again, and stop again, after the officer has corrected it. */
  let misreadPlate: string | null = null;

  function setPaused(isPaused: boolean): void {
    cancelIdleTimer?.();
    if (!isPaused) cancelIdleTimer = deviceClock.startTimer(() => setPaused(true), IDLE_PAUSE_MS);
    setState({ isPaused });
  }

  function restartIdleTime(): void {
    setPaused(store.getState().isPaused);
  }

  function decideStop(check: VehicleCheck, zoneId: string): PatrolDecision {
    return decidePatrolStop({ check, zoneId, flags: queue.getState().openItems });
  }

  function listRecentResults(): PatrolResult[] {
    const nowMs = clock.getEpochMs();
    return store.getState().results.filter((result) => isRecentCheck(result, nowMs));
  }

  function addResult(result: PatrolResult, photo?: CapturedPhoto): void {
    const recentResults = listRecentResults();
    const otherResults = recentResults.filter((earlier) => !isSameVehicle(earlier, result));
    const isNewVehicle = otherResults.length === recentResults.length;
    setState(({ vehicleCount }) => ({
      results: [result, ...otherResults],
      vehicleCount: vehicleCount + Number(isNewVehicle),
      stop: null,
    }));
    void checkLog.logCheck({ ...result.check, source: result.source }, compact([photo]));
    restartIdleTime();
  }

  function saveFrame(frame: Frame): Promise<CapturedPhoto | undefined> {
    return savePicture(dependencies, frame).catch((error: unknown) => void reportError(error));
  }

  async function startStop(result: PatrolResult, frame: Frame | undefined): Promise<void> {
    const photo = frame && (await saveFrame(frame));
    const { stop, isPaused } = store.getState();
    if (stop || (frame && isPaused)) return deletePhotoFiles(dependencies, compact([photo]));

    const { defaultRegion } = profile.getState().operator;
    const readings = rankPlateCandidates(frame?.lines ?? [], defaultRegion);
    setState({ stop: { ...result, photo, readings } });
    restartIdleTime();
  }

  async function addCheck(check: VehicleCheck, zoneId: string, frame?: Frame): Promise<void> {
    if (store.getState().stop || (frame && check.plate === misreadPlate)) return;
    const decision = decideStop(check, zoneId);
    const result: PatrolResult = {
      check,
      zoneId,
      decision,
      source: frame ? "scan" : "keyboard",
      at: clock.getTimestamp(),
      shownReasons: [decision.reason],
      isRepeat: false,
    };

    const earlierResult =
      frame && listRecentResults().find((earlier) => isSameVehicle(earlier, result));
    if (earlierResult?.shownReasons.includes(decision.reason)) {
      const isShown = earlierResult === store.getState().results[0];
      if (!isShown) addResult({ ...earlierResult, check, isRepeat: true });
      return;
    }
    misreadPlate = null;
    if (decision.shouldStop) await startStop(result, frame);
    else if (frame && check.needsStayObservation) addResult(result, await saveFrame(frame));
    else addResult(result);
  }

  function endStop({ keepsPhoto } = { keepsPhoto: false }): void {
    const { stop } = store.getState();
    if (stop) addResult(stop, keepsPhoto ? undefined : stop.photo);
  }

  function replaceCheck(stop: PatrolStop, check: VehicleCheck): void {
    const decision = decideStop(check, stop.zoneId);
    const shownReasons = union(stop.shownReasons, [decision.reason]);
    const newStop = { ...stop, check, decision, shownReasons };
    if (!isEqual(newStop, store.getState().stop)) setState({ stop: newStop });
    if (!decision.shouldStop) endStop();
  }

  return {
    ...store,
    addCheck,
    endStop,
    setPaused,

    updateStop: (check) => {
      const { stop } = store.getState();
      if (stop?.check.plate === check.plate && stop.zoneId === check.zoneId) {
        replaceCheck(stop, check);
      }
    },

    correctStop: async (plate, zoneId) => {
      const check = await checkCachedVehicle(dependencies, { plate, zoneId });
      const { stop } = store.getState();
      if (!stop) return;
      if (plate !== stop.check.plate) misreadPlate ??= stop.check.plate;
      replaceCheck({ ...stop, zoneId, shownReasons: [] }, check);
    },
  };
}
