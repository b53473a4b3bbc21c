import { sortBy } from "es-toolkit";

import type { TimeRange } from "@shared/rules/time";
import type { Timeline } from "@shared/schemas/timeline";

import { buildTimeline } from "./buildTimeline";
import { listCheckRuns } from "./checkRuns";
import { listEvents, listFixes, listObservationEvents } from "./queries";
import { requireRow } from "../../db/requireRow";
import { users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { closeTimedOutShifts, listShiftsInRange } from "../shifts/service";
import { listZoneAreas } from "../zones/zoneLocator";

/** An officer can read only their own. */
export async function getTimeline(
  db: ScopedDatabase,
  agentId: string,
  day: TimeRange,
): Promise<Timeline> {
  await requireRow(db, users, agentId);
  await closeTimedOutShifts(db, agentId);
  return loadTimeline(db, agentId, day);
}

/** It writes nothing, and so takes no lock. */
export async function loadTimeline(
  db: ScopedDatabase,
  agentId: string,
  day: TimeRange,
): Promise<Timeline> {
  const agentDay = { agentId, ...day };
  const actions = await listEvents(db, agentDay);
  const observations = await listObservationEvents(db, agentDay);
  const checkRuns = await listCheckRuns(db, agentDay);
  const fixes = await listFixes(db, agentDay);
  const shifts = await listShiftsInRange(db, agentId, day);
  // An officer sees the same zone names as their supervisor.
  const zones = await listZoneAreas(db.widenToOperator(), day.start);
  const events = sortBy([...actions, ...observations, ...checkRuns], ["at"]);
  return buildTimeline({ events, fixes, shifts, zones }, day, Date.now());
}
