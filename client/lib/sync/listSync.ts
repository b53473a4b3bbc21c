import { mapValues } from "es-toolkit";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { fetchFromCursor } from "@/lib/cache/changeBatch";
import { coalesceRuns } from "@/lib/coalesceRuns";
import type { Dependencies } from "@/lib/dependencies";
import type { ReadonlyStore } from "@/lib/derivedStore";
import { getRetryDelayMs } from "@/lib/outbox/retrySchedule";
import { createStoredValue } from "@/lib/storage/storedValue";
import {
  getChangedListsEndpoint,
  LIST_NAMES,
  type ListName,
  listNameSchema,
  type ListRecord,
  RECORD_SCHEMAS,
  type RecordListName,
} from "@shared/schemas/sync";

export interface ListHandler {
  /** Resolves once the phone has the list as it was at the call, or later. Calls never overlap. */
  pullList: () => Promise<unknown>;
  /** Whether the list needs a pull even if it has not changed on the server. */
  needsPull?: () => boolean;
  /** Reports that the list had not changed at the monotonic time `currentAtMs`. */
  markCurrent?: (currentAtMs: number) => Promise<void> | void;
}

export interface RecordListHandler<Item> extends ListHandler {
  storeRecords: (items: Item[], deletedIds: string[]) => Promise<unknown> | void;
}

type RecordListHandlers = { [Name in RecordListName]: RecordListHandler<ListRecord<Name>> };
export type ListHandlers = RecordListHandlers & Record<ListName, ListHandler>;

interface ListSyncState {
  isSyncing: boolean;
  /** The cause of a failed request that has not succeeded since, or null. */
  syncError: unknown;
}

/** Keeps every list equal to the server's. No method rejects: a failure is retried with backoff. */
export interface ListSync extends ReadonlyStore<ListSyncState> {
  /** Asks which lists have changed, and pulls those and any that are incomplete. */
  syncLists: () => Promise<void>;
  /** The same, except that a list whose last pull failed waits for its retry. */
  pollLists: () => Promise<void>;
  pullList: (name: ListName) => Promise<void>;
  /** Stores pushed records, or pulls their list if that fails. */
  storeRecords: (name: RecordListName, items: unknown[], deletedIds: string[]) => Promise<void>;
}

const progressSchema = z.object({
  /** Another version of the app reads other fields and lists, so it pulls everything. */
  appVersion: z.string(),
  cursor: z.string().optional(),
  /** The lists with a change before `cursor` that has not been pulled. */
  staleLists: z.array(listNameSchema),
});

export async function createListSync(
  {
    api,
    reportError,
    services,
    signal,
    storage,
  }: Dependencies<"api" | "reportError" | "services" | "signal" | "storage">,
  handlers: ListHandlers,
): Promise<ListSync> {
  const { deviceClock } = services;
  const { appVersion } = services.appLifecycle;
  const storedProgress = createStoredValue(storage, "syncProgress", progressSchema);
  const progress = await storedProgress.readValue();
  let cursor = progress?.appVersion === appVersion ? progress.cursor : undefined;
  const staleLists = new Set(progress?.staleLists);

  const { setState, ...store } = createStore<ListSyncState>(() => ({
    isSyncing: false,
    syncError: null,
  }));
  const errorsByRequest = new Map<ListName | "changes", unknown>();
  const pullFunctions = mapValues(handlers, (handler) => coalesceRuns(handler.pullList));
  /** The pull in progress that includes every reported change of a list. */
  const currentPulls = new Map<ListName, Promise<void>>();
  let runningSyncCount = 0;
  let failedAttemptCount = 0;
  let cancelRetry: (() => void) | undefined;
  signal.addEventListener("abort", () => cancelRetry?.());

  // An older cursor only repeats pulls, so a failed write loses nothing.
  const saveProgress = coalesceRuns(() =>
    storage
      .writeCacheEntries([
        storedProgress.buildEntry({ appVersion, cursor, staleLists: [...staleLists] }),
      ])
      .catch(reportError),
  );

  function updateRetry(): void {
    const [syncError = null] = errorsByRequest.values();
    setState({ syncError });
    if (errorsByRequest.size === 0 || signal.aborted) {
      cancelRetry?.();
      cancelRetry = undefined;
      failedAttemptCount = 0;
      return;
    }
    cancelRetry ??= deviceClock.startTimer(() => {
      cancelRetry = undefined;
      void runSync([]);
    }, getRetryDelayMs(++failedAttemptCount));
  }

  async function runRequest(
    name: ListName | "changes",
    request: Promise<unknown>,
  ): Promise<boolean> {
    try {
      await request;
      errorsByRequest.delete(name);
    } catch (error) {
      errorsByRequest.set(name, error);
      reportError(error);
    }
    updateRetry();
    return !errorsByRequest.has(name);
  }

  function markChanged(name: ListName): void {
    staleLists.add(name);
    currentPulls.delete(name);
  }

  function pullStaleList(name: ListName): Promise<void> {
    const currentPull = currentPulls.get(name);
    if (currentPull) return currentPull;

    const pull = runRequest(name, pullFunctions[name]()).then(async (isPulled) => {
      if (currentPulls.get(name) !== pull) return;
      currentPulls.delete(name);
      if (isPulled) staleLists.delete(name);
      await saveProgress();
    });
    currentPulls.set(name, pull);
    return pull;
  }

  function pullList(name: ListName): Promise<void> {
    markChanged(name);
    return pullStaleList(name);
  }

  const fetchChangedLists = coalesceRuns(async () => {
    const requestedAtMs = deviceClock.getMonotonicMs();
    const response = await fetchFromCursor(
      (requestCursor) =>
        api.callEndpoint(getChangedListsEndpoint, { query: { cursor: requestCursor } }),
      cursor,
    );
    cursor = response.cursor;
    for (const name of LIST_NAMES) {
      if (response.changedLists.includes(name)) markChanged(name);
      else if (handlers[name].needsPull?.()) staleLists.add(name);
    }
    const currentLists = LIST_NAMES.filter((name) => !staleLists.has(name));
    await Promise.all([
      saveProgress(),
      ...currentLists.map(async (name) => handlers[name].markCurrent?.(requestedAtMs)),
    ]).catch(reportError);
  });

  async function runSync(skippedLists: string[]): Promise<void> {
    setState({ isSyncing: ++runningSyncCount > 0 });
    if (await runRequest("changes", fetchChangedLists())) {
      await Promise.all(
        [...staleLists].filter((name) => !skippedLists.includes(name)).map(pullStaleList),
      );
    }
    setState({ isSyncing: --runningSyncCount > 0 });
  }

  async function storeRecords<Name extends RecordListName>(
    name: Name,
    items: unknown[],
    deletedIds: string[],
  ): Promise<void> {
    const recordHandlers: RecordListHandlers = handlers;
    const handler = recordHandlers[name];
    try {
      await handler.storeRecords(z.array(RECORD_SCHEMAS[name]).parse(items), deletedIds);
    } catch (error) {
      reportError(error);
      return pullList(name);
    }
    if (handler.needsPull?.() && !staleLists.has(name)) await pullList(name);
  }

  return {
    ...store,
    syncLists: () => runSync([]),
    pollLists: () => runSync([...errorsByRequest.keys()]),
    pullList,
    storeRecords,
  };
}
