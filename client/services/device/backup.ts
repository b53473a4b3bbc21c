import { DocumentDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";

import { PHOTO_ROOT_DIRECTORY } from "@/lib/photos/photoPaths";

/**
 * Keeps every evidence photo, stored or future, out of the officer's iCloud backup. expo-file-system
 * cannot set this attribute. On Android, `allowBackup` in the app's configuration does the same.
 */
export function excludePhotosFromBackup(): Promise<void> {
  return mkdir(`${DocumentDirectoryPath}/${PHOTO_ROOT_DIRECTORY}`, {
    NSURLIsExcludedFromBackupKey: true,
  });
}
