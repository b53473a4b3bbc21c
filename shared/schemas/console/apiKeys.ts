import { z } from "zod";

import { defineTableEndpoint } from "./collection";
import { nameSchema } from "../accounts";
import { idParamsSchema, idSchema, timestampSchema } from "../common";
import { defineEndpoint } from "../endpoint";

const apiKeySchema = z.object({
  id: idSchema,
  name: nameSchema,
  keyPrefix: z.string(),
  createdByName: z.string(),
  createdAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const listApiKeysEndpoint = defineTableEndpoint("api-keys", apiKeySchema);

export const createApiKeyEndpoint = defineEndpoint({
  method: "post",
  path: listApiKeysEndpoint.path,
  summary: "Create a key for the ingest API; only this response contains it",
  access: "administrator",
  body: apiKeySchema.pick({ name: true }),
  response: apiKeySchema.extend({ key: z.string() }),
});

export const revokeApiKeyEndpoint = defineEndpoint({
  method: "delete",
  path: `${listApiKeysEndpoint.path}/:id`,
  summary: "Revoke an API key",
  access: "administrator",
  params: idParamsSchema,
});
