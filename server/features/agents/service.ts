import { getCoordinates } from "@shared/rules/geometry";
import { type TimeRange, toTimestamp } from "@shared/rules/time";
import type { LiveAgent } from "@shared/schemas/agents";

import { listOnDutyAgents } from "./queries";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { OPEN_SHIFT_TIMEOUT_MS } from "../timeline/dutyPeriods";
import { createZoneLocator, listZoneAreas } from "../zones/zoneLocator";

export async function listLiveAgents(db: ScopedDatabase, today: TimeRange): Promise<LiveAgent[]> {
  const nowMs = Date.now();
  const [agents, zones] = await Promise.all([
    listOnDutyAgents(db, today, toTimestamp(nowMs - OPEN_SHIFT_TIMEOUT_MS)),
    listZoneAreas(db, toTimestamp(nowMs)),
  ]);
  const findZoneName = createZoneLocator(zones);
  return agents.map((agent) => ({ ...agent, zoneName: findZoneName(getCoordinates(agent)) }));
}

