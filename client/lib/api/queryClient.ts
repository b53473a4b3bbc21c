import { QueryClient, type QueryKey } from "@tanstack/react-query";

import { SECOND_MS } from "@shared/rules/time";

/** While changes keep arriving, a screen reads a whole list again at most this often. */
export const REFETCH_THROTTLE_MS = SECOND_MS;

/** Reachability can be wrong, so it never prevents a request. Each sync repeats failed ones instead. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** Resolves when the fetches in progress for the queries under `queryKey` have ended. */
export function waitForFetches(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey, fetchStatus: "fetching" },
    { cancelRefetch: false },
  );
}

/**
 * Invalidates the queries under `queryKey`. A fetch in progress can be older than the change, and it
 * finishes first, because frequent changes would otherwise cancel every fetch.
 */
export async function refetchAfterChange(
  queryClient: QueryClient,
  queryKey: QueryKey,
  { throwOnError = false } = {},
): Promise<void> {
  await waitForFetches(queryClient, queryKey);
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false, throwOnError });
}

export function refetchFailedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries(
    { predicate: ({ state }) => state.status === "error" },
    { cancelRefetch: false },
  );
}
