import type { QueryStatus } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { MapStatusPill } from "@/components/map/MapStatusPill";
import { useReferenceData } from "@/hooks/authorisations/useReferenceData";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { useLastSyncText } from "@/hooks/sync/useLastSyncText";

/** `cacheStatus` is the state of reading the cached permits and payments. */
export function SyncStatusPill({ cacheStatus }: { cacheStatus: QueryStatus }): ReactNode {
  const isOnline = useIsOnline();
  const lastSyncText = useLastSyncText(useReferenceData().lastSyncedAt);
  const labels: Record<QueryStatus, string> = {
    pending: "Loading vehicles…",
    error: "Couldn't load vehicles",
    success: lastSyncText,
  };

  return (
    <MapStatusPill
      icon={isOnline ? "cloud" : "wifi-off"}
      label={labels[cacheStatus]}
      colour={isOnline && cacheStatus !== "error" ? "foregroundMuted" : "warning"}
    />
  );
}
