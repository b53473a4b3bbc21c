import { MIN_TOUCH_SIZE } from "@/constants/theme";
import type { MapMarker } from "@/services/map";

/** In points. */
export const MARKER_DIAMETERS = { dot: 14, pin: 20, self: 18, badge: 32 };
/** A larger pin would not fit in its frame. */
const SELECTED_DIAMETERS = { ...MARKER_DIAMETERS, dot: 22, badge: 40 };

export const HALO_Z_INDEX = 0;
const Z_INDEXES = { self: 1, dot: 2, pin: 2, badge: 3, selected: 4 };

export function getMarkerDiameter({ shape, isSelected }: MapMarker): number {
  return isSelected ? SELECTED_DIAMETERS[shape] : MARKER_DIAMETERS[shape];
}

export function getMarkerZIndex({ shape, isSelected }: MapMarker): number {
  return Z_INDEXES[isSelected ? "selected" : shape];
}

/** The square around a symbol. That of `self` is small, so that markers below it receive presses. */
export function getMarkerFrameSize({ shape }: MapMarker): number {
  return shape === "self" ? MARKER_DIAMETERS.self : MIN_TOUCH_SIZE;
}
