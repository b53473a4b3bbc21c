import { sumBy } from "es-toolkit";

import type { KeyValueStorage, StorageEntry, TokenStorage } from "@/services/storage";

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** AsyncStorage with Android's limits: a total size, and a size for each value that is read. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  capacityBytes = Infinity;
  /** Writing fails after this many entries, even within one call, as when iOS kills the app. */
  remainingWriteCount = Infinity;

  getUsedBytes(values = this.values): number {
    return sumBy([...values.values()], (value) => Buffer.byteLength(value));
  }

  listKeys = async (): Promise<string[]> => [...this.values.keys()];

  readValues = async (keys: string[]): Promise<(string | null)[]> =>
    keys.map((key) => {
      const value = this.values.get(key) ?? null;
      if (Buffer.byteLength(value ?? "") > ANDROID_MAX_VALUE_BYTES) {
        throw new Error("Row too big to fit into CursorWindow");
      }
      return value;
    });

  writeEntries = async (entries: StorageEntry[]): Promise<void> => {
    const hasCapacityLimit = Number.isFinite(this.capacityBytes);
    if (
      hasCapacityLimit &&
      this.getUsedBytes(new Map([...this.values, ...entries])) > this.capacityBytes
    ) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    for (const [key, value] of entries) {
      if (this.remainingWriteCount === 0) throw new Error("remainingWriteCount is 0");
      this.remainingWriteCount--;
      this.values.set(key, value);
    }
  };

  removeKeys = async (keys: string[]): Promise<void> => {
    for (const key of keys) this.values.delete(key);
  };
}

export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  readToken = async (): Promise<string | null> => this.token;

  writeToken = async (token: string): Promise<void> => {
    this.token = token;
  };

  removeToken = async (): Promise<void> => {
    this.token = null;
  };
}
