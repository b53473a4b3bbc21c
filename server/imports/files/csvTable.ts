import { isUtf8 } from "node:buffer";
import { pipeline } from "node:stream/promises";

import { CsvError, type Info, parse } from "csv-parse";

import { formatCount } from "@shared/format/text";
import { MAX_IMPORT_ROW_COUNT } from "@shared/schemas/console/imports";

import { CSV_OPTIONS, type CsvLayout, findCsvLayout } from "./csvLayout";
import { countCsvRows } from "./csvRowCount";
import { readChunks } from "./readChunks";
import { cleanText, type SourceRow, type SourceTable } from "./sourceTable";
import { createFieldError, type HttpError } from "../../http/HttpError";

const MAX_ROW_CHARACTERS = 16 * 1024;

/** A spreadsheet can save blank cells as far as its last row and column. */
const SPREADSHEET_ROW_COUNT = 1_048_576;
const SPREADSHEET_COLUMN_COUNT = 16_384;

function createRowLimitError(): HttpError {
  return createFieldError({
    file: `The file has more than ${formatCount(MAX_IMPORT_ROW_COUNT, "row")}. Split it into smaller files`,
  });
}

/** An unquoted delimiter in a value, as in 1,250.50, would move every later cell. */
function requireHeaderWidth({ rowNumber, cells }: SourceRow, { header }: CsvLayout): void {
  const namedColumnCount = header.findLastIndex(Boolean) + 1;
  if (cells.length >= namedColumnCount && cells.length <= header.length) return;
  throw createFieldError({
    [`Row ${rowNumber}`]:
      `It has ${formatCount(cells.length, "column")}, but the header has ${header.length}. ` +
      "Complete or remove the row, and put quotes around any value that contains the separator",
  });
}

/**
 * The parser is given neither title rows nor empty lines: it is many times slower for each record
 * whose width differs from that of its first.
 */
async function readRows(content: Buffer, layout: CsvLayout): Promise<SourceRow[]> {
  const rows: SourceRow[] = [];
  let rowNumber = layout.headerIndex;

  function collectRow(cells: string[], info: Info): undefined {
    const recordCount = info.records;
    rowNumber = layout.headerIndex + recordCount + info.empty_lines;
    if (recordCount > 1 && cells.some(Boolean)) {
      const row = { rowNumber, cells };
      requireHeaderWidth(row, layout);
      rows.push(row);
    }
    // An unpaired quote makes countCsvRows count too few.
    if (rows.length > MAX_IMPORT_ROW_COUNT || rowNumber > SPREADSHEET_ROW_COUNT) {
      throw createRowLimitError();
    }
  }

  const parser = parse({
    ...CSV_OPTIONS,
    delimiter: layout.delimiter,
    skip_empty_lines: true,
    ignore_last_delimiters: SPREADSHEET_COLUMN_COUNT,
    max_record_size: MAX_ROW_CHARACTERS,
    on_record: collectRow,
  });
  try {
    await pipeline(readChunks(content), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createFieldError({
      [`Row ${rowNumber + 1}`]: `It is not valid CSV. Check its quotes (${error.message})`,
    });
  }
  return rows;
}

export async function readCsvTable(file: Buffer, knownColumnNames: string[]): Promise<SourceTable> {
  if (!isUtf8(file)) {
    throw createFieldError({
      file: "The file is not UTF-8 text. In your spreadsheet, choose Save As, then CSV UTF-8",
    });
  }
  const layout = findCsvLayout(file, knownColumnNames);
  if (!layout) throw createFieldError({ file: "The file is empty, or has no header row" });

  const content = file.subarray(layout.headerByteOffset);
  const dataRowCount = (await countCsvRows(content, layout.delimiter)) - 1;
  if (dataRowCount > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  const rows = await readRows(content, layout);
  if (rows.length === 0) throw createFieldError({ file: "The file has no rows below its header" });
  return { terms: { row: "Row", column: "column" }, columns: layout.header.map(cleanText), rows };
}
