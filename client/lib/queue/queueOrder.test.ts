import { MINUTE_MS } from "@shared/rules/time";
import { buildFlag, buildZone, getTimestampFromNow, ZONE_CENTRE } from "@test/factories/entities";

import { createDistanceMeasure, formatItemDistance, sortFlags } from "./queueOrder";

const zone = buildZone();

/** One thousandth of a degree of latitude is 111 metres. The zone ends at 0.002 degrees. */
function getPointNorth(degrees) {
  return { ...ZONE_CENTRE, lat: ZONE_CENTRE.lat + degrees };
}

function buildItem(ageMinutes, overrides = {}) {
  const flaggedAt = getTimestampFromNow(-ageMinutes * MINUTE_MS);
  return buildFlag({ zoneId: zone.id, flaggedAt, ...overrides });
}

describe("the distance of an item", () => {
  it.each([
    ["is measured to the flag", ZONE_CENTRE, getPointNorth(0.001), "110 m"],
    [
      "is measured to the zone's edge without a flag position",
      getPointNorth(0.005),
      {},
      "330 m to zone",
    ],
    ["is not invented inside the zone", ZONE_CENTRE, {}, "In this zone"],
    ["is absent without the user's position", null, getPointNorth(0.001), null],
  ])("%s", (_title, origin, flagPosition, expectedText) => {
    const item = buildItem(1, flagPosition);

    const metres = createDistanceMeasure(origin, [zone])(item);

    expect(formatItemDistance(item, metres)).toBe(expectedText);
  });
});

describe("sortFlags", () => {
  const nearItem = buildItem(1, getPointNorth(0.001));
  const farItem = buildItem(2, getPointNorth(0.002));
  const unmeasuredItem = buildItem(3, { zoneId: buildZone().id });
  const items = [farItem, unmeasuredItem, nearItem];
  const measureDistance = createDistanceMeasure(ZONE_CENTRE, [zone]);

  it("orders by distance, with unknown distances last", () => {
    expect(sortFlags(items, "nearest", measureDistance)).toEqual([
      nearItem,
      farItem,
      unmeasuredItem,
    ]);
  });

  it("orders by age", () => {
    expect(sortFlags(items, "oldest", measureDistance)).toEqual([
      unmeasuredItem,
      farItem,
      nearItem,
    ]);
  });

  it("orders by age when no distance is known", () => {
    expect(sortFlags(items, "nearest", () => null)).toEqual([unmeasuredItem, farItem, nearItem]);
  });
});
