import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { ACTIVITY_TYPES } from "@shared/schemas/timeline";

import { users } from "./accounts";
import { zones } from "./cachedLists";
import {
  coordinateColumns,
  createOperatorForeignKey,
  CURRENT_TIME,
  hasValidCoordinates,
  isoTimestamp,
} from "./columns";
import { operatorRowColumns } from "./operators";

export const activityTypeEnum = pgEnum("activity_type", ACTIVITY_TYPES);

export const activityEvents = pgTable(
  "activity_events",
  {
    ...operatorRowColumns,
    /** Set for shift events, which have no other table. */
    payloadHash: text(),
    agentId: uuid().notNull(),
    type: activityTypeEnum().notNull(),
    /** The id of the pin, the charge, the print, the flag or the shift, according to `type`. */
    refId: uuid(),
    isAutomatic: boolean().notNull().default(false),
    at: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    createOperatorForeignKey(table, table.agentId, users),
    index("activity_events_agent_index").on(table.agentId, table.at),
  ],
);

export const sweepPins = pgTable(
  "sweep_pins",
  {
    ...operatorRowColumns,
    ...coordinateColumns,
    payloadHash: text(),
    agentId: uuid().notNull(),
    zoneId: uuid().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    createOperatorForeignKey(table, table.agentId, users),
    createOperatorForeignKey(table, table.zoneId, zones),
    index("sweep_pins_created_index").on(table.operatorId, table.createdAt, table.id),
    check("sweep_pins_coordinates_check", hasValidCoordinates(table)),
  ],
);

export const agentLocations = pgTable(
  "agent_locations",
  {
    operatorId: uuid().notNull(),
    agentId: uuid().notNull(),
    at: isoTimestamp().notNull(),
    ...coordinateColumns,
    accuracyM: real().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.agentId, table.at] }),
    createOperatorForeignKey(table, table.agentId, users),
  ],
);
