import { sql } from "drizzle-orm";
import { check, index, integer, jsonb, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";

import { SHIFT_END_REASONS, type ShiftBreak } from "@shared/schemas/shifts";

import { users } from "./accounts";
import { createOperatorForeignKey, CURRENT_TIME, isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

export const shiftEndReasonEnum = pgEnum("shift_end_reason", SHIFT_END_REASONS);

/** Derived from the agent's events and fixes. Only `features/shifts/service.ts` writes it. */
export const shifts = pgTable(
  "shifts",
  {
    ...operatorRowColumns,
    agentId: uuid().notNull(),
    version: integer().notNull().default(1),
    startedAt: isoTimestamp().notNull(),
    onDutySince: isoTimestamp().notNull(),
    /** When the start event arrived. It orders events that have the same time. */
    receivedAt: isoTimestamp().notNull().default(CURRENT_TIME),
    /** As of the row's last update. A new record does not update an open shift. */
    lastRecordAt: isoTimestamp().notNull(),
    endedAt: isoTimestamp(),
    endReason: shiftEndReasonEnum(),
    breaks: jsonb().$type<ShiftBreak[]>().notNull().default([]),
  },
  (table) => [
    createOperatorForeignKey(table, table.agentId, users),
    index("shifts_agent_index").on(table.agentId, table.startedAt, table.receivedAt, table.id),
    index("shifts_open_index")
      .on(table.operatorId, table.agentId)
      .where(sql`${table.endedAt} is null`),
    check("shifts_end_check", sql`(${table.endedAt} is null) = (${table.endReason} is null)`),
  ],
);
