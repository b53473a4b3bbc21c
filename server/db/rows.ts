import { randomUUID } from "node:crypto";

import { and, count, isNull, type SQL, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { pick, uniq } from "es-toolkit";

import type { OperatorTable } from "./accessScope";
import type { NewRow, ScopedDatabase } from "./ScopedDatabase";
import { createFieldError } from "../http/HttpError";

type ArchivableTable = OperatorTable & { id: PgColumn; archivedAt: PgColumn };

export function getIds(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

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

/** Throws 400 for the first field with an id that is not an operator's row matching `condition`. */
export async function requireReferencedRows(
  db: ScopedDatabase,
  table: ArchivableTable,
  idsByField: Record<string, string[]>,
  condition?: SQL,
): Promise<void> {
  const isReferenced = sql`${table.id} = any(${sql.param(uniq(Object.values(idsByField).flat()))})`;
  const rows = await db.select({ id: table.id }, table, and(isReferenced, condition));
  const knownIds = new Set(rows.map(({ id }) => id));

  for (const [field, ids] of Object.entries(idsByField)) {
    const unknownId = ids.find((id) => !knownIds.has(id));
    if (unknownId === undefined) continue;
    throw createFieldError({ [field]: `A chosen entry is unknown or archived (${unknownId})` });
  }
}

export function requireCurrentRows(
  db: ScopedDatabase,
  table: ArchivableTable,
  idsByField: Record<string, string[]>,
): Promise<void> {
  return requireReferencedRows(db, table, idsByField, isNull(table.archivedAt));
}

export async function countRows(
  db: ScopedDatabase,
  table: OperatorTable,
  condition: SQL | undefined,
): Promise<number> {
  const [row] = await db.select({ rowCount: count() }, table, condition);
  return row?.rowCount ?? 0;
}

/** `pick`, for an argument of `select`, where TypeScript would infer every key. */
export function pickColumns<Table extends PgTable, Key extends keyof Table>(
  table: Table,
  keys: Key[],
): NoInfer<Pick<Table, Key>> {
  return pick(table, keys);
}
