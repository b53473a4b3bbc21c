import type { DeviceClock } from "./system";

/** The JavaScript runtime's own clock and timers. */
export const systemClock: DeviceClock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
