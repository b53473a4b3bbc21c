import { z } from "zod";

import { authorisationRecordsSchema } from "./authorisations";
import { chargeSchema } from "./charges";
import { idSchema, plateSchema, regionSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { observationSchema } from "./observations";
import { scopeZoneIdsSchema } from "./zones";

export const vehicleChargeSchema = chargeSchema.pick({
  id: true,
  reference: true,
  plate: true,
  region: true,
  make: true,
  model: true,
  colour: true,
  bodyType: true,
  violationCodeId: true,
  violationCode: true,
  violationDescription: true,
  amountMinor: true,
  currency: true,
  zoneId: true,
  zoneName: true,
  issuedAt: true,
  status: true,
  kind: true,
  isSuspended: true,
});
export type VehicleCharge = z.infer<typeof vehicleChargeSchema>;

const sightingSchema = z.object({
  at: timestampSchema,
  zoneId: idSchema.nullable(),
  agentId: idSchema,
  agentName: z.string(),
});
export type Sighting = z.infer<typeof sightingSchema>;

export const vehicleRecordsSchema = authorisationRecordsSchema.extend({
  /** Recent charges, newest first. */
  charges: z.array(vehicleChargeSchema),
  /** The number of the plate's charges, including those too old to be in `charges`. */
  chargeCount: z.int(),
  /** In any of the operator's zones. */
  overdueCount: z.int(),
  /** The last two logged checks, newest first. The first can be the caller's current one. */
  sightings: z.array(sightingSchema),
  /** Active observations. */
  observations: z.array(observationSchema),
  /** Valid records of plates that may be this one, mistyped. */
  nearMatches: authorisationRecordsSchema,
  scopeZoneIds: scopeZoneIdsSchema,
});
export type VehicleRecords = z.infer<typeof vehicleRecordsSchema>;

export const getVehicleEndpoint = defineEndpoint({
  method: "get",
  path: "/vehicles/:plate",
  summary: "Get a plate's records in the user's zones",
  access: "agent",
  params: z.object({ plate: plateSchema }),
  query: z.object({
    /** Limits the search for mistyped payments to one zone. */
    zoneId: idSchema.optional(),
    /** Never narrows the result, because records match by plate alone. */
    region: regionSchema.optional(),
  }),
  response: vehicleRecordsSchema,
});
