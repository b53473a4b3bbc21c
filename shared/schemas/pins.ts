import { z } from "zod";

import {
  coordinatesSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from "./common";
import { defineEndpoint } from "./endpoint";

export const createPinSchema = coordinatesSchema.extend({
  id: idSchema,
  zoneId: idSchema,
  createdAt: timestampSchema,
});

export const sweepPinSchema = createPinSchema.extend({ agentId: idSchema, agentName: z.string() });
export type SweepPin = z.infer<typeof sweepPinSchema>;

export const listPinsEndpoint = defineEndpoint({
  method: "get",
  path: "/pins",
  summary: "List today's sweep pins in the user's zones",
  access: "agent",
  query: pageQuerySchema,
  response: createPageSchema(sweepPinSchema),
});

export const createPinEndpoint = defineEndpoint({
  method: "post",
  path: "/pins",
  summary: "Mark a position as patrolled",
  access: "agent",
  body: createPinSchema,
  response: sweepPinSchema,
});
