import { keyBy } from "es-toolkit";
import { z } from "zod";

import { isRefusal } from "@/lib/api/errors";
import type { ServerListActions } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import {
  defineOutboxEntity,
  type OutboxItem,
  requireRecordId,
  selectPayloads,
} from "@/lib/outbox/outboxEntity";
import type { User } from "@shared/schemas/accounts";
import { idSchema, plateSchema } from "@shared/schemas/common";
import {
  assignFlagEndpoint,
  assignmentSchema,
  type Flag,
  getFlagEndpoint,
} from "@shared/schemas/queue";

interface ClaimDependencies extends Dependencies<"api" | "syncNotices"> {
  queue: ServerListActions<Flag>;
}

export const claimEntity = defineOutboxEntity({
  name: "claim",
  payloadSchema: assignmentSchema.required().extend({
    flagId: idSchema,
    plate: plateSchema,
    agentName: z.string().nullable(),
    previousId: idSchema.optional(),
  }),
  getDependencyId: ({ previousId }) => previousId,
  describePayload: ({ agentName, plate }) => ({
    title: agentName ? `Flag given to ${agentName}` : "Flag released",
    plate,
  }),

  async deliverPayload(
    { flagId, plate, id, agentId, at },
    { api, queue, syncNotices }: ClaimDependencies,
  ) {
    const params = { id: flagId };

    async function fetchFlagAfterConflict(error: unknown): Promise<Flag> {
      if (!(isRefusal(error) && error.code === "already_assigned")) throw error;
      const flag = await api.callEndpoint(getFlagEndpoint, { params });
      await syncNotices.addNotice({
        id,
        tone: "warning",
        message: `${flag.assignedToName ?? "A colleague"} is already going to ${plate}`,
        detail: "You can still resolve it",
      });
      return flag;
    }

    const flag = await api
      .callEndpoint(assignFlagEndpoint, { params, body: { id, agentId, at } })
      .catch(fetchFlagAfterConflict);
    await queue.persistItem(requireRecordId(flagId, flag));
  },
});

export function applyPendingClaims(flags: Flag[], outboxItems: OutboxItem[], user: User): Flag[] {
  const claims = selectPayloads(
    outboxItems.filter(({ refusalCode }) => refusalCode === null),
    claimEntity,
  );
  const claimsByFlagId = keyBy(claims, ({ flagId }) => flagId);

  return flags.map((flag) => {
    const claim = claimsByFlagId[flag.id];
    if (!claim) return flag;
    const assignedByName = claim.agentId === user.id ? null : user.name;
    return {
      ...flag,
      assignedTo: claim.agentId,
      assignedToName: claim.agentName,
      assignedAt: claim.at,
      assignedByName,
    };
  });
}
