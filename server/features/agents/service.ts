import { getCoordinates } from "@shared/rules/geometry";
import { type TimeRange, toTimestamp } from "@shared/rules/time";
import type { LiveAgent } from "@shared/schemas/agents";
import type { Timeline } from "@shared/schemas/timeline";

import { listOnDutyAgents, listZoneAreas } from "./queries";
import { requireRow } from "../../db/requireRow";
import { users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { buildTimeline } from "../timeline/buildTimeline";
import { OPEN_SHIFT_TIMEOUT_MS } from "../timeline/dutyPeriods";
import { listAdjacentRecords, listEvents, listFixes } from "../timeline/timelineQueries";
import { createZoneLocator } from "../timeline/zoneLocator";

export async function listLiveAgents(db: ScopedDatabase, today: TimeRange): Promise<LiveAgent[]> {
  const nowMs = Date.now();
  const [agents, zones] = await Promise.all([
    listOnDutyAgents(db, today, toTimestamp(nowMs - OPEN_SHIFT_TIMEOUT_MS)),
    listZoneAreas(db, toTimestamp(nowMs)),
  ]);
  const findZoneName = createZoneLocator(zones);
  return agents.map((agent) => ({ ...agent, zoneName: findZoneName(getCoordinates(agent)) }));
}

export async function getTimeline(
  db: ScopedDatabase,
  agentId: string,
  day: TimeRange,
): Promise<Timeline> {
  await requireRow(db, users, agentId);
  const agentDay = { agentId, ...day };
  const [events, fixes, adjacentRecords, zones] = await Promise.all([
    listEvents(db, agentDay),
    listFixes(db, agentDay),
    listAdjacentRecords(db, agentDay),
    listZoneAreas(db, day.start),
  ]);
  return buildTimeline({ events, fixes, adjacentRecords, zones }, day, Date.now());
}
