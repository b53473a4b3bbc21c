import { stringify } from "csv-stringify/sync";
import type { Response } from "express";

/** Without it, Excel does not read a file as UTF-8. */
export const BYTE_ORDER_MARK = "\uFEFF";

type CsvCell = string | number | null | undefined;

export function formatCsvLine(cells: CsvCell[]): string {
  return stringify([cells], { escape_formulas: true, quoted_match: /[\r\n]/ });
}

export function sendCsvRows(response: Response, fileName: string, rows: CsvCell[][]): void {
  response.attachment(fileName).send(BYTE_ORDER_MARK + rows.map(formatCsvLine).join(""));
}
