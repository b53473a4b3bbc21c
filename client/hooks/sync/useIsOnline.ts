import { useStore } from "zustand";

import { useRuntime } from "@/context/RuntimeContext";

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity, (state) => state.isOnline);
}
