import { z } from "zod";

import { chargeSchema } from "./charges";
import { currencySchema, daySchema, idSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { zoneSchema } from "./zones";
import { getReportRangeError } from "../rules/reportRange";

export const reportFilterSchema = z
  .object({
    from: daySchema,
    to: daySchema,
    zoneId: idSchema.optional(),
    agentId: idSchema.optional(),
  })
  .superRefine((filter, context) => {
    const message = getReportRangeError(filter);
    if (message) context.addIssue({ code: "custom", path: ["to"], message });
  });
export type ReportFilter = z.infer<typeof reportFilterSchema>;

const reportSummarySchema = z.object({
  /** Warnings are in no other figure. */
  warningCount: z.int(),
  chargeCount: z.int(),
  countsByStatus: z.record(z.string(), z.int()),
  /** The value of the charges that are not cancelled. An operator can change its currency. */
  amounts: z.array(z.object({ currency: currencySchema, amountMinor: z.int() })),
  /** The zones that were archived during or after the range, which a filter can still name. */
  archivedZones: z.array(zoneSchema.pick({ id: true, name: true })),
  /** Every day of the range, in order. */
  days: z.array(z.object({ day: daySchema, chargeCount: z.int() })),
  /** Most frequent first. */
  violations: z.array(
    chargeSchema
      .pick({ violationCode: true, violationDescription: true })
      .extend({ chargeCount: z.int() }),
  ),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const getReportSummaryEndpoint = defineEndpoint({
  method: "get",
  path: "/reports/summary",
  summary: "Total the charges of at most 92 days, by status, day and violation",
  access: "supervisor",
  query: reportFilterSchema,
  response: reportSummarySchema,
});

export const exportChargesEndpoint = defineEndpoint({
  method: "get",
  path: "/reports/charges.csv",
  summary: "Download the charges of at most 92 days, oldest first",
  access: "supervisor",
  query: reportFilterSchema,
  responseMediaType: "text/csv",
});
