import { uniq } from "es-toolkit";
import { z } from "zod";

import { paymentSessionSchema, permitSchema, whitelistEntrySchema } from "./authorisations";
import { idSchema } from "./common";
import { flagSchema } from "./queue";

// The values from which the console, imports and the ingest API create a vehicle's records.
// A details schema requires no zone id, because a feed may send a provider code instead.

export const PERIOD_ORDER_MESSAGE = "The end must not be before the start";

const uniqueZoneIdsSchema = permitSchema.shape.zoneIds.overwrite(uniq).optional();

interface ZoneChoice {
  zoneIds?: string[];
  coversAllZones?: boolean;
}

const zoneChoiceCheck = z.refine<ZoneChoice>(
  ({ coversAllZones, zoneIds = [] }) => coversAllZones || zoneIds.length > 0,
  { path: ["zoneIds"], error: "Choose at least one zone" },
);

function clearUnusedZoneIds<Values extends ZoneChoice>(values: Values): Values {
  return values.coversAllZones ? { ...values, zoneIds: [] } : values;
}

const coordinatePairCheck = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => (typeof lat === "number") === (typeof lng === "number"),
  { path: ["lng"], error: "Enter both latitude and longitude, or neither" },
);

export const permitDetailsSchema = permitSchema
  .omit({ id: true, version: true })
  .extend({ zoneIds: uniqueZoneIdsSchema })
  .partial({ coversAllZones: true, number: true, lat: true, lng: true })
  .check(coordinatePairCheck)
  .refine(({ validFrom, validTo }) => validFrom <= validTo, {
    path: ["validTo"],
    error: PERIOD_ORDER_MESSAGE,
  });

export const permitValuesSchema = permitDetailsSchema
  .check(zoneChoiceCheck)
  .overwrite(clearUnusedZoneIds);
export type PermitValues = z.infer<typeof permitValuesSchema>;

export const whitelistEntryValuesSchema = whitelistEntrySchema
  .omit({ id: true, version: true })
  .extend({ zoneIds: uniqueZoneIdsSchema })
  .partial({ coversAllZones: true, validFrom: true, validTo: true })
  .refine(({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo, {
    path: ["validTo"],
    error: PERIOD_ORDER_MESSAGE,
  })
  .check(zoneChoiceCheck)
  .overwrite(clearUnusedZoneIds);
export type WhitelistEntryValues = z.infer<typeof whitelistEntryValuesSchema>;

export const paymentSessionDetailsSchema = paymentSessionSchema
  .omit({ id: true, version: true, zoneId: true })
  .partial({ startedAt: true, lat: true, lng: true })
  .check(coordinatePairCheck)
  .refine(({ startedAt, paidUntil }) => !startedAt || !paidUntil || startedAt <= paidUntil, {
    path: ["paidUntil"],
    error: PERIOD_ORDER_MESSAGE,
  });

export const paymentSessionValuesSchema = paymentSessionDetailsSchema.safeExtend({
  zoneId: idSchema,
});
export type PaymentSessionValues = z.infer<typeof paymentSessionValuesSchema>;

export const flagDetailsSchema = flagSchema
  .pick({ plate: true, reason: true, lat: true, lng: true })
  .partial({ lat: true, lng: true })
  .check(coordinatePairCheck);

export const flagValuesSchema = flagDetailsSchema.safeExtend({ zoneId: idSchema });
