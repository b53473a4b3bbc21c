import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import type { AuthorisationList } from "@shared/schemas/authorisations";

import { isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

/** A form has `userId`, a feed has `apiKeyId`, and an import has `userId` and `importId`. */
export interface VersionSource {
  userId?: string;
  apiKeyId?: string;
  importId?: string;
}

export const versionColumns = {
  version: integer().notNull().default(1),
  /** When this version replaced the previous one. Null for version 1. */
  updatedAt: isoTimestamp(),
  source: jsonb().$type<VersionSource>().notNull().default({}),
};

/** The replaced versions of permits, whitelist entries and payments. */
export const authorisationVersions = pgTable(
  "authorisation_versions",
  {
    operatorId: operatorRowColumns.operatorId,
    list: text().$type<AuthorisationList>().notNull(),
    recordId: uuid().notNull(),
    version: integer().notNull(),
    plate: text().notNull(),
    recordedAt: isoTimestamp().notNull(),
    replacedAt: isoTimestamp().notNull(),
    /** The record's whole row, by column name. A migration of its table must convert this too. */
    storedRow: jsonb().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.recordId, table.version] }),
    index("authorisation_versions_plate_index").on(table.operatorId, table.plate, table.replacedAt),
  ],
);
