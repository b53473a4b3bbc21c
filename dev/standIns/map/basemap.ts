import { range } from "es-toolkit";

import { listCorners, toCoordinates } from "@dev/town";

const GRID_RADIUS = 30;

export const BASEMAP_COLOURS = {
  light: { block: "#E2E8EF", street: "#FFFFFF", park: "#CFE6D2", water: "#B7D6EE" },
  dark: { block: "#0E141B", street: "#212B36", park: "#10241B", water: "#0A1D31" },
};

export const STREETS = range(-GRID_RADIUS, GRID_RADIUS + 1).flatMap((offset) => {
  const isMainRoad = offset % 4 === 0;
  return [
    {
      isMainRoad,
      points: [toCoordinates([offset, -GRID_RADIUS]), toCoordinates([offset, GRID_RADIUS])],
    },
    {
      isMainRoad,
      points: [toCoordinates([-GRID_RADIUS, offset]), toCoordinates([GRID_RADIUS, offset])],
    },
  ];
});

export const LANDMARKS = [
  {
    kind: "water",
    corners: listCorners({
      west: -GRID_RADIUS,
      south: -GRID_RADIUS,
      east: GRID_RADIUS,
      north: -6.2,
    }),
  },
  { kind: "water", corners: listCorners({ west: -7.8, south: -7, east: -2.2, north: -3.2 }) },
  { kind: "park", corners: listCorners({ west: -3.9, south: 4.1, east: -1.1, north: 5.9 }) },
  { kind: "park", corners: listCorners({ west: 4.1, south: 0.1, east: 6.9, north: 1.9 }) },
] as const;
