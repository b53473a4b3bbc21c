import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useSession } from "@/context/SessionContext";
import { useDebouncedValue } from "@/hooks/ui/useDebouncedValue";
import {
  addRecentLookup,
  type RecentLookup,
  recentLookupsSchema,
} from "@/lib/checks/recentLookups";
import { createStoredValue } from "@/lib/storage/storedValue";
import { isValidPlate } from "@shared/rules/plate";

const STORAGE_KEY = "recentLookups";
const RECORDING_DEBOUNCE_MS = 800;

interface RecentLookups {
  /** Newest first. Undefined until they have been read from storage. */
  lookups: RecentLookup[] | undefined;
  clearLookups: () => void;
}

/** Returns the user's recent lookups, and adds `plate` to them when it stops changing. */
export function useRecentLookups(plate: string): RecentLookups {
  const { storage, queryClient, clock, reportError } = useSession();
  const storedLookups = createStoredValue(storage, STORAGE_KEY, recentLookupsSchema);
  const stablePlate = useDebouncedValue(plate, RECORDING_DEBOUNCE_MS);
  const { data: lookups, isSuccess } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => (await storedLookups.readValue()) ?? [],
    staleTime: "static",
  });

  function saveLookups(newLookups: RecentLookup[]): void {
    queryClient.setQueryData([STORAGE_KEY], newLookups);
    storedLookups.writeValue(newLookups).catch(reportError);
  }

  const recordLookup = useEffectEvent(() => {
    saveLookups(addRecentLookup(lookups ?? [], { plate: stablePlate, at: clock.getTimestamp() }));
  });

  useEffect(() => {
    if (isSuccess && isValidPlate(stablePlate)) recordLookup();
  }, [isSuccess, stablePlate]);

  return { lookups, clearLookups: () => saveLookups([]) };
}
