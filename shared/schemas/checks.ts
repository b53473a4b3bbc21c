import { z } from "zod";

import { idSchema, latitudeSchema, longitudeSchema, plateSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";

export const MAX_CHECK_BATCH_SIZE = 500;
export const CHECK_PLATE_RETENTION_DAYS = 30;

/** `unknown` means that the zone's records are incomplete and none of them authorises the plate. */
export const VERDICTS = ["authorised", "not_authorised", "unknown"] as const;
export type Verdict = (typeof VERDICTS)[number];

export const CHECK_SOURCES = ["scan", "keyboard"] as const;
export type CheckSource = (typeof CHECK_SOURCES)[number];

export const checkRecordSchema = z
  .object({
    id: idSchema,
    plate: plateSchema,
    /** Null for a lookup across all of the agent's zones. */
    zoneId: idSchema.nullable(),
    verdict: z.enum(VERDICTS),
    source: z.enum(CHECK_SOURCES),
    at: timestampSchema,
    lat: latitudeSchema.nullish(),
    lng: longitudeSchema.nullish(),
  })
  .refine(({ lat, lng }) => (typeof lat === "number") === (typeof lng === "number"), {
    path: ["lng"],
    error: "Expected both lat and lng, or neither",
  });
export type CheckRecord = z.infer<typeof checkRecordSchema>;

export const shiftCheckCountSchema = z.object({
  /** The id of the shift. */
  id: idSchema,
  startedAt: timestampSchema,
  checkCount: z.int(),
});
export type ShiftCheckCount = z.infer<typeof shiftCheckCountSchema>;

const checkCountsSchema = z.object({ shifts: z.array(shiftCheckCountSchema) });

export const getCheckCountsEndpoint = defineEndpoint({
  method: "get",
  path: "/checks/counts",
  summary: "Count the user's checks in each of their latest shifts",
  access: "agent",
  response: checkCountsSchema,
});

export const createChecksEndpoint = defineEndpoint({
  method: "post",
  path: "/checks",
  summary: "Log vehicle checks, and get the new counts. A known id is ignored",
  access: "agent",
  body: z.object({ checks: z.array(checkRecordSchema).max(MAX_CHECK_BATCH_SIZE) }),
  response: checkCountsSchema,
});
