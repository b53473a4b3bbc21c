import type { ReactNode } from "react";

import { ChargesByZone } from "@/components/shifts/ChargesByZone";
import { ShiftSyncCard } from "@/components/shifts/ShiftSyncCard";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { HeroCard, HeroFigure } from "@/components/ui/HeroCard";
import { Column, Row } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { useProfile } from "@/context/SessionContext";
import { useShiftTotals } from "@/hooks/shifts/useShiftTotals";
import { useOpenOwnTimeline } from "@/hooks/timeline/useOpenOwnTimeline";
import type { ScreenProps } from "@/navigation/routes";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatDate, formatDuration, formatTime } from "@shared/format/time";
import { getElapsedMs } from "@shared/rules/agentRoute";

export default function ShiftSummaryScreen({
  route,
  navigation,
}: ScreenProps<"ShiftSummary">): ReactNode {
  const { startedAt, endedAt, breakMs } = route.params;
  const openOwnTimeline = useOpenOwnTimeline();
  const { timeZone } = useProfile().operator;
  const { charges, checkCount, resolutionCount, pinCount } = useShiftTotals(startedAt, endedAt);

  return (
    <Screen
      header={<StackHeader title="Shift summary" />}
      footer={<Button label="Done" flexGrow={1} onPress={() => navigation.goBack()} />}
    >
      <HeroCard>
        <Column>
          <Text variant="title" colour="onHero">
            Shift complete
          </Text>
          <Text variant="detail" colour="onHeroMuted">
            {joinDetails(
              formatDate(startedAt, timeZone),
              `${formatTime(startedAt, timeZone)}–${formatTime(endedAt, timeZone)}`,
            )}
          </Text>
        </Column>
        <Row canWrap gap="md">
          <HeroFigure
            label="On duty"
            value={formatDuration(getElapsedMs(startedAt, endedAt) - breakMs)}
          />
          <HeroFigure label="Checked" value={checkCount} />
          <HeroFigure label="Charges" value={charges.length} />
        </Row>
      </HeroCard>
      <Card>
        <ListRow
          icon="flag"
          tone="success"
          title={`${formatCount(resolutionCount, "flag")} resolved`}
        />
        <ListRow icon="map-pin" title={`${formatCount(pinCount, "sweep pin")} dropped`} />
        {breakMs > 0 && (
          <ListRow
            icon="coffee"
            tone="foregroundMuted"
            title={`${formatDuration(breakMs)} on break`}
          />
        )}
        <ListRow
          icon="clock"
          title="My timeline"
          subtitle="What your supervisor sees"
          onPress={openOwnTimeline}
        />
      </Card>
      <ShiftSyncCard />
      <ChargesByZone charges={charges} />
    </Screen>
  );
}
