import type { DeviceClock } from "@/services/system";
import { MINUTE_MS, SECOND_MS } from "@shared/rules/time";

const INITIAL_RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

export function getRetryDelayMs(failedAttemptCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failedAttemptCount - 1] ?? MAX_RETRY_DELAY_MS;
}

/** The items that must not be sent yet. Delays are in memory only, so a restart ends them. */
interface ItemDelays {
  delayItem: (id: string, delayMs: number) => void;
  isDelayed: (id: string) => boolean;
  clearDelays: () => void;
}

export function createItemDelays(
  deviceClock: DeviceClock,
  signal: AbortSignal,
  onDelayEnd: () => void,
): ItemDelays {
  const delays = new Map<string, { endMs: number; cancelTimer: () => void }>();

  function clearDelays(): void {
    for (const { cancelTimer } of delays.values()) cancelTimer();
    delays.clear();
  }
  signal.addEventListener("abort", clearDelays);

  return {
    clearDelays,

    delayItem: (id, delayMs) => {
      if (signal.aborted) return;
      delays.get(id)?.cancelTimer();
      const cancelTimer = deviceClock.startTimer(() => {
        delays.delete(id);
        onDelayEnd();
      }, delayMs);
      delays.set(id, { endMs: deviceClock.getMonotonicMs() + delayMs, cancelTimer });
    },

    // The end time decides, because Android pauses timers in the background.
    isDelayed: (id) => deviceClock.getMonotonicMs() < (delays.get(id)?.endMs ?? 0),
  };
}
