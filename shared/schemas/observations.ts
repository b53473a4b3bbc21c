import { z } from "zod";

import {
  coordinatesSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  plateSchema,
  regionSchema,
  timestampSchema,
} from "./common";
import { defineEndpoint } from "./endpoint";

export const createObservationSchema = coordinatesSchema.extend({
  id: idSchema,
  plate: plateSchema,
  region: regionSchema,
  zoneId: idSchema,
  violationCodeId: idSchema,
  startedAt: timestampSchema,
});

export const observationSchema = createObservationSchema.extend({
  agentId: idSchema,
  agentName: z.string(),
  endedAt: timestampSchema.nullable(),
});
export type Observation = z.infer<typeof observationSchema>;

export const listObservationsEndpoint = defineEndpoint({
  method: "get",
  path: "/observations",
  summary: "List the active observations in the user's zones",
  access: "agent",
  query: pageQuerySchema,
  response: createPageSchema(observationSchema),
});

export const createObservationEndpoint = defineEndpoint({
  method: "post",
  path: "/observations",
  summary: "Start observing a vehicle",
  access: "agent",
  body: createObservationSchema,
  response: observationSchema,
});

export const endObservationEndpoint = defineEndpoint({
  method: "post",
  path: "/observations/:id/end",
  summary: "End an observation",
  access: "agent",
  params: idParamsSchema,
  body: z.object({ endedAt: timestampSchema }),
  response: observationSchema,
});
