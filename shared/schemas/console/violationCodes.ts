import { defineCollectionEndpoints } from "./collection";
import { violationCodeSchema } from "../violationCodes";

const violationCodeValuesSchema = violationCodeSchema
  .pick({ code: true, description: true, amountMinor: true, observationMinutes: true })
  .partial({ observationMinutes: true });

export const violationCodeEndpoints = defineCollectionEndpoints({
  name: "violation-codes",
  itemName: "violation code",
  itemSchema: violationCodeSchema,
  valuesSchema: violationCodeValuesSchema,
});
