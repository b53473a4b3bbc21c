import anyAscii from "any-ascii";
import { sumBy } from "es-toolkit";

/** Font 0 draws a box for any other character. */
const UNPRINTABLE_CHARACTERS = /[^\s -~¡-ÿ€]+/gu;

/** Upper bounds for the widths of font 0's glyphs, as fractions of the font size. */
const GLYPH_WIDTHS = [
  { width: 0.3, glyphs: " '/:;Ifijlt" },
  { width: 0.34, glyphs: "!(),.[]`r·" },
  { width: 0.45, glyphs: "Jcksvxyz" },
  { width: 0.51, glyphs: '"#$*0123456789?EFLTZ^_abdeghnopqu{|}£€' },
  { width: 0.62, glyphs: "ABCDGHKNOPQRSUVXY" },
  { width: 0.84, glyphs: "&MWmw" },
  { width: 0.91, glyphs: "%+-=@" },
  { width: 1, glyphs: "<>~" },
];
const MAX_GLYPH_WIDTH = 1.12;

function getGlyphWidth(glyph: string): number {
  return GLYPH_WIDTHS.find(({ glyphs }) => glyphs.includes(glyph))?.width ?? MAX_GLYPH_WIDTH;
}

/** Transliterates the characters that the printer lacks: `Łódź` becomes `Lódz`, and `₹` becomes `Rs`. */
function toPrintableText(text: string): string {
  return text
    .normalize("NFC")
    .replace(UNPRINTABLE_CHARACTERS, (characters) => anyAscii(characters));
}

/** Returns a width in dots that `text` does not exceed. */
export function measureText(text: string, fontSize: number): number {
  return Math.ceil(sumBy(Array.from(toPrintableText(text)), getGlyphWidth) * fontSize);
}

/** Joins consecutive `parts` with `separator` for as long as `isFitting` accepts the result. */
function fillLines(
  parts: string[],
  separator: string,
  isFitting: (line: string) => boolean,
): string[] {
  const lines: string[] = [];
  for (const part of parts) {
    const lastLine = lines.pop();
    if (lastLine === undefined) lines.push(part);
    else if (isFitting(lastLine + separator + part)) lines.push(lastLine + separator + part);
    else lines.push(lastLine, part);
  }
  return lines;
}

/** Splits a `word` that does not fit after a slash, or failing that between characters. */
function splitWord(word: string, isFitting: (line: string) => boolean): string[] {
  const segments = word.match(/[^/]*\/|[^/]+/g) ?? [];
  const parts = segments.flatMap((segment) => (isFitting(segment) ? segment : Array.from(segment)));
  return fillLines(parts, "", isFitting);
}

/**
 * Splits `text` into lines of at most `maxWidth` dots. The printer's own wrapping overprints excess
 * lines, and adds a hyphen to a long word, which would corrupt a URL.
 */
export function wrapText(text: string, fontSize: number, maxWidth: number): string[] {
  const isFitting = (line: string): boolean => measureText(line, fontSize) <= maxWidth;
  return toPrintableText(text)
    .split("\n")
    .flatMap((paragraph) => {
      const words = paragraph.split(/\s+/).flatMap((word) => splitWord(word, isFitting));
      return words.length === 0 ? [""] : fillLines(words, " ", isFitting);
    });
}
