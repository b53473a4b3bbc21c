import { pgEnum, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { operatorRowColumns } from "./operators";

export const ingestEntityEnum = pgEnum("ingest_entity", [
  "payment_session",
  "permit",
  "flag",
  "dispute",
]);
export type IngestEntity = (typeof ingestEntityEnum.enumValues)[number];

/**
 * What was received under each external id. A replay is compared with this and not with the record,
 * which an administrator may have edited since.
 */
export const ingestReceipts = pgTable(
  "ingest_receipts",
  {
    operatorId: operatorRowColumns.operatorId,
    entity: ingestEntityEnum().notNull(),
    externalId: text().notNull(),
    payloadHash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.operatorId, table.entity, table.externalId] })],
);
