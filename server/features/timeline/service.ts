import type { TimeRange } from "@shared/rules/time";
import type { Timeline } from "@shared/schemas/timeline";

import { buildTimeline } from "./buildTimeline";
import { listAdjacentRecords, listEvents, listFixes } from "./queries";
import { requireRow } from "../../db/requireRow";
import { users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { listZoneAreas } from "../zones/zoneLocator";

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
