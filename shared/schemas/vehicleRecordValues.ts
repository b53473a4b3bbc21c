import { uniq } from "es-toolkit";
import { z } from "zod";

import { paymentSessionSchema, permitSchema, whitelistEntrySchema } from "./authorisations";
import { flagSchema } from "./queue";

// The values from which the console, imports and the ingest API create a vehicle's records.

const PERIOD_ORDER_MESSAGE = "The end must not be before the start";

const uniqueZoneIdsSchema = permitSchema.shape.zoneIds.overwrite(uniq);

const coordinatePairCheck = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => (typeof lat === "number") === (typeof lng === "number"),
  { path: ["lng"], error: "Enter both latitude and longitude, or neither" },
);

export const permitValuesSchema = permitSchema
  .omit({ id: true })
  .extend({ zoneIds: uniqueZoneIdsSchema })
  .partial({ lat: true, lng: true })
  .check(coordinatePairCheck)
  .refine(({ validFrom, validTo }) => validFrom <= validTo, {
    path: ["validTo"],
    error: PERIOD_ORDER_MESSAGE,
  });
export type PermitValues = z.infer<typeof permitValuesSchema>;

export const whitelistEntryValuesSchema = whitelistEntrySchema
  .omit({ id: true })
  .extend({ zoneIds: uniqueZoneIdsSchema })
  .partial({ validTo: true });
export type WhitelistEntryValues = z.infer<typeof whitelistEntryValuesSchema>;

export const paymentSessionValuesSchema = paymentSessionSchema
  .omit({ id: true })
  .partial({ startedAt: true, lat: true, lng: true })
  .check(coordinatePairCheck)
  .refine(({ startedAt, paidUntil }) => startedAt === undefined || startedAt <= paidUntil, {
    path: ["paidUntil"],
    error: PERIOD_ORDER_MESSAGE,
  });
export type PaymentSessionValues = z.infer<typeof paymentSessionValuesSchema>;

export const flagValuesSchema = flagSchema
  .pick({ plate: true, zoneId: true, reason: true, lat: true, lng: true })
  .partial({ lat: true, lng: true })
  .check(coordinatePairCheck);
