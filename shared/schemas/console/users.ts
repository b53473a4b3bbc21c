import type { z } from "zod";

import { defineCollectionEndpoints } from "./collection";
import { userSchema } from "../accounts";

const userValuesSchema = userSchema
  .omit({ id: true, operatorId: true })
  .partial({ active: true, isAdministrator: true });
export type UserValues = z.infer<typeof userValuesSchema>;

export const userEndpoints = defineCollectionEndpoints({
  name: "users",
  itemName: "user",
  itemSchema: userSchema,
  valuesSchema: userValuesSchema,
  archiveSummary: "Deactivate a user",
});
