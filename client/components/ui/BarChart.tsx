import { type ReactNode, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { MIN_DENSE_TOUCH_WIDTH, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

import { Column } from "./Layout";
import { SpringPressable } from "./SpringPressable";
import { MAX_CELL_FONT_SCALE, Text } from "./Text";

const MIN_BAR_HEIGHT = 3;

interface ChartBar {
  key: string;
  value: number;
  /** A few characters, below the bar. */
  label: string;
  /** The bar's full meaning, with its value: "10:00 to 11:00, 4 actions". */
  accessibilityLabel: string;
}

interface BarChartProps<Bar extends ChartBar> {
  bars: Bar[];
  /** The height of the tallest bar. */
  height: number;
  /** The other bars are dimmed. */
  selectedKey?: string;
  /** Shows the last bars first, when they do not all fit. */
  startsAtEnd?: boolean;
  /** Shown below the bars, when they do not all fit. */
  overflowHint: string;
  onBarPress?: (bar: Bar) => void;
}

/** Vertical bars with their values. They scroll sideways when they do not fit. */
export function BarChart<Bar extends ChartBar>({
  bars,
  height,
  selectedKey,
  startsAtEnd = false,
  overflowHint,
  onBarPress,
}: BarChartProps<Bar>): ReactNode {
  const palette = usePalette();
  const scrollRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));

  function handleContentSizeChange(width: number): void {
    setContentWidth(Math.floor(width));
    if (startsAtEnd) scrollRef.current?.scrollToEnd({ animated: false });
  }

  function renderBar({ key, value, label }: Bar): ReactNode {
    const isSelected = key === selectedKey;
    const isDimmed = value === 0 || (selectedKey !== undefined && !isSelected);
    const barHeight = Math.max(MIN_BAR_HEIGHT, (height * value) / maxValue);
    return (
      <>
        <Text variant="badge">{value > 0 ? value.toLocaleString("en") : ""}</Text>
        <View
          style={[
            styles.bar,
            isDimmed && styles.dimmed,
            { height: barHeight, backgroundColor: palette.primary },
          ]}
        />
        <Text
          variant="caption"
          colour={isSelected ? "primary" : "foregroundMuted"}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {label}
        </Text>
      </>
    );
  }

  return (
    <Column gap="xs">
      <ScrollView
        ref={scrollRef}
        horizontal
        onLayout={({ nativeEvent }) => setVisibleWidth(Math.ceil(nativeEvent.layout.width))}
        onContentSizeChange={handleContentSizeChange}
        style={styles.scroller}
        contentContainerStyle={styles.columns}
      >
        {bars.map((bar) =>
          onBarPress ? (
            <SpringPressable
              key={bar.key}
              aria-label={bar.accessibilityLabel}
              aria-selected={bar.key === selectedKey}
              onPress={() => onBarPress(bar)}
              style={[styles.column, styles.pressableColumn]}
            >
              {renderBar(bar)}
            </SpringPressable>
          ) : (
            <View
              key={bar.key}
              accessible
              role="img"
              aria-label={bar.accessibilityLabel}
              style={styles.column}
            >
              {renderBar(bar)}
            </View>
          ),
        )}
      </ScrollView>
      {contentWidth > visibleWidth && (
        <Text variant="caption" colour="foregroundMuted" align="center">
          {overflowHint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  columns: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    minWidth: 28,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.xxs,
  },
  pressableColumn: { minWidth: MIN_DENSE_TOUCH_WIDTH },
  bar: { width: 22, borderRadius: RADIUS.badge },
  dimmed: { opacity: 0.3 },
});
