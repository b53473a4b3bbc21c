import { constants } from "node:fs";
import { access, mkdir } from "node:fs/promises";

import { hasPendingMigrations } from "./db/migrate";
import type { Dependencies } from "./dependencies";
import { MEDIA_DIRECTORY_MODE } from "./features/photos/photoStorage";

async function ensureMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true, mode: MEDIA_DIRECTORY_MODE });
    await access(mediaDirectory, constants.R_OK | constants.W_OK | constants.X_OK);
  } catch (cause) {
    throw new Error("MEDIA_DIRECTORY is not a writable directory", { cause });
  }
}

/** Throws at start-up for a fault that would otherwise first appear as a 500 response. */
export async function checkDeployment({
  config,
  database,
}: Pick<Dependencies, "config" | "database">): Promise<void> {
  if (await hasPendingMigrations(database)) {
    throw new Error(
      "The database at DATABASE_URL has pending migrations. Run `npm run db:migrate`.",
    );
  }
  await ensureMediaDirectory(config.MEDIA_DIRECTORY);
}
