import { type Bounds, findZonesContainingPoint } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import {
  buildFlag,
  buildPermit,
  buildSquareRing,
  buildZone,
  ZONE_CENTRE,
} from "@test/factories/entities";
import { buildSweepVehicles } from "@test/factories/sweep";

import { buildVehicleLayers, getClusterContents, listClusters } from "./vehicleClusters";

const BOUNDS: Bounds = [-2, 50.7, -1.96, 50.74];
/** About 70 m east of `ZONE_CENTRE`. */
const NEARBY_POSITION = { ...ZONE_CENTRE, lng: ZONE_CENTRE.lng + 0.001 };

async function clusterPermits(positions: (Coordinates | null)[], zoom: number, zone = buildZone()) {
  const permits = positions.map((position, index) =>
    buildPermit({ plate: `AB${index}`, zoneIds: [zone.id], ...position }),
  );
  const layers = buildVehicleLayers(await buildSweepVehicles({ permits }, [zone]), [zone]);
  return listClusters(layers, { bounds: BOUNDS, zoom }).map((cluster) => ({
    ...cluster,
    ...getClusterContents(cluster),
  }));
}

it("groups nearby vehicles when zoomed out", async () => {
  expect(await clusterPermits([ZONE_CENTRE, NEARBY_POSITION], 13)).toMatchObject([
    { vehicleCount: 2, splitBounds: expect.any(Array) },
  ]);
});

it("separates nearby vehicles at street level", async () => {
  expect(await clusterPermits([ZONE_CENTRE, NEARBY_POSITION], 17)).toHaveLength(2);
});

it("cannot split vehicles at one position, even at the highest zoom level", async () => {
  expect(await clusterPermits([ZONE_CENTRE, ZONE_CENTRE], 22)).toMatchObject([
    { vehicleCount: 2, splitBounds: null },
  ]);
});

it("counts a zone's vehicles without a position in one marker", async () => {
  expect(await clusterPermits([null, null, null], 20)).toMatchObject([
    { vehicleCount: 3, zoneName: "Market Square", splitBounds: null },
  ]);
});

it("puts that marker inside a zone whose centre is a hole", async () => {
  const coordinates = [buildSquareRing(ZONE_CENTRE), buildSquareRing(ZONE_CENTRE, 0.001)];
  const zone = buildZone({ polygon: { type: "Polygon", coordinates } });

  const clusters = await clusterPermits([null], 17, zone);

  expect(clusters.flatMap(({ position }) => findZonesContainingPoint([zone], position))).toEqual([
    zone,
  ]);
});

it("includes vehicles without a position in the count of a larger cluster", async () => {
  expect(await clusterPermits([null, null, NEARBY_POSITION], 13)).toMatchObject([
    { vehicleCount: 3 },
  ]);
});

it("keeps a flag out of a cluster of permits", async () => {
  const zone = buildZone();
  const flags = [buildFlag({ plate: "YE19KPD", zoneId: zone.id, ...NEARBY_POSITION })];
  const permits = [buildPermit({ zoneIds: [zone.id], ...ZONE_CENTRE })];
  const layers = buildVehicleLayers(await buildSweepVehicles({ flags, permits }, [zone]), [zone]);

  const clusters = listClusters(layers, { bounds: BOUNDS, zoom: 13 });

  expect(clusters).toMatchObject([{ flagCount: 0 }, { flagCount: 1 }]);
});
