import { sumBy } from "es-toolkit";

import { formatDuration } from "@shared/format/time";
import { getElapsedMs } from "@shared/rules/agentRoute";
import type { TimeRange } from "@shared/rules/time";

export function getTotalGapMs(gaps: TimeRange[]): number {
  return sumBy(gaps, ({ start, end }) => getElapsedMs(start, end));
}

/** `No location for 22 min` */
export function formatGaps(gaps: TimeRange[]): string {
  return `No location for ${formatDuration(getTotalGapMs(gaps))}`;
}
