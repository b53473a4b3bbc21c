import type { AxiosInstance } from "axios";

import type { FileSharing, PhotoFiles } from "@/services/files";

import { storage } from "./storage";

const FILE_KEY_PREFIX = "standIn:file:";

async function convertToJpeg(pictureUri: string): Promise<Blob> {
  const image = new Image();
  image.src = pictureUri;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext("2d")?.drawImage(image, 0, 0);
  return canvas.convertToBlob({ type: "image/jpeg" });
}

/** An absent file gives a URI that fails to load, as on a phone. */
function getPhotoUri(path: string): string {
  return localStorage.getItem(FILE_KEY_PREFIX + path) ?? "data:image/jpeg,";
}

async function listPhotos(directory: string): Promise<string[]> {
  return (await storage.listKeys())
    .filter((key) => key.startsWith(`${FILE_KEY_PREFIX}${directory}/`))
    .map((key) => key.slice(FILE_KEY_PREFIX.length));
}

/** A file is the camera stand-in's small SVG data URI, which becomes a JPEG when it is uploaded. */
export const photoFiles: PhotoFiles = {
  getPhotoUri,
  listPhotos,
  savePhoto: (temporaryUri, path) => storage.writeEntries([[FILE_KEY_PREFIX + path, temporaryUri]]),
  deleteTemporaryPicture: () => Promise.resolve(),
  clearTemporaryPictures: () => Promise.resolve(),
  appendPhoto: async (form, path) => form.append("file", await convertToJpeg(getPhotoUri(path))),
  deletePhoto: (path) => storage.removeKeys([FILE_KEY_PREFIX + path]),
  deleteDirectory: async (directory) => {
    const paths = await listPhotos(directory);
    await storage.removeKeys(paths.map((path) => FILE_KEY_PREFIX + path));
  },
};

/** The browser's download takes the place of the share sheet. */
export function createFileSharing(httpClient: AxiosInstance): FileSharing {
  const fileNamesByUri = new Map<string, string>();
  return {
    downloadFile: async ({ uri, headers }, { fileName, signal, onProgress }) => {
      const { data } = await httpClient.get<Blob>(uri, {
        headers,
        signal,
        responseType: "blob",
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      const fileUri = URL.createObjectURL(data);
      fileNamesByUri.set(fileUri, fileName);
      return fileUri;
    },
    shareCsvFile: (fileUri) => {
      const link = document.createElement("a");
      link.href = fileUri;
      link.download = fileNamesByUri.get(fileUri) ?? "";
      link.click();
      return Promise.resolve();
    },
  };
}
