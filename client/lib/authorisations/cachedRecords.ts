import { intersection, isEqual } from "es-toolkit";

import type { CachedList, Coverage } from "@/lib/cache/cachedList";
import type { DeviceClock } from "@/services/system";
import { matchPlateRecords, type PlateRecords } from "@shared/rules/nearMatch";
import type { AuthorisationRecords } from "@shared/schemas/authorisations";

import { getPlateShardKey, type ReferenceLists } from "./referenceLists";

export interface PlateQuery {
  /** A normalised plate. */
  plate: string;
  /** Null searches all of the user's zones. */
  zoneId: string | null;
}

export interface CachedRecords {
  records: PlateRecords;
  /** Null while a list is incomplete. */
  coverage: Coverage | null;
}

function intersectCoverage(first: Coverage | null, second: Coverage | null): Coverage | null {
  if (!first || !second) return null;
  return {
    zoneIds: intersection(first.zoneIds, second.zoneIds),
    syncedAt: first.syncedAt < second.syncedAt ? first.syncedAt : second.syncedAt,
  };
}

/** Returns the zones that all of `lists` cover, with the time of the oldest. */
export function getCommonCoverage(lists: CachedList<unknown>[]): Coverage | null {
  return lists.map((list) => list.getCoverage()).reduce(intersectCoverage);
}

export function getAuthorisationLists(lists: ReferenceLists): CachedList<unknown>[] {
  return [lists.permits, lists.whitelistEntries, lists.paymentSessions];
}

export async function findCachedRecords(
  lists: ReferenceLists,
  query: PlateQuery,
  nowMs: number,
): Promise<CachedRecords> {
  const getCoverage = (): Coverage | null => getCommonCoverage(getAuthorisationLists(lists));
  const coverage = getCoverage();
  const plateShardKey = getPlateShardKey(query);
  const zoneIds = query.zoneId === null ? lists.paymentSessions.listShardKeys() : [query.zoneId];
  const [permits, whitelistEntries, paymentShards] = await Promise.all([
    lists.permits.readShard(plateShardKey),
    lists.whitelistEntries.readShard(plateShardKey),
    Promise.all(zoneIds.map(lists.paymentSessions.readShard)),
  ]);

  // After a refresh or an eviction during the reads, `coverage` does not describe these shards.
  if (!isEqual(coverage, getCoverage())) return findCachedRecords(lists, query, nowMs);

  const candidates = { permits, whitelistEntries, paymentSessions: paymentShards.flat() };
  return { records: matchPlateRecords(candidates, query.plate, nowMs), coverage };
}

export async function listCachedRecords(
  lists: ReferenceLists,
  deviceClock: DeviceClock,
): Promise<AuthorisationRecords> {
  async function readAllShards<Item>(list: CachedList<Item>): Promise<Item[]> {
    const shards: Item[][] = [];
    for (const shardKey of list.listShardKeys()) {
      shards.push(await list.readShard(shardKey));
      // A timer, unlike a resolved promise, lets touches and rendering run.
      await new Promise<void>((resolve) => deviceClock.startTimer(resolve, 0));
    }
    return shards.flat();
  }

  return {
    permits: await readAllShards(lists.permits),
    whitelistEntries: await readAllShards(lists.whitelistEntries),
    paymentSessions: await readAllShards(lists.paymentSessions),
  };
}
