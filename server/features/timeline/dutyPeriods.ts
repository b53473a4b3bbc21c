import { getBreakStart, subtractBreaks } from "@shared/rules/shiftBreaks";
import type { TimeRange } from "@shared/rules/time";
import type { Shift, ShiftEndReason } from "@shared/schemas/shifts";
import type { DutyPeriod, Timeline } from "@shared/schemas/timeline";

export type TimelineShift = Pick<Shift, "startedAt" | "endedAt" | "endReason" | "breaks"> & {
  lastRecordAt: string;
};

const STATUSES_BY_END_REASON: Record<ShiftEndReason, DutyPeriod["status"]> = {
  user: "ended",
  idle: "ended",
  continued: "ended",
  replaced: "abandoned",
  timeout: "abandoned",
};

/** An open shift lasts until its last record or, during a break, until `now`. */
function toDutyPeriod(shift: TimelineShift, now: string): DutyPeriod {
  const { startedAt, endedAt, endReason, breaks, lastRecordAt } = shift;
  return {
    start: startedAt,
    end: endedAt ?? (getBreakStart(breaks) && now > lastRecordAt ? now : lastRecordAt),
    status: endReason ? STATUSES_BY_END_REASON[endReason] : "ongoing",
    endReason,
  };
}

function clipToDay<Range extends TimeRange>(ranges: Range[], day: TimeRange): Range[] {
  return ranges
    .filter(({ start, end }) => start < day.end && end >= day.start)
    .map((range) => ({
      ...range,
      start: range.start < day.start ? day.start : range.start,
      end: range.end < day.end ? range.end : day.end,
    }));
}

/** Returns the time on duty without breaks. A change of phone does not divide it. */
export function getWorkPeriods({
  dutyPeriods,
  breaks,
}: Pick<Timeline, "dutyPeriods" | "breaks">): TimeRange[] {
  const workPeriods: TimeRange[] = [];
  for (const period of subtractBreaks(dutyPeriods, breaks)) {
    const previousPeriod = workPeriods.at(-1);
    if (previousPeriod?.end === period.start) previousPeriod.end = period.end;
    else workPeriods.push(period);
  }
  return workPeriods;
}

/** Returns the parts of `shifts`, and of their breaks, that fall on `day`. */
export function getDutyPeriods(
  shifts: TimelineShift[],
  day: TimeRange,
  now: string,
): Pick<Timeline, "dutyPeriods" | "breaks"> {
  const periods = shifts.map((shift) => toDutyPeriod(shift, now));
  const breaks = shifts.flatMap((shift) =>
    shift.breaks.map(({ start, end }) => ({
      start,
      end: end ?? toDutyPeriod(shift, now).end,
      isRunning: end === null,
    })),
  );
  return {
    dutyPeriods: clipToDay(periods, day).map((period) =>
      period.end === day.end ? { ...period, status: "overnight", endReason: null } : period,
    ),
    breaks: clipToDay(breaks, day),
  };
}
