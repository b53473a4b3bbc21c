import { buildFix, getTimestampAt, TEST_DAY_RANGE } from "@test/factories/activity";

import { findPositionAt, splitRoute } from "./agentRoute";

const buildFixAt = (time, lat = 50) => buildFix(getTimestampAt(time), { lat, lng: 1 });

describe("splitRoute", () => {
  const [first, second, third] = ["08:00", "08:02", "08:12"].map((time) => buildFixAt(time));

  it("starts a segment after a gap", () => {
    expect(splitRoute([first, second, third], [TEST_DAY_RANGE])).toEqual([
      [first, second],
      [third],
    ]);
  });

  it("starts a segment with each shift", () => {
    const shifts = [
      { start: getTimestampAt("07:00"), end: getTimestampAt("08:00:30") },
      { start: getTimestampAt("08:01"), end: getTimestampAt("09:00") },
    ];

    expect(splitRoute([first, second], shifts)).toEqual([[first], [second]]);
  });

  it("omits fixes outside every shift", () => {
    const shift = { start: getTimestampAt("07:00"), end: getTimestampAt("08:01") };

    expect(splitRoute([first, second], [shift])).toEqual([[first]]);
  });
});

describe("findPositionAt", () => {
  const segments = [[buildFixAt("10:39", 50), buildFixAt("10:43", 54)], [buildFixAt("11:30", 60)]];

  it.each([
    ["uses a fix at that time", "10:39", { lat: 50, lng: 1 }],
    ["interpolates between two fixes", "10:40", { lat: 51, lng: 1 }],
    ["uses the first fix just before a segment", "10:38", { lat: 50, lng: 1 }],
    ["returns null in a gap", "11:00", null],
  ])("%s", (_case, time, expectedPosition) => {
    expect(findPositionAt(segments, getTimestampAt(time))).toEqual(expectedPosition);
  });
});
