import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeInDown, FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { MIN_TOUCH_SIZE, RADIUS, SPACE, TAB_BAR_HEIGHT, TOAST_SHADOW } from "@/constants/theme";
import { ColourSchemeContext, usePalette } from "@/context/ColourSchemeContext";
import { useRuntime } from "@/context/RuntimeContext";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import type { Toast } from "@/stores/toastStore";

import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Row } from "./Layout";
import { Text } from "./Text";

/** The second tap of a double tap must not press an action that has appeared under it. */
export const TOAST_ACTION_DELAY_MS = 500;

const TOAST_ICONS: Record<Toast["tone"], IconName> = {
  primary: "info",
  success: "check",
  warning: "alert-triangle",
  danger: "alert-circle",
};

function ToastCard({ toast, children }: { toast: Toast; children?: ReactNode }): ReactNode {
  const { surfaceRaised, outlineStrong } = usePalette();
  const colourStyle = { backgroundColor: surfaceRaised, borderColor: outlineStrong };

  return (
    <Row gap="md" style={[styles.card, colourStyle]}>
      <IconTile icon={TOAST_ICONS[toast.tone]} tone={toast.tone} size={32} />
      <Text variant="bodyStrong" style={styles.message}>
        {toast.message}
      </Text>
      {children}
    </Row>
  );
}

/**
 * Shows the current toast. One with an action appears above the tab bar. Any other appears between
 * the header's buttons, where the keyboard cannot hide it, and lets touches through.
 */
export function ToastHost(): ReactNode {
  const { toasts } = useRuntime();
  const toast = useStore(toasts, (state) => state.toast);
  const isNew = useDebouncedValue(toast, TOAST_ACTION_DELAY_MS) !== toast;
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  function runAction(): void {
    toasts.hideToast();
    toast?.action?.onPress();
  }

  return (
    <ColourSchemeContext value="dark">
      {toast && !toast.action && (
        <Animated.View entering={FadeInUp} exiting={FadeOut} style={[styles.top, { top }]}>
          <ToastCard toast={toast} />
        </Animated.View>
      )}
      {toast?.action && (
        <Animated.View entering={FadeInDown} exiting={FadeOut} style={[styles.bottom, { bottom }]}>
          <ToastCard toast={toast}>
            <Button
              label={toast.action.label}
              variant="plain"
              size="small"
              isDisabled={isNew}
              onPress={runAction}
            />
          </ToastCard>
        </Animated.View>
      )}
    </ColourSchemeContext>
  );
}

const HEADER_BUTTON_CLEARANCE = MIN_TOUCH_SIZE + SPACE.xs;

const styles = StyleSheet.create({
  top: {
    position: "absolute",
    left: HEADER_BUTTON_CLEARANCE,
    right: HEADER_BUTTON_CLEARANCE,
    alignItems: "center",
    paddingTop: SPACE.xs,
    pointerEvents: "none",
  },
  bottom: {
    position: "absolute",
    left: SPACE.lg,
    right: SPACE.lg,
    marginBottom: TAB_BAR_HEIGHT + SPACE.lg,
  },
  card: {
    maxWidth: "100%",
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: TOAST_SHADOW,
  },
  message: { flexGrow: 1, fontSize: 15 },
});
