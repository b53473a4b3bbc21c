import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { OpenQueueList } from "@/components/queue/OpenQueueList";
import { QueueFilters } from "@/components/queue/QueueFilters";
import { ResolvedQueueList } from "@/components/queue/ResolvedQueueList";
import { Badge } from "@/components/ui/Badge";
import { ScreenFrame } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import { useQueueRefresh } from "@/hooks/queue/useQueueRefresh";
import type { TabRoutes } from "@/navigation/routes";

export default function QueueScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRoutes, "Queue">): ReactNode {
  const openCount = useOpenFlags().length;
  const { view = "nearest", zoneId = null } = route.params ?? {};
  const zone = useReferenceData().zones.find(({ id }) => id === zoneId);

  useQueueRefresh();

  const countBadge = <Badge label={`${openCount} open`} tone="warning" />;
  return (
    <ScreenFrame header={<TabHeader title="Queue" trailing={openCount > 0 && countBadge} />}>
      <QueueFilters
        view={view}
        onViewChange={(nextView) => navigation.setParams({ view: nextView })}
        zoneId={zone?.id ?? null}
        onZoneChange={(nextZoneId) => navigation.setParams({ zoneId: nextZoneId })}
      />
      {view === "resolved" ? (
        <ResolvedQueueList key={zoneId} zone={zone} />
      ) : (
        <OpenQueueList key={`${view}:${zoneId}`} order={view} zone={zone} />
      )}
    </ScreenFrame>
  );
}
