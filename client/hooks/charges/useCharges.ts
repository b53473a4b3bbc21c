import { type InfiniteData, type QueryClient, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useProfile, useSession } from "@/context/SessionContext";
import { useOutboxItems } from "@/hooks/sync/useOutboxItems";
import { CHARGES_QUERY_KEY } from "@/lib/charges/chargeRecords";
import { applyPendingCharges } from "@/lib/charges/localCharges";
import { type Charge, getChargeEndpoint } from "@shared/schemas/charges";
import type { Page } from "@shared/schemas/common";

import { HISTORY_QUERY_KEY } from "./useChargeHistory";

/** Returns the user's unsynced and recent charges, newest first. It works offline. */
export function useRecentCharges(): Charge[] {
  return useStore(useSession().charges, (state) => state.items);
}

interface ChargeResult {
  /** Undefined while loading, and after an error. */
  charge: Charge | undefined;
  isErased?: boolean;
  error: Error | null;
  refetchCharge: () => Promise<unknown>;
}

function listHistoryCharges(queryClient: QueryClient): Charge[] {
  return queryClient
    .getQueriesData<InfiniteData<Page<Charge>>>({ queryKey: HISTORY_QUERY_KEY })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
}

/** Returns a recent charge from the phone. Any other is fetched, and History's copy serves meanwhile. */
export function useCharge(chargeId: string): ChargeResult {
  const { api, charges, queryClient } = useSession();
  const { user } = useProfile();
  const outboxItems = useOutboxItems();
  const isRequestedCharge = (charge: Charge): boolean => charge.id === chargeId;

  const recentCharge = useRecentCharges().find(isRequestedCharge);
  const { data, error, refetch } = useQuery({
    queryKey: [CHARGES_QUERY_KEY, "detail", chargeId],
    queryFn: () => api.callEndpoint(getChargeEndpoint, { params: { id: chargeId } }),
    initialData: () => listHistoryCharges(queryClient).find(isRequestedCharge),
    enabled: !recentCharge,
  });

  if (recentCharge) {
    return { charge: recentCharge, error: null, refetchCharge: charges.refreshItems };
  }
  const charge = data && applyPendingCharges([data], outboxItems, user).find(isRequestedCharge);
  return { charge, isErased: Boolean(data?.erasedAt), error, refetchCharge: refetch };
}
