import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useRef } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AgentList } from "@/components/agents/AgentList";
import { AgentSheet } from "@/components/agents/AgentSheet";
import { RosterStatusPill } from "@/components/agents/RosterStatusPill";
import { MapLayout } from "@/components/map/MapLayout";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Layout";
import { ScreenFrame } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SPACE } from "@/constants/theme";
import { useServices } from "@/context/RuntimeContext";
import { useAgentRoster } from "@/hooks/supervisor/useAgents";
import { useReferenceData } from "@/hooks/sync/useReferenceData";
import { useNow } from "@/hooks/useNow";
import { buildAgentMarkers } from "@/lib/agents/agentStatus";
import type { MapHandle } from "@/services/map";
import { getBounds } from "@shared/rules/geometry";

const SHEET_HEIGHT_RATIO = 0.54;
const MAX_SHEET_HEIGHT = 460;

export default function LiveMapScreen(): ReactNode {
  const navigation = useNavigation();
  const { MapView } = useServices();
  const { zones } = useReferenceData();
  const roster = useAgentRoster();
  const nowMs = useNow();
  const { height } = useWindowDimensions();
  const sheetHeight = Math.min(MAX_SHEET_HEIGHT, Math.round(height * SHEET_HEIGHT_RATIO));
  const mapRef = useRef<MapHandle>(null);

  const { onDutyAgents = [] } = roster;
  const markers = buildAgentMarkers(onDutyAgents, nowMs);
  const bounds = getBounds(
    zones.map((zone) => zone.polygon),
    markers.map((marker) => marker.position),
  );

  function openTimeline(agentId: string): void {
    const agent = onDutyAgents.find((candidate) => candidate.agentId === agentId);
    if (agent) navigation.navigate("AgentTimeline", { agentId, agentName: agent.name });
  }

  if (!MapView || !bounds) {
    return (
      <ScreenFrame header={<TabHeader title="Supervisor" />}>
        <Row style={styles.status}>
          <RosterStatusPill roster={roster} nowMs={nowMs} />
        </Row>
        <AgentList roster={roster} nowMs={nowMs} />
      </ScreenFrame>
    );
  }
  return (
    <MapLayout
      ref={mapRef}
      initialBounds={bounds}
      zones={zones}
      markers={markers}
      onMarkerPress={openTimeline}
      bottomInset={sheetHeight}
      topBar={
        <>
          <RosterStatusPill roster={roster} nowMs={nowMs} />
          <IconButton
            icon="crosshair"
            variant="floating"
            accessibilityLabel="Show all agents and zones"
            onPress={() => mapRef.current?.fitBounds(bounds)}
          />
        </>
      }
    >
      <AgentSheet collapsedHeight={sheetHeight}>
        <AgentList roster={roster} nowMs={nowMs} isInSheet />
      </AgentSheet>
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
