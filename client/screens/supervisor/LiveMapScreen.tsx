import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AgentList } from "@/components/agents/AgentList";
import { AgentMap } from "@/components/agents/AgentMap";
import { RosterStatusPill } from "@/components/agents/RosterStatusPill";
import { Row } from "@/components/ui/Layout";
import { ScreenFrame } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SPACE } from "@/constants/theme";
import { useServices } from "@/context/RuntimeContext";
import { useAgentRoster } from "@/hooks/agents/useAgents";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useNow } from "@/hooks/ui/useNow";
import { getBounds, getCoordinates } from "@shared/rules/geometry";

export default function LiveMapScreen(): ReactNode {
  const { MapView } = useServices();
  const { zones } = useReferenceData();
  const roster = useAgentRoster();
  const nowMs = useNow();
  const bounds = getBounds(
    zones.map((zone) => zone.polygon),
    roster.onDutyAgents?.flatMap((agent) => getCoordinates(agent) ?? []),
  );

  if (MapView && bounds) {
    return <AgentMap roster={roster} zones={zones} bounds={bounds} nowMs={nowMs} />;
  }
  return (
    <ScreenFrame header={<TabHeader title="Supervisor" />}>
      <Row style={styles.status}>
        <RosterStatusPill roster={roster} nowMs={nowMs} />
      </Row>
      <AgentList roster={roster} nowMs={nowMs} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
