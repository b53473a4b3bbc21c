import { and, eq, gte, lt, type SQL, sql } from "drizzle-orm";

import { getDayRange } from "@shared/rules/time";
import type { ReportFilter } from "@shared/schemas/reports";

import { charges } from "../../db/schema";

export function matchesReportFilter(
  { from, to, zoneId, agentId }: ReportFilter,
  timeZone: string,
): SQL | undefined {
  return and(
    gte(charges.issuedAt, getDayRange(from, timeZone).start),
    lt(charges.issuedAt, getDayRange(to, timeZone).end),
    zoneId ? eq(charges.zoneId, zoneId) : undefined,
    agentId ? eq(charges.agentId, agentId) : undefined,
  );
}

export function getLocalIssueTime(timeZone: string): SQL {
  return sql`(${charges.issuedAt} at time zone ${timeZone})`;
}
