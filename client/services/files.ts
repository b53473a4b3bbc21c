/**
 * Evidence photos in the app's document directory. Each `path` is relative to that directory,
 * because an app update can change its absolute location.
 */
export interface PhotoFiles {
  /** Moves a picture out of the cache directory, which the system can purge. */
  savePhoto: (temporaryUri: string, path: string) => Promise<void>;
  /** Deletes a picture that was taken and not saved. Does nothing if it is absent. */
  deleteTemporaryPicture: (temporaryUri: string) => Promise<void>;
  /** Deletes every such picture, including those that a crash left. */
  clearTemporaryPictures: () => Promise<void>;
  /** Returns a URI that an image view can display. */
  getPhotoUri: (path: string) => string;
  /** Adds the photo to `form` as its JPEG part named `file`. Rejects if the file is absent. */
  appendPhoto: (form: FormData, path: string) => Promise<void>;
  /** Returns the path of each photo in `directory`, which can be absent. */
  listPhotos: (directory: string) => Promise<string[]>;
  /** Does nothing if the file is absent. */
  deletePhoto: (path: string) => Promise<void>;
  /** Does nothing if the directory is absent. */
  deleteDirectory: (path: string) => Promise<void>;
}

export interface DownloadSource {
  uri: string;
  headers: Record<string, string>;
}

export interface DownloadOptions {
  fileName: string;
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
}

export interface FileSharing {
  /** Downloads to a temporary file and returns its URI. Rejects unless the status is 2xx. */
  downloadFile: (source: DownloadSource, options: DownloadOptions) => Promise<string>;
  /** Opens the system share sheet for a downloaded CSV file. */
  shareCsvFile: (fileUri: string) => Promise<void>;
}
