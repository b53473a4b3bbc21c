import { partition } from "es-toolkit";

import type { Tone } from "@/constants/theme";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatAge } from "@shared/format/time";
import { MINUTE_MS } from "@shared/rules/time";
import type { AgentActivity, LiveAgent } from "@shared/schemas/agents";

export const OUTSIDE_ZONES_LABEL = "Outside zones";

const STALE_AGE_MS = 5 * MINUTE_MS;

const ACTIVITY_LABELS: Record<NonNullable<AgentActivity["lastActivityType"]>, string> = {
  shift_start: "Shift started",
  shift_end: "Shift ended",
  break_start: "Break started",
  break_end: "Break ended",
  pin: "Pin dropped",
  charge: "Charge issued",
  print: "Ticket printed",
  service: "Service recorded",
  resolve: "Flag resolved",
  claim: "Flag claimed",
  assign: "Flag assigned",
  release: "Flag released",
  checks: "Vehicle checked",
  unknown: "Active",
};

export function isStale(lastSeenAt: string | null, nowMs: number): boolean {
  return lastSeenAt === null || nowMs - Date.parse(lastSeenAt) > STALE_AGE_MS;
}

export function getAgentTone(lastSeenAt: string | null, nowMs: number): Tone {
  return isStale(lastSeenAt, nowMs) ? "foregroundMuted" : "primary";
}

/** `Charge issued 4 min ago` */
export function formatLastActivity(agent: AgentActivity, nowMs: number): string {
  if (!agent.lastActivityType || !agent.lastActivityAt) return "No activity yet";
  return `${ACTIVITY_LABELS[agent.lastActivityType]} ${formatAge(agent.lastActivityAt, nowMs)}`;
}

/** `12 charges · 4 resolved · 9 pins` */
export function formatTodayCounts({ today }: AgentActivity): string {
  return joinDetails(
    formatCount(today.chargeCount, "charge"),
    `${today.resolutionCount} resolved`,
    formatCount(today.pinCount, "pin"),
  );
}

export function countStaleAgents(agents: LiveAgent[], nowMs: number): number {
  return agents.filter(({ at }) => isStale(at, nowMs)).length;
}

/** `4 on duty · 1 on a break · 1 out of touch` */
export function formatDutyCounts(agents: LiveAgent[], nowMs: number): string {
  const [agentsOnBreak, workingAgents] = partition(
    agents,
    (agent) => agent.breakStartedAt !== null,
  );
  const [silentAgents, activeAgents] = partition(
    workingAgents.filter(({ at }) => isStale(at, nowMs)),
    ({ lastActivityAt }) => isStale(lastActivityAt, nowMs),
  );
  return joinDetails(
    `${agents.length} on duty`,
    agentsOnBreak.length > 0 && `${agentsOnBreak.length} on a break`,
    activeAgents.length > 0 && `${activeAgents.length} without GPS`,
    silentAgents.length > 0 && `${silentAgents.length} out of touch`,
  );
}
