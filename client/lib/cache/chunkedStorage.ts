import { countBy, range } from "es-toolkit";
import pLimit from "p-limit";

import type { UserStorage } from "@/lib/storage/userStorage";
import type { StorageEntry } from "@/services/storage";

/** A UTF-16 code unit takes at most 3 bytes, so a chunk stays under 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;
const CHUNK_SEPARATOR = "#";
const INCOMPLETE_MARKER = "incomplete";

/** Named texts of any length. Android cannot read a stored value of more than 2 MB. */
export interface ChunkedStorage {
  listNames: () => string[];
  /** Returns an empty text for an absent name, and null for a text whose write was interrupted. */
  readText: (name: string) => Promise<string | null>;
  /** An empty `text` removes `name`. */
  writeText: (name: string, text: string) => Promise<void>;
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

/** iOS writes keys one by one, so the first chunk holds a marker until the others are stored. */
function markUntilComplete(entries: StorageEntry[]): StorageEntry[] {
  const [firstEntry, ...otherEntries] = entries;
  if (!firstEntry || otherEntries.length === 0) return entries;
  return [[firstEntry[0], INCOMPLETE_MARKER], ...otherEntries, firstEntry];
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

  async function readText(name: string): Promise<string | null> {
    const keys = getChunkKeys(name);
    const chunks = keys.length === 0 ? [] : await storage.readValues(keys);
    // iOS can also list a key whose file it has deleted.
    const isIncomplete = chunks[0] === INCOMPLETE_MARKER || chunks.includes(null);
    return isIncomplete ? null : chunks.join("");
  }

  async function writeText(name: string, text: string): Promise<void> {
    const chunks = splitText(text);
    const keys = getChunkKeys(name, Math.max(chunks.length, chunkCounts[name] ?? 0));
    // The surplus chunks of a shorter text are emptied in the same write, and then removed.
    const entries = keys.map((key, index): StorageEntry => [key, chunks[index] ?? ""]);
    await storage.writeCacheEntries(markUntilComplete(entries));
    chunkCounts[name] = chunks.length;

    const surplusKeys = keys.slice(chunks.length);
    if (surplusKeys.length > 0) await storage.removeKeys(surplusKeys);
  }

  return {
    listNames,
    readText: (name) => runExclusively(readText, name),
    writeText: (name, text) => runExclusively(writeText, name, text),
    removeAllTexts: () =>
      runExclusively(async () => {
        await storage.removeKeys(listNames().flatMap((name) => getChunkKeys(name)));
        chunkCounts = {};
      }),
  };
}
