import { index, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { INGEST_ENTITIES } from "@shared/schemas/ingest";

import { CURRENT_TIME, isoTimestamp } from "./columns";
import { apiKeys } from "./credentials";
import { operatorRowColumns } from "./operators";

export const ingestEntityEnum = pgEnum("ingest_entity", INGEST_ENTITIES);

/**
 * What was received under each external id. A replay is compared with this and not with the record,
 * which an administrator may have edited since.
 */
export const receivedItems = pgTable(
  "ingest_receipts",
  {
    operatorId: operatorRowColumns.operatorId,
    entity: ingestEntityEnum().notNull(),
    externalId: text().notNull(),
    /** The hash of the newest version. */
    payloadHash: text().notNull(),
    otherHashes: text().array().notNull().default([]),
    /** The latest `updatedAt` that the sender gave. */
    updatedAt: isoTimestamp(),
  },
  (table) => [primaryKey({ columns: [table.operatorId, table.entity, table.externalId] })],
);

export const rejectedItems = pgTable(
  "ingest_rejected_items",
  {
    ...operatorRowColumns,
    apiKeyId: uuid()
      .notNull()
      .references(() => apiKeys.id),
    entity: ingestEntityEnum().notNull(),
    externalId: text(),
    plate: text(),
    field: text().notNull(),
    message: text().notNull(),
    receivedAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [index("ingest_rejected_items_key_index").on(table.apiKeyId, table.receivedAt)],
);
