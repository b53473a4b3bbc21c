import { and, eq, like } from "drizzle-orm";
import { sample } from "es-toolkit";

import { flags } from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { isOpenFlag } from "@server/features/queue/queries";
import { MINUTE_MS, toTimestamp } from "@shared/rules/time";
import type { Coordinates } from "@shared/schemas/common";

import { generatePlate, pickKerbPosition } from "./random";
import { getUserId, STAFF } from "./staff";
import { getZoneId } from "./zones";
import type { ZoneName } from "../town";

const FLAG_REASONS = [
  "Blocking the loading bay",
  "Possible overstay",
  "Reported by a resident",
  "Parked across two bays",
  "No badge in a disabled bay",
];

interface SeedFlag extends Coordinates {
  plate: string;
  zoneId: string;
  reason: string;
}

export function buildRandomFlag(zoneName: ZoneName): SeedFlag {
  return {
    plate: generatePlate(),
    zoneId: getZoneId(zoneName),
    reason: sample(FLAG_REASONS),
    ...pickKerbPosition(zoneName),
  };
}

const OPEN_FLAGS: { plate: string; zoneName: ZoneName; reason: string; ageMinutes: number }[] = [
  {
    plate: "YE19KPD",
    zoneName: "Market Square",
    reason: "Blocking the loading bay",
    ageMinutes: 4,
  },
  { plate: "RV22OLM", zoneName: "Station Road", reason: "Possible overstay", ageMinutes: 18 },
  { plate: "SN65TUV", zoneName: "Quay Garage", reason: "Parked across two bays", ageMinutes: 31 },
  { plate: "LC23DWP", zoneName: "Harbour View", reason: "Reported by a resident", ageMinutes: 12 },
];

/** Replaces the seeded flags that are still open with ones that were raised minutes ago. */
export async function seedOpenFlags(db: ScopedDatabase): Promise<void> {
  await db.delete(flags, and(eq(flags.status, "open"), like(flags.externalId, "seed %")));
  await db.insert(
    flags,
    OPEN_FLAGS.map(({ zoneName, ageMinutes, ...flag }) => ({
      ...buildRandomFlag(zoneName),
      ...flag,
      externalId: `seed ${flag.plate} ${Date.now()}`,
      flaggedAt: toTimestamp(Date.now() - ageMinutes * MINUTE_MS),
    })),
  );
  const claimant = STAFF.find(
    ({ today, zoneNames }) => today === "moving" && zoneNames.includes("Harbour View"),
  );
  const claim = {
    assignedTo: claimant && getUserId(claimant),
    assignedAt: toTimestamp(Date.now() - 3 * MINUTE_MS),
  };
  await db.update(flags, claim, and(isOpenFlag, eq(flags.zoneId, getZoneId("Harbour View"))));
}
