import type { DaySummary, Timeline } from "@shared/schemas/timeline";

/** Omits the empty hours between two shifts, which a chart would show as idle time on duty. */
export function selectWorkedHours({ summary, dutyPeriods }: Timeline): DaySummary["hours"] {
  return summary.hours.filter(
    (hour) =>
      hour.actionCount > 0 ||
      dutyPeriods.some((period) => period.start < hour.end && hour.start < period.end),
  );
}
