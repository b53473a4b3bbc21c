import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { AxiosInstance } from "axios";

import type { DownloadOptions, DownloadSource, FileSharing, PhotoFiles } from "@/services/files";

export const DEFAULT_PICTURE = readFileSync(join(__dirname, "picture.jpg"));

export class FakePhotoFiles implements PhotoFiles {
  /** The content of each temporary URI. Any other URI holds a default JPEG. */
  readonly temporaryFiles = new Map<string, Buffer>();
  /** The document directory, by relative path. */
  readonly files = new Map<string, Buffer>();

  savePhoto = async (temporaryUri: string, path: string): Promise<void> => {
    this.files.set(path, this.temporaryFiles.get(temporaryUri) ?? DEFAULT_PICTURE);
    this.temporaryFiles.delete(temporaryUri);
  };

  deleteTemporaryPicture = async (temporaryUri: string): Promise<void> => {
    this.temporaryFiles.delete(temporaryUri);
  };

  clearTemporaryPictures = async (): Promise<void> => this.temporaryFiles.clear();

  getPhotoUri = (path: string): string => `file:///documents/${path}`;

  appendPhoto = async (form: FormData, path: string): Promise<void> => {
    const content = this.files.get(path);
    if (!content) throw new Error(`No file at path ${path}`);
    form.append("file", new Blob([new Uint8Array(content)], { type: "image/jpeg" }), "photo.jpg");
  };

  listPhotos = async (directory: string): Promise<string[]> =>
    [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));

  deletePhoto = async (path: string): Promise<void> => {
    this.files.delete(path);
  };

  deleteDirectory = async (directory: string): Promise<void> => {
    for (const path of await this.listPhotos(directory)) this.files.delete(path);
  };
}

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: { fileName: string; content: string }[] = [];
  private readonly downloads = new Map<string, { fileName: string; content: string }>();

  constructor(private readonly httpClient: AxiosInstance) {}

  downloadFile = async (
    { uri, headers }: DownloadSource,
    { fileName, signal, onProgress }: DownloadOptions,
  ): Promise<string> => {
    const { data, status } = await this.httpClient.get<string>(uri, {
      headers,
      signal,
      responseType: "text",
      validateStatus: null,
    });
    if (status >= 300) throw new Error(`The download has status ${status}`);
    onProgress(Buffer.byteLength(data));
    const fileUri = `file:///cache/${fileName}`;
    this.downloads.set(fileUri, { fileName, content: data });
    return fileUri;
  };

  shareCsvFile = async (fileUri: string): Promise<void> => {
    const file = this.downloads.get(fileUri);
    if (!file) throw new Error(`No download at fileUri ${fileUri}`);
    this.sharedFiles.push(file);
  };
}
