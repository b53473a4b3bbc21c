import { z } from "zod";

import { parseOptions } from "./parseOptions";
import { runCommand, withDatabase } from "./runCommand";
import { applyMigrations } from "../db/migrate";

runCommand(async () => {
  parseOptions({
    name: "db:migrate",
    summary: "Applies the pending migrations to the database at DATABASE_URL.",
    optionsSchema: z.object({}),
  });
  await withDatabase(applyMigrations);
  console.log("The database is up to date.");
});
