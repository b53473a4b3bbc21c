import { compact } from "es-toolkit";

import type { Tone } from "@/constants/theme";
import type { MapLine } from "@/services/map";
import { findPositionAt, removeJitter, selectFixes, splitRoute } from "@shared/rules/agentRoute";
import { type Bounds, getBounds } from "@shared/rules/geometry";
import { subtractBreaks } from "@shared/rules/shiftBreaks";
import type { TimeRange } from "@shared/rules/time";
import type { Coordinates } from "@shared/schemas/common";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Timeline } from "@shared/schemas/timeline";

import type { TimelineEntry } from "./timelineEntry";

/** A part of the route without a gap. */
export interface RouteSegment {
  fixes: AgentLocation[];
  /** The fixes without jitter, for drawing. */
  path: AgentLocation[];
}

export function buildRouteSegments({ route, dutyPeriods, breaks }: Timeline): RouteSegment[] {
  return splitRoute(route, subtractBreaks(dutyPeriods, breaks)).map((fixes) => ({
    fixes,
    path: removeJitter(fixes),
  }));
}

export function buildRouteLines(paths: Coordinates[][], tone: Tone): MapLine[] {
  return paths
    .map((points, index) => ({ id: `${tone}-${index}`, points, tone }))
    .filter((line) => line.points.length > 1);
}

function clipPath({ fixes, path }: RouteSegment, range: TimeRange): Coordinates[] {
  return compact([
    findPositionAt([fixes], range.start),
    ...selectFixes(path, range),
    findPositionAt([fixes], range.end),
  ]);
}

/** Returns one path for each segment: all of it, or only its part in `range`. */
export function getRoutePaths(
  segments: RouteSegment[],
  range: TimeRange | null = null,
): Coordinates[][] {
  return segments.map((segment) => (range ? clipPath(segment, range) : segment.path));
}

/** Returns the box around `paths` and `entries`, or null when they have no position. */
export function getRouteBounds(paths: Coordinates[][], entries: TimelineEntry[]): Bounds | null {
  return getBounds([], [...paths.flat(), ...entries.flatMap((entry) => entry.position ?? [])]);
}
