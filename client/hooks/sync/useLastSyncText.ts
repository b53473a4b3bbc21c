import { useProfile } from "@/context/SessionContext";
import { useToday } from "@/hooks/ui/useToday";
import { NetworkError } from "@/lib/api/errors";
import { joinDetails } from "@shared/format/text";
import { formatTimeWithDay } from "@shared/format/time";
import type { Instant } from "@shared/rules/time";

import { useIsOnline } from "./useIsOnline";

/** `Last synced 11:30`. Offline or with a `refreshError`, the cause precedes it. */
export function useLastSyncText(syncedAt: Instant | null, refreshError?: unknown): string {
  const { timeZone } = useProfile().operator;
  const today = useToday();
  const isOnline = useIsOnline();

  const timeText =
    syncedAt === null
      ? "Not synced yet"
      : `Last synced ${formatTimeWithDay(syncedAt, today, timeZone)}`;
  if (!isOnline || refreshError instanceof NetworkError) return joinDetails("Offline", timeText);
  return refreshError ? joinDetails("Couldn't refresh", timeText) : timeText;
}
