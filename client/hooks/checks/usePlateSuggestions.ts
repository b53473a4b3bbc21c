import { skipToken, useQuery } from "@tanstack/react-query";

import { useSession } from "@/context/SessionContext";
import { listAuthorisedPlates, suggestPlates } from "@/lib/checks/plateSuggestions";
import { MINUTE_MS } from "@shared/rules/time";

/** Listing is slow. An old list is harmless, because a chosen plate is checked. */
const PLATE_LIST_STALE_TIME_MS = 3 * MINUTE_MS;

/** Returns the plates that are authorised in `zoneId` and contain `typedPlate`. */
export function usePlateSuggestions(typedPlate: string, zoneId: string | null): string[] {
  const { clock, referenceCache } = useSession();
  const { data: plates = [] } = useQuery({
    queryKey: ["authorisedPlates", zoneId],
    queryFn:
      zoneId === null
        ? skipToken
        : () => listAuthorisedPlates(referenceCache, zoneId, clock.getEpochMs()),
    staleTime: PLATE_LIST_STALE_TIME_MS,
    structuralSharing: false,
  });
  return suggestPlates(plates, typedPlate);
}
