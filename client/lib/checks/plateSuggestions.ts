import { sortBy, uniq } from "es-toolkit";

import type { ReferenceCache } from "@/lib/authorisations/referenceCache";
import { findAuthorisingRecords } from "@shared/rules/authorisation";
import { buildPlatePattern } from "@shared/rules/plate";
import type { AuthorisationRecords } from "@shared/schemas/authorisations";

const MIN_SEARCH_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 6;

export function listPlates({
  permits,
  whitelistEntries,
  paymentSessions,
}: AuthorisationRecords): string[] {
  return uniq([...paymentSessions, ...permits, ...whitelistEntries].map(({ plate }) => plate));
}

/** Reads the whole cache, a shard at a time. */
export async function listAuthorisedPlates(
  referenceCache: ReferenceCache,
  zoneId: string,
  nowMs: number,
): Promise<string[]> {
  const records = {
    permits: await referenceCache.listRecords("permits"),
    whitelistEntries: await referenceCache.listRecords("whitelistEntries"),
    paymentSessions: await referenceCache.listRecords("paymentSessions"),
  };
  return listPlates(findAuthorisingRecords(records, zoneId, nowMs));
}

/** Returns the other `plates` that contain `typedPlate`, beginning with those that start with it. */
export function suggestPlates(plates: string[], typedPlate: string): string[] {
  if (typedPlate.length < MIN_SEARCH_LENGTH) return [];
  const pattern = new RegExp(buildPlatePattern(typedPlate));
  const matches = plates.filter((plate) => plate !== typedPlate && pattern.test(plate));
  const rankedMatches = matches.map((plate) => ({ plate, matchIndex: plate.search(pattern) }));
  return sortBy(rankedMatches, ["matchIndex", "plate"])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ plate }) => plate);
}
