import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import type { ImportEntity } from "@shared/schemas/console/importFields";
import type { ChangeCounts, ImportSummary } from "@shared/schemas/console/imports";

import { users } from "./accounts";
import { createOperatorForeignKey, CURRENT_TIME, isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

export const imports = pgTable(
  "imports",
  {
    ...operatorRowColumns,
    userId: uuid().notNull(),
    entity: text().$type<ImportEntity>().notNull(),
    /** Null, like `payloadHash`, for an import made by version 1.0. */
    fileName: text(),
    payloadHash: text(),
    importedAt: isoTimestamp().notNull().default(CURRENT_TIME),
    replacesImportId: uuid(),
    status: text().$type<ImportSummary["status"]>().notNull().default("current"),
    addedCount: integer().notNull(),
    changedCount: integer().notNull().default(0),
    unchangedCount: integer().notNull().default(0),
    archivedCount: integer().notNull().default(0),
    skippedCount: integer().notNull().default(0),
    invalidCount: integer().notNull().default(0),
    /** The response to a repeated undo. */
    undoCounts: jsonb().$type<ChangeCounts>(),
  },
  (table) => [
    unique("imports_operator_key").on(table.operatorId, table.id),
    createOperatorForeignKey(table, table.userId, users),
    createOperatorForeignKey(table, table.replacesImportId, table),
    index("imports_time_index").on(table.operatorId, table.importedAt),
    uniqueIndex("imports_replacement_key")
      .on(table.replacesImportId)
      .where(sql`${table.status} <> 'undone'`),
  ],
);

/**
 * The records on which an import had one effect. They are arrays here, and not a column of each
 * record, so that a replacement does not rewrite its unchanged records and send them to every phone.
 */
export const importBatches = pgTable(
  "import_batches",
  {
    ...operatorRowColumns,
    importId: uuid().notNull(),
    effect: text().$type<"added" | "changed" | "unchanged" | "archived">().notNull(),
    /** False for records that came from a form or a feed, which must outlast the import. */
    isOwned: boolean().notNull(),
    recordIds: uuid().array().notNull(),
    /** Of each record's values after the import, to detect later edits. Version 1.0 kept none. */
    checksums: integer().array(),
    /** For `changed`, each record's values before the import. */
    previousValues: json().$type<unknown[]>(),
  },
  (table) => [
    createOperatorForeignKey(table, table.importId, imports),
    index("import_batches_import_index").on(table.importId),
  ],
);
