import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useProfile, useSession } from "@/context/SessionContext";
import { useOutboxItems } from "@/hooks/sync/useOutboxItems";
import { useDebouncedValue } from "@/hooks/ui/useDebouncedValue";
import { type ChargeFilter, filterCharges } from "@/lib/charges/chargeHistory";
import { CHARGES_QUERY_KEY } from "@/lib/charges/chargeRecords";
import { applyPendingCharges } from "@/lib/charges/localCharges";
import { type Charge, type ChargeQuery, listChargesEndpoint } from "@shared/schemas/charges";

export const HISTORY_QUERY_KEY = [CHARGES_QUERY_KEY, "history"];
const SEARCH_DEBOUNCE_MS = 300;

export interface ChargeHistory {
  /** Newest first. */
  charges: Charge[];
  /** More charges can still arrive from the server. */
  isLoading: boolean;
  /** The server's part of the list is missing or incomplete. */
  error: Error | null;
  loadNextPage: () => void;
  refreshHistory: () => Promise<unknown>;
}

/** Returns the charges that match `filter`: the phone's at once, then the server's. */
export function useChargeHistory(filter: ChargeFilter): ChargeHistory {
  const { api, charges } = useSession();
  const { user, operator } = useProfile();
  const recentCharges = useStore(charges, (state) => state.items);
  const outboxItems = useOutboxItems();
  const search = useDebouncedValue(filter.searchText, SEARCH_DEBOUNCE_MS);
  const isFocused = useIsFocused();

  const isLocalOnly = filter.status === "queued_offline";
  const storedStatus = filter.status === "queued_offline" ? null : filter.status;
  const issuer = user.role === "supervisor" && !filter.isOwnOnly ? "all" : undefined;
  const query: ChargeQuery = {
    ...filter.dayRange,
    status: storedStatus ?? undefined,
    search,
    issuer,
  };
  const result = useInfiniteQuery({
    queryKey: [...HISTORY_QUERY_KEY, query],
    queryFn: ({ pageParam }) =>
      api.callEndpoint(listChargesEndpoint, { query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.hasMore ? page.cursor : null),
    placeholderData: keepPreviousData,
    enabled: !isLocalOnly,
  });
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = result;
  const isLoadingPage = result.isPending || result.isPlaceholderData || result.isFetchingNextPage;

  // A supervisor may have decided a review since the last sync.
  useEffect(() => {
    if (isFocused) void charges.refreshItems();
  }, [charges, isFocused]);

  // The recent list comes first, because confirmed prints and photos update only that.
  const serverCharges = [...recentCharges, ...(data?.pages.flatMap((page) => page.items) ?? [])];
  const allCharges = applyPendingCharges(serverCharges, outboxItems, user);

  return {
    charges: filterCharges(allCharges, filter, operator.timeZone),
    isLoading: !isLocalOnly && (isLoadingPage || search !== filter.searchText),
    error: isLocalOnly ? null : error,
    loadNextPage: () => {
      if (hasNextPage && !isFetching && !error && !isLocalOnly) void fetchNextPage();
    },
    refreshHistory: () => Promise.all([charges.refreshItems(), refetch()]),
  };
}
