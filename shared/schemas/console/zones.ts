import { uniq } from "es-toolkit";

import { defineCollectionEndpoints } from "./collection";
import { hasTooManyPositions, TOO_MANY_POSITIONS_MESSAGE } from "../../rules/geoJson";
import { zoneGeometrySchema, zoneSchema } from "../zones";

const zoneValuesSchema = zoneSchema
  .omit({ id: true, operatorId: true })
  .partial({ gracePeriodMinutes: true })
  .extend({
    violationCodeIds: zoneSchema.shape.violationCodeIds.overwrite(uniq).optional(),
    polygon: zoneGeometrySchema.refine(
      (polygon) => !hasTooManyPositions(polygon),
      TOO_MANY_POSITIONS_MESSAGE,
    ),
  });

export const zoneEndpoints = defineCollectionEndpoints({
  name: "zones",
  itemName: "zone",
  itemSchema: zoneSchema,
  valuesSchema: zoneValuesSchema,
});
