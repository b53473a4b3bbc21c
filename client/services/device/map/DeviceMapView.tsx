import { type ReactNode, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import MapView, { Polygon, Polyline, type Region } from "react-native-maps";

import { getTint } from "@/constants/theme";
import { useColourScheme, usePalette } from "@/context/ColourSchemeContext";
import type { MapViewProps } from "@/services/map";
import type { Bounds } from "@shared/rules/geometry";

import { DeviceMapMarker, getMarkerKey } from "./DeviceMapMarker";
import {
  toFittedRegion,
  toLatLng,
  toViewport,
  toVisibleRegion,
  toZonePolygons,
} from "./mapGeometry";

const FIT_DURATION_MS = 350;
const NO_INSETS = { top: 0, bottom: 0 };

function PlatformMap({
  ref,
  initialBounds,
  zones = [],
  lines = [],
  markers = [],
  insets = NO_INSETS,
  isInteractive = true,
  onMarkerPress,
  onViewportChange,
}: MapViewProps): ReactNode {
  const palette = usePalette();
  const colourScheme = useColourScheme();
  const mapRef = useRef<MapView>(null);
  const { width, height } = useWindowDimensions();
  const [mapSize, setMapSize] = useState({ width, height });
  const [isReady, setIsReady] = useState(false);
  const [startBounds, setStartBounds] = useState(initialBounds);

  function reportRegion(region: Region): void {
    onViewportChange?.(toViewport(region, mapSize.width));
  }

  function moveCamera(bounds: Bounds, durationMs: number): void {
    const region = toFittedRegion(bounds);
    mapRef.current?.animateToRegion(region, durationMs);
    // iOS emits no event for its initial region, or for an animation that it skips.
    const aspectRatio = mapSize.width / (mapSize.height - insets.top - insets.bottom);
    reportRegion(toVisibleRegion(region, aspectRatio));
  }

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) => {
      if (isReady) moveCamera(bounds, FIT_DURATION_MS);
      else setStartBounds(bounds);
    },
  }));

  function handleMapReady(): void {
    // Android repeats the event whenever the screen is shown again.
    if (isReady) return;
    setIsReady(true);
    // Android applies `initialRegion` before `mapPadding`, so the region is fitted once more.
    moveCamera(startBounds, 0);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setMapSize(nativeEvent.layout)}
    >
      <MapView
        ref={mapRef}
        initialRegion={toFittedRegion(startBounds)}
        mapPadding={{ ...insets, left: 0, right: 0 }}
        userInterfaceStyle={colourScheme}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={reportRegion}
        style={StyleSheet.absoluteFill}
      >
        {zones.flatMap(toZonePolygons).map(({ key, outline, holes }) => (
          <Polygon
            key={key}
            coordinates={outline}
            holes={holes}
            fillColor={getTint(palette, "primary")}
            strokeColor={palette.primary}
            strokeWidth={2}
          />
        ))}
        {lines.map(({ id, points, tone }) => (
          <Polyline
            key={id}
            coordinates={points.map(toLatLng)}
            strokeColor={palette[tone]}
            strokeWidth={4}
          />
        ))}
        {markers.map((marker) => (
          <DeviceMapMarker key={getMarkerKey(marker)} marker={marker} onPress={onMarkerPress} />
        ))}
      </MapView>
    </View>
  );
}

/** Android reads `userInterfaceStyle` only when it creates the map, so a new scheme remounts it. */
export function DeviceMapView(mapProps: MapViewProps): ReactNode {
  return <PlatformMap key={useColourScheme()} {...mapProps} />;
}
