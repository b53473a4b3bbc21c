import type { Readable } from "node:stream";

import { type InferInsertModel, type SQL, sql } from "drizzle-orm";
import type { NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type {
  PgDeleteBase,
  PgInsertBase,
  PgInsertValue,
  PgSelectBase,
  PgSelectWithout,
  PgTable,
  PgUpdateBase,
  PgUpdateSetSource,
  SelectedFields,
} from "drizzle-orm/pg-core";
import { Pool, type PoolClient } from "pg";
import { to as copyTo } from "pg-copy-streams";

import {
  type AccessScope,
  getScopeCondition,
  type OperatorTable,
  type ScopedTable,
} from "./accessScope";
import { buildCopyCommand } from "./copyCommand";
import { createOrm, type Database } from "./database";
import type { Statement } from "./statements";
import { OperatorQueue } from "../http/OperatorQueue";

/** The query types omit `where`, because a second call would replace the scope's condition. */
type ScopedSelect<Fields extends SelectedFields, Table extends PgTable> = PgSelectWithout<
  PgSelectBase<Table["_"]["name"], Fields, "partial">,
  false,
  "where"
>;
type ScopedUpdate<Table extends PgTable> = Omit<PgUpdateBase<Table, NodePgQueryResultHKT>, "where">;
type ScopedDelete<Table extends PgTable> = Omit<PgDeleteBase<Table, NodePgQueryResultHKT>, "where">;

/** Only a transaction waits long for a lock, so one operator's waiting requests cannot exhaust the pool. */
const transactionQueue = new OperatorQueue({ maxRunningCount: 6, maxWaitingCount: 2000 });

export type NewRow<Table extends OperatorTable> = Omit<InferInsertModel<Table>, "operatorId">;

/**
 * The only database access that an authenticated route receives. Each method adds the condition of
 * `scope`, so a route cannot forget it. Joins follow foreign keys, which stay within an operator.
 */
export class ScopedDatabase {
  constructor(
    private readonly database: Database<Pool | PoolClient>,
    readonly scope: AccessScope,
  ) {}

  select<Fields extends SelectedFields, Table extends ScopedTable>(
    fields: Fields,
    table: Table,
    condition?: SQL,
  ): ScopedSelect<Fields, Table> {
    const query = this.database.select(fields).from<PgTable>(table).$dynamic();
    // Drizzle's conditional types do not resolve for a generic table.
    return query.where(this.addScope(table, condition)) as unknown as ScopedSelect<Fields, Table>;
  }

  insert<Table extends OperatorTable>(
    table: Table,
    rows: NewRow<Table> | NewRow<Table>[],
  ): PgInsertBase<Table, NodePgQueryResultHKT> {
    const { operatorId } = this.scope;
    const ownedRows = (Array.isArray(rows) ? rows : [rows]).map((row) => ({ ...row, operatorId }));
    return this.database.insert(table).values(ownedRows as PgInsertValue<Table>[]);
  }

  update<Table extends ScopedTable>(
    table: Table,
    values: PgUpdateSetSource<Table>,
    condition: SQL | undefined,
  ): ScopedUpdate<Table> {
    const query = this.database.update(table).set(values).$dynamic();
    return query.where(this.addScope(table, condition)) as unknown as ScopedUpdate<Table>;
  }

  delete<Table extends OperatorTable>(
    table: Table,
    condition: SQL | undefined,
  ): ScopedDelete<Table> {
    const query = this.database.delete(table).$dynamic();
    return query.where(this.addScope(table, condition)) as unknown as ScopedDelete<Table>;
  }

  execute<Row, Values>(statement: Statement<Row, Values>, values: NoInfer<Values>): Promise<Row[]> {
    return statement(this.database.$client, this.scope, values);
  }

  /** Streams a query from `select` as CSV, on a connection that is held until `readCsv` settles. */
  async streamCsv(query: SQL, readCsv: (csv: Readable) => Promise<void>): Promise<void> {
    const pool = this.database.$client;
    if (!(pool instanceof Pool)) throw new Error("streamCsv cannot run inside a transaction");

    const client = await pool.connect();
    try {
      // The statement lasts for as long as the client takes to read the file.
      await client.query("set statement_timeout = 0");
      await readCsv(client.query(copyTo(buildCopyCommand(query))));
    } finally {
      // Destroying the connection stops an unfinished COPY, and keeps that setting out of the pool.
      client.release(true);
    }
  }

  /** Runs `callback` in a transaction. Inside a transaction, it joins that transaction. */
  async runTransaction<Result>(callback: (db: ScopedDatabase) => Promise<Result>): Promise<Result> {
    const pool = this.database.$client;
    if (!(pool instanceof Pool)) return callback(this);

    return transactionQueue.runTask(this.scope.operatorId, async () => {
      const client = await pool.connect();
      try {
        const connection = createOrm(client);
        return await connection.transaction(() =>
          callback(new ScopedDatabase(connection, this.scope)),
        );
      } finally {
        client.release();
      }
    });
  }

  /** Lifts an officer's limits, for server rules that depend on rows the officer cannot read. */
  widenToOperator(): ScopedDatabase {
    return scopeToOperator(this.database, this.scope.operatorId);
  }

  private addScope(table: ScopedTable, condition: SQL = sql`true`): SQL {
    const { operatorId, officer } = this.scope;
    const scopeCondition = getScopeCondition(table, {
      operatorId: sql.param(operatorId),
      userId: sql.param(officer?.userId ?? null),
      zoneIds: sql.param(officer?.zoneIds ?? null),
    });
    return sql`${scopeCondition} and (${condition})`;
  }
}

export function scopeToOperator(
  database: Database<Pool | PoolClient>,
  operatorId: string,
): ScopedDatabase {
  return new ScopedDatabase(database, { operatorId, officer: null });
}
