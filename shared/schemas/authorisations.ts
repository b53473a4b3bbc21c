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

const recordFields = {
  id: idSchema,
  /** Starts at 1 and increases with each change. */
  version: z.int().min(1),
  plate: plateSchema,
};

const zoneListFields = {
  /** Empty when `coversAllZones` is true. */
  zoneIds: z.array(idSchema).max(1000),
  /** Includes the zones that are added later. */
  coversAllZones: z.boolean(),
};

export const permitSchema = z.object({
  ...recordFields,
  region: regionSchema,
  ...zoneListFields,
  type: createTextSchema(80).min(1, "Enter a permit type"),
  number: createTextSchema(80).min(1, "Enter a permit number, or none").nullable(),
  validFrom: timestampSchema,
  validTo: expirySchema,
  ...nullableCoordinateFields,
});
export type Permit = z.infer<typeof permitSchema>;

export const whitelistEntrySchema = z.object({
  ...recordFields,
  region: regionSchema,
  ...zoneListFields,
  reason: createTextSchema(200).min(1, "Enter a reason"),
  validFrom: timestampSchema,
  validTo: expirySchema.nullable(),
});
export type WhitelistEntry = z.infer<typeof whitelistEntrySchema>;

export const paymentSessionSchema = z.object({
  ...recordFields,
  zoneId: idSchema,
  startedAt: timestampSchema,
  /** Null for a session that runs until it is stopped. */
  paidUntil: timestampSchema.nullable(),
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

export const AUTHORISATION_LISTS = authorisationRecordsSchema.keyof().options;
export type AuthorisationList = keyof AuthorisationRecords;
export type AuthorisationRecord<List extends AuthorisationList = AuthorisationList> =
  AuthorisationRecords[List][number];
