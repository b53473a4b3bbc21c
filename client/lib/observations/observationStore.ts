import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { OutboxPayloads } from "@/lib/outbox/outboxItem";
import type { SessionCore } from "@/lib/session/sessionCore";
import { createSyncedList, type SyncedList } from "@/lib/sync/syncedList";
import { SECOND_MS } from "@shared/rules/time";
import {
  listObservationsEndpoint,
  type Observation,
  observationSchema,
} from "@shared/schemas/observations";

import { type MeasuredObservation, mergePendingObservations } from "./activeObservations";
import { createObservationTimer } from "./observationTimer";

const PROGRESS_SAVE_INTERVAL_MS = 15 * SECOND_MS;

export type NewObservation = Omit<OutboxPayloads["observation"], "id" | "startedAt">;

/** The observations of every officer in the user's zones. */
export interface ObservationStore extends SyncedList<Observation> {
  /** Returns the observations not marked gone, unsynced ones included, with their durations now. */
  measureObservations: () => MeasuredObservation[];
  startObservation: (observation: NewObservation) => Promise<void>;
  endObservation: (observationId: string) => Promise<void>;
}

export async function createObservationStore(core: SessionCore): Promise<ObservationStore> {
  const { api, outbox, clock, services } = core;
  const timer = await createObservationTimer(core);
  const list = await createSyncedList(core, {
    storageKey: "observations",
    itemSchema: observationSchema,
    maxStoredItemCount: 1000,
    fetchItems: () =>
      fetchAllPages((cursor) => api.callEndpoint(listObservationsEndpoint, { query: { cursor } })),
  });
  outbox.onConfirmed("observation", (observation) => list.upsertItems([observation]));
  outbox.onConfirmed("observationEnd", (observation) => list.upsertItems([observation]));

  function listObservations(): Observation[] {
    const { user } = core.profile.getState();
    return mergePendingObservations(list.getState().items, outbox.getState().items, user);
  }

  let cancelSaveTimer: (() => void) | undefined;
  function saveProgress(): void {
    cancelSaveTimer?.();
    const observations = listObservations();
    if (observations.length === 0 || core.signal.aborted) return;
    timer.saveProgress(observations).catch(core.reportError);
    cancelSaveTimer = services.deviceClock.startTimer(saveProgress, PROGRESS_SAVE_INTERVAL_MS);
  }
  saveProgress();
  list.subscribe(saveProgress);
  core.onClose(() => cancelSaveTimer?.());

  return {
    ...list,

    measureObservations: () =>
      listObservations().map((observation) => ({
        ...observation,
        elapsedMs: timer.getElapsedMs(observation),
        ageMs: timer.getAgeMs(observation),
      })),

    startObservation: async (observation) => {
      const id = services.generateUuid();
      const payload = { ...observation, id, startedAt: timer.getStartTimestamp() };
      await outbox.enqueueWrites([{ entity: "observation", payload }]);
      saveProgress();
    },

    endObservation: (observationId) => {
      const payload = { id: services.generateUuid(), observationId, endedAt: clock.getTimestamp() };
      return outbox.enqueueWrites([{ entity: "observationEnd", payload }]);
    },
  };
}
