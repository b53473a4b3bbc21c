import { formatDuration, formatInstant } from "@shared/format/time";
import { HOUR_MS, SECOND_MS } from "@shared/rules/time";
import type { ViolationCode } from "@shared/schemas/violationCodes";

import { getRequiredMs } from "./activeObservations";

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
