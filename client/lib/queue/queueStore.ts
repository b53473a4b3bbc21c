import { differenceBy, partition } from "es-toolkit";

import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { ServerList, ServerListActions, ServerListState } from "@/lib/cache/serverList";
import type { ChargeStore } from "@/lib/charges/chargeStore";
import type { Dependencies } from "@/lib/dependencies";
import { createDerivedStore, type ReadonlyStore, reuseEqualArray } from "@/lib/derivedStore";
import { enqueueWithUndo } from "@/lib/outbox/enqueueWithUndo";
import { buildWrite, selectItems } from "@/lib/outbox/outboxEntity";
import { DAY_MS } from "@shared/rules/time";
import { type Flag, flagSchema, listFlagsEndpoint, type QueueOutcome } from "@shared/schemas/queue";

import { applyOwnCharges } from "./chargedFlags";
import { applyPendingResolutions, buildConflictToast, resolutionEntity } from "./resolutionEntity";

/** The outcomes that need no charge. */
export type OneTapOutcome = Exclude<QueueOutcome, "charged">;

export interface QueueState extends Omit<ServerListState<Flag>, "items"> {
  openItems: Flag[];
  resolvedItems: Flag[];
}

/** The queue as the user sees it: the server's flags, with the user's resolutions and charges applied. */
export interface QueueStore extends ReadonlyStore<QueueState>, ServerListActions<Flag> {
  /** Stores the resolution now, offers Undo in a toast, and sends it when that offer ends. */
  resolveItem: (item: Flag, outcome: OneTapOutcome) => Promise<void>;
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
    Dependencies<"outbox" | "reportError" | "services" | "toasts"> & { charges: ChargeStore },
): Promise<QueueStore> {
  const { charges, clock, outbox, services, toasts, userId } = dependencies;
  const list = await openFlagList(dependencies);
  const store = createDerivedStore(
    [list, charges, outbox],
    (previousState?: QueueState): QueueState => {
      const { items, ...refreshState } = list.getState();
      const flags = applyOwnCharges(items, charges.getState().items, outbox.getState().items);
      const [openItems, resolvedItems] = partition(flags, (item) => item.status === "open");
      return {
        ...refreshState,
        resolvedItems: reuseEqualArray(previousState?.resolvedItems, resolvedItems),
        openItems: reuseEqualArray(previousState?.openItems, openItems),
      };
    },
  );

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
    const write = buildWrite(resolutionEntity, {
      id: services.generateUuid(),
      queueItemId: item.id,
      plate: item.plate,
      outcome,
      resolvedAt: clock.getTimestamp(),
    });
    await enqueueWithUndo(dependencies, [write], {
      message: `${item.plate} marked as ${outcome}`,
      failureMessage: `Couldn't undo. ${item.plate} stays resolved.`,
    });
  }

  return { ...list, ...store, resolveItem };
}
