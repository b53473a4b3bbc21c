import type { FeatherIconName } from "@react-native-vector-icons/feather";

import type { Tone } from "@/constants/theme";
import type { TimeRange } from "@shared/rules/time";
import type { Coordinates } from "@shared/schemas/common";
import type { TimelineEvent } from "@shared/schemas/timeline";

/** Followed by the agent's id in the key of each timeline query. */
export const TIMELINE_QUERY_KEY = "timeline";

export interface EntryBadge {
  label: string;
  tone: Tone;
  icon?: FeatherIconName;
}

export interface EntryContent {
  icon: FeatherIconName;
  tone: Tone;
  title: string;
  subtitle: string;
  /** Shown only while the entry is selected. */
  note?: string;
  badges?: EntryBadge[];
  plate?: string;
  chargeId?: string;
}

/** One row of the timeline, and its marker on the map. */
export interface TimelineEntry extends EntryContent {
  id: string;
  /** `shift_note` bounds a duty period without an event, and `last_seen` ends a running one. */
  type: TimelineEvent["type"] | "visit" | "break" | "gap" | "shift_note" | "last_seen";
  at: string;
  /** Set for a visit, a break, a gap and a run of checks. */
  period?: TimeRange;
  /** Set for an entry whose `period` is a block of the day's strip. */
  stripLabel?: string;
  /** Its charge's entry describes it, so only its own filter lists it. */
  isMerged?: boolean;
  position: Coordinates | null;
  /** Charges, resolutions and pins are each numbered from 1. */
  sequenceNumber?: number;
}

export const TIMELINE_FILTERS = [
  { value: "all", label: "All" },
  { value: "charge", label: "Charges" },
  { value: "resolve", label: "Queue" },
  { value: "checks", label: "Checks" },
  { value: "pin", label: "Pins" },
  { value: "print", label: "Prints" },
  { value: "gap", label: "Gaps" },
] as const;

export type TimelineFilter = (typeof TIMELINE_FILTERS)[number]["value"];

/** Completes a sentence such as "No charges on this day". */
export const FILTER_NOUNS: Record<TimelineFilter, string> = {
  all: "events",
  charge: "charges",
  resolve: "resolved flags",
  checks: "vehicle checks",
  pin: "sweep pins",
  print: "printed tickets",
  gap: "GPS gaps",
};

export function filterEntries(entries: TimelineEntry[], filter: TimelineFilter): TimelineEntry[] {
  return entries.filter(({ type, isMerged }) => (filter === "all" ? !isMerged : type === filter));
}

/** Returns the times of the first and the last of `entries`, or null when there are none. */
export function getEntryRange(entries: TimelineEntry[]): TimeRange | null {
  const [first, last] = [entries[0], entries.at(-1)];
  return first && last ? { start: first.at, end: last.at } : null;
}
