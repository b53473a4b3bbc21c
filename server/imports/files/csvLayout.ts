import { type Options, parse } from "csv-parse/sync";
import { orderBy } from "es-toolkit";

import { normaliseColumnName } from "./sourceTable";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_BYTES = 16 * 1024;
const SAMPLE_ROW_COUNT = 50;

export const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
} satisfies Options;

export interface CsvLayout {
  delimiter: string;
  /** The number of title rows and blank rows above the header. */
  headerIndex: number;
  headerByteOffset: number;
  header: string[];
}

interface Candidate extends CsvLayout {
  knownNameCount: number;
  hasSeveralKnownNames: boolean;
  /** The number of rows with as many cells as this one, or 0 for a single cell. */
  sameWidthRowCount: number;
  filledCellCount: number;
}

function listCandidates(sample: Buffer, delimiter: string, knownNames: Set<string>): Candidate[] {
  const rowEndOffsets: number[] = [];
  const rows = parse(sample, {
    ...CSV_OPTIONS,
    delimiter,
    to: SAMPLE_ROW_COUNT,
    // A wrong delimiter, or the end of the sample, can leave a quote open.
    skip_records_with_error: true,
    on_record: (cells, { bytes }) => {
      rowEndOffsets.push(bytes);
      return cells;
    },
  });
  return rows.map((header, headerIndex) => {
    const knownCells = header.filter((cell) => knownNames.has(normaliseColumnName(cell)));
    const sameWidthRows = rows.filter(({ length }) => length > 1 && length === header.length);
    return {
      delimiter,
      headerIndex,
      headerByteOffset: rowEndOffsets[headerIndex - 1] ?? 0,
      header,
      knownNameCount: knownCells.length,
      hasSeveralKnownNames: knownCells.length > 1,
      sameWidthRowCount: sameWidthRows.length,
      filledCellCount: header.filter(Boolean).length,
    };
  });
}

/**
 * Finds the delimiter and the header row: a row with several of `knownColumnNames`, or else the
 * first full row of the table. Returns undefined when the file has no text.
 */
export function findCsvLayout(file: Buffer, knownColumnNames: string[]): CsvLayout | undefined {
  const sample = file.subarray(0, SAMPLE_BYTES);
  const knownNames = new Set(knownColumnNames.map(normaliseColumnName).filter(Boolean));
  const candidates = DELIMITERS.flatMap((delimiter) =>
    listCandidates(sample, delimiter, knownNames),
  );
  return orderBy(
    candidates.filter(({ filledCellCount }) => filledCellCount > 0),
    ["hasSeveralKnownNames", "sameWidthRowCount", "filledCellCount", "knownNameCount"],
    ["desc"],
  )[0];
}
