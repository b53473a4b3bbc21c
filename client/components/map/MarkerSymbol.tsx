import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { FONT_FAMILIES, getTint, MIN_TOUCH_SIZE, RADIUS, type Tone } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { getMarkerDiameter, MARKER_DIAMETERS } from "@/lib/map/markerLayout";
import type { MapMarker } from "@/services/map";

/** Its parent centres it on the marker's position. */
export function MarkerSymbol({ marker }: { marker: MapMarker }): ReactNode {
  const { tone, shape, label, icon } = marker;
  const palette = usePalette();
  const diameter = getMarkerDiameter(marker);
  const circleStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: palette[tone],
    borderColor: palette.onPrimary,
  };

  return (
    <View style={[styles.circle, circleStyle, shape === "pin" && styles.pin]}>
      {shape === "pin" && (
        <View style={[styles.pinCentre, { backgroundColor: palette.onPrimary }]} />
      )}
      {icon && <Icon name={icon} size={16} colour="onPrimary" />}
      {shape === "badge" && !icon && (
        <Text variant="badge" colour="onPrimary" allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

/** Surrounds a `self` marker, below every other marker. */
export function MarkerHalo({ tone }: { tone: Tone }): ReactNode {
  const palette = usePalette();
  const colourStyle = { backgroundColor: getTint(palette, tone), borderColor: palette[tone] };
  return <View collapsable={false} style={[styles.halo, colourStyle]} />;
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  // The square corner is rotated to the bottom, and moved up to the position.
  pin: {
    borderRadius: MARKER_DIAMETERS.pin / 2,
    borderBottomRightRadius: 0,
    transform: [{ translateY: -MARKER_DIAMETERS.pin / Math.SQRT2 }, { rotate: "45deg" }],
  },
  pinCentre: { width: 6, height: 6, borderRadius: RADIUS.pill },
  label: { fontFamily: FONT_FAMILIES.bold },
  halo: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
