import { z } from "zod";

import { discountDaysSchema, discountPercentSchema } from "./accounts";
import { capturedPhotoSchema, chargePhotoSchema } from "./chargePhotos";
import { chargePrintSchema } from "./chargePrints";
import { chargeReviewSchema } from "./chargeReviews";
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
import { violationCodeSchema } from "./violationCodes";
import { zoneSchema } from "./zones";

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
  /** The start of the observation that preceded the charge. */
  observedFrom: timestampSchema.nullable(),
  /** The flag and the observation from which the charge was started. Version 1.0 sent neither. */
  queueItemId: idSchema.nullish(),
  observationId: idSchema.nullish(),
  // What the ticket says. For a field that is omitted, the server copies its current value.
  violationCode: violationCodeSchema.shape.code,
  violationDescription: violationCodeSchema.shape.description,
  currency: currencySchema,
  zoneName: zoneSchema.shape.name,
  discountPercent: discountPercentSchema.nullable(),
  discountDays: discountDaysSchema.nullable(),
});

export const createChargeSchema = requiredFieldsSchema.extend(optionalFieldsSchema.partial().shape);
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
  status: chargeStatusSchema,
  /** Null on the phone until the server confirms the charge. */
  receivedAt: timestampSchema.nullable(),
  printCount: z.int(),
  prints: z.array(chargePrintSchema),
  /** The entries of `photoIds` that the server has received. */
  photos: z.array(chargePhotoSchema),
  /** The received photos of the observation `observationId`. */
  observationPhotos: z.array(capturedPhotoSchema),
  reviews: z.array(chargeReviewSchema),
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

export const listChargesEndpoint = defineEndpoint({
  method: "get",
  path: "/charges",
  summary: "List the user's own charges, newest first",
  access: "agent",
  query: pageQuerySchema.extend({
    from: daySchema.optional(),
    to: daySchema.optional(),
    status: z.enum(STORED_CHARGE_STATUSES).optional(),
    /** Part of a plate or of a reference. */
    search: createTextSchema(40).optional(),
  }),
  response: createPageSchema(chargeSchema),
});

export const getChargeEndpoint = defineEndpoint({
  method: "get",
  path: "/charges/:id",
  summary: "Get a charge",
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
