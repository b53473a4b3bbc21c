import { randomUUID } from "node:crypto";

import { listSweepVehicles, type SweepRecords, type SweepVehicle } from "@/lib/sweep/sweepVehicles";
import type { SweepPin } from "@shared/schemas/pins";
import type { Zone } from "@shared/schemas/zones";

import { getTimestampFromNow, ZONE_CENTRE } from "./entities";

export function buildSweepPin(overrides: Partial<SweepPin> = {}): SweepPin {
  return {
    id: randomUUID(),
    zoneId: randomUUID(),
    agentId: randomUUID(),
    agentName: "Tom Reid",
    createdAt: getTimestampFromNow(0),
    ...ZONE_CENTRE,
    ...overrides,
  };
}

/** Returns the vehicles that `records` put in `zones` now. */
export function buildSweepVehicles(
  records: Partial<SweepRecords>,
  zones: Zone[],
): Promise<SweepVehicle[]> {
  return listSweepVehicles(
    { flags: [], paymentSessions: [], permits: [], ...records },
    zones,
    Date.now(),
  );
}
