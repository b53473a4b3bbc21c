import { groupBy } from "es-toolkit";
import { z } from "zod";

import { reuseEqualArray } from "@/lib/derivedStore";
import type { KeyValueStorage } from "@/services/storage";

import { type Migration, readValuesByPrefix, serializeValue } from "./storedValue";

export interface StoredListFormat<Item> {
  itemSchema: z.ZodType<Item>;
  /** Each converts one item. */
  migrations?: Migration[];
  /** Items with the same partition name share a storage key. */
  getPartitionName: (item: Item) => string;
}

interface StoredList<Item> {
  /** In no particular order, and without any item that was unreadable. */
  initialItems: Item[];
  hasUnreadableItems: boolean;
  /** Replaces the list, and writes only the partitions that changed. Calls must not overlap. */
  writeItems: (items: Item[]) => Promise<void>;
}

/** Stores a list under several keys, so that the cost of a change does not grow with the list. */
export async function openStoredList<Item>(
  storage: KeyValueStorage,
  keyPrefix: string,
  { itemSchema, migrations = [], getPartitionName }: StoredListFormat<Item>,
): Promise<StoredList<Item>> {
  const partitionSchema = z.array(itemSchema.nullable().catch(null));
  const partitionMigrations = migrations.map(
    (migrateItem) => (items: never[]) => items.map((item) => migrateItem(item)),
  );
  const storedPartitions = await readValuesByPrefix<(Item | null)[]>(
    storage,
    keyPrefix,
    partitionSchema,
    partitionMigrations,
  );

  async function writeItems(allItems: Item[]): Promise<void> {
    const partitions = groupBy(allItems, (item) => keyPrefix + getPartitionName(item));
    const changedPartitions = Object.entries(partitions).filter(([key, items]) => {
      const previousItems = storedPartitions.get(key) ?? [];
      return reuseEqualArray(previousItems, items) !== previousItems;
    });
    if (changedPartitions.length > 0) {
      await storage.writeEntries(
        changedPartitions.map(([key, items]) => [key, serializeValue(items, partitionMigrations)]),
      );
      for (const [key, items] of changedPartitions) storedPartitions.set(key, items);
    }

    const emptyKeys = [...storedPartitions.keys()].filter((key) => !(key in partitions));
    if (emptyKeys.length > 0) await storage.removeKeys(emptyKeys);
    for (const key of emptyKeys) storedPartitions.delete(key);
  }

  const storedItems = [...storedPartitions.values()].flatMap((items) => items ?? [null]);
  const initialItems = storedItems.filter((item) => item !== null);
  return { initialItems, hasUnreadableItems: storedItems.includes(null), writeItems };
}
