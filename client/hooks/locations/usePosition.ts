import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import { usePermissionStatus } from "@/hooks/permissions/usePermissionStatus";
import type { AgentLocation } from "@shared/schemas/locations";

/** Returns the last known fix, of any age, and updates it while the screen is focused. */
export function usePosition(): AgentLocation | null {
  const { position } = useSession();
  const isGranted = usePermissionStatus("location") === "granted";
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isGranted && isFocused) return position.watchPosition();
  }, [position, isGranted, isFocused]);

  return useStore(position, (state) => state.fix);
}
