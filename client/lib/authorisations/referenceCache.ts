import type { QueryKey } from "@tanstack/react-query";
import { differenceBy, differenceWith, isEqual, throttle } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { refetchAfterChange, REFETCH_THROTTLE_MS } from "@/lib/api/queryClient";
import type { Dependencies } from "@/lib/dependencies";
import type { RecordListHandler } from "@/lib/sync/listSync";
import { formatCount } from "@shared/format/text";
import { isZoneInScope } from "@shared/rules/zoneScope";
import { AUTHORISATION_LISTS, type AuthorisationList } from "@shared/schemas/authorisations";
import type { ListRecord } from "@shared/schemas/sync";
import type { VehicleRecords } from "@shared/schemas/vehicles";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

import {
  type CachedRecords,
  findCachedRecords,
  getCommonCompleteness,
  type PlateQuery,
} from "./cachedRecords";
import { openReferenceLists, type ReferenceListName } from "./referenceLists";

export const REFERENCE_LISTS: ReferenceListName[] = [
  "zones",
  "violationCodes",
  ...AUTHORISATION_LISTS,
];
const CACHED_PLATE_QUERY_KEY = "cachedPlate";

/** The key of a TanStack Query for `findPlateRecords`. It is refetched when the cache changes. */
export function getCachedPlateQueryKey({ plate, zoneId }: PlateQuery): QueryKey {
  return [CACHED_PLATE_QUERY_KEY, plate, zoneId];
}

/** The same for `listRecords`. A change of another list does not refetch it. */
export function getCachedListQueryKey(name: ReferenceListName): QueryKey {
  return ["cachedList", name];
}

export interface ReferenceCacheState {
  /** Ordered by name. */
  zones: Zone[];
  /** Ordered by code. */
  violationCodes: ViolationCode[];
  /** False until the zones have been downloaded once. */
  hasZoneList: boolean;
  /** When all five lists were last current. Null while one is incomplete for a zone of the user. */
  lastSyncedAt: string | null;
}

/** Zones and codes are in memory. Permits, whitelist entries and payments are read on demand. */
export interface ReferenceCache extends StoreApi<ReferenceCacheState> {
  findPlateRecords: (query: PlateQuery) => Promise<CachedRecords>;
  /** Returns every cached record of a list, including recently expired ones. */
  listRecords: <Name extends AuthorisationList>(name: Name) => Promise<ListRecord<Name>[]>;
  /** Calls `fetchRecords`, and makes the cached records of the plate equal to its result. */
  updatePlateRecords: (
    query: PlateQuery,
    fetchRecords: () => Promise<VehicleRecords>,
  ) => Promise<VehicleRecords>;
  createListHandler: <Name extends ReferenceListName>(
    name: Name,
  ) => RecordListHandler<ListRecord<Name>>;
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

function formatZoneRemoval([zone, ...otherZones]: Zone[]): string | null {
  if (!zone) return null;
  return otherZones.length === 0
    ? `${zone.name} is no longer one of your zones`
    : `${zone.name} and ${formatCount(otherZones.length, "other zone")} are no longer yours`;
}

type RecordsByList = { [Name in AuthorisationList]: ListRecord<Name>[] };

function listExactAndNearMatches<Name extends AuthorisationList>(
  name: Name,
  records: RecordsByList & { nearMatches: RecordsByList },
): ListRecord<Name>[] {
  const exactMatches: RecordsByList = records;
  return [...exactMatches[name], ...records.nearMatches[name]];
}

export async function createReferenceCache(
  dependencies: Dependencies<
    | "api"
    | "clock"
    | "onClose"
    | "queryClient"
    | "reportError"
    | "services"
    | "storage"
    | "syncNotices"
  >,
): Promise<ReferenceCache> {
  const { clock, onClose, queryClient, reportError, storage, syncNotices } = dependencies;
  const { deviceClock, generateUuid } = dependencies.services;
  const lists = await openReferenceLists(dependencies);
  const store = createStore<ReferenceCacheState>(() => ({
    zones: [],
    violationCodes: [],
    hasZoneList: false,
    lastSyncedAt: null,
  }));

  function getSyncState(zones: Zone[]): Pick<ReferenceCacheState, "hasZoneList" | "lastSyncedAt"> {
    const completeness = getCommonCompleteness(lists, REFERENCE_LISTS);
    const isComplete =
      completeness && zones.every(({ id }) => isZoneInScope(completeness.zoneIds, id));
    return {
      hasZoneList: lists.zones.getCompleteness() !== null,
      lastSyncedAt: isComplete ? completeness.syncedAt : null,
    };
  }

  async function loadZonesAndCodes(): Promise<void> {
    const zones = await lists.zones.readItems();
    const violationCodes = await lists.violationCodes.readItems();
    store.setState((state) => ({
      zones: sortItems(zones, state.zones, ({ name }) => name),
      violationCodes: sortItems(violationCodes, state.violationCodes, ({ code }) => code),
      ...getSyncState(zones),
    }));
  }

  /** Updates the state and the queries that read the list `name`. */
  async function notifyReaders(name: ReferenceListName): Promise<void> {
    if (name === "zones" || name === "violationCodes") return loadZonesAndCodes();
    store.setState(({ zones }) => getSyncState(zones));
    void refetchAfterChange(queryClient, [CACHED_PLATE_QUERY_KEY]);
    void refetchAfterChange(queryClient, getCachedListQueryKey(name));
  }

  function createListHandler<Name extends ReferenceListName>(
    name: Name,
  ): RecordListHandler<ListRecord<Name>> {
    const list = lists[name];
    const handleStoredChanges = throttle(() => {
      Promise.all([notifyReaders(name), list.persistChanges()]).catch(reportError);
    }, REFETCH_THROTTLE_MS);
    onClose(handleStoredChanges.flush);

    return {
      needsPull: list.needsPull,
      // A failed pull can have stored some of its pages.
      pullList: () => list.pullList().finally(() => notifyReaders(name)),
      markCurrent: async (currentAtMs) => {
        await list.markCurrent(currentAtMs);
        store.setState(({ zones }) => getSyncState(zones));
        void refetchAfterChange(queryClient, [CACHED_PLATE_QUERY_KEY]);
      },
      storeRecords: (items, deletedIds) => {
        list.storeChanges({ items, deletedIds, currentAtMs: deviceClock.getMonotonicMs() });
        handleStoredChanges();
      },
    };
  }

  function findPlateRecords(query: PlateQuery): Promise<CachedRecords> {
    return findCachedRecords(lists, query, clock.getEpochMs());
  }

  async function updatePlateRecords(
    query: PlateQuery,
    fetchRecords: () => Promise<VehicleRecords>,
  ): Promise<VehicleRecords> {
    const currentAtMs = deviceClock.getMonotonicMs();
    // The cache is read now, because the response can lack a record that arrives during the request.
    const [cached, live] = await Promise.all([
      findPlateRecords(query).catch(reportError),
      fetchRecords(),
    ]);
    const hasEveryZone = store
      .getState()
      .zones.every(({ id }) => isZoneInScope(live.scopeZoneIds, id));

    async function storeDifferences<Name extends AuthorisationList>(name: Name): Promise<void> {
      const cachedItems = cached ? listExactAndNearMatches(name, cached.records) : [];
      const liveItems = listExactAndNearMatches(name, live);
      const items = differenceWith(liveItems, cachedItems, isEqual);
      // The response also omits expired near matches, and the records of a zone that was unassigned.
      const deletedIds = differenceBy(cachedItems, liveItems, ({ id }) => id)
        .filter(({ plate }) => hasEveryZone && plate === query.plate)
        .map(({ id }) => id);
      if (items.length + deletedIds.length === 0) return;

      lists[name].storeChanges({ items, deletedIds, currentAtMs });
      await lists[name].persistChanges().catch(reportError);
      await refetchAfterChange(queryClient, [CACHED_PLATE_QUERY_KEY]);
      void refetchAfterChange(queryClient, getCachedListQueryKey(name));
    }

    await Promise.all(AUTHORISATION_LISTS.map(storeDifferences));
    return live;
  }

  await loadZonesAndCodes();

  store.subscribe(({ zones, hasZoneList }, previousState) => {
    if (zones === previousState.zones || !hasZoneList) return;
    const message = formatZoneRemoval(differenceBy(previousState.zones, zones, ({ id }) => id));
    if (message) {
      syncNotices.addNotice({ id: generateUuid(), tone: "warning", message }).catch(reportError);
    }
  });
  // Zones and codes stay, because issuing is impossible without them.
  storage.onStorageFull(async () => {
    await Promise.all(AUTHORISATION_LISTS.map((name) => lists[name].clearList()));
    await Promise.all(AUTHORISATION_LISTS.map(notifyReaders));
  });

  return {
    ...store,
    findPlateRecords,
    listRecords: (name) => lists[name].readItems(),
    updatePlateRecords,
    createListHandler,
  };
}
