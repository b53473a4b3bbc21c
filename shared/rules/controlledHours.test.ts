import { sumBy } from "es-toolkit";

import { findUncontrolledPeriod, listControlledIntervals } from "./controlledHours";
import { HOUR_MS } from "./time";

const WEEKDAYS = { days: [1, 2, 3, 4, 5], from: "08:00", to: "18:00" };
const SATURDAY_NIGHT = { days: [6], from: "22:00", to: "06:00" };

function buildRules(controlledHours, suspensions = []) {
  return { zone: { id: "zone", controlledHours }, suspensions, timeZone: "Europe/London" };
}

function getControlledHours(rules, start: string, end: string): number {
  const intervals = listControlledIntervals(rules, {
    startMs: Date.parse(start),
    endMs: Date.parse(end),
  });
  return sumBy(intervals, ({ startMs, endMs }) => endMs - startMs) / HOUR_MS;
}

const SUSPENSION = {
  zoneIds: ["zone"],
  startsAt: "2027-01-08T10:00:00.000Z",
  endsAt: "2027-01-08T12:00:00.000Z",
};

describe("findUncontrolledPeriod", () => {
  it("finds none in a zone without hours", () => {
    expect(findUncontrolledPeriod(buildRules([]), Date.parse("2027-01-10T03:00Z"))).toBeNull();
  });

  it("finds none at the first minute of a period", () => {
    expect(
      findUncontrolledPeriod(buildRules([WEEKDAYS]), Date.parse("2027-01-08T08:00Z")),
    ).toBeNull();
  });

  it("lasts from Friday evening until Monday morning", () => {
    expect(findUncontrolledPeriod(buildRules([WEEKDAYS]), Date.parse("2027-01-08T18:00Z"))).toEqual(
      {
        reason: "outside_hours",
        endMs: Date.parse("2027-01-11T08:00Z"),
      },
    );
  });

  it("finds none on the morning after an overnight period starts", () => {
    expect(
      findUncontrolledPeriod(buildRules([SATURDAY_NIGHT]), Date.parse("2027-01-10T05:59Z")),
    ).toBeNull();
  });

  it("reads the hours in local summer time", () => {
    expect(
      findUncontrolledPeriod(buildRules([WEEKDAYS]), Date.parse("2027-07-01T07:30Z")),
    ).toBeNull();
  });

  it("returns a suspension of the zone", () => {
    expect(
      findUncontrolledPeriod(buildRules([], [SUSPENSION]), Date.parse("2027-01-08T11:00Z")),
    ).toEqual({
      reason: "suspension",
      suspension: SUSPENSION,
    });
  });

  it("ignores a suspension of another zone", () => {
    const rules = buildRules([], [{ ...SUSPENSION, zoneIds: ["other"] }]);

    expect(findUncontrolledPeriod(rules, Date.parse("2027-01-08T11:00Z"))).toBeNull();
  });
});

describe("listControlledIntervals", () => {
  it("omits a suspension", () => {
    expect(
      getControlledHours(buildRules([WEEKDAYS], [SUSPENSION]), "2027-01-08", "2027-01-09"),
    ).toBe(8);
  });

  it("counts overlapping periods once", () => {
    const rules = buildRules([WEEKDAYS, { days: [5], from: "17:00", to: "20:00" }]);

    expect(getControlledHours(rules, "2027-01-08", "2027-01-09")).toBe(12);
  });

  it("shortens the night on which the clocks go forward", () => {
    expect(getControlledHours(buildRules([SATURDAY_NIGHT]), "2027-03-27", "2027-03-29")).toBe(7);
  });
});
