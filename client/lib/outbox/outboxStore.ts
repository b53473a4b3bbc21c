import { createStore, type StoreApi } from "zustand/vanilla";

import { deserializeValue, serializeValue } from "@/lib/storage/storedValue";
import type { KeyValueStorage, StorageEntry } from "@/services/storage";

import { getGroupId, type OutboxItem, outboxItemSchema, type OutboxWrite } from "./outboxItem";

const KEY_PREFIX = "outbox:";

export interface OutboxState {
  /** Oldest first. */
  items: OutboxItem[];
  /** Stored items that could not be parsed. They stay in storage, and are reported to the user. */
  unreadableItemCount: number;
}

/** The outbox's items: one storage key each, mirrored in memory for the screens. */
interface OutboxStore extends StoreApi<OutboxState> {
  addItems: (
    writes: OutboxWrite[],
    createdAt: string,
    relatedEntries: StorageEntry[],
  ) => Promise<void>;
  updateItem: (item: OutboxItem) => Promise<void>;
  removeItem: (id: string) => Promise<void>;
}

export function selectPendingItemCount({ items, unreadableItemCount }: OutboxState): number {
  return new Set(items.map(getGroupId)).size + unreadableItemCount;
}

/** Whether the phone holds outbox items of any user. */
export async function hasStoredOutboxItems(deviceStorage: KeyValueStorage): Promise<boolean> {
  return (await deviceStorage.listKeys()).some((key) => key.includes(`:${KEY_PREFIX}`));
}

function toStorageEntry(item: OutboxItem): StorageEntry {
  return [KEY_PREFIX + item.id, serializeValue(item)];
}

async function readOutboxState(storage: KeyValueStorage): Promise<OutboxState> {
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const items = (await storage.readValues(keys))
    .map((text) => deserializeValue(text, outboxItemSchema))
    .filter((item) => item !== null)
    .sort((first, second) => first.sequence - second.sequence);
  return { items, unreadableItemCount: keys.length - items.length };
}

export async function createOutboxStore(storage: KeyValueStorage): Promise<OutboxStore> {
  const initialState = await readOutboxState(storage);
  const store = createStore(() => initialState);
  let lastSequence = initialState.items.at(-1)?.sequence ?? 0;

  const isNew = (item: OutboxItem): boolean =>
    !store.getState().items.some(({ id }) => id === item.id);

  async function writeNewItems(items: OutboxItem[], relatedEntries: StorageEntry[]): Promise<void> {
    try {
      await storage.writeEntries([...items.filter(isNew).map(toStorageEntry), ...relatedEntries]);
    } catch (error) {
      // iOS can store part of a failed write, which the next start would then send.
      await storage.removeKeys(items.filter(isNew).map(({ id }) => KEY_PREFIX + id));
      throw error;
    }
  }

  return {
    ...store,

    addItems: async (writes, createdAt, relatedEntries) => {
      // Parsing now guarantees that the item can be read back after a restart.
      const newItems = writes.map((write) =>
        outboxItemSchema.parse({
          ...write,
          id: write.payload.id,
          sequence: ++lastSequence,
          createdAt,
          attempts: 0,
          lastError: null,
          refusalCode: null,
        }),
      );
      await writeNewItems(newItems, relatedEntries);
      store.setState(({ items }) => ({ items: [...items, ...newItems.filter(isNew)] }));
    },

    updateItem: (updatedItem) => {
      store.setState(({ items }) => ({
        items: items.map((item) => (item.id === updatedItem.id ? updatedItem : item)),
      }));
      return storage.writeEntries([toStorageEntry(updatedItem)]);
    },

    removeItem: async (id) => {
      await storage.removeKeys([KEY_PREFIX + id]);
      store.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
    },
  };
}
