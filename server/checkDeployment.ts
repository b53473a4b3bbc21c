import { attemptAsync, noop } from "es-toolkit";

import { hasPendingMigrations } from "./db/migrate";
import { photos } from "./db/schema";
import type { Dependencies } from "./dependencies";

async function ensureMediaDirectory({
  database,
  photoStorage,
}: Pick<Dependencies, "database" | "photoStorage">): Promise<void> {
  const [storageError] = await attemptAsync(photoStorage.checkStorage);
  const [photo] = await database.select({ remoteKey: photos.remoteKey }).from(photos).limit(1);
  if (storageError && photo && !(await photoStorage.readPhoto(photo.remoteKey).catch(noop))) {
    throw new Error("MEDIA_DIRECTORY lacks the photos of DATABASE_URL. Is it mounted?");
  }

  try {
    await photoStorage.initialiseStorage();
  } catch (cause) {
    throw new Error("MEDIA_DIRECTORY is not a writable directory", { cause });
  }
}

/** Throws at start-up for a fault that would otherwise first appear as a 500 response. */
export async function checkDeployment({
  database,
  photoStorage,
}: Pick<Dependencies, "database" | "photoStorage">): Promise<void> {
  if (await hasPendingMigrations(database)) {
    throw new Error(
      "The database at DATABASE_URL has pending migrations. Run `npm run db:migrate`.",
    );
  }
  await ensureMediaDirectory({ database, photoStorage });
}
