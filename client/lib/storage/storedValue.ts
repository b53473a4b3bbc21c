import { chunk } from "es-toolkit";
import { z } from "zod";

import type { KeyValueStorage, StorageEntry } from "@/services/storage";

/** Values are parsed between reads, so this limits how long one read blocks the thread. */
const MAX_KEY_COUNT_PER_READ = 20;

/**
 * Converts a value of one version to the next, and declares the old shape as its parameter's type.
 * A key's first migration converts version 1, so its current version is the list's length plus 1.
 */
export type Migration = (value: never) => unknown;

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

export function serializeValue(value: unknown, migrations: Migration[] = []): string {
  return JSON.stringify({ version: migrations.length + 1, value });
}

/** Returns null when `text` is absent, is not JSON, has a later version or fails `schema`. */
export function deserializeValue<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
  migrations: Migration[] = [],
): Value | null {
  if (!text) return null;
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.version > migrations.length + 1) return null;
    let { value } = envelope;
    for (const migrateValue of migrations.slice(envelope.version - 1)) {
      value = migrateValue(value as never);
    }
    return schema.parse(value);
  } catch {
    return null;
  }
}

/** Returns the value of each key that starts with `keyPrefix`, or null for an unreadable one. */
export async function readValuesByPrefix<Value>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: z.ZodType<Value>,
  migrations?: Migration[],
): Promise<Map<string, Value | null>> {
  const allKeys = (await storage.listKeys()).filter((key) => key.startsWith(keyPrefix));
  const valuesByKey = new Map<string, Value | null>();
  for (const keys of chunk(allKeys, MAX_KEY_COUNT_PER_READ)) {
    const texts = await storage.readValues(keys);
    for (const [index, key] of keys.entries()) {
      valuesByKey.set(key, deserializeValue(texts[index], schema, migrations));
    }
  }
  return valuesByKey;
}

export interface StoredValue<Value> {
  /** Returns null when the value is absent or unreadable. */
  readValue: () => Promise<Value | null>;
  writeValue: (value: Value) => Promise<void>;
  removeValue: () => Promise<void>;
  /** For a write that stores `value` together with other keys. */
  buildEntry: (value: Value) => StorageEntry;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
  migrations?: Migration[],
): StoredValue<Value> {
  const buildEntry = (value: Value): StorageEntry => [key, serializeValue(value, migrations)];
  return {
    buildEntry,
    readValue: async () =>
      deserializeValue((await storage.readValues([key]))[0], schema, migrations),
    writeValue: (value) => storage.writeEntries([buildEntry(value)]),
    removeValue: () => storage.removeKeys([key]),
  };
}
