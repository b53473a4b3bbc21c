import { randomUUID } from "node:crypto";
import { access, mkdir, open, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";

const MEDIA_DIRECTORY_MODE = 0o750;
const PHOTO_FILE_MODE = 0o640;

/** An unmounted volume leaves an empty directory, which lacks this file. */
const MARKER_FILE_NAME = ".kerbline";

export interface PhotoStorage {
  /** Creates the directory with its marker. Writing and deleting need it. */
  initialiseStorage: () => Promise<void>;
  /** Rejects unless the initialised directory is present. */
  checkStorage: () => Promise<void>;
  /** Rejects when no file has that key. */
  openPhoto: (key: string) => Promise<Readable>;
  /** Resolves once the file would survive a power failure. A reader never sees a partial file. */
  writePhoto: (key: string, content: Buffer) => Promise<void>;
  /** Returns null when no file has that key. */
  readPhoto: (key: string) => Promise<Buffer | null>;
  /** Deletes every file whose key starts with `key`, which includes the photo's derived copies. */
  deletePhoto: (key: string) => Promise<void>;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

/** Keys are relative paths that the server builds from validated ids. */
export function createFilePhotoStorage(mediaDirectory: string): PhotoStorage {
  const markerPath = path.join(mediaDirectory, MARKER_FILE_NAME);
  const checkStorage = (): Promise<void> => access(markerPath);

  return {
    checkStorage,
    initialiseStorage: async () => {
      await mkdir(mediaDirectory, { recursive: true, mode: MEDIA_DIRECTORY_MODE });
      await writeFile(markerPath, "");
    },
    openPhoto: async (key) => (await open(path.join(mediaDirectory, key))).createReadStream(),
    writePhoto: async (key, content) => {
      await checkStorage();
      const filePath = path.join(mediaDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true, mode: MEDIA_DIRECTORY_MODE });
      try {
        await writeFile(temporaryPath, content, { flush: true, mode: PHOTO_FILE_MODE });
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }

      // A new directory entry is durable only after its parent directory is synced.
      const segments = key.split("/");
      for (let depth = 0; depth < segments.length; depth++) {
        await syncDirectory(path.join(mediaDirectory, ...segments.slice(0, depth)));
      }
    },

    readPhoto: (key) => readFile(path.join(mediaDirectory, key)).catch(ignoreMissingFile),

    deletePhoto: async (key) => {
      await checkStorage();
      const { dir, base } = path.parse(path.join(mediaDirectory, key));
      for (const name of (await readdir(dir).catch(ignoreMissingFile)) ?? []) {
        if (name.startsWith(base)) await rm(path.join(dir, name), { force: true });
      }
    },
  };
}
