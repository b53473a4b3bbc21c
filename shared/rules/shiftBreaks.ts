import { getTotalMs } from "./agentRoute";
import type { TimeRange } from "./time";
import type { ShiftBreak, ShiftEvent } from "../schemas/shifts";

/** Returns the start of the running break, or null. */
export function getBreakStart(breaks: ShiftBreak[]): string | null {
  return breaks.find(({ end }) => end === null)?.start ?? null;
}

export function endRunningBreak(breaks: ShiftBreak[], at: string): TimeRange[] {
  return breaks.map(({ start, end }) => ({ start, end: end ?? at }));
}

/** Returns the total duration of `breaks`, counting a running one up to the time `at`. */
export function getBreakMs(breaks: ShiftBreak[], at: string): number {
  return getTotalMs(endRunningBreak(breaks, at));
}

/** A start during a break and an end outside one change nothing. */
export function applyBreakEvent(
  breaks: ShiftBreak[],
  { type, at }: Pick<ShiftEvent, "type" | "at">,
): ShiftBreak[] {
  if (type !== "break_start") return endRunningBreak(breaks, at);
  return getBreakStart(breaks) ? breaks : [...breaks, { start: at, end: null }];
}

/** Returns the parts of `periods` between `breaks`. Each break lies within a period, in time order. */
export function subtractBreaks(periods: TimeRange[], breaks: TimeRange[]): TimeRange[] {
  return periods.flatMap((period) => {
    const ownBreaks = breaks.filter(({ start, end }) => start >= period.start && end <= period.end);
    const starts = [period.start, ...ownBreaks.map(({ end }) => end)];
    return starts.map((start, index) => ({ start, end: ownBreaks[index]?.start ?? period.end }));
  });
}
