import { type CachedList, createCachedList } from "@/lib/cache/cachedList";
import type { Dependencies } from "@/lib/dependencies";
import { foldPlate } from "@shared/rules/plate";
import { PAYMENT_RETENTION_MS, PERMIT_RETENTION_MS } from "@shared/rules/retention";
import type { PaymentSession, Permit, WhitelistEntry } from "@shared/schemas/authorisations";
import {
  listPaymentSessionsEndpoint,
  listPermitsEndpoint,
  listViolationCodesEndpoint,
  listWhitelistEntriesEndpoint,
  listZonesEndpoint,
} from "@shared/schemas/cachedLists";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

/** With 100,000 permits, a shard holds about 400. */
const PLATE_SHARD_COUNT = 251;
const HASH_MULTIPLIER = 37;

/** The only shard of a list that is always read whole. */
export const SINGLE_SHARD_KEY = "all";

export interface ReferenceLists {
  zones: CachedList<Zone>;
  violationCodes: CachedList<ViolationCode>;
  permits: CachedList<Permit>;
  whitelistEntries: CachedList<WhitelistEntry>;
  /** Sharded by zone id, because a mistyped payment can have any plate. */
  paymentSessions: CachedList<PaymentSession>;
}

/** Plates that differ only by confusable characters share a shard. */
export function getPlateShardKey({ plate }: { plate: string }): string {
  let hash = 0;
  for (const character of foldPlate(plate)) {
    hash = (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % PLATE_SHARD_COUNT;
  }
  return String(hash);
}

export async function openReferenceLists(
  dependencies: Dependencies<"api" | "clock" | "storage" | "reportError">,
): Promise<ReferenceLists> {
  const { api, clock, storage } = dependencies;
  const storedKeys = await storage.listKeys();
  const isOlderThan = (timestamp: string | null, ageMs: number): boolean =>
    timestamp !== null && clock.getEpochMs() - Date.parse(timestamp) > ageMs;

  return {
    zones: await createCachedList(dependencies, storedKeys, {
      name: "zones",
      fetchPage: (cursor) => api.callEndpoint(listZonesEndpoint, { query: { cursor } }),
      getShardKey: () => SINGLE_SHARD_KEY,
    }),
    violationCodes: await createCachedList(dependencies, storedKeys, {
      name: "violationCodes",
      fetchPage: (cursor) => api.callEndpoint(listViolationCodesEndpoint, { query: { cursor } }),
      getShardKey: () => SINGLE_SHARD_KEY,
    }),
    permits: await createCachedList(dependencies, storedKeys, {
      name: "permits",
      fetchPage: (cursor) => api.callEndpoint(listPermitsEndpoint, { query: { cursor } }),
      getShardKey: getPlateShardKey,
      isExpired: (permit: Permit) => isOlderThan(permit.validTo, PERMIT_RETENTION_MS),
    }),
    whitelistEntries: await createCachedList(dependencies, storedKeys, {
      name: "whitelistEntries",
      fetchPage: (cursor) => api.callEndpoint(listWhitelistEntriesEndpoint, { query: { cursor } }),
      getShardKey: getPlateShardKey,
      isExpired: (entry: WhitelistEntry) => isOlderThan(entry.validTo, PERMIT_RETENTION_MS),
    }),
    paymentSessions: await createCachedList(dependencies, storedKeys, {
      name: "paymentSessions",
      fetchPage: (cursor) => api.callEndpoint(listPaymentSessionsEndpoint, { query: { cursor } }),
      getShardKey: (payment) => payment.zoneId,
      isExpired: (payment) => isOlderThan(payment.paidUntil, PAYMENT_RETENTION_MS),
    }),
  };
}
