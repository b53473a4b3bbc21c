import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import type { SyncNotice } from "@/lib/sync/syncNotices";

/** Returns the notices that the user has not dismissed, newest first. */
export function useSyncNotices(): SyncNotice[] {
  return useStore(useSession().syncNotices, (state) => state.notices);
}
