import { partition } from "es-toolkit";
import type Supercluster from "supercluster";

import {
  buildClusterIndex,
  expandCluster,
  toClusterZoom,
  toCoordinates,
} from "@/lib/map/clusterIndex";
import type { MapViewport } from "@/services/map";
import type { Bounds } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { Zone } from "@shared/schemas/zones";

import type { SweepVehicle } from "./sweepVehicles";
import { buildVehiclePoints, type ClusterTotals, type VehiclePoint } from "./vehiclePoints";

const CLUSTER_RADIUS_POINTS = 52;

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
  return buildClusterIndex<VehiclePoint, ClusterTotals>(buildVehiclePoints(vehicles, zones), {
    radius: CLUSTER_RADIUS_POINTS,
    map: ({ vehicleCount, flagCount }) => ({ vehicleCount, flagCount }),
    reduce: (totals, { vehicleCount, flagCount }) => {
      totals.vehicleCount += vehicleCount;
      totals.flagCount += flagCount;
    },
  });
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

function listLayerClusters(
  { name, index, maxClusterCount }: VehicleLayer,
  { bounds, zoom }: MapViewport,
): VehicleCluster[] {
  let clusterZoom = toClusterZoom(zoom);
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

  const { leaves, splitBounds } = expandCluster(cluster.index, cluster.clusterId);
  return { vehicles: leaves.flatMap((point) => point.vehicles), splitBounds };
}
