import { z } from "zod";

import { clientIdFields, defineTableEndpoint } from "./collection";
import { nameSchema } from "../accounts";
import { idParamsSchema, idSchema, timestampSchema } from "../common";
import { API_KEY_SCOPES, defineEndpoint } from "../endpoint";
import { INGEST_ENTITIES } from "../ingest";

/** The console lists at most this many rejected items of a key, from this many days. */
export const MAX_REJECTED_ITEM_COUNT = 100;
export const REJECTED_ITEM_DAY_COUNT = 7;

/** One batch that a key sent. */
const deliverySchema = z.object({
  at: timestampSchema,
  entity: z.enum(INGEST_ENTITIES),
  storedCount: z.int(),
  rejectedCount: z.int(),
});
export type Delivery = z.infer<typeof deliverySchema>;

const rejectedItemSchema = z.object({
  id: idSchema,
  receivedAt: timestampSchema,
  entity: z.enum(INGEST_ENTITIES),
  externalId: z.string().nullable(),
  /** As it was sent. */
  plate: z.string().nullable(),
  field: z.string(),
  message: z.string(),
});
export type RejectedItem = z.infer<typeof rejectedItemSchema>;

const apiKeySchema = z.object({
  id: idSchema,
  name: nameSchema,
  scopes: z
    .array(z.enum(API_KEY_SCOPES))
    .min(1, "Choose what the key can do")
    .max(API_KEY_SCOPES.length),
  keyPrefix: z.string(),
  createdByName: z.string(),
  createdAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
  lastDelivery: deliverySchema.nullable(),
  rejectedItemCount: z.int(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const listApiKeysEndpoint = defineTableEndpoint("api-keys", apiKeySchema);

export const createApiKeyEndpoint = defineEndpoint({
  method: "post",
  path: listApiKeysEndpoint.path,
  summary: "Create a key for the ingest API; only this response and its replay contain it",
  access: "administrator",
  body: apiKeySchema
    .pick({ name: true, scopes: true })
    .partial({ scopes: true })
    .extend(clientIdFields),
  response: apiKeySchema.extend({ key: z.string() }),
});

export const revokeApiKeyEndpoint = defineEndpoint({
  method: "delete",
  path: `${listApiKeysEndpoint.path}/:id`,
  summary: "Revoke an API key",
  access: "administrator",
  params: idParamsSchema,
});

export const listRejectedItemsEndpoint = defineEndpoint({
  method: "get",
  path: `${listApiKeysEndpoint.path}/:id/rejected-items`,
  summary: "List the items from an API key that were recently rejected, newest first",
  access: "administrator",
  params: idParamsSchema,
  response: z.object({ items: z.array(rejectedItemSchema) }),
});
