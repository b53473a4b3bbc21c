import { sql } from "drizzle-orm";
import { check, index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { CHECK_SOURCES, VERDICTS } from "@shared/schemas/checks";

import { users } from "./accounts";
import { zones } from "./cachedLists";
import {
  createOperatorForeignKey,
  CURRENT_TIME,
  hasValidCoordinates,
  isoTimestamp,
  nullableCoordinateColumns,
} from "./columns";
import { operatorRowColumns } from "./operators";

export const verdictEnum = pgEnum("verdict", VERDICTS);
export const checkSourceEnum = pgEnum("check_source", CHECK_SOURCES);

export const checks = pgTable(
  "checks",
  {
    ...operatorRowColumns,
    ...nullableCoordinateColumns,
    agentId: uuid().notNull(),
    zoneId: uuid(),
    /** Null once its retention period has ended. */
    plate: text(),
    verdict: verdictEnum().notNull(),
    source: checkSourceEnum().notNull(),
    at: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    createOperatorForeignKey(table, table.agentId, users),
    createOperatorForeignKey(table, table.zoneId, zones),
    index("checks_agent_index").on(table.agentId, table.at),
    index("checks_plate_index")
      .on(table.operatorId, table.plate, table.at)
      .where(sql`${table.plate} is not null`),
    check("checks_coordinates_check", hasValidCoordinates(table)),
  ],
);
