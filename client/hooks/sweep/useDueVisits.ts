import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { useSession } from "@/context/SessionContext";
import { usePolling } from "@/hooks/ui/usePolling";
import { useToday } from "@/hooks/ui/useToday";
import { MINUTE_MS } from "@shared/rules/time";
import { getTodayCoverageEndpoint } from "@shared/schemas/patrolReports";
import type { Zone } from "@shared/schemas/zones";

const POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns the number of visits that each zone with a target still needs today, by zone id. */
export function useDueVisits(zones: Zone[]): Map<string, number> {
  const { api } = useSession();
  const hasTargets = zones.some(({ dailyVisitTarget }) => dailyVisitTarget !== null);
  const { data, refetch } = useQuery({
    queryKey: ["todayCoverage", useToday()],
    queryFn: () => api.callEndpoint(getTodayCoverageEndpoint, {}),
    enabled: hasTargets,
    subscribed: useIsFocused(),
  });
  usePolling(refetch, hasTargets ? POLL_INTERVAL_MS : null);

  return new Map(
    data?.zones.map(({ zoneId, dailyVisitTarget, visitCounts: [visitCount] }) => [
      zoneId,
      Math.max(0, (dailyVisitTarget ?? 0) - (visitCount ?? Infinity)),
    ]),
  );
}
