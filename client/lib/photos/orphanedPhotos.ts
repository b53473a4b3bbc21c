import { difference } from "es-toolkit";

import type { ChargeStore } from "@/lib/charges/chargeStore";
import type { DraftStore } from "@/lib/issue/draftStore";
import { selectPayloads } from "@/lib/outbox/outboxItem";
import type { SessionCore } from "@/lib/session/sessionCore";

import { getPhotoDirectory, getPhotoPath } from "./photoPaths";

/**
 * Deletes the user's photo files that no stored record refers to, as after a kill during a capture.
 * Call it before a screen can take a photo.
 */
export async function deleteOrphanedPhotos(
  { outbox, services: { photoFiles }, userId }: SessionCore,
  { charges, draft }: { charges: ChargeStore; draft: DraftStore },
): Promise<void> {
  const { items, unreadableItemCount } = outbox.getState();
  // An unreadable item can be a photo that has not been uploaded.
  if (unreadableItemCount > 0) return;

  const usedPaths = [
    ...selectPayloads(items, "photo").map((photo) => photo.id),
    ...(draft.getState().draft?.photos ?? []).map((photo) => photo.id),
    ...charges.getState().items.flatMap((charge) => charge.photoIds),
  ].map((photoId) => getPhotoPath(userId, photoId));

  const paths = await photoFiles.listPhotos(getPhotoDirectory(userId));
  for (const path of difference(paths, usedPaths)) await photoFiles.deletePhoto(path);
}
