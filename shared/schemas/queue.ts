import { z } from "zod";

import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  nullableCoordinateFields,
  pageQuerySchema,
  plateSchema,
  timestampSchema,
} from "./common";
import { defineEndpoint } from "./endpoint";

export const QUEUE_STATUSES = ["open", "resolved"] as const;
export const QUEUE_OUTCOMES = ["charged", "gone", "authorised"] as const;
export type QueueOutcome = (typeof QUEUE_OUTCOMES)[number];

/** `POST /locations` returns at most this many open items, newest first. */
export const MAX_POLLED_ITEM_COUNT = 20;

export const flagSchema = z.object({
  id: idSchema,
  operatorId: idSchema,
  plate: plateSchema,
  zoneId: idSchema,
  zoneName: z.string(),
  reason: createTextSchema(200).min(1, "Enter a reason"),
  ...nullableCoordinateFields,
  flaggedAt: timestampSchema,
  status: z.enum(QUEUE_STATUSES).catch("resolved"),
  resolutionId: idSchema.nullable(),
  resolvedBy: idSchema.nullable(),
  resolvedByName: z.string().nullable(),
  resolvedAt: timestampSchema.nullable(),
  outcome: z.enum(QUEUE_OUTCOMES).nullable().catch(null),
  chargeId: idSchema.nullable(),
  /** Why the outcome is `authorised`. */
  outcomeReason: z.string().nullable(),
  /** Increases with each change while the flag is open. */
  version: z.int(),
  /** The latest claim, which may have lapsed. `assignedByName` is null for the officer's own. */
  assignedTo: idSchema.nullable(),
  assignedToName: z.string().nullable(),
  assignedByName: z.string().nullable(),
  assignedAt: timestampSchema.nullable(),
  /** The vehicle's latest check, and its latest charge in another zone, since it was flagged. */
  checkedAt: timestampSchema.nullable(),
  chargedAt: timestampSchema.nullable(),
});
export type Flag = z.infer<typeof flagSchema>;

export const resolutionSchema = z
  .object({
    id: idSchema,
    outcome: z.enum(QUEUE_OUTCOMES),
    chargeId: idSchema.optional(),
    resolvedAt: timestampSchema,
  })
  .refine(({ outcome, chargeId }) => (outcome === "charged") === (chargeId !== undefined), {
    path: ["chargeId"],
    error: 'chargeId is required when outcome is "charged", and not allowed otherwise',
  });
export type Resolution = z.infer<typeof resolutionSchema>;

export const listFlagsEndpoint = defineEndpoint({
  method: "get",
  path: "/queue",
  summary: "List the open items in the user's zones, or those resolved today",
  access: "agent",
  query: pageQuerySchema.extend({ status: z.enum(QUEUE_STATUSES).default("open") }),
  response: createPageSchema(flagSchema),
});

export const getFlagEndpoint = defineEndpoint({
  method: "get",
  path: "/queue/:id",
  summary: "Get an item, open or resolved",
  access: "agent",
  params: idParamsSchema,
  response: flagSchema,
});

export const resolveFlagEndpoint = defineEndpoint({
  method: "post",
  path: "/queue/:id/resolve",
  summary: "Resolve an item; the first resolution wins",
  access: "agent",
  params: idParamsSchema,
  body: resolutionSchema,
  response: flagSchema,
});

export const assignmentSchema = z.object({
  id: idSchema,
  /** Null releases the flag. */
  agentId: idSchema.nullable(),
  /** By default, now. */
  at: timestampSchema.optional(),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const assignFlagEndpoint = defineEndpoint({
  method: "post",
  path: "/queue/:id/assign",
  summary: "Claim, assign or release an item; an officer can name only themselves",
  access: "agent",
  params: idParamsSchema,
  body: assignmentSchema,
  response: flagSchema,
});

export const setOutcomeReasonEndpoint = defineEndpoint({
  method: "post",
  path: "/queue/:id/reason",
  summary: "Say why the user resolved an item as authorised; any other item is unchanged",
  access: "agent",
  params: idParamsSchema,
  body: z.object({ reason: createTextSchema(60).min(1) }),
  response: flagSchema,
});
