import { type SQL, sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  customType,
  doublePrecision,
  foreignKey,
  type ForeignKeyBuilder,
} from "drizzle-orm/pg-core";

import { PLATE_FOLDS } from "@shared/rules/plate";

/** A `timestamptz` that is read and written as an ISO 8601 string, as the API sends it. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Truncated, because rounding to milliseconds could give a time in the future. */
export const CURRENT_TIME = sql`date_trunc('milliseconds', now())`;

export const coordinateColumns = {
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
};

export const nullableCoordinateColumns = { lat: doublePrecision(), lng: doublePrecision() };

export function hasValidCoordinates(table: { lat: AnyPgColumn; lng: AnyPgColumn }): SQL {
  return sql`(${table.lat} is null) = (${table.lng} is null) and abs(${table.lat}) <= 90 and abs(${table.lng}) <= 180`;
}

/** A foreign key from `column` to `target` that also requires both rows to have one operator. */
export function createOperatorForeignKey(
  table: { operatorId: AnyPgColumn },
  column: AnyPgColumn,
  target: { id: AnyPgColumn; operatorId: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    columns: [column, table.operatorId],
    foreignColumns: [target.id, target.operatorId],
  });
}

/** The result of `foldPlate` for a table's `plate` column. */
export const FOLDED_PLATE = sql.raw(
  `translate(plate, '${[...PLATE_FOLDS.keys()].join("")}', '${[...PLATE_FOLDS.values()].join("")}')`,
);

export const CURRENT_XID = sql`pg_current_xact_id()::text::bigint`;
