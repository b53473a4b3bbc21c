import { index, pgTable, text } from "drizzle-orm/pg-core";

import { CURRENT_TIME, isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

export const diagnosticReports = pgTable(
  "diagnostic_reports",
  {
    ...operatorRowColumns,
    payloadHash: text(),
    platform: text().notNull(),
    appVersion: text().notNull(),
    errorName: text().notNull(),
    stackFrames: text().array().notNull(),
    receivedAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [index("diagnostic_reports_received_index").on(table.receivedAt)],
);
