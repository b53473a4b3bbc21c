import type { ReactNode } from "react";

import { MapStatusPill } from "@/components/map/MapStatusPill";
import type { AgentRoster } from "@/hooks/agents/useAgents";
import { useLastSyncText } from "@/hooks/sync/useLastSyncText";
import { formatDutyCounts } from "@/lib/agents/agentStatus";

export function RosterStatusPill({
  roster,
  nowMs,
}: {
  roster: AgentRoster;
  nowMs: number;
}): ReactNode {
  const { onDutyAgents, error, syncedAtMs } = roster;
  const lastSyncText = useLastSyncText(syncedAtMs, error);

  if (error) {
    const label = onDutyAgents ? lastSyncText : "No live positions";
    return <MapStatusPill icon="wifi-off" colour="warning" label={label} />;
  }
  if (!onDutyAgents) return <MapStatusPill icon="users" label="Finding agents…" />;
  if (onDutyAgents.length === 0) return <MapStatusPill icon="users" label="Nobody on duty" />;
  return <MapStatusPill icon="radio" label={formatDutyCounts(onDutyAgents, nowMs)} />;
}
