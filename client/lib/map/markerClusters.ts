import type { PointFeature } from "supercluster";

import type { MapMarker } from "@/services/map";
import { type Bounds, toGeoJsonPosition } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";

import {
  buildClusterIndex,
  type ClusterExpansion,
  expandCluster,
  toClusterZoom,
  toCoordinates,
} from "./clusterIndex";

const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

export interface MarkerCluster<Marker> extends ClusterExpansion<Marker> {
  centre: Coordinates;
}

function toFeature<Marker extends MapMarker>(marker: Marker): PointFeature<Marker> {
  const coordinates = toGeoJsonPosition(marker.position);
  return { type: "Feature", geometry: { type: "Point", coordinates }, properties: marker };
}

/** Groups `markers` that are within `radiusPoints` at `zoom`. Any other is a cluster of one. */
export function clusterMarkers<Marker extends MapMarker>(
  markers: Marker[],
  zoom: number,
  radiusPoints: number,
): MarkerCluster<Marker>[] {
  const clusterZoom = toClusterZoom(zoom);
  const radius = radiusPoints * 2 ** (clusterZoom - zoom);
  const index = buildClusterIndex(markers.map(toFeature), { radius });
  return index
    .getClusters(WORLD_BOUNDS, clusterZoom)
    .map(({ geometry, properties }) =>
      "cluster" in properties
        ? { centre: toCoordinates(geometry), ...expandCluster(index, properties.cluster_id) }
        : { centre: properties.position, leaves: [properties], splitBounds: null },
    );
}
