import { z } from "zod";

import { createEmitter } from "@/lib/emitter";
import { createStoredValue } from "@/lib/storage/storedValue";
import type { Services } from "@/services";
import type { Unsubscribe } from "@/services/system";
import { SECOND_MS, toTimestamp } from "@shared/rules/time";

/** A smaller change of the offset is network latency, and applying it would reorder events. */
const MIN_OFFSET_CHANGE_MS = 2 * SECOND_MS;

interface ServerTimeSample {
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
  /** Reports after each response by how much, at least, the corrected time had been wrong. */
  onVerification: (listener: (errorMs: number) => void | Promise<void>) => Unsubscribe;
  /** Loads the offset that an earlier process stored. */
  restoreOffset: () => Promise<void>;
}

export function createServerClock(
  { deviceClock, storage }: Pick<Services, "deviceClock" | "storage">,
  reportError: (error: unknown) => void,
): ServerClock {
  const storedOffset = createStoredValue(storage, "clockOffsetMs", z.number());
  const verificationEmitter = createEmitter<number>();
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
    onVerification: verificationEmitter.addListener,

    recordServerTime: (serverEpochMs, roundTripMs) => {
      // The server read its clock at an unknown moment of the round trip.
      const uncertaintyMs = roundTripMs / 2;
      const serverNowMs = serverEpochMs + uncertaintyMs;
      const errorMs = Math.max(0, Math.abs(serverNowMs - getEpochMs()) - uncertaintyMs);
      lastSample = { epochMs: serverEpochMs, monotonicMs: deviceClock.getMonotonicMs() };

      const newOffsetMs = Math.round(serverNowMs - deviceClock.getEpochMs());
      if (Math.abs(newOffsetMs - offsetMs) > uncertaintyMs + MIN_OFFSET_CHANGE_MS) {
        offsetMs = newOffsetMs;
        storedOffset.writeValue(offsetMs).catch(reportError);
      }
      verificationEmitter.emitEvent(errorMs).catch(reportError);
    },

    restoreOffset: async () => {
      offsetMs = (await storedOffset.readValue()) ?? 0;
    },
  };
}
