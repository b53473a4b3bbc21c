import { buildZone, ZONE_CENTRE } from "@test/factories/entities";
import { buildSweepPin } from "@test/factories/sweep";

import { listZoneSweeps } from "./zoneSweeps";

const market = buildZone({ name: "Market Square" });
const station = buildZone({ name: "Station Road" }, { lat: 50.73, lng: -1.97 });
const quay = buildZone({ name: "Quay Garage" }, { lat: 50.74, lng: -1.96 });
const zones = [market, station, quay];
const pins = [
  buildSweepPin({ zoneId: market.id, createdAt: "2027-01-07T11:00:00.000Z" }),
  buildSweepPin({ zoneId: market.id, createdAt: "2027-01-07T08:00:00.000Z" }),
  buildSweepPin({ zoneId: station.id, createdAt: "2027-01-07T09:00:00.000Z" }),
];

it("takes a zone's sweep time from its newest pin", () => {
  expect(listZoneSweeps([market], pins, null)).toMatchObject([
    { lastSweptAt: "2027-01-07T11:00:00.000Z" },
  ]);
});

it("orders the longest unswept zone first", () => {
  expect(listZoneSweeps(zones, pins, null).map(({ zone }) => zone)).toEqual([
    quay,
    station,
    market,
  ]);
});

it("puts the user's current zone before the others", () => {
  expect(listZoneSweeps(zones, pins, ZONE_CENTRE)[0]).toMatchObject({
    zone: market,
    isCurrent: true,
  });
});
