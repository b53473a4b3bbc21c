import { ApiError } from "@/lib/api/errors";
import type { PlateQuery } from "@/lib/authorisations/cachedRecords";
import type { ReferenceCache } from "@/lib/authorisations/referenceCache";
import type { Dependencies } from "@/lib/dependencies";
import type { ListSync } from "@/lib/sync/listSync";
import { SECOND_MS, toTimestamp } from "@shared/rules/time";
import { isZoneInScope } from "@shared/rules/zoneScope";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";

import type { LiveRecords, VehicleSources } from "./vehicleCheck";

export const RECHECK_TIMEOUT_MS = 2 * SECOND_MS;

export const LIVE_VEHICLE_QUERY_KEY = "vehicle";

interface LiveCheckDependencies extends Dependencies<"api" | "clock"> {
  listSync: ListSync;
  referenceCache: ReferenceCache;
}

export function getLiveQueryKey({ plate, zoneId }: PlateQuery): unknown[] {
  return [LIVE_VEHICLE_QUERY_KEY, plate, zoneId];
}

/** Checks the plate on the server, and caches its records. An unassigned zone starts a sync. */
export async function fetchLiveRecords(
  { api, clock, listSync, referenceCache }: LiveCheckDependencies,
  query: PlateQuery,
  timeoutMs?: number,
): Promise<LiveRecords> {
  const input = { params: { plate: query.plate }, query: { zoneId: query.zoneId ?? undefined } };
  const records = await referenceCache
    .updatePlateRecords(query, () => api.callEndpoint(getVehicleEndpoint, input, { timeoutMs }))
    .catch((error: unknown) => {
      if (error instanceof ApiError && error.code === "forbidden") void listSync.syncLists();
      throw error;
    });
  const { zones } = referenceCache.getState();
  if (zones.some(({ id }) => !isZoneInScope(records.scopeZoneIds, id))) void listSync.syncLists();

  // The corrected clock can trail the server's by seconds, and a new payment would not have begun.
  const checkedAtMs = Math.max(clock.getEpochMs(), clock.getLastSample()?.epochMs ?? 0);
  return { records, checkedAt: toTimestamp(checkedAtMs) };
}

/** Repeats the live check with a 2-second timeout. Never rejects: a failure keeps the older data. */
export async function refetchVehicleSources(
  dependencies: LiveCheckDependencies & Dependencies<"queryClient" | "reportError">,
  query: PlateQuery,
): Promise<VehicleSources> {
  const { queryClient, referenceCache, reportError } = dependencies;
  const queryKey = getLiveQueryKey(query);
  const handleFailure = (error: unknown): undefined => void reportError(error);

  const live = await fetchLiveRecords(dependencies, query, RECHECK_TIMEOUT_MS).catch(handleFailure);
  const cached = await referenceCache.findPlateRecords(query).catch(handleFailure);
  if (live) queryClient.setQueryData(queryKey, live);
  return { cached, live: queryClient.getQueryData(queryKey), hasLiveCheckFailed: !live };
}
