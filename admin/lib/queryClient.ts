import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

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
    onError: detectExpiredSession,
    // One change can affect any page, and only the visible page fetches again.
    onSuccess: () => queryClient.invalidateQueries(),
  }),
});
