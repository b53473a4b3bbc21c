import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useProfile, useSession } from "@/context/SessionContext";
import { useNow } from "@/hooks/ui/useNow";
import { usePolling } from "@/hooks/ui/usePolling";
import { useToday } from "@/hooks/ui/useToday";
import { buildEntries } from "@/lib/timeline/buildEntries";
import {
  buildRouteSegments,
  getRouteBounds,
  getRoutePaths,
  type RouteSegment,
} from "@/lib/timeline/routeLayers";
import { TIMELINE_QUERY_KEY, type TimelineEntry } from "@/lib/timeline/timelineEntry";
import type { Bounds } from "@shared/rules/geometry";
import { SECOND_MS } from "@shared/rules/time";
import {
  getTimelineEndpoint,
  listAgentChecksEndpoint,
  type ListedCheck,
  type Timeline,
} from "@shared/schemas/timeline";

export const TIMELINE_POLL_INTERVAL_MS = 30 * SECOND_MS;

interface SegmentedTimeline extends Timeline {
  segments: RouteSegment[];
}

export interface AgentDay extends SegmentedTimeline {
  entries: TimelineEntry[];
  /** Null for a day without any position. */
  bounds: Bounds | null;
}

interface AgentDayResult {
  /** Undefined until the first response. */
  agentDay: AgentDay | undefined;
  /** The error of the last request. The day of an earlier response remains. */
  error: Error | null;
  syncedAtMs: number;
  refreshDay: () => Promise<unknown>;
}

function addSegments(timeline: Timeline): SegmentedTimeline {
  return { ...timeline, segments: buildRouteSegments(timeline) };
}

function addEntries(timeline: SegmentedTimeline, timeZone: string, nowMs: number): AgentDay {
  const entries = buildEntries(timeline, timeZone, nowMs);
  return {
    ...timeline,
    entries,
    bounds: getRouteBounds(getRoutePaths(timeline.segments), entries),
  };
}

/** Returns an agent's timeline for `day`. Today's is kept current while the screen is visible. */
export function useAgentDay(agentId: string, day: string): AgentDayResult {
  const { api, clock } = useSession();
  const { timeZone } = useProfile().operator;
  const nowMs = useNow(TIMELINE_POLL_INTERVAL_MS);
  const isToday = day === useToday();

  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey: [TIMELINE_QUERY_KEY, agentId, day],
    queryFn: () =>
      api.callEndpoint(getTimelineEndpoint, { params: { id: agentId }, query: { day } }),
    select: addSegments,
  });
  usePolling(refetch, isToday ? TIMELINE_POLL_INTERVAL_MS : null);

  return {
    agentDay: data && addEntries(data, timeZone, nowMs),
    error,
    syncedAtMs: clock.correctDeviceTime(dataUpdatedAt),
    refreshDay: refetch,
  };
}

/** Returns the checks of `entry`, if it is a run of checks. */
export function useRunChecks(
  agentId: string,
  entry: TimelineEntry | null,
): UseQueryResult<ListedCheck[]> {
  const { api } = useSession();
  const query = entry?.type === "checks" ? entry.period : undefined;

  return useQuery({
    queryKey: ["runChecks", agentId, query],
    queryFn: query
      ? async () =>
          (await api.callEndpoint(listAgentChecksEndpoint, { params: { id: agentId }, query }))
            .items
      : skipToken,
  });
}
