import { pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { createOperatorForeignKey, CURRENT_TIME, isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

export const devices = pgTable(
  "devices",
  {
    ...operatorRowColumns,
    userId: uuid().notNull(),
    platform: text().notNull(),
    appVersion: text(),
    registeredAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [createOperatorForeignKey(table, table.userId, users)],
);
