import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { TapGuardContext } from "@/context/TapGuardContext";
import { TAP_TOLERANCE } from "@/lib/taps/tapGuard";

/**
 * Takes the touches at the guarded point, for what is not a `SpringPressable`: a tab, a text field
 * or a sheet's backdrop. Render it last in each window.
 */
export function TapGuardOverlay(): ReactNode {
  const point = useStore(use(TapGuardContext), (state) => state.point);
  if (!point) return null;
  return (
    <View style={styles.window}>
      <View collapsable={false} style={[styles.area, { left: point.pageX, top: point.pageY }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "box-none" },
  area: {
    position: "absolute",
    width: 2 * TAP_TOLERANCE,
    height: 2 * TAP_TOLERANCE,
    margin: -TAP_TOLERANCE,
  },
});
