import type { PlateQuery } from "@/lib/authorisations/cachedRecords";
import type { ReferenceCache } from "@/lib/authorisations/referenceCache";
import type { Dependencies } from "@/lib/dependencies";
import { SECOND_MS, toTimestamp } from "@shared/rules/time";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";

import type { LiveRecords, VehicleSources } from "./vehicleCheck";

const RECHECK_TIMEOUT_MS = 2 * SECOND_MS;

export function getLiveQueryKey({ plate, zoneId }: PlateQuery): unknown[] {
  return ["vehicle", plate, zoneId];
}

export async function fetchLiveRecords(
  { api, clock }: Dependencies<"api" | "clock">,
  { plate, zoneId }: PlateQuery,
  timeoutMs?: number,
): Promise<LiveRecords> {
  const input = { params: { plate }, query: { zoneId: zoneId ?? undefined } };
  const records = await api.callEndpoint(getVehicleEndpoint, input, { timeoutMs });
  // The corrected clock can trail the server's by seconds, and a new payment would not have begun.
  const checkedAtMs = Math.max(clock.getEpochMs(), clock.getLastSample()?.epochMs ?? 0);
  return { records, checkedAt: toTimestamp(checkedAtMs) };
}

/** Repeats the live check with a 2-second timeout. Never rejects: a failure keeps the older data. */
export async function refetchVehicleSources(
  dependencies: Dependencies<"api" | "clock" | "queryClient" | "reportError"> & {
    referenceCache: ReferenceCache;
  },
  query: PlateQuery,
): Promise<VehicleSources> {
  const { queryClient, referenceCache, reportError } = dependencies;
  const queryKey = getLiveQueryKey(query);
  const handleFailure = (error: unknown): undefined => void reportError(error);

  const [cached, live] = await Promise.all([
    referenceCache.findPlateRecords(query).catch(handleFailure),
    fetchLiveRecords(dependencies, query, RECHECK_TIMEOUT_MS).catch(handleFailure),
  ]);
  if (live) queryClient.setQueryData(queryKey, live);
  return { cached, live: queryClient.getQueryData(queryKey), hasLiveCheckFailed: !live };
}
