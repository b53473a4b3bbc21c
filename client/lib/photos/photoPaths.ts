export const PHOTO_ROOT_DIRECTORY = "photos";

export function getPhotoDirectory(userId: string): string {
  return `${PHOTO_ROOT_DIRECTORY}/${userId}`;
}

/** The path of a photo for `PhotoFiles`, from capture until the phone deletes it. */
export function getPhotoPath(userId: string, photoId: string): string {
  return `${getPhotoDirectory(userId)}/${photoId}.jpg`;
}
