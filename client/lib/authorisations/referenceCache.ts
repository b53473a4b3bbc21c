import { isEqual } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { CachedList, Coverage } from "@/lib/cache/cachedList";
import { coalesceRuns } from "@/lib/coalesceRuns";
import type { Dependencies } from "@/lib/dependencies";
import { toTimestamp } from "@shared/rules/time";
import type { AuthorisationRecords } from "@shared/schemas/authorisations";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

import {
  type CachedRecords,
  findCachedRecords,
  getAuthorisationLists,
  getCommonCoverage,
  listCachedRecords,
  type PlateQuery,
} from "./cachedRecords";
import { openReferenceLists, SINGLE_SHARD_KEY } from "./referenceLists";

/** A TanStack Query whose key starts with this is refetched whenever the cache changes. */
export const CACHED_RECORDS_QUERY_KEY = "cachedRecords";

export interface ReferenceCacheState {
  /** Ordered by name. */
  zones: Zone[];
  /** Ordered by code. */
  violationCodes: ViolationCode[];
  /** False until the zones have been downloaded once. */
  hasZoneList: boolean;
  /** The time of the last complete refresh of all five lists. */
  lastSyncedAt: string | null;
  isRefreshing: boolean;
}

/** Zones and codes are in memory. Permits, whitelist entries and payments are read on demand. */
export interface ReferenceCache extends StoreApi<ReferenceCacheState> {
  findPlateRecords: (query: PlateQuery) => Promise<CachedRecords>;
  /** Returns every cached record, including recently expired ones. */
  listAuthorisationRecords: () => Promise<AuthorisationRecords>;
}

/** Sorts `items` by label. An unchanged list keeps its identity, so that nothing renders again. */
function sortItems<Item>(
  items: Item[],
  previous: Item[],
  getLabel: (item: Item) => string,
): Item[] {
  const sorted = [...items].sort((first, second) =>
    getLabel(first).localeCompare(getLabel(second)),
  );
  return isEqual(sorted, previous) ? previous : sorted;
}

export async function createReferenceCache(
  dependencies: Dependencies<
    "api" | "clock" | "onSync" | "queryClient" | "reportError" | "services" | "storage"
  >,
): Promise<ReferenceCache> {
  const { clock, onSync, queryClient, reportError, services, storage } = dependencies;
  const { deviceClock } = services;
  const lists = await openReferenceLists(dependencies);
  const authorisationLists = getAuthorisationLists(lists);
  const allLists = [lists.zones, lists.violationCodes, ...authorisationLists];
  const store = createStore<ReferenceCacheState>(() => ({
    zones: [],
    violationCodes: [],
    hasZoneList: false,
    lastSyncedAt: null,
    isRefreshing: false,
  }));

  async function loadState(): Promise<void> {
    const zones = await lists.zones.readShard(SINGLE_SHARD_KEY);
    const violationCodes = await lists.violationCodes.readShard(SINGLE_SHARD_KEY);
    store.setState((state) => ({
      zones: sortItems(zones, state.zones, ({ name }) => name),
      violationCodes: sortItems(violationCodes, state.violationCodes, ({ code }) => code),
      hasZoneList: lists.zones.getCoverage() !== null,
      lastSyncedAt: getCommonCoverage(allLists)?.syncedAt ?? null,
    }));
  }

  async function publishChanges(): Promise<void> {
    await loadState();
    void queryClient.invalidateQueries({ queryKey: [CACHED_RECORDS_QUERY_KEY] });
  }

  /** Zones must succeed first: a list that is downloaded after them is complete for each of them. */
  async function refreshLists(): Promise<void> {
    const deviceStartMs = deviceClock.getEpochMs();
    // Evaluated after a response, which may have corrected the clock.
    const buildCoverage = (): Coverage => ({
      zoneIds: store.getState().zones.map((zone) => zone.id),
      syncedAt: toTimestamp(clock.correctDeviceTime(deviceStartMs)),
    });
    const tryRefresh = (list: CachedList<unknown>): Promise<void> =>
      list.refreshList(buildCoverage).catch(reportError);

    await lists.zones.refreshList(buildCoverage);
    await tryRefresh(lists.violationCodes);
    await loadState();
    await Promise.all(authorisationLists.map(tryRefresh));
    await publishChanges();
  }

  function refreshCache(): Promise<void> {
    store.setState({ isRefreshing: true });
    return refreshLists().finally(() => store.setState({ isRefreshing: false }));
  }

  await loadState();
  onSync(coalesceRuns(refreshCache));
  // Zones and codes stay, because issuing is impossible without them.
  storage.onStorageFull(async () => {
    await Promise.all(authorisationLists.map((list) => list.clearList()));
    await publishChanges();
  });

  return {
    ...store,
    findPlateRecords: (query) => findCachedRecords(lists, query, clock.getEpochMs()),
    listAuthorisationRecords: () => listCachedRecords(lists, deviceClock),
  };
}
