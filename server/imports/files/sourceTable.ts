import { constants, deflateSync, inflateSync } from "node:zlib";

import { range } from "es-toolkit";

import { formatCount } from "@shared/format/text";
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from "@shared/schemas/console/imports";

import { createFieldError, type HttpError } from "../../http/HttpError";

/** A spreadsheet can save blank cells as far as its last column. */
export const SPREADSHEET_COLUMN_COUNT = 16_384;
export const SPREADSHEET_TERMS = { row: "Row", column: "column" };

/** A workbook's cells can all refer to one long string, so its own size does not limit theirs. */
const MAX_SERIALIZED_LENGTH = 3 * MAX_IMPORT_BYTES;
const ROWS_PER_BLOCK = 1000;

export interface SourceRow {
  /** As a spreadsheet numbers it, or the position of the feature, from 1. */
  rowNumber: number;
  cells: string[];
  /** Unchecked GeoJSON, as text. */
  geometryText?: string;
  /** Why the cells cannot be assigned to their columns. */
  layoutError?: string;
}

/** The content of an uploaded file, before its columns are mapped to fields. */
export interface SourceTable {
  /** The words with which a message names a position in this kind of file. */
  terms: { row: string; column: string };
  columns: string[];
  rows: RowList;
  sheetNames?: string[];
  /** The coordinate reference system that a GeoJSON file declares. */
  crsName?: string;
  hasLines?: boolean;
}

export function createFileError(message: string): HttpError {
  return createFieldError({ file: message });
}

export function createRowLimitError(): HttpError {
  return createFileError(
    `The file has more than ${formatCount(MAX_IMPORT_ROW_COUNT, "row")}. Split it into smaller files`,
  );
}

/**
 * Applies the limits that every format shares. It holds the rows as compressed blocks of JSON lines,
 * because a string for each cell would take most of the process's memory.
 */
export class RowList {
  private readonly fullBlocks: Buffer[] = [];
  private readonly lastLines: string[] = [];
  /** Rows are read in order, so each block is decompressed once. */
  private openBlock?: { block: Buffer; lines: string[] };
  private serializedLength = 0;

  get length(): number {
    return this.fullBlocks.length * ROWS_PER_BLOCK + this.lastLines.length;
  }

  addRow(row: SourceRow): void {
    if (this.length === MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
    const serializedRow = JSON.stringify(row);
    this.serializedLength += serializedRow.length;
    if (this.serializedLength > MAX_SERIALIZED_LENGTH) {
      throw createFileError("The file holds too much text. Remove unused columns, or split it");
    }
    if (this.lastLines.push(serializedRow) < ROWS_PER_BLOCK) return;
    const text = this.lastLines.splice(0).join("\n");
    this.fullBlocks.push(deflateSync(text, { level: constants.Z_BEST_SPEED }));
  }

  getRow(index: number): SourceRow {
    const serializedRow = this.readLines(Math.floor(index / ROWS_PER_BLOCK))[
      index % ROWS_PER_BLOCK
    ];
    if (!serializedRow) throw new RangeError(`index ${index} is not below ${this.length}`);
    return JSON.parse(serializedRow) as SourceRow;
  }

  listFirstRows(maxCount: number): SourceRow[] {
    return range(Math.min(maxCount, this.length)).map((index) => this.getRow(index));
  }

  private readLines(blockIndex: number): string[] {
    const block = this.fullBlocks[blockIndex];
    if (!block) return blockIndex === this.fullBlocks.length ? this.lastLines : [];
    if (this.openBlock?.block !== block) {
      this.openBlock = { block, lines: String(inflateSync(block)).split("\n") };
    }
    return this.openBlock.lines;
  }

  *[Symbol.iterator](): Generator<SourceRow> {
    for (let index = 0; index < this.length; index += 1) yield this.getRow(index);
  }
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
    .replace(/#$/, "number")
    .replace(/\([^()]*\)|[^\p{Letter}\p{Number}]/gu, "");
}
