import type { LatLng, Region } from "react-native-maps";

import { type MapViewport, type MapZone, TILE_SIZE_POINTS } from "@/services/map";
import { getPolygonParts } from "@shared/rules/geoJson";
import type { Bounds } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";

/** A fitted region is this much larger than its bounds, so that markers at the edge are whole. */
const FIT_MARGIN_FACTOR = 1.25;

/** On a map 390 points wide this is zoom level 18, which shows a few streets. */
const MIN_LONGITUDE_DELTA = 0.0022;
const MIN_LATITUDE_DELTA = 0.0005;

interface ZonePolygon {
  key: string;
  outline: LatLng[];
  holes: LatLng[][];
}

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Returns one polygon for each part of `zone`, because the library draws no MultiPolygon. */
export function toZonePolygons({ id, polygon }: MapZone): ZonePolygon[] {
  return getPolygonParts(polygon).map((rings, partIndex) => {
    const [outline = [], ...holes] = rings.map((ring) =>
      ring.map(([lng, lat]) => toLatLng({ lat, lng })),
    );
    return { key: `${id}:${partIndex}`, outline, holes };
  });
}

export function toFittedRegion([west, south, east, north]: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max((north - south) * FIT_MARGIN_FACTOR, MIN_LATITUDE_DELTA),
    longitudeDelta: Math.max((east - west) * FIT_MARGIN_FACTOR, MIN_LONGITUDE_DELTA),
  };
}

/** Returns what a map of `aspectRatio`, its width divided by its height, shows to fit `region`. */
export function toVisibleRegion(region: Region, aspectRatio: number): Region {
  const { latitude, latitudeDelta, longitudeDelta } = region;
  const deltaRatio = aspectRatio / Math.cos((latitude * Math.PI) / 180);
  return {
    ...region,
    latitudeDelta: Math.max(latitudeDelta, longitudeDelta / deltaRatio),
    longitudeDelta: Math.max(longitudeDelta, latitudeDelta * deltaRatio),
  };
}

/** The zoom level is derived from `mapWidth`, in points, because Apple Maps reports none. */
export function toViewport(region: Region, mapWidth: number): MapViewport {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    bounds: [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ],
    zoom: Math.log2((360 / longitudeDelta) * (mapWidth / TILE_SIZE_POINTS)),
  };
}
