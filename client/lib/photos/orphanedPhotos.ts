import { difference } from "es-toolkit";

import type { Dependencies } from "@/lib/dependencies";

import { getPhotoDirectory, getPhotoPath } from "./photoPaths";

/**
 * Deletes the user's photo files that are neither in the outbox nor in `usedPhotoIds`, as after a
 * kill during a capture. Call it before a screen can take a photo.
 */
export async function deleteOrphanedPhotos(
  { outbox, services: { photoFiles }, userId }: Dependencies<"outbox" | "services" | "userId">,
  usedPhotoIds: string[],
): Promise<void> {
  await photoFiles.clearTemporaryPictures();

  const { items, unreadableItemCount } = outbox.getState();
  // An unreadable item can be a photo that has not been uploaded.
  if (unreadableItemCount > 0) return;

  const usedIds = [...usedPhotoIds, ...items.map(({ id }) => id)];
  const usedPaths = usedIds.map((photoId) => getPhotoPath(userId, photoId));
  const paths = await photoFiles.listPhotos(getPhotoDirectory(userId));
  for (const path of difference(paths, usedPaths)) await photoFiles.deletePhoto(path);
}
