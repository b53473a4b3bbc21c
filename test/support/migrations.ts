import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { migrate } from "drizzle-orm/node-postgres/migrator";

import type { Database } from "@server/db/database";
import { MIGRATIONS_DIRECTORY } from "@server/paths";

export const V1_MIGRATION_COUNT = 3;

/** Gives an empty `database` the schema of an earlier release. */
export async function applyFirstMigrations(
  database: Database,
  migrationCount: number,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), "kerbline-migrations-"));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, "meta/_journal.json");
  const { entries } = JSON.parse(await readFile(journalPath, "utf8")) as { entries: object[] };
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, migrationCount) }));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}
