import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  pgEnum,
  pgSequence,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { ROLES } from "@shared/schemas/accounts";

import { zones } from "./cachedLists";
import { createOperatorForeignKey, CURRENT_TIME, isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

export const roleEnum = pgEnum("role", ROLES);

export const officerNumbers = pgSequence("officer_numbers", { startWith: 101 });

export const users = pgTable(
  "users",
  {
    ...operatorRowColumns,
    name: text().notNull(),
    /** Unique across operators, because sign-in starts from the email alone. */
    email: text().notNull().unique(),
    role: roleEnum(),
    officerNumber: text()
      .notNull()
      .default(sql`nextval('officer_numbers')::text`),
    isAdministrator: boolean().notNull().default(false),
    active: boolean().notNull().default(true),
    /** Whether a sign-in has proved that the user receives mail at the current `email`. */
    hasSignedIn: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    unique("users_operator_key").on(table.operatorId, table.id),
    check("users_email_check", sql`${table.email} = lower(${table.email})`),
  ],
);

/** Ended assignments remain, because a charge can arrive after its zone was taken away. */
export const zoneAssignments = pgTable(
  "zone_assignments",
  {
    ...operatorRowColumns,
    userId: uuid().notNull(),
    zoneId: uuid().notNull(),
    assignedAt: isoTimestamp().notNull().default(CURRENT_TIME),
    unassignedAt: isoTimestamp(),
  },
  (table) => [
    createOperatorForeignKey(table, table.userId, users),
    createOperatorForeignKey(table, table.zoneId, zones),
    index("zone_assignments_user_index").on(table.userId, table.zoneId),
    uniqueIndex("zone_assignments_current_key")
      .on(table.userId, table.zoneId)
      .where(sql`${table.unassignedAt} is null`),
  ],
);
