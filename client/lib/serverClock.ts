import { z } from "zod";

import type { Services } from "@/services";
import { SECOND_MS, toTimestamp } from "@shared/rules/time";

import { createStoredValue } from "./storage/storedValue";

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

  const getEpochMs = (): number => deviceClock.getEpochMs() + offsetMs;

  return {
    getEpochMs,
    getTimestamp: () => toTimestamp(getEpochMs()),
    correctDeviceTime: (deviceEpochMs) => deviceEpochMs + offsetMs,
    getLastSample: () => lastSample,

    recordServerTime: (serverEpochMs, roundTripMs) => {
      lastSample = { epochMs: serverEpochMs, monotonicMs: deviceClock.getMonotonicMs() };

      // The server read its clock at an unknown moment of the round trip.
      const uncertaintyMs = roundTripMs / 2;
      const errorMs = serverEpochMs + uncertaintyMs - getEpochMs();
      if (Math.abs(errorMs) <= uncertaintyMs + MIN_OFFSET_CHANGE_MS) return;
      offsetMs += Math.round(errorMs);
      storedOffset.writeValue(offsetMs).catch(reportError);
    },

    restoreOffset: async () => {
      offsetMs = (await storedOffset.readValue()) ?? 0;
    },
  };
}
