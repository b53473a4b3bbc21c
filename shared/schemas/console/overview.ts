import { z } from "zod";

import { CONSOLE_API_PATH } from "./collection";
import { userSchema } from "../accounts";
import { daySchema } from "../common";
import { defineEndpoint } from "../endpoint";
import { violationCodeSchema } from "../violationCodes";
import { zoneSchema } from "../zones";

export const OVERVIEW_DAY_COUNT = 30;

const overviewSchema = z.object({
  zoneCount: z.int(),
  violationCodeCount: z.int(),
  /** Active supervisors, and active officers who have a zone. */
  agentCount: z.int(),
  /** Permits that have not expired. */
  permitCount: z.int(),
  openFlagCount: z.int(),
  apiKeyCount: z.int(),
  /** Includes emails that are waiting for a retry. */
  failedEmailCount: z.int(),
  openDisputeCount: z.int(),
  /** The charges of each of the last `OVERVIEW_DAY_COUNT` days that has any. */
  days: z.array(
    z.object({
      day: daySchema,
      chargeCount: z.int(),
      paidMinor: z.int(),
      /** Before any discount. */
      outstandingMinor: z.int(),
    }),
  ),
});
export type Overview = z.infer<typeof overviewSchema>;

export const getOverviewEndpoint = defineEndpoint({
  method: "get",
  path: `${CONSOLE_API_PATH}/overview`,
  summary: "Count the operator's current records",
  access: "administrator",
  response: overviewSchema,
});

const codeNameSchema = violationCodeSchema.pick({ id: true, code: true, description: true });

const referenceDataSchema = z.object({
  /** Includes archived zones, which older records still name. */
  zones: z.array(zoneSchema.pick({ id: true, name: true }).extend({ isArchived: z.boolean() })),
  /** Includes deactivated users. */
  users: z.array(userSchema.pick({ id: true, name: true })),
  violationCodes: z.array(codeNameSchema),
  /** The change log still names these. */
  archivedViolationCodes: z.array(codeNameSchema),
});
export type ReferenceData = z.infer<typeof referenceDataSchema>;

export const getReferenceDataEndpoint = defineEndpoint({
  method: "get",
  path: `${CONSOLE_API_PATH}/reference-data`,
  summary: "List the names of all zones, users and violation codes",
  access: "administrator",
  response: referenceDataSchema,
});
