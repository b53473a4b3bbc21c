import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { ServerList } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import { buildWrite } from "@/lib/outbox/outboxEntity";
import {
  listObservationsEndpoint,
  type Observation,
  observationSchema,
} from "@shared/schemas/observations";

import {
  applyPendingObservations,
  observationEndEntity,
  observationEntity,
} from "./observationEntities";

export type NewObservation = Pick<
  Observation,
  "plate" | "region" | "zoneId" | "violationCodeId" | "lat" | "lng"
>;

/** The observations of every agent in the user's zones, without those marked gone. */
export interface ObservationStore extends ServerList<Observation> {
  startObservation: (observation: NewObservation) => Promise<void>;
  endObservation: (observationId: string) => Promise<void>;
}

export async function createObservationStore({
  api,
  clock,
  openServerList,
  outbox,
  services,
}: Dependencies<
  "api" | "clock" | "openServerList" | "outbox" | "services"
>): Promise<ObservationStore> {
  const list = await openServerList({
    name: "observations",
    itemSchema: observationSchema,
    fetchItems: () =>
      fetchAllPages((cursor) => api.callEndpoint(listObservationsEndpoint, { query: { cursor } })),
    applyPendingWrites: applyPendingObservations,
    mergeCopies: (current, received) => (current.endedAt && !received.endedAt ? current : received),
  });

  return {
    ...list,

    startObservation: (observation) => {
      const id = services.generateUuid();
      const payload = { ...observation, id, startedAt: clock.getTimestamp() };
      return outbox.enqueueWrites([buildWrite(observationEntity, payload)]);
    },

    endObservation: (observationId) => {
      const payload = { id: services.generateUuid(), observationId, endedAt: clock.getTimestamp() };
      return outbox.enqueueWrites([buildWrite(observationEndEntity, payload)]);
    },
  };
}
