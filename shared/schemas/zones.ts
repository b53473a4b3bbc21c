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

const localTimeSchema = z.iso.time({ precision: -1, error: "Enter a time such as 08:00" });

/** A period that does not end after `from` on the same day ends on the next. */
const weeklyPeriodSchema = z.object({
  /** The days on which the period starts, from 1 for Monday to 7 for Sunday. */
  days: z.array(z.int().min(1).max(7)).min(1, "Choose at least one day").max(7),
  from: localTimeSchema,
  to: localTimeSchema,
});
export type WeeklyPeriod = z.infer<typeof weeklyPeriodSchema>;

export const locationSchema = createTextSchema(80);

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
  /** Empty for a zone that is controlled at all times. */
  controlledHours: z.array(weeklyPeriodSchema).max(21),
  /** Under a day, which is the longest that an observation lasts. */
  maxStayMinutes: z.int().min(1).max(1380).nullable(),
  /** Whether a vehicle needs no payment within `maxStayMinutes`. */
  isStayFree: z.boolean(),
  /** The streets or bays that an officer can choose for a ticket. */
  locations: z.array(locationSchema.min(1)).max(200, "Use at most 200 streets or bays"),
  dailyVisitTarget: z.int().min(1).max(96).nullable(),
});
export type Zone = z.infer<typeof zoneSchema>;

/** The zones that a response covers: an officer's, or null for all of the operator's. */
export const scopeZoneIdsSchema = z.array(idSchema).nullable();

/** What a payment provider or a permit system calls a zone, or one location in it. */
export const providerCodeSchema = createTextSchema(60).min(1, "Enter a code");
export const providerCodesSchema = z.array(providerCodeSchema).max(500, "Use at most 500 codes");
