import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";
import { memoize } from "es-toolkit";
import type { z } from "zod";

import {
  getDayBoundaryMs,
  parseLocalTime,
  type PeriodBoundary,
  toClampedTimestamp,
} from "@shared/rules/localTime";
import { expirySchema, timestampSchema } from "@shared/schemas/common";
import { DATE_ORDERS, type DateOrder, type ImportOptions } from "@shared/schemas/console/imports";

import { CellError, type CellParser, createSchemaParser } from "./cells";

/** These patterns apply after every separator has become one space. */
const UNAMBIGUOUS_DAY_PATTERNS = ["yyyy M d", "d MMMM yyyy", "MMMM d yyyy", "yyyyMMdd"];
const NUMERIC_DAY_PATTERNS: Record<DateOrder, string> = {
  day_first: "d M yyyy",
  month_first: "M d yyyy",
  year_first: "yyyy M d",
};
const EXAMPLE_DAYS: Record<DateOrder, string> = {
  day_first: "31/03/2027",
  month_first: "03/31/2027",
  year_first: "27/03/31",
};

const FOUR_DIGIT_YEAR = /\b[1-9]\d{3}\b|^[1-9]\d{7}$/;
const ORDER_DEPENDENT_DAY = /^\d{1,2}\W+\d{1,2}\W+(\d\d){1,2}$/;
const TIME_SEPARATOR = /(?:T|,? )(?=\d{1,2}:\d\d)/;
const TIME =
  /^([01]?\d|2[0-3]):([0-5]\d(?::[0-5]\d(?:\.\d+)?)?) ?([AP]M)? ?(Z|UTC|[+-][01]\d:?(?:[0-5]\d)?)?$/;
const UTC_MIDNIGHT = /^(0?0:00(:00(\.0+)?)?|12:00(:00)? ?AM) ?(Z|UTC|[+-]00:?(00)?)$/i;

/** A start in `99` is in 1999, but an end in `99` is in 2099, which other systems use for "never". */
const FIRST_SHORT_YEAR_IN_1900S: Record<PeriodBoundary, number> = { start: 70, end: 100 };
const MAX_DAY_LENGTH = 40;

function splitDateTime(text: string): { dayText: string; timeText: string } {
  const [dayText = "", ...timeParts] = text.normalize("NFKC").split(TIME_SEPARATOR);
  return { dayText, timeText: timeParts.join(" ") };
}

/** Gives a two-digit year its century. `words` has one space between the parts of the date. */
function expandYear(words: string, dateOrder: DateOrder, boundary: PeriodBoundary): string {
  if (FOUR_DIGIT_YEAR.test(words)) return words;
  const shortYear = dateOrder === "year_first" ? /^\d\d(?= \d+ \d+$)/ : /(?<= )\d\d$/;
  return words.replace(shortYear, (year) =>
    Number(year) < FIRST_SHORT_YEAR_IN_1900S[boundary] ? `20${year}` : `19${year}`,
  );
}

/** Returns YYYY-MM-DD, or undefined when `dayText` is not a date in `dateOrder`. */
function readDay(
  dayText: string,
  dateOrder: DateOrder,
  boundary: PeriodBoundary = "start",
): string | undefined {
  if (dayText.length > MAX_DAY_LENGTH) return undefined;
  const spacedText = dayText
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b/gi, "")
    .replace(/\bsept\b/i, "Sep")
    .replace(/[ ,./-]+/g, " ")
    .trim();
  const words = expandYear(spacedText, dateOrder, boundary);
  const year = FOUR_DIGIT_YEAR.exec(words)?.[0].slice(0, 4);
  if (year === undefined) return undefined;

  for (const pattern of [NUMERIC_DAY_PATTERNS[dateOrder], ...UNAMBIGUOUS_DAY_PATTERNS]) {
    const date = parse(words, pattern, 0);
    // The token yyyy also accepts fewer digits, and so can take a day for the year.
    if (isValid(date) && date.getFullYear() === Number(year)) {
      return lightFormat(date, "yyyy-MM-dd");
    }
  }
  return undefined;
}

export function isDateText(text: string): boolean {
  const { dayText } = splitDateTime(text);
  return DATE_ORDERS.some((dateOrder) => readDay(dayText, dateOrder));
}

/** Returns the day of a text such as `01/02/27`, and undefined if its order cannot be in doubt. */
export function readNumericDay(text: string, dateOrder: DateOrder): string | undefined {
  const { dayText } = splitDateTime(text);
  return ORDER_DEPENDENT_DAY.test(dayText) ? readDay(dayText, dateOrder) : undefined;
}

export function hasTime(text: string): boolean {
  return splitDateTime(text).timeText !== "";
}

export function isUtcMidnight(text: string): boolean {
  return UTC_MIDNIGHT.test(splitDateTime(text).timeText);
}

function parseDay(dayText: string, dateOrder: DateOrder, boundary: PeriodBoundary): string {
  const day = readDay(dayText, dateOrder, boundary);
  if (day) return day;
  if (isDateText(dayText)) {
    throw new CellError(
      `Write the day and month in one order throughout, as in ${EXAMPLE_DAYS[dateOrder]}`,
    );
  }
  if (/^\d{5}([.,]\d+)?$/.test(dayText)) {
    throw new CellError("This is a spreadsheet's serial number. Format the column as dates");
  }
  throw new CellError("Enter a date that exists, such as 2027-03-31");
}

/** Returns the epoch milliseconds of `timeText` on `day`. Without an offset, it is local time. */
function parseTime(day: string, timeText: string, timeZone: string): number {
  const [, hourText, minutesText, meridiem, offset] = TIME.exec(timeText.toUpperCase()) ?? [];
  if (hourText === undefined || (meridiem && Number(hourText) > 12)) {
    throw new CellError("Enter a time such as 17:30, 5:30 PM or 17:30:00+01:00");
  }
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === "PM" ? 12 : 0) : Number(hourText);
  const isoTime = `${day}T${String(hour).padStart(2, "0")}:${minutesText}`;
  if (offset) return parseISO(isoTime + offset.replace("UTC", "Z")).getTime();
  return parseLocalTime(isoTime, timeZone);
}

export interface PeriodParser {
  /** A date without a time gives the first millisecond of that local day. */
  parseStart: CellParser<string>;
  /** A date without a time gives the last millisecond of that local day. */
  parseEnd: CellParser<string>;
}

export function createPeriodParser(
  dateOrder: DateOrder,
  timeZone: string,
  utcMidnight: ImportOptions["utcMidnight"] = "time",
): PeriodParser {
  function createBoundaryParser(
    boundary: PeriodBoundary,
    schema: z.ZodType<string>,
  ): CellParser<string> {
    // A file repeats few days many times, and time zone arithmetic is slow.
    const getDay = memoize((dayText: string) => parseDay(dayText, dateOrder, boundary));
    const validateTimestamp = createSchemaParser(schema);
    return (text) => {
      const { dayText, timeText } = splitDateTime(text);
      const day = getDay(dayText);
      const isWholeDay = timeText === "" || (utcMidnight === "date" && UTC_MIDNIGHT.test(timeText));
      const epochMs = isWholeDay
        ? getDayBoundaryMs(day, boundary, timeZone)
        : parseTime(day, timeText, timeZone);
      return validateTimestamp(toClampedTimestamp(epochMs));
    };
  }

  return {
    parseStart: createBoundaryParser("start", timestampSchema),
    parseEnd: createBoundaryParser("end", expirySchema),
  };
}
