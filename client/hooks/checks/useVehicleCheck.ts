import { useSession } from "@/context/SessionContext";
import { useRecentCharges } from "@/hooks/charges/useCharges";
import { useNow } from "@/hooks/ui/useNow";
import { buildVehicleCheck, type VehicleCheck, type VehicleQuery } from "@/lib/checks/vehicleCheck";
import { refetchVehicleSources } from "@/lib/checks/vehicleSources";
import { normalisePlate } from "@shared/rules/plate";

import { useVehicleSources } from "./useVehicleSources";
import { useZoneContext } from "./useZoneContext";

export interface VehicleCheckResult {
  /** Null for an invalid plate, and until the cache has been read. */
  check: VehicleCheck | null;
  isCheckingLive: boolean;
  /** Narrows a check of all zones to one of them, without another request. */
  getZoneCheck: (zoneId: string | null) => VehicleCheck | null;
  /** Checks again, waiting at most 2 seconds before it falls back to the freshest data held. */
  recheckVehicle: () => Promise<VehicleCheck>;
}

/** Checks a plate as it is typed: against the cache at once, and then against the server. */
export function useVehicleCheck(typedQuery: VehicleQuery): VehicleCheckResult {
  const session = useSession();
  const query = { ...typedQuery, plate: normalisePlate(typedQuery.plate) };
  const { sources, isCheckingLive } = useVehicleSources(query, 0);
  const context = { ...useZoneContext(), ownCharges: useRecentCharges(), nowMs: useNow() };

  async function recheckVehicle(): Promise<VehicleCheck> {
    const newSources = await refetchVehicleSources(session, query);
    return buildVehicleCheck(query, newSources, {
      ...context,
      ...session.zoneContext.getState(),
      nowMs: session.clock.getEpochMs(),
    });
  }

  function getZoneCheck(zoneId: string | null): VehicleCheck | null {
    return sources && buildVehicleCheck({ ...query, zoneId }, sources, context);
  }

  return { check: getZoneCheck(query.zoneId), isCheckingLive, getZoneCheck, recheckVehicle };
}
