import { differenceBy, differenceWith, groupBy, isEqual, partition } from "es-toolkit";
import pLimit from "p-limit";

import type { ZoneContextStore } from "@/lib/checks/zoneContext";
import type { Dependencies } from "@/lib/dependencies";
import type { ShiftStore } from "@/lib/shifts/shiftStore";
import type { LocalNotification } from "@/services/notifications";
import { formatCount, joinDetails } from "@shared/format/text";
import { MINUTE_MS } from "@shared/rules/time";

import { type ActiveObservation, selectActiveObservations } from "./activeObservations";
import { formatObservationPurpose } from "./observationText";

export const DUE_NOTIFICATION_PREFIX = "observation:";

/** iOS keeps at most 64 scheduled notifications. */
const MAX_SCHEDULED_COUNT = 30;
/** One patrol starts many stays. Those of a zone that end within this interval share a notification. */
const STAY_GROUP_INTERVAL_MS = 15 * MINUTE_MS;

type DueNotification = LocalNotification & { dueAtMs: number };

function getGroupKey({ id, violationCode, zoneId, dueAtMs }: ActiveObservation): string {
  return violationCode ? id : `${zoneId}:${Math.floor(dueAtMs / STAY_GROUP_INTERVAL_MS)}`;
}

function buildNotifications(observations: ActiveObservation[]): DueNotification[] {
  return Object.entries(groupBy(observations, getGroupKey)).flatMap(([key, group]) => {
    const last = group.at(-1);
    if (!last || last.dueAtMs === Infinity) return [];
    return {
      id: DUE_NOTIFICATION_PREFIX + key,
      channel: "observations",
      title: `Time is up for ${group.length === 1 ? last.plate : formatCount(group.length, "vehicle")}`,
      body: joinDetails(last.zone.name, formatObservationPurpose(last)),
      dueAtMs: last.dueAtMs,
    };
  });
}

/** Keeps a notification scheduled for the user's observations, while they are on duty. */
export function scheduleDueNotifications({
  clock,
  onClose,
  reportError,
  services: { notifications },
  shift,
  userId,
  zoneContext,
}: Dependencies<"clock" | "onClose" | "reportError" | "services" | "userId"> & {
  shift: ShiftStore;
  zoneContext: ZoneContextStore;
}): void {
  // A dismissal must not overtake the scheduling that it cancels.
  const limitUpdates = pLimit(1);
  let currentNotifications: DueNotification[] = [];

  async function replaceNotifications(observations: ActiveObservation[]): Promise<void> {
    const nowMs = clock.getEpochMs();
    const [past, future] = partition(
      buildNotifications(observations),
      ({ dueAtMs }) => dueAtMs <= nowMs,
    );
    const scheduled = future.slice(0, MAX_SCHEDULED_COUNT);
    const previousNotifications = currentNotifications;
    currentNotifications = [...past, ...scheduled];

    for (const { id } of differenceBy(
      previousNotifications,
      currentNotifications,
      (item) => item.id,
    )) {
      await notifications.dismissNotification(id);
    }
    for (const { dueAtMs, ...notification } of differenceWith(
      scheduled,
      previousNotifications,
      isEqual,
    )) {
      await notifications.showNotification({ ...notification, delayMs: dueAtMs - nowMs });
    }
  }

  function updateNotifications(): void {
    const observations = shift.getState().shift
      ? selectActiveObservations(zoneContext.getState(), clock.getEpochMs())
      : [];
    limitUpdates(
      replaceNotifications,
      observations.filter(({ agentId }) => agentId === userId),
    ).catch(reportError);
  }

  onClose(zoneContext.subscribe(updateNotifications));
  onClose(shift.subscribe(updateNotifications));
  onClose(() => void limitUpdates(replaceNotifications, []).catch(reportError));
  updateNotifications();
}
