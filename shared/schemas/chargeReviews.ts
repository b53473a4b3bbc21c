import { z } from "zod";

import {
  createOpenEnum,
  createTextSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from "./common";
import { defineEndpoint } from "./endpoint";

export const REVIEW_REASONS = [
  "late_authorisation",
  "override",
  "duplicate_charge",
  "amount_mismatch",
  "zone_unassigned",
  "void_request",
  "flag_resolved",
  "observation_ended",
  "code_archived",
  "clock_changed",
  "free_parking",
  "correction",
] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

export const REVIEW_STATUSES = ["open", "confirmed", "cancelled"] as const;

export const chargeReviewSchema = z.object({
  id: idSchema,
  chargeId: idSchema,
  reason: createOpenEnum(REVIEW_REASONS),
  /** The officer's own words, for `override` and `void_request`. */
  detail: z.string().nullable(),
  status: createOpenEnum(REVIEW_STATUSES),
  openedAt: timestampSchema,
  decisionId: idSchema.nullable(),
  decidedBy: idSchema.nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: timestampSchema.nullable(),
  note: z.string().nullable(),
});
export type ChargeReview = z.infer<typeof chargeReviewSchema>;

export const DISPUTE_STATUSES = ["open", "upheld", "cancelled"] as const;

export const chargeDisputeSchema = chargeReviewSchema
  .omit({ reason: true, detail: true, openedAt: true })
  .extend({
    status: createOpenEnum(DISPUTE_STATUSES),
    submittedAt: timestampSchema,
    /** The operator's `holdsDiscountInDispute` at the time of submission. */
    holdsDiscount: z.boolean(),
    /** Unlike `note`, these two are for the motorist. */
    reply: z.string().nullable(),
    appealCode: z.string().nullable(),
  });
export type ChargeDispute = z.infer<typeof chargeDisputeSchema>;

export const voidRequestSchema = z.object({
  id: idSchema,
  reason: createTextSchema(500).min(1, "Say why the charge should be voided"),
});
export type VoidRequest = z.infer<typeof voidRequestSchema>;

export const createVoidRequestEndpoint = defineEndpoint({
  method: "post",
  path: "/charges/:id/void-requests",
  summary: "Ask a supervisor to void a charge; the review of a cancelled charge is closed at once",
  access: "agent",
  params: idParamsSchema,
  body: voidRequestSchema,
  response: chargeReviewSchema,
});
