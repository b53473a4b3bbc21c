import { compact } from "es-toolkit";

import type { Tone } from "@/constants/theme";
import type { MapLine, MapMarker } from "@/services/map";
import { getInitials } from "@shared/format/text";
import { formatTime } from "@shared/format/time";
import { findPositionAt, removeJitter, selectFixes, splitRoute } from "@shared/rules/agentRoute";
import { type Bounds, getBounds } from "@shared/rules/geometry";
import type { TimeRange } from "@shared/rules/time";
import type { Coordinates } from "@shared/schemas/common";
import type { AgentLocation } from "@shared/schemas/locations";
import type { Timeline } from "@shared/schemas/timeline";

import type { TimelineEntry, TimelineFilter } from "./timelineEntry";

/** A part of the route without a gap. */
export interface RouteSegment {
  fixes: AgentLocation[];
  /** The fixes without jitter, for drawing. */
  path: AgentLocation[];
}

export function buildRouteSegments({ route, dutyPeriods }: Timeline): RouteSegment[] {
  return splitRoute(route, dutyPeriods).map((fixes) => ({ fixes, path: removeJitter(fixes) }));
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

interface MarkerOptions {
  agentName: string;
  timeZone: string;
  filter: TimelineFilter;
  selectedEntryId?: string;
}

/** Unfiltered, only charges show their numbers, because a badge for every event hides the route. */
export function buildEntryMarkers(entries: TimelineEntry[], options: MarkerOptions): MapMarker[] {
  const { agentName, timeZone, filter, selectedEntryId } = options;
  const numberedType = filter === "all" ? "charge" : filter;

  function getLabel(entry: TimelineEntry): string | undefined {
    if (entry.type === "last_seen") return getInitials(agentName);
    const showsNumber = entry.type === numberedType || entry.id === selectedEntryId;
    return showsNumber ? entry.sequenceNumber?.toString() : undefined;
  }

  return entries.flatMap((entry) => {
    const { id, type, position, tone } = entry;
    const isSelected = id === selectedEntryId;
    // A print happens at its charge, whose marker it would cover.
    const isHidden = type === "print" && filter === "all" && !isSelected;
    if (!position || isHidden) return [];

    const label = getLabel(entry);
    const accessibilityLabel = `${entry.title} at ${formatTime(entry.at, timeZone)}`;
    return {
      id,
      position,
      tone,
      label,
      isSelected,
      accessibilityLabel,
      shape: label ? "badge" : "dot",
    };
  });
}

/** Returns the box around `paths` and `entries`, or null when they have no position. */
export function getRouteBounds(paths: Coordinates[][], entries: TimelineEntry[]): Bounds | null {
  return getBounds([], [...paths.flat(), ...entries.flatMap((entry) => entry.position ?? [])]);
}
