import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/RuntimeContext";

/** Calls `refreshData` every `intervalMs` while the screen is visible. Null disables it. */
export function usePolling(refreshData: () => Promise<unknown>, intervalMs: number | null): void {
  const { deviceClock } = useServices();
  const isFocused = useIsFocused();

  // On duty, iOS keeps running timers while the phone is locked.
  const refreshIfVisible = useEffectEvent(() => {
    if (AppState.currentState !== "background") void refreshData();
  });

  useEffect(() => {
    if (!isFocused || intervalMs === null) return;
    const handleTimeout = (): void => {
      cancelTimer = deviceClock.startTimer(handleTimeout, intervalMs);
      refreshIfVisible();
    };
    let cancelTimer = deviceClock.startTimer(handleTimeout, intervalMs);
    return () => cancelTimer();
  }, [deviceClock, isFocused, intervalMs]);
}
