import { sql } from "drizzle-orm";

import type { AgentLocation } from "@shared/schemas/locations";
import type { TimelineEvent } from "@shared/schemas/timeline";

import { eventDetails } from "./eventDetails";
import { activityEvents, agentLocations, observations, zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeTable } from "../../db/statements";
import { type AgentPeriod, isEffectiveEvent, isInAgentPeriod } from "../shifts/queries";

type EventRow = Pick<TimelineEvent, "id" | "agentId" | "type" | "refId" | "at" | "receivedAt"> & {
  details: object | null;
};

const selectEvents = defineStatement(
  "select_timeline_events",
  (
    agentDay: Placeholders<AgentPeriod>,
  ) => sql<EventRow>`select ${activityEvents.id}, ${activityEvents.agentId} as "agentId", ${activityEvents.type},
      ${activityEvents.refId} as "refId", ${activityEvents.at},
      ${activityEvents.receivedAt} as "receivedAt", ${eventDetails} as details
    from ${scopeTable(activityEvents)}
    where ${isInAgentPeriod(activityEvents, agentDay)} and ${isEffectiveEvent}
    order by ${activityEvents.at}, ${activityEvents.receivedAt}, ${activityEvents.type}`,
);

const selectObservations = defineStatement(
  "select_timeline_observations",
  ({
    agentId,
    start,
    end,
  }: Placeholders<AgentPeriod>) => sql<TimelineEvent>`select ${observations.id}, ${observations.agentId} as "agentId",
      'observation' as type, ${observations.id} as "refId", ${observations.plate}, ${zones.name} as "zoneName",
      ${observations.startedAt} as at, ${observations.startedAt} as "receivedAt", null as lat, null as lng
    from ${scopeTable(observations)} join ${zones} on ${zones.id} = ${observations.zoneId}
    where ${observations.agentId} = ${agentId}
      and ${observations.startedAt} >= ${start} and ${observations.startedAt} < ${end}`,
);

const selectFixes = defineStatement(
  "select_timeline_fixes",
  (
    agentDay: Placeholders<AgentPeriod>,
  ) => sql<AgentLocation>`select ${agentLocations.lat}, ${agentLocations.lng},
      ${agentLocations.accuracyM} as "accuracyM", ${agentLocations.at}
    from ${scopeTable(agentLocations)}
    where ${isInAgentPeriod(agentLocations, agentDay)}
    order by ${agentLocations.at}`,
);

/** Only pins and charges have a position here; `buildTimeline` locates the other events. */
export async function listEvents(
  db: ScopedDatabase,
  agentDay: AgentPeriod,
): Promise<TimelineEvent[]> {
  const rows = await db.execute(selectEvents, agentDay);
  return rows.map(
    ({ details, ...event }) =>
      ({ ...event, lat: null, lng: null, zoneName: null, ...details }) as TimelineEvent,
  );
}

export function listObservationEvents(
  db: ScopedDatabase,
  agentDay: AgentPeriod,
): Promise<TimelineEvent[]> {
  return db.execute(selectObservations, agentDay);
}

export function listFixes(db: ScopedDatabase, agentDay: AgentPeriod): Promise<AgentLocation[]> {
  return db.execute(selectFixes, agentDay);
}
