import { drizzle } from "drizzle-orm/node-postgres";

// Jest does not apply path aliases to its global set-up.
import { createTemporaryDatabase } from "../../dev/databaseServer";
import { applyMigrations } from "../../server/db/migrate";

export const TEST_DATABASE_NAME = `kerbline_test_${process.pid}`;

/** All test files share one database. Each test isolates itself by creating its own operator. */
export default async function createTestDatabase(): Promise<void> {
  const databaseUrl = await createTemporaryDatabase(TEST_DATABASE_NAME);
  const database = drizzle(databaseUrl);
  await applyMigrations(database);
  await database.$client.end();
  process.env.TEST_DATABASE_URL = databaseUrl;
}
