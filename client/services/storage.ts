export type StorageEntry = [key: string, value: string];

export interface KeyValueStorage {
  listKeys: () => Promise<readonly string[]>;
  /** Returns the value of each of `keys`, in order, or null for an absent key. */
  readValues: (keys: string[]) => Promise<(string | null)[]>;
  /** Writes `entries` in order, on Android in one transaction. Rejects when the storage is full. */
  writeEntries: (entries: StorageEntry[]) => Promise<void>;
  removeKeys: (keys: string[]) => Promise<void>;
}

export interface TokenStorage {
  /** Returns null when no token is stored. Rejects when the keychain cannot be read. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}
