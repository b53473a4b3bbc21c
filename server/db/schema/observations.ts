import {
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import type { ValvePositions } from "@shared/schemas/observations";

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
    violationCodeId: uuid(),
    accuracyM: doublePrecision(),
    valves: jsonb().$type<ValvePositions>(),
    version: integer().notNull().default(1),
    startedAt: isoTimestamp().notNull(),
    /** When the vehicle was marked as gone. */
    endedAt: isoTimestamp(),
    /** When it stopped being active, for any reason but its age. `deriveEnds.ts` computes it. */
    closedAt: isoTimestamp(),
  },
  (table) => [
    unique("observations_operator_key").on(table.id, table.operatorId),
    createOperatorForeignKey(table, table.agentId, users),
    createOperatorForeignKey(table, table.zoneId, zones),
    createOperatorForeignKey(table, table.violationCodeId, violationCodes),
    index("observations_started_index").on(table.operatorId, table.startedAt),
    index("observations_plate_index").on(table.operatorId, table.plate, table.startedAt),
    check("observations_coordinates_check", hasValidCoordinates(table)),
  ],
);
