import { z } from "zod";

import { defineCollectionEndpoints } from "./collection";
import { EMAIL_STATUSES } from "./emails";
import { userSchema } from "../accounts";

const consoleUserSchema = userSchema.extend({
  /** Whether the user has signed in with their current email. */
  hasSignedIn: z.boolean(),
  /** The status of the latest invitation, if there is one. */
  invitationStatus: z.enum(EMAIL_STATUSES).nullable(),
});
export type ConsoleUser = z.infer<typeof consoleUserSchema>;

const userValuesSchema = userSchema
  .omit({ id: true, operatorId: true })
  .partial({ active: true, isAdministrator: true, officerNumber: true });
export type UserValues = z.infer<typeof userValuesSchema>;

export const userEndpoints = defineCollectionEndpoints({
  name: "users",
  itemName: "user",
  itemSchema: consoleUserSchema,
  valuesSchema: userValuesSchema,
  archiveSummary: "Deactivate a user",
});
