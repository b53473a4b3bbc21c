import type { ReactNode } from "react";

import { RouteReplay } from "@/components/timeline/RouteReplay";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { useAgentDay } from "@/hooks/timeline/useAgentDay";
import { getEntryRange } from "@/lib/timeline/timelineEntry";
import type { ScreenProps } from "@/navigation/routes";

export default function AgentRouteScreen({ route }: ScreenProps<"AgentRoute">): ReactNode {
  const { agentId, agentName, day, at } = route.params;
  const { agentDay, error, refreshDay } = useAgentDay(agentId, day);
  const range = agentDay && getEntryRange(agentDay.entries);

  if (agentDay?.bounds && range) {
    return (
      <RouteReplay
        agentName={agentName}
        day={day}
        agentDay={agentDay}
        bounds={agentDay.bounds}
        range={range}
        initialAt={at}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={agentName} />}>
      {agentDay && (
        <EmptyState icon="map" title="No route" message="No location was recorded on this day." />
      )}
      {!agentDay && error && (
        <ErrorState title="Couldn't load the route" error={error} onRetry={refreshDay} />
      )}
      {!agentDay && !error && <Skeleton height={420} />}
    </Screen>
  );
}
