import { buildSquareRing } from "@test/factories/entities";

import { findZonesContainingPoint } from "./geometry";

const CENTRE = { lat: 51, lng: -1 };

function buildPolygonZone(...rings) {
  return { polygon: { type: "Polygon", coordinates: rings } };
}

describe("findZonesContainingPoint", () => {
  it("orders overlapping zones from the smallest", () => {
    const largeZone = buildPolygonZone(buildSquareRing(CENTRE, 0.01));
    const smallZone = buildPolygonZone(buildSquareRing(CENTRE, 0.001));

    const zones = findZonesContainingPoint([largeZone, smallZone], CENTRE);

    expect(zones).toEqual([smallZone, largeZone]);
  });

  it("excludes a zone when the point is in its hole", () => {
    const zone = buildPolygonZone(buildSquareRing(CENTRE, 0.01), buildSquareRing(CENTRE, 0.001));

    expect(findZonesContainingPoint([zone], CENTRE)).toEqual([]);
  });

  it("finds a point in the second part of a MultiPolygon", () => {
    const coordinates = [[buildSquareRing({ lat: 52, lng: 0 })], [buildSquareRing(CENTRE)]];
    const zone = { polygon: { type: "MultiPolygon", coordinates } };

    expect(findZonesContainingPoint([zone], CENTRE)).toEqual([zone]);
  });
});
