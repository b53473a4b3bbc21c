import { intersection, orderBy, uniq } from "es-toolkit";

import type { RecognisedLine } from "@/services/camera";
import { isValidPlate, normalisePlate } from "@shared/rules/plate";

import { type LineGroup, listLineGroups } from "./lineGroups";
import {
  hasDistinctiveFormat,
  hasKnownFormats,
  hasRegionalFormat,
  listCorrections,
  removeCountryBand,
} from "./plateFormats";

const MAX_CANDIDATE_COUNT = 3;
/** Bounds the combinations of lines in a picture of a tariff board. */
const MAX_LINE_COUNT = 10;

const WEB_ADDRESS = /www|https?:|@|\.(com|net|org|co\.[a-z]{2})\b|[a-z0-9]{4}\.[a-z]{2}$/i;
const PHONE_NUMBER = /(\d[\s().-]*){9}|\b(tel|phone|call)\b/i;
/** A word in lower case, a time, a price or an engine size. */
const PROSE = /[a-z]{2}|\d[:,]\d|\b\d\.\d/;
const WORD = /[\p{Letter}\p{Mark}\p{Number}]+/gu;
const TYPICAL_LENGTH = /^.{5,8}$/u;
const ANY_PLATE = /^(?=.*\d.*\d).{5,}$/u;
const FOREIGN_PLATE = /^(?=.*\d.*\d)(?=.*\D).{6,}$/u;

const SCORES = {
  lettersAndDigits: 4,
  digitsOnly: 2,
  tallestText: 3,
  distinctiveFormat: 2,
  typicalLength: 1.5,
  joinedLine: 0.5,
  countryBand: 0.5,
  correction: -0.25,
};

/** A candidate this far below the best one is other text on the vehicle, and is not offered. */
const MAX_SCORE_DIFFERENCE = 3;
/** A plate with smaller characters than this, relative to the tallest, is in the background. */
const MIN_NEAREST_HEIGHT_RATIO = 0.75;

interface Reading {
  plate: string;
  score: number;
}

interface Candidate extends Reading {
  group: LineGroup;
  characterHeight: number;
}

function scorePlate(plate: string, region: string): number {
  let score = 0;
  if (/\d/.test(plate)) score += /\D/.test(plate) ? SCORES.lettersAndDigits : SCORES.digitsOnly;
  if (TYPICAL_LENGTH.test(plate)) score += SCORES.typicalLength;
  if (hasDistinctiveFormat(plate, region)) score += SCORES.distinctiveFormat;
  return score;
}

/** Returns `words` as a plate, with its corrections. None outranks a plate of a regional format. */
function readWords(words: string[], region: string, baseScore: number): Reading[] {
  const plate = normalisePlate(words.join(""));
  if (!isValidPlate(plate)) return [];

  const score = baseScore + scorePlate(plate, region);
  const formatGain = hasRegionalFormat(plate, region) ? 0 : SCORES.distinctiveFormat;
  const corrections = listCorrections(plate, region).map((correction) => ({
    plate: correction,
    score: score + formatGain + SCORES.correction,
  }));
  return [{ plate, score }, ...corrections];
}

function listReadings(text: string, region: string): Reading[] {
  const words = text.toUpperCase().match(WORD) ?? [];
  const readings = readWords(words, region, 0);
  const remainder = removeCountryBand(words);
  if (!remainder) return readings;
  const bandScore = remainder.isCertain ? SCORES.countryBand : -SCORES.countryBand;
  return [...readings, ...readWords(remainder.words, region, bandScore)];
}

/** Returns every reading of `lines`, best first. */
function listCandidates(lines: RecognisedLine[], region: string): Candidate[] {
  const getHeight = ({ boundingBox }: RecognisedLine): number => boundingBox.height;
  const plateLines = orderBy(lines, [getHeight], ["desc"])
    .filter(({ text }) => !WEB_ADDRESS.test(text) && !PHONE_NUMBER.test(text))
    .slice(0, MAX_LINE_COUNT);
  const candidates = listLineGroups(plateLines).flatMap((group) => {
    const characterHeight = Math.max(...group.lines.map(getHeight));
    return listReadings(group.text, region).map((reading) => ({
      ...reading,
      group,
      characterHeight,
    }));
  });

  const maxHeight = Math.max(1, ...candidates.map(({ characterHeight }) => characterHeight));
  const scoredCandidates = candidates.map((candidate) => {
    const heightScore = SCORES.tallestText * (candidate.characterHeight / maxHeight);
    const joinScore = SCORES.joinedLine * (candidate.group.lines.length - 1);
    return { ...candidate, score: candidate.score + heightScore + joinScore };
  });
  return orderBy(scoredCandidates, ["score"], ["desc"]);
}

/** Returns the normalised plates that the `lines` of one picture may show, most likely first. */
export function rankPlateCandidates(lines: RecognisedLine[], region: string): string[] {
  const candidates = listCandidates(lines, region);
  const minScore = (candidates[0]?.score ?? 0) - MAX_SCORE_DIFFERENCE;
  const plates = candidates.filter(({ score }) => score >= minScore).map(({ plate }) => plate);
  return uniq(plates).slice(0, MAX_CANDIDATE_COUNT);
}

function isUnmistakablePlate({ plate, group }: Candidate, region: string): boolean {
  if (PROSE.test(group.text)) return false;
  if (!hasKnownFormats(region)) return ANY_PLATE.test(plate);
  return hasDistinctiveFormat(plate, region) || FOREIGN_PLATE.test(plate);
}

/**
 * Returns the best reading of each plate in the foreground of a picture. It omits text that could
 * be a badge or a sign, and so also some personalised plates.
 */
export function findNearestPlates(lines: RecognisedLine[], region: string): string[] {
  const bestReadings: Candidate[] = [];
  for (const candidate of listCandidates(lines, region)) {
    const sharesLine = ({ group }: Candidate): boolean =>
      intersection(group.lines, candidate.group.lines).length > 0;
    if (!bestReadings.some(sharesLine)) bestReadings.push(candidate);
  }

  const plates = bestReadings.filter((candidate) => isUnmistakablePlate(candidate, region));
  const maxHeight = Math.max(...plates.map(({ characterHeight }) => characterHeight));
  return plates
    .filter(({ characterHeight }) => characterHeight >= maxHeight * MIN_NEAREST_HEIGHT_RATIO)
    .map(({ plate }) => plate);
}
