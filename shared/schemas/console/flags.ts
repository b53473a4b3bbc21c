import { defineCollectionEndpoints } from "./collection";
import { flagSchema } from "../queue";
import { flagValuesSchema } from "../vehicleRecordValues";

export const flagEndpoints = defineCollectionEndpoints({
  name: "flags",
  itemName: "flag",
  itemSchema: flagSchema,
  valuesSchema: flagValuesSchema,
  archiveSummary: "Withdraw an open flag",
  isRestorable: false,
});
