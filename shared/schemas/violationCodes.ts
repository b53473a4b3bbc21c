import { z } from "zod";

import { amountMinorSchema, createTextSchema, currencySchema, idSchema } from "./common";

export const violationCodeSchema = z.object({
  id: idSchema,
  code: createTextSchema(20).min(1, "Enter a code"),
  description: createTextSchema(1000).min(1, "Enter a description"),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  /** How long an officer must observe the vehicle before issuing this code. */
  observationMinutes: z.int().min(1).max(1440).nullable(),
  /** Whether the code also applies while parking in a zone is free. */
  appliesAtAllTimes: z.boolean(),
  /** Whether the code also applies to a vehicle with a permit, a whitelist entry or a payment. */
  appliesWhenAuthorised: z.boolean(),
});
export type ViolationCode = z.infer<typeof violationCodeSchema>;
