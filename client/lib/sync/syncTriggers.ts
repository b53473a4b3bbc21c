import type { ConnectivityStore } from "@/lib/api/connectivity";
import type { Services } from "@/services";
import { MINUTE_MS } from "@shared/rules/time";

export const SYNC_INTERVAL_MS = 15 * MINUTE_MS;

interface SyncTriggerDependencies {
  services: Pick<Services, "appLifecycle" | "deviceClock">;
  connectivity: ConnectivityStore;
  syncNow: () => Promise<void>;
  onClose: (cleanUp: () => void) => void;
}

/** Syncs now, on reconnection, on foregrounding, and 15 minutes after the last of those. */
export function startSyncTriggers({
  services,
  connectivity,
  syncNow,
  onClose,
}: SyncTriggerDependencies): void {
  const { deviceClock, appLifecycle } = services;
  let cancelTimer: (() => void) | undefined;

  function triggerSync(): void {
    cancelTimer?.();
    cancelTimer = deviceClock.startTimer(triggerSync, SYNC_INTERVAL_MS);
    void syncNow();
  }

  onClose(() => cancelTimer?.());
  onClose(appLifecycle.onForeground(triggerSync));
  onClose(connectivity.onReconnect(triggerSync));
  triggerSync();
}
