import { type SQL, sql } from "drizzle-orm";

import type { TimeRange } from "@shared/rules/time";
import type { AgentLocation } from "@shared/schemas/locations";
import type { TimelineEvent } from "@shared/schemas/timeline";

import type { AgentRecord } from "./dutyPeriods";
import { eventDetails } from "./eventDetails";
import { activityEvents, agentLocations } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeTable } from "../../db/statements";
import { selectLastShiftEvent } from "../shifts/shiftState";

type AgentDay = TimeRange & { agentId: string };
type EventRow = Pick<TimelineEvent, "id" | "agentId" | "type" | "refId" | "at" | "receivedAt"> & {
  details: object | null;
};

function isInAgentDay(
  table: typeof activityEvents | typeof agentLocations,
  { agentId, start, end }: Placeholders<AgentDay>,
): SQL {
  return sql`${table.agentId} = ${agentId} and ${table.at} >= ${start} and ${table.at} < ${end}`;
}

const selectEvents = defineStatement(
  "select_timeline_events",
  (
    agentDay: Placeholders<AgentDay>,
  ) => sql<EventRow>`select ${activityEvents.id}, ${activityEvents.agentId} as "agentId", ${activityEvents.type},
      ${activityEvents.refId} as "refId", ${activityEvents.at},
      ${activityEvents.receivedAt} as "receivedAt", ${eventDetails} as details
    from ${scopeTable(activityEvents)}
    where ${isInAgentDay(activityEvents, agentDay)}
    order by ${activityEvents.at}, ${activityEvents.receivedAt}, ${activityEvents.type}`,
);

const selectFixes = defineStatement(
  "select_timeline_fixes",
  (
    agentDay: Placeholders<AgentDay>,
  ) => sql<AgentLocation>`select ${agentLocations.lat}, ${agentLocations.lng},
      ${agentLocations.accuracyM} as "accuracyM", ${agentLocations.at}
    from ${scopeTable(agentLocations)}
    where ${isInAgentDay(agentLocations, agentDay)}
    order by ${agentLocations.at}`,
);

const selectAdjacentRecords = defineStatement(
  "select_timeline_adjacent_records",
  ({
    agentId,
    start,
    end,
  }: Placeholders<AgentDay>) => sql<AgentRecord>`${selectLastShiftEvent(agentId, sql`${start}::timestamptz - interval '1 millisecond'`)}
    union all (
      select ${activityEvents.type}, ${activityEvents.at} from ${scopeTable(activityEvents)}
      where ${activityEvents.agentId} = ${agentId} and ${activityEvents.at} >= ${end}
      order by ${activityEvents.at} limit 1)
    union all (
      select null, ${agentLocations.at} from ${scopeTable(agentLocations)}
      where ${agentLocations.agentId} = ${agentId} and ${agentLocations.at} >= ${end}
      order by ${agentLocations.at} limit 1)`,
);

/** Only pins and charges have a position here; `buildTimeline` locates the other events. */
export async function listEvents(db: ScopedDatabase, agentDay: AgentDay): Promise<TimelineEvent[]> {
  const rows = await db.execute(selectEvents, agentDay);
  return rows.map(
    ({ details, ...event }) =>
      ({ ...event, lat: null, lng: null, zoneName: null, ...details }) as TimelineEvent,
  );
}

export function listFixes(db: ScopedDatabase, agentDay: AgentDay): Promise<AgentLocation[]> {
  return db.execute(selectFixes, agentDay);
}

/** Lists the last shift event before the day, and the first event and the first fix after it. */
export function listAdjacentRecords(
  db: ScopedDatabase,
  agentDay: AgentDay,
): Promise<AgentRecord[]> {
  return db.execute(selectAdjacentRecords, agentDay);
}
