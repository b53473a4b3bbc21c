import type { Dependencies } from "@/lib/dependencies";
import type { PushChannel } from "@/services/push";
import { MINUTE_MS, SECOND_MS } from "@shared/rules/time";
import type { ChangeMessage } from "@shared/schemas/events";
import type { ListName } from "@shared/schemas/sync";

import type { ListSync } from "./listSync";

export const SYNC_INTERVAL_MS = 15 * MINUTE_MS;
export const POLL_INTERVAL_MS = 15 * SECOND_MS;

interface SyncTriggerDependencies extends Dependencies<
  "connectivity" | "onClose" | "services" | "signal"
> {
  listSync: ListSync;
  pushChannel: PushChannel | undefined;
  syncNow: () => Promise<void>;
}

/** Asks for changes, unless the socket delivers them or the server is known to be unreachable. */
export async function pollWithoutSocket({
  connectivity,
  listSync,
  pushChannel,
}: Pick<SyncTriggerDependencies, "connectivity" | "listSync" | "pushChannel">): Promise<void> {
  if (connectivity.getState().isOnline && !pushChannel?.isConnected()) await listSync.pollLists();
}

function startForegroundPolling(dependencies: SyncTriggerDependencies): void {
  const { onClose, services, signal } = dependencies;
  let isInForeground = true;
  let cancelTimer: (() => void) | undefined;

  function schedulePoll(): void {
    cancelTimer?.();
    if (!isInForeground || signal.aborted) return;
    cancelTimer = services.deviceClock.startTimer(
      () => void pollWithoutSocket(dependencies).then(schedulePoll),
      POLL_INTERVAL_MS,
    );
  }

  function setForeground(isForeground: boolean): void {
    isInForeground = isForeground;
    schedulePoll();
  }

  onClose(services.appLifecycle.onForeground(() => setForeground(true)));
  onClose(services.appLifecycle.onBackground(() => setForeground(false)));
  onClose(() => cancelTimer?.());
  schedulePoll();
}

function subscribeToChanges(
  { listSync, onClose, services, syncNow }: SyncTriggerDependencies,
  pushChannel: PushChannel,
): void {
  const pullTimersByList = new Map<ListName, () => void>();

  async function handleChange(message: ChangeMessage): Promise<void> {
    if (message.type === "records") {
      return listSync.storeRecords(message.list, message.items, message.deletedIds);
    }
    const { list, maxDelayMs } = message;
    if (pullTimersByList.has(list)) return;
    const cancelTimer = services.deviceClock.startTimer(() => {
      pullTimersByList.delete(list);
      void listSync.pullList(list);
    }, Math.random() * maxDelayMs);
    pullTimersByList.set(list, cancelTimer);
  }

  onClose(pushChannel.onChange(handleChange));
  onClose(pushChannel.onConnect(listSync.syncLists));
  onClose(pushChannel.onAccessChange(syncNow));
  onClose(() => pullTimersByList.forEach((cancelTimer) => cancelTimer()));
}

/**
 * Syncs now, on reconnection, on foregrounding, and 15 minutes after the last of those. Between
 * syncs, changes arrive over the socket, or else by polling.
 */
export function startSyncTriggers(dependencies: SyncTriggerDependencies): void {
  const { connectivity, onClose, pushChannel, services, syncNow } = dependencies;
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
  if (pushChannel) subscribeToChanges(dependencies, pushChannel);
  startForegroundPolling(dependencies);
  triggerSync();
}
