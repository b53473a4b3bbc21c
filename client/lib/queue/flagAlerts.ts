import { differenceBy } from "es-toolkit";

import type { Dependencies } from "@/lib/dependencies";
import type { PushChannel } from "@/services/push";
import { type Flag, MAX_POLLED_ITEM_COUNT } from "@shared/schemas/queue";

import { updateNotifications } from "./flagNotifications";
import type { QueueState, QueueStore } from "./queueStore";

export interface FlagAlerts {
  /** Adds the open flags of a `POST /locations` response to the queue, and alerts for new ones. */
  receiveOpenItems: (items: Flag[]) => Promise<void>;
}

interface FlagAlertDependencies extends Dependencies<
  "onClose" | "reportError" | "services" | "userId"
> {
  queue: QueueStore;
  pushChannel: PushChannel | undefined;
  /** An earlier flag raises no alert. */
  signedInAt: string;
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
export function startFlagAlerts(dependencies: FlagAlertDependencies): FlagAlerts {
  const { onClose, pushChannel, queue, reportError, services, signedInAt, userId } = dependencies;
  const { notifications } = services;

  // Updates run in sequence, so that a dismissal never precedes the notification that it removes.
  let lastUpdate = Promise.resolve();
  function handleQueueChange(state: QueueState, previousState: QueueState): void {
    if (state.openItems === previousState.openItems) return;
    lastUpdate = lastUpdate
      .then(() => updateNotifications(notifications, { state, previousState, signedInAt, userId }))
      .catch(reportError);
  }

  async function receiveItems(items: Flag[]): Promise<void> {
    queue.storeItems(items);
    await lastUpdate;
  }

  onClose(queue.subscribe(handleQueueChange));
  // The next user of the phone must not see this user's alerts.
  onClose(() => handleQueueChange({ ...queue.getState(), openItems: [] }, queue.getState()));

  if (pushChannel) onClose(pushChannel.onFlag(receiveItems));

  return {
    receiveOpenItems: async (items) => {
      if (isRefreshNeeded(queue.getState(), items)) await queue.refreshItems();
      await receiveItems(items);
      // Android pauses the channel's own reconnection timer in the background.
      await pushChannel?.registerDevice();
    },
  };
}
