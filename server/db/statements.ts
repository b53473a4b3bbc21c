import { fillPlaceholders, getTableName, type SQL, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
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
