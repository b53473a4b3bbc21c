import { boolean, date, index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { zones } from "./cachedLists";
import { createOperatorForeignKey, isoTimestamp } from "./columns";

/** Derived from each agent's timeline. Only `features/visits/storedVisits.ts` writes it. */
export const zoneVisits = pgTable(
  "zone_visits",
  {
    operatorId: uuid().notNull(),
    agentId: uuid().notNull(),
    zoneId: uuid().notNull(),
    day: date().notNull(),
    startedAt: isoTimestamp().notNull(),
    endedAt: isoTimestamp().notNull(),
    /** Whether any of it was within the zone's controlled hours. */
    isControlled: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.agentId, table.day, table.zoneId, table.startedAt] }),
    createOperatorForeignKey(table, table.agentId, users),
    createOperatorForeignKey(table, table.zoneId, zones),
    index("zone_visits_day_index").on(table.operatorId, table.day, table.zoneId),
  ],
);

/**
 * The days whose visits are out of date. Triggers add a row for each write of fixes, checks or events.
 * Rows repeat, because with a unique key one write would wait for another.
 */
export const staleVisitDays = pgTable(
  "stale_visit_days",
  { operatorId: uuid().notNull(), day: date().notNull(), agentId: uuid().notNull() },
  (table) => [index("stale_visit_days_day_index").on(table.operatorId, table.day, table.agentId)],
);
