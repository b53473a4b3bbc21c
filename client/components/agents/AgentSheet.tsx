import BottomSheet from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, type RefObject, useEffect } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OVERLAY_ROW_HEIGHT } from "@/components/map/MapLayout";
import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";

interface AgentSheetProps {
  sheetRef: RefObject<BottomSheet | null>;
  collapsedHeight: number;
  children: ReactNode;
}

/** A sheet that stays over the live map, and can be pulled up as far as the map's top bar. */
export function AgentSheet({ sheetRef, collapsedHeight, children }: AgentSheetProps): ReactNode {
  const palette = usePalette();
  const topInset = useSafeAreaInsets().top + OVERLAY_ROW_HEIGHT + SPACE.sm;
  const isFocused = useIsFocused();

  // The keyboard would cover the search results in the collapsed sheet.
  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener("keyboardDidShow", () => sheetRef.current?.expand());
    return () => subscription.remove();
  }, [isFocused, sheetRef]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      animateOnMount={false}
      enableDynamicSizing={false}
      snapPoints={[collapsedHeight, "100%"]}
      topInset={topInset}
      backgroundStyle={[styles.background, { backgroundColor: palette.surface }]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: palette.foregroundMuted }]}
    >
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: RADIUS.sheet },
  handle: { width: 40, opacity: 0.5 },
});
