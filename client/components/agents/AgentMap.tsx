import type BottomSheet from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";

import { MapLayout } from "@/components/map/MapLayout";
import { IconButton } from "@/components/ui/IconButton";
import type { AgentRoster } from "@/hooks/agents/useAgents";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import { type AgentMarker, buildAgentMarkers } from "@/lib/agents/agentMarkers";
import { buildFlagMarkers } from "@/lib/queue/flagMarkers";
import type { MapHandle, MapZone } from "@/services/map";
import type { Bounds } from "@shared/rules/geometry";

import { AgentGroupSheet } from "./AgentGroupSheet";
import { AgentList } from "./AgentList";
import { AgentSheet } from "./AgentSheet";
import { RosterStatusPill } from "./RosterStatusPill";

const SHEET_HEIGHT_RATIO = 0.54;
const MAX_SHEET_HEIGHT = 460;

interface AgentMapProps {
  roster: AgentRoster;
  zones: MapZone[];
  /** Contains every zone and agent. */
  bounds: Bounds;
  nowMs: number;
}

export function AgentMap({ roster, zones, bounds, nowMs }: AgentMapProps): ReactNode {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const sheetHeight = Math.min(MAX_SHEET_HEIGHT, Math.round(height * SHEET_HEIGHT_RATIO));
  const mapRef = useRef<MapHandle>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const [zoom, setZoom] = useState<number | null>(null);
  const [listedAgentIds, setListedAgentIds] = useState<string[]>([]);

  const { onDutyAgents = [] } = roster;
  const markers = zoom === null ? [] : buildAgentMarkers(onDutyAgents, zoom, nowMs);
  const flagMarkers = buildFlagMarkers(useOpenFlags(), zones, nowMs);
  const listedAgents = onDutyAgents.filter(({ agentId }) => listedAgentIds.includes(agentId));

  // The map opens on the zones, which can exclude an agent of the first response.
  const isRosterLoaded = roster.onDutyAgents !== undefined;
  const handleRosterLoad = useEffectEvent(() => mapRef.current?.fitBounds(bounds));
  useEffect(() => {
    if (isRosterLoaded) handleRosterLoad();
  }, [isRosterLoaded]);

  function showAllAgents(): void {
    sheetRef.current?.collapse();
    mapRef.current?.fitBounds(bounds);
  }

  function openMarker({ agents, splitBounds }: AgentMarker): void {
    const [agent] = agents;
    if (splitBounds) {
      mapRef.current?.fitBounds(splitBounds);
    } else if (agent && agents.length === 1) {
      navigation.navigate("AgentTimeline", { agentId: agent.agentId, agentName: agent.name });
    } else {
      setListedAgentIds(agents.map(({ agentId }) => agentId));
    }
  }

  function handleMarkerPress(markerId: string): void {
    const marker = markers.find(({ id }) => id === markerId);
    if (marker) openMarker(marker);
    if (flagMarkers.some(({ id }) => id === markerId)) {
      navigation.navigate("Flag", { queueItemId: markerId });
    }
  }

  return (
    <MapLayout
      ref={mapRef}
      initialBounds={bounds}
      zones={zones}
      markers={[...flagMarkers, ...markers]}
      onMarkerPress={handleMarkerPress}
      onViewportChange={(viewport) => setZoom(viewport.zoom)}
      bottomInset={sheetHeight}
      topBar={
        <>
          <RosterStatusPill roster={roster} nowMs={nowMs} />
          <IconButton
            icon="crosshair"
            variant="floating"
            accessibilityLabel="Show all agents and zones"
            onPress={showAllAgents}
          />
        </>
      }
    >
      <AgentSheet sheetRef={sheetRef} collapsedHeight={sheetHeight}>
        <AgentList roster={roster} nowMs={nowMs} isInSheet />
      </AgentSheet>
      {listedAgents.length > 0 && (
        <AgentGroupSheet
          agents={listedAgents}
          nowMs={nowMs}
          onClose={() => setListedAgentIds([])}
        />
      )}
    </MapLayout>
  );
}
