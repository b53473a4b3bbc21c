import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { MapViewProps } from "@/services/map";
import type { Coordinates } from "@shared/schemas/common";

import { MapMarkerView } from "./MapMarkerView";
import { MapShapes } from "./MapShapes";
import {
  type Camera,
  fitCamera,
  getVisibleBounds,
  panCamera,
  projectPosition,
  type ScreenPoint,
  type ViewSize,
  zoomCamera,
} from "./projection";

const VIEWPORT_DEBOUNCE_MS = 120;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;

/** Drag to pan, and scroll or double-click to zoom. */
export function MapView(props: MapViewProps): ReactNode {
  const { ref, initialBounds, insets, markers = [], isInteractive = true } = props;
  const [size, setSize] = useState<ViewSize>({ width: 0, height: 0 });
  const [fittedBounds, setFittedBounds] = useState(initialBounds);
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const camera = movedCamera ?? fitCamera(fittedBounds, size, insets);
  const toScreenPoint = (position: Coordinates): ScreenPoint =>
    projectPosition(position, camera, size);

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => {
      setFittedBounds(bounds);
      setMovedCamera(null);
    },
  }));

  const reportViewport = useEffectEvent(() =>
    props.onViewportChange?.({ bounds: getVisibleBounds(camera, size), zoom: camera.zoom }),
  );
  useEffect(() => {
    if (size.width === 0) return;
    const timer = setTimeout(() => reportViewport(), VIEWPORT_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [fittedBounds, movedCamera, size]);

  function moveCamera(nextCamera: Camera): void {
    if (isInteractive) setMovedCamera(nextCamera);
  }

  return (
    <View
      style={styles.map}
      // A hidden tab reports a size of zero.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <div
        style={{ height: "100%", touchAction: isInteractive ? "none" : "auto" }}
        onPointerMove={({ buttons, movementX, movementY }) => {
          if (buttons === 1) moveCamera(panCamera(camera, { x: movementX, y: movementY }));
        }}
        onWheel={({ deltaY }) =>
          moveCamera(zoomCamera(camera, -deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL))
        }
        onDoubleClick={() => moveCamera(zoomCamera(camera, 1))}
      >
        <MapShapes
          zones={props.zones}
          lines={props.lines}
          zoom={camera.zoom}
          toScreenPoint={toScreenPoint}
        />
        {markers.map((marker) => (
          <MapMarkerView
            key={marker.id}
            marker={marker}
            point={toScreenPoint(marker.position)}
            onPress={() => props.onMarkerPress?.(marker.id)}
          />
        ))}
      </div>
    </View>
  );
}

const styles = StyleSheet.create({ map: { position: "absolute", inset: 0, overflow: "hidden" } });
