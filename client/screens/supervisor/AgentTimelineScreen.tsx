import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { DayHero } from "@/components/timeline/DayHero";
import { TimelineContent } from "@/components/timeline/TimelineContent";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { Column } from "@/components/ui/Layout";
import { ScreenFrame } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { SPACE } from "@/constants/theme";
import { useAgentDay } from "@/hooks/supervisor/useAgentDay";
import { useLastSyncText } from "@/hooks/sync/useLastSyncText";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useToday } from "@/hooks/useToday";
import type { ScreenProps } from "@/navigation/routes";

export default function AgentTimelineScreen({
  route,
  navigation,
}: ScreenProps<"AgentTimeline">): ReactNode {
  const { agentId, agentName } = route.params;
  const [day, setDay] = useState(useToday());
  const { agentDay, error, syncedAtMs, refreshDay } = useAgentDay(agentId, day);

  const lastSyncText = useLastSyncText(syncedAtMs, error);
  const isHeroFixed = !useIsShortWindow();
  const hero = (
    <Column gap="sm" style={isHeroFixed && styles.content}>
      <DayHero day={day} summary={agentDay?.summary} onDayChange={setDay} />
      {agentDay && error && <Banner tone="warning" icon="wifi-off" title={lastSyncText} />}
    </Column>
  );

  return (
    <ScreenFrame header={<StackHeader title={agentName} />}>
      {isHeroFixed && hero}
      {agentDay && agentDay.entries.length > 0 ? (
        <TimelineContent
          key={day}
          agentName={agentName}
          agentDay={agentDay}
          listHeader={!isHeroFixed && hero}
          onRefresh={refreshDay}
          onOpenRoute={(at) => navigation.navigate("AgentRoute", { agentId, agentName, day, at })}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {!isHeroFixed && hero}
          {agentDay && (
            <EmptyState
              icon="calendar"
              title="No activity"
              message={`${agentName} has no shift on this day. Choose another day above.`}
            />
          )}
          {!agentDay && error && (
            <ErrorState title="Couldn't load the timeline" error={error} onRetry={refreshDay} />
          )}
          {!agentDay && !error && <Skeleton height={160} count={3} />}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
