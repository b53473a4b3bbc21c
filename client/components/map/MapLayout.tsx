import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Row } from "@/components/ui/Layout";
import { MIN_TOUCH_SIZE, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useServices } from "@/context/RuntimeContext";
import type { MapViewProps } from "@/services/map";

export const OVERLAY_ROW_HEIGHT = MIN_TOUCH_SIZE + SPACE.sm;

interface MapLayoutProps extends Omit<MapViewProps, "insets"> {
  /** A `MapStatusPill` with `floating` icon buttons. */
  topBar: ReactNode;
  /** `FilterChips`, below the top bar. */
  filters?: ReactNode;
  /** The height that `children` cover at the bottom of the map. */
  bottomInset: number;
  /** A panel, a sheet or buttons, at the bottom. */
  children?: ReactNode;
}

/** A map that fills the screen, under floating controls. */
export function MapLayout({
  topBar,
  filters,
  bottomInset,
  children,
  ...mapProps
}: MapLayoutProps): ReactNode {
  const { MapView } = useServices();
  const backgroundColor = usePalette().background;
  const safeTop = useSafeAreaInsets().top;
  const topInset = safeTop + OVERLAY_ROW_HEIGHT * (filters ? 2 : 1);

  return (
    <View style={[styles.screen, { backgroundColor }]}>
      <View style={StyleSheet.absoluteFill}>
        {MapView && <MapView {...mapProps} insets={{ top: topInset, bottom: bottomInset }} />}
      </View>
      <View style={[styles.overlay, { paddingTop: safeTop + SPACE.sm }]}>
        <Row>{topBar}</Row>
        {filters}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "space-between" },
  overlay: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, pointerEvents: "box-none" },
});
