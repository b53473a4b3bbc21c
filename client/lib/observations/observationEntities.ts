import { groupBy, keyBy, unionBy } from "es-toolkit";
import { z } from "zod";

import type { ApiClient } from "@/lib/api/apiClient";
import type { ServerListActions } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import {
  defineOutboxEntity,
  type OutboxItem,
  requireRecordId,
  selectPayloads,
} from "@/lib/outbox/outboxEntity";
import { appendPhotoFile } from "@/lib/photos/photoFiles";
import { isEndedByDeparture } from "@shared/rules/observation";
import type { User } from "@shared/schemas/accounts";
import { type CapturedPhoto, capturedPhotoSchema } from "@shared/schemas/chargePhotos";
import { idSchema, timestampSchema } from "@shared/schemas/common";
import {
  createObservationEndpoint,
  createObservationSchema,
  endObservationEndpoint,
  type Observation,
  recordValvesEndpoint,
  uploadObservationPhotoEndpoint,
  valvePositionsSchema,
} from "@shared/schemas/observations";

interface ObservationDependencies {
  api: ApiClient;
  observations: ServerListActions<Observation>;
}

export const observationEntity = defineOutboxEntity({
  name: "observation",
  payloadSchema: createObservationSchema,
  describePayload: ({ plate }) => ({ title: "Observation", plate }),
  async deliverPayload(body, { api, observations }: ObservationDependencies) {
    const observation = await api.callEndpoint(createObservationEndpoint, { body });
    await observations.persistItem(requireRecordId(body.id, observation));
  },
});

export const observationEndEntity = defineOutboxEntity({
  name: "observationEnd",
  payloadSchema: z.object({ id: idSchema, observationId: idSchema, endedAt: timestampSchema }),
  getDependencyId: ({ observationId }) => observationId,
  describePayload: () => ({ title: "End of an observation" }),
  async deliverPayload({ observationId, endedAt }, { api, observations }: ObservationDependencies) {
    const input = { params: { id: observationId }, body: { endedAt } };
    const observation = await api.callEndpoint(endObservationEndpoint, input);
    await observations.persistItem(requireRecordId(observationId, observation));
  },
});

export const valvesEntity = defineOutboxEntity({
  name: "valves",
  payloadSchema: valvePositionsSchema.extend({ id: idSchema, observationId: idSchema }),
  getDependencyId: ({ observationId }) => observationId,
  describePayload: () => ({ title: "Valve positions" }),

  async deliverPayload(
    { observationId, front, rear, at },
    { api, observations }: ObservationDependencies,
  ) {
    const input = { params: { id: observationId }, body: { front, rear, at } };
    await observations.persistItem(
      requireRecordId(observationId, await api.callEndpoint(recordValvesEndpoint, input)),
    );
  },
});

export const observationPhotoEntity = defineOutboxEntity({
  name: "observationPhoto",
  payloadSchema: capturedPhotoSchema.extend({ observationId: idSchema }),
  isUpload: true,
  attachmentNoun: "photo",
  getDependencyId: ({ observationId }) => observationId,
  describePayload: () => ({ title: "Observation" }),

  async deliverPayload(
    { observationId, ...body },
    dependencies: ObservationDependencies & Dependencies<"services" | "userId">,
  ) {
    const observation = await dependencies.api.callEndpoint(
      uploadObservationPhotoEndpoint,
      { params: { id: observationId }, body },
      { appendFile: (form) => appendPhotoFile(dependencies, form, body.id) },
    );
    await dependencies.observations.persistItem(requireRecordId(observationId, observation));
  },
});

/** Joins the server's observations with the writes in the outbox, and omits any that has ended. */
export function applyPendingObservations(
  serverObservations: Observation[],
  outboxItems: OutboxItem[],
  user: User,
): Observation[] {
  const pendingObservations = selectPayloads(outboxItems, observationEntity).map(
    (payload): Observation => ({
      ...payload,
      agentId: user.id,
      agentName: user.name,
      version: 0,
      endedAt: null,
      photos: [],
      valves: null,
    }),
  );
  const getObservationId = ({ observationId }: { observationId: string }): string => observationId;
  const ends = keyBy(selectPayloads(outboxItems, observationEndEntity), getObservationId);
  const valves = keyBy(selectPayloads(outboxItems, valvesEntity), getObservationId);
  const photos = groupBy(selectPayloads(outboxItems, observationPhotoEntity), getObservationId);

  const observations = unionBy(serverObservations, pendingObservations, ({ id }) => id).map(
    (observation) => {
      const { id } = observation;
      if (!ends[id] && !valves[id] && !photos[id]) return observation;
      return {
        ...observation,
        endedAt: ends[id]?.endedAt ?? observation.endedAt,
        valves: valves[id] ?? observation.valves,
        photos: unionBy<CapturedPhoto, string>(
          observation.photos,
          photos[id] ?? [],
          (photo) => photo.id,
        ),
      };
    },
  );
  const departures = observations.filter(({ id }) => ends[id]);
  return observations.filter(
    (observation) =>
      observation.endedAt === null &&
      !departures.some((departure) => isEndedByDeparture(observation, departure)),
  );
}
