import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";

import { Text } from "@/components/ui/Text";
import { FONT_FAMILIES, getTint, MIN_TOUCH_SIZE, RADIUS } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import type { MapMarker } from "@/services/map";

import { toLatLng } from "./mapGeometry";

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const DIAMETERS = { dot: 14, self: 18, badge: 32 };
const SELECTED_DIAMETER_INCREASE = 8;
const Z_INDEXES = { dot: 1, self: 2, badge: 3, selected: 4 };

interface DeviceMapMarkerProps {
  marker: MapMarker;
  onPress?: (markerId: string) => void;
}

/**
 * A view, because Android's `pinColor` keeps only the hue and would draw grey as red.
 *
 * Android copies the view into a bitmap that has the size of the marker's first child. That child
 * has a fixed size and is exempt from view flattening; otherwise the bitmap clips its content.
 */
export function DeviceMapMarker({ marker, onPress }: DeviceMapMarkerProps): ReactNode {
  const { id, position, tone, shape, label, isSelected = false, accessibilityLabel } = marker;
  const palette = usePalette();
  const diameter = DIAMETERS[shape] + (isSelected ? SELECTED_DIAMETER_INCREASE : 0);
  const haloStyle = shape === "self" && { backgroundColor: getTint(palette, tone) };
  const circleStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: palette[tone],
    borderColor: palette.background,
  };

  return (
    <Marker
      identifier={id}
      coordinate={toLatLng(position)}
      anchor={CENTRE_ANCHOR}
      zIndex={Z_INDEXES[isSelected ? "selected" : shape]}
      onPress={() => onPress?.(id)}
    >
      <View
        collapsable={false}
        accessible
        role={onPress ? "button" : "img"}
        aria-label={accessibilityLabel}
        style={[styles.frame, haloStyle]}
      >
        <View style={[styles.circle, circleStyle]}>
          {shape === "badge" && (
            <Text variant="badge" colour="onPrimary" allowFontScaling={false} style={styles.label}>
              {label}
            </Text>
          )}
        </View>
      </View>
    </Marker>
  );
}

/** Android does not redraw the bitmap for a change of colour, so a new look needs a new marker. */
export function getMarkerKey({ id, tone, shape, label, isSelected = false }: MapMarker): string {
  return [id, tone, shape, label, isSelected].join(":");
}

const styles = StyleSheet.create({
  frame: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  label: { fontFamily: FONT_FAMILIES.bold },
});
