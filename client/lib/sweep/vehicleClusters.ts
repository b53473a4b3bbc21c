import { clamp, partition } from "es-toolkit";
import type { Point } from "geojson";
import Supercluster from "supercluster";

import type { MapViewport } from "@/services/map";
import { type Bounds, getBounds } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { Zone } from "@shared/schemas/zones";

import type { SweepVehicle } from "./sweepVehicles";
import { buildVehiclePoints, type ClusterTotals, type VehiclePoint } from "./vehiclePoints";

const TILE_SIZE_POINTS = 256;
const CLUSTER_RADIUS_POINTS = 52;
/** Vehicles that are still together at this zoom level stay one cluster at any higher one. */
const MAX_CLUSTER_ZOOM = 20;
/** The highest whole zoom level that `MapHandle.fitBounds` reaches on every phone. */
const MAX_FITTED_ZOOM = 17;

type VehicleIndex = Supercluster<VehiclePoint, ClusterTotals>;

interface VehicleLayer {
  name: string;
  index: VehicleIndex;
  maxClusterCount: number;
}

interface PointGroup extends ClusterTotals {
  id: string;
  index: VehicleIndex;
  clusterId: number;
}

export type VehicleCluster = (VehiclePoint | PointGroup) & { position: Coordinates };

export interface ClusterContents {
  vehicles: SweepVehicle[];
  /** The bounds whose fitting splits the cluster, or null if no fit can split it. */
  splitBounds: Bounds | null;
}

function buildIndex(vehicles: SweepVehicle[], zones: Zone[]): VehicleIndex {
  return new Supercluster<VehiclePoint, ClusterTotals>({
    extent: TILE_SIZE_POINTS,
    radius: CLUSTER_RADIUS_POINTS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ vehicleCount, flagCount }) => ({ vehicleCount, flagCount }),
    reduce: (totals, { vehicleCount, flagCount }) => {
      totals.vehicleCount += vehicleCount;
      totals.flagCount += flagCount;
    },
  }).load(buildVehiclePoints(vehicles, zones));
}

/** Flags with a position have their own layer, so that a cluster of permits never absorbs one. */
export function buildVehicleLayers(vehicles: SweepVehicle[], zones: Zone[]): VehicleLayer[] {
  const [flags, others] = partition(
    vehicles,
    ({ kind, position }) => kind === "flag" && position !== null,
  );
  return [
    { name: "vehicles", index: buildIndex(others, zones), maxClusterCount: 130 },
    { name: "flags", index: buildIndex(flags, zones), maxClusterCount: 40 },
  ];
}

function toCoordinates({ coordinates: [lng = 0, lat = 0] }: Point): Coordinates {
  return { lat, lng };
}

function listLayerClusters(
  { name, index, maxClusterCount }: VehicleLayer,
  { bounds, zoom }: MapViewport,
): VehicleCluster[] {
  let clusterZoom = clamp(Math.round(zoom), 0, MAX_CLUSTER_ZOOM);
  let features = index.getClusters(bounds, clusterZoom);
  while (features.length > maxClusterCount && clusterZoom > 0) {
    clusterZoom--;
    features = index.getClusters(bounds, clusterZoom);
  }

  return features.map(({ geometry, properties }) => {
    const position = toCoordinates(geometry);
    if (!("cluster" in properties)) return { ...properties, position };
    const { cluster_id: clusterId, vehicleCount, flagCount } = properties;
    return { id: `${name}:${clusterId}`, index, clusterId, vehicleCount, flagCount, position };
  });
}

/** Where the viewport's zoom level would exceed a layer's `maxClusterCount`, a lower one is used. */
export function listClusters(layers: VehicleLayer[], viewport: MapViewport): VehicleCluster[] {
  return layers.flatMap((layer) => listLayerClusters(layer, viewport));
}

export function getClusterContents(cluster: VehicleCluster): ClusterContents {
  if ("vehicles" in cluster) return { vehicles: cluster.vehicles, splitBounds: null };

  const { index, clusterId } = cluster;
  const leaves = index.getLeaves(clusterId, Infinity);
  const positions = leaves.map(({ geometry }) => toCoordinates(geometry));
  const canSplit = index.getClusterExpansionZoom(clusterId) <= MAX_FITTED_ZOOM;
  return {
    vehicles: leaves.flatMap(({ properties }) => properties.vehicles),
    splitBounds: canSplit ? getBounds([], positions) : null,
  };
}
