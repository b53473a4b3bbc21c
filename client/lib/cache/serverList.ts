import { type QueryClient, QueryObserver, replaceEqualDeep } from "@tanstack/react-query";
import { delay, throttle, unionBy, uniqBy } from "es-toolkit";

import type { ServerClock } from "@/lib/api/serverClock";
import { coalesceRuns } from "@/lib/coalesceRuns";
import { createDerivedStore, type ReadonlyStore, reuseEqualArray } from "@/lib/derivedStore";
import type { Outbox } from "@/lib/outbox/outbox";
import type { OutboxItem } from "@/lib/outbox/outboxEntity";
import { openStoredList, type StoredListFormat } from "@/lib/storage/storedList";
import { createStoredValue } from "@/lib/storage/storedValue";
import type { KeyValueStorage } from "@/services/storage";
import { SECOND_MS } from "@shared/rules/time";
import type { Profile, User } from "@shared/schemas/accounts";
import { timestampSchema } from "@shared/schemas/common";

const WRITE_THROTTLE_MS = SECOND_MS;
/** The number of fetched items that are compared between two yields to the event loop. */
const ITEMS_PER_TASK = 250;
/** Further items are in memory only. */
const MAX_STORED_ITEM_COUNT = 2000;

interface ListData<Item> {
  items: Item[];
  /** The time of the last successful refresh, or null before the first. */
  refreshedAt: string | null;
}

interface ListChange<Item> {
  items: Item[];
  deletedIds: string[];
}

export interface ServerListState<Item> extends ListData<Item> {
  /** The error of the last refresh, or null if it succeeded. */
  refreshError: Error | null;
}

export interface ServerListActions<Item> {
  /** Returns the server's copy of a record, without the user's unsent writes. */
  findServerItem: (id: string) => Item | undefined;
  /** Resolves once the server's list is in storage. A failure keeps the items. */
  downloadItems: () => Promise<void>;
  /** True until the first download, if storage lacked some of the list. */
  needsDownload: () => boolean;
  /** Records that a sync found no change to the list. */
  markCurrent: () => void;
  /** `downloadItems` for a screen, which reads a failure from `refreshError`. Never rejects. */
  refreshItems: () => Promise<void>;
  /** Stores records that arrived over the socket, or in another response. */
  storeItems: (items: Item[], deletedIds?: string[]) => void;
  /** `storeItems` for the confirmation of an outbox item. Resolves once `item` is in storage. */
  persistItem: (item: Item) => Promise<void>;
}

/** A TanStack Query that is available offline. Its state includes the user's unsent writes. */
export type ServerList<Item> = ReadonlyStore<ServerListState<Item>> & ServerListActions<Item>;

interface ServerListOptions<Item>
  extends
    Omit<StoredListFormat<Item>, "getPartitionName">,
    Partial<Pick<StoredListFormat<Item>, "getPartitionName">> {
  /** The first part of the query's key, and of its storage keys. */
  name: string;
  fetchItems: (currentItems: Item[]) => Promise<Item[]>;
  /** Returns `items` as they will be once the outbox is sent. */
  applyPendingWrites?: (items: Item[], outboxItems: OutboxItem[], user: User) => Item[];
  /** Returns the newer of two copies of a record, which can arrive in either order. */
  mergeCopies?: (currentItem: Item, receivedItem: Item) => Item;
  /** Keeps a record that the server no longer lists. */
  isRetained?: (item: Item) => boolean;
}

export type OpenServerList = <Item extends { id: string }>(
  options: ServerListOptions<Item>,
) => Promise<ServerList<Item>>;

interface ServerListDependencies {
  queryClient: QueryClient;
  storage: KeyValueStorage;
  outbox: Outbox;
  profile: ReadonlyStore<Profile>;
  clock: ServerClock;
  onClose: (cleanUp: () => void) => void;
  reportError: (error: unknown) => void;
}

const getId = ({ id }: { id: string }): string => id;

function indexItems<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export async function openServerList<Item extends { id: string }>(
  { queryClient, storage, outbox, profile, clock, onClose, reportError }: ServerListDependencies,
  options: ServerListOptions<Item>,
): Promise<ServerList<Item>> {
  const { name, fetchItems, applyPendingWrites, mergeCopies, isRetained = () => false } = options;
  const storedRefreshTime = createStoredValue(storage, `refreshedAt:${name}`, timestampSchema);
  const storedList = await openStoredList<Item>(storage, `list:${name}:`, {
    getPartitionName: ({ id }) => id.slice(0, 1),
    ...options,
  });
  // Without a refresh time the list is downloaded again. Its readable items serve until then.
  if (storedList.hasUnreadableItems) await storedRefreshTime.removeValue().catch(reportError);
  let storedRefreshedAt = await storedRefreshTime.readValue();
  let isIncomplete =
    storedRefreshedAt === null || storedList.initialItems.length >= MAX_STORED_ITEM_COUNT;
  let changesDuringFetch: ListChange<Item>[] = [];

  const queryKey = [name, "list"];
  const initialData = {
    items: uniqBy(storedList.initialItems, getId),
    refreshedAt: storedRefreshedAt,
  };
  const observer = new QueryObserver(queryClient, {
    queryKey,
    queryFn: fetchData,
    initialData,
    staleTime: Infinity,
    // TanStack Query shares array elements by index, and these are shared by id.
    structuralSharing: false,
  });
  const getData = (): ListData<Item> => observer.getCurrentResult().data ?? initialData;

  async function fetchData(): Promise<ListData<Item>> {
    changesDuringFetch = [];
    const fetchedItems = await fetchItems(getData().items);
    const itemsById = indexItems(getData().items);
    const items: Item[] = [];
    for (const item of fetchedItems) {
      items.push(replaceEqualDeep(itemsById.get(item.id), item));
      if (items.length % ITEMS_PER_TASK === 0) await delay(0);
    }
    return {
      items: unionBy(items, getData().items.filter(isRetained), getId),
      refreshedAt: clock.getTimestamp(),
    };
  }

  function applyChanges(changes: ListChange<Item>[]): void {
    // Reversed twice, so that a new record goes first and is within MAX_STORED_ITEM_COUNT.
    const itemsById = indexItems([...getData().items].reverse());
    for (const { items, deletedIds } of changes) {
      for (const id of deletedIds) itemsById.delete(id);
      for (const item of items) {
        const currentItem = itemsById.get(item.id);
        const newerItem = currentItem && mergeCopies ? mergeCopies(currentItem, item) : item;
        itemsById.set(item.id, replaceEqualDeep(currentItem, newerItem));
      }
    }
    queryClient.setQueryData(queryKey, { ...getData(), items: [...itemsById.values()].reverse() });
  }

  function storeItems(items: Item[], deletedIds: string[] = []): void {
    if (observer.getCurrentResult().isFetching) changesDuringFetch.push({ items, deletedIds });
    applyChanges([{ items, deletedIds }]);
  }

  const writeData = coalesceRuns(async () => {
    const { items, refreshedAt } = getData();
    await storedList.writeItems(items.slice(0, MAX_STORED_ITEM_COUNT));
    if (refreshedAt === null || refreshedAt === storedRefreshedAt) return;
    await storedRefreshTime.writeValue(refreshedAt);
    storedRefreshedAt = refreshedAt;
  });
  const scheduleWrite = throttle(() => void writeData().catch(reportError), WRITE_THROTTLE_MS);
  onClose(scheduleWrite.flush);

  observer.subscribe(({ isFetching }) => {
    // The response that has just replaced the list can be older than these changes.
    if (!isFetching && changesDuringFetch.length > 0) applyChanges(changesDuringFetch.splice(0));
    scheduleWrite();
  });

  function deriveState(previousState?: ServerListState<Item>): ServerListState<Item> {
    const { items, refreshedAt } = getData();
    const visibleItems =
      applyPendingWrites?.(items, outbox.getState().items, profile.getState().user) ?? items;
    return {
      items: reuseEqualArray(previousState?.items, visibleItems),
      refreshedAt,
      refreshError: observer.getCurrentResult().error,
    };
  }

  const downloadItems = coalesceRuns(async () => {
    await observer.refetch({ throwOnError: true });
    isIncomplete = false;
    await writeData();
  });

  return {
    ...createDerivedStore([observer, outbox, profile], deriveState),
    findServerItem: (id) => getData().items.find((item) => item.id === id),
    storeItems,
    persistItem: (item) => {
      storeItems([item]);
      return writeData();
    },
    downloadItems,
    needsDownload: () => isIncomplete,
    markCurrent: () => {
      queryClient.setQueryData(queryKey, { ...getData(), refreshedAt: clock.getTimestamp() });
    },
    refreshItems: () => downloadItems().catch(reportError),
  };
}
