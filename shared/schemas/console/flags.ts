import { defineCollectionEndpoints } from "./collection";
import { coordinatePairCheck, optionalCoordinateFields } from "./coordinates";
import { queueItemSchema } from "../queue";

const flagValuesSchema = queueItemSchema
  .pick({ plate: true, zoneId: true, reason: true })
  .extend(optionalCoordinateFields)
  .check(coordinatePairCheck);

export const flagEndpoints = defineCollectionEndpoints({
  name: "flags",
  itemName: "flag",
  itemSchema: queueItemSchema,
  valuesSchema: flagValuesSchema,
  archiveSummary: "Withdraw an open flag",
});
