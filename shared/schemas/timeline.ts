import { z } from "zod";

import { chargeSchema } from "./charges";
import { serviceRecordSchema } from "./chargeService";
import { VERDICTS } from "./checks";
import {
  createOpenEnum,
  daySchema,
  idParamsSchema,
  idSchema,
  nullableCoordinateFields,
  plateSchema,
  timestampSchema,
} from "./common";
import { defineEndpoint } from "./endpoint";
import { agentLocationSchema } from "./locations";
import { flagSchema, QUEUE_OUTCOMES } from "./queue";
import { SHIFT_END_REASONS } from "./shifts";

export const ACTIVITY_TYPES = [
  "shift_start",
  "shift_end",
  "pin",
  "charge",
  "print",
  "resolve",
  "break_start",
  "break_end",
  "service",
  "claim",
  "assign",
  "release",
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

const eventFields = {
  id: idSchema,
  agentId: idSchema,
  /** The id of the pin, charge, print, flag or shift. For a start, the shift that it continues. */
  refId: idSchema.nullable(),
  at: timestampSchema,
  receivedAt: timestampSchema,
  /** The position that a pin or a charge recorded, or else the position on the route at `at`. */
  ...nullableCoordinateFields,
  zoneName: z.string().nullable(),
};

const knownEventSchema = z.discriminatedUnion("type", [
  z.object({ ...eventFields, type: z.enum(["break_start", "break_end", "pin"]) }),
  z.object({ ...eventFields, type: z.literal("shift_start") }),
  z.object({ ...eventFields, type: z.literal("shift_end"), isAutomatic: z.boolean() }),
  z.object({
    ...eventFields,
    type: z.literal("checks"),
    /** The time of the run's last check. */
    endedAt: timestampSchema,
    checkCount: z.int(),
    authorisedCount: z.int(),
  }),
  chargeSchema
    .pick({
      plate: true,
      violationCode: true,
      violationDescription: true,
      amountMinor: true,
      currency: true,
      status: true,
      kind: true,
      isSuspended: true,
      replacesChargeId: true,
      overrideReason: true,
    })
    .extend({
      ...eventFields,
      type: z.literal("charge"),
      chargeId: idSchema,
      isUnderReview: z.boolean(),
    }),
  z.object({
    ...eventFields,
    type: z.literal("print"),
    chargeId: idSchema,
    plate: plateSchema,
    /** 1 for the first print of the charge. */
    printNumber: z.int(),
  }),
  z.object({
    ...eventFields,
    type: z.literal("service"),
    chargeId: idSchema,
    plate: plateSchema,
    method: serviceRecordSchema.shape.method,
  }),
  z.object({
    ...eventFields,
    type: z.enum(["observation", "claim", "assign", "release"]),
    plate: plateSchema,
  }),
  flagSchema.pick({ plate: true, reason: true, flaggedAt: true, chargeId: true }).extend({
    ...eventFields,
    type: z.literal("resolve"),
    outcome: createOpenEnum(QUEUE_OUTCOMES),
  }),
]);

/** An event of a type that only a newer server has. */
const unknownEventSchema = z.object({
  ...eventFields,
  type: z.literal("unknown").catch("unknown"),
});

const timelineEventSchema = z.union([knownEventSchema, unknownEventSchema]);
export type TimelineEvent = z.infer<typeof timelineEventSchema>;

const timeRangeSchema = z.object({ start: timestampSchema, end: timestampSchema });

/** The part of a shift that falls on the day. */
const dutyPeriodSchema = timeRangeSchema.extend({
  /**
   * What `end` is: the end event (`ended`), midnight (`overnight`), or the last record of a shift
   * that is still running (`ongoing`) or was never ended (`abandoned`).
   */
  status: createOpenEnum(["ended", "overnight", "ongoing", "abandoned"]),
  endReason: createOpenEnum(SHIFT_END_REASONS).nullable(),
});
export type DutyPeriod = z.infer<typeof dutyPeriodSchema>;

/** Time on duty without a location. The position and the zone are those of the fix before it. */
const locationGapSchema = timeRangeSchema.extend({
  /** A running gap ends at the time of the request. */
  isRunning: z.boolean(),
  ...nullableCoordinateFields,
  zoneName: z.string().nullable(),
});
export type LocationGap = z.infer<typeof locationGapSchema>;

const zoneVisitSchema = timeRangeSchema.extend({ zoneId: idSchema, zoneName: z.string() });
export type ZoneVisit = z.infer<typeof zoneVisitSchema>;

const daySummarySchema = z.object({
  /** Without breaks. */
  onDutyMs: z.int(),
  checkCount: z.int(),
  chargeCount: z.int(),
  /** Cancelled charges add nothing. */
  chargeAmountMinor: z.int(),
  resolutionCount: z.int(),
  /** The median time from a flag to its resolution. */
  medianResponseMs: z.int().nullable(),
  pinCount: z.int(),
  printCount: z.int(),
  distanceM: z.int(),
  /** Longest first. A null `zoneName` is the time outside every zone. */
  zoneTimes: z.array(z.object({ zoneName: z.string().nullable(), durationMs: z.int() })),
  /** The charges, resolutions and pins of each hour, from the first active hour to the last. */
  hours: z.array(timeRangeSchema.extend({ actionCount: z.int() })),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

const timelineSchema = z.object({
  events: z.array(timelineEventSchema),
  route: z.array(agentLocationSchema),
  dutyPeriods: z.array(dutyPeriodSchema),
  /** The parts of breaks that fall on the day. A running break ends at the time of the request. */
  breaks: z.array(timeRangeSchema.extend({ isRunning: z.boolean() })),
  gaps: z.array(locationGapSchema),
  visits: z.array(zoneVisitSchema),
  summary: daySummarySchema,
});
export type Timeline = z.infer<typeof timelineSchema>;

export const getTimelineEndpoint = defineEndpoint({
  method: "get",
  path: "/agents/:id/timeline",
  summary: "Get an agent's events, route and totals for one of the operator's days",
  access: "agent",
  params: idParamsSchema,
  query: z.object({ day: daySchema }),
  response: timelineSchema,
});

export const MAX_LISTED_CHECK_COUNT = 120;

const listedCheckSchema = z.object({
  id: idSchema,
  plate: z.string().nullable(),
  verdict: z.enum(VERDICTS).catch("unknown"),
  at: timestampSchema,
  ...nullableCoordinateFields,
});
export type ListedCheck = z.infer<typeof listedCheckSchema>;

export const listAgentChecksEndpoint = defineEndpoint({
  method: "get",
  path: "/agents/:id/checks",
  summary: "List an agent's checks in a period: at most 120, with authorised vehicles last",
  access: "agent",
  params: idParamsSchema,
  query: timeRangeSchema,
  response: z.object({ items: z.array(listedCheckSchema) }),
});
