import { QueryClient } from "@tanstack/react-query";

/** Reachability can be wrong, so it never prevents a request. Each sync refetches instead. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}
