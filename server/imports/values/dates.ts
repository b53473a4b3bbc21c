import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";
import { memoize } from "es-toolkit";

import {
  getDayBoundaryMs,
  parseLocalTime,
  type PeriodBoundary,
  toClampedTimestamp,
} from "@shared/rules/localTime";
import { DATE_ORDERS, type DateOrder } from "@shared/schemas/console/imports";

import { CellError } from "./cellSchema";
import type { NotationChoice } from "./notation";

/** These patterns apply after every separator has become one space. */
const UNAMBIGUOUS_DAY_PATTERNS = ["yyyy M d", "d MMMM yyyy", "MMMM d yyyy", "yyyyMMdd"];
const NUMERIC_DAY_PATTERNS: Record<DateOrder, string> = {
  day_first: "d M yyyy",
  month_first: "M d yyyy",
};
const EXAMPLE_DAYS: Record<DateOrder, string> = {
  day_first: "31/03/2027",
  month_first: "03/31/2027",
};

const FOUR_DIGIT_YEAR = /\b\d{4}\b|^\d{8}$/;
const NUMERIC_DAY_WITH_YEAR_LAST = /^\d{1,2}\W+\d{1,2}\W+\d{4}$/;
const TIME_SEPARATOR = /(?:T|,? )(?=\d{1,2}:\d\d)/;
const TIME =
  /^([01]?\d|2[0-3]):([0-5]\d(?::[0-5]\d(?:\.\d+)?)?) ?([AP]M)? ?(Z|UTC|[+-][01]\d:?(?:[0-5]\d)?)?$/;

function splitDateTime(text: string): { dayText: string; timeText: string } {
  const [dayText = "", ...timeParts] = text.normalize("NFKC").split(TIME_SEPARATOR);
  return { dayText, timeText: timeParts.join(" ") };
}

/** Returns YYYY-MM-DD, or undefined when `dayText` is not a date in `dateOrder`. */
function readDay(dayText: string, dateOrder: DateOrder): string | undefined {
  if (!FOUR_DIGIT_YEAR.test(dayText)) return undefined;
  const words = dayText
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b/gi, "")
    .replace(/\bsept\b/i, "Sep")
    .replace(/[ ,./-]+/g, " ")
    .trim();
  for (const pattern of [NUMERIC_DAY_PATTERNS[dateOrder], ...UNAMBIGUOUS_DAY_PATTERNS]) {
    const date = parse(words, pattern, 0);
    if (isValid(date)) return lightFormat(date, "yyyy-MM-dd");
  }
  return undefined;
}

export function isDateText(text: string): boolean {
  const { dayText } = splitDateTime(text);
  return DATE_ORDERS.some((dateOrder) => readDay(dayText, dateOrder));
}

export const DATE_ORDER_CHOICE: NotationChoice<DateOrder> = {
  optionName: "dateOrder",
  question: "Does the day or the month come first?",
  notations: DATE_ORDERS,
  readValue: (text, dateOrder) => {
    const { dayText } = splitDateTime(text);
    return NUMERIC_DAY_WITH_YEAR_LAST.test(dayText) ? readDay(dayText, dateOrder) : undefined;
  },
};

function parseDay(dayText: string, dateOrder: DateOrder): string {
  const day = readDay(dayText, dateOrder);
  if (day) return day;
  if (isDateText(dayText)) {
    throw new CellError(
      `Write the day and month in one order throughout, as in ${EXAMPLE_DAYS[dateOrder]}`,
    );
  }
  if (/^\d{5}([.,]\d+)?$/.test(dayText)) {
    throw new CellError("This is a spreadsheet's serial number. Format the column as dates");
  }
  throw new CellError("Enter a date that exists, with a four-digit year, such as 2027-03-31");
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
  parseStart: (text: string) => string;
  /** A date without a time gives the last millisecond of that local day. */
  parseEnd: (text: string) => string;
}

export function createPeriodParser(dateOrder: DateOrder, timeZone: string): PeriodParser {
  // A file repeats few days many times, and time zone arithmetic is slow.
  const getDay = memoize((dayText: string) => parseDay(dayText, dateOrder));

  function createBoundaryParser(boundary: PeriodBoundary): (text: string) => string {
    const getBoundaryMs = memoize((day: string) => getDayBoundaryMs(day, boundary, timeZone));
    return (text) => {
      const { dayText, timeText } = splitDateTime(text);
      const day = getDay(dayText);
      return toClampedTimestamp(timeText ? parseTime(day, timeText, timeZone) : getBoundaryMs(day));
    };
  }

  return { parseStart: createBoundaryParser("start"), parseEnd: createBoundaryParser("end") };
}
