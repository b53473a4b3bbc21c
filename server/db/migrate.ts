import { migrate } from "drizzle-orm/node-postgres/migrator";

import type { Database } from "./database";
import { MIGRATIONS_DIRECTORY } from "../paths";

export async function applyMigrations(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}
