import type { z } from "zod";

import { defineCollectionEndpoints } from "./collection";
import { coordinatePairCheck, optionalCoordinateFields } from "./coordinates";
import { toTimestamp } from "../../rules/time";
import { paymentSessionSchema, permitSchema, whitelistEntrySchema } from "../authorisations";

const PERIOD_ORDER_MESSAGE = "The end must not be before the start";

export const permitValuesSchema = permitSchema
  .omit({ id: true })
  .extend(optionalCoordinateFields)
  .check(coordinatePairCheck)
  .refine(({ validFrom, validTo }) => validFrom <= validTo, {
    path: ["validTo"],
    error: PERIOD_ORDER_MESSAGE,
  });
export type PermitValues = z.infer<typeof permitValuesSchema>;

export const permitEndpoints = defineCollectionEndpoints({
  name: "permits",
  itemName: "permit",
  itemSchema: permitSchema,
  valuesSchema: permitValuesSchema,
});

export const whitelistEntryValuesSchema = whitelistEntrySchema
  .omit({ id: true })
  .partial({ validTo: true });
export type WhitelistEntryValues = z.infer<typeof whitelistEntryValuesSchema>;

export const whitelistEndpoints = defineCollectionEndpoints({
  name: "whitelist",
  itemName: "whitelist entry",
  itemSchema: whitelistEntrySchema,
  valuesSchema: whitelistEntryValuesSchema,
});

const paymentSessionValuesSchema = paymentSessionSchema
  .omit({ id: true })
  .partial({ startedAt: true })
  .extend(optionalCoordinateFields)
  .check(coordinatePairCheck)
  .refine(({ startedAt = toTimestamp(Date.now()), paidUntil }) => startedAt <= paidUntil, {
    path: ["paidUntil"],
    error: PERIOD_ORDER_MESSAGE,
  });
export type PaymentSessionValues = z.infer<typeof paymentSessionValuesSchema>;

export const paymentSessionEndpoints = defineCollectionEndpoints({
  name: "payment-sessions",
  itemName: "payment",
  itemSchema: paymentSessionSchema,
  valuesSchema: paymentSessionValuesSchema,
});
