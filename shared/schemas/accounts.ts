import { z } from "zod";

import {
  createTextSchema,
  currencySchema,
  emailSchema,
  idSchema,
  regionSchema,
  timestampSchema,
} from "./common";
import { noticeFormatSchema, officerNumberSchema } from "./noticeFormat";

export const ROLES = ["officer", "supervisor"] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const nameSchema = createTextSchema(120).min(1, "Enter a name");

export const userSchema = z.object({
  id: idSchema,
  operatorId: idSchema,
  name: nameSchema,
  email: emailSchema,
  role: roleSchema.nullable(),
  /** Identifies the user on tickets, which never show a name. */
  officerNumber: officerNumberSchema,
  /** The assigned zones. A supervisor can use every zone, whatever this lists. */
  zoneIds: z.array(idSchema),
  active: z.boolean(),
  isAdministrator: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const discountPercentSchema = z.int().min(1).max(99);
export const discountDaysSchema = z.int().min(1).max(365);

export const operatorSchema = z.object({
  id: idSchema,
  name: nameSchema,
  postalAddress: z.string(),
  timeZone: z.string(),
  currency: currencySchema,
  defaultRegion: regionSchema,
  /** The operator's own portal, or else its page on this server. */
  portalUrl: z.string(),
  paymentUrl: z.string().nullable(),
  discountPercent: discountPercentSchema.nullable(),
  discountDays: discountDaysSchema.nullable(),
  noticeWording: z.string(),
  noticeFormat: noticeFormatSchema,
  contactPhone: createTextSchema(40),
  contactEmail: emailSchema.nullable(),
  /** What a rejection says about appealing further. */
  appealInstructions: createTextSchema(1000),
  /** Whether a dispute within the discount period holds the discount, and its rejection restarts it. */
  holdsDiscountInDispute: z.boolean(),
  /** Only a charge issued from this time can be unpaid or overdue. The first payment sets it. */
  paymentsRecordedFrom: timestampSchema.nullable(),
  /** A check shows `overdueInstruction` for a vehicle with at least this many overdue charges. */
  overdueThreshold: z.int().min(1).max(100),
  overdueInstruction: createTextSchema(200),
  /** Null keeps the records for ever. */
  locationRetentionDays: z.int().min(7).max(3650).nullable(),
  chargeRetentionDays: z.int().min(30).max(7300).nullable(),
});
export type Operator = z.infer<typeof operatorSchema>;

export const profileSchema = z.object({
  // A role that this version lacks gives access to the officer screens only.
  user: userSchema.extend({ role: userSchema.shape.role.catch(null) }),
  operator: operatorSchema,
});
export type Profile = z.infer<typeof profileSchema>;
