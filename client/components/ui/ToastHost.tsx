import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeInDown, FadeOutDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { RADIUS, SPACE, TAB_BAR_HEIGHT } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useRuntime } from "@/context/RuntimeContext";
import type { Toast } from "@/stores/toastStore";

import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

const TOAST_ICONS: Record<Toast["tone"], IconName> = {
  primary: "info",
  success: "check",
  warning: "alert-triangle",
  danger: "alert-circle",
};

/** Shows the current toast just above the tab bar or a screen's footer. */
export function ToastHost(): ReactNode {
  const { toasts } = useRuntime();
  const toast = useStore(toasts, (state) => state.toast);
  const { surfaceRaised, outline } = usePalette();
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + SPACE.lg;

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const { tone, message, action } = toast;

  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOutDown}
      style={[styles.toast, { bottom, backgroundColor: surfaceRaised, borderColor: outline }]}
    >
      <IconTile icon={TOAST_ICONS[tone]} tone={tone} size={36} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="plain"
          size="small"
          onPress={() => {
            toasts.hideToast();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  message: { flex: 1, fontSize: 15 },
});
