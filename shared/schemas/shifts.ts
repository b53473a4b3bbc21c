import { z } from "zod";

import { createPageSchema, idSchema, timestampSchema } from "./common";
import { defineEndpoint } from "./endpoint";

/** A shift without a fix, a check or an event for this many hours is closed at its last record. */
export const SHIFT_TIMEOUT_HOURS = 12;

export const SHIFT_EVENT_TYPES = ["shift_start", "shift_end", "break_start", "break_end"] as const;

export const shiftEventSchema = z.object({
  id: idSchema,
  type: z.enum(SHIFT_EVENT_TYPES),
  at: timestampSchema,
  /** The id of the start event. Without it, the event belongs to the shift that was open at `at`. */
  shiftId: idSchema.optional(),
  /** Marks an end that the phone recorded because the user was idle. */
  isAutomatic: z.boolean().optional(),
  /** For a start, the open shift of another phone that this one takes over. */
  continuesShiftId: idSchema.optional(),
});
export type ShiftEvent = z.infer<typeof shiftEventSchema>;

/**
 * - `user`, `idle`: its end event, which for `idle` was automatic.
 * - `continued`: the start of the shift that continues it.
 * - `replaced`, `timeout`: its last record before a new start or before the timeout.
 */
export const SHIFT_END_REASONS = ["user", "idle", "continued", "replaced", "timeout"] as const;
export type ShiftEndReason = (typeof SHIFT_END_REASONS)[number];

/** `end` is null during the break. */
const shiftBreakSchema = z.object({ start: timestampSchema, end: timestampSchema.nullable() });
export type ShiftBreak = z.infer<typeof shiftBreakSchema>;

/** One phone's period on duty. */
export const shiftSchema = z.object({
  /** The id of its start event. */
  id: idSchema,
  agentId: idSchema,
  version: z.int(),
  startedAt: timestampSchema,
  /** `startedAt`, or the `onDutySince` of the shift that this one continues. */
  onDutySince: timestampSchema,
  endedAt: timestampSchema.nullable(),
  endReason: z.enum(SHIFT_END_REASONS).nullable().catch(null),
  breaks: z.array(shiftBreakSchema),
});
export type Shift = z.infer<typeof shiftSchema>;

export const createShiftEventEndpoint = defineEndpoint({
  method: "post",
  path: "/shift-events",
  summary: "Record the start or the end of a shift or a break",
  access: "agent",
  body: shiftEventSchema,
  response: shiftEventSchema.extend({ latestShift: shiftSchema.nullable() }),
});

export const listShiftsEndpoint = defineEndpoint({
  method: "get",
  path: "/shifts",
  summary: "List the user's latest shifts, newest first, in one page",
  access: "agent",
  response: createPageSchema(shiftSchema),
});
