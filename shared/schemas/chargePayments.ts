import { z } from "zod";

import { idSchema, MAX_AMOUNT_MINOR, timestampSchema } from "./common";
import { HOUR_MS } from "../rules/time";

/** A negative amount is a refund. */
export const chargePaymentSchema = z.object({
  id: idSchema,
  amountMinor: z
    .int()
    .min(-MAX_AMOUNT_MINOR)
    .max(MAX_AMOUNT_MINOR)
    .refine((amount) => amount !== 0, "Enter an amount other than 0"),
  paidAt: timestampSchema,
});
export type ChargePayment = z.infer<typeof chargePaymentSchema>;

/** The margin allows for a sender's clock. */
export const paymentTimeSchema = timestampSchema.refine(
  (paidAt) => Date.parse(paidAt) <= Date.now() + HOUR_MS,
  "Enter a date that is not in the future",
);
