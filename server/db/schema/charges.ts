import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import {
  ADVISORY_TYPES,
  BODY_TYPES,
  CHARGE_KINDS,
  STORED_CHARGE_STATUSES,
  VEHICLE_COLOURS,
  ZONE_SOURCES,
} from "@shared/schemas/charges";
import { SERVICE_METHODS } from "@shared/schemas/chargeService";
import type { NoticeTerms } from "@shared/schemas/noticeFormat";

import { users } from "./accounts";
import { violationCodes, zones } from "./cachedLists";
import {
  coordinateColumns,
  createOperatorForeignKey,
  CURRENT_TIME,
  CURRENT_XID,
  FOLDED_PLATE,
  hasValidCoordinates,
  isoTimestamp,
} from "./columns";
import { operatorRowColumns } from "./operators";

export const chargeStatusEnum = pgEnum("charge_status", STORED_CHARGE_STATUSES);

export const charges = pgTable(
  "charges",
  {
    ...operatorRowColumns,
    ...coordinateColumns,
    payloadHash: text(),
    agentId: uuid().notNull(),
    /** Not unique: the phone derives it offline, and a collision must not refuse a charge. */
    reference: text().notNull(),
    status: chargeStatusEnum().notNull().default("issued"),
    kind: text({ enum: CHARGE_KINDS }).notNull().default("charge"),
    version: integer().notNull().default(1),
    changeXid: bigint({ mode: "number" }).notNull().default(CURRENT_XID),
    cancellationId: uuid(),
    cancelledAt: isoTimestamp(),
    cancelledBy: uuid(),
    cancellationNote: text(),
    // Results of `shared/rules/balance.ts` that do not depend on the current time, for filters.
    paidMinor: integer().notNull().default(0),
    refundDueMinor: integer().notNull().default(0),
    paidAt: isoTimestamp(),
    overdueAt: isoTimestamp().notNull(),
    erasedAt: isoTimestamp(),
    isSuspended: boolean().notNull().default(false),
    replacesChargeId: uuid(),
    replacedByChargeId: uuid(),
    /** The key of a `noticeTerms` row. That of version 1.0's charges is empty. */
    termsHash: text().notNull().default(""),
    officerNumber: text(),
    location: text(),
    registrationExpiry: text(),
    vinSuffix: text(),
    plate: text().notNull(),
    region: text().notNull(),
    make: text().notNull(),
    model: text(),
    colour: text({ enum: VEHICLE_COLOURS }).notNull(),
    bodyType: text({ enum: BODY_TYPES }).notNull(),
    violationCodeId: uuid().notNull(),
    violationCode: text().notNull(),
    violationDescription: text().notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    discountPercent: integer(),
    discountDays: integer(),
    zoneId: uuid().notNull(),
    zoneName: text().notNull(),
    zoneSource: text({ enum: ZONE_SOURCES }),
    accuracyM: doublePrecision(),
    positionAt: isoTimestamp(),
    observedFrom: isoTimestamp(),
    // No foreign keys: a source that the server lacks must not refuse a charge.
    queueItemId: uuid(),
    observationId: uuid(),
    issuedAt: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull().default(CURRENT_TIME),
    notes: text(),
    overrideReason: text(),
    advisories: text({ enum: ADVISORY_TYPES }).array().notNull(),
    photoIds: uuid().array().notNull(),
  },
  (table) => [
    unique("charges_operator_key").on(table.id, table.operatorId),
    createOperatorForeignKey(table, table.agentId, users),
    createOperatorForeignKey(table, table.zoneId, zones),
    createOperatorForeignKey(table, table.violationCodeId, violationCodes),
    index("charges_agent_index").on(table.agentId, table.issuedAt, table.id),
    index("charges_plate_index").on(table.operatorId, table.plate, table.issuedAt),
    index("charges_issued_index").on(table.operatorId, table.issuedAt),
    index("charges_received_index").on(table.operatorId, table.receivedAt),
    index("charges_change_index").on(table.operatorId, table.changeXid, table.id),
    index("charges_reference_prefix_index").on(table.reference.op("text_pattern_ops")),
    index("charges_plate_prefix_index").on(sql`${FOLDED_PLATE} text_pattern_ops`),
    check("charges_amount_check", sql`${table.amountMinor} >= 0`),
    check("charges_photos_check", sql`cardinality(${table.photoIds}) between 1 and 6`),
    check("charges_coordinates_check", hasValidCoordinates(table)),
  ],
);

export const chargePrints = pgTable(
  "charge_prints",
  {
    ...operatorRowColumns,
    payloadHash: text(),
    chargeId: uuid().notNull(),
    agentId: uuid().notNull(),
    printedAt: isoTimestamp().notNull(),
  },
  (table) => [
    createOperatorForeignKey(table, table.chargeId, charges),
    createOperatorForeignKey(table, table.agentId, users),
    index("charge_prints_charge_index").on(table.chargeId),
  ],
);

/** Each distinct `terms` of the operator's charges, stored once. */
export const noticeTerms = pgTable(
  "notice_terms",
  {
    operatorId: operatorRowColumns.operatorId,
    hash: text().notNull(),
    terms: jsonb().$type<NoticeTerms>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.operatorId, table.hash] })],
);

export const serviceRecords = pgTable(
  "service_records",
  {
    ...operatorRowColumns,
    payloadHash: text(),
    chargeId: uuid().notNull(),
    method: text({ enum: SERVICE_METHODS }).notNull(),
    at: isoTimestamp().notNull(),
    photoIds: uuid().array().notNull(),
  },
  (table) => [
    createOperatorForeignKey(table, table.chargeId, charges),
    index("service_records_charge_index").on(table.chargeId, table.at),
  ],
);

export const chargeNotes = pgTable(
  "charge_notes",
  {
    ...operatorRowColumns,
    payloadHash: text(),
    chargeId: uuid().notNull(),
    userId: uuid().notNull(),
    text: text().notNull(),
    at: isoTimestamp().notNull(),
  },
  (table) => [
    createOperatorForeignKey(table, table.chargeId, charges),
    createOperatorForeignKey(table, table.userId, users),
    index("charge_notes_charge_index").on(table.chargeId),
  ],
);

export const chargePayments = pgTable(
  "charge_payments",
  {
    ...operatorRowColumns,
    payloadHash: text(),
    chargeId: uuid().notNull(),
    amountMinor: integer().notNull(),
    paidAt: isoTimestamp().notNull(),
    /** A feed's or a file's id for the transaction. */
    externalId: text(),
    /** Set when its import is undone. */
    archivedAt: isoTimestamp(),
  },
  (table) => [
    createOperatorForeignKey(table, table.chargeId, charges),
    index("charge_payments_charge_index").on(table.chargeId),
    index("charge_payments_external_index").on(table.operatorId, table.externalId),
  ],
);
