import { formatDuration, formatInstant } from "@shared/format/time";
import { HOUR_MS, SECOND_MS } from "@shared/rules/time";

/** `2:10 left` or `1h 20m left`. It rounds up, so it never shows 0:00 while time remains. */
export function formatCountdown(remainingMs: number): string {
  const roundedMs = Math.ceil(remainingMs / SECOND_MS) * SECOND_MS;
  const duration =
    roundedMs < HOUR_MS ? formatInstant(roundedMs, "UTC", "m:ss") : formatDuration(roundedMs);
  return `${duration} left`;
}
