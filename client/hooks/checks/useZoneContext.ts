import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import type { ZoneContext } from "@/lib/checks/zoneContext";

export function useZoneContext(): ZoneContext {
  return useStore(useSession().zoneContext);
}
