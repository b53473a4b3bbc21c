import { hash } from "node:crypto";

import { eq, getTableColumns, type SQL } from "drizzle-orm";

import type { CapturedPhoto, ChargePhoto } from "@shared/schemas/chargePhotos";

import { validateImage } from "./validation";
import { insertOnce } from "../../db/insertOnce";
import { photos } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, selectScoped } from "../../db/statements";
import type { Dependencies } from "../../dependencies";

export type PhotoRow = typeof photos.$inferSelect;
export type PhotoContext = Pick<Dependencies, "photoStorage"> & { db: ScopedDatabase };
export type PhotoUpload = CapturedPhoto & { content: Buffer };
type PhotoOwner = { chargeId: string } | { observationId: string };

const selectPhoto = defineStatement("select_photo", ({ id }: Placeholders<{ id: string }>) =>
  selectScoped(getTableColumns(photos), photos, eq(photos.id, id)),
);

/** Finds any photo of the operator. The caller checks the user's access to its owner. */
export async function findPhoto(db: ScopedDatabase, id: string): Promise<PhotoRow | undefined> {
  const [photo] = await db.widenToOperator().execute(selectPhoto, { id });
  return photo;
}

/** Validates and durably stores a photo. `onFirstWrite` runs in the transaction that inserts it. */
export async function storePhoto(
  { db, photoStorage }: PhotoContext,
  owner: PhotoOwner,
  { id, takenAt, content }: PhotoUpload,
  onFirstWrite: (transaction: ScopedDatabase) => Promise<unknown>,
): Promise<{ photo: Omit<ChargePhoto, "chargeId">; isFirstWrite: boolean }> {
  const { mediaType, extension } = await validateImage(content);

  // With the digest in the key, a concurrent upload of other bytes cannot replace this file.
  const sha256 = hash("sha256", content);
  const ownerId = "chargeId" in owner ? owner.chargeId : owner.observationId;
  const remoteKey = `${db.scope.operatorId}/${ownerId}/${id}-${sha256}.${extension}`;
  const photo = { id, takenAt, remoteKey, sha256 };

  // The file is written first, so that a row always has its file.
  if (!(await findPhoto(db, id))) await photoStorage.writePhoto(remoteKey, content);
  return db.widenToOperator().runTransaction(async (transaction) => {
    const isFirstWrite = await insertOnce(transaction, photos, { ...photo, ...owner, mediaType });
    if (isFirstWrite) await onFirstWrite(transaction);
    return { photo, isFirstWrite };
  });
}

/** Deletes the photos that satisfy `condition`. Files go first, so that a retry finds any that remain. */
export async function deletePhotos(
  { db, photoStorage }: PhotoContext,
  condition: SQL,
): Promise<void> {
  const rows = await db.select({ id: photos.id, remoteKey: photos.remoteKey }, photos, condition);
  for (const { id, remoteKey } of rows) {
    await photoStorage.deletePhoto(remoteKey);
    await db.delete(photos, eq(photos.id, id));
  }
}
