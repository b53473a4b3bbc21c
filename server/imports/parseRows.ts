import { STATUS_FIELD } from "@shared/schemas/console/importFields";

import type { MappedTable } from "./columnMapping";
import { forEachYielding } from "./forEachYielding";
import {
  BATCH_SIZE,
  type Importer,
  type ImportSource,
  type InvalidRow,
  type ParsedRows,
  type RowError,
} from "./importers/importer";
import { CellError, type CellParser } from "./values/cells";
import { parseStatus } from "./values/statuses";
import { createFieldError, type HttpError } from "../http/HttpError";

const MAX_REPORTED_ERROR_COUNT = 20;
const MAX_QUOTED_LENGTH = 40;
const MAX_CACHED_CELL_COUNT = 10_000;

/** More than this suggests a wrong column, so the file is refused even with `skipInvalidRows`. */
const MAX_SKIPPED_ROW_COUNT = 10_000;

/** The parser of each field's cells, by field name. */
export type CellParsers<Values> = { [Name in keyof Values]-?: CellParser<Values[Name]> };

interface CellResult<Value> {
  value?: Value;
  error?: RowError;
}

function formatCellError(text: string, message: string): string {
  if (text === "" || message.includes(`“${text}”`)) return message;
  const quotedText =
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `“${quotedText}”: ${message}`;
}

/** A column repeats few zones, types and dates many times, so each text is parsed once. */
function createColumnReader<Value>(
  table: MappedTable,
  fieldName: string,
  parseCell: CellParser<Value>,
): (rowIndex: number) => CellResult<Value> {
  const texts = table.listTexts(fieldName);
  const cachedResults = new Map<string, CellResult<Value>>();

  function parseText(text: string): CellResult<Value> {
    try {
      return { value: parseCell(text) };
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      return { error: { fieldName, message: formatCellError(text, error.message) } };
    }
  }

  return (rowIndex) => {
    const text = texts[rowIndex] ?? "";
    const cachedResult = cachedResults.get(text);
    if (cachedResult) return cachedResult;
    const result = parseText(text);
    if (cachedResults.size < MAX_CACHED_CELL_COUNT) cachedResults.set(text, result);
    return result;
  };
}

/** Creates the 400 error that names the first invalid cells. */
export function createInvalidRowsError(table: MappedTable, rows: InvalidRow<object>[]): HttpError {
  const errors = rows
    .slice(0, MAX_REPORTED_ERROR_COUNT)
    .flatMap(({ rowIndex, errors: rowErrors }) =>
      rowErrors.map(({ fieldName, message }): [string, string] => [
        fieldName ? table.describeCell(rowIndex, fieldName) : table.describeRow(rowIndex),
        message,
      ]),
    );
  return createFieldError(Object.fromEntries(errors.slice(0, MAX_REPORTED_ERROR_COUNT)));
}

/** Adds `row` to the invalid rows, and throws 400 once reading further rows would be of no use. */
export function addInvalidRow<Values extends object>(
  { table, options }: ImportSource,
  { invalidRows }: ParsedRows<Values>,
  row: InvalidRow<Values>,
): void {
  invalidRows.push(row);
  const maxCount = options.skipInvalidRows ? MAX_SKIPPED_ROW_COUNT : MAX_REPORTED_ERROR_COUNT;
  if (invalidRows.length > maxCount) throw createInvalidRowsError(table, invalidRows);
}

/** Parses each row's cells. `findRowError` checks a row whose cells are each valid. */
export async function parseRows<Values extends object>(
  source: ImportSource,
  cellParsers: CellParsers<Values>,
  findRowError?: (values: Values) => RowError | undefined,
): Promise<ParsedRows<Values>> {
  const { table, reportProgress } = source;
  const rows: ParsedRows<Values> = { validRows: [], inactiveRows: [], invalidRows: [] };
  const readStatus = createColumnReader(table, STATUS_FIELD.name, parseStatus);
  const columns = Object.entries<CellParser<unknown>>(cellParsers).map(([name, parseCell]) => ({
    name,
    readCell: createColumnReader(table, name, parseCell),
  }));

  await forEachYielding(table.layoutErrors, (layoutError, rowIndex) => {
    if (rowIndex % BATCH_SIZE === 0) {
      reportProgress({
        phase: "checking",
        completedCount: rowIndex,
        totalCount: table.source.rows.length,
      });
    }
    const status = readStatus(rowIndex);
    const cellValues: Record<string, unknown> = {};
    const errors = status.error ? [status.error] : [];
    for (const { name, readCell } of columns) {
      const { value, error } = readCell(rowIndex);
      cellValues[name] = value;
      if (error) errors.push(error);
    }
    // It has every value unless there are errors, and is then used only as `Partial<Values>`.
    const values = cellValues as Values;

    if (layoutError) {
      addInvalidRow(source, rows, { rowIndex, values, errors: [{ message: layoutError }] });
    } else if (status.value === false) {
      rows.inactiveRows.push({ rowIndex, values });
    } else {
      const rowError = errors.length === 0 ? findRowError?.(values) : undefined;
      if (rowError) errors.push(rowError);
      if (errors.length > 0) addInvalidRow(source, rows, { rowIndex, values, errors });
      else rows.validRows.push({ rowIndex, values });
    }
  });
  return rows;
}

/** Creates a `findRowError` that refuses a row with an earlier row's identity but other values. */
export function createConflictCheck<Values>(
  { getIdentity, serializeValues }: Pick<Importer<Values>, "getIdentity" | "serializeValues">,
  fieldName: string,
): (values: Values) => RowError | undefined {
  const firstValues = new Map<string | undefined, string>();
  return (values) => {
    const [identity, serializedValues] = [getIdentity(values), serializeValues(values)];
    if (!firstValues.has(identity)) firstValues.set(identity, serializedValues);
    if (firstValues.get(identity) === serializedValues) return undefined;
    return { fieldName, message: `An earlier row has this ${fieldName} with other values` };
  };
}
