import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient, TypeOverrides, types } from "pg";
import type { Logger } from "pino";

import { SECOND_MS, toTimestamp } from "@shared/rules/time";

/** Unscoped access. Authenticated routes receive a `ScopedDatabase` instead. */
export type Database<Client = Pool> = NodePgDatabase & { $client: Client };

export function createOrm<Client extends Pool | PoolClient>(client: Client): Database<Client> {
  return drizzle({ client, casing: "snake_case" }) as Database<Client>;
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  // Prepared statements then return timestamps in the same form as Drizzle queries do.
  const typeOverrides = new TypeOverrides();
  typeOverrides.setTypeParser(types.builtins.TIMESTAMPTZ, toTimestamp);

  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10 * SECOND_MS,
    types: typeOverrides,
  });

  // An error event without a listener ends the process. The pool listens only to idle clients.
  const logError = (error: Error): void => logger.warn({ err: error }, "Database connection lost");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));

  return createOrm(pool);
}
