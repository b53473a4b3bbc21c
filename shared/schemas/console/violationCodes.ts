import type { z } from "zod";

import { defineCollectionEndpoints } from "./collection";
import { violationCodeSchema } from "../violationCodes";

export const violationCodeValuesSchema = violationCodeSchema
  .pick({ code: true, description: true, amountMinor: true, observationMinutes: true })
  .partial({ observationMinutes: true });
export type ViolationCodeValues = z.infer<typeof violationCodeValuesSchema>;

export const violationCodeEndpoints = defineCollectionEndpoints({
  name: "violation-codes",
  itemName: "violation code",
  itemSchema: violationCodeSchema,
  valuesSchema: violationCodeValuesSchema,
});
