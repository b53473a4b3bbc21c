import { unionBy } from "es-toolkit";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { coalesceRuns } from "@/lib/coalesceRuns";
import type { SessionCore } from "@/lib/session/sessionCore";
import { createStoredValue } from "@/lib/storage/storedValue";
import { timestampSchema } from "@shared/schemas/common";

export interface SyncedListState<Item> {
  items: Item[];
  /** The time of the last successful refresh, or null before the first. */
  refreshedAt: string | null;
  /** The error of the last refresh, or null if it succeeded. */
  refreshError: unknown;
}

/** A short list of server records that is available offline. It holds no pending writes. */
export interface SyncedList<Item> extends StoreApi<SyncedListState<Item>> {
  /** Never rejects: a failure sets `refreshError` and keeps the items. */
  refreshItems: () => Promise<void>;
  /** Adds or replaces records that the server confirmed or pushed. */
  upsertItems: (items: Item[]) => Promise<void>;
}

interface SyncedListOptions<Item> {
  storageKey: string;
  itemSchema: z.ZodType<Item>;
  /** Keeps the stored value under 1 MB. Further items are in memory only. */
  maxStoredItemCount: number;
  fetchItems: () => Promise<Item[]>;
}

/** Creates a list that loads from storage and refreshes with every sync of the session. */
export async function createSyncedList<Item extends { id: string }>(
  core: Pick<SessionCore, "storage" | "clock" | "onSync" | "reportError">,
  { storageKey, itemSchema, maxStoredItemCount, fetchItems }: SyncedListOptions<Item>,
): Promise<SyncedList<Item>> {
  const storedList = createStoredValue(
    core.storage,
    storageKey,
    z.object({ items: z.array(itemSchema), refreshedAt: timestampSchema.nullable() }),
  );
  const initialList = (await storedList.readValue()) ?? { items: [], refreshedAt: null };
  const store = createStore<SyncedListState<Item>>(() => ({ ...initialList, refreshError: null }));
  const refreshItems = coalesceRuns(downloadItems);

  // A response that was already on its way must not undo these newer records.
  let itemsUpsertedDuringRefresh: Item[] = [];

  function mergeItems(newerItems: Item[], olderItems: Item[]): Item[] {
    return unionBy(newerItems, olderItems, (item) => item.id);
  }

  async function saveState(changes: Partial<SyncedListState<Item>>): Promise<void> {
    store.setState(changes);
    const { items, refreshedAt } = store.getState();
    await storedList
      .writeValue({ items: items.slice(0, maxStoredItemCount), refreshedAt })
      .catch(core.reportError);
  }

  async function downloadItems(): Promise<void> {
    itemsUpsertedDuringRefresh = [];
    try {
      const fetchedItems = await fetchItems();
      await saveState({
        items: mergeItems(itemsUpsertedDuringRefresh, fetchedItems),
        refreshedAt: core.clock.getTimestamp(),
        refreshError: null,
      });
    } catch (refreshError) {
      store.setState({ refreshError });
    }
  }

  function upsertItems(items: Item[]): Promise<void> {
    itemsUpsertedDuringRefresh = mergeItems(items, itemsUpsertedDuringRefresh);
    return saveState({ items: mergeItems(items, store.getState().items) });
  }

  core.onSync(refreshItems);
  return { ...store, refreshItems, upsertItems };
}
