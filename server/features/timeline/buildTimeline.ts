import { memoize, round } from "es-toolkit";

import { findPositionAt, getTotalMs, splitRoute } from "@shared/rules/agentRoute";
import { getCoordinates } from "@shared/rules/geometry";
import { type TimeRange, toTimestamp } from "@shared/rules/time";
import type { Coordinates } from "@shared/schemas/common";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Timeline, TimelineEvent } from "@shared/schemas/timeline";

import { getDutyPeriods, getWorkPeriods, type TimelineShift } from "./dutyPeriods";
import { getEventTotals, getHourlyActivity } from "./eventMetrics";
import { selectReliableFixes } from "./reliableFixes";
import { findGaps, getRouteDistanceM, getZoneTimes } from "./routeMetrics";
import { findVisits } from "./visits";
import { createZoneLocator, type FindZoneName, type ZoneArea } from "../zones/zoneLocator";

/** About 0.1 m. Further digits are noise, which does not compress. */
const COORDINATE_DIGIT_COUNT = 6;

interface DayRecords {
  /** In time order. */
  events: TimelineEvent[];
  /** In time order. */
  fixes: AgentLocation[];
  /** In time order. */
  shifts: TimelineShift[];
  zones: ZoneArea[];
}

function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: round(lat, COORDINATE_DIGIT_COUNT), lng: round(lng, COORDINATE_DIGIT_COUNT) };
}

function roundFix(fix: AgentLocation): AgentLocation {
  return { ...roundCoordinates(fix), accuracyM: Math.round(fix.accuracyM), at: fix.at };
}

function locateEvent(
  event: TimelineEvent,
  segments: AgentLocation[][],
  findZoneName: FindZoneName,
): TimelineEvent {
  const position = getCoordinates(event) ?? findPositionAt(segments, event.at);
  if (!position) return event;
  const zoneName = event.zoneName ?? findZoneName(position);
  return { ...event, ...roundCoordinates(position), zoneName };
}

export function buildTimeline(records: DayRecords, day: TimeRange, nowMs: number): Timeline {
  const { events, fixes, shifts, zones } = records;
  const findZoneName = memoize(createZoneLocator(zones));
  const now = toTimestamp(nowMs);
  const { dutyPeriods, breaks } = getDutyPeriods(shifts, day, now);
  const workPeriods = getWorkPeriods({ dutyPeriods, breaks });
  // Time on duty stops at an open shift's last record, but a gap runs on.
  const periodsUntilNow = getWorkPeriods(
    getDutyPeriods(
      shifts.map((shift) => ({ ...shift, lastRecordAt: now })),
      day,
      now,
    ),
  );
  const segments = splitRoute(selectReliableFixes(fixes).map(roundFix), workPeriods);
  const route = segments.flat();

  return {
    events: events.map((event) => locateEvent(event, segments, findZoneName)),
    route,
    dutyPeriods,
    breaks,
    gaps: findGaps(route, periodsUntilNow, findZoneName).map((gap) => ({
      ...gap,
      isRunning: gap.end === now,
    })),
    visits: findVisits({ route, events, zones }, workPeriods, findZoneName),
    summary: {
      ...getEventTotals(events),
      onDutyMs: getTotalMs(workPeriods),
      distanceM: getRouteDistanceM(segments),
      zoneTimes: getZoneTimes(segments, findZoneName),
      hours: getHourlyActivity(events, workPeriods, day),
    },
  };
}
