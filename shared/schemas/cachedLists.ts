import { z } from "zod";

import { paymentSessionSchema, permitSchema, whitelistEntrySchema } from "./authorisations";
import { cursorSchema, idSchema, pageQuerySchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { violationCodeSchema } from "./violationCodes";
import { scopeZoneIdsSchema, zoneSchema } from "./zones";

export const changePageSchema = z.object({
  /** Records that were archived, or that left the user's zones. */
  deletedIds: z.array(idSchema),
  /** The next page while `hasMore`; after the last page, the start of the next refresh. */
  cursor: cursorSchema,
  hasMore: z.boolean(),
  /** True on the first page of a complete download, which replaces the phone's copy. */
  isReset: z.boolean(),
  scopeZoneIds: scopeZoneIdsSchema,
});
export type ChangePage<Item> = z.infer<typeof changePageSchema> & { items: Item[] };

const cachedListOptions = { method: "get", access: "agent", query: pageQuerySchema } as const;

export const listZonesEndpoint = defineEndpoint({
  ...cachedListOptions,
  path: "/zones",
  summary: "List the user's zones, or their changes since a cursor",
  response: changePageSchema.extend({ items: z.array(zoneSchema) }),
});

export const listViolationCodesEndpoint = defineEndpoint({
  ...cachedListOptions,
  path: "/violation-codes",
  summary: "List violation codes, or their changes since a cursor",
  response: changePageSchema.extend({ items: z.array(violationCodeSchema) }),
});

export const listPermitsEndpoint = defineEndpoint({
  ...cachedListOptions,
  path: "/permits",
  summary: "List permits, or their changes since a cursor",
  response: changePageSchema.extend({ items: z.array(permitSchema) }),
});

export const listWhitelistEntriesEndpoint = defineEndpoint({
  ...cachedListOptions,
  path: "/whitelist",
  summary: "List whitelist entries, or their changes since a cursor",
  response: changePageSchema.extend({ items: z.array(whitelistEntrySchema) }),
});

export const listPaymentSessionsEndpoint = defineEndpoint({
  ...cachedListOptions,
  path: "/payment-sessions",
  summary: "List the last 24 hours of payments, or their changes since a cursor",
  response: changePageSchema.extend({ items: z.array(paymentSessionSchema) }),
});
