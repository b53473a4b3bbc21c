import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { getTint, MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useLastSyncText } from "@/hooks/sync/useLastSyncText";
import { useAction } from "@/hooks/ui/useAction";

import { Icon } from "./Icon";
import { Row } from "./Layout";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

interface StaleDataNoticeProps {
  syncedAtMs: number;
  error: Error;
  onRetry: () => Promise<unknown>;
}

/** One line above data whose refresh failed. A press retries it. */
export function StaleDataNotice({ syncedAtMs, error, onRetry }: StaleDataNoticeProps): ReactNode {
  const palette = usePalette();
  const lastSyncText = useLastSyncText(syncedAtMs, error);
  const [retryRefresh, isRetrying] = useAction(onRetry);

  return (
    <SpringPressable aria-live="polite" accessibilityHint="Tries again" onPress={retryRefresh}>
      <Row
        justify="space-between"
        style={[styles.notice, { backgroundColor: getTint(palette, "warning") }]}
      >
        <Text variant="detailStrong" colour="warning">
          {lastSyncText}
        </Text>
        {isRetrying ? (
          <ActivityIndicator color={palette.warning} />
        ) : (
          <Icon name="refresh-cw" colour="warning" />
        )}
      </Row>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.card },
});
