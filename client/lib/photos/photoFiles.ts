import type { Dependencies } from "@/lib/dependencies";
import { MissingFileError } from "@/lib/outbox/outboxEntity";
import type { CapturedPhoto } from "@shared/schemas/chargePhotos";

import { getPhotoPath } from "./photoPaths";

type PhotoDependencies = Dependencies<"services" | "userId">;

/** Moves the camera's picture to the user's photos, under a new id. */
export async function savePicture(
  { services, userId }: PhotoDependencies,
  picture: { uri: string; takenAt: string },
): Promise<CapturedPhoto> {
  const id = services.generateUuid();
  await services.photoFiles.savePhoto(picture.uri, getPhotoPath(userId, id));
  return { id, takenAt: picture.takenAt };
}

export function appendPhotoFile(
  { services, userId }: PhotoDependencies,
  form: FormData,
  photoId: string,
): Promise<void> {
  return services.photoFiles
    .appendPhoto(form, getPhotoPath(userId, photoId))
    .catch((cause: unknown) => {
      throw new MissingFileError(`Cannot read the file of photo ${photoId}`, { cause });
    });
}

/** Never rejects, because the next session deletes any file that remains. */
export async function deletePhotoFiles(
  { reportError, services, userId }: PhotoDependencies & Dependencies<"reportError">,
  photos: { id: string }[],
): Promise<void> {
  for (const { id } of photos) {
    await services.photoFiles.deletePhoto(getPhotoPath(userId, id)).catch(reportError);
  }
}
