import { clamp, minBy, range } from "es-toolkit";

import { getDistanceMetres } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";

import { pickJunction } from "./random";
import { type GridPoint, toCoordinates, ZONE_AREAS, type ZoneName } from "../town";

const STEP_BLOCKS = 0.25;
const STEP_COUNT_PER_ZONE = 70;
const TOWN_RADIUS_BLOCKS = 6;

interface Patrol {
  /** Walks 25 metres along the streets, and returns the new position. */
  takeStep: () => GridPoint;
}

function findNearestJunction(position: Coordinates): GridPoint | undefined {
  const offsets = range(-TOWN_RADIUS_BLOCKS, TOWN_RADIUS_BLOCKS + 1);
  const junctions = offsets.flatMap((x) => offsets.map((y): GridPoint => [x, y]));
  return minBy(junctions, (junction) => getDistanceMetres(position, toCoordinates(junction)));
}

export function findZoneAt([x, y]: GridPoint, zoneNames: ZoneName[]): ZoneName | undefined {
  return zoneNames.find((zoneName) => {
    const { west, south, east, north } = ZONE_AREAS[zoneName];
    return west <= x && x <= east && south <= y && y <= north;
  });
}

/** A walk between random junctions that covers each of `zoneNames` in turn. */
export function createPatrol(zoneNames: ZoneName[], startPosition?: Coordinates): Patrol {
  let stepCount = 0;
  function pickDestination(): GridPoint {
    const zoneIndex = Math.floor(stepCount / STEP_COUNT_PER_ZONE) % zoneNames.length;
    return pickJunction(zoneNames[zoneIndex] ?? "Market Square");
  }

  let [x, y] = (startPosition && findNearestJunction(startPosition)) ?? pickDestination();
  let destination = pickDestination();

  return {
    takeStep: () => {
      stepCount++;
      while (x === destination[0] && y === destination[1]) destination = pickDestination();
      if (x === destination[0]) y += clamp(destination[1] - y, -STEP_BLOCKS, STEP_BLOCKS);
      else x += clamp(destination[0] - x, -STEP_BLOCKS, STEP_BLOCKS);
      return [x, y];
    },
  };
}
