import {
  fillPlaceholders,
  getTableName,
  is,
  type Placeholder,
  SQL,
  sql,
  type SQLChunk,
  Table,
} from "drizzle-orm";
import { PgDialect, type SelectedFieldsFlat } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { Pool, PoolClient } from "pg";

import { type AccessScope, getScopeCondition, type ScopedTable } from "./accessScope";

const dialect = new PgDialect({ casing: "snake_case" });

/** A reused plan compares each row with every element of an array, so a longer one gets its own plan. */
export const MAX_PREPARED_ARRAY_LENGTH = 1000;

export type Placeholders<Values> = { [Name in keyof Values]: Placeholder<string, Values[Name]> };

/** Run it with `ScopedDatabase.execute`, which supplies `client` and `scope`. */
export type Statement<Row, Values> = (
  client: Pool | PoolClient,
  scope: AccessScope,
  values: Values,
) => Promise<Row[]>;

/** The caller's operator, for the `operator_id` of an inserted row. */
export const scopeOperatorId = sql.placeholder("scopeOperatorId");

/** The condition of the caller's scope, for the target of an UPDATE or a DELETE. */
export function isInScope(table: ScopedTable): SQL {
  return getScopeCondition(table, {
    operatorId: scopeOperatorId,
    userId: sql.placeholder("scopeUserId"),
    zoneIds: sql.placeholder("scopeZoneIds"),
  });
}

/** A FROM item: the rows of `table` in the caller's scope, under the table's name. */
export function scopeTable(table: ScopedTable): SQL {
  const alias = sql.identifier(getTableName(table));
  return sql`(select * from ${table} where ${isInScope(table)}) ${alias}`;
}

/** A select list that names each of `fields` by its key. */
export function listFields(fields: SelectedFieldsFlat): SQL {
  const columns = Object.entries(fields).map(
    ([key, field]) => sql`${field} as ${sql.identifier(key)}`,
  );
  return sql.join(columns, sql`, `);
}

/** The query of `ScopedDatabase.select`, for a statement. */
export function selectScoped<Fields extends SelectedFieldsFlat>(
  fields: Fields,
  table: ScopedTable,
  condition: SQL | undefined,
): SQL<SelectResultFields<Fields>> {
  return sql`select ${listFields(fields)} from ${scopeTable(table)} where ${condition}`;
}

function containsTable(chunk: SQLChunk): boolean {
  return is(chunk, SQL) ? chunk.queryChunks.some(containsTable) : is(chunk, Table);
}

/** Has a placeholder under every name. */
const placeholders = new Proxy({}, { get: (_target, name: string) => sql.placeholder(name) });

/**
 * Compiles the query once, as a named prepared statement, and throws if it uses a table without the
 * caller's scope. Use it where the query builder's cost per request matters, or where the builder
 * cannot express the SQL. PostgreSQL may reuse one plan for all values.
 */
export function defineStatement<Row, Values extends object = object>(
  name: string,
  buildQuery: (values: Placeholders<Values>) => SQL<Row>,
): Statement<Row, Values> {
  const query = buildQuery(placeholders as Placeholders<Values>);
  const { sql: text, params } = dialect.sqlToQuery(query);
  if (containsTable(query) && !params.includes(scopeOperatorId)) {
    throw new Error(`Statement ${name} must use scopeTable, isInScope or scopeOperatorId`);
  }

  return async (client, { operatorId, officer }, values) => {
    const parameterValues = fillPlaceholders(params, {
      ...values,
      scopeOperatorId: operatorId,
      scopeUserId: officer?.userId ?? null,
      scopeZoneIds: officer?.zoneIds ?? null,
    });
    const isBulk = parameterValues.some(
      (value) => Array.isArray(value) && value.length > MAX_PREPARED_ARRAY_LENGTH,
    );
    const { rows } = await client.query({
      name: isBulk ? undefined : name,
      text,
      values: parameterValues,
    });
    return rows as Row[];
  };
}
