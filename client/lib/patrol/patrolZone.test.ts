import { buildZone } from "@test/factories/entities";
import { buildFix } from "@test/factories/issuing";

import { followPosition } from "./patrolZone";

const [market, garage] = [buildZone(), buildZone()];
const inMarket = { zoneId: market.id, isPicked: false, gpsZoneId: market.id };

function buildDetection(...detectedZones) {
  return { freshFix: buildFix(), currentZone: detectedZones[0] ?? null, detectedZones };
}

it("follows the officer into another zone", () => {
  expect(followPosition(inMarket, buildDetection(garage, market)).zoneId).toBe(garage.id);
});

it("keeps the zone while GPS shows none", () => {
  expect(followPosition(inMarket, buildDetection())).toBe(inMarket);
});

it("keeps a zone that was picked against GPS", () => {
  const picked = { ...inMarket, zoneId: garage.id, isPicked: true };

  expect(followPosition(picked, buildDetection(market))).toBe(picked);
});

it.each([
  ["keeps a picked zone that is still near", [garage, market], market],
  ["leaves a picked zone that is no longer near", [garage], garage],
])("%s", (_description, zones, expectedZone) => {
  const picked = { ...inMarket, isPicked: true };

  expect(followPosition(picked, buildDetection(...zones)).zoneId).toBe(expectedZone.id);
});
