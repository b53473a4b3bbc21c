import { useQuery } from "@tanstack/react-query";

import { useSession } from "@/context/SessionContext";
import { useDebouncedValue } from "@/hooks/ui/useDebouncedValue";
import type { PlateQuery } from "@/lib/authorisations/cachedRecords";
import { getCachedPlateQueryKey } from "@/lib/authorisations/referenceCache";
import type { VehicleSources } from "@/lib/checks/vehicleCheck";
import { fetchLiveRecords, getLiveQueryKey } from "@/lib/checks/vehicleSources";
import { isValidPlate } from "@shared/rules/plate";

const LIVE_CHECK_DEBOUNCE_MS = 300;

interface VehicleSourcesResult {
  /** Null for an invalid plate, and until the cache has been read. */
  sources: VehicleSources | null;
  isCheckingLive: boolean;
}

/**
 * Reads the plate's cached records at once, and its live ones when the plate stops changing. A live
 * result that is younger than `staleTimeMs` is not requested again.
 */
export function useVehicleSources(query: PlateQuery, staleTimeMs: number): VehicleSourcesResult {
  const session = useSession();
  const { plate } = query;
  const isValid = isValidPlate(plate);
  const isPlateStable = useDebouncedValue(plate, LIVE_CHECK_DEBOUNCE_MS) === plate;

  const cached = useQuery({
    queryKey: getCachedPlateQueryKey(query),
    queryFn: () => session.referenceCache.findPlateRecords(query),
    enabled: isValid,
  });
  const live = useQuery({
    queryKey: getLiveQueryKey(query),
    queryFn: () => fetchLiveRecords(session, query),
    enabled: isValid && isPlateStable,
    staleTime: staleTimeMs,
  });

  return {
    sources: cached.isPending
      ? null
      : { cached: cached.data, live: live.data, hasLiveCheckFailed: live.isError },
    isCheckingLive: isValid && (!isPlateStable || live.isFetching),
  };
}
