import { clamp } from "es-toolkit";
import type { Point } from "geojson";
import Supercluster, { type AnyProps, type Options, type PointFeature } from "supercluster";

import { TILE_SIZE_POINTS } from "@/services/map";
import { type Bounds, getBounds } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";

/** Points that are still together at this zoom level stay one cluster at any higher one. */
const MAX_CLUSTER_ZOOM = 20;
/** The highest whole zoom level that `MapHandle.fitBounds` reaches on every phone. */
export const MAX_FITTED_ZOOM = 17;

/** `options.radius` is in screen points. */
export function buildClusterIndex<Leaf extends AnyProps, Totals extends AnyProps>(
  features: PointFeature<Leaf>[],
  options: Pick<Options<Leaf, Totals>, "radius" | "maxZoom" | "map" | "reduce">,
): Supercluster<Leaf, Totals> {
  const indexOptions = { extent: TILE_SIZE_POINTS, maxZoom: MAX_CLUSTER_ZOOM, ...options };
  return new Supercluster(indexOptions).load(features);
}

/** Returns the level of an index that is nearest to a map's fractional `zoom`. */
export function toClusterZoom(zoom: number): number {
  return clamp(Math.round(zoom), 0, MAX_CLUSTER_ZOOM);
}

export function toCoordinates({ coordinates: [lng = 0, lat = 0] }: Point): Coordinates {
  return { lat, lng };
}

export interface ClusterExpansion<Leaf> {
  leaves: Leaf[];
  /** The bounds whose fitting splits the cluster, or null if no fit can split it. */
  splitBounds: Bounds | null;
}

export function expandCluster<Leaf extends AnyProps, Totals extends AnyProps>(
  index: Supercluster<Leaf, Totals>,
  clusterId: number,
): ClusterExpansion<Leaf> {
  const features = index.getLeaves(clusterId, Infinity);
  const positions = features.map(({ geometry }) => toCoordinates(geometry));
  const canSplit = index.getClusterExpansionZoom(clusterId) <= MAX_FITTED_ZOOM;
  return {
    leaves: features.map(({ properties }) => properties),
    splitBounds: canSplit ? getBounds([], positions) : null,
  };
}
