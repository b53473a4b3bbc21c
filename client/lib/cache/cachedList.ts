import pLimit from "p-limit";
import { z } from "zod";

import { deserializeValue, serializeValue } from "@/lib/storage/storedValue";
import type { UserStorage } from "@/lib/storage/userStorage";

import { type ChangeBatch, fetchChangeBatch, type FetchChangePage } from "./changeBatch";
import { createChunkedStorage } from "./chunkedStorage";
import { createShardStore, type ShardLayout, UnreadableShardError } from "./shardStore";

/** The zones for which a list is complete, and the time at which it was current. */
const coverageSchema = z.object({ zoneIds: z.array(z.string()), syncedAt: z.string() });
export type Coverage = z.infer<typeof coverageSchema>;

const listStateSchema = z.object({
  cursor: z.string().optional(),
  /** Counts the complete downloads that have started. */
  generation: z.int(),
  /** True until the last page of a complete download. The older records serve meanwhile. */
  isResetting: z.boolean(),
  coverage: coverageSchema.nullable(),
});
type ListState = z.infer<typeof listStateSchema>;

const STATE_NAME = "state";
const EMPTY_STATE: ListState = { generation: 0, isResetting: false, coverage: null };

/** The phone's copy of one of the server's five cached lists. */
export interface CachedList<Item> {
  /** Null until the first download is complete, and after `clearList`. */
  getCoverage: () => Coverage | null;
  listShardKeys: () => string[];
  readShard: (shardKey: string) => Promise<Item[]>;
  /** Downloads the changes since the stored cursor, and then records the new coverage. */
  refreshList: (buildCoverage: () => Coverage) => Promise<void>;
  clearList: () => Promise<void>;
}

interface CachedListOptions<Item> extends ShardLayout<Item> {
  name: string;
  fetchPage: FetchChangePage<Item>;
}

export async function createCachedList<Item extends { id: string }>(
  { storage, reportError }: { storage: UserStorage; reportError: (error: unknown) => void },
  storedKeys: readonly string[],
  { name, fetchPage, ...layout }: CachedListOptions<Item>,
): Promise<CachedList<Item>> {
  // The state is stored beside the shards, so that one removal clears both. A removal of the state
  // alone would fail on a full iPhone, because it rewrites a file and frees no space.
  const listStorage = createChunkedStorage(storage, `cache:${name}:`, storedKeys);
  const shards = createShardStore(listStorage, layout);
  const runExclusively = pLimit(1);
  const storedState = deserializeValue(await listStorage.readText(STATE_NAME), listStateSchema);
  // Shards without a state have generation numbers that would be used again.
  if (!storedState) await shards.clearStorage();
  let state = storedState ?? EMPTY_STATE;

  async function saveState(changes: Partial<ListState>): Promise<void> {
    await listStorage.writeText(STATE_NAME, serializeValue({ ...state, ...changes }));
    state = { ...state, ...changes };
  }

  /** The cursor is stored last, so an interrupted batch is downloaded again. */
  async function saveBatch(batch: ChangeBatch<Item>, coverage: Coverage): Promise<void> {
    const { itemsById, cursor, hasMore, isReset } = batch;
    if (isReset) {
      await saveState({ cursor: undefined, generation: state.generation + 1, isResetting: true });
    }
    const removesOlderGenerations = state.isResetting && !hasMore;
    if (itemsById.size > 0 || removesOlderGenerations) {
      await shards.applyChanges({
        itemsById,
        generation: state.generation,
        removesOlderGenerations,
      });
    }
    await saveState(hasMore ? { cursor } : { cursor, isResetting: false, coverage });
  }

  async function downloadChanges(buildCoverage: () => Coverage): Promise<void> {
    const { cursor } = state;
    const batch = await fetchChangeBatch(fetchPage, cursor);
    const isSaved = await runExclusively(async () => {
      const wasCleared = state.cursor !== cursor;
      if (!wasCleared) await saveBatch(batch, buildCoverage());
      return !wasCleared;
    });
    if (batch.failure) throw batch.failure.error;
    if (isSaved && batch.hasMore) return downloadChanges(buildCoverage);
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

  return {
    getCoverage: () => state.coverage,
    listShardKeys: shards.listShardKeys,
    readShard: (shardKey) =>
      shards.readShard(shardKey).catch(async (error: unknown) => {
        await clearUnreadableList(error);
        return [];
      }),
    refreshList: (buildCoverage) => downloadChanges(buildCoverage).catch(clearUnreadableList),
    clearList,
  };
}
