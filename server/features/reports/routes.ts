import { getReportFileName } from "@shared/rules/reportRange";
import { countOpenCasesEndpoint } from "@shared/schemas/decisions";
import { exportChargesEndpoint, getReportSummaryEndpoint } from "@shared/schemas/reports";

import { buildExportQuery } from "./exportQuery";
import { sendCsv } from "./sendCsv";
import { getReportSummary } from "./summary";
import { disputes, reviews } from "../../db/schema";
import { defineRoute } from "../../http/defineRoute";
import { countOpenCases } from "../cases/queries";

export const reportRoutes = [
  defineRoute(countOpenCasesEndpoint, async ({ db }) => ({
    disputeCount: await countOpenCases(db, disputes),
    reviewCount: await countOpenCases(db, reviews),
  })),

  defineRoute(getReportSummaryEndpoint, ({ db, principal, query }) =>
    getReportSummary(db, query, principal),
  ),

  defineRoute(exportChargesEndpoint, ({ db, principal, query: filter, response }) => {
    const exportQuery = buildExportQuery(db, filter, principal);
    return sendCsv(db, exportQuery, response, getReportFileName(filter));
  }),
];
