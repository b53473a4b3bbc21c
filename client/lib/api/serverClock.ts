import { z } from "zod";

import { createStoredValue } from "@/lib/storage/storedValue";
import type { Services } from "@/services";
import { SECOND_MS, toTimestamp } from "@shared/rules/time";

/** A smaller change of the offset is network latency, and applying it would reorder events. */
const MIN_OFFSET_CHANGE_MS = 2 * SECOND_MS;

export interface ServerTimeSample {
  /** The server's time in the response. */
  epochMs: number;
  /** `DeviceClock.getMonotonicMs()` when the response arrived. */
  monotonicMs: number;
}

/** The phone's clock, corrected by its offset from the server's. */
export interface ServerClock {
  getEpochMs: () => number;
  getTimestamp: () => string;
  correctDeviceTime: (deviceEpochMs: number) => number;
  /** Null until this process has had a response. */
  getLastSample: () => ServerTimeSample | null;
  recordServerTime: (serverEpochMs: number, roundTripMs: number) => void;
  /** Loads the offset that an earlier process stored. */
  restoreOffset: () => Promise<void>;
}

export function createServerClock(
  { deviceClock, storage }: Pick<Services, "deviceClock" | "storage">,
  reportError: (error: unknown) => void,
): ServerClock {
  const storedOffset = createStoredValue(storage, "clockOffsetMs", z.number());
  let offsetMs = 0;
  let lastSample: ServerTimeSample | null = null;

  /**
   * The monotonic time since the last response has certainly passed, so a wall clock that is set
   * back gets a larger offset. One that is set forward looks the same as a phone that has slept.
   */
  function getOffsetMs(): number {
    if (!lastSample) return offsetMs;
    const elapsedMs = Math.floor(deviceClock.getMonotonicMs() - lastSample.monotonicMs);
    const minEpochMs = lastSample.epochMs + elapsedMs - MIN_OFFSET_CHANGE_MS;
    return Math.max(offsetMs, minEpochMs - deviceClock.getEpochMs());
  }

  const getEpochMs = (): number => deviceClock.getEpochMs() + getOffsetMs();

  return {
    getEpochMs,
    getTimestamp: () => toTimestamp(getEpochMs()),
    correctDeviceTime: (deviceEpochMs) => deviceEpochMs + getOffsetMs(),
    getLastSample: () => lastSample,

    recordServerTime: (serverEpochMs, roundTripMs) => {
      lastSample = { epochMs: serverEpochMs, monotonicMs: deviceClock.getMonotonicMs() };

      // The server read its clock at an unknown moment of the round trip.
      const uncertaintyMs = roundTripMs / 2;
      const errorMs = serverEpochMs + uncertaintyMs - (deviceClock.getEpochMs() + offsetMs);
      if (Math.abs(errorMs) <= uncertaintyMs + MIN_OFFSET_CHANGE_MS) return;
      offsetMs += Math.round(errorMs);
      storedOffset.writeValue(offsetMs).catch(reportError);
    },

    restoreOffset: async () => {
      offsetMs = (await storedOffset.readValue()) ?? 0;
    },
  };
}
