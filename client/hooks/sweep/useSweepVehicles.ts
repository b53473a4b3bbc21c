import { useIsFocused } from "@react-navigation/native";
import { type QueryStatus, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import { useFocusedValue } from "@/hooks/ui/useFocusedValue";
import { useNow } from "@/hooks/ui/useNow";
import { getCachedListQueryKey } from "@/lib/authorisations/referenceCache";
import {
  isKindShown,
  listSweepVehicles,
  type SweepFilter,
  type SweepVehicle,
} from "@/lib/sweep/sweepVehicles";
import { MINUTE_MS } from "@shared/rules/time";
import type { AuthorisationList } from "@shared/schemas/authorisations";
import type { ListRecord } from "@shared/schemas/sync";

interface SweepVehicles {
  vehicles: SweepVehicle[];
  /** The state of reading the cached permits and payments. Flags are listed in any state. */
  cacheStatus: QueryStatus;
}

function useCachedList<Name extends AuthorisationList>(
  name: Name,
): UseQueryResult<{ items: ListRecord<Name>[]; readAtMs: number }> {
  const { referenceCache, clock } = useSession();
  return useQuery({
    queryKey: getCachedListQueryKey(name),
    queryFn: async () => ({
      items: await referenceCache.listRecords(name),
      readAtMs: clock.getEpochMs(),
    }),
    enabled: useIsFocused(),
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** Reading and clustering the cache is slow, so the result does not change on a hidden screen. */
export function useSweepVehicles(filter: SweepFilter): SweepVehicles {
  const { zones } = useReferenceData();
  const flags = useFocusedValue(useOpenFlags());
  const nowMs = useFocusedValue(useNow(MINUTE_MS));
  const { data: permits, status: permitStatus } = useCachedList("permits");
  const { data: payments, status: paymentStatus } = useCachedList("paymentSessions");

  const cacheStatus = permitStatus === "success" ? paymentStatus : permitStatus;
  const [result, setResult] = useState<SweepVehicles>({ vehicles: [], cacheStatus: "pending" });

  useEffect(() => {
    let isLatest = true;
    const shownRecords = {
      flags: isKindShown("flag", filter) ? flags : [],
      paymentSessions: payments && isKindShown("payment", filter) ? payments.items : [],
      permits: permits && isKindShown("permit", filter) ? permits.items : [],
    };
    // `nowMs` lags by up to a minute, which would hide a payment that has only just started.
    const latestMs = Math.max(nowMs, payments?.readAtMs ?? 0, permits?.readAtMs ?? 0);
    void listSweepVehicles(shownRecords, zones, latestMs).then((vehicles) => {
      if (isLatest) setResult({ vehicles, cacheStatus });
    });
    return () => {
      isLatest = false;
    };
  }, [filter, flags, payments, permits, zones, nowMs, cacheStatus]);

  return result;
}
