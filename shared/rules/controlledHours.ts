import { memoize, range, sortBy } from "es-toolkit";

import { coversZone } from "./authorisation";
import { parseLocalTime } from "./localTime";
import { addCalendarDays, DAY_MS, type TimeRange, toTimestamp } from "./time";
import type { Suspension } from "../schemas/suspensions";
import type { Zone } from "../schemas/zones";

export interface ControlRules {
  zone: Pick<Zone, "id" | "controlledHours">;
  /** Of any zone. */
  suspensions: Suspension[];
  timeZone: string;
}

/** From `startMs` up to, and excluding, `endMs`. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export type UncontrolledPeriod =
  { reason: "suspension"; suspension: Suspension } | { reason: "outside_hours"; endMs: number };

/** A time zone conversion is slow on a phone, and a list of observations repeats the same few. */
const getLocalTimeParser = memoize((timeZone: string) =>
  memoize((localTime: string) => parseLocalTime(localTime, timeZone)),
);

export function toInterval({ start, end }: TimeRange): Interval {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

function mergeIntervals(intervals: Interval[]): Interval[] {
  const mergedIntervals: Interval[] = [];
  for (const interval of sortBy(intervals, ["startMs"])) {
    const last = mergedIntervals.at(-1);
    if (last && interval.startMs <= last.endMs) last.endMs = Math.max(last.endMs, interval.endMs);
    else mergedIntervals.push({ ...interval });
  }
  return mergedIntervals;
}

function clipIntervals(intervals: Interval[], bounds: Interval): Interval[] {
  return intervals
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}

function listWeeklyIntervals({ zone, timeZone }: ControlRules, bounds: Interval): Interval[] {
  if (zone.controlledHours.length === 0) return clipIntervals([bounds], bounds);

  const parseTime = getLocalTimeParser(timeZone);
  // The margins cover any UTC offset, and a period that started on the day before.
  const days = range(bounds.startMs - 2 * DAY_MS, bounds.endMs + 2 * DAY_MS, DAY_MS).map((dayMs) =>
    toTimestamp(dayMs).slice(0, 10),
  );
  const intervals = days.flatMap((day) =>
    zone.controlledHours
      .filter((period) => period.days.includes(new Date(day).getUTCDay() || 7))
      .map(({ from, to }) => ({
        startMs: parseTime(`${day}T${from}`),
        endMs: parseTime(`${to > from ? day : addCalendarDays(day, 1)}T${to}`),
      })),
  );
  return clipIntervals(mergeIntervals(intervals), bounds);
}

/** Returns the parts of `bounds` that are within the zone's hours and not suspended, in order. */
export function listControlledIntervals(rules: ControlRules, bounds: Interval): Interval[] {
  let intervals = listWeeklyIntervals(rules, bounds);
  for (const suspension of rules.suspensions) {
    if (!coversZone(suspension, rules.zone.id)) continue;
    intervals = [
      ...clipIntervals(intervals, { ...bounds, endMs: Date.parse(suspension.startsAt) }),
      ...clipIntervals(intervals, { ...bounds, startMs: Date.parse(suspension.endsAt) }),
    ];
  }
  return intervals;
}

/** Returns why the zone is not controlled at the time `atMs`, or null if it is. */
export function findUncontrolledPeriod(
  rules: ControlRules,
  atMs: number,
): UncontrolledPeriod | null {
  const at = toTimestamp(atMs);
  const suspension = rules.suspensions.find(
    (candidate) =>
      coversZone(candidate, rules.zone.id) && candidate.startsAt <= at && at < candidate.endsAt,
  );
  if (suspension) return { reason: "suspension", suspension };

  const [nextInterval] = listWeeklyIntervals(rules, { startMs: atMs, endMs: atMs + 8 * DAY_MS });
  return nextInterval && nextInterval.startMs > atMs
    ? { reason: "outside_hours", endMs: nextInterval.startMs }
    : null;
}
