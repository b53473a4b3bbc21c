import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { createOperatorForeignKey, CURRENT_TIME, isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

/** Who made each change in the console. */
export const auditEntries = pgTable(
  "audit_entries",
  {
    ...operatorRowColumns,
    userId: uuid().notNull(),
    entity: text().notNull(),
    entityId: uuid(),
    action: text().notNull(),
    summary: text().notNull(),
    at: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    createOperatorForeignKey(table, table.userId, users),
    index("audit_entries_time_index").on(table.operatorId, table.at, table.id),
  ],
);
