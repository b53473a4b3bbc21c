import { differenceBy } from "es-toolkit";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Dependencies } from "@/lib/dependencies";
import { createStoredValue } from "@/lib/storage/storedValue";
import type { PushChannel } from "@/services/push";
import { idSchema, timestampSchema } from "@shared/schemas/common";
import { EVENTS_PATH } from "@shared/schemas/events";
import { MAX_POLLED_ITEM_COUNT, type Flag } from "@shared/schemas/queue";

import { type AlertTarget, getAlertTarget, updateNotifications } from "./flagNotifications";
import type { QueueState, QueueStore } from "./queueStore";

const registrationSchema = z.object({ deviceId: idSchema, signedInAt: timestampSchema });
type Registration = z.infer<typeof registrationSchema>;

/** `pressedTarget` holds a press until the screens exist, which on a cold start is later. */
export interface FlagAlerts extends StoreApi<{ pressedTarget: AlertTarget | null }> {
  clearPressedTarget: () => void;
  /** Adds the open flags of a `POST /locations` response to the queue, and alerts for new ones. */
  receiveOpenItems: (items: Flag[]) => Promise<void>;
}

interface FlagAlertDependencies extends Dependencies<
  | "api"
  | "clock"
  | "onClose"
  | "onSync"
  | "reportError"
  | "services"
  | "signal"
  | "storage"
  | "syncNow"
> {
  queue: QueueStore;
}

/** The registration is created at sign-in, and erased with the user's storage at sign-out. */
async function loadRegistration({
  clock,
  reportError,
  services,
  storage,
}: FlagAlertDependencies): Promise<Registration> {
  const storedValue = createStoredValue(storage, "alertRegistration", registrationSchema);
  const storedRegistration = await storedValue.readValue();
  if (storedRegistration) return storedRegistration;

  const registration = {
    deviceId: services.generateUuid(),
    signedInAt: clock.getTimestamp(),
  };
  await storedValue.writeValue(registration).catch(reportError);
  return registration;
}

function createChannel(
  { api, reportError, services, signal }: FlagAlertDependencies,
  deviceId: string,
): PushChannel | undefined {
  const { createPushChannel, httpClient, appLifecycle, tokenStorage, deviceClock } = services;
  return createPushChannel?.({
    api,
    eventsUrl: httpClient.getUri({ url: EVENTS_PATH }).replace(/^http/, "ws"),
    device: { id: deviceId, platform: appLifecycle.platform, appVersion: appLifecycle.appVersion },
    readToken: tokenStorage.readToken,
    deviceClock,
    signal,
    reportError,
  });
}

/** Whether the newest open items, `polledItems`, imply changes that only a refresh can fetch. */
function isRefreshNeeded({ openItems, resolvedItems }: QueueState, polledItems: Flag[]): boolean {
  if (polledItems.length < MAX_POLLED_ITEM_COUNT) {
    return differenceBy(openItems, polledItems, ({ id }) => id).length > 0;
  }
  const newItems = differenceBy(polledItems, [...openItems, ...resolvedItems], ({ id }) => id);
  return newItems.length === polledItems.length;
}

/** Feeds the queue from the push channel, and keeps one notification for each new open flag. */
export async function startFlagAlerts(dependencies: FlagAlertDependencies): Promise<FlagAlerts> {
  const { onClose, onSync, queue, reportError, services, syncNow } = dependencies;
  const { notifications } = services;
  const { deviceId, signedInAt } = await loadRegistration(dependencies);
  const store = createStore<{ pressedTarget: AlertTarget | null }>(() => ({ pressedTarget: null }));

  // Updates run in sequence, so that a dismissal never precedes the notification that it removes.
  let lastUpdate = Promise.resolve();
  function handleQueueChange(state: QueueState, previousState: QueueState): void {
    if (state.openItems === previousState.openItems) return;
    lastUpdate = lastUpdate
      .then(() => updateNotifications(notifications, { state, previousState, signedInAt }))
      .catch(reportError);
  }

  async function receiveItems(items: Flag[]): Promise<void> {
    queue.storeItems(items);
    await lastUpdate;
  }

  onClose(queue.subscribe(handleQueueChange));
  onClose(notifications.onPress((id) => store.setState({ pressedTarget: getAlertTarget(id) })));
  // The next user of the phone must not see this user's alerts.
  onClose(() => handleQueueChange({ ...queue.getState(), openItems: [] }, queue.getState()));

  const channel = createChannel(dependencies, deviceId);
  if (channel) {
    onClose(channel.onFlag(receiveItems));
    onClose(channel.onConnect(async () => void (await queue.refreshItems())));
    onClose(channel.onAccessChange(syncNow));
    onSync(channel.registerDevice);
  }

  return {
    ...store,
    clearPressedTarget: () => store.setState({ pressedTarget: null }),
    receiveOpenItems: async (items) => {
      if (isRefreshNeeded(queue.getState(), items)) await queue.refreshItems();
      await receiveItems(items);
      // Android pauses the channel's own reconnection timer in the background.
      await channel?.registerDevice();
    },
  };
}
