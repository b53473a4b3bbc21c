import { median, range, sumBy } from "es-toolkit";

import { getElapsedMs } from "@shared/rules/agentRoute";
import { isCounted } from "@shared/rules/chargeState";
import { HOUR_MS, type TimeRange, toTimestamp } from "@shared/rules/time";
import type { DaySummary, TimelineEvent } from "@shared/schemas/timeline";

/** A print follows nearly every charge, so counting it would count that work twice. */
const ACTION_TYPES: TimelineEvent["type"][] = ["charge", "resolve", "pin"];

type EventTotals = Omit<DaySummary, "onDutyMs" | "distanceM" | "zoneTimes" | "hours">;

export function getEventTotals(events: TimelineEvent[]): EventTotals {
  const charges = events.filter((event) => event.type === "charge").filter(isCounted);
  const responseTimesMs = events
    .filter((event) => event.type === "resolve")
    .map(({ flaggedAt, at }) => Math.max(0, getElapsedMs(flaggedAt, at)));

  return {
    checkCount: sumBy(events, (event) => (event.type === "checks" ? event.checkCount : 0)),
    chargeCount: charges.length,
    chargeAmountMinor: sumBy(charges, (charge) => charge.amountMinor),
    resolutionCount: responseTimesMs.length,
    medianResponseMs: responseTimesMs.length > 0 ? Math.round(median(responseTimesMs)) : null,
    pinCount: events.filter((event) => event.type === "pin").length,
    printCount: events.filter((event) => event.type === "print").length,
  };
}

/** Hours are elapsed time from the start of `day`, so a clock change adds or removes one. */
export function getHourlyActivity(
  events: Pick<TimelineEvent, "type" | "at">[],
  dutyPeriods: TimeRange[],
  day: TimeRange,
): DaySummary["hours"] {
  const actions = events.filter(({ type }) => ACTION_TYPES.includes(type));
  const hours = range(Date.parse(day.start), Date.parse(day.end), HOUR_MS).map((startMs) => {
    const [start, end] = [toTimestamp(startMs), toTimestamp(startMs + HOUR_MS)];
    return { start, end, actionCount: actions.filter(({ at }) => at >= start && at < end).length };
  });

  const isActive = ({ start, end, actionCount }: (typeof hours)[number]): boolean =>
    actionCount > 0 || dutyPeriods.some((period) => period.start < end && period.end > start);
  return hours.slice(hours.findIndex(isActive), hours.findLastIndex(isActive) + 1);
}
