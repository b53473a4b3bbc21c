import { sortBy, uniq } from "es-toolkit";

import { findAuthorisingRecords } from "@shared/rules/authorisation";
import { buildPlatePattern } from "@shared/rules/plate";
import type { AuthorisationRecords } from "@shared/schemas/authorisations";

const MIN_SEARCH_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 6;

export function listPlates({ permits, whitelistEntries, paymentSessions }: AuthorisationRecords): string[] {
  return uniq([...paymentSessions, ...permits, ...whitelistEntries].map(({ plate }) => plate));
}

export function listAuthorisedPlates(records: AuthorisationRecords, zoneId: string, nowMs: number): string[] {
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
