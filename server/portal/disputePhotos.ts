import { hash } from "node:crypto";

import { union, uniqBy } from "es-toolkit";
import { MulterError } from "multer";
import { v5 as deriveUuid } from "uuid";

import { toTimestamp } from "@shared/rules/time";
import { MAX_PHOTO_BYTES } from "@shared/schemas/chargePhotos";
import type { Charge } from "@shared/schemas/charges";
import { MAX_DISPUTE_PHOTO_COUNT } from "@shared/schemas/disputes";

import type { PageContext } from "./pageContext";
import { getIds } from "../db/rows";
import type { ScopedDatabase } from "../db/ScopedDatabase";
import { listStatements } from "../features/cases/disputes/queries";
import type { PhotoUpload } from "../features/photos/service";
import { validateImage } from "../features/photos/validation";
import { parseUploads, toUploadError } from "../http/fileUpload";
const COUNT_MESSAGE = `A dispute can have ${MAX_DISPUTE_PHOTO_COUNT} photos in all`;
/** Derives a photo's id from its content, so that sending the form again adds no copy. */
const PHOTO_ID_NAMESPACE = "6f0a2d4e-7c1b-4b8e-9a53-0d6c2f8e41b7";

/**
 * Parses the dispute form, and returns any reason to refuse its photos. The text fields precede the
 * files, so they reach `request.body` either way.
 */
export async function receivePhotos(
  { request, response }: PageContext,
  maxFileCount: number,
): Promise<string | undefined> {
  try {
    await parseUploads(request, response, "photos", {
      fileSize: MAX_PHOTO_BYTES,
      files: maxFileCount,
    });
    return undefined;
  } catch (error) {
    if (!(error instanceof MulterError)) throw toUploadError(error, "photos");
    return error.code === "LIMIT_FILE_SIZE" ? "Each photo must be under 10 MB" : COUNT_MESSAGE;
  }
}

export function toUploads(charge: Charge, contents: Buffer[]): PhotoUpload[] {
  const takenAt = toTimestamp(Date.now());
  const uploads = contents.map((content) => ({
    id: deriveUuid(charge.id + hash("sha256", content), PHOTO_ID_NAMESPACE),
    takenAt,
    content,
  }));
  return uniqBy(uploads, ({ id }) => id);
}

/** Returns the reason to refuse `uploads`, if one is no photo or they exceed the dispute's limit. */
export async function findPhotoError(
  db: ScopedDatabase,
  { dispute }: Charge,
  uploads: PhotoUpload[],
): Promise<string | undefined> {
  try {
    for (const { content } of uploads) await validateImage(content);
  } catch {
    return "Choose JPEG or PNG photos only";
  }

  const storedIds = dispute
    ? (await listStatements(db, dispute.id)).flatMap(({ photoIds }) => photoIds)
    : [];
  return union(storedIds, getIds(uploads)).length > MAX_DISPUTE_PHOTO_COUNT
    ? COUNT_MESSAGE
    : undefined;
}
