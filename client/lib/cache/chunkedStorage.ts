import { countBy, range } from "es-toolkit";
import pLimit from "p-limit";

import type { UserStorage } from "@/lib/storage/userStorage";
import type { StorageEntry } from "@/services/storage";

/** A UTF-16 code unit takes at most 3 bytes, so a chunk stays under 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;
const CHUNK_SEPARATOR = "#";

/** Named texts of any length. Android cannot read a stored value of more than 2 MB. */
export interface ChunkedStorage {
  listNames: () => string[];
  /** Returns an empty text for an absent name, and null if one of its chunks is missing. */
  readText: (name: string) => Promise<string | null>;
  /** Stores all of `texts` in one write. An empty text removes its name. */
  writeTexts: (texts: Record<string, string>) => Promise<void>;
  removeAllTexts: () => Promise<void>;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(endIndex - 1) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT;
    if (splitsSurrogatePair) endIndex += 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/** Stores each text under `<prefix><name>#<chunk index>`. `storedKeys` lists all of `storage`. */
export function createChunkedStorage(
  storage: UserStorage,
  prefix: string,
  storedKeys: readonly string[],
): ChunkedStorage {
  let chunkCounts = countBy(
    storedKeys.filter((key) => key.startsWith(prefix)),
    (key) => key.slice(prefix.length, key.lastIndexOf(CHUNK_SEPARATOR)),
  );
  // A read between a write and its update of `chunkCounts` would miss a chunk.
  const runExclusively = pLimit(1);

  function getChunkKeys(name: string, chunkCount = chunkCounts[name] ?? 0): string[] {
    return range(chunkCount).map((index) => `${prefix}${name}${CHUNK_SEPARATOR}${index}`);
  }

  function listNames(): string[] {
    return Object.keys(chunkCounts).filter((name) => chunkCounts[name] !== 0);
  }

  async function writeTexts(texts: Record<string, string>): Promise<void> {
    const entries: StorageEntry[] = [];
    const newChunkCounts: Record<string, number> = {};
    for (const [name, text] of Object.entries(texts)) {
      const chunks = splitText(text);
      const keys = getChunkKeys(name, Math.max(chunks.length, chunkCounts[name] ?? 0));
      // Only a write is atomic, so the surplus chunks of a shorter text are emptied, then removed.
      entries.push(...keys.map((key, index): StorageEntry => [key, chunks[index] ?? ""]));
      newChunkCounts[name] = chunks.length;
    }
    await storage.writeCacheEntries(entries);
    Object.assign(chunkCounts, newChunkCounts);

    const surplusKeys = entries.filter(([, chunk]) => chunk === "").map(([key]) => key);
    if (surplusKeys.length > 0) await storage.removeKeys(surplusKeys);
  }

  return {
    listNames,
    readText: (name) =>
      runExclusively(async () => {
        const keys = getChunkKeys(name);
        const chunks = keys.length === 0 ? [] : await storage.readValues(keys);
        // After an interrupted write, iOS can list a key whose file it has deleted.
        return chunks.includes(null) ? null : chunks.join("");
      }),
    writeTexts: (texts) => runExclusively(writeTexts, texts),
    removeAllTexts: () =>
      runExclusively(async () => {
        await storage.removeKeys(listNames().flatMap((name) => getChunkKeys(name)));
        chunkCounts = {};
      }),
  };
}
