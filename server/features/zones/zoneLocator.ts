import { desc, gt, isNull, or } from "drizzle-orm";

import { findZonesContainingPoint, getBounds } from "@shared/rules/geometry";
import type { Coordinates } from "@shared/schemas/common";
import type { Zone } from "@shared/schemas/zones";

import { pickColumns } from "../../db/rows";
import { zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

export type ZoneArea = Pick<Zone, "id" | "name" | "polygon">;

/** Returns the name of the smallest zone that contains `position`, or null. */
export type FindZoneName = (position: Coordinates | null) => string | null;

/** Compares bounding boxes first, because one request locates thousands of fixes. */
export function createZoneLocator(areas: ZoneArea[]): FindZoneName {
  const boundedZones = areas.flatMap(({ name, polygon }) => {
    const bounds = getBounds([polygon]);
    if (!bounds) return [];
    const [west, south, east, north] = bounds;
    return [{ name, polygon, west, south, east, north }];
  });

  return (position) => {
    if (!position) return null;
    const { lat, lng } = position;
    const candidates = boundedZones.filter(
      ({ west, south, east, north }) => lng >= west && lng <= east && lat >= south && lat <= north,
    );
    return findZonesContainingPoint(candidates, position)[0]?.name ?? null;
  };
}

/** Lists the zones that had not been archived at the time `at`, current ones first. */
export async function listZoneAreas(db: ScopedDatabase, at: string): Promise<ZoneArea[]> {
  const isInUse = or(isNull(zones.archivedAt), gt(zones.archivedAt, at));
  return db
    .select(pickColumns(zones, ["id", "name", "polygon"]), zones, isInUse)
    .orderBy(desc(zones.archivedAt));
}
