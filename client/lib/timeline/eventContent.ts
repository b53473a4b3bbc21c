import { compact } from "es-toolkit";

import { OUTSIDE_ZONES_LABEL } from "@/lib/agents/agentStatus";
import {
  formatChargeAmount,
  formatChargeStatus,
  SERVICE_METHOD_LABELS,
} from "@shared/format/charge";
import { QUEUE_OUTCOME_LABELS } from "@shared/format/queue";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatDay, formatDuration, formatTime } from "@shared/format/time";
import { getElapsedMs } from "@shared/rules/agentRoute";
import { getCoordinates } from "@shared/rules/geometry";
import { getLocalDay, MINUTE_MS } from "@shared/rules/time";
import type { TimelineEvent } from "@shared/schemas/timeline";

import type { EntryBadge, EntryContent } from "./timelineEntry";

/** A shorter delay is an ordinary retry or an undo interval. */
const MIN_LATE_SYNC_MS = 2 * MINUTE_MS;

const SIMPLE_EVENT_CONTENT = {
  shift_start: { icon: "play", tone: "success", title: "Shift started" },
  shift_end: { icon: "stop-circle", tone: "foregroundMuted", title: "Shift ended" },
  break_start: { icon: "coffee", tone: "foregroundMuted", title: "Break started" },
  break_end: { icon: "play", tone: "foregroundMuted", title: "Break ended" },
  pin: { icon: "map-pin", tone: "primary", title: "Sweep pin" },
  observation: { icon: "clock", tone: "warning", title: "Observation" },
  claim: { icon: "navigation", tone: "primary", title: "On the way" },
  assign: { icon: "user-plus", tone: "primary", title: "Flag assigned" },
  release: { icon: "corner-up-left", tone: "foregroundMuted", title: "Flag released" },
  unknown: { icon: "help-circle", tone: "foregroundMuted", title: "Other activity" },
} as const;

type EventOfType<Type> = Extract<TimelineEvent, { type: Type }>;

function describeCharge(charge: EventOfType<"charge">): EntryContent {
  const { status, overrideReason } = charge;
  return {
    ...(charge.kind === "warning"
      ? { icon: "alert-triangle", tone: "warning", title: "Warning" }
      : {
          icon: "file-text",
          tone: "danger",
          title: joinDetails("Charge", formatChargeAmount(charge)),
        }),
    subtitle: joinDetails(charge.violationDescription, charge.zoneName),
    note: overrideReason === null ? undefined : `Override reason: ${overrideReason}`,
    badges: compact<EntryBadge | false>([
      (status !== "issued" || charge.isSuspended) && {
        label: formatChargeStatus(charge),
        tone: "foregroundMuted",
      },
      Boolean(charge.replacesChargeId) && { label: "Correction", tone: "primary" },
      overrideReason !== null && { label: "Override", tone: "warning" },
      charge.isUnderReview && { label: "Under review", tone: "warning" },
    ]),
    plate: charge.plate,
    chargeId: charge.chargeId,
  };
}

function describePrint({ printNumber, plate, chargeId }: EventOfType<"print">): EntryContent {
  const isReprint = printNumber > 1;
  return {
    icon: "printer",
    tone: "foregroundMuted",
    title: isReprint ? "Ticket reprinted" : "Ticket printed",
    subtitle: joinDetails(isReprint ? `Print ${printNumber}` : "First print", plate),
    chargeId,
  };
}

function describeResolution(resolution: EventOfType<"resolve">): EntryContent {
  const responseTime = formatDuration(getElapsedMs(resolution.flaggedAt, resolution.at));
  return {
    icon: "flag",
    tone: "success",
    title: QUEUE_OUTCOME_LABELS[resolution.outcome],
    subtitle: joinDetails("Flag resolved", resolution.zoneName),
    note: `Flagged ${responseTime} earlier: ${resolution.reason}`,
    plate: resolution.plate,
    chargeId: resolution.chargeId ?? undefined,
  };
}

function describeChecks(run: EventOfType<"checks">, timeZone: string): EntryContent {
  const { checkCount, authorisedCount, endedAt, zoneName } = run;
  return {
    icon: "search",
    tone: "primary",
    title: `${formatCount(checkCount, "vehicle")} checked`,
    subtitle: joinDetails(
      checkCount > 1 && `Until ${formatTime(endedAt, timeZone)}`,
      `${authorisedCount} authorised`,
    ),
    note: zoneName === null ? undefined : `In ${zoneName}`,
  };
}

function formatEventZone(event: TimelineEvent): string {
  return event.zoneName ?? (getCoordinates(event) ? OUTSIDE_ZONES_LABEL : "No location");
}

function describeShiftEvent(event: EventOfType<"shift_start" | "shift_end">): EntryContent {
  const content = { ...SIMPLE_EVENT_CONTENT[event.type], subtitle: formatEventZone(event) };
  if (event.type === "shift_start" && event.refId) {
    return { ...content, icon: "smartphone", title: "Continued on another phone" };
  }
  if (event.type === "shift_end" && event.isAutomatic) {
    return describeAutomaticEnd("The app wasn't used for over 2 hours");
  }
  return content;
}

export function describeAutomaticEnd(subtitle: string): EntryContent {
  return { icon: "stop-circle", tone: "warning", title: "Shift ended automatically", subtitle };
}

function describeAction(event: TimelineEvent, timeZone: string): EntryContent {
  switch (event.type) {
    case "checks":
      return describeChecks(event, timeZone);
    case "charge":
      return describeCharge(event);
    case "print":
      return describePrint(event);
    case "service":
      return {
        icon: "clipboard",
        tone: "foregroundMuted",
        title: SERVICE_METHOD_LABELS[event.method],
        subtitle: event.plate,
        chargeId: event.chargeId,
      };
    case "resolve":
      return describeResolution(event);
    case "shift_start":
    case "shift_end":
      return describeShiftEvent(event);
    default:
      return {
        ...SIMPLE_EVENT_CONTENT[event.type],
        subtitle: formatEventZone(event),
        plate: "plate" in event ? event.plate : undefined,
      };
  }
}

/** `Synced at 09:20`, `Synced at 09:20 on 8 January`, or null for an event that arrived on time. */
function formatLateSync({ at, receivedAt }: TimelineEvent, timeZone: string): string | null {
  if (getElapsedMs(at, receivedAt) < MIN_LATE_SYNC_MS) return null;
  const text = `Synced at ${formatTime(receivedAt, timeZone)}`;
  const syncDay = getLocalDay(receivedAt, timeZone);
  return syncDay === getLocalDay(at, timeZone) ? text : `${text} on ${formatDay(syncDay)}`;
}

export function describeEvent(event: TimelineEvent, timeZone: string): EntryContent {
  const content = describeAction(event, timeZone);
  return { ...content, subtitle: joinDetails(content.subtitle, formatLateSync(event, timeZone)) };
}
