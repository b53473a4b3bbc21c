import { clamp } from "es-toolkit";

import { TILE_SIZE_POINTS } from "@/services/map";
import type { Bounds } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";

const MIN_ZOOM = 2;
const MAX_ZOOM = 20;
const MAX_FITTED_ZOOM = 17.5;
const FIT_MARGIN = 24;

export interface Camera {
  centre: Coordinates;
  zoom: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

/** Points per degree. Over a town, Web Mercator is close enough to linear. */
function getScale({ centre, zoom }: Camera): ScreenPoint {
  const x = (TILE_SIZE_POINTS * 2 ** zoom) / 360;
  return { x, y: x / Math.cos((centre.lat * Math.PI) / 180) };
}

export function projectPosition(
  position: Coordinates,
  camera: Camera,
  size: ViewSize,
): ScreenPoint {
  const scale = getScale(camera);
  return {
    x: size.width / 2 + (position.lng - camera.centre.lng) * scale.x,
    y: size.height / 2 - (position.lat - camera.centre.lat) * scale.y,
  };
}

/** Moves the map's content by `offset` points. */
export function panCamera(camera: Camera, offset: ScreenPoint): Camera {
  const scale = getScale(camera);
  const { lat, lng } = camera.centre;
  return { ...camera, centre: { lat: lat + offset.y / scale.y, lng: lng - offset.x / scale.x } };
}

export function zoomCamera(camera: Camera, zoomChange: number): Camera {
  return { ...camera, zoom: clamp(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM) };
}

export function getVisibleBounds(camera: Camera, { width, height }: ViewSize): Bounds {
  const northWest = panCamera(camera, { x: width / 2, y: height / 2 }).centre;
  const southEast = panCamera(camera, { x: -width / 2, y: -height / 2 }).centre;
  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

export function fitCamera(
  [west, south, east, north]: Bounds,
  size: ViewSize,
  insets = { top: 0, bottom: 0 },
): Camera {
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const scale = getScale({ centre, zoom: 0 });
  const width = Math.max(1, size.width - 2 * FIT_MARGIN);
  const height = Math.max(1, size.height - insets.top - insets.bottom - 2 * FIT_MARGIN);
  const magnification = Math.min(
    width / ((east - west) * scale.x),
    height / ((north - south) * scale.y),
  );
  const zoom = clamp(Math.log2(magnification), MIN_ZOOM, MAX_FITTED_ZOOM);
  return panCamera({ centre, zoom }, { x: 0, y: (insets.top - insets.bottom) / 2 });
}
