import { z } from "zod";

import { changePageSchema } from "./cachedLists";
import { chargePaymentSchema, paymentTimeSchema } from "./chargePayments";
import { chargeSchema } from "./charges";
import {
  createPageSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  nullableCoordinateFields,
  pageQuerySchema,
  plateSchema,
  timestampSchema,
} from "./common";
import { defineEndpoint, type Endpoint } from "./endpoint";
import { referenceSchema, statementSchema } from "./portal";
import {
  flagDetailsSchema,
  paymentSessionDetailsSchema,
  permitDetailsSchema,
} from "./vehicleRecordValues";
import { providerCodeSchema, providerCodesSchema, zoneSchema } from "./zones";

export const MAX_BATCH_SIZE = 1000;

export const INGEST_ENTITIES = [
  "payment_session",
  "permit",
  "flag",
  "dispute",
  "charge_payment",
] as const;
export type IngestEntity = (typeof INGEST_ENTITIES)[number];

/** The sender's own id for a record. */
const externalIdSchema = createTextSchema(200).min(1, "Expected a non-empty id");

/** Omitted and null coordinates are one value, so that neither makes a replay a conflict. */
const vehicleItemFields = {
  externalId: externalIdSchema,
  lat: nullableCoordinateFields.lat.default(null),
  lng: nullableCoordinateFields.lng.default(null),
};

const versionedItemSchema = z.object({
  ...vehicleItemFields,
  /** When the sender last changed the record. It orders messages that arrive out of order. */
  updatedAt: timestampSchema.optional(),
  /** True for a refunded session or a revoked permit. */
  isCancelled: z.boolean().optional(),
});
export type VersionedItem = z.infer<typeof versionedItemSchema>;

const oneZoneFields = { zoneId: idSchema.optional(), zoneCode: providerCodeSchema.optional() };
const oneZoneCheck = z.refine<{ zoneId?: string; zoneCode?: string }>(
  ({ zoneId, zoneCode }) => zoneId ?? zoneCode,
  { path: ["zoneId"], error: "Expected zoneId or zoneCode" },
);

const ingestPaymentSessionSchema = paymentSessionDetailsSchema
  .safeExtend({ ...versionedItemSchema.shape, ...oneZoneFields, startedAt: timestampSchema })
  .check(oneZoneCheck);
export type IngestPaymentSession = z.infer<typeof ingestPaymentSessionSchema>;

const ingestPermitSchema = permitDetailsSchema
  .safeExtend({
    ...versionedItemSchema.shape,
    zoneCodes: z.array(providerCodeSchema).max(1000).optional(),
  })
  .refine(
    ({ coversAllZones, zoneIds, zoneCodes }) =>
      coversAllZones || zoneIds?.length || zoneCodes?.length,
    {
      path: ["zoneIds"],
      error: "Expected zoneIds, zoneCodes or coversAllZones",
    },
  );
export type IngestPermit = z.infer<typeof ingestPermitSchema>;

const ingestFlagSchema = flagDetailsSchema
  .safeExtend({ ...vehicleItemFields, ...oneZoneFields })
  .check(oneZoneCheck);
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

/** The server parses each item separately, so that an invalid one does not fail the others. */
export const unparsedBatchSchema = z.object({ items: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

const ingestResultSchema = z.object({
  createdCount: z.int(),
  /** The number of items that are a new version of a known record. */
  updatedCount: z.int(),
  /** The number of replayed or outdated items. */
  unchangedCount: z.int(),
});
export type IngestResult = z.infer<typeof ingestResultSchema>;

export type BatchEndpoint<Item, Input = unknown> = Pick<
  Endpoint,
  "method" | "path" | "summary" | "apiKeyScope"
> & {
  access: "apiKey";
  body: z.ZodObject<{ items: z.ZodArray<z.ZodType<Item, Input>> }>;
  response: typeof ingestResultSchema;
};

function defineBatchEndpoint<Item, Input>(
  path: string,
  summary: string,
  itemSchema: z.ZodType<Item, Input>,
): BatchEndpoint<Item, Input> {
  const body = z.object({ items: z.array(itemSchema).max(MAX_BATCH_SIZE) });
  return { method: "post", path, summary, access: "apiKey", body, response: ingestResultSchema };
}

export const listIngestZonesEndpoint = defineEndpoint({
  method: "get",
  path: "/ingest/zones",
  summary: "List the operator's zones, whose ids or provider codes the other ingest routes take",
  access: "apiKey",
  response: createPageSchema(
    zoneSchema.pick({ id: true, name: true }).extend({ providerCodes: providerCodesSchema }),
  ),
});

export const ingestPaymentSessionsEndpoint = defineBatchEndpoint(
  "/ingest/payment-sessions",
  "Store a batch of new or changed parking sessions",
  ingestPaymentSessionSchema,
);

export const ingestPermitsEndpoint = defineBatchEndpoint(
  "/ingest/permits",
  "Store a batch of new or changed permits",
  ingestPermitSchema,
);

export const ingestFlagsEndpoint = defineBatchEndpoint(
  "/ingest/flags",
  "Add a batch of flagged vehicles to the queue",
  ingestFlagSchema,
);

export const ingestDisputesEndpoint = defineBatchEndpoint(
  "/ingest/disputes",
  "Store a batch of dispute statements from the operator's own portal",
  ingestDisputeSchema,
);

const ingestChargePaymentSchema = z
  .object({
    externalId: externalIdSchema,
    chargeId: idSchema.optional(),
    reference: referenceSchema.optional(),
    amountMinor: chargePaymentSchema.shape.amountMinor,
    paidAt: paymentTimeSchema,
  })
  .refine(({ chargeId, reference }) => chargeId ?? reference, {
    path: ["chargeId"],
    error: "Expected chargeId or reference",
  });
export type IngestChargePayment = z.infer<typeof ingestChargePaymentSchema>;

export const ingestChargePaymentsEndpoint = defineEndpoint({
  ...defineBatchEndpoint(
    "/ingest/charge-payments",
    "Store a batch of payments and refunds of charges",
    ingestChargePaymentSchema,
  ),
  apiKeyScope: "charges",
});

export const listChargeChangesEndpoint = defineEndpoint({
  method: "get",
  path: "/ingest/charges",
  summary: "List all charges, or those that changed since a cursor",
  access: "apiKey",
  apiKeyScope: "charges",
  query: pageQuerySchema,
  response: changePageSchema
    .omit({ scopeZoneIds: true })
    .extend({ items: z.array(chargeSchema.extend({ photoUrls: z.array(z.string()) })) }),
});
