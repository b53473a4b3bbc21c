import { z } from "zod";

import {
  createPageSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  nullableCoordinateFields,
  plateSchema,
  timestampSchema,
} from "./common";
import { defineEndpoint } from "./endpoint";
import { referenceSchema, statementSchema } from "./portal";
import {
  flagValuesSchema,
  paymentSessionValuesSchema,
  permitValuesSchema,
} from "./vehicleRecordValues";
import { zoneSchema } from "./zones";

export const MAX_BATCH_SIZE = 1000;

/** The sender's own id for a record. A record never changes: an extension needs a new id. */
const externalIdSchema = createTextSchema(200).min(1, "Expected a non-empty id");

/** Omitted and null coordinates are one value, so that neither makes a replay a conflict. */
const vehicleItemFields = {
  externalId: externalIdSchema,
  lat: nullableCoordinateFields.lat.default(null),
  lng: nullableCoordinateFields.lng.default(null),
};

const ingestPaymentSessionSchema = paymentSessionValuesSchema.safeExtend({
  ...vehicleItemFields,
  startedAt: timestampSchema,
});
export type IngestPaymentSession = z.infer<typeof ingestPaymentSessionSchema>;

const ingestPermitSchema = permitValuesSchema.safeExtend(vehicleItemFields);
export type IngestPermit = z.infer<typeof ingestPermitSchema>;

const ingestFlagSchema = flagValuesSchema.safeExtend(vehicleItemFields);
export type IngestFlag = z.infer<typeof ingestFlagSchema>;

/** One statement by a motorist. The first statement for a charge opens its dispute. */
const ingestDisputeSchema = z
  .object({
    externalId: externalIdSchema,
    /** From the ticket's QR code. Without it, `reference` and `plate` identify the charge. */
    chargeId: idSchema.optional(),
    reference: referenceSchema.optional(),
    plate: plateSchema.optional(),
    statement: statementSchema,
    email: emailSchema.nullable().default(null),
    submittedAt: timestampSchema.optional(),
  })
  .refine(({ chargeId, reference, plate }) => chargeId ?? (reference && plate), {
    path: ["chargeId"],
    error: "Expected chargeId, or both reference and plate",
  });
export type IngestDispute = z.infer<typeof ingestDisputeSchema>;

function createBatchSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema).max(MAX_BATCH_SIZE) });
}

const ingestResultSchema = z.object({
  createdCount: z.int(),
  /** The number of items that repeat a record which was already received. */
  unchangedCount: z.int(),
});
export type IngestResult = z.infer<typeof ingestResultSchema>;

export const listIngestZonesEndpoint = defineEndpoint({
  method: "get",
  path: "/ingest/zones",
  summary: "List the operator's zones, whose ids the other ingest routes take",
  access: "apiKey",
  response: createPageSchema(zoneSchema.pick({ id: true, name: true })),
});

export const ingestPaymentSessionsEndpoint = defineEndpoint({
  method: "post",
  path: "/ingest/payment-sessions",
  summary: "Store a batch of payments",
  access: "apiKey",
  body: createBatchSchema(ingestPaymentSessionSchema),
  response: ingestResultSchema,
});

export const ingestPermitsEndpoint = defineEndpoint({
  method: "post",
  path: "/ingest/permits",
  summary: "Store a batch of permits",
  access: "apiKey",
  body: createBatchSchema(ingestPermitSchema),
  response: ingestResultSchema,
});

export const ingestFlagsEndpoint = defineEndpoint({
  method: "post",
  path: "/ingest/flags",
  summary: "Add a batch of flagged vehicles to the queue",
  access: "apiKey",
  body: createBatchSchema(ingestFlagSchema),
  response: ingestResultSchema,
});

export const ingestDisputesEndpoint = defineEndpoint({
  method: "post",
  path: "/ingest/disputes",
  summary: "Store a batch of dispute statements from the operator's own portal",
  access: "apiKey",
  body: createBatchSchema(ingestDisputeSchema),
  response: ingestResultSchema,
});
