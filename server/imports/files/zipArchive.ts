import { type Entry, fromBufferPromise } from "yauzl";

import { readChunks } from "./readChunks";
import { createFileError } from "./sourceTable";

const ZIP_SIGNATURE = "504b0304";
const MAX_ENTRY_COUNT = 10_000;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export const DAMAGED_FILE_MESSAGE = "The file is damaged or incomplete. Save or export it again";

export interface ZipArchive {
  entryNames: string[];
  unpackedBytes: number;
  /** Unpacks one entry as a stream. Throws 400 when it is absent, damaged or over the limit. */
  readEntry: (name: string, maxMegabytes: number) => AsyncIterable<Buffer>;
}

export function isZipFile(file: Buffer): boolean {
  return file.toString("hex", 0, 4) === ZIP_SIGNATURE;
}

/** yauzl reports every fault in an archive as a plain `Error`. */
function refuseDamagedFile(): never {
  throw createFileError(DAMAGED_FILE_MESSAGE);
}

export async function openZipArchive(file: Buffer): Promise<ZipArchive> {
  const zipFile = await fromBufferPromise(file).catch(refuseDamagedFile);
  if (zipFile.entryCount > MAX_ENTRY_COUNT) {
    throw createFileError("The file has too many parts. Copy the data to a new file");
  }
  const entries = new Map<string, Entry>();
  let unpackedBytes = 0;
  try {
    for await (const entry of zipFile.eachEntry()) {
      entries.set(entry.fileName, entry);
      unpackedBytes += entry.uncompressedSize;
    }
  } catch {
    refuseDamagedFile();
  }

  async function* readEntry(name: string, maxMegabytes: number): AsyncGenerator<Buffer> {
    const entry = entries.get(name) ?? refuseDamagedFile();
    // yauzl fails the stream as soon as it exceeds this declared size.
    if (entry.uncompressedSize > maxMegabytes * BYTES_PER_MEGABYTE) {
      throw createFileError(
        `Part of the file unpacks to more than ${maxMegabytes} MB. Copy only the data to import to a new file, or split it`,
      );
    }
    try {
      const stream: AsyncIterable<Buffer> = await zipFile.openReadStreamPromise(entry);
      for await (const chunk of stream) yield* readChunks(chunk);
    } catch {
      refuseDamagedFile();
    }
  }

  return { entryNames: [...entries.keys()], unpackedBytes, readEntry };
}
