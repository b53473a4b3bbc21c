import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInDown, FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { MAX_CONTENT_WIDTH, RADIUS, SPACE, TAB_BAR_HEIGHT, TOAST_SHADOW } from "@/constants/theme";
import { ColourSchemeContext, usePalette } from "@/context/ColourSchemeContext";
import { useRuntime } from "@/context/RuntimeContext";
import type { ActionToast, Toast, ToastAction } from "@/lib/toasts/toastStore";
import { joinDetails } from "@shared/format/text";

import { Button } from "./Button";
import { Chip, ChipGroup } from "./Chip";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

const TOAST_ICONS: Record<Toast["tone"], IconName> = {
  primary: "info",
  success: "check",
  warning: "alert-triangle",
  danger: "alert-circle",
};

function ToastCard({
  toast,
  onPress,
}: {
  toast: Toast;
  onPress?: (choice?: ToastAction) => void;
}): ReactNode {
  const { action, choices = [] } = toast;
  const { surfaceRaised, outlineStrong } = usePalette();
  const colourStyle = { backgroundColor: surfaceRaised, borderColor: outlineStrong };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinDetails(toast.message, toast.detail));
  }, [toast]);

  return (
    <Column justify="center" style={[styles.card, colourStyle]}>
      <Row gap="md">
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
        {action && (
          <Button label={action.label} variant="plain" size="small" onPress={() => onPress?.()} />
        )}
      </Row>
      {choices.length > 0 && (
        <ChipGroup>
          {choices.map((choice) => (
            <Chip key={choice.label} label={choice.label} onPress={() => onPress?.(choice)} />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}

interface ActionToastSlotProps {
  toast: ActionToast | null;
  onPress: (choice?: ToastAction) => void;
}

/** Keeps its height without a toast, so that those above stay still. A closed one takes touches. */
function ActionToastSlot({ toast, onPress }: ActionToastSlotProps): ReactNode {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View
      collapsable={false}
      onLayout={({ nativeEvent }) => setMinHeight(nativeEvent.layout.height)}
      style={[styles.slot, { minHeight }, !toast && styles.emptySlot]}
    >
      {toast?.action && !toast.isClosed && (
        <Animated.View entering={FadeInDown} exiting={FadeOut}>
          <ToastCard toast={toast} onPress={onPress} />
        </Animated.View>
      )}
    </View>
  );
}

/**
 * Shows the current toasts. Those with an action stack above the tab bar. Any other appears over the
 * header, where the keyboard cannot hide it, and lets touches through.
 */
export function ToastHost(): ReactNode {
  const { toasts } = useRuntime();
  const { toast, actionToasts } = useStore(toasts);
  const { top, bottom } = useSafeAreaInsets();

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
      <View style={[styles.container, styles.bottom, { bottom }]}>
        {actionToasts.map((actionToast, index) => (
          <ActionToastSlot
            key={index}
            toast={actionToast}
            onPress={(choice) => toasts.pressAction(index, choice)}
          />
        ))}
      </View>
    </ColourSchemeContext>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: SPACE.md, right: SPACE.md, alignItems: "center" },
  top: { paddingTop: SPACE.xxs, pointerEvents: "none" },
  bottom: {
    flexDirection: "column-reverse",
    gap: SPACE.xs,
    marginBottom: TAB_BAR_HEIGHT + SPACE.md,
    pointerEvents: "box-none",
  },
  slot: { width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  emptySlot: { pointerEvents: "none" },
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
