import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { DayHero } from "@/components/timeline/DayHero";
import { EmptyDay } from "@/components/timeline/EmptyDay";
import { TimelineContent } from "@/components/timeline/TimelineContent";
import { ErrorState } from "@/components/ui/ErrorState";
import { Column } from "@/components/ui/Layout";
import { ScreenFrame } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { StaleDataNotice } from "@/components/ui/StaleDataNotice";
import { SPACE } from "@/constants/theme";
import { useProfile } from "@/context/SessionContext";
import { useAgentDay } from "@/hooks/timeline/useAgentDay";
import { useToday } from "@/hooks/ui/useToday";
import type { ScreenProps } from "@/navigation/routes";
import { getLocalDay } from "@shared/rules/time";

export default function AgentTimelineScreen({
  route,
  navigation,
}: ScreenProps<"AgentTimeline">): ReactNode {
  const { agentId, agentName, at: initialAt } = route.params;
  const { timeZone } = useProfile().operator;
  const today = useToday();
  const [day, setDay] = useState(initialAt ? getLocalDay(initialAt, timeZone) : today);
  const { agentDay, error, syncedAtMs, refreshDay } = useAgentDay(agentId, day);

  return (
    <ScreenFrame header={<StackHeader title={agentName} />}>
      <Column gap="sm" style={styles.content}>
        <DayHero day={day} summary={agentDay?.summary} onDayChange={setDay} />
        {agentDay && error && (
          <StaleDataNotice syncedAtMs={syncedAtMs} error={error} onRetry={refreshDay} />
        )}
      </Column>
      {agentDay && agentDay.entries.length > 0 ? (
        <TimelineContent
          key={day}
          agentId={agentId}
          initialAt={initialAt}
          agentName={agentName}
          agentDay={agentDay}
          onRefresh={refreshDay}
          onOpenRoute={(at) => navigation.navigate("AgentRoute", { agentId, agentName, day, at })}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.content}>
          {agentDay && <EmptyDay agentId={agentId} agentName={agentName} onDayChange={setDay} />}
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
  content: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
