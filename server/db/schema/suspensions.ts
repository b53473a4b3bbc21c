import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

export const suspensions = pgTable(
  "suspensions",
  {
    ...operatorRowColumns,
    payloadHash: text(),
    zoneIds: uuid().array().notNull(),
    coversAllZones: boolean().notNull(),
    startsAt: isoTimestamp().notNull(),
    endsAt: isoTimestamp().notNull(),
    reason: text().notNull(),
  },
  (table) => [index("suspensions_end_index").on(table.operatorId, table.endsAt)],
);
