import type { ReferenceCache } from "@/lib/authorisations/referenceCache";
import type { Dependencies } from "@/lib/dependencies";

import { buildVehicleCheck, type VehicleCheck, type VehicleQuery } from "./vehicleCheck";

export type CachedCheckDependencies = Dependencies<"clock" | "profile"> & {
  referenceCache: ReferenceCache;
};

/** Checks a plate against the phone's records, without a request. */
export async function checkCachedVehicle(
  { clock, profile, referenceCache }: CachedCheckDependencies,
  query: VehicleQuery,
): Promise<VehicleCheck> {
  const cached = await referenceCache.findPlateRecords(query);
  return buildVehicleCheck(
    query,
    { cached, live: undefined, hasLiveCheckFailed: false },
    {
      zones: referenceCache.getState().zones,
      ownCharges: [],
      timeZone: profile.getState().operator.timeZone,
      nowMs: clock.getEpochMs(),
    },
  );
}
