import { type SQL, sql } from "drizzle-orm";

import { MAX_LOCATING_ACCURACY_M } from "@shared/rules/agentRoute";
import type { TimeRange } from "@shared/rules/time";
import type { Agent, LiveAgent } from "@shared/schemas/agents";
import type { Shift } from "@shared/schemas/shifts";

import { activityEvents, agentLocations, checks, shifts, users } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeTable } from "../../db/statements";
import { isEffectiveEvent } from "../shifts/queries";
import { getLatestValidTime } from "../shifts/service";

type OnDutyAgent = Omit<LiveAgent, "zoneName" | "breakStartedAt"> & Pick<Shift, "breaks">;

type ActivityTimes = TimeRange & { latestValidTime: string };

const activityColumns = sql`${users.name}, to_json(today) as today,
  last_activity.type as "lastActivityType", last_activity.at as "lastActivityAt"`;

/** Each join is one index lookup per agent, so its cost does not grow with the stored history. */
function joinActivity({ start, end, latestValidTime }: Placeholders<ActivityTimes>): SQL {
  return sql`
    left join lateral (
      (select ${activityEvents.type}::text, ${activityEvents.at} from ${scopeTable(activityEvents)}
        where ${activityEvents.agentId} = ${users.id}
          and ${activityEvents.at} <= ${latestValidTime} and ${isEffectiveEvent}
        order by 2 desc limit 1)
      union all
      (select 'checks', ${checks.at} from ${scopeTable(checks)} where ${checks.agentId} = ${users.id}
        order by 2 desc limit 1)
      order by 2 desc limit 1
    ) last_activity on true
    cross join lateral (
      select count(*) filter (where ${activityEvents.type} = 'charge') as "chargeCount",
        count(*) filter (where ${activityEvents.type} = 'resolve') as "resolutionCount",
        count(*) filter (where ${activityEvents.type} = 'pin') as "pinCount"
      from ${scopeTable(activityEvents)}
      where ${activityEvents.agentId} = ${users.id}
        and ${activityEvents.at} >= ${start}
        and ${activityEvents.at} < ${end}
    ) today`;
}

const selectAgents = defineStatement(
  "select_agents",
  (
    values: Placeholders<ActivityTimes>,
  ) => sql<Agent>`select ${users.id}, ${users.role}, ${users.active}, ${activityColumns}
    from ${scopeTable(users)} ${joinActivity(values)}
    where ${users.role} is not null or last_activity.at is not null
    order by ${users.name}, ${users.id}`,
);

const selectOnDutyAgents = defineStatement(
  "select_on_duty_agents",
  (
    values: Placeholders<ActivityTimes>,
  ) => sql<OnDutyAgent>`select ${users.id} as "agentId", true as "onDuty", ${shifts.onDutySince} as "shiftStartedAt",
      ${shifts.breaks}, fix.lat, fix.lng, fix.accuracy_m as "accuracyM", fix.at, ${activityColumns}
    from ${scopeTable(users)}
    join ${scopeTable(shifts)} on ${shifts.agentId} = ${users.id} and ${shifts.endedAt} is null
    left join lateral (
      select * from ${scopeTable(agentLocations)}
      where ${agentLocations.agentId} = ${users.id} and ${agentLocations.at} >= ${shifts.onDutySince}
        and ${agentLocations.accuracyM} <= ${MAX_LOCATING_ACCURACY_M}
      order by ${agentLocations.at} desc limit 1
    ) fix on true
    ${joinActivity(values)}
    where ${users.active} and ${users.role} is not null
    order by ${users.name}, ${users.id}`,
);

export function listAgents(db: ScopedDatabase, today: TimeRange): Promise<Agent[]> {
  return db.execute(selectAgents, { ...today, latestValidTime: getLatestValidTime() });
}

export function listOnDutyAgents(db: ScopedDatabase, today: TimeRange): Promise<OnDutyAgent[]> {
  return db.execute(selectOnDutyAgents, { ...today, latestValidTime: getLatestValidTime() });
}
