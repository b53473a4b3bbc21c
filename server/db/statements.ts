import { fillPlaceholders, getTableName, type SQL, sql } from "drizzle-orm";
import { PgDialect, type SelectedFieldsFlat } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { Pool, PoolClient, QueryResultRow } from "pg";

import { getScopeCondition, type ScopedTable } from "./accessScope";

const dialect = new PgDialect({ casing: "snake_case" });

/** Runs on `client`, with a value for each `sql.placeholder` of the statement. */
export type Statement<Row> = (
  client: Pool | PoolClient,
  values: Record<string, unknown>,
) => Promise<Row[]>;

/**
 * Compiles `query` once, as a named prepared statement. Use it where the query builder's cost per
 * request matters, or cannot express the SQL, and run it with `ScopedDatabase.execute`.
 */
export function defineStatement<Row extends QueryResultRow>(
  name: string,
  query: SQL,
): Statement<Row> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return async (client, values) => {
    const result = await client.query<Row>({
      name,
      text,
      values: fillPlaceholders(params, values),
    });
    return result.rows;
  };
}

/** A FROM item for a statement: the rows of `table` in the caller's scope, under the table's name. */
export function scopeTable(table: ScopedTable): SQL {
  const condition = getScopeCondition(table, {
    operatorId: sql.placeholder("scopeOperatorId"),
    userId: sql.placeholder("scopeUserId"),
    zoneIds: sql.placeholder("scopeZoneIds"),
  });
  return sql`(select * from ${table} where ${condition}) ${sql.identifier(getTableName(table))}`;
}

/**
 * The prepared form of `ScopedDatabase.select`, for frequent lookups by key. PostgreSQL may reuse one
 * plan for all values, so it does not suit a condition whose best plan depends on them.
 */
export function defineSelect<Fields extends SelectedFieldsFlat>(
  name: string,
  fields: Fields,
  table: ScopedTable,
  condition: SQL | undefined,
): Statement<SelectResultFields<Fields>> {
  const columns = Object.entries(fields).map(
    ([key, field]) => sql`${field} as ${sql.identifier(key)}`,
  );
  return defineStatement(
    name,
    sql`select ${sql.join(columns, sql`, `)} from ${scopeTable(table)} where ${condition}`,
  );
}
