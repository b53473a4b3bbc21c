import { differenceBy } from "es-toolkit";

import { type OutboxPayloads, selectPayloads } from "@/lib/outbox/outboxItem";
import type { OutboxState } from "@/lib/outbox/outboxStore";
import type { SessionCore } from "@/lib/session/sessionCore";
import type { SyncedList } from "@/lib/sync/syncedList";
import type { Toast } from "@/lib/toasts/toastStore";
import type { Flag } from "@shared/schemas/queue";

export function buildConflictToast(plate: string, resolvedByName: string | null): Toast {
  return {
    tone: "warning",
    message: `Already resolved by ${resolvedByName ?? "another officer"}`,
    detail: `Their outcome for ${plate} stands`,
  };
}

export function selectRefusedResolutions({ items }: OutboxState): OutboxPayloads["resolution"][] {
  const refusedItems = items.filter(({ refusalCode }) => refusalCode !== null);
  return selectPayloads(refusedItems, "resolution");
}

/** Applies the server's answers to the user's resolutions, and shows those that failed. */
export function handleResolutionResults(
  { outbox, toasts }: SessionCore,
  serverQueue: SyncedList<Flag>,
): void {
  outbox.onConfirmed("resolution", (item) => serverQueue.upsertItems([item]));

  outbox.onResolutionConflict(async ({ resolution, resolvedByName = null }) => {
    const { queueItemId, plate, resolvedAt } = resolution;
    toasts.showToast(buildConflictToast(plate, resolvedByName));
    const item = serverQueue.getState().items.find(({ id }) => id === queueItemId);
    if (item?.status !== "open") return;
    // The item must stay resolved even if the refresh, which fetches the winner's outcome, fails.
    await serverQueue.upsertItems([{ ...item, status: "resolved", resolvedByName, resolvedAt }]);
    void serverQueue.refreshItems();
  });

  outbox.subscribe((state, previousState) => {
    const [refusedResolution] = differenceBy(
      selectRefusedResolutions(state),
      selectRefusedResolutions(previousState),
      ({ id }) => id,
    );
    if (!refusedResolution) return;
    const message = `Couldn't resolve ${refusedResolution.plate}. See Sync status.`;
    toasts.showToast({ tone: "danger", message });
  });
}
