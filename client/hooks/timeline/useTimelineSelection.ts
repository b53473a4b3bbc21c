import { useState } from "react";

import {
  filterEntries,
  type TimelineEntry,
  type TimelineFilter,
} from "@/lib/timeline/timelineEntry";
import type { TimeRange } from "@shared/rules/time";

/** What the list, the chart and the map of a timeline show. At most one entry or hour is selected. */
export interface TimelineSelection {
  filter: TimelineFilter;
  visibleEntries: TimelineEntry[];
  selectedEntry: TimelineEntry | null;
  selectedHour: TimeRange | null;
  setFilter: (filter: TimelineFilter) => void;
  selectEntry: (entryId: string) => void;
  selectHour: (hour: TimeRange) => void;
  clearSelection: () => void;
}

export function useTimelineSelection(entries: TimelineEntry[]): TimelineSelection {
  const [filter, setFilter] = useState<TimelineFilter>("all");
  const [target, setTarget] = useState<{ entryId?: string; hour?: TimeRange }>({});
  const visibleEntries = filterEntries(entries, filter);

  return {
    filter,
    visibleEntries,
    selectedEntry: visibleEntries.find((entry) => entry.id === target.entryId) ?? null,
    selectedHour: target.hour ?? null,
    setFilter,
    selectEntry: (entryId) => setTarget({ entryId }),
    selectHour: (hour) => setTarget({ hour }),
    clearSelection: () => setTarget({}),
  };
}
