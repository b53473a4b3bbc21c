import { sortBy } from "es-toolkit";

import { getElapsedMs, MIN_GAP_MS } from "@shared/rules/agentRoute";
import { MINUTE_MS, type TimeRange } from "@shared/rules/time";
import type { AgentLocation } from "@shared/schemas/locations";
import type { TimelineEvent, ZoneVisit } from "@shared/schemas/timeline";

import type { FindZoneName, ZoneArea } from "../zones/zoneLocator";

/** Less time in a zone, without a check or another action, is passing through. */
const MIN_VISIT_MS = 5 * MINUTE_MS;

/** A visit ends after this long elsewhere, or this long without any record. */
const MAX_ABSENCE_MS = 10 * MINUTE_MS;
const MAX_RECORD_GAP_MS = 30 * MINUTE_MS;

/** These happen in their zone, even where there is no GPS. A flag can be resolved from anywhere. */
const LOCAL_ACTION_TYPES: TimelineEvent["type"][] = ["checks", "charge", "observation", "pin"];

interface PresenceRecord {
  start: string;
  end: string;
  zoneName: string | null;
  isAction: boolean;
}

interface PresenceInterval extends PresenceRecord {
  presenceMs: number;
}

/** Joins each zone's `records`, so that GPS drift across a boundary does not divide an interval. */
function listPresenceIntervals(records: PresenceRecord[]): PresenceInterval[] {
  const intervals: PresenceInterval[] = [];
  let previous: { interval: PresenceInterval; at: string } | undefined;
  for (const record of records) {
    const elapsedMs = previous ? getElapsedMs(previous.at, record.start) : 0;
    if (previous && elapsedMs < MIN_GAP_MS) previous.interval.presenceMs += elapsedMs;

    let interval = intervals.findLast(({ zoneName }) => zoneName === record.zoneName);
    const maxPauseMs = interval === previous?.interval ? MAX_RECORD_GAP_MS : MAX_ABSENCE_MS;
    if (!interval || getElapsedMs(interval.end, record.start) >= maxPauseMs) {
      interval = { ...record, presenceMs: 0 };
      intervals.push(interval);
    }
    if (record.end > interval.end) interval.end = record.end;
    interval.isAction ||= record.isAction;
    previous = { interval, at: record.start };
  }
  return intervals;
}

interface VisitRecords {
  route: AgentLocation[];
  events: TimelineEvent[];
  zones: ZoneArea[];
}

/** Returns the agent's visits to zones during `workPeriods`, by their start. */
export function findVisits(
  { route, events, zones }: VisitRecords,
  workPeriods: TimeRange[],
  findZoneName: FindZoneName,
): ZoneVisit[] {
  const records: PresenceRecord[] = sortBy(
    [
      ...route.map((fix) => ({
        start: fix.at,
        end: fix.at,
        zoneName: findZoneName(fix),
        isAction: false,
      })),
      ...events
        .filter(({ type }) => LOCAL_ACTION_TYPES.includes(type))
        .map((event) => ({
          start: event.at,
          end: event.type === "checks" ? event.endedAt : event.at,
          zoneName: event.zoneName,
          isAction: true,
        })),
    ],
    ["start"],
  );

  return workPeriods
    .flatMap((period) =>
      listPresenceIntervals(
        records.filter(({ start }) => start >= period.start && start <= period.end),
      ),
    )
    .filter(({ isAction, presenceMs }) => isAction || presenceMs >= MIN_VISIT_MS)
    .flatMap(({ start, end, zoneName }) => {
      const zone = zones.find(({ name }) => name === zoneName);
      return zone ? { start, end, zoneId: zone.id, zoneName: zone.name } : [];
    });
}
