import { type Options, parse } from "csv-parse/sync";

import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from "./headerRow";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_BYTES = 16 * 1024;

export const CSV_OPTIONS = {
  bom: true,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
} satisfies Options;

export interface CsvHeader {
  delimiter: string;
  /** The number of title rows and blank rows above the header. */
  rowIndex: number;
  byteOffset: number;
  cells: string[];
}

function listCandidates(sample: Buffer, delimiter: string): CsvHeader[] {
  const rowEndOffsets: number[] = [];
  const rows = parse(sample, {
    ...CSV_OPTIONS,
    delimiter,
    to: HEADER_SEARCH_ROW_COUNT,
    // A wrong delimiter, or the end of the sample, can leave a quote open.
    skip_records_with_error: true,
    on_record: (cells, { bytes }) => {
      rowEndOffsets.push(bytes);
      return cells;
    },
  });
  return rows.map((cells, rowIndex) => ({
    delimiter,
    rowIndex,
    byteOffset: rowEndOffsets[rowIndex - 1] ?? 0,
    cells,
  }));
}

/** Finds the delimiter and the header row. Returns undefined when the file has no text. */
export function findCsvHeader(file: Buffer, knownColumnNames: string[]): CsvHeader | undefined {
  const sample = file.subarray(0, SAMPLE_BYTES);
  const samples = DELIMITERS.map((delimiter) => listCandidates(sample, delimiter));
  return findHeaderRow(samples, knownColumnNames);
}
