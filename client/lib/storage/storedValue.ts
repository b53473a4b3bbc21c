import { z } from "zod";

import type { KeyValueStorage } from "@/services/storage";

/** The version of the envelope around every stored value. */
const STORAGE_FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), value: z.unknown() });

export function serializeValue(value: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, value });
}

/** Returns null when `text` is absent, is not JSON, has another version or fails `schema`. */
export function deserializeValue<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | null {
  if (!text) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return null;
  }
}

interface StoredValue<Value> {
  /** Returns null when the value is absent or unreadable. */
  readValue: () => Promise<Value | null>;
  writeValue: (value: Value) => Promise<void>;
  removeValue: () => Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    readValue: async () => deserializeValue((await storage.readValues([key]))[0], schema),
    writeValue: (value) => storage.writeEntries([[key, serializeValue(value)]]),
    removeValue: () => storage.removeKeys([key]),
  };
}
