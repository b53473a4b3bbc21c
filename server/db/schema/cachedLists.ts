import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import {
  DEFAULT_GRACE_PERIOD_MINUTES,
  type WeeklyPeriod,
  type ZoneGeometry,
} from "@shared/schemas/zones";

import {
  createOperatorForeignKey,
  CURRENT_TIME,
  CURRENT_XID,
  FOLDED_PLATE,
  hasValidCoordinates,
  isoTimestamp,
  nullableCoordinateColumns,
} from "./columns";
import { operatorRowColumns } from "./operators";
import { versionColumns } from "./versions";

/** Phones cache these five tables. Their rows are evidence, so they are archived, never deleted. */
const cachedRowColumns = {
  ...operatorRowColumns,
  createdAt: isoTimestamp().notNull().default(CURRENT_TIME),
  archivedAt: isoTimestamp(),
  /** The id of the transaction that last wrote the row. A trigger sets it on every update. */
  changeXid: bigint({ mode: "number" }).notNull().default(CURRENT_XID),
};

const authorisationColumns = {
  ...versionColumns,
  plate: text().notNull(),
  /** The result of `foldPlate`, so that one index finds a plate and its near matches. */
  foldedPlate: text().notNull().generatedAlwaysAs(FOLDED_PLATE),
  /** The zones that the row has left, whose phones must remove it. A trigger maintains it. */
  formerZoneIds: uuid().array().notNull().default([]),
};

const zoneListColumns = {
  /** Empty when `coversAllZones` is true. */
  zoneIds: uuid()
    .array()
    .notNull()
    .default(sql`'{}'`),
  coversAllZones: boolean().notNull().default(false),
  /** Whether every phone may hold the row from an earlier version. A trigger maintains it. */
  wasInAllZones: boolean().notNull().default(false),
};

export const zones = pgTable(
  "zones",
  {
    ...cachedRowColumns,
    name: text().notNull(),
    polygon: jsonb().$type<ZoneGeometry>().notNull(),
    /** Empty when `allowsAllCodes` is true. */
    violationCodeIds: uuid().array().notNull().default([]),
    allowsAllCodes: boolean().notNull().default(true),
    providerCodes: text().array().notNull().default([]),
    gracePeriodMinutes: integer().notNull().default(DEFAULT_GRACE_PERIOD_MINUTES),
    controlledHours: jsonb().$type<WeeklyPeriod[]>().notNull().default([]),
    maxStayMinutes: integer(),
    isStayFree: boolean().notNull().default(false),
    locations: text().array().notNull().default([]),
    dailyVisitTarget: integer(),
  },
  (table) => [
    check(
      "zones_codes_check",
      sql`not ${table.allowsAllCodes} or cardinality(${table.violationCodeIds}) = 0`,
    ),
    unique("zones_operator_key").on(table.operatorId, table.id),
    uniqueIndex("zones_name_key")
      .on(table.operatorId, sql`lower(${table.name})`)
      .where(sql`${table.archivedAt} is null`),
  ],
);

export const violationCodes = pgTable(
  "violation_codes",
  {
    ...cachedRowColumns,
    code: text().notNull(),
    description: text().notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    observationMinutes: integer(),
    appliesAtAllTimes: boolean().notNull().default(false),
    appliesWhenAuthorised: boolean().notNull().default(false),
  },
  (table) => [
    unique("violation_codes_operator_key").on(table.operatorId, table.id),
    uniqueIndex("violation_codes_code_key")
      .on(table.operatorId, table.code)
      .where(sql`${table.archivedAt} is null`),
    check("violation_codes_amount_check", sql`${table.amountMinor} >= 0`),
  ],
);

export const permits = pgTable(
  "permits",
  {
    ...cachedRowColumns,
    ...authorisationColumns,
    ...nullableCoordinateColumns,
    externalId: text(),
    region: text().notNull(),
    ...zoneListColumns,
    type: text().notNull(),
    /** Not unique, because one permit can list several vehicles. */
    number: text(),
    validFrom: isoTimestamp().notNull(),
    validTo: isoTimestamp().notNull(),
  },
  (table) => [
    unique("permits_external_key").on(table.operatorId, table.externalId),
    index("permits_plate_index").on(table.operatorId, table.foldedPlate),
    index("permits_number_index")
      .on(table.operatorId, table.number)
      .where(sql`${table.number} is not null`),
    index("permits_change_index").on(table.operatorId, table.changeXid, table.id),
    index("permits_zones_index").using("gin", sql`(${table.formerZoneIds} || ${table.zoneIds})`),
    index("permits_all_zones_index")
      .on(table.operatorId)
      .where(sql`${table.coversAllZones} or ${table.wasInAllZones}`),
    index("permits_created_index").on(
      table.operatorId,
      table.createdAt.desc().nullsFirst(),
      table.plate,
    ),
    check(
      "permits_zones_check",
      sql`${table.coversAllZones} = (cardinality(${table.zoneIds}) = 0)`,
    ),
    check("permits_period_check", sql`${table.validFrom} <= ${table.validTo}`),
    check("permits_coordinates_check", hasValidCoordinates(table)),
  ],
);

export const whitelistEntries = pgTable(
  "whitelist_entries",
  {
    ...cachedRowColumns,
    ...authorisationColumns,
    region: text().notNull(),
    ...zoneListColumns,
    reason: text().notNull(),
    validFrom: isoTimestamp().notNull().default(CURRENT_TIME),
    validTo: isoTimestamp(),
  },
  (table) => [
    index("whitelist_entries_plate_index").on(table.operatorId, table.foldedPlate),
    index("whitelist_entries_change_index").on(table.operatorId, table.changeXid, table.id),
    check(
      "whitelist_entries_zones_check",
      sql`${table.coversAllZones} = (cardinality(${table.zoneIds}) = 0)`,
    ),
  ],
);

export const paymentSessions = pgTable(
  "payment_sessions",
  {
    ...cachedRowColumns,
    ...authorisationColumns,
    ...nullableCoordinateColumns,
    externalId: text(),
    zoneId: uuid().notNull(),
    startedAt: isoTimestamp().notNull(),
    paidUntil: isoTimestamp(),
  },
  (table) => [
    createOperatorForeignKey(table, table.zoneId, zones),
    unique("payment_sessions_external_key").on(table.operatorId, table.externalId),
    index("payment_sessions_plate_index").on(table.operatorId, table.foldedPlate, table.paidUntil),
    index("payment_sessions_zone_index").on(table.zoneId, table.paidUntil),
    index("payment_sessions_zones_index").using(
      "gin",
      sql`(${table.formerZoneIds} || ${table.zoneId})`,
    ),
    index("payment_sessions_expiry_index").on(table.operatorId, table.paidUntil),
    index("payment_sessions_change_index").on(table.operatorId, table.changeXid, table.id),
    check("payment_sessions_period_check", sql`${table.startedAt} <= ${table.paidUntil}`),
    check("payment_sessions_coordinates_check", hasValidCoordinates(table)),
  ],
);
