import { DAY_MS, SECOND_MS } from "@shared/rules/time";

/** The days that the serial number 0 stands for, in the two date systems of ECMA-376. */
export const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
export const EPOCH_1904_MS = Date.UTC(1904, 0, 1);
const END_OF_DATES_MS = Date.UTC(10_000, 0, 1);

/** A spreadsheet shows this many, which hides binary fractions such as 70.10000000000001. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** The built-in formats that show a date, including the East Asian ones. */
const DATE_FORMAT_ID = /^(1[4-7]|22|2[7-9]|3[016]|5[0-8])$/;

/** Quoted text, escaped characters, and sections such as `[Red]` or `[$£-809]`. */
const FORMAT_LITERAL = /"[^"]*"|[\\_*].|\[[^[\]]*\]/g;

export interface NumberFormat {
  isDate: boolean;
  /** The format `00` shows the number 1 as the code `01`. */
  minDigitCount: number;
}

/** The parts of a workbook that its cells refer to. */
export interface CellContext {
  sharedStrings: string[];
  /** By the index in a cell's `s` attribute. */
  numberFormats: NumberFormat[];
  epochMs: number;
}

export interface WorkbookCell {
  type: string;
  styleIndex: number;
  value: string;
  hasFormula: boolean;
}

export function parseNumberFormat(formatId: string, formatCode: string | undefined): NumberFormat {
  if (formatCode === undefined) return { isDate: DATE_FORMAT_ID.test(formatId), minDigitCount: 0 };
  return {
    isDate: /[dy]/i.test(formatCode.replace(FORMAT_LITERAL, "")),
    minDigitCount: /^0{1,20}$/.test(formatCode) ? formatCode.length : 0,
  };
}

/** A workbook writes a control character as `_x000D_`. */
export function unescapeText(text: string): string {
  return text.replace(/_x([\dA-F]{4})_/g, (_match, hexCode: string) =>
    String.fromCharCode(parseInt(hexCode, 16)),
  );
}

/** `2027-03-31` or `2027-03-31T17:30:00`, which the date parser reads as local time. */
function formatSerialDate(serialNumber: number, epochMs: number): string {
  const timeMs = epochMs + Math.round((serialNumber * DAY_MS) / SECOND_MS) * SECOND_MS;
  if (serialNumber < 0 || timeMs >= END_OF_DATES_MS) return String(serialNumber);
  return new Date(timeMs).toISOString().replace(/(T00:00:00)?\.000Z$/, "");
}

/** Returns the text that the cell would have in a CSV file, with any date in ISO 8601. */
export function formatCell(cell: WorkbookCell, context: CellContext): string {
  const { type, styleIndex, value, hasFormula } = cell;
  // An empty cell can mean "no end date", which a formula without its result does not.
  if (value === "") return hasFormula && type === "n" ? "#UNCALCULATED" : "";
  if (type === "s") return context.sharedStrings[Number(value)] ?? "#REF!";
  if (type === "b") return value === "1" ? "TRUE" : "FALSE";
  if (type !== "n" || !Number.isFinite(Number(value))) return unescapeText(value);

  const number = Number(Number(value).toPrecision(SIGNIFICANT_DIGIT_COUNT));
  const format = context.numberFormats[styleIndex];
  if (format?.isDate) return formatSerialDate(number, context.epochMs);
  return String(number).padStart(format?.minDigitCount ?? 0, "0");
}
