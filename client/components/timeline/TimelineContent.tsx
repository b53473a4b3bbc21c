import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { FilterChips } from "@/components/ui/FilterChips";
import { Column } from "@/components/ui/Layout";
import { List } from "@/components/ui/List";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import { type AgentDay, useRunChecks } from "@/hooks/timeline/useAgentDay";
import { useTimelineSelection } from "@/hooks/timeline/useTimelineSelection";
import { FILTER_NOUNS, TIMELINE_FILTERS, type TimelineEntry } from "@/lib/timeline/timelineEntry";
import { playSelectionHaptic } from "@/services/haptics";
import type { TimeRange } from "@shared/rules/time";

import { ActivityCard } from "./ActivityCard";
import { DayStrip } from "./DayStrip";
import { RunChecks } from "./RunChecks";
import { TimelineMap } from "./TimelineMap";
import { TimelineRow } from "./TimelineRow";

const MAP_HEIGHT_RATIO = 0.22;

interface TimelineContentProps {
  agentId: string;
  agentName: string;
  /** The time of the entry to select at first. */
  initialAt: string | undefined;
  agentDay: AgentDay;
  onRefresh: () => Promise<unknown>;
  /** `at` is the time of the selection, if there is one. */
  onOpenRoute: (at: string | undefined) => void;
}

/** The map stays in view while the chart and the entries scroll below it. */
export function TimelineContent({
  agentId,
  agentName,
  initialAt,
  agentDay,
  onRefresh,
  onOpenRoute,
}: TimelineContentProps): ReactNode {
  const { height } = useWindowDimensions();
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const initialEntry = agentDay.entries.findLast(
    ({ at, type }) => at === initialAt && (type === "charge" || type === "visit"),
  );
  const selection = useTimelineSelection(agentDay.entries, initialEntry?.id);
  const { visibleEntries, selectedEntry, selectedPeriod } = selection;
  const checksQuery = useRunChecks(agentId, selectedEntry);

  function scrollToFirstEntry(isMatch: (entry: TimelineEntry) => boolean): void {
    const item = visibleEntries.find(isMatch);
    // scrollToItem ignores the bottom padding, and would leave the last row under the home indicator.
    if (item && item !== visibleEntries.at(-1)) {
      listRef.current?.scrollToItem({ item, animated: true });
    } else {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }

  function showEntry(entryId: string): void {
    if (!visibleEntries.some(({ id }) => id === entryId)) return;
    selection.selectEntry(entryId);
    scrollToFirstEntry((entry) => entry.id === entryId);
  }

  function handlePeriodPress(period: TimeRange): void {
    playSelectionHaptic();
    selection.selectPeriod(period);
    scrollToFirstEntry((entry) => entry.at >= period.start);
  }

  function showWholeDay(): void {
    selection.clearSelection();
    listRef.current?.scrollToTop({ animated: true });
  }

  function handleRowPress(entryId: string): void {
    playSelectionHaptic();
    if (entryId === selectedEntry?.id) selection.clearSelection();
    else selection.selectEntry(entryId);
  }

  return (
    <>
      {agentDay.bounds && (
        <TimelineMap
          agentName={agentName}
          agentDay={agentDay}
          dayBounds={agentDay.bounds}
          selection={selection}
          height={Math.round(height * MAP_HEIGHT_RATIO)}
          checks={checksQuery.data ?? []}
          onMarkerPress={showEntry}
          onShowWholeDay={showWholeDay}
          onExpand={() => onOpenRoute(selectedEntry?.at ?? selectedPeriod?.start)}
        />
      )}
      <List
        ref={listRef}
        data={visibleEntries}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.type}
        onRefresh={onRefresh}
        onLoad={() => initialEntry && showEntry(initialEntry.id)}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column gap="sm" style={styles.listHeader}>
            <DayStrip
              entries={agentDay.entries}
              selectedPeriod={selectedPeriod}
              onSelect={handlePeriodPress}
            />
            {agentDay.summary.hours.length > 0 && (
              <ActivityCard
                timeline={agentDay}
                selectedPeriod={selectedPeriod}
                onHourPress={handlePeriodPress}
              />
            )}
            <FilterChips
              options={TIMELINE_FILTERS}
              selectedValue={selection.filter}
              onSelect={selection.setFilter}
            />
          </Column>
        }
        ListEmptyComponent={
          <Text colour="foregroundMuted" align="center" style={styles.emptyMessage}>
            No {FILTER_NOUNS[selection.filter]} on this day. Choose All to see everything.
          </Text>
        }
        renderItem={({ item, index }) => (
          <TimelineRow
            entry={item}
            isSelected={item.id === selectedEntry?.id}
            isLast={index === visibleEntries.length - 1}
            onPress={() => handleRowPress(item.id)}
          >
            {item.type === "checks" && <RunChecks query={checksQuery} />}
          </TimelineRow>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACE.xs },
  emptyMessage: { padding: SPACE.xl },
});
