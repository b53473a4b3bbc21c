import { keyBy } from "es-toolkit";

import { type OutboxItem, selectPayloads } from "@/lib/outbox/outboxItem";
import type { User } from "@shared/schemas/accounts";
import type { Flag } from "@shared/schemas/queue";

/**
 * Returns `items` as they will be once the outbox is sent. A resolution that the server refused, or
 * whose charge it refused, leaves its item open. Unchanged items keep their identity.
 */
export function applyPendingResolutions(
  items: Flag[],
  outboxItems: OutboxItem[],
  user: User,
): Flag[] {
  const isRefused = (id: string | undefined): boolean =>
    outboxItems.some((outboxItem) => outboxItem.id === id && outboxItem.refusalCode !== null);
  const resolutions = selectPayloads(outboxItems, "resolution").filter(
    ({ id, chargeId }) => !isRefused(id) && !isRefused(chargeId),
  );
  const resolutionsByItemId = keyBy(resolutions, ({ queueItemId }) => queueItemId);

  return items.map((item) => {
    const resolution = resolutionsByItemId[item.id];
    if (!resolution || item.status === "resolved") return item;
    return {
      ...item,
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
