import { range, sumBy } from "es-toolkit";

import type { Bounds } from "@shared/rules/geometry";
import { HOUR_MS } from "@shared/rules/time";
import { buildPermit, buildZone, getTimestampFromNow, ZONE_CENTRE } from "@test/factories/entities";
import { buildSweepPin, buildSweepVehicles } from "@test/factories/sweep";

import { buildSweepMarkers } from "./sweepMarkers";
import { buildVehicleLayers, listClusters } from "./vehicleClusters";

const BOUNDS: Bounds = [-2, 50.7, -1.9, 50.8];
const FIX = { ...ZONE_CENTRE, accuracyM: 5, at: getTimestampFromNow(0) };
const NO_SOURCES = { clusters: [], pins: [], fix: null, userId: "user-1", nowMs: Date.now() };

describe("with 20,000 vehicles and 2,000 pins in view", async () => {
  const zone = buildZone();
  const pins = range(2000).map(() => buildSweepPin());
  const permits = range(20_000).map((index) =>
    buildPermit({
      plate: `AB${index}`,
      zoneIds: [zone.id],
      lat: ZONE_CENTRE.lat + Math.floor(index / 200) * 0.0001,
      lng: ZONE_CENTRE.lng + (index % 200) * 0.0001,
    }),
  );
  const layers = buildVehicleLayers(await buildSweepVehicles({ permits }, [zone]), [zone]);
  const clustersByZoom = range(23).map((zoom) => listClusters(layers, { bounds: BOUNDS, zoom }));

  it("gives the map at most 200 markers at any zoom level", () => {
    const markerCounts = clustersByZoom.map(
      (clusters) => buildSweepMarkers({ ...NO_SOURCES, clusters, pins, fix: FIX }, BOUNDS).length,
    );

    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(200);
  });

  it("counts every vehicle at any zoom level", () => {
    const totals = clustersByZoom.map((clusters) =>
      sumBy(clusters, (cluster) => cluster.vehicleCount),
    );

    expect(new Set(totals)).toEqual(new Set([20_000]));
  });
});

it.each([
  { vehicleCount: 1, flagCount: 1, label: "!", tone: "warning" },
  { vehicleCount: 24, flagCount: 1, label: "24", tone: "warning" },
  { vehicleCount: 999, flagCount: 0, label: "999", tone: "success" },
  { vehicleCount: 20_500, flagCount: 0, label: "20k", tone: "success" },
])(
  "draws $vehicleCount vehicles with $flagCount flags as $label in $tone",
  ({ label, tone, ...totals }) => {
    const clusters = [
      { id: "zone-1", vehicles: [], zoneName: "Market Square", position: ZONE_CENTRE, ...totals },
    ];

    expect(buildSweepMarkers({ ...NO_SOURCES, clusters }, BOUNDS)).toMatchObject([{ label, tone }]);
  },
);

it("draws one permit as an icon", async () => {
  const zone = buildZone();
  const permits = [buildPermit({ zoneIds: [zone.id], ...ZONE_CENTRE })];
  const layers = buildVehicleLayers(await buildSweepVehicles({ permits }, [zone]), [zone]);
  const clusters = listClusters(layers, { bounds: BOUNDS, zoom: 16 });

  expect(buildSweepMarkers({ ...NO_SOURCES, clusters }, BOUNDS)).toMatchObject([{ icon: "award" }]);
});

it("raises only the pin that the user has just dropped", () => {
  const pins = [0, -HOUR_MS].map((offsetMs) =>
    buildSweepPin({ agentId: NO_SOURCES.userId, createdAt: getTimestampFromNow(offsetMs) }),
  );

  const markers = buildSweepMarkers({ ...NO_SOURCES, pins }, BOUNDS);

  expect(markers.map(({ isSelected }) => isSelected)).toEqual([true, false]);
});

it("omits a pin outside the bounds", () => {
  const pins = [buildSweepPin({ lat: 52 })];

  expect(buildSweepMarkers({ ...NO_SOURCES, pins }, BOUNDS)).toEqual([]);
});

it("draws a stale position in grey", () => {
  const fix = { ...FIX, at: getTimestampFromNow(-HOUR_MS) };

  expect(buildSweepMarkers({ ...NO_SOURCES, fix }, BOUNDS)).toMatchObject([
    { tone: "foregroundMuted", accessibilityLabel: "Your last known position" },
  ]);
});
