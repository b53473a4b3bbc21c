import { bigint, index, integer, jsonb, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { Delivery } from "@shared/schemas/console/apiKeys";
import { API_KEY_SCOPES } from "@shared/schemas/endpoint";

import { users } from "./accounts";
import { createOperatorForeignKey, CURRENT_TIME, isoTimestamp } from "./columns";
import { operatorRowColumns } from "./operators";

/** A code or a token works only for the client that it was issued to. */
export const audienceEnum = pgEnum("audience", ["phone", "console"]);
export type Audience = (typeof audienceEnum.enumValues)[number];

/** A row counts towards the sign-in limits until an hour after it expires. */
export const signInCodes = pgTable(
  "sign_in_codes",
  {
    ...operatorRowColumns,
    userId: uuid().notNull(),
    audience: audienceEnum().notNull(),
    /** Identifies the network address that requested the code. */
    addressHash: text().notNull(),
    codeHash: text().notNull(),
    codeLength: integer().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    createOperatorForeignKey(table, table.userId, users),
    index("sign_in_codes_user_index").on(table.userId),
  ],
);

export const sessions = pgTable(
  "sessions",
  {
    ...operatorRowColumns,
    userId: uuid().notNull(),
    audience: audienceEnum().notNull(),
    tokenHash: text().notNull().unique("sessions_token_key"),
    createdAt: isoTimestamp().notNull().default(CURRENT_TIME),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [
    createOperatorForeignKey(table, table.userId, users),
    index("sessions_user_index").on(table.userId),
  ],
);

export const apiKeys = pgTable(
  "api_keys",
  {
    ...operatorRowColumns,
    name: text().notNull(),
    /** The first characters of the key, by which an administrator recognises it. */
    keyPrefix: text().notNull(),
    scopes: text({ enum: API_KEY_SCOPES }).array().notNull().default(["records"]),
    keyHash: text().notNull().unique("api_keys_hash_key"),
    createdBy: uuid().notNull(),
    createdAt: isoTimestamp().notNull().default(CURRENT_TIME),
    revokedAt: isoTimestamp(),
    lastDelivery: jsonb().$type<Delivery>(),
  },
  (table) => [createOperatorForeignKey(table, table.createdBy, users)],
);

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
