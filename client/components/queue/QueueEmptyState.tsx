import type { ComponentProps, ReactNode } from "react";
import { useStore } from "zustand";

import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Skeleton } from "@/components/ui/Skeleton";
import { NoZonesState } from "@/components/zones/NoZonesState";
import { useSession } from "@/context/SessionContext";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";

const CARD_HEIGHT = 176;

/** Shows the given empty state only once the queue is known to have no such items. */
export function QueueEmptyState(emptyStateProps: ComponentProps<typeof EmptyState>): ReactNode {
  const { queue } = useSession();
  const { refreshedAt, refreshError } = useStore(queue);
  const { zones, hasZoneList } = useReferenceData();

  if (refreshedAt === null && refreshError === null) {
    return <Skeleton height={CARD_HEIGHT} count={3} />;
  }
  if (refreshedAt === null) {
    return (
      <ErrorState
        title="Couldn't load the queue"
        error={refreshError}
        onRetry={queue.refreshItems}
      />
    );
  }
  if (hasZoneList && zones.length === 0) return <NoZonesState />;
  return <EmptyState {...emptyStateProps} />;
}
