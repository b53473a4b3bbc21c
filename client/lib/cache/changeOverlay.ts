import { z } from "zod";

import { coalesceRuns } from "@/lib/coalesceRuns";
import { deserializeValue, serializeValue } from "@/lib/storage/storedValue";

import type { ChunkedStorage } from "./chunkedStorage";

const STORAGE_NAME = "overlay";

export interface CachedItem {
  id: string;
  version?: number;
}

export interface RecordChanges<Item> {
  items: Item[];
  deletedIds: string[];
  /** A monotonic time at which they were current: a push's arrival, or the start of a request. */
  currentAtMs: number;
}

interface OverlayEntry<Item> {
  /** Null for a deleted record. */
  item: Item | null;
  currentAtMs: number;
}

/**
 * The records that were pushed or checked live since a list's last sync. They stay outside its
 * shards, so a change costs one small write, and the next sync corrects any that arrived late.
 */
interface ChangeOverlay<Item> {
  countEntries: () => number;
  /** Takes effect at once, and ignores a change that is older than the entry for its record. */
  addChanges: (changes: RecordChanges<Item>) => void;
  /** Applies the entries to the items of the shard `shardKey`, or of all shards. */
  applyEntries: (shardItems: Item[], shardKey?: string) => Item[];
  saveEntries: () => Promise<void>;
  removeEntriesBefore: (monotonicMs: number) => Promise<void>;
}

interface OverlayOptions<Item> {
  getShardKey: (item: Item) => string;
  upgradeItem: (item: Item) => Item;
}

function compareVersions(first: CachedItem, second: CachedItem): number {
  return (first.version ?? 0) - (second.version ?? 0);
}

function isOlderEntry(entry: OverlayEntry<CachedItem>, other: OverlayEntry<CachedItem>): boolean {
  const versionOrder = entry.item && other.item ? compareVersions(entry.item, other.item) : 0;
  return versionOrder === 0 ? entry.currentAtMs < other.currentAtMs : versionOrder < 0;
}

export async function openChangeOverlay<Item extends CachedItem>(
  storage: ChunkedStorage,
  { getShardKey, upgradeItem }: OverlayOptions<Item>,
): Promise<ChangeOverlay<Item>> {
  const storedSchema = z.custom<[id: string, item: Item | null][]>(Array.isArray);
  const storedItems = deserializeValue(await storage.readText(STORAGE_NAME), storedSchema) ?? [];
  const entries = new Map<string, OverlayEntry<Item>>(
    storedItems.map(([id, item]) => [
      id,
      { item: item && upgradeItem(item), currentAtMs: -Infinity },
    ]),
  );

  const saveEntries = coalesceRuns(() => {
    const items = Array.from(entries, ([id, { item }]) => [id, item]);
    return storage.writeText(STORAGE_NAME, serializeValue(items));
  });

  function addEntry(id: string, entry: OverlayEntry<Item>): void {
    const heldEntry = entries.get(id);
    if (!heldEntry || !isOlderEntry(entry, heldEntry)) entries.set(id, entry);
  }

  function applyEntries(shardItems: Item[], shardKey?: string): Item[] {
    if (entries.size === 0) return shardItems;

    const overlayItems = new Map<string, Item>();
    for (const [id, { item }] of entries) {
      if (item && (shardKey === undefined || getShardKey(item) === shardKey)) {
        overlayItems.set(id, item);
      }
    }
    const currentShardItems = shardItems.filter((shardItem) => {
      const entry = entries.get(shardItem.id);
      if (!entry) return true;
      const isNewer = entry.item !== null && compareVersions(shardItem, entry.item) > 0;
      if (isNewer) overlayItems.delete(shardItem.id);
      return isNewer;
    });
    return currentShardItems.concat([...overlayItems.values()]);
  }

  return {
    countEntries: () => entries.size,
    addChanges: ({ items, deletedIds, currentAtMs }) => {
      for (const id of deletedIds) addEntry(id, { item: null, currentAtMs });
      for (const item of items) addEntry(item.id, { item, currentAtMs });
    },
    applyEntries,
    saveEntries,
    removeEntriesBefore: async (monotonicMs) => {
      const oldEntries = [...entries].filter(([, entry]) => entry.currentAtMs < monotonicMs);
      for (const [id] of oldEntries) entries.delete(id);
      if (oldEntries.length > 0) await saveEntries();
    },
  };
}
