import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { SECOND_MS } from "@shared/rules/time";

import { ApiError } from "./api";
import { isUnauthenticatedError } from "./errors";
import { markSessionExpired } from "./session";

function detectExpiredSession(error: Error): void {
  if (isUnauthenticatedError(error)) markSessionExpired(queryClient);
}

export const queryClient: QueryClient = new QueryClient({
  // Without a connection, a request fails and says so instead of waiting.
  defaultOptions: {
    queries: { retry: false, networkMode: "always" },
    mutations: { networkMode: "always" },
  },
  queryCache: new QueryCache({ onError: detectExpiredSession }),
  mutationCache: new MutationCache({
    onError: (error) => {
      detectExpiredSession(error);
      // The server refuses a change to a record that is not as the page shows it.
      if (error instanceof ApiError && !error.details.fields) void queryClient.invalidateQueries();
    },
    // One change can affect any page, and only the visible page fetches again.
    onSuccess: () => queryClient.invalidateQueries(),
  }),
});

/** Officers, motorists and providers change records while a page is open. */
export const REFRESH_INTERVAL_MS = 30 * SECOND_MS;
