import { eq, getTableColumns, getTableName, type InferSelectModel } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { memoize } from "es-toolkit";

import type { ScopedTable } from "./accessScope";
import type { ScopedDatabase } from "./ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "./statements";
import { HttpError } from "../http/HttpError";

type TableWithId = ScopedTable & { id: PgColumn };

/**
 * Explains why a scoped query did not find the row `id`: 403 when the row belongs to the user's
 * operator, and otherwise 404, so that another operator's ids reveal nothing.
 */
export async function getMissingRowError(
  db: ScopedDatabase,
  table: TableWithId,
  id: string,
): Promise<HttpError> {
  const [operatorRow] = await db
    .widenToOperator()
    .select({ id: table.id }, table, eq(table.id, id));
  return operatorRow
    ? new HttpError(
        403,
        "forbidden",
        `${getTableName(table)} row ${id} is outside the user's zones`,
      )
    : new HttpError(404, "not_found", `${getTableName(table)} has no row with id ${id}`);
}

const getRowStatement = memoize((table: TableWithId) =>
  defineStatement(`select_${getTableName(table)}_row`, ({ id }: Placeholders<{ id: string }>) =>
    selectScoped(getTableColumns(table), table, eq(table.id, id)),
  ),
);

/** Returns the row `id` of `table`, or throws 403 or 404. */
export async function requireRow<Table extends TableWithId>(
  db: ScopedDatabase,
  table: Table,
  id: string,
): Promise<InferSelectModel<Table>> {
  const [row] = await db.execute(getRowStatement(table), { id });
  if (!row) throw await getMissingRowError(db, table, id);
  return row as InferSelectModel<Table>;
}
