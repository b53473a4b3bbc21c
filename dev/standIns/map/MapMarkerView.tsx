import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { MarkerHalo, MarkerSymbol } from "@/components/map/MarkerSymbol";
import { getMarkerFrameSize, getMarkerZIndex, HALO_Z_INDEX } from "@/lib/map/markerLayout";
import type { MapMarker } from "@/services/map";

import type { ScreenPoint } from "./projection";

interface MapMarkerViewProps {
  marker: MapMarker;
  point: ScreenPoint;
  onPress: () => void;
}

export function MapMarkerView({ marker, point, onPress }: MapMarkerViewProps): ReactNode {
  const frameSize = getMarkerFrameSize(marker);
  const anchorStyle = [styles.centred, styles.anchor, { left: point.x, top: point.y }];

  return (
    <>
      {marker.shape === "self" && (
        <View style={[anchorStyle, { zIndex: HALO_Z_INDEX }]}>
          <MarkerHalo tone={marker.tone} />
        </View>
      )}
      <View style={[anchorStyle, { zIndex: getMarkerZIndex(marker) }]}>
        <Pressable
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={onPress}
          style={[styles.centred, { width: frameSize, height: frameSize }]}
        >
          <MarkerSymbol marker={marker} />
        </Pressable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  anchor: { position: "absolute", width: 0, height: 0 },
});
