import { randomUUID } from "node:crypto";

import { and, eq, isNull, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { countRows } from "./tables";
import type { OperatorTable } from "../../db/accessScope";
import { CURRENT_TIME } from "../../db/schema/columns";
import type { NewRow, ScopedDatabase } from "../../db/ScopedDatabase";
import { createFieldError } from "../../http/HttpError";

type ArchivableTable = OperatorTable & { id: PgColumn; archivedAt: PgColumn };

/** Inserts `row` and returns its id. */
export async function insertRow<Table extends OperatorTable>(
  db: ScopedDatabase,
  table: Table,
  row: NewRow<Table>,
): Promise<string> {
  const id = randomUUID();
  await db.insert(table, { ...row, id });
  return id;
}

export async function archiveRow(
  db: ScopedDatabase,
  table: ArchivableTable,
  id: string,
): Promise<void> {
  await db.update(table, { archivedAt: CURRENT_TIME }, eq(table.id, id));
}

/** Throws 400 for `field` unless each of `ids` is a row of the operator that is not archived. */
export async function requireCurrentRows(
  db: ScopedDatabase,
  table: ArchivableTable,
  field: string,
  ids: string[],
): Promise<void> {
  const isReferenced = sql`${table.id} = any(${sql.param(ids)})`;
  const rowCount = await countRows(db, table, and(isReferenced, isNull(table.archivedAt)));
  if (rowCount < new Set(ids).size) {
    throw createFieldError({ [field]: "A chosen entry does not exist or has been archived" });
  }
}
