import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated, { FadeInDown, FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { MAX_CONTENT_WIDTH, RADIUS, SPACE, TAB_BAR_HEIGHT, TOAST_SHADOW } from "@/constants/theme";
import { ColourSchemeContext, usePalette } from "@/context/ColourSchemeContext";
import { useRuntime } from "@/context/RuntimeContext";
import { useDebouncedValue } from "@/hooks/ui/useDebouncedValue";
import type { Toast } from "@/lib/toasts/toastStore";
import { joinDetails } from "@shared/format/text";

import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column, Row } from "./Layout";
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

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinDetails(toast.message, toast.detail));
  }, [toast]);

  return (
    <Row gap="md" style={[styles.card, colourStyle]}>
      <IconTile icon={TOAST_ICONS[toast.tone]} tone={toast.tone} size={32} />
      <Column isFlexible>
        <Text variant="bodyStrong" style={styles.message}>
          {toast.message}
        </Text>
        {toast.detail !== undefined && (
          <Text variant="detail" colour="foregroundMuted">
            {toast.detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

/**
 * Shows the current toasts. One with an action appears above the tab bar. Any other appears over the
 * header, where the keyboard cannot hide it, and lets touches through.
 */
export function ToastHost(): ReactNode {
  const { toasts } = useRuntime();
  const { toast, actionToast } = useStore(toasts);
  const isActionNew = useDebouncedValue(actionToast, TOAST_ACTION_DELAY_MS) !== actionToast;
  const { top, bottom } = useSafeAreaInsets();

  function runAction(): void {
    toasts.hideToasts();
    actionToast?.action?.onPress();
  }

  return (
    <ColourSchemeContext value="dark">
      {toast && (
        <Animated.View
          entering={FadeInUp}
          exiting={FadeOut}
          style={[styles.container, styles.top, { top }]}
        >
          <ToastCard toast={toast} />
        </Animated.View>
      )}
      {actionToast?.action && (
        <Animated.View
          entering={FadeInDown}
          exiting={FadeOut}
          style={[styles.container, styles.bottom, { bottom }]}
        >
          <ToastCard toast={actionToast}>
            <Button
              label={actionToast.action.label}
              variant="plain"
              size="small"
              isDisabled={isActionNew}
              onPress={runAction}
            />
          </ToastCard>
        </Animated.View>
      )}
    </ColourSchemeContext>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: SPACE.md, right: SPACE.md, alignItems: "center" },
  top: { paddingTop: SPACE.xxs, pointerEvents: "none" },
  bottom: { marginBottom: TAB_BAR_HEIGHT + SPACE.md, pointerEvents: "box-none" },
  card: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 56,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: TOAST_SHADOW,
  },
  message: { fontSize: 15 },
});
