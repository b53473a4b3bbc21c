import { getElapsedMs } from "@shared/rules/agentRoute";
import { applyBreakEvent, endRunningBreak } from "@shared/rules/shiftBreaks";
import { HOUR_MS } from "@shared/rules/time";
import { type Shift, SHIFT_TIMEOUT_HOURS, type ShiftEvent } from "@shared/schemas/shifts";

export const SHIFT_TIMEOUT_MS = SHIFT_TIMEOUT_HOURS * HOUR_MS;

export type StoredShiftEvent = Pick<ShiftEvent, "type" | "at" | "isAutomatic">;
type ShiftEnd = Pick<Shift, "endedAt" | "endReason">;

interface ShiftHistory {
  shift: Shift;
  /** The agent's following shift. */
  nextShift: Shift | undefined;
  /** The shift's break and end events up to the start of `nextShift`, in time order. */
  events: StoredShiftEvent[];
  /** The last record before the end event, `nextShift` or the first timeout. */
  lastRecordAt: string;
}

export function findEndEvent(events: StoredShiftEvent[]): StoredShiftEvent | undefined {
  return events.find(({ type }) => type === "shift_end");
}

function deriveEnd(history: ShiftHistory, checkedAt: string): ShiftEnd {
  const { shift, nextShift, events, lastRecordAt } = history;
  const endEvent = findEndEvent(events);
  const silenceMs = getElapsedMs(lastRecordAt, endEvent?.at ?? nextShift?.startedAt ?? checkedAt);
  const timeoutEnd: ShiftEnd = { endedAt: lastRecordAt, endReason: "timeout" };

  if (silenceMs >= SHIFT_TIMEOUT_MS) return timeoutEnd;
  if (endEvent) return { endedAt: endEvent.at, endReason: endEvent.isAutomatic ? "idle" : "user" };
  if (nextShift?.onDutySince === shift.onDutySince) {
    return { endedAt: nextShift.startedAt, endReason: "continued" };
  }
  // Late records can move the end of a shift that timed out, but never reopen it.
  if (shift.endReason === "timeout") return timeoutEnd;
  if (nextShift) return { endedAt: lastRecordAt, endReason: "replaced" };
  return { endedAt: null, endReason: null };
}

/** Returns the end and the breaks of a shift. The timeout of an open one is tested at `checkedAt`. */
export function deriveShift(
  history: ShiftHistory,
  checkedAt: string,
): ShiftEnd & Pick<Shift, "breaks"> {
  const { endedAt, endReason } = deriveEnd(history, checkedAt);
  const events = history.events.filter(({ at }) => endedAt === null || at < endedAt);
  const breaks = events.reduce(applyBreakEvent, []);
  return { endedAt, endReason, breaks: endedAt ? endRunningBreak(breaks, endedAt) : breaks };
}
