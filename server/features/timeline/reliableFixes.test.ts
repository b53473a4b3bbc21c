import { SECOND_MS, toTimestamp } from "@shared/rules/time";
import { buildFix, getPositionNorth, getTimestampAt } from "@test/factories/activity";

import { selectReliableFixes } from "./reliableFixes";
import { getRouteDistanceM } from "./routeMetrics";

/** One fix every 30 seconds, each this many metres north of the zone's centre. */
function measureRouteM(offsets: number[], accuracyM = 8) {
  const fixes = offsets.map((metres, index) =>
    buildFix(toTimestamp(Date.parse(getTimestampAt("08:00")) + index * 30 * SECOND_MS), {
      ...getPositionNorth(metres),
      accuracyM,
    }),
  );
  return getRouteDistanceM([selectReliableFixes(fixes)]);
}

it.each([
  ["one distant fix", [0, 0, 800, 0, 0]],
  ["two consecutive distant fixes", [0, 0, 4000, 4000, 0, 0]],
  ["five minutes at an impossible distance", [0, 0, ...Array(10).fill(4000), 0]],
  ["every fourth fix from another provider", [0, 105, 0, 0, 0, 105, 0, 0, 0, 105, 0]],
  ["two alternating providers", [0, 105, 0, 105, 0, 105, 105, 0, 0]],
])("measures nothing for a stationary phone with %s", (_name, offsets) => {
  expect(measureRouteM(offsets)).toBe(0);
});

it.each([
  ["a walk there and back", [0, 40, 80, 120, 80, 40, 0], 240],
  ["a walk with an outlier", [0, 40, 80, 900, 160, 200], 200],
  ["a drive with stops", [0, 0, 250, 500, 500, 500, 750, 1000, 1000], 1000],
  ["a drive with a U-turn", [0, 250, 500, 750, 500, 250, 0], 1500],
  ["a drive to a car park and back", [0, 0, 300, 300, 300, 300, 300, 0], 600],
])("measures %s in full", (_name, offsets, expectedM) => {
  expect(measureRouteM(offsets)).toBe(expectedM);
});

it("omits the fixes of a cell tower", () => {
  expect(selectReliableFixes([buildFix(getTimestampAt("08:00"), { accuracyM: 3000 })])).toEqual([]);
});
