import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { isUnauthenticatedError } from "./errors";
import { showError } from "./notifications";
import { sessionQuery } from "./session";

function endExpiredSession(error: Error): void {
  if (isUnauthenticatedError(error)) queryClient.setQueryData(sessionQuery.queryKey, null);
}

export const queryClient: QueryClient = new QueryClient({
  // Without a connection, a request fails and says so instead of waiting.
  defaultOptions: {
    queries: { retry: false, networkMode: "always" },
    mutations: { networkMode: "always" },
  },
  queryCache: new QueryCache({ onError: endExpiredSession }),
  mutationCache: new MutationCache({
    onError: (error) => {
      // The sign-in page replaces the form that would have shown this error.
      if (isUnauthenticatedError(error)) showError(error);
      endExpiredSession(error);
    },
    // One change can affect any page, and only the visible page fetches again.
    onSuccess: () => queryClient.invalidateQueries(),
  }),
});
