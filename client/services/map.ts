import type { FeatherIconName } from "@react-native-vector-icons/feather";
import type { Ref } from "react";

import type { Tone } from "@/constants/theme";
import type { Bounds } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { ZoneGeometry } from "@shared/schemas/zones";

/** The width of the world at zoom level 0. */
export const TILE_SIZE_POINTS = 256;

export interface MapZone {
  id: string;
  name: string;
  polygon: ZoneGeometry;
}

export interface MapLine {
  id: string;
  points: Coordinates[];
  tone: Tone;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  tone: Tone;
  /**
   * `dot` is 14 points wide, and `badge` is 32 and shows `label` or `icon`. A `pin` has its tip at
   * `position`. `self` is a dot below every other marker.
   */
  shape: "dot" | "badge" | "pin" | "self";
  /** At most three characters: a count, an event number, initials or "!". */
  label?: string;
  icon?: FeatherIconName;
  /** Draws the marker above the others, and a dot or badge also larger. */
  isSelected?: boolean;
  accessibilityLabel: string;
}

export interface MapViewport {
  bounds: Bounds;
  /** The Web Mercator zoom level, for tiles of `TILE_SIZE_POINTS`. */
  zoom: number;
}

export interface MapHandle {
  /** Animates to show `bounds`. The view never closes in beyond street level. */
  fitBounds: (bounds: Bounds) => void;
}

/** The view fills its parent, and follows the app's colour scheme. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialBounds: Bounds;
  zones?: MapZone[];
  lines?: MapLine[];
  markers?: MapMarker[];
  /** The points at each edge that overlays cover. Bounds are fitted between them. */
  insets?: { top: number; bottom: number };
  /** False disables panning and zooming, for a map inside a scroll view. */
  isInteractive?: boolean;
  onMarkerPress?: (markerId: string) => void;
  /** Called once the map is ready, and for each fit, pan or zoom. */
  onViewportChange?: (viewport: MapViewport) => void;
}
