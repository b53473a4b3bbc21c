import { desc, eq } from "drizzle-orm";
import type { Logger } from "pino";

import { agentLocations } from "@server/db/schema";
import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { SECOND_MS, toTimestamp } from "@shared/rules/time";

import { createPatrol } from "../seed/patrol";
import { getUserId, STAFF } from "../seed/staff";
import { toCoordinates } from "../town";

const FIX_INTERVAL_MS = 30 * SECOND_MS;

/** Continues the walk of each seeded agent who is on patrol, until the returned function is called. */
export async function startMovingAgents(db: ScopedDatabase, logger: Logger): Promise<() => void> {
  const movingStaff = STAFF.filter(({ today }) => today === "moving");
  const agents = await Promise.all(
    movingStaff.map(async (member) => {
      const agentId = getUserId(member);
      const [lastFix] = await db
        .select(
          { lat: agentLocations.lat, lng: agentLocations.lng },
          agentLocations,
          eq(agentLocations.agentId, agentId),
        )
        .orderBy(desc(agentLocations.at))
        .limit(1);
      return { agentId, patrol: createPatrol(member.zoneNames, lastFix) };
    }),
  );

  async function moveAgents(): Promise<void> {
    const at = toTimestamp(Date.now());
    await db.insert(
      agentLocations,
      agents.map(({ agentId, patrol }) => ({
        agentId,
        at,
        accuracyM: 8,
        ...toCoordinates(patrol.takeStep()),
      })),
    );
  }

  await moveAgents();
  const timer = setInterval(() => {
    moveAgents().catch((error: unknown) => logger.error({ err: error }, "Moving agents failed"));
  }, FIX_INTERVAL_MS);
  return () => clearInterval(timer);
}
