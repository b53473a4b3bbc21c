import { pipeline } from "node:stream/promises";

import type { Response } from "express";

import { DAY_MS, SECOND_MS } from "@shared/rules/time";

import { findPhoto, type PhotoContext } from "./service";
import { openPhotoVariant, type VariantRequest } from "./variants";
import { ignoreDisconnection } from "../../http/errorResponses";
import { HttpError } from "../../http/HttpError";

/** A stored photo never changes, but no shared cache may keep it. */
const CACHE_CONTROL = `private, max-age=${DAY_MS / SECOND_MS}, immutable`;

/** Sends the photo `request.photoId` if it is one of `visibleIds`, and otherwise throws 404. */
export async function sendPhoto(
  { db, photoStorage, response }: PhotoContext & { response: Response },
  visibleIds: string[],
  { photoId, ...request }: VariantRequest & { photoId: string },
): Promise<void> {
  const photo = visibleIds.includes(photoId) && (await findPhoto(db, photoId));
  if (!photo) throw new HttpError(404, "not_found", `The record has no photo with id ${photoId}`);

  const file = await openPhotoVariant(photoStorage, photo, request);
  response
    .type(request.variant === "original" ? photo.mediaType : "image/jpeg")
    .set("Cache-Control", CACHE_CONTROL);
  await pipeline(file, response)
    .catch(ignoreDisconnection)
    .finally(() => file.destroy());
}
