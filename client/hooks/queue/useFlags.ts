import { useQuery } from "@tanstack/react-query";
import { orderBy } from "es-toolkit";
import { useStore } from "zustand";

import { useProfile, useSession } from "@/context/SessionContext";
import { useToday } from "@/hooks/ui/useToday";
import { getDayRange } from "@shared/rules/time";
import { getFlagEndpoint, type Flag } from "@shared/schemas/queue";

/** Returns the open flags in the user's zones, without those that the user has just resolved. */
export function useOpenFlags(): Flag[] {
  return useStore(useSession().queue, (state) => state.openItems);
}

/** Returns the items that any user resolved today, latest first. */
export function useResolvedFlags(): Flag[] {
  const items = useStore(useSession().queue, (state) => state.resolvedItems);
  const { start } = getDayRange(useToday(), useProfile().operator.timeZone);
  const todayItems = items.filter(({ resolvedAt }) => resolvedAt !== null && resolvedAt >= start);
  return orderBy(todayItems, ["resolvedAt"], ["desc"]);
}

interface FlagResult {
  item: Flag | undefined;
  error: unknown;
  refetchItem: () => Promise<unknown>;
}

/** Returns the phone's copy of an item, or fetches one that it lacks, as after an old alert. */
export function useFlag(id: string): FlagResult {
  const { api, queue } = useSession();
  const localItem = useStore(queue, ({ openItems, resolvedItems }) =>
    [...openItems, ...resolvedItems].find((item) => item.id === id),
  );
  const { data, error, refetch } = useQuery({
    queryKey: ["flag", id],
    enabled: localItem === undefined,
    staleTime: 0,
    queryFn: async () => {
      const item = await api.callEndpoint(getFlagEndpoint, { params: { id } });
      queue.storeItems([item]);
      return item;
    },
  });
  return { item: localItem ?? (error ? undefined : data), error, refetchItem: refetch };
}
