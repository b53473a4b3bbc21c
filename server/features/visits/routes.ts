import { pick } from "es-toolkit";

import { getReportFileName } from "@shared/rules/reportRange";
import { getLocalDay } from "@shared/rules/time";
import {
  type Coverage,
  exportCoverageEndpoint,
  getCoverageEndpoint,
  getTodayCoverageEndpoint,
  listZoneVisitsEndpoint,
} from "@shared/schemas/patrolReports";

import { getCoverage, matchVisits, refreshReportedVisits } from "./coverage";
import { requireRow } from "../../db/requireRow";
import { zones, zoneVisits } from "../../db/schema";
import { sendCsvRows } from "../../http/csv";
import { defineRoute, type RouteContext } from "../../http/defineRoute";
import { selectUserName } from "../accounts/userFields";
import { REPORT_ROUTE_OPTIONS } from "../reports/reportQueue";

async function getCurrentCoverage({
  db,
  principal,
  query,
}: Pick<
  RouteContext<typeof getCoverageEndpoint>,
  "db" | "principal" | "query"
>): Promise<Coverage> {
  await refreshReportedVisits(db, query);
  return getCoverage(db, query, principal.timeZone);
}

export const coverageRoutes = [
  defineRoute(getCoverageEndpoint, getCurrentCoverage, REPORT_ROUTE_OPTIONS),

  defineRoute(
    exportCoverageEndpoint,
    async (context) => {
      const { days, zones: zoneCoverages } = await getCurrentCoverage(context);
      const rows = zoneCoverages.flatMap(({ zoneName, dailyVisitTarget, visitCounts }) =>
        visitCounts.map((visitCount, index) => [
          days[index],
          zoneName,
          visitCount ?? 0,
          visitCount === null ? null : dailyVisitTarget,
        ]),
      );
      sendCsvRows(context.response, getReportFileName("coverage", context.query), [
        ["Day", "Zone", "Visits", "Target"],
        ...rows,
      ]);
    },
    REPORT_ROUTE_OPTIONS,
  ),

  defineRoute(getTodayCoverageEndpoint, async ({ db, principal: { userId, timeZone } }) => {
    const today = getLocalDay(Date.now(), timeZone);
    const filter = { from: today, to: today };
    await refreshReportedVisits(db, { ...filter, agentId: userId });
    return getCoverage(db, filter, timeZone);
  }),

  defineRoute(listZoneVisitsEndpoint, async ({ db, params, query: { day } }) => {
    await requireRow(db, zones, params.id);
    const fields = {
      ...pick(zoneVisits, ["agentId", "startedAt", "endedAt", "isControlled"]),
      agentName: selectUserName(zoneVisits.agentId),
    };
    return {
      items: await db
        .select(fields, zoneVisits, matchVisits({ from: day, to: day, zoneId: params.id }))
        .orderBy(zoneVisits.startedAt),
    };
  }),
];
