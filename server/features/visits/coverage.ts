import { and, between, count, eq, gt, isNull, lt, or, type SQL } from "drizzle-orm";

import { listControlledIntervals, toInterval } from "@shared/rules/controlledHours";
import { getReportPeriod, listDays } from "@shared/rules/reportRange";
import { getDayRange, getLocalDay } from "@shared/rules/time";
import type { Coverage } from "@shared/schemas/patrolReports";
import type { ReportFilter } from "@shared/schemas/reports";

import { refreshVisits } from "./storedVisits";
import { pickColumns } from "../../db/rows";
import { staleVisitDays, zones, zoneVisits } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { listSuspensions } from "../zones/suspensions";

/** A request computes this many stale days itself. The job computes the rest. */
const MAX_REFRESHED_DAY_COUNT = 25;

export function refreshReportedVisits(
  db: ScopedDatabase,
  { from, to, agentId }: ReportFilter,
): Promise<void> {
  const condition = and(
    between(staleVisitDays.day, from, to),
    agentId ? eq(staleVisitDays.agentId, agentId) : undefined,
  );
  return refreshVisits(db, MAX_REFRESHED_DAY_COUNT, condition);
}

export function matchVisits({ from, to, zoneId, agentId }: ReportFilter): SQL | undefined {
  return and(
    between(zoneVisits.day, from, to),
    zoneId ? eq(zoneVisits.zoneId, zoneId) : undefined,
    agentId ? eq(zoneVisits.agentId, agentId) : undefined,
  );
}

/** Counts the stored visits. A zone's current target and hours apply to every day. */
export async function getCoverage(
  db: ScopedDatabase,
  filter: ReportFilter,
  timeZone: string,
): Promise<Coverage> {
  const today = getLocalDay(Date.now(), timeZone);
  const days = listDays(filter).filter((day) => day <= today);
  const dayIntervals = days.map((day) => ({ day, ...toInterval(getDayRange(day, timeZone)) }));
  const range = getReportPeriod(filter, timeZone);
  const isReported = and(
    or(isNull(zones.archivedAt), gt(zones.archivedAt, range.start)),
    filter.zoneId ? eq(zones.id, filter.zoneId) : undefined,
  );

  const [zoneRows, suspensions, groups] = await Promise.all([
    db
      .select(
        pickColumns(zones, [
          "id",
          "name",
          "controlledHours",
          "dailyVisitTarget",
          "createdAt",
          "archivedAt",
        ]),
        zones,
        isReported,
      )
      .orderBy(zones.name),
    listSuspensions(db, range.start),
    db
      .select(
        { ...pickColumns(zoneVisits, ["zoneId", "day"]), visitCount: count() },
        zoneVisits,
        and(matchVisits(filter), zoneVisits.isControlled),
      )
      .groupBy(zoneVisits.day, zoneVisits.zoneId),
  ]);
  const isEarlierDay = and(
    between(staleVisitDays.day, filter.from, filter.to),
    lt(staleVisitDays.day, today),
  );
  const staleDays = await db
    .select({ day: staleVisitDays.day }, staleVisitDays, isEarlierDay)
    .limit(1);
  const countsByZoneDay = new Map(
    groups.map(({ zoneId, day, visitCount }) => [zoneId + day, visitCount]),
  );

  const zoneCoverages = zoneRows.map((zone) => {
    const lifetime = toInterval({
      start: zone.createdAt > range.start ? zone.createdAt : range.start,
      end: zone.archivedAt ?? range.end,
    });
    const intervals = listControlledIntervals({ zone, suspensions, timeZone }, lifetime);
    const visitCounts = dayIntervals.map(({ day, startMs, endMs }) => {
      const isControlled = intervals.some(
        (interval) => interval.startMs < endMs && interval.endMs > startMs,
      );
      return countsByZoneDay.get(zone.id + day) ?? (isControlled ? 0 : null);
    });
    return {
      zoneId: zone.id,
      zoneName: zone.name,
      dailyVisitTarget: zone.dailyVisitTarget,
      visitCounts,
    };
  });
  return {
    days,
    today,
    isComplete: staleDays.length === 0,
    zones: zoneCoverages.filter(
      (zone) => zone.dailyVisitTarget !== null || zone.visitCounts.some(Boolean),
    ),
  };
}
