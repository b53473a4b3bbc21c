import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import { useProfile, useSession } from "@/context/SessionContext";
import { useOutboxItems } from "@/hooks/sync/useOutboxItems";
import { CHARGES_QUERY_KEY } from "@/lib/charges/chargeRecords";
import { applyPendingCharges } from "@/lib/charges/localCharges";
import { type Charge, getChargeEndpoint } from "@shared/schemas/charges";

/** Returns the user's unsynced and recent charges, newest first. It works offline. */
export function useRecentCharges(): Charge[] {
  return useStore(useSession().charges, (state) => state.items);
}

interface ChargeResult {
  /** Undefined while loading, and after an error. */
  charge: Charge | undefined;
  error: Error | null;
  refetchCharge: () => Promise<unknown>;
}

/** Returns a recent charge from the phone, and any other charge from the server. */
export function useCharge(chargeId: string): ChargeResult {
  const { api, charges } = useSession();
  const { user } = useProfile();
  const outboxItems = useOutboxItems();
  const isRequestedCharge = (charge: Charge): boolean => charge.id === chargeId;

  const recentCharge = useRecentCharges().find(isRequestedCharge);
  const { data, error, refetch } = useQuery({
    queryKey: [CHARGES_QUERY_KEY, chargeId],
    queryFn: () => api.callEndpoint(getChargeEndpoint, { params: { id: chargeId } }),
    enabled: !recentCharge,
  });

  if (recentCharge) {
    return { charge: recentCharge, error: null, refetchCharge: charges.refreshItems };
  }
  const charge = data && applyPendingCharges([data], outboxItems, user).find(isRequestedCharge);
  return { charge, error, refetchCharge: refetch };
}
