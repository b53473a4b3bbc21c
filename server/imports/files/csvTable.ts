import { isUtf8 } from "node:buffer";
import { pipeline } from "node:stream/promises";

import { CsvError, type Info, parse } from "csv-parse";

import { formatCount } from "@shared/format/text";
import { MAX_IMPORT_ROW_COUNT } from "@shared/schemas/console/imports";

import { CSV_OPTIONS, type CsvHeader, findCsvHeader } from "./csvHeader";
import { countCsvRows } from "./csvRowCount";
import { readChunks } from "./readChunks";
import {
  cleanText,
  createFileError,
  createRowLimitError,
  RowList,
  type SourceTable,
  SPREADSHEET_COLUMN_COUNT,
  SPREADSHEET_TERMS,
} from "./sourceTable";
import { createFieldError } from "../../http/HttpError";

const MAX_ROW_CHARACTERS = 16 * 1024;

/** A spreadsheet can save blank cells as far as its last row. */
const SPREADSHEET_ROW_COUNT = 1_048_576;

/** An unquoted delimiter in a value, as in 1,250.50, would move every later cell. */
function findWidthError(cells: string[], header: CsvHeader): string | undefined {
  const namedColumnCount = header.cells.findLastIndex(Boolean) + 1;
  if (cells.length >= namedColumnCount && cells.length <= header.cells.length) return undefined;
  return (
    `It has ${formatCount(cells.length, "column")}, but the header has ${header.cells.length}. ` +
    "Complete or remove the row, and put quotes around any value that contains the separator"
  );
}

/**
 * The parser is given neither title rows nor empty lines: it is many times slower for each record
 * whose width differs from that of its first.
 */
async function readRows(content: Buffer, header: CsvHeader): Promise<RowList> {
  const rows = new RowList();
  let rowNumber = header.rowIndex;

  function collectRow(cells: string[], info: Info): undefined {
    const recordCount = info.records;
    rowNumber = header.rowIndex + recordCount + info.empty_lines;
    if (rowNumber > SPREADSHEET_ROW_COUNT) throw createRowLimitError();
    if (recordCount > 1 && cells.some(Boolean)) {
      rows.addRow({ rowNumber, cells, layoutError: findWidthError(cells, header) });
    }
  }

  const parser = parse({
    ...CSV_OPTIONS,
    delimiter: header.delimiter,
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
    throw createFileError(
      "The file is not UTF-8 text. In your spreadsheet, choose Save As, then Excel Workbook or CSV UTF-8",
    );
  }
  const header = findCsvHeader(file, knownColumnNames);
  if (!header) throw createFileError("The file is empty, or has no header row");

  const content = file.subarray(header.byteOffset);
  const dataRowCount = (await countCsvRows(content, header.delimiter)) - 1;
  if (dataRowCount > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  const rows = await readRows(content, header);
  return { terms: SPREADSHEET_TERMS, columns: header.cells.map(cleanText), rows };
}
