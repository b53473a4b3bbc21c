import { getDayRange, HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { buildEvent, getTimestampAt, TEST_DAY, TEST_DAY_RANGE } from "@test/factories/activity";

import { buildTimeline } from "./buildTimeline";
import { getEventTotals, getHourlyActivity } from "./eventMetrics";

describe("getEventTotals", () => {
  it("omits a cancelled charge", () => {
    const events = [
      buildEvent("charge", getTimestampAt("09:00"), { amountMinor: 7000 }),
      buildEvent("charge", getTimestampAt("10:00"), { amountMinor: 10_000, status: "cancelled" }),
    ];

    expect(getEventTotals(events)).toMatchObject({ chargeCount: 1, chargeAmountMinor: 7000 });
  });

  it("takes the median of the response times", () => {
    const events = ["11:58", "11:54", "11:50", "08:00"].map((flagTime) =>
      buildEvent("resolve", getTimestampAt("12:00"), { flaggedAt: getTimestampAt(flagTime) }),
    );

    expect(getEventTotals(events).medianResponseMs).toBe(8 * MINUTE_MS);
  });

  it("treats a resolution that is dated before its flag as immediate", () => {
    const event = buildEvent("resolve", getTimestampAt("12:00"), {
      flaggedAt: getTimestampAt("12:01"),
    });

    expect(getEventTotals([event]).medianResponseMs).toBe(0);
  });
});

describe("getHourlyActivity", () => {
  it("counts charges, resolutions and pins in each hour of the shift", () => {
    const shift = { start: getTimestampAt("08:30"), end: getTimestampAt("11:00") };
    const events = [
      buildEvent("charge", getTimestampAt("08:45")),
      buildEvent("print", getTimestampAt("08:46")),
      buildEvent("pin", getTimestampAt("10:00")),
      buildEvent("resolve", getTimestampAt("10:59")),
    ];

    const hours = getHourlyActivity(events, [shift], TEST_DAY_RANGE);

    expect(hours.map((hour) => hour.actionCount)).toEqual([1, 0, 2]);
  });

  it("starts hours on the local hour in a half-hour time zone", () => {
    const events = [buildEvent("pin", getTimestampAt("08:45"))];

    const hours = getHourlyActivity(events, [], getDayRange(TEST_DAY, "Asia/Kolkata"));

    expect(hours).toMatchObject([{ start: getTimestampAt("08:30") }]);
  });
});

it.each([
  ["2026-03-29", 23],
  ["2026-10-25", 25],
])("counts %s in London as %d hours", (date, hourCount) => {
  const [startedAt, endedAt] = ["2026-01-01T00:00:00.000Z", "2026-12-31T00:00:00.000Z"];
  const shifts = [{ startedAt, endedAt, endReason: "user", breaks: [] }];
  const records = { events: [], fixes: [], zones: [], shifts };

  const { summary } = buildTimeline(records, getDayRange(date, "Europe/London"), Date.now());

  expect(summary.onDutyMs).toBe(hourCount * HOUR_MS);
  expect(summary.hours).toHaveLength(hourCount);
});
