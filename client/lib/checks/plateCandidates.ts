import { orderBy, uniq } from "es-toolkit";

import type { RecognisedLine } from "@/services/camera";
import {
  CONFUSABLE_DIGITS,
  CONFUSABLE_LETTERS,
  foldPlate,
  isValidPlate,
  normalisePlate,
} from "@shared/rules/plate";

const MAX_CANDIDATE_COUNT = 3;

const WEB_ADDRESS = /www|https?:|@|\.(com|net|org|co\.[a-z]{2})\b|[a-z0-9]{4}\.[a-z]{2}$/i;
const PHONE_NUMBER = /(\d[\s().-]*){9}|\b(tel|phone|call)\b/i;
const COUNTRY_BAND = /^(GB|UK|ENG|SCO|CYM|IRL|EU|NL|PL|CZ|DK|RO|LT|[ABDEFIPS])\s+/i;
const SYMBOLS = /[^\p{Letter}\p{Number}]/gu;

const BRITISH_REGIONS = ["GB", "UK"];
const BRITISH_FORMAT = /^[A-Z]{2}\d{2}[A-Z]{3}$/;
const TYPICAL_LENGTH = /^.{5,8}$/u;

/** Two parts of one plate have similar heights, and a gap of less than one character's height. */
const MIN_PART_HEIGHT_RATIO = 0.7;

const SCORES = {
  lettersAndDigits: 4,
  digitsOnly: 2,
  tallestText: 3,
  regionalFormat: 2,
  typicalLength: 1.5,
  countryBandRemoved: 0.5,
};

/** A candidate this far below the best one is other text on the vehicle, and is not offered. */
const MAX_SCORE_DIFFERENCE = 3;

interface Candidate {
  plate: string;
  height: number;
  hadCountryBand: boolean;
}

/** Whether `second` is the lower or the right-hand part of a plate that starts with `first`. */
function isContinuation(
  { boundingBox: first }: RecognisedLine,
  { boundingBox: second }: RecognisedLine,
): boolean {
  const height = Math.max(first.height, second.height);
  if (Math.min(first.height, second.height) < height * MIN_PART_HEIGHT_RATIO) return false;

  const isSameRow = Math.abs(second.y - first.y) < height / 2;
  if (isSameRow) return second.x > first.x && second.x - (first.x + first.width) < height;

  const isSameColumn = second.x < first.x + first.width && first.x < second.x + second.width;
  return isSameColumn && second.y > first.y && second.y - (first.y + first.height) < height;
}

function joinAdjacentLines(lines: RecognisedLine[]): RecognisedLine[] {
  return lines.flatMap((first) =>
    lines
      .filter((second) => isContinuation(first, second))
      .map((second) => ({ ...first, text: `${first.text} ${second.text}` })),
  );
}

function replaceDigitsWithLetters(text: string): string {
  return text.replace(
    /\d/g,
    (digit) => CONFUSABLE_LETTERS[CONFUSABLE_DIGITS.indexOf(digit)] ?? digit,
  );
}

function hasRegionalFormat(plate: string, region: string): boolean {
  return BRITISH_REGIONS.includes(region) && BRITISH_FORMAT.test(plate);
}

/** Returns `text` as a plate, and its correction if the region's format shows a misread character. */
function listReadings(text: string, region: string): string[] {
  const plate = normalisePlate(text).replace(SYMBOLS, "");
  const correctedPlate =
    replaceDigitsWithLetters(plate.slice(0, 2)) +
    foldPlate(plate.slice(2, 4)) +
    replaceDigitsWithLetters(plate.slice(4));
  const isCorrectable = /\d/.test(plate) && hasRegionalFormat(correctedPlate, region);
  return (isCorrectable ? [correctedPlate, plate] : [plate]).filter(isValidPlate);
}

function listCandidates({ text, boundingBox }: RecognisedLine, region: string): Candidate[] {
  return uniq([text, text.replace(COUNTRY_BAND, "")]).flatMap((variant) =>
    listReadings(variant, region).map((plate) => ({
      plate,
      height: boundingBox.height,
      hadCountryBand: variant !== text,
    })),
  );
}

function scoreCandidate(candidate: Candidate, maxHeight: number, region: string): number {
  const { plate, height, hadCountryBand } = candidate;
  let score = SCORES.tallestText * (height / maxHeight);
  if (/\d/.test(plate)) score += /\D/.test(plate) ? SCORES.lettersAndDigits : SCORES.digitsOnly;
  if (TYPICAL_LENGTH.test(plate)) score += SCORES.typicalLength;
  if (hasRegionalFormat(plate, region)) score += SCORES.regionalFormat;
  if (hadCountryBand) score += SCORES.countryBandRemoved;
  return score;
}

/** Returns the normalised plates that the `lines` of one picture may show, most likely first. */
export function rankPlateCandidates(lines: RecognisedLine[], region: string): string[] {
  const plateLines = lines.filter(
    ({ text }) => !WEB_ADDRESS.test(text) && !PHONE_NUMBER.test(text),
  );
  const candidates = [...plateLines, ...joinAdjacentLines(plateLines)].flatMap((line) =>
    listCandidates(line, region),
  );
  const maxHeight = Math.max(1, ...candidates.map(({ height }) => height));
  const scoredPlates = candidates.map((candidate) => ({
    plate: candidate.plate,
    score: scoreCandidate(candidate, maxHeight, region),
  }));
  const minScore = Math.max(...scoredPlates.map(({ score }) => score)) - MAX_SCORE_DIFFERENCE;

  const rankedPlates = orderBy(scoredPlates, ["score"], ["desc"])
    .filter(({ score }) => score >= minScore)
    .map(({ plate }) => plate);
  return uniq(rankedPlates).slice(0, MAX_CANDIDATE_COUNT);
}
