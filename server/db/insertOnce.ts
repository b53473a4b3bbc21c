import { hash } from "node:crypto";

import { and, eq, getTableColumns, getTableName, is, SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn } from "drizzle-orm/pg-core";
import { isNil, isPlainObject, memoize, omit, pick } from "es-toolkit";

import type { OperatorTable } from "./accessScope";
import type { NewRow, ScopedDatabase } from "./ScopedDatabase";
import { defineStatement, scopeOperatorId } from "./statements";
import { createIdConflictError } from "../http/HttpError";

type ClientWrittenTable = OperatorTable & { id: PgColumn; payloadHash: PgColumn };

function sortObjectKeys(_key: string, value: unknown): unknown {
  return isPlainObject(value) ? pick(value, Object.keys(value).sort()) : value;
}

/** Ignores the order of keys, at any depth. Digests are stored, so the encoding must never change. */
export function hashPayload(payload: object): string {
  return hash("sha256", JSON.stringify(payload, sortObjectKeys), "base64url");
}

const listInsertedColumns = memoize((table: OperatorTable) =>
  Object.entries(omit(getTableColumns(table), ["operatorId"])).filter(
    ([, column]) => !column.generated,
  ),
);

const getInsertStatement = memoize((table: OperatorTable) => {
  const columns = listInsertedColumns(table);
  const names = columns.map(([, column]) => sql.identifier(toSnakeCase(column.name)));
  const values = columns.map(([key, column]) => {
    const value = sql`${sql.placeholder(key)}::${sql.raw(column.getSQLType())}`;
    if (!column.hasDefault) return value;
    return sql`coalesce(${value}, ${is(column.default, SQL) ? column.default : sql.param(column.default, column)})`;
  });
  return defineStatement<unknown, Record<string, unknown>>(
    `insert_${getTableName(table)}_row`,
    () => sql`insert into ${table} (operator_id, ${sql.join(names, sql`, `)})
      values (${scopeOperatorId}, ${sql.join(values, sql`, `)}) on conflict do nothing returning true`,
  );
});

/** Returns false if `row` conflicts with a stored one. It is prepared, unlike `db.insert`. */
export async function insertIfNew<Table extends OperatorTable>(
  db: ScopedDatabase,
  table: Table,
  row: NewRow<Table>,
): Promise<boolean> {
  const values: Record<string, unknown> = {};
  for (const [key, column] of listInsertedColumns(table)) {
    const value = (row as Record<string, unknown>)[key];
    values[key] = isNil(value) ? null : column.mapToDriverValue(value);
  }
  return (await db.execute(getInsertStatement(table), values)).length > 0;
}

/**
 * Inserts a row whose id the client generated. Returns true for the first write and false for an
 * identical replay, and throws 409 when the id exists with another payload.
 *
 * `payload` is what the client sent. Pass it when `row` also holds values that the server looked up,
 * since those can change between the first write and its replay.
 */
export async function insertOnce<Table extends ClientWrittenTable>(
  db: ScopedDatabase,
  table: Table,
  row: NewRow<Table> & { id: string },
  payload: object = row,
): Promise<boolean> {
  const payloadHash = hashPayload(payload);
  if (await insertIfNew(db, table, { ...row, payloadHash })) return true;

  const source: ClientWrittenTable = table;
  const isIdentical = and(eq(source.id, row.id), eq(source.payloadHash, payloadHash));
  const [identicalRow] = await db.select({ id: source.id }, source, isIdentical);
  if (identicalRow) return false;
  throw createIdConflictError(row.id);
}
