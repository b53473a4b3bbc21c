import { uniq } from "es-toolkit";
import type { z } from "zod";

import { type CachedList, type CachedListSource, createCachedList } from "@/lib/cache/cachedList";
import type { Dependencies } from "@/lib/dependencies";
import { PAYMENT_CACHE_WINDOW_MS, PERMIT_CACHE_WINDOW_MS } from "@shared/rules/cacheWindows";
import { foldPlate } from "@shared/rules/plate";
import { toTimestamp } from "@shared/rules/time";
import type { AuthorisationList } from "@shared/schemas/authorisations";
import {
  listPaymentSessionsEndpoint,
  listPermitsEndpoint,
  listViolationCodesEndpoint,
  listWhitelistEntriesEndpoint,
  listZonesEndpoint,
} from "@shared/schemas/cachedLists";
import { type ListRecord, RECORD_SCHEMAS } from "@shared/schemas/sync";

/** With 100,000 permits, a shard holds about 400. */
const PLATE_SHARD_COUNT = 251;
const HASH_MULTIPLIER = 37;
/** The only shard of a list that is always read whole. */
const SINGLE_SHARD_KEY = "all";

/** The only characters that version 1.0 folded in a shard key. */
const VERSION_1_FOLDS: Record<string, string> = { O: "0", I: "1", L: "1", B: "8", S: "5", Z: "2" };

export type ReferenceListName = "zones" | "violationCodes" | AuthorisationList;
export type ReferenceLists = { [Name in ReferenceListName]: CachedList<ListRecord<Name>> };

/** The fields of the records that version 1.0 cached. */
interface Version1Fields {
  zones: "operatorId" | "name" | "polygon" | "violationCodeIds" | "gracePeriodMinutes";
  violationCodes: "code" | "description" | "amountMinor" | "currency" | "observationMinutes";
  permits: "plate" | "region" | "zoneIds" | "type" | "validFrom" | "validTo" | "lat" | "lng";
  whitelistEntries: "plate" | "region" | "zoneIds" | "reason" | "validTo";
  paymentSessions: "plate" | "zoneId" | "startedAt" | "paidUntil" | "lat" | "lng";
}

/** A value for every later field, with which an older cached record keeps its meaning. */
const ADDED_FIELDS: {
  [Name in ReferenceListName]: Omit<ListRecord<Name>, "id" | Version1Fields[Name]>;
} = {
  zones: {
    allowsAllCodes: false,
    controlledHours: [],
    maxStayMinutes: null,
    isStayFree: false,
    locations: [],
    dailyVisitTarget: null,
  },
  violationCodes: { appliesAtAllTimes: false, appliesWhenAuthorised: false },
  permits: { version: 1, coversAllZones: false, number: null },
  whitelistEntries: { version: 1, coversAllZones: false, validFrom: toTimestamp(0) },
  paymentSessions: { version: 1 },
};

function getRecordFormat(schema: z.ZodObject): string {
  return Object.keys(schema.shape).sort().join();
}

function hashPlate(foldedPlate: string): string {
  let hash = 0;
  for (const character of foldedPlate) {
    hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % PLATE_SHARD_COUNT;
  }
  return String(hash);
}

/** Plates that differ only by confusable characters share a shard. */
function getPlateShardKey({ plate }: { plate: string }): string {
  return hashPlate(foldPlate(plate));
}

/** Returns the shards of `list` that can hold a record of `plate`. */
export function listPlateShardKeys(
  list: Pick<CachedList<unknown>, "isOutdated">,
  plate: string,
): string[] {
  const shardKey = getPlateShardKey({ plate });
  if (!list.isOutdated()) return [shardKey];
  const version1Plate = plate.replace(/./g, (character) => VERSION_1_FOLDS[character] ?? character);
  return uniq([shardKey, hashPlate(version1Plate)]);
}

export async function openReferenceLists(
  dependencies: Dependencies<"api" | "clock" | "services" | "storage" | "reportError">,
): Promise<ReferenceLists> {
  const { api, clock, storage } = dependencies;
  const storedKeys = await storage.listKeys();
  const isOlderThan = (timestamp: string | null, ageMs: number): boolean =>
    timestamp !== null && clock.getEpochMs() - Date.parse(timestamp) > ageMs;

  function openList<Name extends ReferenceListName>(
    name: Name,
    source: CachedListSource<ListRecord<Name>>,
  ): Promise<CachedList<ListRecord<Name>>> {
    return createCachedList(dependencies, storedKeys, {
      ...source,
      name,
      recordFormat: getRecordFormat(RECORD_SCHEMAS[name]),
      addedFields: ADDED_FIELDS[name],
    });
  }

  return {
    zones: await openList("zones", {
      fetchPage: (cursor) => api.callEndpoint(listZonesEndpoint, { query: { cursor } }),
      getShardKey: () => SINGLE_SHARD_KEY,
    }),
    violationCodes: await openList("violationCodes", {
      fetchPage: (cursor) => api.callEndpoint(listViolationCodesEndpoint, { query: { cursor } }),
      getShardKey: () => SINGLE_SHARD_KEY,
    }),
    permits: await openList("permits", {
      fetchPage: (cursor) => api.callEndpoint(listPermitsEndpoint, { query: { cursor } }),
      getShardKey: getPlateShardKey,
      isExpired: (permit) => isOlderThan(permit.validTo, PERMIT_CACHE_WINDOW_MS),
    }),
    whitelistEntries: await openList("whitelistEntries", {
      fetchPage: (cursor) => api.callEndpoint(listWhitelistEntriesEndpoint, { query: { cursor } }),
      getShardKey: getPlateShardKey,
      isExpired: (entry) => isOlderThan(entry.validTo, PERMIT_CACHE_WINDOW_MS),
    }),
    paymentSessions: await openList("paymentSessions", {
      fetchPage: (cursor) => api.callEndpoint(listPaymentSessionsEndpoint, { query: { cursor } }),
      // A mistyped payment can have any plate.
      getShardKey: (payment) => payment.zoneId,
      isExpired: (payment) => isOlderThan(payment.paidUntil, PAYMENT_CACHE_WINDOW_MS),
    }),
  };
}
