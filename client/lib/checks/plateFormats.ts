import { sortBy, uniq } from "es-toolkit";

interface CountryFormats {
  /** Most common first. Little else that is written on a vehicle fits one of them. */
  distinctive: RegExp[];
  /** Valid plates that resemble a model badge or a sign. */
  ambiguous?: RegExp;
}

const BRITISH_FORMATS: CountryFormats = {
  distinctive: [
    /^[A-Z]{2}\d{2}[A-Z]{3}$/, // Since 2001
    /^[A-Z][1-9]\d{0,2}[A-Z]{3}$/, // Prefix, 1983 to 2001
    /^[A-Z]{3}[1-9]\d{0,2}[A-Z]$/, // Suffix, 1963 to 1983
    /^[A-Z]?(I[A-Z]|[A-Z][IZ])[1-9]\d{0,3}$/, // Northern Ireland
  ],
  ambiguous: /^(?=.{2,6}$)([A-Z]{1,3}[1-9]\d{0,3}|[1-9]\d{0,3}[A-Z]{1,3})$/, // Before 1963
};

const FORMATS_BY_COUNTRY: Partial<Record<string, CountryFormats>> = {
  GB: BRITISH_FORMATS,
  UK: BRITISH_FORMATS,
  IN: { distinctive: [/^[A-Z]{2}\d{1,2}[A-Z]{1,3}\d{4}$/] },
};

/** What the recogniser may have seen when it returns each key. */
const MISREADINGS: Partial<Record<string, string>> = {
  0: "O",
  1: "LI",
  2: "Z",
  5: "S",
  8: "B",
  B: "8",
  I: "1",
  L: "1",
  O: "0",
  Q: "0",
  S: "5",
  Z: "2",
};

const LONG_COUNTRY_BAND = /^(GB|UK|ENG|SCO|CYM|IRL|EU|NL|PL|CZ|DK|RO|LT)$/;

/** A single letter is also a district, as B is Berlin, so the rest must be that country's plate. */
const FORMATS_BY_BAND_LETTER: Partial<Record<string, RegExp>> = {
  A: /^[A-Z]{1,2} ?\d+ ?[A-Z]+$/,
  B: /^\d ?[A-Z]{3} ?\d{3}$/,
  D: /^[A-ZÄÖÜ]{1,3} [A-Z]{1,2} ?\d{1,4}[EH]?$/,
  E: /^\d{4} ?[A-Z]{3}$/,
  F: /^[A-Z]{2} ?\d{3} ?[A-Z]{2}$/,
  I: /^[A-Z]{2} ?\d{3} ?[A-Z]{2}$/,
  P: /^\w{2} \w{2} \w{2}$/,
  S: /^[A-Z]{3} ?\d{2}\w$/,
};

function getFormats(region: string): CountryFormats {
  return FORMATS_BY_COUNTRY[region.replace(/-.*/, "")] ?? { distinctive: [] };
}

export function hasKnownFormats(region: string): boolean {
  return getFormats(region).distinctive.length > 0;
}

/** Returns 0 for the region's most common format, and Infinity for no distinctive one. */
function getFormatRank(plate: string, region: string): number {
  const index = getFormats(region).distinctive.findIndex((format) => format.test(plate));
  return index === -1 ? Infinity : index;
}

export function hasDistinctiveFormat(plate: string, region: string): boolean {
  return getFormatRank(plate, region) < Infinity;
}

export function hasRegionalFormat(plate: string, region: string): boolean {
  return hasDistinctiveFormat(plate, region) || Boolean(getFormats(region).ambiguous?.test(plate));
}

function replaceOneCharacter(plate: string): string[] {
  return plate
    .split("")
    .flatMap((character, index) =>
      Array.from(
        MISREADINGS[character] ?? "",
        (replacement) => plate.slice(0, index) + replacement + plate.slice(index + 1),
      ),
    );
}

/** Returns the plates of a more common format that one misread character gives, or else two. */
export function listCorrections(plate: string, region: string): string[] {
  const rank = getFormatRank(plate, region);
  if (rank === 0 || !/\d/.test(plate)) return [];

  const isMoreCommon = (variant: string): boolean => getFormatRank(variant, region) < rank;
  const singleEdits = replaceOneCharacter(plate);
  const variants = singleEdits.some(isMoreCommon)
    ? singleEdits
    : uniq(singleEdits.flatMap(replaceOneCharacter));
  const corrections = variants
    .filter(isMoreCommon)
    .map((variant) => ({ variant, rank: getFormatRank(variant, region) }));
  return sortBy(corrections, ["rank"]).map(({ variant }) => variant);
}

/** Splits a possible country band from the upper-case `words` of a plate. Null if there is none. */
export function removeCountryBand([firstWord = "", ...words]: string[]): {
  words: string[];
  isCertain: boolean;
} | null {
  if (LONG_COUNTRY_BAND.test(firstWord)) return { words, isCertain: true };
  const format = FORMATS_BY_BAND_LETTER[firstWord];
  return format ? { words, isCertain: format.test(words.join(" ")) } : null;
}
