import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { BarChart } from "@/components/ui/BarChart";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { useProfile } from "@/context/SessionContext";
import { selectWorkedHours } from "@/lib/timeline/workedHours";
import { formatMoney } from "@shared/format/money";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatDuration, formatTime } from "@shared/format/time";
import { getTotalMs } from "@shared/rules/agentRoute";
import type { TimeRange } from "@shared/rules/time";
import type { Timeline } from "@shared/schemas/timeline";

import { DaySummarySheet } from "./DaySummarySheet";

const CHART_HEIGHT = 32;

/** `2 GPS gaps · 42 min` */
function formatGapTotals({ gaps }: Timeline): string {
  return joinDetails(formatCount(gaps.length, "GPS gap"), formatDuration(getTotalMs(gaps)));
}

interface ActivityCardProps {
  timeline: Timeline;
  selectedPeriod: TimeRange | null;
  onHourPress: (hour: TimeRange) => void;
}

/** The chart of activity by hour, below the totals that open the full summary. */
export function ActivityCard({
  timeline,
  selectedPeriod,
  onHourPress,
}: ActivityCardProps): ReactNode {
  const { timeZone, currency } = useProfile().operator;
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const { chargeAmountMinor, pinCount } = timeline.summary;

  const bars = selectWorkedHours(timeline).map(({ actionCount, ...hour }) => ({
    hour,
    key: hour.start,
    value: actionCount,
    label: formatTime(hour.start, timeZone),
    accessibilityLabel: `Hour from ${formatTime(hour.start, timeZone)}, ${formatCount(actionCount, "action")}`,
  }));
  const totals = joinDetails(
    formatMoney(chargeAmountMinor, currency),
    formatCount(pinCount, "pin"),
  );

  return (
    <Card style={styles.card}>
      <SpringPressable
        accessibilityHint="Opens the day summary"
        onPress={() => setIsSummaryOpen(true)}
        style={styles.header}
      >
        <Row gap="xxs">
          <Text variant="label" colour="foregroundMuted" style={styles.title}>
            Activity by hour
          </Text>
          <Text variant="detailStrong" colour="primary">
            Summary
          </Text>
          <Icon name="chevron-right" size={16} colour="primary" />
        </Row>
        <Row canWrap gap="xxs" justify="space-between">
          <Text variant="detail">{totals}</Text>
          {timeline.gaps.length > 0 && (
            <Text variant="badge" colour="warning">
              {formatGapTotals(timeline)}
            </Text>
          )}
        </Row>
      </SpringPressable>
      <BarChart
        bars={bars}
        height={CHART_HEIGHT}
        selectedKey={selectedPeriod?.start}
        overflowHint="Swipe the chart for later hours"
        onBarPress={(bar) => onHourPress(bar.hour)}
      />
      {isSummaryOpen && (
        <DaySummarySheet timeline={timeline} onClose={() => setIsSummaryOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  header: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingVertical: SPACE.xs },
  title: { flex: 1 },
});
