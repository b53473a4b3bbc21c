import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { useColourScheme, usePalette } from "@/context/ColourSchemeContext";
import type { MapViewProps } from "@/services/map";
import type { Coordinates } from "@shared/schemas/common";
import type { ZoneGeometry } from "@shared/schemas/zones";

import { BASEMAP_COLOURS, LANDMARKS, STREETS } from "./basemap";
import type { ScreenPoint } from "./projection";

interface MapShapesProps extends Pick<MapViewProps, "zones" | "lines"> {
  zoom: number;
  toScreenPoint: (position: Coordinates) => ScreenPoint;
}

export function MapShapes({
  zones = [],
  lines = [],
  zoom,
  toScreenPoint,
}: MapShapesProps): ReactNode {
  const palette = usePalette();
  const basemapColours = BASEMAP_COLOURS[useColourScheme()];
  const streetWidth = 2 ** (zoom - 13.4);

  function buildLinePath(points: Coordinates[]): string {
    return `M${points
      .map(toScreenPoint)
      .map(({ x, y }) => `${x} ${y}`)
      .join("L")}`;
  }

  function buildZonePath({ type, coordinates }: ZoneGeometry): string {
    const rings = type === "Polygon" ? coordinates : coordinates.flat();
    return rings
      .map((ring) => `${buildLinePath(ring.map(([lng, lat]) => ({ lat, lng })))}Z`)
      .join("");
  }

  return (
    <Svg width="100%" height="100%" aria-hidden>
      <Rect width="100%" height="100%" fill={basemapColours.block} />
      {STREETS.map(({ points, isMainRoad }, index) => (
        <Path
          key={index}
          d={buildLinePath(points)}
          stroke={basemapColours.street}
          strokeWidth={isMainRoad ? 2 * streetWidth : streetWidth}
        />
      ))}
      {LANDMARKS.map(({ kind, corners }, index) => (
        <Path key={index} d={buildLinePath(corners)} fill={basemapColours[kind]} />
      ))}
      {zones.map((zone) => (
        <Path
          key={zone.id}
          d={buildZonePath(zone.polygon)}
          fill={palette.primary}
          fillOpacity={0.14}
          fillRule="evenodd"
          stroke={palette.primary}
          strokeWidth={2}
        />
      ))}
      {lines.map((line) => (
        <Path
          key={line.id}
          d={buildLinePath(line.points)}
          fill="none"
          stroke={palette[line.tone]}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
