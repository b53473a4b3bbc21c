import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADIUS, type Tone } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface Share {
  key: string;
  label: string;
  value: number;
  /** `value` as the user reads it, such as "1h 20m". */
  valueLabel: string;
  tone?: Tone;
}

/** One labelled horizontal bar for each of `shares`, as long as its part of their total. */
export function ShareBars({ shares }: { shares: Share[] }): ReactNode {
  const palette = usePalette();
  const total = sumBy(shares, (share) => share.value);

  return (
    <Column gap="md">
      {shares.map(({ key, label, value, valueLabel, tone = "primary" }) => {
        const percent = total > 0 ? Math.round((100 * value) / total) : 0;
        return (
          <Column
            key={key}
            accessible
            role="img"
            aria-label={`${label}: ${valueLabel}, ${percent}%`}
            gap="xs"
          >
            <Row gap="md" justify="space-between" align="flex-end">
              <Text variant="detail">{label}</Text>
              <Text variant="detailStrong" style={styles.value}>
                {valueLabel}
              </Text>
            </Row>
            <View style={[styles.bar, { backgroundColor: palette.surfaceRaised }]}>
              <View
                style={[styles.bar, { width: `${percent}%`, backgroundColor: palette[tone] }]}
              />
            </View>
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill },
  value: { flexShrink: 0 },
});
