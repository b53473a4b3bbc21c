import { unionBy } from "es-toolkit";
import { z } from "zod";

import type { ApiClient } from "@/lib/api/apiClient";
import type { ServerListActions } from "@/lib/cache/serverList";
import {
  defineOutboxEntity,
  type OutboxItem,
  requireRecordId,
  selectPayloads,
} from "@/lib/outbox/outboxEntity";
import type { User } from "@shared/schemas/accounts";
import { idSchema, timestampSchema } from "@shared/schemas/common";
import {
  createObservationEndpoint,
  createObservationSchema,
  endObservationEndpoint,
  type Observation,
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

/** Joins the server's observations with those in the outbox, and omits any that was marked gone. */
export function applyPendingObservations(
  serverObservations: Observation[],
  outboxItems: OutboxItem[],
  user: User,
): Observation[] {
  const pendingObservations = selectPayloads(outboxItems, observationEntity).map((payload) => ({
    ...payload,
    agentId: user.id,
    agentName: user.name,
    endedAt: null,
  }));
  const endedIds = selectPayloads(outboxItems, observationEndEntity).map(
    (end) => end.observationId,
  );
  return unionBy(serverObservations, pendingObservations, ({ id }) => id).filter(
    ({ id, endedAt }) => endedAt === null && !endedIds.includes(id),
  );
}
