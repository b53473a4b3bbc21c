import { z } from "zod";

import { createOpenEnum, idParamsSchema, idSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";

export const SERVICE_METHODS = ["windscreen", "handed", "drove_away", "prevented"] as const;
export type ServiceMethod = (typeof SERVICE_METHODS)[number];

export const serviceRequestSchema = z.object({
  id: idSchema,
  method: z.enum(SERVICE_METHODS),
  at: timestampSchema,
  /** Each is then uploaded as a photo of the charge. */
  photoIds: z.array(idSchema).max(3).optional(),
});

/** How a notice was served. Of a charge's several records, the latest applies. */
export const serviceRecordSchema = serviceRequestSchema.extend({
  method: createOpenEnum(SERVICE_METHODS),
  photoIds: z.array(idSchema),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;

export const recordServiceEndpoint = defineEndpoint({
  method: "post",
  path: "/charges/:id/service",
  summary: "Record how the issuer served a notice",
  access: "agent",
  params: idParamsSchema,
  body: serviceRequestSchema,
  response: serviceRecordSchema,
});
