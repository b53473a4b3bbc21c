import { useNavigation } from "@react-navigation/native";
import { clamp } from "es-toolkit";
import { type ReactNode, useRef, useState } from "react";

import { MapLayout } from "@/components/map/MapLayout";
import { MapStatusPill } from "@/components/map/MapStatusPill";
import { FilterChips } from "@/components/ui/FilterChips";
import { IconButton } from "@/components/ui/IconButton";
import { useProfile } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import type { AgentDay } from "@/hooks/timeline/useAgentDay";
import { useRoutePanelHeight } from "@/hooks/timeline/useRoutePanelHeight";
import { buildEntryMarkers } from "@/lib/timeline/entryMarkers";
import { buildRouteLines, getRoutePaths } from "@/lib/timeline/routeLayers";
import { getRouteMoment, type RouteMoment } from "@/lib/timeline/routeMoment";
import { filterEntries, TIMELINE_FILTERS, type TimelineFilter } from "@/lib/timeline/timelineEntry";
import type { MapHandle, MapMarker } from "@/services/map";
import { getInitials, joinDetails } from "@shared/format/text";
import { formatDay } from "@shared/format/time";
import type { Bounds } from "@shared/rules/geometry";
import { type TimeRange, toTimestamp } from "@shared/rules/time";

import { RouteTimePanel } from "./RouteTimePanel";

function clampTime(at: string, { start, end }: TimeRange): string {
  return toTimestamp(clamp(Date.parse(at), Date.parse(start), Date.parse(end)));
}

function addAgentMarker(markers: MapMarker[], agentName: string, moment: RouteMoment): MapMarker[] {
  if (!moment.position) return markers;
  const agentMarker: MapMarker = {
    id: "agent",
    position: moment.position,
    shape: "badge",
    tone: moment.isLocated ? "primary" : "foregroundMuted",
    label: getInitials(agentName),
    isSelected: true,
    accessibilityLabel: `${agentName}: ${moment.label}`,
  };
  return [...markers, agentMarker];
}

interface RouteReplayProps {
  agentName: string;
  day: string;
  agentDay: AgentDay;
  bounds: Bounds;
  /** The times of the first entry and the last. */
  range: TimeRange;
  /** Without it, the slider stays at the end of `range` until the user moves it. */
  initialAt: string | undefined;
}

export function RouteReplay({
  agentName,
  day,
  agentDay,
  bounds,
  range,
  initialAt,
}: RouteReplayProps): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useProfile().operator;
  const { zones } = useReferenceData();
  const bottomInset = useRoutePanelHeight();
  const mapRef = useRef<MapHandle>(null);
  const [filter, setFilter] = useState<TimelineFilter>("all");
  const [selectedAt, setSelectedAt] = useState(initialAt);
  const [zoom, setZoom] = useState<number | null>(null);

  // The moving marker replaces the one at the last known position.
  const entries = filterEntries(agentDay.entries, filter).filter(
    ({ type }) => type !== "last_seen",
  );
  const entryMarkers = buildEntryMarkers(entries, { agentName, timeZone, filter, zoom });
  const dayLines = buildRouteLines(getRoutePaths(agentDay.segments), "foregroundMuted");

  const at = clampTime(selectedAt ?? range.end, range);
  const travelledPaths = getRoutePaths(agentDay.segments, { start: range.start, end: at });
  const moment = getRouteMoment(agentDay, zones, at);

  return (
    <MapLayout
      ref={mapRef}
      initialBounds={bounds}
      zones={zones}
      lines={[...dayLines, ...buildRouteLines(travelledPaths, "primary")]}
      markers={addAgentMarker(entryMarkers, agentName, moment)}
      onMarkerPress={(markerId) =>
        setSelectedAt(entries.find(({ id }) => id === markerId)?.at ?? at)
      }
      onViewportChange={(viewport) => setZoom(viewport.zoom)}
      bottomInset={bottomInset}
      filters={
        <FilterChips options={TIMELINE_FILTERS} selectedValue={filter} onSelect={setFilter} />
      }
      topBar={
        <>
          <IconButton
            icon="chevron-left"
            variant="floating"
            accessibilityLabel="Back"
            onPress={() => navigation.goBack()}
          />
          <MapStatusPill icon="user" label={joinDetails(formatDay(day, "d MMM"), agentName)} />
          <IconButton
            icon="crosshair"
            variant="floating"
            accessibilityLabel="Show the whole route"
            onPress={() => mapRef.current?.fitBounds(bounds)}
          />
        </>
      }
    >
      <RouteTimePanel
        range={range}
        at={at}
        moment={moment}
        filter={filter}
        entries={entries}
        onTimeChange={setSelectedAt}
      />
    </MapLayout>
  );
}
