import { differenceBy, unionBy } from "es-toolkit";

import type { LocalNotification, Notifications } from "@/services/notifications";
import { formatCount, joinDetails } from "@shared/format/text";
import type { Flag } from "@shared/schemas/queue";

import type { QueueState } from "./queueStore";

/** More flags than this at one time share one notification. */
const MAX_SEPARATE_ALERT_COUNT = 5;

const ITEM_ID_PREFIX = "flag:";
const SUMMARY_ID = "flags";

/** What a pressed notification opens: one item, or the queue when `queueItemId` is null. */
export interface AlertTarget {
  queueItemId: string | null;
}

/** Returns null for a notification that is not about flags. */
export function getAlertTarget(notificationId: string): AlertTarget | null {
  if (notificationId === SUMMARY_ID) return { queueItemId: null };
  if (!notificationId.startsWith(ITEM_ID_PREFIX)) return null;
  return { queueItemId: notificationId.slice(ITEM_ID_PREFIX.length) };
}

export function getNotificationId(item: Flag): string {
  return ITEM_ID_PREFIX + item.id;
}

function buildNotifications(items: Flag[]): LocalNotification[] {
  if (items.length > MAX_SEPARATE_ALERT_COUNT) {
    const title = `${formatCount(items.length, "vehicle")} flagged`;
    return [{ id: SUMMARY_ID, channel: "flags", title, body: "Open the queue to review them." }];
  }
  return items.map((item) => ({
    id: getNotificationId(item),
    channel: "flags",
    title: `${item.plate} flagged`,
    body: joinDetails(item.zoneName, item.reason),
  }));
}

/** The alerts for the flags that a supervisor has just assigned to the user. */
function buildAssignmentAlerts(
  state: QueueState,
  previousState: QueueState,
  userId: string,
): LocalNotification[] {
  return differenceBy(
    state.openItems,
    [...previousState.openItems, ...previousState.resolvedItems],
    ({ id, assignedAt }) => `${id} ${assignedAt}`,
  )
    .filter(({ assignedTo, assignedByName }) => assignedTo === userId && assignedByName)
    .map((item) => ({
      id: getNotificationId(item),
      channel: "flags",
      title: `${item.assignedByName} assigned ${item.plate} to you`,
      body: joinDetails(item.zoneName, item.reason),
    }));
}

/**
 * Alerts for the items that are new in `state`, and dismisses the alerts of those no longer open.
 * The queue is stored, so an item is new only once, however it arrives and across restarts.
 */
export async function updateNotifications(
  notifications: Notifications,
  {
    state,
    previousState,
    signedInAt,
    userId,
  }: { state: QueueState; previousState: QueueState; signedInAt: string; userId: string },
): Promise<void> {
  const knownItems = [...previousState.openItems, ...previousState.resolvedItems];
  const newItems = differenceBy(state.openItems, knownItems, ({ id }) => id).filter(
    ({ flaggedAt }) => flaggedAt > signedInAt,
  );
  const dismissedIds = differenceBy(previousState.openItems, state.openItems, ({ id }) => id).map(
    getNotificationId,
  );
  if (state.openItems.length === 0) dismissedIds.push(SUMMARY_ID);

  await Promise.all([
    ...unionBy(
      buildAssignmentAlerts(state, previousState, userId),
      buildNotifications(newItems),
      ({ id }) => id,
    ).map((notification) => notifications.showNotification(notification)),
    ...dismissedIds.map((id) => notifications.dismissNotification(id)),
  ]);
}
