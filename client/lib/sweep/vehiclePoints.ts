import { pointOnFeature } from "@turf/point-on-feature";
import { groupBy } from "es-toolkit";
import type { Point } from "geojson";
import type { PointFeature } from "supercluster";

import { toGeoJsonPosition } from "@shared/rules/geometry";
import type { Zone } from "@shared/schemas/zones";

import type { SweepVehicle } from "./sweepVehicles";

export interface ClusterTotals {
  vehicleCount: number;
  flagCount: number;
}

/** One vehicle, or all the vehicles without a position in the zone that `zoneName` names. */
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

function buildVehicleFeatures(vehicles: SweepVehicle[]): PointFeature<VehiclePoint>[] {
  return vehicles.flatMap((vehicle) => {
    if (!vehicle.position) return [];
    const geometry: Point = { type: "Point", coordinates: toGeoJsonPosition(vehicle.position) };
    return buildFeature(geometry, { id: vehicle.id, vehicles: [vehicle], zoneName: null });
  });
}

function buildZoneFeatures(vehicles: SweepVehicle[], zones: Zone[]): PointFeature<VehiclePoint>[] {
  const unpositionedVehicles = vehicles.filter(({ position }) => position === null);
  const vehiclesByZoneId = groupBy(unpositionedVehicles, ({ zoneId }) => zoneId);
  return zones.flatMap(({ id, name, polygon }) => {
    const zoneVehicles = vehiclesByZoneId[id];
    if (!zoneVehicles) return [];
    const { geometry } = pointOnFeature(polygon);
    return buildFeature(geometry, { id, vehicles: zoneVehicles, zoneName: name });
  });
}

/** Returns a point for each vehicle with a position, and one inside each zone for the others. */
export function buildVehiclePoints(
  vehicles: SweepVehicle[],
  zones: Zone[],
): PointFeature<VehiclePoint>[] {
  return [...buildVehicleFeatures(vehicles), ...buildZoneFeatures(vehicles, zones)];
}
