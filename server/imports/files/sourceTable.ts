export interface SourceRow {
  /** As a spreadsheet numbers it, or the position of the GeoJSON feature, from 1. */
  rowNumber: number;
  cells: string[];
  geometry?: unknown;
}

/** The content of an uploaded file, before its columns are mapped to fields. */
export interface SourceTable {
  /** The words with which a message names a position in this kind of file. */
  terms: { row: string; column: string };
  columns: string[];
  rows: SourceRow[];
}

/** Composes accents, and replaces line breaks, tabs and no-break spaces with one space. */
export function cleanText(text: string): string {
  return text.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** `Valid_From`, `valid from` and `Valid from (local)` all become `validfrom`. */
export function normaliseColumnName(name: string): string {
  return name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\([^()]*\)|[^\p{Letter}\p{Number}]/gu, "");
}
