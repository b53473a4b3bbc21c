import { flatMapAsync, intersection, isEqual, uniqBy } from "es-toolkit";

import type { CachedList, Completeness } from "@/lib/cache/cachedList";
import { matchPlateRecords, type PlateRecords } from "@shared/rules/nearMatch";
import { AUTHORISATION_LISTS } from "@shared/schemas/authorisations";

import { listPlateShardKeys, type ReferenceListName, type ReferenceLists } from "./referenceLists";

export interface PlateQuery {
  /** A normalised plate. */
  plate: string;
  /** Null searches all of the user's zones. */
  zoneId: string | null;
}

export interface CachedRecords {
  records: PlateRecords;
  /** Null while a list is incomplete. */
  completeness: Completeness | null;
  readAtMs: number;
}

function intersectCompleteness(
  first: Completeness | null,
  second: Completeness | null,
): Completeness | null {
  if (!first || !second) return null;
  return {
    zoneIds:
      first.zoneIds && second.zoneIds
        ? intersection(first.zoneIds, second.zoneIds)
        : (first.zoneIds ?? second.zoneIds),
    syncedAt: first.syncedAt < second.syncedAt ? first.syncedAt : second.syncedAt,
  };
}

/** Returns the zones for which all the lists `names` are complete, with the time of the oldest. */
export function getCommonCompleteness(
  lists: ReferenceLists,
  names: ReferenceListName[],
): Completeness | null {
  return names.map((name) => lists[name].getCompleteness()).reduce(intersectCompleteness);
}

async function readPlateShards<Item extends { id: string }>(
  list: CachedList<Item>,
  plate: string,
): Promise<Item[]> {
  const items = await flatMapAsync(listPlateShardKeys(list, plate), (key) => list.readItems(key));
  return uniqBy(items, ({ id }) => id);
}

export async function findCachedRecords(
  lists: ReferenceLists,
  query: PlateQuery,
  nowMs: number,
): Promise<CachedRecords> {
  const { plate, zoneId } = query;
  const completeness = getCommonCompleteness(lists, AUTHORISATION_LISTS);
  const [permits, whitelistEntries, paymentSessions] = await Promise.all([
    readPlateShards(lists.permits, plate),
    readPlateShards(lists.whitelistEntries, plate),
    lists.paymentSessions.readItems(zoneId ?? undefined),
  ]);

  // After a reset or an eviction during the reads, `completeness` does not describe these shards.
  if (!isEqual(completeness?.zoneIds, getCommonCompleteness(lists, AUTHORISATION_LISTS)?.zoneIds)) {
    return findCachedRecords(lists, query, nowMs);
  }

  const records = matchPlateRecords({ permits, whitelistEntries, paymentSessions }, plate, nowMs);
  return { records, completeness, readAtMs: nowMs };
}
