import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { SPACE, type Tone } from "@/constants/theme";
import {
  formatLastActivity,
  formatTodayCounts,
  getAgentTone,
  isStale,
  OUTSIDE_ZONES_LABEL,
} from "@/lib/agents/agentStatus";
import { joinDetails } from "@shared/format/text";
import { formatAge, formatDuration } from "@shared/format/time";
import type { Agent, AgentActivity, LiveAgent } from "@shared/schemas/agents";

interface AgentRowProps {
  agentId: string;
  agent: AgentActivity;
  tone: Tone;
  subtitle: string;
  badge?: ReactNode;
}

function AgentRow({ agentId, agent, tone, subtitle, badge }: AgentRowProps): ReactNode {
  const navigation = useNavigation();
  const hasCounts = Object.values(agent.today).some((count) => count > 0);

  return (
    <SpringPressable
      accessibilityHint="Opens the timeline"
      onPress={() => navigation.navigate("AgentTimeline", { agentId, agentName: agent.name })}
    >
      <Row gap="md" align="flex-start" style={styles.row}>
        <Avatar name={agent.name} tone={tone} />
        <Row isFlexible>
          <Column isFlexible>
            <Row canWrap justify="space-between" style={styles.titleRow}>
              <Text variant="bodyStrong">{agent.name}</Text>
              {badge}
            </Row>
            <Text variant="detail" colour="foregroundMuted">
              {subtitle}
            </Text>
            {hasCounts && <Text variant="detail">{formatTodayCounts(agent)}</Text>}
          </Column>
          {!badge && <Icon name="chevron-right" colour="foregroundMuted" />}
        </Row>
      </Row>
    </SpringPressable>
  );
}

function LastSeenBadge({ at, nowMs }: { at: string | null; nowMs: number }): ReactNode {
  const label = at === null ? "No location yet" : `Seen ${formatAge(at, nowMs)}`;
  return isStale(at, nowMs) ? (
    <Badge label={label} tone="foregroundMuted" icon="wifi-off" />
  ) : (
    <Badge label={label} tone="success" />
  );
}

export function OnDutyAgentRow({ agent, nowMs }: { agent: LiveAgent; nowMs: number }): ReactNode {
  if (agent.breakStartedAt) {
    const breakDuration = formatDuration(nowMs - Date.parse(agent.breakStartedAt));
    return (
      <AgentRow
        agentId={agent.agentId}
        agent={agent}
        tone="foregroundMuted"
        subtitle="Location not shared"
        badge={<Badge label={joinDetails("Break", breakDuration)} tone="primary" icon="coffee" />}
      />
    );
  }

  const zoneLabel = agent.at !== null && (agent.zoneName ?? OUTSIDE_ZONES_LABEL);
  return (
    <AgentRow
      agentId={agent.agentId}
      agent={agent}
      tone={getAgentTone(agent.at, nowMs)}
      subtitle={joinDetails(zoneLabel, formatLastActivity(agent, nowMs))}
      badge={<LastSeenBadge at={agent.at} nowMs={nowMs} />}
    />
  );
}

export function OffDutyAgentRow({ agent, nowMs }: { agent: Agent; nowMs: number }): ReactNode {
  const subtitle = formatLastActivity(agent, nowMs);
  return <AgentRow agentId={agent.id} agent={agent} tone="foregroundMuted" subtitle={subtitle} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.xs },
  titleRow: { rowGap: SPACE.xxs },
});
