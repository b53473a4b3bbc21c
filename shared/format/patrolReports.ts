import { sumBy } from "es-toolkit";

import { formatCount } from "./text";
import { formatDuration } from "./time";
import { HOUR_MS } from "../rules/time";
import type { Coverage, TeamMember, ZoneCoverage } from "../schemas/patrolReports";

export interface CoverageCell {
  day: string;
  /** `3`, `1/3` or `–` */
  text: string;
  /** `due` is below target while the day lasts, and `none` has no target. */
  state: "met" | "short" | "missed" | "due" | "none";
}

export function listCoverageCells(
  { days, today }: Coverage,
  { visitCounts, dailyVisitTarget }: ZoneCoverage,
): CoverageCell[] {
  return days.map((day, index): CoverageCell => {
    const visitCount = visitCounts[index] ?? null;
    if (visitCount === null || dailyVisitTarget === null) {
      return { day, text: String(visitCount ?? "–"), state: "none" };
    }
    if (visitCount >= dailyVisitTarget) return { day, text: String(visitCount), state: "met" };
    const text = `${visitCount}/${dailyVisitTarget}`;
    if (day === today) return { day, text, state: "due" };
    return { day, text, state: visitCount === 0 ? "missed" : "short" };
  });
}

/** A visit above one day's target makes up for no other, and today has missed none yet. */
function countVisits(
  { days, today }: Coverage,
  { visitCounts, dailyVisitTarget }: ZoneCoverage,
): { madeCount: number; missedCount: number } {
  const target = dailyVisitTarget ?? 0;
  return {
    madeCount: sumBy(visitCounts, (count) => Math.min(count ?? 0, target)),
    missedCount: sumBy(
      visitCounts.filter((_count, index) => days[index] !== today),
      (count) => Math.max(0, target - (count ?? target)),
    ),
  };
}

/** `93% of visits made` and `5 missed, in 2 zones` */
export function describeCoverage(coverage: Coverage): { title: string; detail: string } {
  if (!coverage.isComplete) {
    return { title: "Still counting visits", detail: "Some days are incomplete. Look again later" };
  }

  const totals = coverage.zones.map((zone) => countVisits(coverage, zone));
  const madeCount = sumBy(totals, (zone) => zone.madeCount);
  const missedCount = sumBy(totals, (zone) => zone.missedCount);
  if (madeCount + missedCount === 0) {
    return { title: "No visits were due", detail: "A zone's daily target is set in the console" };
  }

  const zoneCount = totals.filter((zone) => zone.missedCount > 0).length;
  return {
    title: `${Math.floor((100 * madeCount) / (madeCount + missedCount))}% of visits made`,
    detail:
      missedCount === 0
        ? "None missed"
        : `${missedCount} missed, in ${formatCount(zoneCount, "zone")}`,
  };
}

export function formatVisitTarget({ dailyVisitTarget }: ZoneCoverage): string {
  return dailyVisitTarget === null ? "No target" : `Target ${dailyVisitTarget} a day`;
}

export const TEAM_FIGURES: Record<string, (member: TeamMember) => string> = {
  Hours: ({ onDutyMs }) => (onDutyMs / HOUR_MS).toFixed(1),
  Checks: ({ checkCount }) => checkCount.toLocaleString("en"),
  "Flag response": ({ medianResponseMs }) =>
    medianResponseMs === null ? "–" : formatDuration(medianResponseMs),
  "Charges cancelled": ({ chargeCount, cancelledCount }) =>
    chargeCount + cancelledCount === 0
      ? "–"
      : `${Math.round((100 * cancelledCount) / (chargeCount + cancelledCount))}%`,
};
