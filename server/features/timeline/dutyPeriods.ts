import { sortBy } from "es-toolkit";

import { HOUR_MS, type TimeRange } from "@shared/rules/time";
import type { ActivityType, DutyPeriod } from "@shared/schemas/timeline";

/** A shift without an end event counts as abandoned this long after its last record. */
export const OPEN_SHIFT_TIMEOUT_MS = 12 * HOUR_MS;

/** An activity event, or a location fix, which has no `type`. */
export interface AgentRecord {
  type?: ActivityType | null;
  at: string;
}

function getShifts(records: AgentRecord[], nowMs: number): DutyPeriod[] {
  const shifts: DutyPeriod[] = [];
  for (const { type, at } of sortBy(records, ["at"])) {
    const shift = shifts.at(-1);
    if (type === "shift_start") {
      if (shift?.status === "ongoing") shift.status = "abandoned";
      shifts.push({ start: at, end: at, status: "ongoing" });
    } else if (shift?.status === "ongoing") {
      shift.end = at;
      if (type === "shift_end") shift.status = "ended";
    }
  }

  const lastShift = shifts.at(-1);
  if (
    lastShift?.status === "ongoing" &&
    nowMs - Date.parse(lastShift.end) >= OPEN_SHIFT_TIMEOUT_MS
  ) {
    lastShift.status = "abandoned";
  }
  return shifts;
}

function clipToDay(shift: DutyPeriod, day: TimeRange): DutyPeriod {
  const start = shift.start < day.start ? day.start : shift.start;
  return shift.end < day.end ? { ...shift, start } : { start, end: day.end, status: "overnight" };
}

/**
 * Returns the parts of shifts that fall on `day`. A shift without an end event lasts until its last
 * record. To find shifts across midnight, `records` must also hold the last shift event before
 * `day` and the first record after it.
 */
export function getDutyPeriods(
  records: AgentRecord[],
  day: TimeRange,
  nowMs: number,
): DutyPeriod[] {
  return getShifts(records, nowMs)
    .filter((shift) => shift.start < day.end && shift.end >= day.start)
    .map((shift) => clipToDay(shift, day));
}
