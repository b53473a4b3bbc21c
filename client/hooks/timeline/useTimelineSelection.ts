import { useState } from "react";

import {
  filterEntries,
  type TimelineEntry,
  type TimelineFilter,
} from "@/lib/timeline/timelineEntry";
import type { TimeRange } from "@shared/rules/time";

/** What the list, the chart and the map of a timeline show. An entry that lasts selects its period too. */
export interface TimelineSelection {
  filter: TimelineFilter;
  visibleEntries: TimelineEntry[];
  selectedEntry: TimelineEntry | null;
  selectedPeriod: TimeRange | null;
  setFilter: (filter: TimelineFilter) => void;
  selectEntry: (entryId: string) => void;
  selectPeriod: (period: TimeRange) => void;
  clearSelection: () => void;
}

export function useTimelineSelection(
  entries: TimelineEntry[],
  initialEntryId?: string,
): TimelineSelection {
  const [filter, setFilter] = useState<TimelineFilter>("all");
  const [target, setTarget] = useState<{ entryId?: string; period?: TimeRange }>({
    entryId: initialEntryId,
  });
  const visibleEntries = filterEntries(entries, filter);
  const selectedEntry = visibleEntries.find((entry) => entry.id === target.entryId) ?? null;

  return {
    filter,
    visibleEntries,
    selectedEntry,
    selectedPeriod: target.period ?? selectedEntry?.period ?? null,
    setFilter,
    selectEntry: (entryId) => setTarget({ entryId }),
    selectPeriod: (period) => setTarget({ period }),
    clearSelection: () => setTarget({}),
  };
}
