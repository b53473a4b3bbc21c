import { z } from "zod";

import { daySchema, idParamsSchema, idSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { reportFilterSchema } from "./reports";

const REPORT_OPTIONS = {
  method: "get",
  access: "supervisor",
  additionalAccess: ["administrator"],
  query: reportFilterSchema,
} as const;

const zoneCoverageSchema = z.object({
  zoneId: idSchema,
  zoneName: z.string(),
  dailyVisitTarget: z.int().nullable(),
  /** For each day, the visits within controlled hours. Null for a day without any such hours. */
  visitCounts: z.array(z.int().nullable()),
});
export type ZoneCoverage = z.infer<typeof zoneCoverageSchema>;

const coverageSchema = z.object({
  /** The days of the range, up to today. */
  days: z.array(daySchema),
  today: daySchema,
  /** False while the visits of an earlier day are still being computed. */
  isComplete: z.boolean(),
  /** Those with a target or a visit, by name. */
  zones: z.array(zoneCoverageSchema),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const getCoverageEndpoint = defineEndpoint({
  ...REPORT_OPTIONS,
  path: "/reports/coverage",
  summary: "Count the visits to each zone on each day",
  response: coverageSchema,
});

export const exportCoverageEndpoint = defineEndpoint({
  ...REPORT_OPTIONS,
  path: "/reports/coverage.csv",
  summary: "Download the coverage report",
  responseMediaType: "text/csv",
});

export const getTodayCoverageEndpoint = defineEndpoint({
  method: "get",
  path: "/coverage",
  summary: "Count today's visits to each of the user's zones",
  access: "agent",
  response: coverageSchema,
});

export const listZoneVisitsEndpoint = defineEndpoint({
  method: "get",
  path: "/zones/:id/visits",
  summary: "List the visits to a zone on one day",
  access: "supervisor",
  params: idParamsSchema,
  query: z.object({ day: daySchema }),
  response: z.object({
    items: z.array(
      z.object({
        agentId: idSchema,
        agentName: z.string(),
        startedAt: timestampSchema,
        endedAt: timestampSchema,
        isControlled: z.boolean(),
      }),
    ),
  }),
});

const teamMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Without breaks. With `zoneId`, the duration of the visits to that zone. */
  onDutyMs: z.int(),
  checkCount: z.int(),
  resolutionCount: z.int(),
  medianResponseMs: z.int().nullable(),
  /** The charges that stand, as on the timeline. A corrected charge is in neither count. */
  chargeCount: z.int(),
  cancelledCount: z.int(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const getTeamReportEndpoint = defineEndpoint({
  ...REPORT_OPTIONS,
  path: "/reports/team",
  summary: "Total the work of each agent who did any, by name",
  response: z.object({ items: z.array(teamMemberSchema) }),
});

export const exportTeamReportEndpoint = defineEndpoint({
  ...REPORT_OPTIONS,
  path: "/reports/team.csv",
  summary: "Download the team report",
  responseMediaType: "text/csv",
});
