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

function buildLines(paths: Coordinates[][], tone: Tone): MapLine[] {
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

/** With `highlightedRange`, the rest of the route is grey. */
export function buildRouteLines(
  segments: RouteSegment[],
  highlightedRange: TimeRange | null,
): MapLine[] {
  const paths = segments.map((segment) => segment.path);
  if (!highlightedRange) return buildLines(paths, "primary");
  const highlightedPaths = segments.map((segment) => clipPath(segment, highlightedRange));
  return [...buildLines(paths, "foregroundMuted"), ...buildLines(highlightedPaths, "primary")];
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

/** Returns the box around the fixes and the entries in `range`, or null when it has none. */
export function getRouteBounds(
  route: AgentLocation[],
  entries: TimelineEntry[],
  range: TimeRange | null = null,
): Bounds | null {
  const isInRange = ({ at }: { at: string }): boolean =>
    !range || (at >= range.start && at < range.end);
  const entryPositions = entries.filter(isInRange).flatMap((entry) => entry.position ?? []);
  return getBounds([], [...route.filter(isInRange), ...entryPositions]);
}
