import { z } from "zod";

import { chargeSchema } from "./charges";
import {
  createOpenEnum,
  createTextSchema,
  expirySchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "./common";
import { defineEndpoint } from "./endpoint";

// A case is a dispute or a review: a question about a charge that a supervisor decides once.

export const decisionRequestSchema = z.object({
  id: idSchema,
  decision: z.enum(["upheld", "confirmed", "cancelled"]),
  note: createTextSchema(1000).min(1, "Add a note that explains your decision"),
});
export type DecisionRequest = z.infer<typeof decisionRequestSchema>;
export type Decision = DecisionRequest["decision"];

export const caseListQuerySchema = pageQuerySchema.extend({
  status: z.enum(["open", "decided"]).optional(),
});
export type CaseListQuery = z.infer<typeof caseListQuerySchema>;
export type CaseListStatus = NonNullable<CaseListQuery["status"]>;

export const chargeSummarySchema = chargeSchema.pick({
  id: true,
  reference: true,
  status: true,
  kind: true,
  isSuspended: true,
  plate: true,
  violationCode: true,
  violationDescription: true,
  amountMinor: true,
  currency: true,
  zoneName: true,
  agentName: true,
  issuedAt: true,
});
export type ChargeSummary = z.infer<typeof chargeSummarySchema>;

const evidenceVersionSchema = z.object({
  kind: createOpenEnum(["permit", "whitelist_entry", "payment"]),
  /** It differs from the charge's plate for a near match. */
  plate: z.string(),
  /** A permit's type, or a whitelist entry's reason. Empty for a payment. */
  description: z.string(),
  /** Empty for a record that covers all zones. */
  zoneIds: z.array(idSchema),
  startsAt: timestampSchema,
  endsAt: expirySchema.nullable(),
  /** Whether the record covered the charge's zone at the time of issue, or else why not. */
  coverage: createOpenEnum(["covered", "archived", "other_zone", "not_started", "expired"]),
});
export type EvidenceVersion = z.infer<typeof evidenceVersionSchema>;

/**
 * A permit, a whitelist entry or a payment, with the values that were recorded at the time of issue.
 * A record that was created later has its first values.
 */
const evidenceRecordSchema = evidenceVersionSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  archivedAt: timestampSchema.nullable(),
  /** The current values, if they differ. */
  laterVersion: evidenceVersionSchema.extend({ recordedAt: timestampSchema }).nullable(),
});
export type EvidenceRecord = z.infer<typeof evidenceRecordSchema>;

export const caseEvidenceSchema = z.object({
  charge: chargeSchema,
  /** Those that covered the time of issue come first. */
  records: z.array(evidenceRecordSchema),
  /** The plate's other charges within a day of this one. */
  otherCharges: z.array(chargeSummarySchema),
});
export type CaseEvidence = z.infer<typeof caseEvidenceSchema>;

const openCaseCountsSchema = z.object({ disputeCount: z.int(), reviewCount: z.int() });

export const countOpenCasesEndpoint = defineEndpoint({
  method: "get",
  path: "/reports/open-cases",
  summary: "Count the disputes and the reviews that wait for a decision",
  access: "supervisor",
  response: openCaseCountsSchema,
});
