import fc from "fast-check";

import { formatDay } from "@shared/format/time";
import { expirySchema } from "@shared/schemas/common";
import { assertCellProperty, PROPERTY_OPTIONS } from "@test/support/cellProperties";

import { createPeriodParser } from "./dates";

const { parseStart, parseEnd } = createPeriodParser("day_first", "Europe/London");

describe("createPeriodParser", () => {
  it.each([
    "2027-09-03",
    "2027/9/3",
    "20270903",
    "03/09/2027",
    "3.9.2027",
    "03-Sep-2027",
    "03-Sep-27",
    "03/09/27",
    "Sep 3, 27",
    "3 Sept 2027",
    "September 3rd, 2027",
    "Friday, 3 September 2027",
  ])("starts %s at local midnight", (text) => {
    expect(parseStart(text)).toBe("2027-09-02T23:00:00.000Z");
  });

  it("reads a start in 99 as 1999", () => {
    expect(parseStart("01/01/99")).toBe("1999-01-01T00:00:00.000Z");
  });

  it("reads an end in 99 as 2099", () => {
    expect(parseEnd("31/12/99")).toBe("2099-12-31T23:59:59.999Z");
  });

  it("reads any day in any supported form", () => {
    const dates = fc.date({
      min: new Date("2000-01-01"),
      max: new Date("2069-12-31"),
      noInvalidDate: true,
    });
    const patterns = fc.constantFrom(
      "dd/MM/yy",
      "d.M.yyyy",
      "d-MMM-yy",
      "MMMM do, yyyy",
      "yyyyMMdd",
    );

    fc.assert(
      fc.property(dates, patterns, (date, pattern) => {
        const day = date.toISOString().slice(0, 10);
        expect(parseStart(formatDay(day, pattern))).toBe(parseStart(day));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("returns a valid timestamp or a cell error for any text", () => {
    const dateLikeText =
      /^\d{1,4}[-/. ](\d{1,2}|Feb|May)[-/. ]\d{1,4}([T ][0-2]?\d:[0-6]\d(:\d\d(\.\d+)?)? ?(PM|Z|[+-]\d\d)?)?$/;

    assertCellProperty(
      parseEnd,
      dateLikeText,
      (timestamp) => expirySchema.parse(timestamp) === timestamp,
    );
  });

  it("ends a 25-hour day at its last local millisecond", () => {
    expect(parseEnd("2027-10-31")).toBe("2027-10-31T23:59:59.999Z");
  });

  it.each([
    ["2027-07-01 17:30", "2027-07-01T16:30:00.000Z"],
    ["01/07/2027 5:30:15 pm", "2027-07-01T16:30:15.000Z"],
    ["1 Jul 2027, 12:05 AM", "2027-06-30T23:05:00.000Z"],
    ["2027-07-01T17:30:00-04:00", "2027-07-01T21:30:00.000Z"],
    ["2027-07-01 17:30:00.250+00", "2027-07-01T17:30:00.250Z"],
  ])("reads the time of %s", (text, expectedTimestamp) => {
    expect(parseEnd(text)).toBe(expectedTimestamp);
  });

  it.each([
    ["31/02/2027", "date that exists"],
    ["01/02/202", "date that exists"],
    ["Sep-27", "date that exists"],
    ["46402", "serial number"],
    ["12/31/2027", "one order"],
    ["2027-07-01 25:00", "Enter a time"],
    ["2027-07-01 17:30 EST", "Enter a time"],
  ])("refuses %s", (text, expectedMessage) => {
    expect(() => parseStart(text)).toThrow(expectedMessage);
  });
});
