import { parseDateTimeInput, toDateTimeInput } from "./dateTimeInput";

const TIME_ZONE = "America/New_York";

describe.each([
  ["start", "", "2027-07-01T04:00:00.000Z"],
  ["end", "", "2027-07-02T03:59:59.999Z"],
  ["end", "17:30", "2027-07-01T21:30:00.000Z"],
])("the %s of a period with the time %j", (boundary, time, timestamp) => {
  const input = { day: "2027-07-01", time };

  it("is parsed in the operator's time zone", () => {
    expect(parseDateTimeInput(input, boundary, TIME_ZONE)).toBe(timestamp);
  });

  it("is shown as it was entered", () => {
    expect(toDateTimeInput(timestamp, boundary, TIME_ZONE)).toEqual(input);
  });
});

describe("the last day of the year 9999", () => {
  const input = { day: "9999-12-31", time: "" };

  it("ends within that year west of Greenwich", () => {
    expect(parseDateTimeInput(input, "end", TIME_ZONE)).toBe("9999-12-31T23:59:59.999Z");
  });

  it("is shown within that year east of Greenwich", () => {
    expect(toDateTimeInput("9999-12-31T23:59:59.000Z", "end", "Europe/Berlin")).toEqual(input);
  });
});
