import { getCoordinates } from "@shared/rules/geometry";
import { getBreakStart } from "@shared/rules/shiftBreaks";
import { type TimeRange, toTimestamp } from "@shared/rules/time";
import type { LiveAgent } from "@shared/schemas/agents";

import { listOnDutyAgents } from "./queries";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { closeTimedOutShifts } from "../shifts/service";
import { createZoneLocator, listZoneAreas } from "../zones/zoneLocator";

export async function listLiveAgents(db: ScopedDatabase, today: TimeRange): Promise<LiveAgent[]> {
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
