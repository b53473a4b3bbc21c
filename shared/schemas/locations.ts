import { z } from "zod";

import { accuracySchema, coordinatesSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { flagSchema } from "./queue";

export const MAX_LOCATION_BATCH_SIZE = 500;

export const agentLocationSchema = coordinatesSchema.extend({
  accuracyM: accuracySchema,
  at: timestampSchema,
});
export type AgentLocation = z.infer<typeof agentLocationSchema>;

export const createLocationsEndpoint = defineEndpoint({
  method: "post",
  path: "/locations",
  summary: "Store location fixes, and get the open flags in the user's zones",
  access: "agent",
  body: z.object({ locations: z.array(agentLocationSchema).max(MAX_LOCATION_BATCH_SIZE) }),
  response: z.object({ queueItems: z.array(flagSchema) }),
});
