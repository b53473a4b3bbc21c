import { sumBy } from "es-toolkit";

import { getElapsedMs } from "@shared/rules/agentRoute";
import type { TimeRange } from "@shared/rules/time";

export function getTotalGapMs(gaps: TimeRange[]): number {
  return sumBy(gaps, ({ start, end }) => getElapsedMs(start, end));
}
