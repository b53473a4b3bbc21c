import { difference, groupBy, partition, sortBy, uniq } from "es-toolkit";
import pLimit from "p-limit";
import { z } from "zod";

import type { SessionCore } from "@/lib/session/sessionCore";
import { deserializeValue, serializeValue } from "@/lib/storage/storedValue";
import { MINUTE_MS } from "@shared/rules/time";
import { type AgentLocation, agentLocationSchema } from "@shared/schemas/locations";

/** About ten shifts on foot, in about 1 MB. Beyond it the oldest fixes are dropped. */
export const MAX_BUFFERED_FIX_COUNT = 10_000;

const KEY_PREFIX = "fixes:";
/** Each key holds the fixes of one such interval, so that a new fix rewrites one small value. */
const KEY_INTERVAL_MS = 15 * MINUTE_MS;
const storedFixesSchema = z.array(agentLocationSchema);

/** The fixes that the server has not confirmed. They are not outbox items. */
export interface FixBuffer {
  /** Oldest first. */
  getFixes: () => AgentLocation[];
  addFixes: (fixes: AgentLocation[]) => Promise<void>;
  removeFixes: (fixes: AgentLocation[]) => Promise<void>;
}

function getStorageKey(fix: AgentLocation): string {
  return KEY_PREFIX + Math.floor(Date.parse(fix.at) / KEY_INTERVAL_MS);
}

export async function createFixBuffer({
  storage,
  reportError,
}: Pick<SessionCore, "storage" | "reportError">): Promise<FixBuffer> {
  const storedKeys = (await storage.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const storedFixes = (await storage.readValues(storedKeys)).flatMap(
    (text) => deserializeValue(text, storedFixesSchema) ?? [],
  );
  let fixes = sortBy(storedFixes, ["at"]);
  const limitWrites = pLimit(1);

  async function writeKeys(keys: string[]): Promise<void> {
    const fixesByKey = groupBy(fixes, getStorageKey);
    const [usedKeys, emptyKeys] = partition(keys, (key) => key in fixesByKey);
    if (emptyKeys.length > 0) await storage.removeKeys(emptyKeys);
    if (usedKeys.length === 0) return;
    // Unlike writeEntries, this does not evict the permits when storage is full.
    await storage.writeCacheEntries(usedKeys.map((key) => [key, serializeValue(fixesByKey[key])]));
  }

  /** After a failed write, the fixes are still sent from memory. */
  function saveChanges(changedFixes: AgentLocation[]): Promise<void> {
    return limitWrites(writeKeys, uniq(changedFixes.map(getStorageKey))).catch(reportError);
  }

  return {
    getFixes: () => fixes,

    addFixes: (newFixes) => {
      const allFixes = [...fixes, ...newFixes];
      const droppedFixes = allFixes.slice(0, -MAX_BUFFERED_FIX_COUNT);
      fixes = allFixes.slice(-MAX_BUFFERED_FIX_COUNT);
      return saveChanges([...droppedFixes, ...newFixes]);
    },

    removeFixes: (removedFixes) => {
      fixes = difference(fixes, removedFixes);
      return saveChanges(removedFixes);
    },
  };
}
