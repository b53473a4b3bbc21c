import type { z } from "zod";

import { defineCollectionEndpoints } from "./collection";
import { hasTooManyPositions, TOO_MANY_POSITIONS_MESSAGE } from "../../rules/geoJson";
import { zoneGeometrySchema, zoneSchema } from "../zones";

const zoneValuesSchema = zoneSchema
  .omit({ id: true, operatorId: true })
  .partial({ violationCodeIds: true, gracePeriodMinutes: true })
  .extend({
    polygon: zoneGeometrySchema.refine(
      (polygon) => !hasTooManyPositions(polygon),
      TOO_MANY_POSITIONS_MESSAGE,
    ),
  });
export type ZoneValues = z.infer<typeof zoneValuesSchema>;

export const zoneEndpoints = defineCollectionEndpoints({
  name: "zones",
  itemName: "zone",
  itemSchema: zoneSchema,
  valuesSchema: zoneValuesSchema,
});
