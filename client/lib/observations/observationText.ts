import { formatCount } from "@shared/format/text";
import { formatDuration, formatInstant } from "@shared/format/time";
import { HOUR_MS, SECOND_MS } from "@shared/rules/time";
import type { ViolationCode } from "@shared/schemas/violationCodes";

import { type ActiveObservation, getRequiredMs } from "./activeObservations";

/** `5 min observation`, or undefined for a code that needs none. */
export function formatRequiredObservation(violationCode: ViolationCode): string | undefined {
  const requiredMs = getRequiredMs(violationCode);
  return requiredMs > 0 ? `${formatDuration(requiredMs)} observation` : undefined;
}

/** `2:10 left` or `1h 20m left`. It rounds up, so it never shows 0:00 while time remains. */
export function formatCountdown(remainingMs: number): string {
  const roundedMs = Math.ceil(remainingMs / SECOND_MS) * SECOND_MS;
  const duration =
    roundedMs < HOUR_MS ? formatInstant(roundedMs, "UTC", "m:ss") : formatDuration(roundedMs);
  return `${duration} left`;
}

/** `2 hours`, `1h 30m` or `45 min` */
export function formatStayLength(durationMs: number): string {
  return durationMs % HOUR_MS === 0
    ? formatCount(durationMs / HOUR_MS, "hour")
    : formatDuration(durationMs);
}

/** `Loading bay, not loading` or `Maximum stay 2 hours` */
export function formatObservationPurpose({ violationCode, requiredMs }: ActiveObservation): string {
  return violationCode?.description ?? `Maximum stay ${formatStayLength(requiredMs)}`;
}

/** `Overstayed by 41 min` or `Observed for 12 min` */
export function formatDueTitle({
  violationCode,
  elapsedMs,
  remainingMs,
}: ActiveObservation): string {
  return violationCode
    ? `Observed for ${formatDuration(elapsedMs)}`
    : `Overstayed by ${formatDuration(-remainingMs)}`;
}
