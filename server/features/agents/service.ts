import { getCoordinates } from "@shared/rules/geometry";
import { getBreakStart } from "@shared/rules/shiftBreaks";
import { SECOND_MS, type TimeRange, toTimestamp } from "@shared/rules/time";
import type { LiveAgent } from "@shared/schemas/agents";

import { listOnDutyAgents } from "./queries";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { closeTimedOutShifts } from "../shifts/service";
import { createZoneLocator, listZoneAreas } from "../zones/zoneLocator";

/** A list this long is costly to build, so an operator's supervisors share it for a few seconds. */
const MIN_CACHED_AGENT_COUNT = 100;
const CACHE_TTL_MS = 5 * SECOND_MS;

const cachedListsByOperatorId = new Map<string, { agents: LiveAgent[]; expiryMs: number }>();

/** For a supervisor. */
export async function listLiveAgents(db: ScopedDatabase, today: TimeRange): Promise<LiveAgent[]> {
  const { operatorId } = db.scope;
  const cachedList = cachedListsByOperatorId.get(operatorId);
  if (cachedList && Date.now() < cachedList.expiryMs) return cachedList.agents;

  const agents = await loadLiveAgents(db, today);
  if (agents.length >= MIN_CACHED_AGENT_COUNT) {
    cachedListsByOperatorId.set(operatorId, { agents, expiryMs: Date.now() + CACHE_TTL_MS });
  }
  return agents;
}

async function loadLiveAgents(db: ScopedDatabase, today: TimeRange): Promise<LiveAgent[]> {
  await closeTimedOutShifts(db);
  const [agents, zones] = await Promise.all([
    listOnDutyAgents(db, today),
    listZoneAreas(db, toTimestamp(Date.now())),
  ]);
  const findZoneName = createZoneLocator(zones);
  return agents.map(({ breaks, ...agent }) => ({
    ...agent,
    breakStartedAt: getBreakStart(breaks),
    zoneName: findZoneName(getCoordinates(agent)),
  }));
}
