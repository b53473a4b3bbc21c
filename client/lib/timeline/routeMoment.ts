import { findPositionAt } from "@shared/rules/agentRoute";
import { findZonesContainingPoint, getCoordinates } from "@shared/rules/geometry";
import type { TimeRange } from "@shared/rules/time";
import type { Coordinates } from "@shared/schemas/common";
import type { Timeline } from "@shared/schemas/timeline";
import type { Zone } from "@shared/schemas/zones";

import type { RouteSegment } from "./routeLayers";
import { OUTSIDE_ZONES_LABEL } from "../agents/agentStatus";

export interface RouteMoment {
  /** In a gap, the last known position. */
  position: Coordinates | null;
  isLocated: boolean;
  /** The zone's name, or the reason that there is none. */
  label: string;
}

/** Returns where the agent was at the time `at`. */
export function getRouteMoment(
  day: Pick<Timeline, "gaps" | "dutyPeriods"> & { segments: RouteSegment[] },
  zones: Zone[],
  at: string,
): RouteMoment {
  const includesTime = ({ start, end }: TimeRange): boolean => start <= at && at <= end;
  if (!day.dutyPeriods.some(includesTime))
    return { position: null, isLocated: false, label: "Off duty" };

  const segmentFixes = day.segments.map((segment) => segment.fixes);
  const position = findPositionAt(segmentFixes, at);
  if (!position) {
    const gap = day.gaps.find(includesTime);
    return { position: gap ? getCoordinates(gap) : null, isLocated: false, label: "No location" };
  }

  const [zone] = findZonesContainingPoint(zones, position);
  return { position, isLocated: true, label: zone?.name ?? OUTSIDE_ZONES_LABEL };
}
