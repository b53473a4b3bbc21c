import { toGeoJsonPosition } from "@shared/rules/geometry";
import type { ViolationCode } from "@shared/schemas/violationCodes";
import type { ZoneGeometry } from "@shared/schemas/zones";

import { deriveId } from "./random";
import { type GridArea, listCorners, ZONE_AREAS, type ZoneName } from "../town";

/** A zone includes both kerbs of the streets on its edge. */
const ZONE_MARGIN_BLOCKS = 0.25;

export const ZONE_NAMES = Object.keys(ZONE_AREAS) as ZoneName[];

function buildViolationCode(
  code: string,
  description: string,
  pounds: number,
  rules: Partial<ViolationCode> = {},
): ViolationCode {
  const id = deriveId(`code ${code}`);
  return {
    id,
    code,
    description,
    amountMinor: pounds * 100,
    currency: "GBP",
    observationMinutes: null,
    appliesAtAllTimes: false,
    appliesWhenAuthorised: false,
    ...rules,
  };
}

const UNCONDITIONAL = { appliesAtAllTimes: true, appliesWhenAuthorised: true };

export const LOADING_BAY_CODE = buildViolationCode("25", "Loading bay, not loading", 100, {
  observationMinutes: 5,
});

export const VIOLATION_CODES = [
  buildViolationCode("01", "Parked on a yellow line", 100, UNCONDITIONAL),
  buildViolationCode("05", "Paid time expired", 70),
  buildViolationCode("06", "No valid payment", 70),
  buildViolationCode("12", "No permit in a permit bay", 100),
  buildViolationCode("21", "Suspended bay", 100),
  buildViolationCode("24", "Not within the bay markings", 60),
  LOADING_BAY_CODE,
  buildViolationCode("27", "Blocking a dropped kerb", 100),
  buildViolationCode("30", "Stayed longer than permitted", 70, {
    observationMinutes: 30,
    appliesWhenAuthorised: true,
  }),
  buildViolationCode("40", "Disabled bay without a badge", 100, UNCONDITIONAL),
  buildViolationCode("62", "Parked on the footway", 100),
  buildViolationCode("71", "Charging bay, not charging", 70),
];

export function getZoneId(zoneName: ZoneName): string {
  return deriveId(`zone ${zoneName}`);
}

export function buildZonePolygon({ west, south, east, north }: GridArea): ZoneGeometry {
  const corners = listCorners({
    west: west - ZONE_MARGIN_BLOCKS,
    south: south - ZONE_MARGIN_BLOCKS,
    east: east + ZONE_MARGIN_BLOCKS,
    north: north + ZONE_MARGIN_BLOCKS,
  });
  return { type: "Polygon", coordinates: [corners.map(toGeoJsonPosition)] };
}
