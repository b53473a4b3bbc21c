import { groupBy, isPlainObject, pick, union } from "es-toolkit";
import { z } from "zod";

import { deserializeValue, serializeValue } from "@/lib/storage/storedValue";

import type { ChunkedStorage } from "./chunkedStorage";

const ITEMS_PREFIX = "items:";
const INDEX_PREFIX = "index:";
const MAX_LOADED_SHARD_COUNT = 16;

/** The generation of each record in a shard, by id. It is far smaller than the records. */
type ShardIndex = Record<string, number>;

export class UnreadableShardError extends Error {}

export interface ShardLayout<Item> {
  getShardKey: (item: Item) => string;
  /** Such a record is dropped when its shard is next written. */
  isExpired?: (item: Item) => boolean;
}

interface ShardChanges<Item> {
  /** The new version of each changed record by id, or null for a removed record. */
  itemsById: Map<string, Item | null>;
  /** The number of the complete download that the records belong to. */
  generation: number;
  /** Removes the records that the download `generation` did not contain. */
  removesOlderGenerations: boolean;
}

interface ShardStore<Item> {
  listShardKeys: () => string[];
  readShard: (shardKey: string) => Promise<Item[]>;
  /** Writes one shard at a time. After an interruption, applying `changes` again is harmless. */
  applyChanges: (changes: ShardChanges<Item>) => Promise<void>;
  /** Removes the shards, and every other text in their storage. */
  clearStorage: () => Promise<void>;
}

export function createShardStore<Item extends { id: string }>(
  storage: ChunkedStorage,
  { getShardKey, isExpired = () => false }: ShardLayout<Item>,
  upgradeItems: (storedItems: Item[]) => Item[],
): ShardStore<Item> {
  // The API client validated each record, and doing so again would dominate a lookup.
  const itemsSchema = z.custom<Item[]>(Array.isArray);
  const indexSchema = z.custom<ShardIndex>(isPlainObject);
  const loadedShards = new Map<string, Promise<Item[]>>();

  async function readValue<Value>(name: string, schema: z.ZodType<Value>): Promise<Value | null> {
    const text = await storage.readText(name);
    const value = deserializeValue(text, schema);
    if (text !== "" && !value) {
      throw new UnreadableShardError(`Cannot read the cached value ${name}`);
    }
    return value;
  }

  async function readItems(shardKey: string): Promise<Item[]> {
    return upgradeItems((await readValue(ITEMS_PREFIX + shardKey, itemsSchema)) ?? []);
  }

  /** Consecutive checks in a zone share its payments, so recent shards stay in memory. */
  async function readShard(shardKey: string): Promise<Item[]> {
    if (loadedShards.size > MAX_LOADED_SHARD_COUNT) loadedShards.clear();
    const items = loadedShards.get(shardKey) ?? readItems(shardKey);
    loadedShards.set(shardKey, items);
    try {
      return await items;
    } catch (error) {
      loadedShards.delete(shardKey);
      throw error;
    }
  }

  function writeValue(name: string, value: Item[] | ShardIndex): Promise<void> {
    return storage.writeText(name, Object.keys(value).length === 0 ? "" : serializeValue(value));
  }

  async function updateShard(
    shardKey: string,
    newItems: Item[],
    { itemsById, generation, removesOlderGenerations }: ShardChanges<Item>,
  ): Promise<void> {
    const index = (await readValue(INDEX_PREFIX + shardKey, indexSchema)) ?? {};
    const isOutdated = (id: string): boolean =>
      itemsById.has(id) || (removesOlderGenerations && index[id] !== generation);
    if (newItems.length === 0 && !Object.keys(index).some(isOutdated)) return;

    const unchangedItems = (await readItems(shardKey)).filter((item) => !isOutdated(item.id));
    const items = [...unchangedItems, ...newItems].filter((item) => !isExpired(item));
    const itemIds = items.map((item) => item.id);
    for (const { id } of newItems) index[id] = generation;

    // A removal finds a record through the index, which must list it wherever these writes stop.
    await writeValue(INDEX_PREFIX + shardKey, index);
    await writeValue(ITEMS_PREFIX + shardKey, items);
    loadedShards.delete(shardKey);
    await writeValue(INDEX_PREFIX + shardKey, pick(index, itemIds));
  }

  function listShardKeys(): string[] {
    const indexNames = storage.listNames().filter((name) => name.startsWith(INDEX_PREFIX));
    return indexNames.map((name) => name.slice(INDEX_PREFIX.length));
  }

  return {
    listShardKeys,
    readShard,

    applyChanges: async (changes) => {
      const newItems = [...changes.itemsById.values()].filter((item) => item !== null);
      const newItemsByShard = groupBy(newItems, getShardKey);
      // A removed record, or the old version of one with a new plate, can be in any shard.
      for (const shardKey of union(Object.keys(newItemsByShard), listShardKeys())) {
        await updateShard(shardKey, newItemsByShard[shardKey] ?? [], changes);
      }
    },

    clearStorage: async () => {
      await storage.removeAllTexts();
      loadedShards.clear();
    },
  };
}
