import { runDatabaseCommand } from "./runCommand";
import { applyMigrations } from "../db/migrate";

runDatabaseCommand(async (database) => {
  await applyMigrations(database);
  console.log("The database is up to date.");
});
