import { omit } from "es-toolkit";

import { defineCollectionEndpoints } from "./collection";
import { flagSchema } from "../queue";
import { flagValuesSchema } from "../vehicleRecordValues";

const endpoints = defineCollectionEndpoints({
  name: "flags",
  itemName: "flag",
  itemSchema: flagSchema,
  valuesSchema: flagValuesSchema,
  archiveSummary: "Withdraw an open flag",
});

/** The first resolution of a flag is final. */
export const flagEndpoints = omit(endpoints, ["restore"]);
