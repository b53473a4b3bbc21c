import { difference, union } from "es-toolkit";

import type { ChargeStore } from "@/lib/charges/chargeStore";
import type { Dependencies } from "@/lib/dependencies";
import type { DraftStore } from "@/lib/issue/draftStore";
import type { ObservationStore } from "@/lib/observations/observationStore";
import { listReceivedPhotos } from "@shared/rules/chargePhotos";

import { deletePhotoFiles } from "./photoFiles";
import { getPhotoDirectory, getPhotoPath } from "./photoPaths";

interface PhotoOwners extends Dependencies<"outbox" | "reportError" | "services" | "userId"> {
  charges: ChargeStore;
  draft: DraftStore;
  observations: ObservationStore;
}

function listUsedPhotoIds({ charges, draft, observations, outbox }: PhotoOwners): string[] {
  const recentCharges = charges.getState().items;
  const photos = [
    ...outbox.getState().items,
    ...(draft.getState().draft?.photos ?? []),
    ...observations.getState().items.flatMap((observation) => observation.photos),
    ...recentCharges.flatMap(listReceivedPhotos),
  ];
  return [...photos.map(({ id }) => id), ...recentCharges.flatMap((charge) => charge.photoIds)];
}

/** After each sync, deletes the files of the photos that have gone out of use since the last one. */
export function watchUsedPhotos(owners: PhotoOwners): void {
  let usedIds = listUsedPhotoIds(owners);
  owners.charges.subscribe((state, previousState) => {
    if (state.refreshedAt === previousState.refreshedAt) return;
    const previousIds = union(
      usedIds,
      previousState.items.flatMap((charge) => charge.photoIds),
    );
    usedIds = listUsedPhotoIds(owners);
    void deletePhotoFiles(
      owners,
      difference(previousIds, usedIds).map((id) => ({ id })),
    );
  });
}

/**
 * Deletes the user's photo files that no record uses, as after a kill during a capture. Call it
 * before a screen can take a photo.
 */
export async function deleteOrphanedPhotos(owners: PhotoOwners): Promise<void> {
  const {
    outbox,
    services: { photoFiles },
    userId,
  } = owners;
  await photoFiles.clearTemporaryPictures();

  // An unreadable item can be a photo that has not been uploaded.
  if (outbox.getState().unreadableItemCount > 0) return;

  const usedPaths = listUsedPhotoIds(owners).map((photoId) => getPhotoPath(userId, photoId));
  const paths = await photoFiles.listPhotos(getPhotoDirectory(userId));
  for (const path of difference(paths, usedPaths)) await photoFiles.deletePhoto(path);
}
