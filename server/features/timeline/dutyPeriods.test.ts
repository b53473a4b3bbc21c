import { getDayRange } from "@shared/rules/time";
import { getTimestampAt, TEST_DAY_RANGE } from "@test/factories/activity";

import { getDutyPeriods } from "./dutyPeriods";

const NEXT_DAY = "2026-01-16";
const NEXT_DAY_RANGE = getDayRange(NEXT_DAY, "UTC");

const buildStart = (time, day?) => ({ type: "shift_start", at: getTimestampAt(time, day) });
const buildEnd = (time, day?) => ({ type: "shift_end", at: getTimestampAt(time, day) });
const buildRecord = (time) => ({ at: getTimestampAt(time) });
const buildPeriod = (start, end, status) => ({
  start: getTimestampAt(start),
  end: getTimestampAt(end),
  status,
});

describe("getDutyPeriods", () => {
  it("separates two shifts in a day", () => {
    const records = [
      buildStart("08:00"),
      buildEnd("12:00"),
      buildStart("14:00"),
      buildEnd("18:00"),
    ];

    expect(getDutyPeriods(records, TEST_DAY_RANGE, Date.now())).toEqual([
      buildPeriod("08:00", "12:00", "ended"),
      buildPeriod("14:00", "18:00", "ended"),
    ]);
  });

  it("pairs events that are out of order", () => {
    const records = [buildEnd("16:00"), buildStart("08:00")];

    expect(getDutyPeriods(records, TEST_DAY_RANGE, Date.now())).toEqual([
      buildPeriod("08:00", "16:00", "ended"),
    ]);
  });

  it("ignores records after the end, and an end without a start", () => {
    const records = [
      buildStart("08:00"),
      buildEnd("12:00"),
      buildRecord("13:00"),
      buildEnd("14:00"),
    ];

    expect(getDutyPeriods(records, TEST_DAY_RANGE, Date.now())).toEqual([
      buildPeriod("08:00", "12:00", "ended"),
    ]);
  });

  describe("for a shift across midnight", () => {
    const records = [buildStart("22:00"), buildEnd("06:00", NEXT_DAY)];

    it("ends the first day's period at midnight", () => {
      expect(getDutyPeriods(records, TEST_DAY_RANGE, Date.now())).toEqual([
        { start: getTimestampAt("22:00"), end: TEST_DAY_RANGE.end, status: "overnight" },
      ]);
    });

    it("starts the second day's period at midnight", () => {
      expect(getDutyPeriods(records, NEXT_DAY_RANGE, Date.now())).toEqual([
        { start: NEXT_DAY_RANGE.start, end: getTimestampAt("06:00", NEXT_DAY), status: "ended" },
      ]);
    });
  });

  describe("for a shift without an end event", () => {
    const records = [buildStart("08:00"), buildRecord("10:40")];

    it("counts it up to its last record", () => {
      const nowMs = Date.parse(getTimestampAt("11:30"));

      expect(getDutyPeriods(records, TEST_DAY_RANGE, nowMs)).toEqual([
        buildPeriod("08:00", "10:40", "ongoing"),
      ]);
    });

    it("marks it as abandoned 12 hours after its last record", () => {
      const nowMs = Date.parse(getTimestampAt("22:40"));

      expect(getDutyPeriods(records, TEST_DAY_RANGE, nowMs)).toEqual([
        buildPeriod("08:00", "10:40", "abandoned"),
      ]);
    });

    it("does not extend it to the next shift", () => {
      const [firstPeriod] = getDutyPeriods(
        [...records, buildStart("14:00")],
        TEST_DAY_RANGE,
        Date.now(),
      );

      expect(firstPeriod).toEqual(buildPeriod("08:00", "10:40", "abandoned"));
    });

    it("does not extend it to the next day", () => {
      expect(getDutyPeriods(records, NEXT_DAY_RANGE, Date.now())).toEqual([]);
    });
  });
});
