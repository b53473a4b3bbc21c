import { defineCollectionEndpoints } from "./collection";
import { violationCodeSchema } from "../violationCodes";

const violationCodeValuesSchema = violationCodeSchema
  .omit({ id: true, currency: true })
  .partial({ observationMinutes: true, appliesAtAllTimes: true, appliesWhenAuthorised: true });

export const violationCodeEndpoints = defineCollectionEndpoints({
  name: "violation-codes",
  itemName: "violation code",
  itemSchema: violationCodeSchema,
  valuesSchema: violationCodeValuesSchema,
});
