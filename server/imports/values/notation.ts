import {
  type DateOrder,
  DECIMAL_SEPARATORS,
  type DecimalSeparator,
} from "@shared/schemas/console/imports";

import { readDecimal } from "./amounts";
import { hasTime, isUtcMidnight, readNumericDay } from "./dates";
import { createFieldError, type HttpError } from "../../http/HttpError";
import type { MappedTable } from "../columnMapping";
import { forEachYielding } from "../forEachYielding";

interface Cell {
  text: string;
  rowIndex: number;
  fieldName: string;
}

/** Returns the first cell with each text. */
export async function listDistinctCells(table: MappedTable, fieldNames: string[]): Promise<Cell[]> {
  const cells = new Map<string, Cell>();
  for (const fieldName of fieldNames) {
    await forEachYielding(table.listTexts(fieldName), (text, rowIndex) => {
      if (!cells.has(text)) cells.set(text, { text, rowIndex, fieldName });
    });
  }
  return [...cells.values()];
}

/** `optionName` is the request option with which the administrator answers. */
function createQuestionError(
  table: MappedTable,
  { text, rowIndex, fieldName }: Cell,
  optionName: string,
  question: string,
): HttpError {
  return createFieldError({
    [optionName]: `${table.describeCell(rowIndex, fieldName)}: “${text}” is ambiguous. ${question}`,
  });
}

/**
 * Returns the notation of the first cell that is valid in only one. Without such a cell, it also
 * returns the first whose value depends on the choice.
 */
async function compareNotations<Notation>(
  cells: Cell[],
  notations: readonly [Notation, Notation],
  readValue: (text: string, notation: Notation) => string | undefined,
): Promise<{ notation: Notation; ambiguousCell?: Cell }> {
  let notation: Notation | undefined;
  let ambiguousCell: Cell | undefined;
  await forEachYielding(cells, (cell) => {
    if (notation !== undefined) return;
    const [firstValue, secondValue] = notations.map((candidate) => readValue(cell.text, candidate));
    if (firstValue === secondValue) return;
    if (secondValue === undefined) notation = notations[0];
    else if (firstValue === undefined) notation = notations[1];
    else ambiguousCell ??= cell;
  });
  return notation === undefined ? { notation: notations[0], ambiguousCell } : { notation };
}

/** Throws 400 with a question when no amount shows the separator. */
export async function detectDecimalSeparator(table: MappedTable): Promise<DecimalSeparator> {
  const cells = await listDistinctCells(table, ["amount"]);
  const { notation, ambiguousCell } = await compareNotations(
    cells,
    DECIMAL_SEPARATORS,
    readDecimal,
  );
  if (!ambiguousCell) return notation;
  const question = "Does the file use a decimal point or a decimal comma?";
  throw createQuestionError(table, ambiguousCell, "decimalSeparator", question);
}

/**
 * `27-01-15` and `27-12-31` are valid in both orders. Returns such a cell if reading the year first
 * puts the file's dates nearer to the present than `dateOrder` does.
 */
async function findYearFirstCell(cells: Cell[], dateOrder: DateOrder): Promise<Cell | undefined> {
  const currentYear = new Date().getUTCFullYear();
  const countYearsFromNow = (day: string): number => Math.abs(parseInt(day, 10) - currentYear);
  let firstCell: Cell | undefined;
  let yearFirstDistance = 0;
  let yearLastDistance = 0;
  await forEachYielding(cells, (cell) => {
    const yearLastDay = readNumericDay(cell.text, dateOrder);
    if (!yearLastDay) return;
    const yearFirstDay = readNumericDay(cell.text, "year_first");
    firstCell ??= cell;
    yearLastDistance += countYearsFromNow(yearLastDay);
    yearFirstDistance += yearFirstDay ? countYearsFromNow(yearFirstDay) : Infinity;
  });
  return yearFirstDistance < yearLastDistance ? firstCell : undefined;
}

/** Throws 400 with a question when no date shows the order. */
export async function detectDateOrder(table: MappedTable, cells: Cell[]): Promise<DateOrder> {
  const orders = ["day_first", "month_first"] as const;
  const comparison = await compareNotations<DateOrder>(cells, orders, readNumericDay);
  const cell = comparison.ambiguousCell ?? (await findYearFirstCell(cells, comparison.notation));
  if (!cell) return comparison.notation;
  throw createQuestionError(table, cell, "dateOrder", "Which part of the date comes first?");
}

/** Databases export a date as midnight UTC, which as a time is on the day before in the Americas. */
export async function refuseUtcMidnights(table: MappedTable, cells: Cell[]): Promise<void> {
  const midnightCells: Cell[] = [];
  let otherTimeCount = 0;
  await forEachYielding(cells, (cell) => {
    if (isUtcMidnight(cell.text)) midnightCells.push(cell);
    else if (hasTime(cell.text)) otherTimeCount += 1;
  });
  if (!midnightCells[0] || otherTimeCount > 0) return;
  const question = "Every time in the file is midnight UTC. Are these dates, or exact times?";
  throw createQuestionError(table, midnightCells[0], "utcMidnight", question);
}
