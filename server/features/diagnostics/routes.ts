import { HOUR_MS } from "@shared/rules/time";
import { createDiagnosticReportEndpoint } from "@shared/schemas/diagnostics";

import { storeDiagnosticReport } from "./queries";
import { defineRoute, getWriteStatus } from "../../http/defineRoute";
import type { RateLimit } from "../../http/rateLimiter";

const REPORT_LIMIT: RateLimit = { name: "diagnostics", maxRequestCount: 60, windowMs: HOUR_MS };

export const diagnosticRoutes = [
  defineRoute(
    createDiagnosticReportEndpoint,
    async ({ db, principal, rateLimiter, body, response }) => {
      await rateLimiter.countRequest(REPORT_LIMIT, principal.userId);
      response.status(getWriteStatus(await storeDiagnosticReport(db, body)));
      return body;
    },
  ),
];
