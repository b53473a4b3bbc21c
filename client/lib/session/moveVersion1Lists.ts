import { z } from "zod";

import { deserializeValue, serializeValue } from "@/lib/storage/storedValue";
import type { KeyValueStorage, StorageEntry } from "@/services/storage";

const LIST_NAMES_BY_OLD_KEY: Record<string, string> = {
  queue: "flags",
  pins: "pins",
  observations: "observations",
  recentCharges: "charges",
};
const OLD_KEYS = [...Object.keys(LIST_NAMES_BY_OLD_KEY), "shiftActions"];

const oldListSchema = z.object({ items: z.array(z.unknown()), refreshedAt: z.string().nullable() });

/**
 * Kerbline 1.0 stored each server list under one key. That value becomes one partition of the list,
 * still in version 1, so the list's own migrations then apply to its items.
 */
export async function moveVersion1Lists(storage: KeyValueStorage): Promise<void> {
  const texts = await storage.readValues(OLD_KEYS);
  if (texts.every((text) => text === null)) return;

  const entries = Object.values(LIST_NAMES_BY_OLD_KEY).flatMap((name, index): StorageEntry[] => {
    const list = deserializeValue(texts[index], oldListSchema) ?? { items: [], refreshedAt: null };
    return [
      [`list:${name}:all`, serializeValue(list.items)],
      [`refreshedAt:${name}`, serializeValue(list.refreshedAt)],
    ];
  });
  await storage.writeEntries(entries);
  await storage.removeKeys(OLD_KEYS);
}
