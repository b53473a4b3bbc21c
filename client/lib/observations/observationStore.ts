import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { ServerList } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import { buildWrite } from "@/lib/outbox/outboxEntity";
import { SECOND_MS } from "@shared/rules/time";
import {
  listObservationsEndpoint,
  type Observation,
  observationSchema,
} from "@shared/schemas/observations";

import type { MeasuredObservation } from "./activeObservations";
import {
  applyPendingObservations,
  observationEndEntity,
  observationEntity,
} from "./observationEntities";
import { createObservationTimer } from "./observationTimer";

const PROGRESS_SAVE_INTERVAL_MS = 15 * SECOND_MS;

export type NewObservation = Pick<
  Observation,
  "plate" | "region" | "zoneId" | "violationCodeId" | "lat" | "lng"
>;

/** The observations of every agent in the user's zones, without those marked gone. */
export interface ObservationStore extends ServerList<Observation> {
  /** Returns the observations with their durations now. */
  measureObservations: () => MeasuredObservation[];
  startObservation: (observation: NewObservation) => Promise<void>;
  endObservation: (observationId: string) => Promise<void>;
}

export async function createObservationStore(
  dependencies: Dependencies<
    | "api"
    | "clock"
    | "onClose"
    | "openServerList"
    | "outbox"
    | "reportError"
    | "services"
    | "storage"
  >,
): Promise<ObservationStore> {
  const { api, clock, onClose, openServerList, outbox, reportError, services } = dependencies;
  const timer = await createObservationTimer(dependencies);
  const list = await openServerList({
    name: "observations",
    itemSchema: observationSchema,
    fetchItems: () =>
      fetchAllPages((cursor) => api.callEndpoint(listObservationsEndpoint, { query: { cursor } })),
    applyPendingWrites: applyPendingObservations,
    mergeCopies: (current, received) => (current.endedAt && !received.endedAt ? current : received),
  });

  let cancelSaveTimer: (() => void) | undefined;
  function saveProgress(): void {
    cancelSaveTimer?.();
    const observations = list.getState().items;
    if (observations.length === 0) return;
    timer.saveProgress(observations).catch(reportError);
    cancelSaveTimer = services.deviceClock.startTimer(saveProgress, PROGRESS_SAVE_INTERVAL_MS);
  }
  saveProgress();
  onClose(list.subscribe(saveProgress));
  onClose(() => cancelSaveTimer?.());

  return {
    ...list,

    measureObservations: () =>
      list.getState().items.map((observation) => ({
        ...observation,
        elapsedMs: timer.getElapsedMs(observation),
        ageMs: timer.getAgeMs(observation),
      })),

    startObservation: (observation) => {
      const id = services.generateUuid();
      const payload = { ...observation, id, startedAt: timer.getStartTimestamp() };
      return outbox.enqueueWrites([buildWrite(observationEntity, payload)]);
    },

    endObservation: (observationId) => {
      const payload = { id: services.generateUuid(), observationId, endedAt: clock.getTimestamp() };
      return outbox.enqueueWrites([buildWrite(observationEndEntity, payload)]);
    },
  };
}
