import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharing, PhotoFiles } from "@/services/files";

const DOWNLOAD_DIRECTORY_NAME = "downloads";
/** Where expo-camera and expo-image-manipulator write, in the cache directory. */
const PICTURE_DIRECTORY_NAMES = ["Camera", "ImageManipulator"];

/** Most calls of the library are synchronous. An exception of `operation` becomes a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

function deleteIfPresent(entry: File | Directory): Promise<void> {
  return runAsPromise(() => {
    if (entry.exists) entry.delete();
  });
}

function appendPhoto(form: FormData, path: string): void {
  const { exists, uri, name } = new File(Paths.document, path);
  // XMLHttpRequest would report a missing file as a network error, which hides the cause.
  if (!exists) throw new Error(`The photo file ${path} does not exist`);
  // React Native's FormData streams a `{ uri }` part from disk; the DOM types allow only a Blob.
  form.append("file", { uri, name, type: "image/jpeg" } as unknown as Blob);
}

function listPhotos(directoryPath: string): string[] {
  const directory = new Directory(Paths.document, directoryPath);
  return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
}

export const devicePhotoFiles: PhotoFiles = {
  savePhoto: async (temporaryUri, path) => {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(destination);
  },
  deleteTemporaryPicture: (temporaryUri) => deleteIfPresent(new File(temporaryUri)),
  clearTemporaryPictures: async () => {
    for (const name of PICTURE_DIRECTORY_NAMES) {
      await deleteIfPresent(new Directory(Paths.cache, name));
    }
  },
  getPhotoUri: (path) => new File(Paths.document, path).uri,
  appendPhoto: (form, path) => runAsPromise(() => appendPhoto(form, path)),
  listPhotos: (directory) => runAsPromise(() => listPhotos(directory)),
  deletePhoto: (path) => deleteIfPresent(new File(Paths.document, path)),
  deleteDirectory: (path) => deleteIfPresent(new Directory(Paths.document, path)),
};

export const deviceFileSharing: FileSharing = {
  downloadFile: async ({ uri, headers }, { fileName, signal, onProgress }) => {
    // A report holds plates and can be large, so only the newest download stays on the phone.
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    await deleteIfPresent(directory);
    directory.create();

    const file = new File(directory, fileName);
    // On Android, `File.downloadFileAsync` times out after 10 seconds without data, and a task after 60.
    const task = File.createDownloadTask(uri, file, {
      sessionType: "foreground",
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    // On Android, the promise of a task that is cancelled during a read never settles.
    await new Promise((resolve, reject) => {
      signal.addEventListener("abort", () => reject(new Error("The download was aborted")));
      task.downloadAsync().then(resolve, reject);
    });
    return file.uri;
  },
  shareCsvFile: (fileUri) =>
    shareAsync(fileUri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" }),
};
