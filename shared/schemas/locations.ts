import { z } from "zod";

import { accuracySchema, coordinatesSchema, idSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { flagSchema } from "./queue";

export const MAX_LOCATION_BATCH_SIZE = 500;

export const agentLocationSchema = coordinatesSchema.extend({
  accuracyM: accuracySchema,
  at: timestampSchema,
});
export type AgentLocation = z.infer<typeof agentLocationSchema>;

/** Without `shiftId`, the fix belongs to the shift that was open at its time. */
export const shiftFixSchema = agentLocationSchema.extend({ shiftId: idSchema.optional() });
export type ShiftFix = z.infer<typeof shiftFixSchema>;

export const createLocationsEndpoint = defineEndpoint({
  method: "post",
  path: "/locations",
  summary: "Store location fixes, and get the open flags in the user's zones",
  access: "agent",
  body: z.object({ locations: z.array(shiftFixSchema).max(MAX_LOCATION_BATCH_SIZE) }),
  response: z.object({
    queueItems: z.array(flagSchema),
    /** The fixes that were in the future, at (0, 0) or outside their shift. */
    discardedCount: z.int(),
  }),
});
