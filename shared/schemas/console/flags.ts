import { defineCollectionEndpoints } from "./collection";
import { queueItemSchema } from "../queue";
import { flagValuesSchema } from "../vehicleRecordValues";

export const flagEndpoints = defineCollectionEndpoints({
  name: "flags",
  itemName: "flag",
  itemSchema: queueItemSchema,
  valuesSchema: flagValuesSchema,
  archiveSummary: "Withdraw an open flag",
});
