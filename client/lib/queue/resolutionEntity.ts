import { keyBy } from "es-toolkit";

import { isRefusal } from "@/lib/api/errors";
import type { ServerListActions } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import {
  defineOutboxEntity,
  type OutboxItem,
  requireRecordId,
  selectPayloads,
} from "@/lib/outbox/outboxEntity";
import type { Toast } from "@/lib/toasts/toastStore";
import type { User } from "@shared/schemas/accounts";
import { idSchema, plateSchema } from "@shared/schemas/common";
import {
  type Flag,
  resolutionSchema,
  resolveFlagEndpoint,
  setOutcomeReasonEndpoint,
} from "@shared/schemas/queue";

interface ResolutionDependencies extends Dependencies<"api" | "syncNotices" | "toasts"> {
  queue: ServerListActions<Flag>;
}

export function buildConflictToast(plate: string, resolvedByName: string | null): Toast {
  return {
    tone: "warning",
    message: `Already resolved by ${resolvedByName ?? "another officer"}`,
    detail: `Their outcome for ${plate} stands`,
  };
}

export const resolutionEntity = defineOutboxEntity({
  name: "resolution",
  payloadSchema: resolutionSchema.safeExtend({ queueItemId: idSchema, plate: plateSchema }),
  getDependencyId: ({ chargeId }) => chargeId,
  describePayload: ({ outcome, plate }) => ({ title: `Flag resolved as ${outcome}`, plate }),

  async deliverPayload({ queueItemId, plate, ...body }, dependencies: ResolutionDependencies) {
    const { api, queue, syncNotices, toasts } = dependencies;

    async function acceptEarlierResolution(resolvedByName: string | null): Promise<void> {
      await syncNotices.addNotice({ id: body.id, ...buildConflictToast(plate, resolvedByName) });
      const flag = queue.findServerItem(queueItemId);
      if (flag?.status !== "open") return;
      // The flag must stay resolved even if the refresh, which fetches the winner's outcome, fails.
      const { resolvedAt } = body;
      await queue.persistItem({ ...flag, status: "resolved", resolvedByName, resolvedAt });
      void queue.refreshItems();
    }

    try {
      const flag = await api.callEndpoint(resolveFlagEndpoint, {
        params: { id: queueItemId },
        body,
      });
      await queue.persistItem(requireRecordId(queueItemId, flag));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.code === "already_resolved") {
        return acceptEarlierResolution(error.details.resolvedByName ?? null);
      }
      toasts.showToast({ tone: "danger", message: `Couldn't resolve ${plate}. See Sync status.` });
      throw error;
    }
  },
});

export const outcomeReasonEntity = defineOutboxEntity({
  name: "outcomeReason",
  payloadSchema: setOutcomeReasonEndpoint.body.extend({
    id: idSchema,
    flagId: idSchema,
    resolutionId: idSchema,
    plate: plateSchema,
  }),
  getDependencyId: ({ resolutionId }) => resolutionId,
  describePayload: ({ reason, plate }) => ({ title: `Reason: ${reason}`, plate }),

  async deliverPayload({ flagId, reason }, { api, queue }: ResolutionDependencies) {
    const flag = await api.callEndpoint(setOutcomeReasonEndpoint, {
      params: { id: flagId },
      body: { reason },
    });
    await queue.persistItem(requireRecordId(flagId, flag));
  },
});

/** A resolution that the server refused, or whose charge it refused, leaves its flag open. */
export function applyPendingResolutions(
  flags: Flag[],
  outboxItems: OutboxItem[],
  user: User,
): Flag[] {
  const refusedItems = outboxItems.filter((item) => item.refusalCode !== null);
  const refusedIds = new Set<string | undefined>(refusedItems.map(({ id }) => id));
  const resolutions = selectPayloads(outboxItems, resolutionEntity).filter(
    ({ id, chargeId }) => !refusedIds.has(id) && !refusedIds.has(chargeId),
  );
  const resolutionsByFlagId = keyBy(resolutions, ({ queueItemId }) => queueItemId);

  const reasonsByFlagId = keyBy(
    selectPayloads(outboxItems, outcomeReasonEntity),
    ({ flagId }) => flagId,
  );

  return flags.map((storedFlag) => {
    const outcomeReason = reasonsByFlagId[storedFlag.id]?.reason;
    const flag = outcomeReason ? { ...storedFlag, outcomeReason } : storedFlag;
    const resolution = resolutionsByFlagId[flag.id];
    if (!resolution || flag.status === "resolved") return flag;
    return {
      ...flag,
      status: "resolved",
      resolutionId: resolution.id,
      resolvedBy: user.id,
      resolvedByName: user.name,
      resolvedAt: resolution.resolvedAt,
      outcome: resolution.outcome,
      chargeId: resolution.chargeId ?? null,
    };
  });
}
