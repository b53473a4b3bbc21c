import { fetchAllPages } from "@/lib/api/fetchAllPages";
import type { SessionCore } from "@/lib/session/sessionCore";
import { listQueueItemsEndpoint, type QueueItem, queueItemSchema } from "@shared/schemas/queue";

import { createSyncedList, type SyncedList } from "./syncedList";

export type QueueStore = SyncedList<QueueItem>;

export function createQueueStore(core: SessionCore): Promise<QueueStore> {
  return createSyncedList(core, {
    storageKey: "queue",
    itemSchema: queueItemSchema,
    maxStoredItemCount: 1000,
    fetchItems: () =>
      fetchAllPages((cursor) =>
        core.api.callEndpoint(listQueueItemsEndpoint, { query: { cursor } }),
      ),
  });
}
