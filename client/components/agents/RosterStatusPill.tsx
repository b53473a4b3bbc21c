import type { ReactNode } from "react";

import { useProfile } from "@/context/SessionContext";
import type { AgentRoster } from "@/hooks/supervisor/useAgents";
import { isStale } from "@/lib/agents/agentStatus";
import { formatSyncFailure } from "@/lib/agents/syncFailure";
import { joinDetails } from "@shared/format/text";

import { MapStatusPill } from "../map/MapStatusPill";

export function RosterStatusPill({
  roster,
  nowMs,
}: {
  roster: AgentRoster;
  nowMs: number;
}): ReactNode {
  const { timeZone } = useProfile().operator;
  const { onDutyAgents, error, syncedAtMs } = roster;

  if (error) {
    const label = onDutyAgents
      ? formatSyncFailure(error, syncedAtMs, timeZone)
      : "No live positions";
    return <MapStatusPill icon="wifi-off" colour="warning" label={label} />;
  }
  if (!onDutyAgents) return <MapStatusPill icon="users" label="Finding agents…" />;
  if (onDutyAgents.length === 0) return <MapStatusPill icon="users" label="Nobody on duty" />;

  const staleCount = onDutyAgents.filter((agent) => isStale(agent.at, nowMs)).length;
  const label = joinDetails(
    `${onDutyAgents.length} on duty`,
    staleCount > 0 && `${staleCount} out of touch`,
  );
  return <MapStatusPill icon="radio" label={label} />;
}
