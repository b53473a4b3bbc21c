import { partition } from "es-toolkit";
import type { default as Supercluster, PointFeature } from "supercluster";

import { buildClusterIndex, toClusterZoom, toCoordinates } from "@/lib/map/clusterIndex";
import type { MapViewport } from "@/services/map";
import { type Bounds, getBounds, getDistanceMetres } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { Zone } from "@shared/schemas/zones";

import type { SweepVehicle } from "./sweepVehicles";
import {
  buildVehicleFeatures,
  buildZoneFeatures,
  type ClusterTotals,
  type VehiclePoint,
} from "./vehiclePoints";

const CLUSTER_RADIUS_POINTS = 52;

/** Vehicles that are nearer than this stay one marker at the closest fit of the map. */
const MIN_SPLIT_METRES = 40;

type VehicleIndex = Supercluster<VehiclePoint, ClusterTotals>;

interface VehicleLayer {
  name: string;
  vehicles: SweepVehicle[];
  zoneFeatures: PointFeature<VehiclePoint>[];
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

/** Flags with a position have their own layer, so that a cluster of permits never absorbs one. */
export function buildVehicleLayers(vehicles: SweepVehicle[], zones: Zone[]): VehicleLayer[] {
  const [flags, others] = partition(
    vehicles,
    ({ kind, position }) => kind === "flag" && position !== null,
  );
  return [
    {
      name: "vehicles",
      vehicles: others,
      zoneFeatures: buildZoneFeatures(others, zones),
      maxClusterCount: 130,
    },
    { name: "flags", vehicles: flags, zoneFeatures: [], maxClusterCount: 40 },
  ];
}

function listLayerClusters(
  { name, vehicles, zoneFeatures, maxClusterCount }: VehicleLayer,
  viewport: MapViewport,
): VehicleCluster[] {
  let clusterZoom = toClusterZoom(viewport.zoom);
  const index = buildClusterIndex<VehiclePoint, ClusterTotals>(
    [...buildVehicleFeatures(vehicles, viewport), ...zoneFeatures],
    {
      radius: CLUSTER_RADIUS_POINTS,
      maxZoom: clusterZoom,
      map: ({ vehicleCount, flagCount }) => ({ vehicleCount, flagCount }),
      reduce: (totals, { vehicleCount, flagCount }) => {
        totals.vehicleCount += vehicleCount;
        totals.flagCount += flagCount;
      },
    },
  );

  let features = index.getClusters(viewport.bounds, clusterZoom);
  while (features.length > maxClusterCount && clusterZoom > 0) {
    clusterZoom--;
    features = index.getClusters(viewport.bounds, clusterZoom);
  }

  return features.map(({ geometry, properties }) => {
    const position = toCoordinates(geometry);
    if (!("cluster" in properties)) return { ...properties, position };
    const { cluster_id: clusterId, vehicleCount, flagCount } = properties;
    // Unlike `clusterId`, a member's id is the same after a pan, so the marker is not drawn again.
    const [member] = index.getLeaves(clusterId, 1);
    return {
      id: `${name}:${member?.properties.id}`,
      index,
      clusterId,
      vehicleCount,
      flagCount,
      position,
    };
  });
}

/** Where the viewport's zoom level would exceed a layer's `maxClusterCount`, a lower one is used. */
export function listClusters(layers: VehicleLayer[], viewport: MapViewport): VehicleCluster[] {
  return layers.flatMap((layer) => listLayerClusters(layer, viewport));
}

export function getClusterContents(cluster: VehicleCluster): ClusterContents {
  const points =
    "vehicles" in cluster
      ? [cluster]
      : cluster.index.getLeaves(cluster.clusterId, Infinity).map(({ geometry, properties }) => ({
          ...properties,
          position: toCoordinates(geometry),
        }));
  const positions = points.flatMap(({ vehicles, position }) =>
    vehicles.map((vehicle) => vehicle.position ?? position),
  );
  const canSplit = positions.some(
    (position) => getDistanceMetres(position, cluster.position) > MIN_SPLIT_METRES / 2,
  );
  return {
    vehicles: points.flatMap((point) => point.vehicles),
    splitBounds: canSplit ? getBounds([], positions) : null,
  };
}
