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
    "3 Sept 2027",
    "September 3rd, 2027",
    "Friday, 3 September 2027",
  ])("starts %s at local midnight", (text) => {
    expect(parseStart(text)).toBe("2027-09-02T23:00:00.000Z");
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
    ["01/02/27", "four-digit year"],
    ["46402", "serial number"],
    ["12/31/2027", "one order"],
    ["2027-07-01 25:00", "Enter a time"],
    ["2027-07-01 17:30 EST", "Enter a time"],
  ])("refuses %s", (text, expectedMessage) => {
    expect(() => parseStart(text)).toThrow(expectedMessage);
  });
});
