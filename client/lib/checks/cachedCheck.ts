import type { ReferenceCache } from "@/lib/authorisations/referenceCache";
import type { Dependencies } from "@/lib/dependencies";

import { buildVehicleCheck, type VehicleCheck, type VehicleQuery } from "./vehicleCheck";
import type { ZoneContextStore } from "./zoneContext";

export type CachedCheckDependencies = Dependencies<"clock"> & {
  zoneContext: ZoneContextStore;
  referenceCache: ReferenceCache;
};

/** Checks a plate against the phone's records, without a request. */
export async function checkCachedVehicle(
  { clock, referenceCache, zoneContext }: CachedCheckDependencies,
  query: VehicleQuery,
): Promise<VehicleCheck> {
  const cached = await referenceCache.findPlateRecords(query);
  return buildVehicleCheck(
    query,
    { cached, live: undefined, hasLiveCheckFailed: false },
    { ...zoneContext.getState(), ownCharges: [], nowMs: clock.getEpochMs() },
  );
}
