import { compact } from "es-toolkit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { ReadonlyStore } from "@/lib/derivedStore";
import { readValuesByPrefix, serializeValue } from "@/lib/storage/storedValue";
import { removeUserPrefix } from "@/lib/storage/userStorage";
import type { KeyValueStorage, StorageEntry } from "@/services/storage";

import type { BatchEntity } from "./batchQueue";
import type { OutboxEntity, OutboxItem, OutboxPayload, OutboxWrite } from "./outboxEntity";

const KEY_PREFIX = "outbox:";

const storedItemSchema = z.object({
  entity: z.string(),
  payload: z.custom<OutboxPayload>(),
  id: z.string(),
  sequence: z.int(),
  createdAt: z.string(),
  attempts: z.int(),
  lastError: z.string().nullable(),
  refusalCode: z.string().nullable(),
});

export interface OutboxItemState {
  /** Oldest first. */
  items: OutboxItem[];
  /** Stored items that could not be parsed. They stay in storage, and are reported to the user. */
  unreadableItemCount: number;
}

/** The outbox's items: one storage key each, mirrored in memory for the screens. */
interface OutboxStore extends ReadonlyStore<OutboxItemState> {
  findItem: (id: string | undefined) => OutboxItem | undefined;
  addItems: (
    writes: OutboxWrite[],
    createdAt: string,
    relatedEntries: StorageEntry[],
  ) => Promise<void>;
  updateItem: (item: OutboxItem) => Promise<void>;
  removeItem: (id: string) => Promise<void>;
}

/** Whether the phone holds outbox items or batch records of any user. */
export async function hasStoredWrites(
  deviceStorage: KeyValueStorage,
  batchEntities: BatchEntity[],
): Promise<boolean> {
  const prefixes = [KEY_PREFIX, ...batchEntities.map(({ name }) => `${name}:`)];
  const keys = await deviceStorage.listKeys();
  return keys.some((key) => prefixes.some((prefix) => removeUserPrefix(key).startsWith(prefix)));
}

function toStorageEntry(item: OutboxItem): StorageEntry {
  return [KEY_PREFIX + item.id, serializeValue({ ...item, entity: item.entity.name })];
}

export async function createOutboxStore(
  storage: KeyValueStorage,
  entities: OutboxEntity[],
): Promise<OutboxStore> {
  // The payload is validated and not converted, because any change would alter its replay hash.
  const itemSchema = storedItemSchema.transform((item): OutboxItem | null => {
    const entity = entities.find(({ name }) => name === item.entity);
    return entity?.payloadSchema.safeParse(item.payload).success ? { ...item, entity } : null;
  });
  const storedItems = [...(await readValuesByPrefix(storage, KEY_PREFIX, itemSchema)).values()];
  const initialItems = compact(storedItems).sort(
    (first, second) => first.sequence - second.sequence,
  );
  const itemsById = new Map<string | undefined, OutboxItem>(
    initialItems.map((item) => [item.id, item]),
  );
  const { setState, ...store } = createStore<OutboxItemState>(() => ({
    items: initialItems,
    unreadableItemCount: storedItems.length - initialItems.length,
  }));
  let lastSequence = initialItems.at(-1)?.sequence ?? 0;

  const publishItems = (): void => setState({ items: [...itemsById.values()] });
  const isNew = (item: OutboxItem): boolean => !itemsById.has(item.id);

  /** Throws unless the item can be read back after a restart. */
  function buildItem({ entity, payload }: OutboxWrite, createdAt: string): OutboxItem {
    if (!entities.includes(entity)) throw new Error(`entities does not include ${entity.name}`);
    return {
      entity,
      payload: entity.payloadSchema.parse(payload),
      id: payload.id,
      sequence: ++lastSequence,
      createdAt,
      attempts: 0,
      lastError: null,
      refusalCode: null,
    };
  }

  return {
    ...store,
    findItem: (id) => itemsById.get(id),

    addItems: async (writes, createdAt, relatedEntries) => {
      const items = writes.map((write) => buildItem(write, createdAt));
      try {
        await storage.writeEntries([...items.filter(isNew).map(toStorageEntry), ...relatedEntries]);
      } catch (error) {
        // iOS can store part of a failed write, which the next start would then send.
        await storage.removeKeys(items.filter(isNew).map(({ id }) => KEY_PREFIX + id));
        throw error;
      }
      for (const item of items.filter(isNew)) itemsById.set(item.id, item);
      publishItems();
    },

    updateItem: (item) => {
      itemsById.set(item.id, item);
      publishItems();
      return storage.writeEntries([toStorageEntry(item)]);
    },

    removeItem: async (id) => {
      await storage.removeKeys([KEY_PREFIX + id]);
      itemsById.delete(id);
      publishItems();
    },
  };
}
