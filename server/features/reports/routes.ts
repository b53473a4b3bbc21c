import { round } from "es-toolkit";

import { getReportFileName } from "@shared/rules/reportRange";
import { HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { countOpenCasesEndpoint } from "@shared/schemas/decisions";
import {
  exportTeamReportEndpoint,
  getTeamReportEndpoint,
  type TeamMember,
} from "@shared/schemas/patrolReports";
import { exportChargesEndpoint, getReportSummaryEndpoint } from "@shared/schemas/reports";

import { buildExportQuery } from "./exportQuery";
import { REPORT_ROUTE_OPTIONS } from "./reportQueue";
import { sendCsv } from "./sendCsv";
import { getReportSummary } from "./summary";
import { getTeamReport } from "./team";
import { disputes, reviews } from "../../db/schema";
import { sendCsvRows } from "../../http/csv";
import { defineRoute } from "../../http/defineRoute";
import { countOpenCases } from "../cases/queries";

const TEAM_COLUMNS: Record<string, (member: TeamMember) => string | number | null> = {
  Officer: ({ name }) => name,
  Hours: ({ onDutyMs }) => round(onDutyMs / HOUR_MS, 2),
  Checks: ({ checkCount }) => checkCount,
  "Flags resolved": ({ resolutionCount }) => resolutionCount,
  "Median response (minutes)": ({ medianResponseMs }) =>
    medianResponseMs && round(medianResponseMs / MINUTE_MS, 1),
  "Charges standing": ({ chargeCount }) => chargeCount,
  "Charges cancelled": ({ cancelledCount }) => cancelledCount,
};

export const reportRoutes = [
  defineRoute(countOpenCasesEndpoint, async ({ db }) => ({
    disputeCount: await countOpenCases(db, disputes),
    reviewCount: await countOpenCases(db, reviews),
  })),

  defineRoute(
    getReportSummaryEndpoint,
    ({ db, principal, query }) => getReportSummary(db, query, principal),
    REPORT_ROUTE_OPTIONS,
  ),

  defineRoute(exportChargesEndpoint, ({ db, principal, query: filter, response }) => {
    const exportQuery = buildExportQuery(db, filter, principal);
    return sendCsv(db, exportQuery, response, getReportFileName("charges", filter));
  }),

  defineRoute(
    getTeamReportEndpoint,
    async ({ db, principal, query }) => ({
      items: await getTeamReport(db, query, principal.timeZone),
    }),
    REPORT_ROUTE_OPTIONS,
  ),

  defineRoute(
    exportTeamReportEndpoint,
    async ({ db, principal, query, response }) => {
      const members = await getTeamReport(db, query, principal.timeZone);
      const rows = members.map((member) =>
        Object.values(TEAM_COLUMNS).map((getCell) => getCell(member)),
      );
      sendCsvRows(response, getReportFileName("team", query), [Object.keys(TEAM_COLUMNS), ...rows]);
    },
    REPORT_ROUTE_OPTIONS,
  ),
];
