import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from "./headerRow";
import { readXml } from "./readXml";
import {
  cleanText,
  createFileError,
  RowList,
  type SourceRow,
  type SourceTable,
  SPREADSHEET_COLUMN_COUNT,
  SPREADSHEET_TERMS,
} from "./sourceTable";
import { formatCell, type WorkbookCell } from "./workbookCells";
import { readWorkbook, type Workbook } from "./workbookParts";
import { DAMAGED_FILE_MESSAGE, type ZipArchive } from "./zipArchive";
import { createFieldError } from "../../http/HttpError";

const MAX_SHEET_MEGABYTES = 250;
const MAX_ROW_CHARACTERS = 64 * 1024;

/** `C7` has the index 2. */
function parseColumnIndex(cellReference: string): number {
  const letters = /^[A-Z]{1,3}(?=\d)/.exec(cellReference)?.[0] ?? "";
  let columnNumber = 0;
  for (const letter of letters) columnNumber = 26 * columnNumber + parseInt(letter, 36) - 9;
  return columnNumber - 1;
}

/** Streams the rows that have any text. A whole sheet in memory would take gigabytes. */
function readSheetRows(
  chunks: AsyncIterable<Buffer>,
  workbook: Workbook,
  handleRow: (row: SourceRow) => void,
): Promise<void> {
  let row: SourceRow = { rowNumber: 0, cells: [] };
  let rowLength = 0;
  let cell: WorkbookCell = { type: "n", styleIndex: 0, value: "", hasFormula: false };
  let columnIndex = -1;

  function addCell(text: string): void {
    if (text === "") return;
    if (columnIndex < row.cells.length || columnIndex >= SPREADSHEET_COLUMN_COUNT) {
      throw createFileError(DAMAGED_FILE_MESSAGE);
    }
    rowLength += text.length;
    if (rowLength > MAX_ROW_CHARACTERS) {
      throw createFieldError({ [`Row ${row.rowNumber}`]: "It holds too much text. Shorten it" });
    }
    while (row.cells.length < columnIndex) row.cells.push("");
    row.cells.push(text);
  }

  return readXml(chunks, {
    onOpen: (name, { r: reference, t: type = "n", s: styleIndex = "0" }) => {
      if (name === "row") {
        row = { rowNumber: Number(reference) || row.rowNumber + 1, cells: [] };
        rowLength = 0;
        columnIndex = -1;
      } else if (name === "c") {
        cell = { type, styleIndex: Number(styleIndex), value: "", hasFormula: false };
        columnIndex = reference ? parseColumnIndex(reference) : columnIndex + 1;
      }
    },
    onClose: (name, text, parentName) => {
      if (name === "v" || (name === "t" && parentName !== "rPh")) cell.value += text;
      else if (name === "f") cell.hasFormula = true;
      else if (name === "c") addCell(formatCell(cell, workbook).trim());
      else if (name === "row" && row.cells.length > 0) handleRow(row);
    },
  });
}

/** Reads the sheet named `sheetName`, or the first. Its table may have no rows. */
export async function readWorkbookTable(
  archive: ZipArchive,
  knownColumnNames: string[],
  sheetName: string | undefined,
): Promise<SourceTable> {
  const workbook = await readWorkbook(archive);
  const sheetNames = workbook.sheets.map(({ name }) => name);
  const sheet = workbook.sheets.find(
    ({ name }) => sheetName === undefined || name.trim() === sheetName,
  );
  if (!sheet) {
    throw createFieldError({
      sheetName: `The workbook has no such sheet. It has: ${sheetNames.join(", ") || "none"}`,
    });
  }

  const sampleRows: SourceRow[] = [];
  const rows = new RowList();
  let columns: string[] | undefined;

  /** Returns the column names, and keeps the sample's rows that are below them. */
  function takeHeader(): string[] {
    // A sheet omits empty cells, so unlike in CSV the width of a row does not identify the table.
    const width = Math.max(0, ...sampleRows.map(({ cells }) => cells.length));
    const paddedRows = sampleRows.map(({ cells }, index) => ({
      index,
      cells: cells.concat(Array<string>(width - cells.length).fill("")),
    }));
    const header = findHeaderRow([paddedRows], knownColumnNames);
    if (!header) return [];
    for (const row of sampleRows.slice(header.index + 1)) rows.addRow(row);
    return header.cells.map(cleanText);
  }

  await readSheetRows(archive.readEntry(sheet.entryName, MAX_SHEET_MEGABYTES), workbook, (row) => {
    if (sampleRows.length < HEADER_SEARCH_ROW_COUNT) {
      sampleRows.push(row);
    } else {
      columns ??= takeHeader();
      rows.addRow(row);
    }
  });
  return { terms: SPREADSHEET_TERMS, columns: columns ?? takeHeader(), rows, sheetNames };
}
