import { isNull } from "drizzle-orm";

import type { Zone } from "@shared/schemas/zones";

import { zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";

export type ZoneName = Pick<Zone, "id" | "name">;

export function listCurrentZoneNames(db: ScopedDatabase): Promise<ZoneName[]> {
  return db
    .select({ id: zones.id, name: zones.name }, zones, isNull(zones.archivedAt))
    .orderBy(zones.name);
}
