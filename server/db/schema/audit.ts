import { index, json, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { AuditAction, AuditEntity, LoggedValues } from "@shared/schemas/console/auditEntries";

import { users } from "./accounts";
import { createOperatorForeignKey, CURRENT_TIME, isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

/** Who made each change in the console. */
export const auditEntries = pgTable(
  "audit_entries",
  {
    ...operatorRowColumns,
    userId: uuid().notNull(),
    entity: text().$type<AuditEntity>().notNull(),
    entityId: uuid(),
    action: text().$type<AuditAction>().notNull(),
    summary: text().notNull(),
    changedFields: text().array().notNull().default([]),
    // Unlike jsonb, json keeps the order of the fields.
    oldValues: json().$type<LoggedValues>(),
    newValues: json().$type<LoggedValues>(),
    at: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    createOperatorForeignKey(table, table.userId, users),
    index("audit_entries_time_index").on(table.operatorId, table.at, table.id),
  ],
);

/** The request that created each record in the console, under the record's id. */
export const creationRequests = pgTable("creation_requests", {
  ...operatorRowColumns,
  payloadHash: text(),
});
