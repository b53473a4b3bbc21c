import { randomUUID } from "node:crypto";
import { mkdir, open, readFile, rename, writeFile } from "node:fs/promises";
import path from "node:path";

export const MEDIA_DIRECTORY_MODE = 0o750;
const PHOTO_FILE_MODE = 0o640;

export interface PhotoStorage {
  /** Resolves once the file would survive a power failure. A reader never sees a partial file. */
  writePhoto: (key: string, content: Buffer) => Promise<void>;
  /** Returns null when no file has that key. */
  readPhoto: (key: string) => Promise<Buffer | null>;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Keys are relative paths that the server builds from validated ids. */
export function createFilePhotoStorage(mediaDirectory: string): PhotoStorage {
  return {
    writePhoto: async (key, content) => {
      const filePath = path.join(mediaDirectory, key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true, mode: MEDIA_DIRECTORY_MODE });
      await writeFile(temporaryPath, content, { flush: true, mode: PHOTO_FILE_MODE });
      await rename(temporaryPath, filePath);

      // A new directory entry is durable only after its parent directory is synced.
      const segments = key.split("/");
      for (let depth = 0; depth < segments.length; depth++) {
        await syncDirectory(path.join(mediaDirectory, ...segments.slice(0, depth)));
      }
    },

    readPhoto: async (key) => {
      try {
        return await readFile(path.join(mediaDirectory, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
        throw error;
      }
    },
  };
}
