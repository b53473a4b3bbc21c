import { z } from "zod";

import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from "./common";
import { defineEndpoint } from "./endpoint";

/** A period in which parking in some zones is free. */
export const suspensionSchema = z.object({
  id: idSchema,
  /** Empty when `coversAllZones` is true. */
  zoneIds: z.array(idSchema).max(1000),
  coversAllZones: z.boolean(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  reason: createTextSchema(80).min(1, "Enter a reason"),
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const suspensionValuesSchema = suspensionSchema
  .omit({ id: true })
  .refine(({ zoneIds, coversAllZones }) => coversAllZones === (zoneIds.length === 0), {
    path: ["zoneIds"],
    error: "Choose some zones, or all zones",
  })
  .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
    path: ["endsAt"],
    error: "Choose an end after the start",
  });

export const listSuspensionsEndpoint = defineEndpoint({
  method: "get",
  path: "/suspensions",
  summary: "List the suspensions of the user's zones since 24 hours ago, in one page",
  access: "agent",
  response: createPageSchema(suspensionSchema),
});

export const createSuspensionEndpoint = defineEndpoint({
  method: "post",
  path: "/suspensions",
  summary: "Make parking in some zones free for a period",
  access: "supervisor",
  body: suspensionValuesSchema.safeExtend({ id: idSchema }),
  response: suspensionSchema,
});

export const endSuspensionEndpoint = defineEndpoint({
  method: "delete",
  path: "/suspensions/:id",
  summary: "End a suspension now",
  access: "supervisor",
  params: idParamsSchema,
});
