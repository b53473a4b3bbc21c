import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { BarChart } from "@/components/ui/BarChart";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import { getTotalGapMs } from "@/lib/timeline/locationGaps";
import { formatMoney } from "@shared/format/money";
import { formatCount, joinDetails } from "@shared/format/text";
import { formatDuration, formatInstant, formatTime } from "@shared/format/time";
import type { TimeRange } from "@shared/rules/time";
import type { Timeline } from "@shared/schemas/timeline";

import { DaySummarySheet } from "./DaySummarySheet";

const CHART_HEIGHT = 32;
/** With more bars than this, a label has room for "09" but not for "09:00". */
const MAX_FULLY_LABELLED_BAR_COUNT = 6;

/** `2 GPS gaps · 42 min` */
function formatGapTotals({ gaps }: Timeline): string {
  return joinDetails(formatCount(gaps.length, "GPS gap"), formatDuration(getTotalGapMs(gaps)));
}

interface ActivityCardProps {
  timeline: Timeline;
  selectedHour: TimeRange | null;
  onHourPress: (hour: TimeRange) => void;
}

/** The chart of activity by hour, above the totals that open the full summary. */
export function ActivityCard({
  timeline,
  selectedHour,
  onHourPress,
}: ActivityCardProps): ReactNode {
  const { timeZone, currency } = useProfile().operator;
  const borderColor = usePalette().outline;
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const { hours, chargeAmountMinor, pinCount, medianResponseMs } = timeline.summary;

  const labelPattern = hours.length > MAX_FULLY_LABELLED_BAR_COUNT ? "HH" : "HH:mm";
  const bars = hours.map(({ actionCount, ...hour }) => ({
    hour,
    key: hour.start,
    value: actionCount,
    label: formatInstant(hour.start, timeZone, labelPattern),
    accessibilityLabel: `Hour from ${formatTime(hour.start, timeZone)}, ${formatCount(actionCount, "action")}`,
  }));
  const totals = joinDetails(
    formatMoney(chargeAmountMinor, currency),
    formatCount(pinCount, "pin"),
    medianResponseMs !== null && `${formatDuration(medianResponseMs)} response`,
  );

  return (
    <Card style={styles.card}>
      <Row canWrap gap="xs" justify="space-between">
        <Text role="heading" variant="label" colour="foregroundMuted">
          Activity by hour
        </Text>
        {timeline.gaps.length > 0 && (
          <Text variant="badge" colour="warning">
            {formatGapTotals(timeline)}
          </Text>
        )}
      </Row>
      <BarChart
        bars={bars}
        height={CHART_HEIGHT}
        selectedKey={selectedHour?.start}
        onBarPress={(bar) => onHourPress(bar.hour)}
      />
      <SpringPressable
        aria-label={`Day summary: ${totals}`}
        onPress={() => setIsSummaryOpen(true)}
        style={[styles.totals, { borderColor }]}
      >
        <Text variant="detail" style={styles.totalsText}>
          {totals}
        </Text>
        <Text variant="detailStrong" colour="primary">
          Summary
        </Text>
        <Icon name="chevron-right" size={16} colour="primary" />
      </SpringPressable>
      {isSummaryOpen && (
        <DaySummarySheet timeline={timeline} onClose={() => setIsSummaryOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: 0 },
  totals: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xxs,
    minHeight: MIN_TOUCH_SIZE,
    borderTopWidth: 1,
  },
  totalsText: { flex: 1, paddingVertical: SPACE.sm },
});
