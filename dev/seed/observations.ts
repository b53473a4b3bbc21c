import { observations } from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { MINUTE_MS, toTimestamp } from "@shared/rules/time";

import { deriveId, pickKerbPosition } from "./random";
import { getUserId, OFFICER } from "./staff";
import { getZoneId, LOADING_BAY_CODE } from "./zones";

/** Restarts one observation, so that it is still counting down. */
export async function seedObservation(db: ScopedDatabase): Promise<void> {
  const period = { startedAt: toTimestamp(Date.now() - MINUTE_MS), endedAt: null };
  await db
    .insert(observations, {
      id: deriveId("observation"),
      agentId: getUserId(OFFICER),
      plate: "BD21HNE",
      region: "GB",
      zoneId: getZoneId("Market Square"),
      violationCodeId: LOADING_BAY_CODE.id,
      ...pickKerbPosition("Market Square"),
      ...period,
    })
    .onConflictDoUpdate({ target: observations.id, set: period });
}
