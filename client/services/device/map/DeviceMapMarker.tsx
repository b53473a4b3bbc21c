import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Marker } from "react-native-maps";

import { MarkerHalo, MarkerSymbol } from "@/components/map/MarkerSymbol";
import { getMarkerFrameSize, getMarkerZIndex, HALO_Z_INDEX } from "@/lib/map/markerLayout";
import type { MapMarker } from "@/services/map";

import { toLatLng } from "./mapGeometry";

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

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
  const { id, position, tone, shape, accessibilityLabel } = marker;
  const coordinate = toLatLng(position);
  const frameSize = getMarkerFrameSize(marker);

  return (
    <>
      {shape === "self" && (
        <Marker coordinate={coordinate} anchor={CENTRE_ANCHOR} zIndex={HALO_Z_INDEX}>
          <MarkerHalo tone={tone} />
        </Marker>
      )}
      <Marker
        identifier={id}
        coordinate={coordinate}
        anchor={CENTRE_ANCHOR}
        zIndex={getMarkerZIndex(marker)}
        onPress={() => onPress?.(id)}
      >
        <View
          collapsable={false}
          accessible
          role={onPress ? "button" : "img"}
          aria-label={accessibilityLabel}
          style={[styles.frame, { width: frameSize, height: frameSize }]}
        >
          <MarkerSymbol marker={marker} />
        </View>
      </Marker>
    </>
  );
}

/** Android applies no change of colour or `zIndex` to a marker, so either needs a new one. */
export function getMarkerKey({
  id,
  tone,
  shape,
  label,
  icon,
  isSelected = false,
}: MapMarker): string {
  return [id, tone, shape, label, icon, isSelected].join(":");
}

const styles = StyleSheet.create({ frame: { alignItems: "center", justifyContent: "center" } });
