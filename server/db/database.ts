import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { type ClientBase, Pool, type PoolClient, TypeOverrides, types } from "pg";
import type { Logger } from "pino";

import { MINUTE_MS, SECOND_MS, toTimestamp } from "@shared/rules/time";

/** Unscoped access. Authenticated routes receive a `ScopedDatabase` instead. */
export type Database<Client = Pool> = NodePgDatabase & { $client: Client };

/**
 * Overrides the server's defaults. `Date` parses only the ISO style, and east of UTC a `validTo` at
 * the end of the year 9999 would be written with a five-digit year. JIT compilation takes longer than
 * these queries do.
 */
const SESSION_SETTINGS = "set TimeZone = 'UTC'; set DateStyle = 'ISO'; set jit = off";

export const POOL_SIZE = 16;

/** A frozen process loses its locks when its idle transaction is ended. */
export const REQUEST_TIMEOUTS = {
  lock_timeout: "15s",
  idle_in_transaction_session_timeout: "30s",
  statement_timeout: "60s",
};

export function createOrm<Client extends Pool | PoolClient>(client: Client): Database<Client> {
  return drizzle({ client, casing: "snake_case" }) as Database<Client>;
}

/** A migration needs no `timeouts`. */
export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  timeouts: Partial<typeof REQUEST_TIMEOUTS> = {},
): Database {
  const settings = [
    SESSION_SETTINGS,
    ...Object.entries(timeouts).map(([name, value]) => `set ${name} = '${value}'`),
  ].join("; ");

  // Prepared statements then return these types in the same form as Drizzle queries do.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.TIMESTAMPTZ, toTimestamp);
  typeOverrides.setTypeParser(types.builtins.INT8, Number);

  const poolConfig = {
    connectionString: databaseUrl,
    max: POOL_SIZE,
    // A new connection has to prepare and plan each statement again.
    idleTimeoutMillis: 10 * MINUTE_MS,
    connectionTimeoutMillis: 10 * SECOND_MS,
    types: typeOverrides,
    // The pool awaits this promise, although @types/pg declares a void result.
    onConnect: (client: ClientBase) => client.query(settings),
  };
  const pool = new Pool(poolConfig);

  // An error event without a listener ends the process. The pool listens only to idle clients.
  const logError = (error: Error): void => logger.warn({ err: error }, "Database connection lost");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));

  return createOrm(pool);
}
