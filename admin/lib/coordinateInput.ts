import { type Coordinates, coordinatesSchema } from "@shared/schemas/common";

const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;

/** Latitude and longitude in a link. A marker's position precedes the centre of the viewport. */
const LINK_PATTERNS = [
  `.*!3d${DECIMAL}!4d${DECIMAL}`, // Google Maps; the last marker is the selected one
  `mlat=${DECIMAL}&mlon=${DECIMAL}`, // OpenStreetMap
  `[?&](?:q|query|ll|coordinate)=${DECIMAL},\\+?${DECIMAL}`, // Google Maps and Apple Maps
  `(?:/search/|/place/|^geo:)${DECIMAL},\\+?${DECIMAL}`, // Google Maps and RFC 5870
  `/@${DECIMAL},${DECIMAL}`, // Google Maps
  `#map=[\\d.]+/${DECIMAL}/${DECIMAL}`, // OpenStreetMap
  `[?&]cp=${DECIMAL}~${DECIMAL}`, // Bing Maps
].map((pattern) => new RegExp(pattern));

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = `${NUMBER}(?:°(?: ?${NUMBER}'(?: ?${NUMBER}")?)?)?`;
const SEPARATOR = "(?: ?[,;/] ?| )";

/** Two angles with signs, with hemispheres after them, or with hemispheres before them. */
const PAIR_PATTERNS = [`[-+]?${ANGLE}`, `${ANGLE} ?[NSEW]`, `[NSEW] ?${ANGLE}`].map(
  (angle) => new RegExp(`^\\(?(${angle})${SEPARATOR}(${angle})\\)?$`),
);

function normaliseSymbols(text: string): string {
  return text
    .replace(/[−–]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, " ")
    .toUpperCase();
}

function findAngles(text: string, patterns: RegExp[]): string[] {
  const matches = patterns.map((pattern) => pattern.exec(text));
  return matches.find((match) => match !== null)?.slice(1) ?? [];
}

function parseAngle(text: string): number {
  const parts = text.replaceAll(",", ".").match(/[\d.]+/g) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (/[-SW]/.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/**
 * Reads a position as map sites copy it: decimal degrees, degrees with minutes and seconds, or a
 * link. Latitude comes first unless a hemisphere shows otherwise. Returns null for any other text.
 */
export function parseCoordinateInput(input: string): Coordinates | null {
  const text = input.trim();
  const [first, second] = /^(https?|geo):/.test(text)
    ? findAngles(text.replace(/%2C/gi, ",").replace(/%7E/gi, "~"), LINK_PATTERNS)
    : findAngles(normaliseSymbols(text), PAIR_PATTERNS);
  if (first === undefined || second === undefined) return null;

  const [lat, lng] = /[EW]/.test(first) ? [second, first] : [first, second];
  if (/[EW]/.test(lat) || /[NS]/.test(lng)) return null;
  const coordinates = { lat: parseAngle(lat), lng: parseAngle(lng) };
  // Two whole numbers, as in `51,5`, are more probably one angle with a decimal comma.
  if (Object.values(coordinates).every(Number.isInteger)) return null;
  return coordinatesSchema.safeParse(coordinates).data ?? null;
}
