import pLimit from "p-limit";
import { z } from "zod";

import type { ServerClock } from "@/lib/api/serverClock";
import { deserializeValue, serializeValue } from "@/lib/storage/storedValue";
import type { UserStorage } from "@/lib/storage/userStorage";
import type { Services } from "@/services";
import { toTimestamp } from "@shared/rules/time";

import { type ChangeBatch, fetchChangeBatch, type FetchChangePage } from "./changeBatch";
import { type CachedItem, openChangeOverlay, type RecordChanges } from "./changeOverlay";
import { createChunkedStorage } from "./chunkedStorage";
import { createShardStore, type ShardLayout, UnreadableShardError } from "./shardStore";

/** Above this, a pull moves the overlay's records into the shards. */
export const MAX_OVERLAY_ENTRY_COUNT = 500;
const MAX_READ_TASK_MS = 16;

const completenessSchema = z.object({
  /** The zones for which the list has every record. Null is all of the operator's. */
  zoneIds: z.array(z.string()).nullable(),
  /** The last time at which the list was known to be current. */
  syncedAt: z.string(),
});
export type Completeness = z.infer<typeof completenessSchema>;

const listStateSchema = z.object({
  cursor: z.string().optional(),
  /** Whether `cursor` is that of a next page. */
  hasMore: z.boolean(),
  /** Counts the complete downloads that have started. */
  generation: z.int(),
  /** True until the last page of a complete download. The older records serve meanwhile. */
  isResetting: z.boolean(),
  /** The `recordFormat` with which the last complete download started. */
  recordFormat: z.string().optional(),
  completeness: completenessSchema.nullable(),
});
type ListState = z.infer<typeof listStateSchema>;

const STATE_NAME = "state";
const STATE_MIGRATIONS = [
  (state: { coverage: unknown }) => ({ ...state, hasMore: false, completeness: state.coverage }),
];
const EMPTY_STATE: ListState = {
  hasMore: false,
  generation: 0,
  isResetting: false,
  completeness: null,
};

/** The phone's copy of one of the server's five cached lists. */
export interface CachedList<Item> {
  /** Null until the first download is complete, and after `clearList`. */
  getCompleteness: () => Completeness | null;
  /** Whether the shards can hold records that an earlier version of the app stored. */
  isOutdated: () => boolean;
  /** Whether the list needs a pull even if it has not changed on the server. */
  needsPull: () => boolean;
  /** Without a `shardKey`, returns every record, and yields to the interface between shards. */
  readItems: (shardKey?: string) => Promise<Item[]>;
  /** Downloads the changes since the stored cursor. Calls must not overlap. */
  pullList: () => Promise<void>;
  /** Records that the server had no change to the list at the monotonic time `currentAtMs`. */
  markCurrent: (currentAtMs: number) => Promise<void>;
  /** Applies pushed or live records in memory, and leaves the cursor as it is. */
  storeChanges: (changes: RecordChanges<Item>) => void;
  persistChanges: () => Promise<void>;
  clearList: () => Promise<void>;
}

export interface CachedListSource<Item> extends ShardLayout<Item> {
  fetchPage: FetchChangePage<Item>;
}

interface CachedListOptions<Item> extends CachedListSource<Item> {
  name: string;
  /** Identifies the record schema. When it changes, the list is downloaded again. */
  recordFormat: string;
  /** Until that download ends, these values replace the fields that an older record lacks. */
  addedFields: object;
}

interface CachedListDependencies {
  storage: UserStorage;
  clock: Pick<ServerClock, "getEpochMs">;
  services: Pick<Services, "deviceClock">;
  reportError: (error: unknown) => void;
}

export async function createCachedList<Item extends CachedItem>(
  { storage, clock, services: { deviceClock }, reportError }: CachedListDependencies,
  storedKeys: readonly string[],
  { name, fetchPage, recordFormat, addedFields, ...layout }: CachedListOptions<Item>,
): Promise<CachedList<Item>> {
  // The state is stored beside the shards, so that one removal clears both. A removal of the state
  // alone would fail on a full iPhone, because it rewrites a file and frees no space.
  const listStorage = createChunkedStorage(storage, `cache:${name}:`, storedKeys);
  const stateText = await listStorage.readText(STATE_NAME);
  const storedState = deserializeValue(stateText, listStateSchema, STATE_MIGRATIONS);
  let state = storedState ?? EMPTY_STATE;

  const isOutdated = (): boolean => state.recordFormat !== recordFormat || state.isResetting;
  const upgradeItem = (item: Item): Item => ({ ...addedFields, ...item });
  const shards = createShardStore(listStorage, layout, (items) =>
    isOutdated() ? items.map(upgradeItem) : items,
  );
  const overlay = await openChangeOverlay(listStorage, { ...layout, upgradeItem });
  const runExclusively = pLimit(1);
  // Shards without a state have generation numbers that would be used again.
  if (!storedState && shards.listShardKeys().length > 0) await shards.clearStorage();

  async function saveState(changes: Partial<ListState>): Promise<void> {
    const newState = { ...state, ...changes };
    await listStorage.writeText(STATE_NAME, serializeValue(newState, STATE_MIGRATIONS));
    state = newState;
  }

  function getTimestampAt(monotonicMs: number): string {
    return toTimestamp(clock.getEpochMs() - (deviceClock.getMonotonicMs() - monotonicMs));
  }

  /** The cursor is stored last, so an interrupted batch is downloaded again. */
  async function saveBatch(batch: ChangeBatch<Item>, requestedAtMs: number): Promise<void> {
    const { itemsById, cursor, hasMore, isReset, scopeZoneIds } = batch;
    if (isReset) {
      const generation = state.generation + 1;
      await saveState({ cursor: undefined, generation, isResetting: true, recordFormat });
    }
    const removesOlderGenerations = state.isResetting && !hasMore;
    if (itemsById.size > 0 || removesOlderGenerations) {
      await shards.applyChanges({
        itemsById,
        generation: state.generation,
        removesOlderGenerations,
      });
    }
    const completeness = { zoneIds: scopeZoneIds, syncedAt: getTimestampAt(requestedAtMs) };
    await saveState(
      hasMore ? { cursor, hasMore } : { cursor, hasMore, isResetting: false, completeness },
    );
  }

  async function downloadPages(requestedAtMs: number): Promise<void> {
    const { cursor } = state;
    const isCursorUsable = state.recordFormat === recordFormat;
    const batch = await fetchChangeBatch(fetchPage, isCursorUsable ? cursor : undefined);
    const isSaved = await runExclusively(async () => {
      const wasCleared = state.cursor !== cursor;
      if (!wasCleared) await saveBatch(batch, requestedAtMs);
      return !wasCleared;
    });
    if (batch.failure) throw batch.failure.error;
    if (isSaved && batch.hasMore) return downloadPages(requestedAtMs);
  }

  async function pullList(): Promise<void> {
    // The remaining pages of an interrupted pull can lack changes that were made since it began.
    if (state.hasMore) await downloadPages(deviceClock.getMonotonicMs());
    const requestedAtMs = deviceClock.getMonotonicMs();
    await downloadPages(requestedAtMs);
    if (state.completeness) await overlay.removeEntriesBefore(requestedAtMs);
  }

  function markCurrent(currentAtMs: number): Promise<void> {
    return runExclusively(async () => {
      if (!state.completeness) return;
      await saveState({
        completeness: { ...state.completeness, syncedAt: getTimestampAt(currentAtMs) },
      });
      await overlay.removeEntriesBefore(currentAtMs);
    });
  }

  function clearList(): Promise<void> {
    return runExclusively(async () => {
      state = EMPTY_STATE;
      await shards.clearStorage();
    });
  }

  /** Without one of its shards the list would give wrong verdicts, so it is downloaded again. */
  async function clearUnreadableList(error: unknown): Promise<void> {
    if (!(error instanceof UnreadableShardError)) throw error;
    reportError(error);
    await clearList();
  }

  async function readAllShards(): Promise<Item[]> {
    const shardItems: Item[][] = [];
    let taskStartMs = deviceClock.getMonotonicMs();
    for (const shardKey of shards.listShardKeys()) {
      if (deviceClock.getMonotonicMs() - taskStartMs > MAX_READ_TASK_MS) {
        // A timer, unlike a resolved promise, lets touches and rendering run.
        await new Promise<void>((resolve) => deviceClock.startTimer(resolve, 0));
        taskStartMs = deviceClock.getMonotonicMs();
      }
      shardItems.push(await shards.readShard(shardKey));
    }
    return shardItems.flat();
  }

  async function readItems(shardKey?: string): Promise<Item[]> {
    const { cursor } = state;
    try {
      const items = await (shardKey === undefined ? readAllShards() : shards.readShard(shardKey));
      // A pull that ended meanwhile has moved records from the overlay to shards that were read.
      return state.cursor === cursor ? overlay.applyEntries(items, shardKey) : readItems(shardKey);
    } catch (error) {
      await clearUnreadableList(error);
      return overlay.applyEntries([], shardKey);
    }
  }

  return {
    getCompleteness: () => state.completeness,
    isOutdated,
    needsPull: () =>
      isOutdated() || state.hasMore || overlay.countEntries() > MAX_OVERLAY_ENTRY_COUNT,
    readItems,
    pullList: () => pullList().catch(clearUnreadableList),
    markCurrent,
    storeChanges: overlay.addChanges,
    persistChanges: overlay.saveEntries,
    clearList,
  };
}
