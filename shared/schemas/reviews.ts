import { z } from "zod";

import { chargeReviewSchema, REVIEW_STATUSES } from "./chargeReviews";
import { createPageSchema, idParamsSchema } from "./common";
import {
  caseEvidenceSchema,
  caseListQuerySchema,
  chargeSummarySchema,
  decisionRequestSchema,
} from "./decisions";
import { defineEndpoint } from "./endpoint";

const reviewSummarySchema = chargeReviewSchema.extend({ charge: chargeSummarySchema });
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;

const reviewDetailSchema = chargeReviewSchema.extend(caseEvidenceSchema.shape);
export type ReviewDetail = z.infer<typeof reviewDetailSchema>;

export const listReviewsEndpoint = defineEndpoint({
  method: "get",
  path: "/reviews",
  summary: "List reviews, oldest first, or the decided ones by latest decision",
  access: "supervisor",
  query: caseListQuerySchema,
  response: createPageSchema(reviewSummarySchema),
});

export const getReviewEndpoint = defineEndpoint({
  method: "get",
  path: "/reviews/:id",
  summary: "Get a review with its charge and evidence",
  access: "supervisor",
  params: idParamsSchema,
  response: reviewDetailSchema,
});

export const decideReviewEndpoint = defineEndpoint({
  method: "post",
  path: "/reviews/:id/decide",
  summary: "Confirm or cancel the charge of an open review",
  access: "supervisor",
  params: idParamsSchema,
  body: decisionRequestSchema.extend({
    decision: z.enum(REVIEW_STATUSES).exclude(["open"]),
  }),
  response: reviewDetailSchema,
});
