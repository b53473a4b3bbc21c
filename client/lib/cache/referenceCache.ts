import { createStore, type StoreApi } from "zustand/vanilla";

import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { Zone } from "@shared/schemas/zones";

import type { SessionCore } from "../session/sessionCore";

export interface ReferenceCacheState {
  zones: Zone[];
  violationCodes: ViolationCode[];
  /** False until the zones have been downloaded once. */
  hasZoneList: boolean;
  /** The time of the last complete refresh of all five lists. */
  lastSyncedAt: string | null;
  isRefreshing: boolean;
}

export type ReferenceCache = StoreApi<ReferenceCacheState>;

export function createReferenceCache(_core: SessionCore): Promise<ReferenceCache> {
  return Promise.resolve(
    createStore<ReferenceCacheState>(() => ({
      zones: [],
      violationCodes: [],
      hasZoneList: false,
      lastSyncedAt: null,
      isRefreshing: false,
    })),
  );
}
