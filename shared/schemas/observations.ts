import { omit } from "es-toolkit";
import { z } from "zod";

import { capturedPhotoSchema, getPhotoEndpoint, uploadPhotoEndpoint } from "./chargePhotos";
import {
  accuracySchema,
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
  /** Null for an observation of the zone's maximum stay. */
  violationCodeId: idSchema.nullable(),
  startedAt: timestampSchema,
  /** Absent if the position is only an estimate. */
  accuracyM: accuracySchema.nullish(),
});

const clockHourSchema = z.int().min(1).max(12);

/** Where the valves of the kerbside wheels pointed, as hours on a clock face. */
export const valvePositionsSchema = z.object({
  front: clockHourSchema,
  rear: clockHourSchema,
  at: timestampSchema,
});
export type ValvePositions = z.infer<typeof valvePositionsSchema>;

export const observationSchema = createObservationSchema.extend({
  agentId: idSchema,
  agentName: z.string(),
  version: z.int(),
  /** When the vehicle left or was charged. For a duplicate of an earlier one, its own start. */
  endedAt: timestampSchema.nullable(),
  /** Oldest first. */
  photos: z.array(capturedPhotoSchema),
  valves: valvePositionsSchema.nullable(),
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
  summary: "Mark the vehicle as gone, which ends each of its observations in the zone",
  access: "agent",
  params: idParamsSchema,
  body: z.object({ endedAt: timestampSchema }),
  response: observationSchema,
});

export const recordValvesEndpoint = defineEndpoint({
  method: "post",
  path: "/observations/:id/valves",
  summary: "Record the valve positions of an observed vehicle; the latest `at` wins",
  access: "agent",
  params: idParamsSchema,
  body: valvePositionsSchema,
  response: observationSchema,
});

export const uploadObservationPhotoEndpoint = defineEndpoint({
  ...uploadPhotoEndpoint,
  path: "/observations/:id/photos",
  summary: "Add a photo to an observation",
  response: observationSchema,
});

export const getObservationPhotoEndpoint = defineEndpoint({
  ...omit(getPhotoEndpoint, ["apiKeyScope"]),
  additionalAccess: ["administrator"],
  path: "/observations/:id/photos/:photoId",
});
