import { differenceBy } from "es-toolkit";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SessionCore } from "@/lib/session/sessionCore";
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

/** The registration is created at sign-in, and erased with the user's storage at sign-out. */
async function loadRegistration(core: SessionCore): Promise<Registration> {
  const storedValue = createStoredValue(core.storage, "alertRegistration", registrationSchema);
  const storedRegistration = await storedValue.readValue();
  if (storedRegistration) return storedRegistration;

  const registration = {
    deviceId: core.services.generateUuid(),
    signedInAt: core.clock.getTimestamp(),
  };
  await storedValue.writeValue(registration).catch(core.reportError);
  return registration;
}

function createChannel(core: SessionCore, deviceId: string): PushChannel | undefined {
  const { createPushChannel, httpClient, appLifecycle, tokenStorage, deviceClock } = core.services;
  return createPushChannel?.({
    api: core.api,
    eventsUrl: httpClient.getUri({ url: EVENTS_PATH }).replace(/^http/, "ws"),
    device: { id: deviceId, platform: appLifecycle.platform, appVersion: appLifecycle.appVersion },
    readToken: tokenStorage.readToken,
    deviceClock,
    signal: core.signal,
    reportError: core.reportError,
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
export async function startFlagAlerts(core: SessionCore, queue: QueueStore): Promise<FlagAlerts> {
  const { notifications } = core.services;
  const { deviceId, signedInAt } = await loadRegistration(core);
  const store = createStore<{ pressedTarget: AlertTarget | null }>(() => ({ pressedTarget: null }));

  // Updates run in sequence, so that a dismissal never precedes the notification that it removes.
  let lastUpdate = Promise.resolve();
  function handleQueueChange(state: QueueState, previousState: QueueState): void {
    if (state.openItems === previousState.openItems) return;
    lastUpdate = lastUpdate
      .then(() => updateNotifications(notifications, { state, previousState, signedInAt }))
      .catch(core.reportError);
  }

  async function receiveItems(items: Flag[]): Promise<void> {
    await queue.upsertItems(items);
    await lastUpdate;
  }

  core.onClose(queue.subscribe(handleQueueChange));
  core.onClose(
    notifications.onPress((id) => store.setState({ pressedTarget: getAlertTarget(id) })),
  );
  // The next user of the phone must not see this user's alerts.
  core.onClose(() => handleQueueChange({ ...queue.getState(), openItems: [] }, queue.getState()));

  const channel = createChannel(core, deviceId);
  if (channel) {
    core.onClose(channel.onFlag(receiveItems));
    core.onClose(channel.onConnect(queue.refreshItems));
    core.onClose(channel.onAccessChange(core.syncNow));
    core.onSync(channel.registerDevice);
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
