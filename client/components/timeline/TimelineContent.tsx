import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { FilterChips } from "@/components/ui/FilterChips";
import { Column } from "@/components/ui/Layout";
import { List } from "@/components/ui/List";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/constants/theme";
import type { AgentDay } from "@/hooks/timeline/useAgentDay";
import { useTimelineSelection } from "@/hooks/timeline/useTimelineSelection";
import { FILTER_NOUNS, TIMELINE_FILTERS, type TimelineEntry } from "@/lib/timeline/timelineEntry";
import { playSelectionHaptic } from "@/services/haptics";
import type { TimeRange } from "@shared/rules/time";

import { ActivityCard } from "./ActivityCard";
import { TimelineMap } from "./TimelineMap";
import { TimelineRow } from "./TimelineRow";

const MAP_HEIGHT_RATIO = 0.22;

interface TimelineContentProps {
  agentName: string;
  agentDay: AgentDay;
  onRefresh: () => Promise<unknown>;
  /** `at` is the time of the selection, if there is one. */
  onOpenRoute: (at: string | undefined) => void;
}

/** The map stays in view while the chart and the entries scroll below it. */
export function TimelineContent({
  agentName,
  agentDay,
  onRefresh,
  onOpenRoute,
}: TimelineContentProps): ReactNode {
  const { height } = useWindowDimensions();
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const selection = useTimelineSelection(agentDay.entries);
  const { visibleEntries, selectedEntry, selectedHour } = selection;

  function scrollToFirstEntry(isMatch: (entry: TimelineEntry) => boolean): void {
    const item = visibleEntries.find(isMatch);
    // scrollToItem ignores the bottom padding, and would leave the last row under the home indicator.
    if (item && item !== visibleEntries.at(-1)) {
      listRef.current?.scrollToItem({ item, animated: true });
    } else {
      listRef.current?.scrollToEnd({ animated: true });
    }
  }

  function handleMarkerPress(entryId: string): void {
    selection.selectEntry(entryId);
    scrollToFirstEntry((entry) => entry.id === entryId);
  }

  function handleHourPress(hour: TimeRange): void {
    playSelectionHaptic();
    selection.selectHour(hour);
    scrollToFirstEntry((entry) => entry.at >= hour.start);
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
          onMarkerPress={handleMarkerPress}
          onShowWholeDay={showWholeDay}
          onExpand={() => onOpenRoute(selectedEntry?.at ?? selectedHour?.start)}
        />
      )}
      <List
        ref={listRef}
        data={visibleEntries}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry) => entry.type}
        onRefresh={onRefresh}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column gap="sm" style={styles.listHeader}>
            {agentDay.summary.hours.length > 0 && (
              <ActivityCard
                timeline={agentDay}
                selectedHour={selectedHour}
                onHourPress={handleHourPress}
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
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACE.xs },
  emptyMessage: { padding: SPACE.xl },
});
