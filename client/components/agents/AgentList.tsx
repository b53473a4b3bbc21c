import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { partition } from "es-toolkit";
import { type ReactElement, type ReactNode, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { SupervisorShortcuts } from "@/components/cases/SupervisorShortcuts";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Column } from "@/components/ui/Layout";
import { PullToRefresh } from "@/components/ui/PullToRefresh";
import { SearchField } from "@/components/ui/SearchField";
import { SectionTitle } from "@/components/ui/Section";
import { Skeleton } from "@/components/ui/Skeleton";
import { SPACE } from "@/constants/theme";
import type { AgentRoster } from "@/hooks/agents/useAgents";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { matchesSearch } from "@/lib/matchesSearch";
import type { Agent, LiveAgent } from "@shared/schemas/agents";

import { OffDutyAgentRow, OnDutyAgentRow } from "./AgentRow";

/** A longer list has a search field. */
const MAX_UNSEARCHABLE_AGENT_COUNT = 12;

const EMPTY_STATES = {
  noneOnDuty: {
    icon: "moon",
    title: "No shifts in progress",
    message: "Agents appear here when they start a shift.",
  },
  noMatch: { icon: "search", title: "Nobody matches", message: "Try another name or zone." },
} as const;

type ListItem =
  | { key: string; type: "heading"; text: string }
  | { key: keyof typeof EMPTY_STATES; type: "empty" }
  | { key: string; type: "onDuty"; agent: LiveAgent }
  | { key: string; type: "offDuty"; agent: Agent };

function buildSection(title: string, rows: ListItem[]): ListItem[] {
  if (rows.length === 0) return [];
  return [{ key: title, type: "heading", text: `${title} · ${rows.length}` }, ...rows];
}

function buildItems({ onDutyAgents, offDutyAgents }: AgentRoster, searchText: string): ListItem[] {
  if (!onDutyAgents) return [];
  const onDutyRows = onDutyAgents
    .filter((agent) => matchesSearch(`${agent.name} ${agent.zoneName ?? ""}`, searchText))
    .map((agent): ListItem => ({ key: agent.agentId, type: "onDuty", agent }));
  const [currentAgents, formerAgents] = partition(
    offDutyAgents.filter((agent) => matchesSearch(agent.name, searchText)),
    ({ active, role }) => active && role !== null,
  );
  const toOffDutyRow = (agent: Agent): ListItem => ({ key: agent.id, type: "offDuty", agent });
  const items = [
    ...buildSection("On duty", onDutyRows),
    ...buildSection("Off duty", currentAgents.map(toOffDutyRow)),
    ...buildSection("Former staff", formerAgents.map(toOffDutyRow)),
  ];
  if (searchText !== "") return items.length > 0 ? items : [{ key: "noMatch", type: "empty" }];
  return onDutyRows.length > 0 ? items : [{ key: "noneOnDuty", type: "empty" }, ...items];
}

function renderItem(item: ListItem, nowMs: number): ReactElement {
  switch (item.type) {
    case "heading":
      return <SectionTitle title={item.text} />;
    case "empty":
      return <EmptyState {...EMPTY_STATES[item.key]} isCompact />;
    case "onDuty":
      return <OnDutyAgentRow agent={item.agent} nowMs={nowMs} />;
    case "offDuty":
      return <OffDutyAgentRow agent={item.agent} nowMs={nowMs} />;
  }
}

interface AgentListProps {
  roster: AgentRoster;
  nowMs: number;
  /** In a sheet, pulling down moves the sheet instead of refreshing. */
  isInSheet?: boolean;
}

export function AgentList({ roster, nowMs, isInSheet = false }: AgentListProps): ReactNode {
  const { onDutyAgents = [], offDutyAgents, error, refreshRoster } = roster;
  const paddingBottom = useBottomInset() + SPACE.lg;
  const [searchText, setSearchText] = useState("");
  const isSearchable = onDutyAgents.length + offDutyAgents.length > MAX_UNSEARCHABLE_AGENT_COUNT;

  const listProps = {
    data: buildItems(roster, isSearchable ? searchText : ""),
    renderItem: ({ item }: { item: ListItem }) => renderItem(item, nowMs),
    keyboardShouldPersistTaps: "handled" as const,
    keyboardDismissMode: "on-drag" as const,
    contentContainerStyle: [styles.content, { paddingBottom }],
    ListHeaderComponent: (
      <Column gap="md">
        <SupervisorShortcuts />
        {isSearchable && (
          <SearchField
            label="Search by name or zone"
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </Column>
    ),
    ListEmptyComponent: error ? (
      <ErrorState
        title="Couldn't load agents"
        error={error}
        isCompact={isInSheet}
        onRetry={refreshRoster}
      />
    ) : (
      <Skeleton height={68} count={3} />
    ),
  };

  if (isInSheet) return <BottomSheetFlatList {...listProps} />;
  return <FlatList {...listProps} refreshControl={<PullToRefresh onRefresh={refreshRoster} />} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
