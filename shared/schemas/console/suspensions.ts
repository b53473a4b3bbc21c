import { omit } from "es-toolkit";

import { defineCollectionEndpoints } from "./collection";
import { suspensionSchema, suspensionValuesSchema } from "../suspensions";

export const suspensionEndpoints = omit(
  defineCollectionEndpoints({
    name: "suspensions",
    itemName: "suspension",
    itemSchema: suspensionSchema,
    valuesSchema: suspensionValuesSchema,
    archiveSummary: "End a suspension now",
  }),
  ["restore"],
);
