import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { createOperatorForeignKey, CURRENT_TIME, isoTimestamp } from "./columns";
import { sessions } from "./credentials";
import { operatorRowColumns } from "./operators";

export const devices = pgTable(
  "devices",
  {
    ...operatorRowColumns,
    userId: uuid().notNull(),
    /** Signing out deletes the session, and with it the registration. */
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    platform: text().notNull(),
    appVersion: text(),
    registeredAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    createOperatorForeignKey(table, table.userId, users),
    index("devices_session_index").on(table.sessionId),
  ],
);
