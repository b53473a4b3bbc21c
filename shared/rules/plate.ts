import { escapeRegExp } from "es-toolkit";

/**
 * The characters that a reader, a typist or the recogniser takes for each key. In order, they are
 * Latin letters, accented letters, and Greek and Cyrillic look-alikes.
 */
const CONFUSIONS: Record<string, string> = {
  0: "OQÒÓÔÕÖØŐ\u039F\u041E",
  1: "ILÌÍÎÏĪİŁ\u0399\u0406",
  2: "ZŹŻŽ\u0396",
  3: "\u0417",
  5: "SŚŞŠȘ\u0405",
  8: "B\u0392\u0412",
  A: "ÀÁÂÃÄÅĀĂĄ\u0391\u0410",
  C: "ÇĆČ\u0421",
  D: "ÐĎĐ",
  E: "ÈÉÊËĒĖĘĚ\u0395\u0415",
  G: "Ğ",
  H: "\u0397\u041D",
  J: "\u0408",
  K: "\u039A\u041A",
  M: "\u039C\u041C",
  N: "ÑŃŇ\u039D",
  P: "\u03A1\u0420",
  R: "Ř",
  T: "ŤȚ\u03A4\u0422",
  U: "ÙÚÛÜŪŮŰ",
  X: "\u03A7\u0425",
  Y: "Ý\u03A5\u0423",
};

/** The database stores folded plates and phones shard by them, so a change needs both migrations. */
export const PLATE_FOLDS = new Map(
  Object.entries(CONFUSIONS).flatMap(([foldedCharacter, characters]) =>
    Array.from(characters, (character) => [character, foldedCharacter] as const),
  ),
);
const FOLDABLE_CHARACTER = new RegExp(`[${Object.values(CONFUSIONS).join("")}]`, "g");

/** Converts a typed plate to its stored form: `gö-ab 12` becomes `GÖAB12`. */
export function normalisePlate(plate: string): string {
  return plate
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s.·&\p{Dash_Punctuation}]/gu, "")
    .normalize("NFC"); // Removing a separator can join two characters that compose into one.
}

/** Whether `normalisedPlate` has 2 to 10 digits or letters, of any alphabet. */
export function isValidPlate(normalisedPlate: string): boolean {
  return /^[\p{Letter}\p{Number}]{2,10}$/u.test(normalisedPlate);
}

/** Gives confusable plates one key: `AO12XYZ` and `A012XYZ`, or `GÖAB12` and `GOAB12`. */
export function foldPlate(normalisedPlate: string): string {
  return normalisedPlate.replace(
    FOLDABLE_CHARACTER,
    (character) => PLATE_FOLDS.get(character) ?? character,
  );
}

/**
 * Returns a regular expression, for JavaScript and PostgreSQL, that finds `searchText` or text that
 * is confusable with it in a normalised plate.
 */
export function buildPlatePattern(searchText: string): string {
  return Array.from(foldPlate(normalisePlate(searchText)), (character) => {
    const confusions = CONFUSIONS[character];
    return confusions ? `[${character}${confusions}]` : escapeRegExp(character);
  }).join("");
}

/** Replaces each Greek or Cyrillic letter that looks like a Latin one, as on a European plate. */
export function toLatinLookAlikes(plate: string): string {
  return plate.replace(/[\u0370-\u04FF]/g, (letter) => {
    const key = PLATE_FOLDS.get(letter) ?? letter;
    return CONFUSIONS[key]?.match(/[A-Z]/)?.[0] ?? key;
  });
}
