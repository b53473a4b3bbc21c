import type { QueryStatus } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useProfile } from "@/context/SessionContext";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { useReferenceData } from "@/hooks/sync/useReferenceData";
import { useToday } from "@/hooks/useToday";
import { formatTimeWithDay } from "@/lib/sweep/formatTimeWithDay";
import { joinDetails } from "@shared/format/text";

import { MapStatusPill } from "../map/MapStatusPill";

/** `cacheStatus` is the state of reading the cached permits and payments. */
export function SyncStatusPill({ cacheStatus }: { cacheStatus: QueryStatus }): ReactNode {
  const { timeZone } = useProfile().operator;
  const { lastSyncedAt } = useReferenceData();
  const today = useToday();
  const isOnline = useIsOnline();
  const statusTexts: Record<QueryStatus, string> = {
    pending: "Loading vehicles…",
    error: "Couldn't load vehicles",
    success: lastSyncedAt
      ? `Last synced ${formatTimeWithDay(lastSyncedAt, today, timeZone)}`
      : "Not synced yet",
  };

  return (
    <MapStatusPill
      icon={isOnline ? "cloud" : "wifi-off"}
      label={joinDetails(!isOnline && "Offline", statusTexts[cacheStatus])}
      colour={isOnline && cacheStatus !== "error" ? "foregroundMuted" : "warning"}
    />
  );
}
