import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { IconButton } from "@/components/ui/IconButton";
import { RADIUS, SPACE } from "@/constants/theme";
import { useServices } from "@/context/RuntimeContext";
import { useProfile } from "@/context/SessionContext";
import type { AgentDay } from "@/hooks/timeline/useAgentDay";
import type { TimelineSelection } from "@/hooks/timeline/useTimelineSelection";
import { buildEntryMarkers } from "@/lib/timeline/entryMarkers";
import { buildRouteLines, getRouteBounds, getRoutePaths } from "@/lib/timeline/routeLayers";
import type { TimelineEntry } from "@/lib/timeline/timelineEntry";
import type { MapHandle } from "@/services/map";
import { joinDetails } from "@shared/format/text";
import { formatTime } from "@shared/format/time";
import type { Bounds } from "@shared/rules/geometry";
import type { ListedCheck } from "@shared/schemas/timeline";

import { buildCheckMarkers } from "./RunChecks";

/** Keeps a period's markers below the selection chip. A selected entry is centred, and needs none. */
const SELECTION_CHIP_INSET = 36;

/** `10:40` or `10:00–11:00` */
function formatSelectionTime(
  { selectedEntry, selectedPeriod }: TimelineSelection,
  timeZone: string,
): string | null {
  if (!selectedPeriod) return selectedEntry && formatTime(selectedEntry.at, timeZone);
  return `${formatTime(selectedPeriod.start, timeZone)}–${formatTime(selectedPeriod.end, timeZone)}`;
}

/** At the scale of a whole day, the markers of pins and resolutions would hide the route. */
function selectMarkedEntries(selection: TimelineSelection): TimelineEntry[] {
  const { filter, visibleEntries, selectedEntry, selectedPeriod } = selection;
  if (selectedPeriod) {
    return visibleEntries.filter(({ at }) => at >= selectedPeriod.start && at < selectedPeriod.end);
  }
  if (selectedEntry || filter !== "all") return visibleEntries;
  return visibleEntries.filter(({ type }) => type !== "pin" && type !== "resolve");
}

interface TimelineMapProps {
  agentName: string;
  agentDay: AgentDay;
  dayBounds: Bounds;
  selection: TimelineSelection;
  /** Those of the selected run. */
  checks: ListedCheck[];
  height: number;
  onMarkerPress: (entryId: string) => void;
  onShowWholeDay: () => void;
  onExpand: () => void;
}

/** The map above the timeline. It shows the selected entry or period, or else the whole day. */
export function TimelineMap({
  agentName,
  agentDay,
  dayBounds,
  selection,
  checks,
  height,
  onMarkerPress,
  onShowWholeDay,
  onExpand,
}: TimelineMapProps): ReactNode {
  const { MapView } = useServices();
  const { timeZone } = useProfile().operator;
  const mapRef = useRef<MapHandle>(null);
  const [zoom, setZoom] = useState<number | null>(null);
  const { filter, selectedEntry, selectedPeriod } = selection;

  const paths = getRoutePaths(agentDay.segments, selectedPeriod);
  const entries = selectMarkedEntries(selection);
  const checkMarkers = buildCheckMarkers(checks);
  const selectionBounds =
    selectedEntry && !selectedPeriod
      ? getRouteBounds([], [selectedEntry])
      : getRouteBounds([...paths, checkMarkers.map(({ position }) => position)], entries);
  const selectionTime = formatSelectionTime(selection, timeZone);
  const markerOptions = { agentName, timeZone, filter, zoom, selectedEntryId: selectedEntry?.id };

  const [west, south, east, north] = selectionBounds ?? dayBounds;
  useEffect(() => {
    mapRef.current?.fitBounds([west, south, east, north]);
  }, [west, south, east, north]);

  if (!MapView) return null;
  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        ref={mapRef}
        initialBounds={dayBounds}
        insets={{ top: selectedPeriod ? SELECTION_CHIP_INSET : 0, bottom: 0 }}
        isInteractive={false}
        lines={buildRouteLines(paths, "primary")}
        markers={[...checkMarkers, ...buildEntryMarkers(entries, markerOptions)]}
        onMarkerPress={onMarkerPress}
        onViewportChange={(viewport) => setZoom(viewport.zoom)}
      />
      {selectionTime !== null && (
        <View style={styles.selection}>
          <Chip
            icon="x"
            label={joinDetails(selectionTime, !selectionBounds && "No location")}
            accessibilityLabel="Show the whole day"
            onPress={onShowWholeDay}
          />
        </View>
      )}
      <View style={styles.expand}>
        <IconButton
          icon="maximize-2"
          variant="floating"
          accessibilityLabel="Open the route"
          onPress={onExpand}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  selection: { position: "absolute", top: SPACE.xxs, start: SPACE.sm },
  expand: { position: "absolute", bottom: SPACE.xs, end: SPACE.xs },
});
