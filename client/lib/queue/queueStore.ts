import { differenceBy, partition } from "es-toolkit";

import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { ServerList, ServerListActions, ServerListState } from "@/lib/cache/serverList";
import type { Dependencies } from "@/lib/dependencies";
import { createDerivedStore, type ReadonlyStore, reuseEqualArray } from "@/lib/derivedStore";
import { buildWrite, type OutboxWrite, selectItems } from "@/lib/outbox/outboxEntity";
import { foldPlate } from "@shared/rules/plate";
import { DAY_MS, SECOND_MS } from "@shared/rules/time";
import type { ChargeNotice } from "@shared/schemas/charges";
import {
  type Flag,
  flagSchema,
  listFlagsEndpoint,
  type QueueOutcome,
  type Resolution,
} from "@shared/schemas/queue";

import { applyPendingResolutions, buildConflictToast, resolutionEntity } from "./resolutionEntity";

export const UNDO_INTERVAL_MS = 5 * SECOND_MS;

/** The outcomes that need no charge. */
export type OneTapOutcome = Exclude<QueueOutcome, "charged">;

export interface QueueState extends Omit<ServerListState<Flag>, "items"> {
  openItems: Flag[];
  resolvedItems: Flag[];
}

/** The queue as the user sees it: the server's items, with the user's unsent resolutions applied. */
export interface QueueStore extends ReadonlyStore<QueueState>, ServerListActions<Flag> {
  /** Stores the resolution now, offers Undo in a toast, and sends it when that offer ends. */
  resolveItem: (item: Flag, outcome: OneTapOutcome) => Promise<void>;
  /**
   * Returns the writes that resolve the open flags of the notice's plate and zone. The item that
   * started the charge, `queueItemId`, is included unless the officer entered another vehicle.
   */
  buildChargeResolutions: (notice: ChargeNotice, queueItemId?: string) => OutboxWrite[];
}

type FlagListDependencies = Dependencies<"api" | "clock" | "openServerList" | "userId">;

/** The open flags, those resolved today, and those that the user resolved in the last 24 hours. */
function openFlagList({
  api,
  clock,
  openServerList,
  userId,
}: FlagListDependencies): Promise<ServerList<Flag>> {
  const fetchFlags = (status: Flag["status"]): Promise<Flag[]> =>
    fetchAllPages((cursor) => api.callEndpoint(listFlagsEndpoint, { query: { status, cursor } }));

  return openServerList({
    name: "flags",
    itemSchema: flagSchema,
    fetchItems: async () => {
      // In this order, a flag that is resolved between the requests is in both responses.
      const openFlags = await fetchFlags("open");
      const resolvedFlags = await fetchFlags("resolved");
      return [...differenceBy(openFlags, resolvedFlags, ({ id }) => id), ...resolvedFlags];
    },
    applyPendingWrites: applyPendingResolutions,
    mergeCopies: (current, received) =>
      current.status === "resolved" && received.status === "open" ? current : received,
    // The summary of a shift that crosses midnight counts these.
    isRetained: ({ resolvedBy, resolvedAt }) =>
      resolvedBy === userId && clock.getEpochMs() - Date.parse(resolvedAt ?? "") < DAY_MS,
  });
}

export async function createQueueStore(
  dependencies: FlagListDependencies &
    Dependencies<"outbox" | "reportError" | "services" | "toasts">,
): Promise<QueueStore> {
  const { clock, outbox, reportError, services, toasts, userId } = dependencies;
  const list = await openFlagList(dependencies);
  const store = createDerivedStore([list], (previousState?: QueueState): QueueState => {
    const { items, ...refreshState } = list.getState();
    const [openItems, resolvedItems] = partition(items, (item) => item.status === "open");
    return {
      ...refreshState,
      resolvedItems,
      openItems: reuseEqualArray(previousState?.openItems, openItems),
    };
  });

  function buildResolutionWrite(item: Flag, resolution: Omit<Resolution, "id">): OutboxWrite {
    const id = services.generateUuid();
    return buildWrite(resolutionEntity, {
      ...resolution,
      id,
      queueItemId: item.id,
      plate: item.plate,
    });
  }

  async function undoResolution(resolutionId: string, plate: string): Promise<void> {
    const isWithdrawn = await outbox.withdrawItem(resolutionId).catch(reportError);
    if (!isWithdrawn) {
      toasts.showToast({ tone: "warning", message: `Couldn't undo. ${plate} stays resolved.` });
    }
  }

  /** A new resolution replaces any of the same item that the server refused. */
  async function withdrawRefusedResolutions(item: Flag): Promise<void> {
    for (const { id, payload, refusalCode } of selectItems(
      outbox.getState().items,
      resolutionEntity,
    )) {
      if (payload.queueItemId === item.id && refusalCode !== null) await outbox.withdrawItem(id);
    }
  }

  async function resolveItem(item: Flag, outcome: OneTapOutcome): Promise<void> {
    const resolvedItem = store.getState().resolvedItems.find(({ id }) => id === item.id);
    if (resolvedItem?.resolvedBy === userId) return;
    if (resolvedItem) {
      return toasts.showToast(buildConflictToast(item.plate, resolvedItem.resolvedByName));
    }

    await withdrawRefusedResolutions(item);
    const write = buildResolutionWrite(item, { outcome, resolvedAt: clock.getTimestamp() });
    await outbox.enqueueWrites([write], { holdMs: UNDO_INTERVAL_MS });
    toasts.showToast({
      tone: "success",
      message: `${item.plate} marked as ${outcome}`,
      durationMs: UNDO_INTERVAL_MS,
      action: { label: "Undo", onPress: () => void undoResolution(write.payload.id, item.plate) },
    });
  }

  function buildChargeResolutions(notice: ChargeNotice, queueItemId?: string): OutboxWrite[] {
    const isCharged = ({ id, plate, zoneId }: Flag): boolean =>
      id === queueItemId
        ? foldPlate(plate) === foldPlate(notice.plate)
        : plate === notice.plate && zoneId === notice.zoneId;
    const resolution = {
      outcome: "charged",
      chargeId: notice.id,
      resolvedAt: notice.issuedAt,
    } as const;
    return store
      .getState()
      .openItems.filter(isCharged)
      .map((item) => buildResolutionWrite(item, resolution));
  }

  return { ...list, ...store, resolveItem, buildChargeResolutions };
}
