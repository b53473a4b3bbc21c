import { type ReactNode, useState } from "react";

import { OpenQueueList } from "@/components/queue/OpenQueueList";
import { QueueFilters, type QueueView } from "@/components/queue/QueueFilters";
import { ResolvedQueueList } from "@/components/queue/ResolvedQueueList";
import { Badge } from "@/components/ui/Badge";
import { ScreenFrame } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useOpenFlags } from "@/hooks/queue/useFlags";
import { useQueueRefresh } from "@/hooks/queue/useQueueRefresh";

export default function QueueScreen(): ReactNode {
  const openCount = useOpenFlags().length;
  const [view, setView] = useState<QueueView>("nearest");
  const [zoneId, setZoneId] = useState<string | null>(null);
  const zone = useReferenceData().zones.find(({ id }) => id === zoneId);

  useQueueRefresh();

  const countBadge = <Badge label={`${openCount} open`} tone="warning" />;
  return (
    <ScreenFrame header={<TabHeader title="Queue" trailing={openCount > 0 && countBadge} />}>
      <QueueFilters
        view={view}
        onViewChange={setView}
        zoneId={zone?.id ?? null}
        onZoneChange={setZoneId}
      />
      {view === "resolved" ? (
        <ResolvedQueueList key={zoneId} zone={zone} />
      ) : (
        <OpenQueueList key={`${view}:${zoneId}`} order={view} zone={zone} />
      )}
    </ScreenFrame>
  );
}
