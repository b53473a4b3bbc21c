import { createEmitter } from "@/lib/emitter";
import type { KeyValueStorage, StorageEntry } from "@/services/storage";
import type { Unsubscribe } from "@/services/system";

/** One user's keys. Several users can share a phone, and none can read another's data. */
export interface UserStorage extends KeyValueStorage {
  /** Writes data that can be downloaded again. Unlike `writeEntries`, it never evicts. */
  writeCacheEntries: (entries: StorageEntry[]) => Promise<void>;
  /** `evictCache` runs when `writeEntries` fails, before that write is tried once more. */
  onStorageFull: (evictCache: () => Promise<void>) => Unsubscribe;
  /** Runs the `onStorageFull` listeners. */
  evictCache: () => Promise<void>;
  /** Removes every key of the user, and refuses later writes from work still in progress. */
  eraseStorage: () => Promise<void>;
}

export function removeUserPrefix(deviceKey: string): string {
  return deviceKey.replace(/^user:[^:]+:/, "");
}

export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  const prefix = `user:${userId}:`;
  const addPrefix = (key: string): string => prefix + key;
  const storageFullEmitter = createEmitter();
  let isErased = false;

  async function listKeys(): Promise<string[]> {
    const keys = await storage.listKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function writeCacheEntries(entries: StorageEntry[]): Promise<void> {
    if (isErased) throw new Error("The user's storage was erased at sign-out");
    await storage.writeEntries(entries.map(([key, value]) => [addPrefix(key), value]));
  }

  return {
    listKeys,
    writeCacheEntries,
    onStorageFull: storageFullEmitter.addListener,
    evictCache: storageFullEmitter.emitEvent,
    readValues: (keys) => storage.readValues(keys.map(addPrefix)),
    removeKeys: (keys) => storage.removeKeys(keys.map(addPrefix)),
    writeEntries: async (entries) => {
      try {
        await writeCacheEntries(entries);
      } catch {
        await storageFullEmitter.emitEvent();
        await writeCacheEntries(entries);
      }
    },
    eraseStorage: async () => {
      isErased = true;
      await storage.removeKeys((await listKeys()).map(addPrefix));
    },
  };
}
