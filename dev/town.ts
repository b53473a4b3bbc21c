import type { Coordinates } from "@shared/schemas/common";

/** Westhaven, the invented town of the seed data and the map stand-in, is a rotated street grid. */
const ORIGIN: Coordinates = { lat: 50.7192, lng: -1.9808 };
const BLOCK_METRES = 100;
const ROTATION_RADIANS = (14 * Math.PI) / 180;
const METRES_PER_DEGREE = 111_320;

/** A position in blocks from the town centre. Streets run along whole numbers. */
export type GridPoint = [x: number, y: number];

export interface GridArea {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const ZONE_AREAS = {
  "Market Square": { west: -2, south: -2, east: 2, north: 2 },
  "Station Road": { west: 0, south: 3, east: 3, north: 6 },
  "Quay Garage": { west: -1, south: -5, east: 1, north: -3 },
  "Harbour View": { west: -6, south: -2, east: -3, north: 2 },
} satisfies Record<string, GridArea>;
export type ZoneName = keyof typeof ZONE_AREAS;

export function toCoordinates([x, y]: GridPoint): Coordinates {
  const [sine, cosine] = [Math.sin(ROTATION_RADIANS), Math.cos(ROTATION_RADIANS)];
  const eastMetres = (x * cosine - y * sine) * BLOCK_METRES;
  const northMetres = (x * sine + y * cosine) * BLOCK_METRES;
  return {
    lat: ORIGIN.lat + northMetres / METRES_PER_DEGREE,
    lng: ORIGIN.lng + eastMetres / (METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)),
  };
}

/** Returns the corners of `area` as a closed ring. */
export function listCorners({ west, south, east, north }: GridArea): Coordinates[] {
  const corners: GridPoint[] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return corners.map(toCoordinates);
}
