import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { RADIUS } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import type { MapMarker } from "@/services/map";

import type { ScreenPoint } from "./projection";

const MARKER_SIZES = { dot: 14, self: 20, badge: 32 };
const SELECTED_SCALE = 1.3;

interface MapMarkerViewProps {
  marker: MapMarker;
  point: ScreenPoint;
  onPress: () => void;
}

export function MapMarkerView({ marker, point, onPress }: MapMarkerViewProps): ReactNode {
  const palette = usePalette();
  const size = MARKER_SIZES[marker.shape] * (marker.isSelected ? SELECTED_SCALE : 1);
  const markerStyle = {
    left: point.x - size / 2,
    top: point.y - size / 2,
    width: size,
    height: size,
    zIndex: Math.round(size),
    backgroundColor: palette[marker.tone],
    borderColor: palette.onPrimary,
    boxShadow: marker.shape === "self" ? `0 0 0 12px ${palette[marker.tone]}33` : undefined,
  };

  return (
    <Pressable
      role="button"
      aria-label={marker.accessibilityLabel}
      onPress={onPress}
      style={[styles.marker, markerStyle]}
    >
      <Text variant="badge" colour="onPrimary">
        {marker.label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
});
