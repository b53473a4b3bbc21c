import { randomUUID } from "node:crypto";

import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { Pressable, View } from "react-native";

import type { CameraViewProps } from "@/services/camera";
import type { MapViewProps } from "@/services/map";

/** A scanning camera returns each picture only when a test calls `finishFrame`. */
export const fakeCamera: { finishFrame: (() => void) | null } = { finishFrame: null };

export function FakeCameraView({ ref, onReady, isTorchOn, isScanning }: CameraViewProps) {
  useEffect(() => () => void (fakeCamera.finishFrame = null), []);
  useImperativeHandle(ref, () => ({
    takePicture: async () => {
      if (isScanning) await new Promise<void>((resolve) => (fakeCamera.finishFrame = resolve));
      fakeCamera.finishFrame = null;
      return `file:///cache/${randomUUID()}.jpg`;
    },
  }));
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  return <View aria-label={isTorchOn ? "Camera preview with torch" : "Camera preview"} />;
}

/** The props of the map that rendered last, and the bounds that the app asked a map to show. */
export const fakeMap = { recordProps: jest.fn(), fitBounds: jest.fn() };

export function getMapProps(): MapViewProps {
  return fakeMap.recordProps.mock.lastCall[0];
}

/** Renders each zone and marker as a labelled element. */
export function FakeMapView(props: MapViewProps) {
  const { ref, initialBounds, zones = [], markers = [], onMarkerPress, onViewportChange } = props;
  useImperativeHandle(ref, () => ({ fitBounds: fakeMap.fitBounds }));
  useEffect(() => {
    fakeMap.recordProps(props);
  });
  const reportViewport = useEffectEvent(() =>
    onViewportChange?.({ bounds: initialBounds, zoom: 16 }),
  );
  useEffect(() => reportViewport(), []);

  return (
    <View aria-label="Map">
      {zones.map((zone) => (
        <View key={zone.id} aria-label={`Zone polygon: ${zone.name}`} />
      ))}
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}
