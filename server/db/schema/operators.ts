import { sql } from "drizzle-orm";
import { boolean, check, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { DEFAULT_NOTICE_FORMAT } from "@shared/rules/noticeTerms";
import { ADDED_OPERATOR_SETTINGS } from "@shared/rules/operatorDefaults";
import type { NoticeFormat } from "@shared/schemas/noticeFormat";

import { CURRENT_TIME, isoTimestamp } from "./columns";

export const operators = pgTable(
  "operators",
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    /** Names the portal's address. The trigger `set_operator_slug` replaces the empty default. */
    slug: text().notNull().default("").unique(),
    postalAddress: text().notNull().default(""),
    timeZone: text().notNull(),
    currency: text().notNull(),
    defaultRegion: text().notNull(),
    /** Null selects the operator's portal page on this server. */
    portalUrl: text(),
    paymentUrl: text(),
    discountPercent: integer(),
    discountDays: integer(),
    noticeWording: text().notNull(),
    noticeFormat: jsonb().$type<NoticeFormat>().notNull().default(DEFAULT_NOTICE_FORMAT),
    contactPhone: text().notNull().default(""),
    contactEmail: text(),
    appealInstructions: text().notNull().default(""),
    holdsDiscountInDispute: boolean().notNull().default(true),
    paymentsRecordedFrom: isoTimestamp(),
    overdueThreshold: integer().notNull().default(ADDED_OPERATOR_SETTINGS.overdueThreshold),
    overdueInstruction: text().notNull().default(""),
    locationRetentionDays: integer(),
    chargeRetentionDays: integer(),
    createdAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    check(
      "operators_discount_check",
      sql`(${table.discountPercent} is null) = (${table.discountDays} is null)`,
    ),
  ],
);

/** The primary key and the owner of a row. */
export const operatorRowColumns = {
  id: uuid().primaryKey().defaultRandom(),
  operatorId: uuid()
    .notNull()
    .references(() => operators.id),
};
