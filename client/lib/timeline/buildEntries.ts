import { groupBy, sortBy } from "es-toolkit";

import { getAgentTone } from "@/lib/agents/agentStatus";
import { SERVICE_METHOD_LABELS } from "@shared/format/charge";
import { joinDetails } from "@shared/format/text";
import { formatAge, formatDuration } from "@shared/format/time";
import { getElapsedMs, selectFixes } from "@shared/rules/agentRoute";
import { getCoordinates } from "@shared/rules/geometry";
import { MINUTE_MS, type TimeRange } from "@shared/rules/time";
import { SHIFT_TIMEOUT_HOURS } from "@shared/schemas/shifts";
import type {
  DutyPeriod,
  LocationGap,
  Timeline,
  TimelineEvent,
  ZoneVisit,
} from "@shared/schemas/timeline";

import { describeAutomaticEnd, describeEvent } from "./eventContent";
import type { EntryContent, TimelineEntry } from "./timelineEntry";

const NUMBERED_TYPES: TimelineEvent["type"][] = ["charge", "resolve", "pin"];

const SHIFT_NOTES = {
  carriedOver: {
    icon: "moon",
    tone: "success",
    title: "Already on duty",
    subtitle: "The shift started before midnight",
  },
  overnight: {
    icon: "moon",
    tone: "success",
    title: "Shift continues",
    subtitle: "See the next day",
  },
  replaced: describeAutomaticEnd("The last record before the next shift"),
  timeout: describeAutomaticEnd(`Nothing was recorded for ${SHIFT_TIMEOUT_HOURS} hours`),
} satisfies Record<string, EntryContent>;

function buildEventEntries(events: TimelineEvent[], timeZone: string): TimelineEntry[] {
  const countsByType = new Map<TimelineEvent["type"], number>();
  return events.map((event) => {
    const count = (countsByType.get(event.type) ?? 0) + 1;
    countsByType.set(event.type, count);
    return {
      ...describeEvent(event, timeZone),
      id: event.id,
      type: event.type,
      at: event.at,
      period: event.type === "checks" ? { start: event.at, end: event.endedAt } : undefined,
      position: getCoordinates(event),
      sequenceNumber: NUMBERED_TYPES.includes(event.type) ? count : undefined,
    };
  });
}

/** Moves the first print and the service of each of the day's charges into its entry. */
function mergeIntoChargeEntries(
  entries: TimelineEntry[],
  events: TimelineEvent[],
): TimelineEntry[] {
  const chargeIds = new Set(
    events.flatMap((event) => (event.type === "charge" ? event.chargeId : [])),
  );
  const mergedEvents = events
    .filter((event) => event.type === "service" || event.type === "print")
    .filter(
      (event) =>
        chargeIds.has(event.chargeId) && (event.type === "service" || event.printNumber === 1),
    );
  const eventsByChargeId = groupBy(mergedEvents, ({ chargeId }) => chargeId);

  return entries.map((entry) => {
    const chargeEvents = eventsByChargeId[entry.chargeId ?? ""] ?? [];
    if (entry.type !== "charge") {
      return { ...entry, isMerged: chargeEvents.some(({ id }) => id === entry.id) };
    }
    const labels = chargeEvents.map((event) =>
      event.type === "print" ? "Printed" : SERVICE_METHOD_LABELS[event.method],
    );
    return { ...entry, subtitle: joinDetails(entry.subtitle, ...labels) };
  });
}

function buildVisitEntry(visit: ZoneVisit): TimelineEntry {
  return {
    id: `visit-${visit.zoneId}-${visit.start}`,
    type: "visit",
    at: visit.start,
    period: visit,
    position: null,
    icon: "log-in",
    tone: "primary",
    title: `Arrived in ${visit.zoneName}`,
    stripLabel: visit.zoneName,
    subtitle: `Stayed ${formatDuration(Math.max(MINUTE_MS, getElapsedMs(visit.start, visit.end)))}`,
  };
}

function buildGapEntry(gap: LocationGap): TimelineEntry {
  const position = getCoordinates(gap);
  const lastSeenText = gap.zoneName ? `Last seen in ${gap.zoneName}` : "Last seen outside zones";
  return {
    id: `gap-${gap.start}`,
    type: "gap",
    at: gap.start,
    period: gap,
    stripLabel: "No GPS",
    position,
    icon: "wifi-off",
    tone: "warning",
    title: `No location for ${formatDuration(getElapsedMs(gap.start, gap.end))}${gap.isRunning ? " so far" : ""}`,
    subtitle: position ? lastSeenText : "No earlier position",
  };
}

function buildBreakEntry({ start, end }: TimeRange): TimelineEntry {
  return {
    id: `break-${start}`,
    type: "break",
    at: start,
    period: { start, end },
    stripLabel: "Break",
    position: null,
    icon: "coffee",
    tone: "foregroundMuted",
    title: joinDetails("Break", formatDuration(getElapsedMs(start, end))),
    subtitle: "Location not shared",
  };
}

function buildShiftNote(name: keyof typeof SHIFT_NOTES, at: string): TimelineEntry {
  return { ...SHIFT_NOTES[name], id: `${name}-${at}`, type: "shift_note", at, position: null };
}

function buildLastSeenEntry(
  period: DutyPeriod,
  { route, breaks }: Timeline,
  nowMs: number,
): TimelineEntry {
  const lastFix = selectFixes(route, period).at(-1);
  return {
    id: "last-seen",
    type: "last_seen",
    at: period.end,
    position: lastFix ? getCoordinates(lastFix) : null,
    icon: "navigation",
    tone: getAgentTone(lastFix?.at ?? null, nowMs),
    title: breaks.some(({ isRunning }) => isRunning) ? "On a break" : "Still on duty",
    subtitle: lastFix ? `Last seen ${formatAge(lastFix.at, nowMs)}` : "No location yet",
  };
}

/** Explains a start or an end of `period` that has no shift event. */
function buildPeriodEntries(
  period: DutyPeriod,
  timeline: Timeline,
  nowMs: number,
): TimelineEntry[] {
  const { start, end, status, endReason } = period;
  const hasStartEvent = timeline.events.some(
    ({ type, at }) => type === "shift_start" && at === start,
  );
  const entries = hasStartEvent ? [] : [buildShiftNote("carriedOver", start)];
  if (status === "ongoing") entries.push(buildLastSeenEntry(period, timeline, nowMs));
  if (status === "overnight") entries.push(buildShiftNote(status, end));
  if (endReason === "replaced" || endReason === "timeout") {
    entries.push(buildShiftNote(endReason, end));
  }
  return entries;
}

/** Returns the events, breaks, gaps and shift notes of `timeline`, in time order. */
export function buildEntries(timeline: Timeline, timeZone: string, nowMs: number): TimelineEntry[] {
  // A break is one entry, in place of its two events.
  const events = timeline.events.filter(
    ({ type }) => type !== "break_start" && type !== "break_end",
  );
  const entries = [
    ...mergeIntoChargeEntries(buildEventEntries(events, timeZone), events),
    ...timeline.visits.map(buildVisitEntry),
    ...timeline.breaks.map(buildBreakEntry),
    ...timeline.dutyPeriods.flatMap((period) => buildPeriodEntries(period, timeline, nowMs)),
    ...timeline.gaps.map(buildGapEntry),
  ];
  // An arrival precedes the action that is the first evidence of it.
  return sortBy(entries, [
    "at",
    ({ type }) => ["checks", "observation", "print", ...NUMBERED_TYPES].includes(type),
  ]);
}
