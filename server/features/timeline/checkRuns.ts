import { sql } from "drizzle-orm";

import { getElapsedMs } from "@shared/rules/agentRoute";
import { MINUTE_MS } from "@shared/rules/time";
import type { TimelineEvent } from "@shared/schemas/timeline";

import { checks, zones } from "../../db/schema";
import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { defineStatement, type Placeholders, scopeTable } from "../../db/statements";
import { type AgentPeriod, isInAgentPeriod } from "../shifts/queries";

/** Longer than issuing and serving a ticket takes. */
const MAX_PAUSE_MS = 10 * MINUTE_MS;

type CheckRun = Extract<TimelineEvent, { type: "checks" }>;

/** Selects each check as a run of its own. */
const selectChecks = defineStatement(
  "select_timeline_checks",
  (agentDay: Placeholders<AgentPeriod>) =>
    sql<CheckRun>`select ${checks.id}, ${checks.agentId} as "agentId", 'checks' as type,
        null as "refId", ${checks.at}, ${checks.at} as "endedAt", ${checks.receivedAt} as "receivedAt",
        ${checks.lat}, ${checks.lng}, ${zones.name} as "zoneName",
        1 as "checkCount", (${checks.verdict} = 'authorised')::int as "authorisedCount"
      from ${scopeTable(checks)} left join ${zones} on ${zones.id} = ${checks.zoneId}
      where ${isInAgentPeriod(checks, agentDay)}
      order by ${checks.at}`,
);

/** Returns one event for each run of checks in one zone, with the id and position of its first. */
export async function listCheckRuns(
  db: ScopedDatabase,
  agentDay: AgentPeriod,
): Promise<CheckRun[]> {
  const runs: CheckRun[] = [];
  for (const check of await db.execute(selectChecks, agentDay)) {
    const run = runs.at(-1);
    if (run?.zoneName === check.zoneName && getElapsedMs(run.endedAt, check.at) <= MAX_PAUSE_MS) {
      run.endedAt = check.at;
      run.checkCount += 1;
      run.authorisedCount += check.authorisedCount;
    } else {
      runs.push(check);
    }
  }
  return runs;
}
