import { HOUR_MS } from "@shared/rules/time";
import { createDiagnosticReportEndpoint } from "@shared/schemas/diagnostics";

import { insertOnce } from "../../db/insertOnce";
import { diagnosticReports } from "../../db/schema";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import type { RateLimit } from "../../middleware/rateLimiter";

const REPORT_LIMIT: RateLimit = { name: "diagnostics", maxRequestCount: 60, windowMs: HOUR_MS };

export const diagnosticRoutes = [
  defineRoute(
    createDiagnosticReportEndpoint,
    async ({ db, principal, rateLimiter, body, response }) => {
      await rateLimiter.countRequest(REPORT_LIMIT, principal.userId);
      // A report is not linked to its user, so no officer's scope includes it.
      const isFirstWrite = await insertOnce(db.widenToOperator(), diagnosticReports, body);
      response.status(getWriteStatus(isFirstWrite));
      return body;
    },
  ),
];
