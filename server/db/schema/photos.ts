import { sql } from "drizzle-orm";
import { check, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { charges } from "./charges";
import { createOperatorForeignKey, CURRENT_TIME, isoTimestamp } from "./columns";
import { observations } from "./observations";
import { operatorRowColumns } from "./operators";

/** A photo belongs to a charge or to an observation. */
export const photos = pgTable(
  "charge_photos",
  {
    ...operatorRowColumns,
    payloadHash: text(),
    chargeId: uuid(),
    observationId: uuid(),
    remoteKey: text().notNull(),
    sha256: text().notNull(),
    mediaType: text().notNull(),
    takenAt: isoTimestamp().notNull(),
    receivedAt: isoTimestamp().notNull().default(CURRENT_TIME),
  },
  (table) => [
    createOperatorForeignKey(table, table.chargeId, charges),
    createOperatorForeignKey(table, table.observationId, observations),
    index("charge_photos_charge_index").on(table.chargeId),
    index("charge_photos_observation_index")
      .on(table.observationId)
      .where(sql`${table.observationId} is not null`),
    check(
      "charge_photos_owner_check",
      sql`num_nonnulls(${table.chargeId}, ${table.observationId}) = 1`,
    ),
  ],
);
