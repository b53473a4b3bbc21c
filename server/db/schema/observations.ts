import { check, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "./accounts";
import { violationCodes, zones } from "./cachedLists";
import {
  coordinateColumns,
  createOperatorForeignKey,
  hasValidCoordinates,
  isoTimestamp,
} from "./columns";
import { operatorRowColumns } from "./operators";

export const observations = pgTable(
  "observations",
  {
    ...operatorRowColumns,
    ...coordinateColumns,
    payloadHash: text(),
    agentId: uuid().notNull(),
    plate: text().notNull(),
    region: text().notNull(),
    zoneId: uuid().notNull(),
    violationCodeId: uuid().notNull(),
    startedAt: isoTimestamp().notNull(),
    endedAt: isoTimestamp(),
  },
  (table) => [
    createOperatorForeignKey(table, table.agentId, users),
    createOperatorForeignKey(table, table.zoneId, zones),
    createOperatorForeignKey(table, table.violationCodeId, violationCodes),
    index("observations_started_index").on(table.operatorId, table.startedAt),
    index("observations_plate_index").on(table.operatorId, table.plate, table.startedAt),
    check("observations_coordinates_check", hasValidCoordinates(table)),
  ],
);
