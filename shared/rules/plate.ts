/** Each character of `CONFUSABLE_LETTERS` is often mistaken for the digit at the same index. */
export const CONFUSABLE_LETTERS = "OILBSZ";
export const CONFUSABLE_DIGITS = "011852";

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

/** Replaces confusable letters with digits, so that `AO12XYZ` and `A012XYZ` give one key. */
export function foldPlate(normalisedPlate: string): string {
  return Array.from(
    normalisedPlate,
    (character) => CONFUSABLE_DIGITS[CONFUSABLE_LETTERS.indexOf(character)] ?? character,
  ).join("");
}
