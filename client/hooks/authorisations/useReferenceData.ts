import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import type { ReferenceCacheState } from "@/lib/authorisations/referenceCache";

/** Returns the cached zones and violation codes, with the state of the cache. */
export function useReferenceData(): ReferenceCacheState {
  return useStore(useSession().referenceCache);
}
