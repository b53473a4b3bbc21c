import { countCalendarDays, getDayRange, getLocalDay, HOUR_MS } from "./time";

describe("getLocalDay", () => {
  it("uses the given time zone", () => {
    expect(getLocalDay("2027-02-15T23:32:00Z", "Europe/Berlin")).toBe("2027-02-16");
  });
});

describe("getDayRange", () => {
  it("starts at local midnight", () => {
    expect(getDayRange("2027-07-01", "Europe/London").start).toBe("2027-06-30T23:00:00.000Z");
  });

  it.each([
    ["2027-03-28", 23],
    ["2027-10-31", 25],
  ])("gives %s in London %i hours", (day, expectedHours) => {
    const { start, end } = getDayRange(day, "Europe/London");

    expect(Date.parse(end) - Date.parse(start)).toBe(expectedHours * HOUR_MS);
  });
});

describe("countCalendarDays", () => {
  it("counts both end dates", () => {
    expect(countCalendarDays("2027-01-01", "2027-04-02")).toBe(92);
  });
});
