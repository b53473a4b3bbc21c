import type { ReactNode } from "react";

import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { formatCount } from "@shared/format/text";
import type { LiveAgent } from "@shared/schemas/agents";

import { OnDutyAgentRow } from "./AgentRow";

interface AgentGroupSheetProps {
  agents: LiveAgent[];
  nowMs: number;
  onClose: () => void;
}

/** Lists the agents who share one marker. */
export function AgentGroupSheet({ agents, nowMs, onClose }: AgentGroupSheetProps): ReactNode {
  return (
    <Sheet onClose={onClose}>
      <Text role="heading" variant="title">
        {formatCount(agents.length, "agent")} here
      </Text>
      {agents.map((agent) => (
        <OnDutyAgentRow key={agent.agentId} agent={agent} nowMs={nowMs} />
      ))}
    </Sheet>
  );
}
