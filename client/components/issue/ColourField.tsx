import { capitalize } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { playSelectionHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { Section } from "@/components/ui/Section";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, RADIUS, SPACE, VEHICLE_SWATCHES } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { VEHICLE_COLOURS, type VehicleColour } from "@shared/schemas/charges";

/** A narrower window has four swatches in a row instead of six. */
const MIN_SIX_COLUMN_WIDTH = 360;

interface ColourFieldProps {
  value: VehicleColour | null;
  error: string | undefined;
  onChange: (colour: VehicleColour) => void;
}

export function ColourField({ value, error, onChange }: ColourFieldProps): ReactNode {
  const { primary, outline } = usePalette();
  const hasSixColumns = useWindowDimensions().width >= MIN_SIX_COLUMN_WIDTH;

  function selectColour(colour: VehicleColour): void {
    playSelectionHaptic();
    onChange(colour);
  }

  return (
    <Section title="Colour" error={error}>
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {VEHICLE_COLOURS.map((colour) => {
          const { fill, checkColour } = VEHICLE_SWATCHES[colour];
          const isSelected = colour === value;
          return (
            <SpringPressable
              key={colour}
              role="radio"
              aria-label={capitalize(colour)}
              aria-checked={isSelected}
              onPress={() => selectColour(colour)}
              style={[styles.cell, hasSixColumns ? styles.sixthWidth : styles.quarterWidth]}
            >
              <View style={[styles.ring, isSelected && { borderColor: primary }]}>
                <Column
                  align="center"
                  justify="center"
                  style={[styles.swatch, { backgroundColor: fill, borderColor: outline }]}
                >
                  {isSelected && <Icon name="check" colour={checkColour} />}
                </Column>
              </View>
              <Text variant="caption" colour={isSelected ? "primary" : "foregroundMuted"}>
                {capitalize(colour)}
              </Text>
            </SpringPressable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.sm, marginHorizontal: -SPACE.xs },
  cell: { alignItems: "center" },
  sixthWidth: { width: "16.66%" },
  quarterWidth: { width: "25%" },
  ring: { padding: 2, borderRadius: RADIUS.card, borderWidth: 2, borderColor: "transparent" },
  swatch: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
});
