import { capitalize } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { Section } from "@/components/ui/Section";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { MAX_CELL_FONT_SCALE, Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, RADIUS, SPACE, VEHICLE_SWATCHES } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { playSelectionHaptic } from "@/services/haptics";
import { VEHICLE_COLOURS, type VehicleColour } from "@shared/schemas/charges";

interface ColourFieldProps {
  value: VehicleColour | null;
  error: string | undefined;
  onChange: (colour: VehicleColour) => void;
}

export function ColourField({ value, error, onChange }: ColourFieldProps): ReactNode {
  const { primary, outline, foregroundMuted } = usePalette();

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
          // The usual outline would leave black invisible on the dark background.
          const borderColor = colour === "black" ? foregroundMuted : outline;
          return (
            <SpringPressable
              key={colour}
              role="radio"
              aria-label={capitalize(colour)}
              aria-checked={isSelected}
              onPress={() => selectColour(colour)}
              style={styles.cell}
            >
              <View style={[styles.ring, isSelected && { borderColor: primary }]}>
                <Column
                  align="center"
                  justify="center"
                  style={[styles.swatch, { backgroundColor: fill, borderColor }]}
                >
                  {isSelected && <Icon name="check" colour={checkColour} />}
                </Column>
              </View>
              <Text
                variant="caption"
                colour={isSelected ? "primary" : "foregroundMuted"}
                maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              >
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
  cell: { width: "16.66%", alignItems: "center" },
  ring: {
    width: "100%",
    maxWidth: MIN_TOUCH_SIZE + SPACE.sm,
    padding: 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: "transparent",
  },
  swatch: { aspectRatio: 1, borderRadius: RADIUS.tile, borderWidth: 1 },
});
