import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";

import type { Database } from "./database";
import { MIGRATIONS_DIRECTORY } from "../paths";

const MIGRATION_CONFIG = { migrationsFolder: MIGRATIONS_DIRECTORY };

/** Drizzle's default table, which has one row for each applied migration. */
const MIGRATIONS_TABLE = "drizzle.__drizzle_migrations";

/** Updates the application's schema and that of the job queue. */
export async function applyMigrations(database: Database): Promise<void> {
  await migrate(database, MIGRATION_CONFIG);
  await runMigrations({ connectionString: database.$client.options.connectionString });
}

async function countAppliedMigrations(database: Database): Promise<number> {
  const table = await database.execute(
    sql`select where to_regclass(${MIGRATIONS_TABLE}) is not null`,
  );
  if (table.rows.length === 0) return 0;
  const migrations = await database.execute(sql`select from ${sql.raw(MIGRATIONS_TABLE)}`);
  return migrations.rows.length;
}

export async function hasPendingMigrations(database: Database): Promise<boolean> {
  return (await countAppliedMigrations(database)) < readMigrationFiles(MIGRATION_CONFIG).length;
}
