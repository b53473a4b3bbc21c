import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { AuditAction, AuditEntity } from "@shared/schemas/console/auditEntries";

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
    at: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    createOperatorForeignKey(table, table.userId, users),
    index("audit_entries_time_index").on(table.operatorId, table.at, table.id),
  ],
);
