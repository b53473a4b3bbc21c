import { isPaymentValid, isPermitValid, isWhitelistEntryValid } from "./authorisation";
import { foldPlate } from "./plate";
import type { AuthorisationRecords } from "../schemas/authorisations";

const MIN_PREFIX_LENGTH = 4;

/** Whether the plates differ by at most one wrong, missing, extra or transposed character. */
function isWithinOneEdit(first: string[], second: string[]): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  const mismatchIndex = first.findIndex((character, index) => character !== second[index]);
  if (mismatchIndex === -1) return true;

  const isRemainderEqual = (firstOffset: number, secondOffset: number): boolean =>
    first.slice(mismatchIndex + firstOffset).join("") ===
    second.slice(mismatchIndex + secondOffset).join("");
  const isTransposed =
    first[mismatchIndex] === second[mismatchIndex + 1] &&
    first[mismatchIndex + 1] === second[mismatchIndex];

  return (
    isRemainderEqual(1, 1) ||
    isRemainderEqual(1, 0) ||
    isRemainderEqual(0, 1) ||
    (isTransposed && isRemainderEqual(2, 2))
  );
}

/**
 * Returns a cheap test for candidates: every mistyped form of `plate` starts with `prefix` or ends
 * with `suffix`. One character lies between the two, because a transposition changes two.
 */
export function getPlateAffixes(plate: string): { prefix: string; suffix: string } {
  const characters = Array.from(plate);
  const prefixLength = Math.min(Math.floor(characters.length / 2), MIN_PREFIX_LENGTH);
  return {
    prefix: characters.slice(0, prefixLength).join(""),
    suffix: characters.slice(prefixLength + 1).join(""),
  };
}

/** Whether `typedPlate` is the start of `plate`, or differs from it by one edit. */
export function isMistypedPlate(typedPlate: string, plate: string): boolean {
  const typedCharacters = Array.from(typedPlate);
  const isTruncated = typedCharacters.length >= MIN_PREFIX_LENGTH && plate.startsWith(typedPlate);
  return isTruncated || isWithinOneEdit(typedCharacters, Array.from(plate));
}

export interface PlateRecords extends AuthorisationRecords {
  /** Valid records of other plates that may be this one, mistyped. */
  nearMatches: AuthorisationRecords;
}

/** Picks from `candidates` the records of `plate`, and its near matches that are valid at `atMs`. */
export function matchPlateRecords(
  candidates: AuthorisationRecords,
  plate: string,
  atMs: number,
): PlateRecords {
  const foldedPlate = foldPlate(plate);
  const { prefix, suffix } = getPlateAffixes(plate);
  const isExact = (record: { plate: string }): boolean => record.plate === plate;
  const isConfusable = (record: { plate: string }): boolean =>
    record.plate.length === plate.length &&
    !isExact(record) &&
    foldPlate(record.plate) === foldedPlate;
  const isMistyped = (record: { plate: string }): boolean =>
    !isExact(record) &&
    (record.plate.startsWith(prefix) || record.plate.endsWith(suffix)) &&
    isMistypedPlate(record.plate, plate);

  const { permits, whitelistEntries, paymentSessions } = candidates;
  return {
    permits: permits.filter(isExact),
    whitelistEntries: whitelistEntries.filter(isExact),
    paymentSessions: paymentSessions.filter(isExact),
    nearMatches: {
      permits: permits.filter((permit) => isConfusable(permit) && isPermitValid(permit, atMs)),
      whitelistEntries: whitelistEntries.filter(
        (entry) => isConfusable(entry) && isWhitelistEntryValid(entry, atMs),
      ),
      paymentSessions: paymentSessions.filter(
        (payment) =>
          isPaymentValid(payment, atMs) && (isConfusable(payment) || isMistyped(payment)),
      ),
    },
  };
}
