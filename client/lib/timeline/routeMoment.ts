import { compact, maxBy } from "es-toolkit";

import { OUTSIDE_ZONES_LABEL } from "@/lib/agents/agentStatus";
import { findPositionAt } from "@shared/rules/agentRoute";
import { findZonesContainingPoint, getCoordinates } from "@shared/rules/geometry";
import type { TimeRange } from "@shared/rules/time";
import type { Coordinates } from "@shared/schemas/common";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Timeline, TimelineEvent } from "@shared/schemas/timeline";
import type { Zone } from "@shared/schemas/zones";

import type { RouteSegment } from "./routeLayers";

export interface RouteMoment {
  /** Unless `isLocated`, the last known position. */
  position: Coordinates | null;
  isLocated: boolean;
  /** The zone's name, or the reason that there is none. */
  label: string;
}

type RouteDay = Pick<Timeline, "route" | "events" | "dutyPeriods" | "breaks"> & {
  segments: RouteSegment[];
};

/** A pin or a charge records its own position, also during a gap in the route. */
function findLastLocatedRecord(
  { route, events }: RouteDay,
  { start, end }: TimeRange,
): AgentLocation | TimelineEvent | undefined {
  const isInRange = ({ at }: { at: string }): boolean => start <= at && at <= end;
  const fix = route.findLast(isInRange);
  const event = events.filter(isInRange).findLast(getCoordinates);
  return maxBy(compact([fix, event]), ({ at }) => Date.parse(at));
}

/** Returns where the agent was at the time `at`. */
export function getRouteMoment(day: RouteDay, zones: Zone[], at: string): RouteMoment {
  const period = day.dutyPeriods.find(({ start, end }) => start <= at && at <= end);
  if (!period) return { position: null, isLocated: false, label: "Off duty" };
  if (day.breaks.some(({ start, end }) => start <= at && at < end)) {
    return { position: null, isLocated: false, label: "On a break" };
  }

  const lastRecord = findLastLocatedRecord(day, { start: period.start, end: at });
  const lastPosition = lastRecord ? getCoordinates(lastRecord) : null;
  const segmentFixes = day.segments.map((segment) => segment.fixes);
  const position = lastRecord?.at === at ? lastPosition : findPositionAt(segmentFixes, at);
  if (!position) return { position: lastPosition, isLocated: false, label: "No location" };

  const [zone] = findZonesContainingPoint(zones, position);
  return { position, isLocated: true, label: zone?.name ?? OUTSIDE_ZONES_LABEL };
}
