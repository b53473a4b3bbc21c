import { sql } from "drizzle-orm";
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { QUEUE_OUTCOMES, QUEUE_STATUSES } from "@shared/schemas/queue";

import { users } from "./accounts";
import { zones } from "./cachedLists";
import { charges } from "./charges";
import {
  createOperatorForeignKey,
  CURRENT_TIME,
  hasValidCoordinates,
  isoTimestamp,
  nullableCoordinateColumns,
} from "./columns";
import { operatorRowColumns } from "./operators";

export const queueStatusEnum = pgEnum("queue_status", QUEUE_STATUSES);
export const queueOutcomeEnum = pgEnum("queue_outcome", QUEUE_OUTCOMES);

export const flags = pgTable(
  "queue_items",
  {
    ...operatorRowColumns,
    ...nullableCoordinateColumns,
    externalId: text(),
    plate: text().notNull(),
    zoneId: uuid().notNull(),
    reason: text().notNull(),
    flaggedAt: isoTimestamp().notNull().default(CURRENT_TIME),
    status: queueStatusEnum().notNull().default("open"),
    resolutionId: uuid().unique("queue_items_resolution_key"),
    resolvedBy: uuid(),
    resolvedAt: isoTimestamp(),
    outcome: queueOutcomeEnum(),
    chargeId: uuid(),
    outcomeReason: text(),
    version: integer().notNull().default(1),
    assignedTo: uuid(),
    assignedBy: uuid(),
    assignedAt: isoTimestamp(),
    checkedAt: isoTimestamp(),
    chargedAt: isoTimestamp(),
  },
  (table) => [
    createOperatorForeignKey(table, table.zoneId, zones),
    createOperatorForeignKey(table, table.resolvedBy, users),
    createOperatorForeignKey(table, table.assignedTo, users),
    createOperatorForeignKey(table, table.assignedBy, users),
    createOperatorForeignKey(table, table.chargeId, charges),
    unique("queue_items_external_key").on(table.operatorId, table.externalId),
    // A backward scan gives the console's order: open items first, and then newest first.
    index("queue_items_status_index").on(
      table.operatorId,
      table.status.desc().nullsFirst(),
      table.flaggedAt,
      table.id,
    ),
    index("queue_items_open_plate_index")
      .on(table.operatorId, table.plate)
      .where(sql`${table.status} = 'open'`),
    index("queue_items_resolved_index").on(table.operatorId, table.resolvedAt),
    check(
      "queue_items_resolution_check",
      sql`(${table.status} = 'open') = (${table.outcome} is null)`,
    ),
    check(
      "queue_items_charge_check",
      sql`(${table.outcome} = 'charged') = (${table.chargeId} is not null)`,
    ),
    check("queue_items_coordinates_check", hasValidCoordinates(table)),
  ],
);
