import { DrizzleQueryError } from "drizzle-orm";

import { configSchema, loadEnvironmentFile, parseEnvironment } from "../config";
import { connectDatabase, type Database } from "../db/database";
import { createLogger } from "../logger";

function getErrorMessage(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return `A query to DATABASE_URL failed: ${getErrorMessage(error.cause)}`;
  }
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join("; ");
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${getErrorMessage(error.cause)}` : error.message;
}

/** Runs a process's `main`. A failure prints its message and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  loadEnvironmentFile();
  main().catch((error: unknown) => {
    console.error(getErrorMessage(error));
    process.exit(1);
  });
}

/** Runs `callback` with a connection to `DATABASE_URL`, and needs no other setting. */
export async function withDatabase<Result>(
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = parseEnvironment(configSchema.pick({ DATABASE_URL: true }), process.env);
  const database = connectDatabase(DATABASE_URL, createLogger("warn"));
  try {
    return await callback(database);
  } finally {
    await database.$client.end();
  }
}
