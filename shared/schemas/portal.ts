import { z } from "zod";

import { createTextSchema, emailSchema, plateSchema } from "./common";
import { normaliseReference, REFERENCE_LENGTH } from "../rules/chargeReference";

export const MAX_STATEMENT_LENGTH = 5000;

export const referenceSchema = z
  .string()
  .overwrite(normaliseReference)
  .regex(
    new RegExp(`^[0-9A-Z]{${REFERENCE_LENGTH}}$`),
    `Enter the ${REFERENCE_LENGTH} letters and digits of the reference`,
  );

export const statementSchema = createTextSchema(MAX_STATEMENT_LENGTH).min(
  1,
  "Tell us why the charge is wrong",
);

export const lookupFormSchema = z.object({ reference: referenceSchema, plate: plateSchema });

export const disputeFormSchema = z.object({
  statement: statementSchema,
  email: z
    .string()
    .transform((email) => email.trim() || null)
    .pipe(emailSchema.nullable()),
});
