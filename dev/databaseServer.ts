import { Client, escapeIdentifier } from "pg";

import { loadEnvironmentFile } from "../server/config";

const DEFAULT_SERVER_URL = "postgres://postgres:postgres@localhost:5432";

/** Returns the URL of `databaseName` on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(databaseName: string): string {
  loadEnvironmentFile();
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function queryServer(query: string, values?: unknown[]): Promise<unknown[]> {
  const url = getDatabaseUrl("postgres");
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      "Start PostgreSQL, or set DATABASE_URL in the environment or in .env. " +
        `Connecting to ${new URL(url).host} failed`,
      { cause },
    );
  }
  try {
    return (await client.query<object>(query, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database if it is absent, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  const rows = await queryServer("select from pg_database where datname = $1", [databaseName]);
  if (rows.length === 0) {
    await queryServer(
      `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
  return getDatabaseUrl(databaseName);
}

/** Creates an empty database whose commits do not wait for the disk, and returns its URL. */
export async function createTemporaryDatabase(databaseName: string): Promise<string> {
  await dropDatabase(databaseName);
  const databaseUrl = await ensureDatabase(databaseName);
  await queryServer(
    `alter database ${escapeIdentifier(databaseName)} set synchronous_commit = off`,
  );
  return databaseUrl;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryServer(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`);
}
