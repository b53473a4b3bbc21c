import { z } from "zod";

import { discountDaysSchema, discountPercentSchema } from "./accounts";
import { chargeNoteSchema } from "./chargeNotes";
import { chargePaymentSchema } from "./chargePayments";
import { capturedPhotoSchema, chargePhotoSchema } from "./chargePhotos";
import { chargePrintSchema } from "./chargePrints";
import { chargeDisputeSchema, chargeReviewSchema } from "./chargeReviews";
import { serviceRecordSchema } from "./chargeService";
import {
  accuracySchema,
  amountMinorSchema,
  coordinatesSchema,
  createOpenEnum,
  createPageSchema,
  createTextSchema,
  currencySchema,
  daySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  plateSchema,
  regionSchema,
  timestampSchema,
} from "./common";
import { defineEndpoint } from "./endpoint";
import { noticeTermsSchema, officerNumberSchema } from "./noticeFormat";
import { violationCodeSchema } from "./violationCodes";
import { locationSchema, zoneSchema } from "./zones";

export const MAX_PHOTO_COUNT = 6;
export const MIN_OVERRIDE_REASON_LENGTH = 10;

export const VEHICLE_COLOURS = [
  "black",
  "white",
  "grey",
  "silver",
  "blue",
  "red",
  "green",
  "brown",
  "beige",
  "yellow",
  "orange",
  "purple",
] as const;
export type VehicleColour = (typeof VEHICLE_COLOURS)[number];

export const BODY_TYPES = ["car", "suv", "van", "motorcycle", "lorry", "bus", "other"] as const;
export type BodyType = (typeof BODY_TYPES)[number];

export const ADVISORY_TYPES = [
  "near_match",
  "unverified",
  "grace_period",
  "duplicate_charge",
  "free_parking",
] as const;
export type AdvisoryType = (typeof ADVISORY_TYPES)[number];

export const CHARGE_KINDS = ["charge", "warning"] as const;

export const ZONE_SOURCES = ["gps", "manual"] as const;

/** The statuses that the server stores. `draft` and `queued_offline` exist only on the phone. */
export const STORED_CHARGE_STATUSES = ["issued", "disputed", "upheld", "cancelled"] as const;
export const chargeStatusSchema = createOpenEnum([
  "draft",
  "queued_offline",
  ...STORED_CHARGE_STATUSES,
]);
export type ChargeStatus = z.infer<typeof chargeStatusSchema>;

export const overrideReasonSchema = createTextSchema(500).min(
  MIN_OVERRIDE_REASON_LENGTH,
  `Enter at least ${MIN_OVERRIDE_REASON_LENGTH} characters`,
);

const requiredFieldsSchema = coordinatesSchema.extend({
  id: idSchema,
  plate: plateSchema,
  region: regionSchema,
  make: createTextSchema(40).min(1, "Choose the make"),
  colour: z.enum(VEHICLE_COLOURS, "Choose the colour"),
  bodyType: z.enum(BODY_TYPES),
  violationCodeId: idSchema,
  amountMinor: amountMinorSchema,
  zoneId: idSchema,
  issuedAt: timestampSchema,
  photoIds: z
    .array(idSchema)
    .min(1, "Take at least one photo")
    .max(MAX_PHOTO_COUNT)
    .refine((ids) => new Set(ids).size === ids.length, "photoIds has a duplicate entry"),
});

const optionalFieldsSchema = z.object({
  model: createTextSchema(40).nullable(),
  notes: createTextSchema(1000).nullable(),
  overrideReason: overrideReasonSchema.nullable(),
  /** The advisories that the officer acknowledged. */
  advisories: z.array(z.enum(ADVISORY_TYPES)).max(ADVISORY_TYPES.length),
  zoneSource: z.enum(ZONE_SOURCES).nullable(),
  accuracyM: accuracySchema.nullable(),
  /** The time of the location fix, which can be long before `issuedAt` in a garage. */
  positionAt: timestampSchema.nullable(),
  /** The start of the observation, or else the check, that led to the charge. */
  observedFrom: timestampSchema.nullable(),
  /** The flag and the observation from which the charge was started. Version 1.0 sent neither. */
  queueItemId: idSchema.nullish(),
  observationId: idSchema.nullish(),
  /** By default, `warning` if `amountMinor` is 0. */
  kind: z.enum(CHARGE_KINDS).optional(),
  /** The street or bay. */
  location: locationSchema.nullish(),
  registrationExpiry: z
    .string()
    .regex(/^(0[1-9]|1[0-2])\/\d\d$/, "Enter a month and year such as 03/27")
    .nullish(),
  vinSuffix: z
    .string()
    .regex(/^[A-Z\d]{4}$/, "Enter the last four characters")
    .nullish(),
  /** The issuer's charge of the same day that this one corrects. It can share that one's photos. */
  replacesChargeId: idSchema.nullish(),
  terms: noticeTermsSchema.nullish(),
  officerNumber: officerNumberSchema.nullish(),
  // What the ticket says. For a field that is omitted, the server copies its current value.
  violationCode: violationCodeSchema.shape.code,
  violationDescription: violationCodeSchema.shape.description,
  currency: currencySchema,
  zoneName: zoneSchema.shape.name,
  discountPercent: discountPercentSchema.nullable(),
  discountDays: discountDaysSchema.nullable(),
});

export const createChargeSchema = requiredFieldsSchema
  .extend(optionalFieldsSchema.partial().shape)
  .refine(({ kind, amountMinor }) => kind !== "warning" || amountMinor === 0, {
    path: ["amountMinor"],
    error: "Expected 0 for a warning",
  });
export type CreateCharge = z.infer<typeof createChargeSchema>;

/** Everything that is fixed when the officer taps Issue. The phone sends all of it. */
export const chargeNoticeSchema = requiredFieldsSchema.extend(optionalFieldsSchema.shape);
export type ChargeNotice = z.infer<typeof chargeNoticeSchema>;

export const chargeSchema = chargeNoticeSchema.extend({
  colour: createOpenEnum(VEHICLE_COLOURS),
  bodyType: chargeNoticeSchema.shape.bodyType.catch("other"),
  advisories: z.array(createOpenEnum(ADVISORY_TYPES)),
  zoneSource: chargeNoticeSchema.shape.zoneSource.catch(null),
  operatorId: idSchema,
  agentId: idSchema,
  agentName: z.string(),
  reference: z.string(),
  /** Increases with each change to the charge's state or records. */
  version: z.int(),
  kind: z.enum(CHARGE_KINDS).catch("charge"),
  status: chargeStatusSchema,
  /** The correction of this charge. */
  replacedByChargeId: idSchema.nullable(),
  /** True while a supervisor has to choose between this charge and its correction. */
  isSuspended: z.boolean(),
  /** Null on the phone until the server confirms the charge. */
  receivedAt: timestampSchema.nullable(),
  printCount: z.int(),
  prints: z.array(chargePrintSchema),
  /** The entries of `photoIds` that the server has received. */
  photos: z.array(chargePhotoSchema),
  /** The received photos of the observation `observationId`. */
  observationPhotos: z.array(capturedPhotoSchema),
  service: serviceRecordSchema.nullable(),
  /** The entries of `service.photoIds` that the server has received. */
  servicePhotos: z.array(capturedPhotoSchema),
  /** Oldest first. */
  addedNotes: z.array(chargeNoteSchema),
  reviews: z.array(chargeReviewSchema),
  dispute: chargeDisputeSchema.nullable(),
  cancelledAt: timestampSchema.nullable(),
  cancelledBy: idSchema.nullable(),
  cancelledByName: z.string().nullable(),
  cancellationNote: z.string().nullable(),
  /** Oldest first. */
  payments: z.array(chargePaymentSchema),
  /** What is payable at the time of the response. */
  balanceMinor: z.int(),
  refundDueMinor: z.int(),
  /** When it was paid in full. */
  paidAt: timestampSchema.nullable(),
  /** Null for a charge that owes nothing, or whose payments the operator does not record. */
  arrears: z.enum(["unpaid", "overdue"]).nullable().catch(null),
  /** An erased charge keeps only what reports total. */
  erasedAt: timestampSchema.nullable(),
});
export type Charge = z.infer<typeof chargeSchema>;

export const createChargeEndpoint = defineEndpoint({
  method: "post",
  path: "/charges",
  summary: "Store an issued charge",
  access: "agent",
  body: createChargeSchema,
  response: chargeSchema,
});

export const CHARGE_CONDITIONS = [
  "unpaid",
  "recoverable",
  "overdue",
  "paid",
  "refund_due",
  "not_served",
] as const;

export const chargeFilterSchema = z.object({
  from: daySchema.optional(),
  to: daySchema.optional(),
  status: z.enum(STORED_CHARGE_STATUSES).optional(),
  condition: z.enum(CHARGE_CONDITIONS).optional(),
  zoneId: idSchema.optional(),
  agentId: idSchema.optional(),
  /** `all` is every charge that the user can read. By default, `me` except in the console. */
  issuer: z.enum(["me", "all"]).optional(),
  /** Part of a plate or of a reference. With `issuer=all`, the start of one. */
  search: createTextSchema(40).optional(),
});
export type ChargeQuery = z.infer<typeof chargeFilterSchema>;

export const listChargesEndpoint = defineEndpoint({
  method: "get",
  path: "/charges",
  summary: "List charges, newest first",
  access: "agent",
  additionalAccess: ["administrator"],
  query: pageQuerySchema.extend(chargeFilterSchema.shape),
  response: createPageSchema(chargeSchema),
});

export const getChargeEndpoint = defineEndpoint({
  method: "get",
  path: "/charges/:id",
  summary: "Get a charge",
  additionalAccess: ["administrator"],
  access: "agent",
  params: idParamsSchema,
  response: chargeSchema,
});

export const reportClockChangeEndpoint = defineEndpoint({
  method: "post",
  path: "/charges/:id/clock-change",
  summary: "Report that the phone's clock was changed around a charge, which opens one review",
  access: "agent",
  params: idParamsSchema,
  response: chargeSchema,
});

export const cancellationSchema = z.object({
  id: idSchema,
  note: createTextSchema(1000).min(1, "Say why the charge is cancelled"),
});

export const cancelChargeEndpoint = defineEndpoint({
  method: "post",
  path: "/charges/:id/cancel",
  summary: "Cancel a charge, and close its open dispute and reviews",
  access: "supervisor",
  additionalAccess: ["administrator"],
  params: idParamsSchema,
  body: cancellationSchema,
  response: chargeSchema,
});
