import { joinDetails } from "@shared/format/text";
import { formatTime } from "@shared/format/time";

import { NetworkError } from "../api/errors";

/** `Offline · Last synced 11:30` */
export function formatSyncFailure(error: Error, syncedAtMs: number, timeZone: string): string {
  const cause = error instanceof NetworkError ? "Offline" : "Can't update";
  return joinDetails(cause, `Last synced ${formatTime(syncedAtMs, timeZone)}`);
}
