import { uniq } from "es-toolkit";
import type { z } from "zod";

import { defineCollectionEndpoints } from "./collection";
import { hasTooManyPositions, TOO_MANY_POSITIONS_MESSAGE } from "../../rules/geoJson";
import { providerCodesSchema, zoneGeometrySchema, zoneSchema } from "../zones";

const consoleZoneSchema = zoneSchema.extend({ providerCodes: providerCodesSchema });
export type ConsoleZone = z.infer<typeof consoleZoneSchema>;

const zoneValuesSchema = zoneSchema
  .omit({ id: true, operatorId: true })
  .partial({ allowsAllCodes: true, gracePeriodMinutes: true })
  .extend({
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
