import { omit } from "es-toolkit";
import { z } from "zod";

import { getPhotoEndpoint } from "./chargePhotos";
import { chargeDisputeSchema, DISPUTE_STATUSES } from "./chargeReviews";
import {
  createPageSchema,
  createTextSchema,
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

export const MAX_STATEMENT_COUNT = 20;
export const MAX_DISPUTE_PHOTO_COUNT = 3;
export const MAX_REPLY_LENGTH = 3000;
export const MAX_APPEAL_CODE_LENGTH = 40;

export const disputeStatementSchema = z.object({
  id: idSchema,
  statement: z.string(),
  submittedAt: timestampSchema,
  photoIds: z.array(idSchema),
});
export type DisputeStatement = z.infer<typeof disputeStatementSchema>;

const disputeSchema = chargeDisputeSchema.extend({
  /** The statement that opened the dispute. */
  statement: z.string(),
});

const disputeSummarySchema = disputeSchema.extend({ charge: chargeSummarySchema });
export type DisputeSummary = z.infer<typeof disputeSummarySchema>;

const disputeDetailSchema = disputeSchema.extend({
  ...caseEvidenceSchema.shape,
  /** Oldest first. */
  statements: z.array(disputeStatementSchema),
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

export const getDisputePhotoEndpoint = defineEndpoint({
  ...omit(getPhotoEndpoint, ["apiKeyScope"]),
  path: "/disputes/:id/photos/:photoId",
  summary: "Download a motorist's photo",
  access: "supervisor",
  additionalAccess: ["administrator"],
});

export const disputeDecisionSchema = decisionRequestSchema.extend({
  decision: z.enum(DISPUTE_STATUSES).exclude(["open"]),
  reply: createTextSchema(MAX_REPLY_LENGTH).optional(),
  appealCode: createTextSchema(MAX_APPEAL_CODE_LENGTH).optional(),
  /** The newest statement that the user has read. A newer one makes the decision 409 `new_statement`. */
  lastStatementId: idSchema.optional(),
});
export type DisputeDecision = z.infer<typeof disputeDecisionSchema>;

/** The forms require a reply, unlike the endpoint, because version 1.0 of the app sends none. */
export function findReplyError({
  decision,
  reply,
}: Pick<DisputeDecision, "decision" | "reply">): string | undefined {
  return decision === "upheld" && !reply ? "Choose or write a reason for the motorist" : undefined;
}

export const reasonedDecisionSchema = disputeDecisionSchema.superRefine((values, context) => {
  const message = findReplyError(values);
  if (message) context.addIssue({ code: "custom", path: ["reply"], message });
});

export const decideDisputeEndpoint = defineEndpoint({
  method: "post",
  path: "/disputes/:id/decide",
  summary: "Uphold or cancel the charge of an open dispute",
  access: "supervisor",
  params: idParamsSchema,
  additionalAccess: ["administrator"],
  body: disputeDecisionSchema,
  response: disputeDetailSchema,
});
