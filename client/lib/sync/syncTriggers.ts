import { MINUTE_MS } from "@shared/rules/time";

import type { SessionCore } from "@/lib/session/sessionCore";

export const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

/** Syncs now, on reconnection, on foregrounding, and 15 minutes after the last of those. */
export function startSyncTriggers(core: SessionCore): void {
  const { deviceClock, appLifecycle } = core.services;
  let cancelTimer: (() => void) | undefined;

  function triggerSync(): void {
    cancelTimer?.();
    cancelTimer = deviceClock.startTimer(triggerSync, SYNC_INTERVAL_MS);
    void core.syncNow();
  }

  core.onClose(() => cancelTimer?.());
  core.onClose(appLifecycle.onForeground(triggerSync));
  core.onClose(
    core.connectivity.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) triggerSync();
    }),
  );
  triggerSync();
}
