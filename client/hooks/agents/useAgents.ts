import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useProfile, useSession } from "@/context/SessionContext";
import { usePolling } from "@/hooks/ui/usePolling";
import { MINUTE_MS, SECOND_MS } from "@shared/rules/time";
import {
  type Agent,
  listAgentsEndpoint,
  listAssignableAgentsEndpoint,
  listLiveAgentsEndpoint,
  type LiveAgent,
} from "@shared/schemas/agents";

export const LIVE_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Returns every agent of the operator, including former ones. An officer gets no data. */
export function useAgents(): UseQueryResult<Agent[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ["agents"],
    enabled: useProfile().user.role === "supervisor",
    queryFn: async () => (await api.callEndpoint(listAgentsEndpoint, {})).items,
    subscribed: useIsFocused(),
  });
}

export function useAssignableAgents(flagId: string): UseQueryResult<LiveAgent[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ["assignableAgents", flagId],
    queryFn: async () =>
      (await api.callEndpoint(listAssignableAgentsEndpoint, { params: { id: flagId } })).items,
    gcTime: 0,
  });
}

export interface AgentRoster {
  /** Undefined until the first response. */
  onDutyAgents: LiveAgent[] | undefined;
  /** Includes former agents. */
  offDutyAgents: Agent[];
  /** The error of the last request. The agents of an earlier response remain. */
  error: Error | null;
  syncedAtMs: number;
  refreshRoster: () => Promise<unknown>;
}

/** Returns the agents on and off duty, and keeps them current while the screen is visible. */
export function useAgentRoster(): AgentRoster {
  const { api, clock } = useSession();
  const agentsQuery = useAgents();
  const liveQuery = useQuery({
    queryKey: ["liveAgents"],
    queryFn: async () => (await api.callEndpoint(listLiveAgentsEndpoint, {})).items,
    subscribed: useIsFocused(),
  });
  // A poll must not cancel a slow request, whose timeout would then never be reported.
  usePolling(() => liveQuery.refetch({ cancelRefetch: false }), LIVE_POLL_INTERVAL_MS);
  usePolling(agentsQuery.refetch, MINUTE_MS);

  const onDutyIds = new Set(liveQuery.data?.map((agent) => agent.agentId));

  return {
    onDutyAgents: liveQuery.data,
    offDutyAgents: agentsQuery.data?.filter(({ id }) => !onDutyIds.has(id)) ?? [],
    error: liveQuery.error ?? agentsQuery.error,
    syncedAtMs: clock.correctDeviceTime(liveQuery.dataUpdatedAt),
    refreshRoster: () => Promise.all([liveQuery.refetch(), agentsQuery.refetch()]),
  };
}
