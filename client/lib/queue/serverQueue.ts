import { differenceBy, isEqual } from "es-toolkit";

import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { SessionCore } from "@/lib/session/sessionCore";
import { createSyncedList, type SyncedList } from "@/lib/sync/syncedList";
import { listFlagsEndpoint, type Flag, flagSchema } from "@shared/schemas/queue";

/** The open items and those resolved today, as the server last reported them. */
export async function createServerQueue(core: SessionCore): Promise<SyncedList<Flag>> {
  function fetchItems(status: Flag["status"]): Promise<Flag[]> {
    return fetchAllPages((cursor) =>
      core.api.callEndpoint(listFlagsEndpoint, { query: { status, cursor } }),
    );
  }

  const list = await createSyncedList(core, {
    storageKey: "queue",
    itemSchema: flagSchema,
    maxStoredItemCount: 1000,
    fetchItems: async () => {
      // In this order, an item that is resolved between the requests is in both responses.
      const openItems = await fetchItems("open");
      const resolvedItems = await fetchItems("resolved");
      return [...differenceBy(openItems, resolvedItems, ({ id }) => id), ...resolvedItems];
    },
  });

  // Includes items that have left the list since, so that a delayed copy cannot bring one back.
  const knownIds = new Set(list.getState().items.map(({ id }) => id));
  list.subscribe(({ items }) => items.forEach(({ id }) => knownIds.add(id)));

  /** An open copy counts only if its item is unknown, or is still open and the operator edited it. */
  function isChange(item: Flag): boolean {
    if (item.status === "resolved" || !knownIds.has(item.id)) return true;
    const storedItem = list.getState().items.find(({ id }) => id === item.id);
    return storedItem?.status === "open" && !isEqual(storedItem, item);
  }

  return {
    ...list,
    upsertItems: async (items) => {
      const changedItems = items.filter(isChange);
      // One message can hold a flag and then its resolution, and the list keeps the first copy.
      if (changedItems.length > 0) await list.upsertItems(changedItems.reverse());
    },
  };
}
