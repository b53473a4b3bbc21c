import { mapValues } from "es-toolkit";
import { z } from "zod";

import type { ServerTimeSample } from "@/lib/api/serverClock";
import type { Dependencies } from "@/lib/dependencies";
import { createStoredValue } from "@/lib/storage/storedValue";
import { toTimestamp } from "@shared/rules/time";
import type { Observation } from "@shared/schemas/observations";

type TimedObservation = Pick<Observation, "id" | "startedAt">;

/**
 * Times observations by the server's clock and the monotonic clock, which the user cannot change.
 * Time that neither can confirm, as while the app is closed offline, counts only after reconnection.
 */
interface ObservationTimer {
  /** The `startedAt` of a new observation. Moving the phone's clock back does not backdate it. */
  getStartTimestamp: () => string;
  /** The duration for which the vehicle has certainly been observed. */
  getElapsedMs: (observation: TimedObservation) => number;
  /** Also counts unconfirmed time before the app started. Use it only to expire an observation. */
  getAgeMs: (observation: TimedObservation) => number;
  /** Starts timing any new entry of `observations`, and stores each duration for a restart. */
  saveProgress: (observations: TimedObservation[]) => Promise<void>;
}

export async function createObservationTimer({
  clock,
  storage,
  services: { deviceClock },
}: Dependencies<"clock" | "services" | "storage">): Promise<ObservationTimer> {
  const progressSchema = z.record(z.string(), z.number());
  const storedProgress = createStoredValue(storage, "observationProgress", progressSchema);
  const startupSample = { epochMs: clock.getEpochMs(), monotonicMs: deviceClock.getMonotonicMs() };

  function toMonotonicStarts(elapsedMsById: Record<string, number>): Record<string, number> {
    return mapValues(elapsedMsById, (elapsedMs) => deviceClock.getMonotonicMs() - elapsedMs);
  }
  let monotonicStartMsById = toMonotonicStarts((await storedProgress.readValue()) ?? {});

  function extrapolateEpochMs(sample: ServerTimeSample): number {
    return sample.epochMs + deviceClock.getMonotonicMs() - sample.monotonicMs;
  }

  const estimateEpochMs = (): number => extrapolateEpochMs(clock.getLastSample() ?? startupSample);

  function getElapsedMs({ id, startedAt }: TimedObservation): number {
    const serverSample = clock.getLastSample();
    const monotonicMs = deviceClock.getMonotonicMs();
    const localElapsedMs = monotonicMs - (monotonicStartMsById[id] ?? monotonicMs);
    if (!serverSample) return localElapsedMs;
    return Math.max(localElapsedMs, extrapolateEpochMs(serverSample) - Date.parse(startedAt));
  }

  return {
    getElapsedMs,

    getStartTimestamp: () => toTimestamp(Math.max(clock.getEpochMs(), estimateEpochMs())),

    getAgeMs: (observation) =>
      Math.max(getElapsedMs(observation), estimateEpochMs() - Date.parse(observation.startedAt)),

    saveProgress: (observations) => {
      const elapsedMsById = Object.fromEntries(
        observations.map((observation) => [observation.id, getElapsedMs(observation)]),
      );
      monotonicStartMsById = toMonotonicStarts(elapsedMsById);
      return storedProgress.writeValue(elapsedMsById);
    },
  };
}
