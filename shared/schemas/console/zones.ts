import { uniq } from "es-toolkit";
import { z } from "zod";

import { bulkBodySchema, defineCollectionEndpoints } from "./collection";
import { hasTooManyPositions, TOO_MANY_POSITIONS_MESSAGE } from "../../rules/geoJson";
import { defineEndpoint } from "../endpoint";
import { providerCodesSchema, zoneGeometrySchema, zoneSchema } from "../zones";

const consoleZoneSchema = zoneSchema.extend({ providerCodes: providerCodesSchema });
export type ConsoleZone = z.infer<typeof consoleZoneSchema>;

const zoneValuesSchema = zoneSchema
  .omit({ id: true, operatorId: true })
  .partial()
  .extend({
    name: zoneSchema.shape.name,
    violationCodeIds: zoneSchema.shape.violationCodeIds.overwrite(uniq).optional(),
    providerCodes: providerCodesSchema.overwrite(uniq).optional(),
    polygon: zoneGeometrySchema.refine(
      (polygon) => !hasTooManyPositions(polygon),
      TOO_MANY_POSITIONS_MESSAGE,
    ),
  });

export const zoneEndpoints = defineCollectionEndpoints({
  name: "zones",
  itemName: "zone",
  itemSchema: consoleZoneSchema,
  valuesSchema: zoneValuesSchema,
  completeChanges: (changes) =>
    changes.violationCodeIds ? { allowsAllCodes: false, ...changes } : changes,
});

/** The three kinds of authorisation count if they are unexpired and name one of the zones. */
const zoneDependentsSchema = z.object({
  permitCount: z.int(),
  whitelistEntryCount: z.int(),
  paymentSessionCount: z.int(),
  openFlagCount: z.int(),
  officerCount: z.int(),
});
export type ZoneDependents = z.infer<typeof zoneDependentsSchema>;

export const countZoneDependentsEndpoint = defineEndpoint({
  method: "post",
  path: `${zoneEndpoints.list.path}/dependents`,
  summary: "Count the records that archiving some zones would affect",
  access: "administrator",
  body: bulkBodySchema,
  response: zoneDependentsSchema,
});
