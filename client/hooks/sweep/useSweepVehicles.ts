import { useIsFocused } from "@react-navigation/native";
import { type QueryStatus, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import { useFocusedValue } from "@/hooks/ui/useFocusedValue";
import { useNow } from "@/hooks/ui/useNow";
import { CACHED_RECORDS_QUERY_KEY } from "@/lib/authorisations/referenceCache";
import {
  isKindShown,
  listSweepVehicles,
  type SweepFilter,
  type SweepVehicle,
} from "@/lib/sweep/sweepVehicles";
import { MINUTE_MS } from "@shared/rules/time";

interface SweepVehicles {
  vehicles: SweepVehicle[];
  /** The state of reading the cached permits and payments. Flags are listed in any state. */
  cacheStatus: QueryStatus;
}

/** Reading and clustering the cache is slow, so the result does not change on a hidden screen. */
export function useSweepVehicles(filter: SweepFilter): SweepVehicles {
  const { referenceCache, clock } = useSession();
  const { zones } = useReferenceData();
  const flags = useFocusedValue(useOpenFlags());
  const nowMs = useFocusedValue(useNow(MINUTE_MS));
  const { data: records, status: cacheStatus } = useQuery({
    queryKey: [CACHED_RECORDS_QUERY_KEY, "all"],
    queryFn: async () => ({
      ...(await referenceCache.listAuthorisationRecords()),
      readAtMs: clock.getEpochMs(),
    }),
    enabled: useIsFocused(),
    staleTime: Infinity,
    structuralSharing: false,
  });

  const vehicles = useMemo(() => {
    const shownRecords = {
      flags: isKindShown("flag", filter) ? flags : [],
      paymentSessions: records && isKindShown("payment", filter) ? records.paymentSessions : [],
      permits: records && isKindShown("permit", filter) ? records.permits : [],
    };
    // `nowMs` lags by up to a minute, which would hide a payment that has only just started.
    return listSweepVehicles(shownRecords, zones, Math.max(nowMs, records?.readAtMs ?? 0));
  }, [filter, flags, records, zones, nowMs]);

  return { vehicles, cacheStatus };
}
