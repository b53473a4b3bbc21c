import { clusterMarkers } from "@/lib/map/markerClusters";
import type { MapMarker } from "@/services/map";
import { getInitials } from "@shared/format/text";
import { formatTime } from "@shared/format/time";

import type { TimelineEntry, TimelineFilter } from "./timelineEntry";

/** A nearer badge covers part of the number of the one below it. */
const MIN_BADGE_DISTANCE_POINTS = 26;

interface MarkerOptions {
  agentName: string;
  timeZone: string;
  filter: TimelineFilter;
  /** Null until the map has reported its viewport. */
  zoom: number | null;
  selectedEntryId?: string;
}

/** Unfiltered, only charges show their numbers, because a badge for every event hides the route. */
function getLabel(entry: TimelineEntry, options: MarkerOptions): string | undefined {
  const { agentName, filter, selectedEntryId } = options;
  if (entry.type === "last_seen") return getInitials(agentName);
  const numberedType = filter === "all" ? "charge" : filter;
  const showsNumber = entry.type === numberedType || entry.id === selectedEntryId;
  return showsNumber ? entry.sequenceNumber?.toString() : undefined;
}

interface EntryMarker extends MapMarker {
  /** Whether the badge may become a dot. */
  canShrink: boolean;
}

function buildMarker(entry: TimelineEntry, options: MarkerOptions): EntryMarker | null {
  const { id, type, position, tone } = entry;
  const isSelected = id === options.selectedEntryId;
  // A print happens at its charge, whose marker it would cover.
  const isHidden = type === "print" && options.filter === "all" && !isSelected;
  if (!position || isHidden) return null;

  const label = getLabel(entry, options);
  return {
    id,
    position,
    tone,
    label,
    isSelected,
    shape: label ? "badge" : "dot",
    accessibilityLabel: `${entry.title} at ${formatTime(entry.at, options.timeZone)}`,
    canShrink: !isSelected && type !== "last_seen",
  };
}

function shrinkOverlappingBadges(markers: EntryMarker[], zoom: number): MapMarker[] {
  const badges = markers.filter(({ shape }) => shape === "badge");
  const clusters = clusterMarkers(badges, zoom, MIN_BADGE_DISTANCE_POINTS);
  const overlappingBadges = new Set(
    clusters.flatMap(({ leaves }) => (leaves.length > 1 ? leaves : [])),
  );
  return markers.map((marker) =>
    marker.canShrink && overlappingBadges.has(marker)
      ? { ...marker, shape: "dot", label: undefined }
      : marker,
  );
}

/** Numbers that would overlap at `options.zoom` are dots, so that they hide nothing. */
export function buildEntryMarkers(entries: TimelineEntry[], options: MarkerOptions): MapMarker[] {
  if (options.zoom === null) return [];
  const markers = entries.flatMap((entry) => buildMarker(entry, options) ?? []);
  return shrinkOverlappingBadges(markers, options.zoom);
}
