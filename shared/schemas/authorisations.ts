import { z } from "zod";

import {
  createTextSchema,
  expirySchema,
  idSchema,
  nullableCoordinateFields,
  plateSchema,
  regionSchema,
  timestampSchema,
} from "./common";

const zoneIdsSchema = z.array(idSchema).min(1, "Choose at least one zone").max(1000);

export const permitSchema = z.object({
  id: idSchema,
  plate: plateSchema,
  region: regionSchema,
  zoneIds: zoneIdsSchema,
  type: createTextSchema(80).min(1, "Enter a permit type"),
  validFrom: timestampSchema,
  validTo: expirySchema,
  ...nullableCoordinateFields,
});
export type Permit = z.infer<typeof permitSchema>;

export const whitelistEntrySchema = z.object({
  id: idSchema,
  plate: plateSchema,
  region: regionSchema,
  zoneIds: zoneIdsSchema,
  reason: createTextSchema(200).min(1, "Enter a reason"),
  validTo: expirySchema.nullable(),
});
export type WhitelistEntry = z.infer<typeof whitelistEntrySchema>;

export const paymentSessionSchema = z.object({
  id: idSchema,
  plate: plateSchema,
  zoneId: idSchema,
  startedAt: timestampSchema,
  paidUntil: timestampSchema,
  ...nullableCoordinateFields,
});
export type PaymentSession = z.infer<typeof paymentSessionSchema>;

/** The three kinds of record that can authorise a vehicle. */
export const authorisationRecordsSchema = z.object({
  permits: z.array(permitSchema),
  whitelistEntries: z.array(whitelistEntrySchema),
  paymentSessions: z.array(paymentSessionSchema),
});
export type AuthorisationRecords = z.infer<typeof authorisationRecordsSchema>;
