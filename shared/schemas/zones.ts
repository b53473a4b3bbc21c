import { z } from "zod";

import { createTextSchema, idSchema, latitudeSchema, longitudeSchema } from "./common";

/** GeoJSON order: longitude, latitude, and optionally altitude. */
const positionSchema = z.tuple([longitudeSchema, latitudeSchema], z.number());

function isClosedRing(ring: z.infer<typeof positionSchema>[]): boolean {
  const [first, last] = [ring[0], ring.at(-1)];
  return first?.[0] === last?.[0] && first?.[1] === last?.[1];
}

const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine(isClosedRing, "The first and last positions of a ring must be equal");

/** The outer ring, then any holes. */
const polygonRingsSchema = z.array(ringSchema).min(1);

export const zoneGeometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Polygon"), coordinates: polygonRingsSchema }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonRingsSchema).min(1) }),
]);
export type ZoneGeometry = z.infer<typeof zoneGeometrySchema>;

export const DEFAULT_GRACE_PERIOD_MINUTES = 10;

export const zoneSchema = z.object({
  id: idSchema,
  operatorId: idSchema,
  name: createTextSchema(120).min(1, "Enter a name"),
  polygon: zoneGeometrySchema,
  /** Empty when `allowsAllCodes` is true. */
  violationCodeIds: z.array(idSchema),
  /** Includes the codes that are added later. */
  allowsAllCodes: z.boolean(),
  gracePeriodMinutes: z.int().min(0).max(240),
});
export type Zone = z.infer<typeof zoneSchema>;

/** The zones that a response covers: an officer's, or null for all of the operator's. */
export const scopeZoneIdsSchema = z.array(idSchema).nullable();

/** What a payment provider or a permit system calls a zone, or one location in it. */
export const providerCodeSchema = createTextSchema(60).min(1, "Enter a code");
export const providerCodesSchema = z.array(providerCodeSchema).max(500, "Use at most 500 codes");
