import { z } from "zod";

import { operatorSchema } from "./accounts";
import { paymentSessionSchema, permitSchema, whitelistEntrySchema } from "./authorisations";
import { chargeSchema } from "./charges";
import { createOpenEnum, cursorSchema, pageQuerySchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { observationSchema } from "./observations";
import { sweepPinSchema } from "./pins";
import { flagSchema } from "./queue";
import { shiftSchema } from "./shifts";
import { suspensionSchema } from "./suspensions";
import { violationCodeSchema } from "./violationCodes";
import { zoneSchema } from "./zones";

/** The lists whose changed records travel over the socket, with the schema of one record. */
export const RECORD_SCHEMAS = {
  operator: operatorSchema,
  zones: zoneSchema,
  violationCodes: violationCodeSchema,
  permits: permitSchema,
  whitelistEntries: whitelistEntrySchema,
  paymentSessions: paymentSessionSchema,
  suspensions: suspensionSchema,
  flags: flagSchema,
  pins: sweepPinSchema,
  shifts: shiftSchema,
  observations: observationSchema,
  /** Concurrent transactions add a charge's photos, prints and reviews, so none has all of it. */
  charges: chargeSchema.pick({ id: true, plate: true, zoneId: true, agentId: true }),
};
export type RecordListName = keyof typeof RECORD_SCHEMAS;
export type ListRecord<Name extends RecordListName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
export const recordListNameSchema = z.object(RECORD_SCHEMAS).keyof();

/** Every kind of server data that a phone shows. `cases` is the disputes and reviews. */
export const LIST_NAMES = [...recordListNameSchema.options, "user", "cases"] as const;
export const listNameSchema = z.enum(LIST_NAMES);
export type ListName = z.infer<typeof listNameSchema>;

const changedListsSchema = z.object({
  /** Every list without a cursor, after a change of the user's zones, and after a database restore. */
  changedLists: z.array(createOpenEnum(LIST_NAMES)),
  cursor: cursorSchema,
});
export type ChangedLists = z.infer<typeof changedListsSchema>;

export const getChangedListsEndpoint = defineEndpoint({
  method: "get",
  path: "/changes",
  summary: "Name the lists that have changed in the user's scope since a cursor",
  access: "agent",
  query: pageQuerySchema,
  response: changedListsSchema,
});
