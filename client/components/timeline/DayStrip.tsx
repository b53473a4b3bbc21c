import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useProfile } from "@/context/SessionContext";
import type { TimelineEntry } from "@/lib/timeline/timelineEntry";
import { formatTime } from "@shared/format/time";
import { toInterval } from "@shared/rules/controlledHours";
import { MINUTE_MS, type TimeRange } from "@shared/rules/time";

/** A narrower block has no room for a label. */
const MIN_LABEL_WIDTH_RATIO = 0.12;

interface DayStripProps {
  entries: TimelineEntry[];
  selectedPeriod: TimeRange | null;
  onSelect: (period: TimeRange) => void;
}

/** The day's visits, breaks and gaps, each as wide as its share of the time. */
export function DayStrip({ entries, selectedPeriod, onSelect }: DayStripProps): ReactNode {
  const { timeZone } = useProfile().operator;
  const palette = usePalette();
  const blocks = entries.flatMap(({ id, tone, period, stripLabel }) =>
    period && stripLabel ? { id, tone, period, stripLabel, ...toInterval(period) } : [],
  );
  if (blocks.length === 0) return null;

  const startMs = Math.min(...blocks.map((block) => block.startMs));
  const durationMs = Math.max(MINUTE_MS, ...blocks.map(({ endMs }) => endMs - startMs));

  return (
    <Card style={styles.card}>
      <View style={styles.track}>
        {blocks.map(({ id, tone, period, stripLabel, ...block }, index) => {
          // A gap, or a visit to a neighbouring zone, can lie within a visit.
          const labelWidthRatio =
            (Math.min(block.endMs, blocks[index + 1]?.startMs ?? Infinity) - block.startMs) /
            durationMs;
          const widthRatio = (block.endMs - block.startMs) / durationMs;
          const isSelected = period.start === selectedPeriod?.start;
          return (
            <SpringPressable
              key={id}
              aria-label={`${stripLabel}, ${formatTime(block.startMs, timeZone)} to ${formatTime(block.endMs, timeZone)}`}
              onPress={() => onSelect(period)}
              style={[
                styles.block,
                {
                  start: `${(100 * (block.startMs - startMs)) / durationMs}%`,
                  width: `${100 * widthRatio}%`,
                  backgroundColor: palette.surface,
                },
              ]}
            >
              <View
                style={[
                  styles.fill,
                  { backgroundColor: palette[tone], opacity: isSelected ? 1 : 0.2 },
                ]}
              />
              {labelWidthRatio >= MIN_LABEL_WIDTH_RATIO && (
                <Text
                  variant="caption"
                  align="center"
                  colour={isSelected ? "onPrimary" : "foreground"}
                  numberOfLines={2}
                  style={{ width: `${(100 * labelWidthRatio) / widthRatio}%` }}
                >
                  {stripLabel}
                </Text>
              )}
            </SpringPressable>
          );
        })}
      </View>
      <Row justify="space-between">
        {range(4).map((index) => (
          <Text key={index} variant="caption" colour="foregroundMuted">
            {formatTime(startMs + (index * durationMs) / 3, timeZone)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  track: { height: MIN_TOUCH_SIZE },
  block: { position: "absolute", top: 0, bottom: 0, minWidth: 6, justifyContent: "center" },
  fill: { position: "absolute", top: 0, bottom: 0, start: 1, end: 1, borderRadius: 6 },
});
