import { pointOnFeature } from "@turf/point-on-feature";
import { groupBy } from "es-toolkit";
import type { Point } from "geojson";
import type { PointFeature } from "supercluster";

import { toClusterZoom } from "@/lib/map/clusterIndex";
import { type MapViewport, TILE_SIZE_POINTS } from "@/services/map";
import { isInBounds } from "@shared/rules/geometry";
import type { Zone } from "@shared/schemas/zones";

import type { SweepVehicle } from "./sweepVehicles";

const CELL_SIZE_POINTS = 26;

export interface ClusterTotals {
  vehicleCount: number;
  flagCount: number;
}

/** The vehicles of one grid cell, or all the vehicles without a position in the zone that `zoneName` names. */
export interface VehiclePoint extends ClusterTotals {
  id: string;
  vehicles: SweepVehicle[];
  zoneName: string | null;
}

function buildFeature(
  geometry: Point,
  point: Omit<VehiclePoint, keyof ClusterTotals>,
): PointFeature<VehiclePoint> {
  const vehicleCount = point.vehicles.length;
  const flagCount = point.vehicles.filter(({ kind }) => kind === "flag").length;
  return { type: "Feature", geometry, properties: { ...point, vehicleCount, flagCount } };
}

/** Gathers the vehicles in view into cells, so that their number does not decide the cost of clustering. */
export function buildVehicleFeatures(
  vehicles: SweepVehicle[],
  { bounds, zoom }: MapViewport,
): PointFeature<VehiclePoint>[] {
  const cellDegrees = (360 * CELL_SIZE_POINTS) / (TILE_SIZE_POINTS * 2 ** toClusterZoom(zoom));
  const cells = new Map<string, { vehicles: SweepVehicle[]; latSum: number; lngSum: number }>();
  for (const vehicle of vehicles) {
    if (!vehicle.position || !isInBounds(vehicle.position, bounds)) continue;
    const { lat, lng } = vehicle.position;
    const key = `${Math.floor(lat / cellDegrees)}:${Math.floor(lng / cellDegrees)}`;
    const cell = cells.get(key) ?? { vehicles: [], latSum: 0, lngSum: 0 };
    cell.vehicles.push(vehicle);
    cell.latSum += lat;
    cell.lngSum += lng;
    cells.set(key, cell);
  }

  return [...cells].map(([key, cell]) => {
    const coordinates = [cell.lngSum / cell.vehicles.length, cell.latSum / cell.vehicles.length];
    return buildFeature(
      { type: "Point", coordinates },
      { id: cell.vehicles[0]?.id ?? key, vehicles: cell.vehicles, zoneName: null },
    );
  });
}

/** Returns one point inside each zone, for its vehicles without a position. */
export function buildZoneFeatures(
  vehicles: SweepVehicle[],
  zones: Zone[],
): PointFeature<VehiclePoint>[] {
  const unpositionedVehicles = vehicles.filter(({ position }) => position === null);
  const vehiclesByZoneId = groupBy(unpositionedVehicles, ({ zoneId }) => zoneId);
  return zones.flatMap(({ id, name, polygon }) => {
    const zoneVehicles = vehiclesByZoneId[id];
    if (!zoneVehicles) return [];
    const { geometry } = pointOnFeature(polygon);
    return buildFeature(geometry, { id, vehicles: zoneVehicles, zoneName: name });
  });
}
