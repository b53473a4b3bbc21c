import { useEffect, useRef, useState } from "react";

import { useRuntime } from "@/context/RuntimeContext";
import { SECOND_MS } from "@shared/rules/time";

const DEFAULT_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the corrected time in milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { clock, services } = useRuntime();
  const [nowMs, setNowMs] = useState(clock.getEpochMs);
  const previousIntervalMsRef = useRef(intervalMs);

  useEffect(() => {
    // When `intervalMs` becomes shorter, the current value is already too old.
    const firstDelayMs = intervalMs < previousIntervalMsRef.current ? 0 : intervalMs;
    previousIntervalMsRef.current = intervalMs;
    let cancelTimer = services.deviceClock.startTimer(updateTime, firstDelayMs);
    function updateTime(): void {
      cancelTimer();
      cancelTimer = services.deviceClock.startTimer(updateTime, intervalMs);
      setNowMs(clock.getEpochMs());
    }
    const unsubscribe = services.appLifecycle.onForeground(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [clock, services, intervalMs]);

  return nowMs;
}
