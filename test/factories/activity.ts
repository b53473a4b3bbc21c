import { randomUUID } from "node:crypto";

import { range, sortBy } from "es-toolkit";

import type { ScopedDatabase } from "@server/db/ScopedDatabase";
import { recordShiftEvent } from "@server/features/shifts/service";
import { buildTimeline } from "@server/features/timeline/buildTimeline";
import type { TimelineShift } from "@server/features/timeline/dutyPeriods";
import { applyBreakEvent } from "@shared/rules/shiftBreaks";
import { getDayRange, MINUTE_MS, toTimestamp } from "@shared/rules/time";
import type { Agent, AgentActivity, LiveAgent } from "@shared/schemas/agents";
import type { Coordinates } from "@shared/schemas/common";
import type { AgentLocation } from "@shared/schemas/locations";
import type { ActivityType, Timeline, TimelineEvent } from "@shared/schemas/timeline";

import { buildZone, getTimestampFromNow, TEST_PLATE, ZONE_CENTRE } from "./entities";

/** A past day on which Europe/London, the test operator's time zone, equals UTC. */
export const TEST_DAY = "2026-01-15";
export const TEST_DAY_RANGE = getDayRange(TEST_DAY, "UTC");

const METRES_PER_DEGREE = 111_195;

/** `10:40` becomes that time in UTC on `day`. */
export function getTimestampAt(time: string, day = TEST_DAY): string {
  return toTimestamp(`${day}T${time}Z`);
}

/** The test zone ends 222 m north of its centre. */
export function getPositionNorth(metres: number): Coordinates {
  return { lat: ZONE_CENTRE.lat + metres / METRES_PER_DEGREE, lng: ZONE_CENTRE.lng };
}

export function buildFix(at: string, overrides: Partial<AgentLocation> = {}): AgentLocation {
  return { ...ZONE_CENTRE, accuracyM: 6, at, ...overrides };
}

/** One fix a minute from `start` to `end`, moving north from the zone's centre. */
export function buildFixes(start: string, end: string, metresPerMinute = 0): AgentLocation[] {
  return range(Date.parse(start), Date.parse(end) + 1, MINUTE_MS).map((atMs, index) =>
    buildFix(toTimestamp(atMs), getPositionNorth(index * metresPerMinute)),
  );
}

export function buildEvent(type: ActivityType, at: string, overrides: object = {}): TimelineEvent {
  const chargeFields = { chargeId: randomUUID(), plate: TEST_PLATE };
  const detailsByType: Partial<Record<ActivityType, object>> = {
    shift_end: { isAutomatic: false },
    pin: ZONE_CENTRE,
    charge: {
      ...ZONE_CENTRE,
      ...chargeFields,
      violationCode: "05",
      violationDescription: "Paid time expired",
      amountMinor: 7000,
      currency: "GBP",
      status: "issued",
      kind: "charge",
      isSuspended: false,
      overrideReason: null,
      isUnderReview: false,
    },
    print: { ...chargeFields, printNumber: 1 },
    resolve: {
      plate: TEST_PLATE,
      chargeId: null,
      reason: "Overstay",
      flaggedAt: at,
      outcome: "gone",
    },
  };
  return {
    id: randomUUID(),
    agentId: randomUUID(),
    refId: null,
    type,
    at,
    receivedAt: at,
    lat: null,
    lng: null,
    zoneName: null,
    ...detailsByType[type],
    ...overrides,
  } as TimelineEvent;
}

/** A shift without an end event has timed out. */
function buildShifts(events: TimelineEvent[], fixes: AgentLocation[]): TimelineShift[] {
  const records: { type?: string; at: string }[] = [...events, ...fixes];
  const shifts: TimelineShift[] = [];
  for (const { type, at } of sortBy(records, ["at"])) {
    const end = { endedAt: at, lastRecordAt: at };
    if (type === "shift_start") {
      shifts.push({ ...end, startedAt: at, endReason: "timeout", breaks: [] });
    }
    const shift = shifts.at(-1);
    if (shift?.endReason !== "timeout") continue;
    Object.assign(shift, end);
    if (type === "shift_end") shift.endReason = "user";
    if (type === "break_start" || type === "break_end") {
      shift.breaks = applyBreakEvent(shift.breaks, { type, at });
    }
  }
  return shifts;
}

/** The server's response for `events` and `fixes` on `TEST_DAY`, in the test zone. */
export function buildTestTimeline(events: TimelineEvent[], fixes: AgentLocation[] = []): Timeline {
  const records = { events, fixes, shifts: buildShifts(events, fixes), zones: [buildZone()] };
  return buildTimeline(records, TEST_DAY_RANGE, Date.now());
}

function buildAgentActivity(): AgentActivity {
  return {
    name: "Tom Reilly",
    lastActivityType: null,
    lastActivityAt: null,
    today: { chargeCount: 0, resolutionCount: 0, pinCount: 0 },
  };
}

export function buildAgent(overrides: Partial<Agent> = {}): Agent {
  return { ...buildAgentActivity(), id: randomUUID(), role: "officer", active: true, ...overrides };
}

export function buildLiveAgent(overrides: Partial<LiveAgent> = {}): LiveAgent {
  return {
    ...buildAgentActivity(),
    ...buildFix(getTimestampFromNow(0)),
    agentId: randomUUID(),
    onDuty: true,
    shiftStartedAt: getTimestampFromNow(0),
    breakStartedAt: null,
    zoneName: "Market Square",
    ...overrides,
  };
}

/** Records a shift, which is open unless `endedAt` is given. */
export async function insertShift(
  db: ScopedDatabase,
  agentId: string,
  startedAt: string,
  endedAt?: string,
): Promise<void> {
  await recordShiftEvent(db, agentId, { id: randomUUID(), type: "shift_start", at: startedAt });
  if (!endedAt) return;
  await recordShiftEvent(db, agentId, { id: randomUUID(), type: "shift_end", at: endedAt });
}
