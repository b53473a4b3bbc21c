import { z } from "zod";

import { defineCollectionEndpoints } from "./collection";
import { paymentSessionSchema, permitSchema, whitelistEntrySchema } from "../authorisations";
import { idParamsSchema, timestampSchema } from "../common";
import { defineEndpoint, type Endpoint } from "../endpoint";
import {
  paymentSessionValuesSchema,
  permitValuesSchema,
  whitelistEntryValuesSchema,
} from "../vehicleRecordValues";

/** The sender's id of a record from a feed. */
const feedFields = { externalId: z.string().nullable() };

const consolePermitSchema = permitSchema.extend(feedFields);
export type ConsolePermit = z.infer<typeof consolePermitSchema>;

const consolePaymentSessionSchema = paymentSessionSchema.extend(feedFields);
export type ConsolePaymentSession = z.infer<typeof consolePaymentSessionSchema>;

function limitToGivenZones(changes: Record<string, unknown>): Record<string, unknown> {
  return changes.zoneIds ? { coversAllZones: false, ...changes } : changes;
}

export const permitEndpoints = defineCollectionEndpoints({
  name: "permits",
  itemName: "permit",
  itemSchema: consolePermitSchema,
  valuesSchema: permitValuesSchema,
  completeChanges: limitToGivenZones,
});

export const whitelistEndpoints = defineCollectionEndpoints({
  name: "whitelist",
  itemName: "whitelist entry",
  itemSchema: whitelistEntrySchema,
  valuesSchema: whitelistEntryValuesSchema,
  completeChanges: limitToGivenZones,
});

export const paymentSessionEndpoints = defineCollectionEndpoints({
  name: "payment-sessions",
  itemName: "parking session",
  itemSchema: consolePaymentSessionSchema,
  valuesSchema: paymentSessionValuesSchema,
});

const versionDetailsSchema = z.object({
  recordedAt: timestampSchema,
  archivedAt: timestampSchema.nullable(),
  /** Null if the version predates the recording of sources. */
  source: z
    .object({
      type: z.enum(["form", "import", "feed"]),
      /** The administrator's name, or the API key's. */
      name: z.string(),
      fileName: z.string().nullish(),
    })
    .nullable(),
});
export type VersionDetails = z.infer<typeof versionDetailsSchema>;

export type VersionsEndpoint<Item> = Pick<Endpoint, "method" | "path" | "summary"> & {
  access: "administrator";
  params: typeof idParamsSchema;
  response: z.ZodType<{ items: (Item & VersionDetails)[] }>;
};

function defineVersionsEndpoint<Item>(
  { list }: { list: Endpoint },
  itemSchema: z.ZodType<Item>,
): VersionsEndpoint<Item> {
  return defineEndpoint({
    method: "get",
    path: `${list.path}/:id/versions`,
    summary: "List a record's versions, newest first",
    access: "administrator",
    params: idParamsSchema,
    response: z.object({ items: z.array(itemSchema.and(versionDetailsSchema)) }),
  });
}

export const versionsEndpoints = {
  permits: defineVersionsEndpoint(permitEndpoints, permitSchema),
  whitelistEntries: defineVersionsEndpoint(whitelistEndpoints, whitelistEntrySchema),
  paymentSessions: defineVersionsEndpoint(paymentSessionEndpoints, paymentSessionSchema),
};
