import type { Outbox } from "@/lib/outbox/outbox";
import type { DeviceClock } from "@/services/system";

/** Flushes `outbox`, and resolves after at most `timeoutMs`. Sending continues in the background. */
export function flushWithTimeout(
  outbox: Outbox,
  deviceClock: DeviceClock,
  timeoutMs: number,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = deviceClock.startTimer(resolve, timeoutMs);
    outbox.flushOutbox().finally(cancelTimeout).then(resolve, reject);
  });
}
