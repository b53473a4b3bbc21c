import { defineCollectionEndpoints } from "./collection";
import { paymentSessionSchema, permitSchema, whitelistEntrySchema } from "../authorisations";
import {
  paymentSessionValuesSchema,
  permitValuesSchema,
  whitelistEntryValuesSchema,
} from "../vehicleRecordValues";

export const permitEndpoints = defineCollectionEndpoints({
  name: "permits",
  itemName: "permit",
  itemSchema: permitSchema,
  valuesSchema: permitValuesSchema,
});

export const whitelistEndpoints = defineCollectionEndpoints({
  name: "whitelist",
  itemName: "whitelist entry",
  itemSchema: whitelistEntrySchema,
  valuesSchema: whitelistEntryValuesSchema,
});

export const paymentSessionEndpoints = defineCollectionEndpoints({
  name: "payment-sessions",
  itemName: "payment",
  itemSchema: paymentSessionSchema,
  valuesSchema: paymentSessionValuesSchema,
});
