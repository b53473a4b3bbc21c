import { z } from "zod";

import { chargeReviewSchema } from "./chargeReviews";
import {
  createOpenEnum,
  createPageSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from "./common";
import {
  caseEvidenceSchema,
  caseListQuerySchema,
  chargeSummarySchema,
  decisionRequestSchema,
} from "./decisions";
import { defineEndpoint } from "./endpoint";

export const DISPUTE_STATUSES = ["open", "upheld", "cancelled"] as const;

const statementSchema = z.object({
  id: idSchema,
  statement: z.string(),
  submittedAt: timestampSchema,
});
export type DisputeStatement = z.infer<typeof statementSchema>;

const disputeSchema = chargeReviewSchema
  .pick({
    id: true,
    chargeId: true,
    decisionId: true,
    decidedBy: true,
    decidedByName: true,
    decidedAt: true,
    note: true,
  })
  .extend({
    status: createOpenEnum(DISPUTE_STATUSES),
    /** The statement that opened the dispute. */
    statement: z.string(),
    submittedAt: timestampSchema,
  });

const disputeSummarySchema = disputeSchema.extend({ charge: chargeSummarySchema });
export type DisputeSummary = z.infer<typeof disputeSummarySchema>;

const disputeDetailSchema = disputeSchema.extend({
  ...caseEvidenceSchema.shape,
  /** Oldest first. */
  statements: z.array(statementSchema),
});
export type DisputeDetail = z.infer<typeof disputeDetailSchema>;

export const listDisputesEndpoint = defineEndpoint({
  method: "get",
  path: "/disputes",
  summary: "List disputes, oldest first, or the decided ones by latest decision",
  access: "supervisor",
  query: caseListQuerySchema,
  response: createPageSchema(disputeSummarySchema),
});

export const getDisputeEndpoint = defineEndpoint({
  method: "get",
  path: "/disputes/:id",
  summary: "Get a dispute with its statements, charge and evidence",
  access: "supervisor",
  params: idParamsSchema,
  response: disputeDetailSchema,
});

export const decideDisputeEndpoint = defineEndpoint({
  method: "post",
  path: "/disputes/:id/decide",
  summary: "Uphold or cancel the charge of an open dispute",
  access: "supervisor",
  params: idParamsSchema,
  body: decisionRequestSchema.extend({ decision: z.enum(DISPUTE_STATUSES).exclude(["open"]) }),
  response: disputeDetailSchema,
});
