import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useBottomInset } from "@/hooks/ui/useBottomInset";

import { Row } from "./Layout";
import { PullToRefresh } from "./PullToRefresh";

/** Keeps a focused field, with its hint or error, clear of the footer above the keyboard. */
const FOCUSED_FIELD_CLEARANCE = 140;

interface ScreenFrameProps {
  header?: ReactNode;
  children: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. Give each a `flexGrow`. */
  footer?: ReactNode;
}

/** The background, safe areas, header and footer around content that scrolls by itself. */
export function ScreenFrame({ header, children, footer }: ScreenFrameProps): ReactNode {
  const { background } = usePalette();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const footerStyle = { backgroundColor: background, paddingBottom: bottomInset + SPACE.sm };

  return (
    <View style={[styles.screen, { backgroundColor: background, paddingTop: top }]}>
      <View style={styles.column}>
        {header}
        <View style={styles.body}>{children}</View>
        {footer && (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <Row canWrap style={[styles.footer, footerStyle]}>
              {footer}
            </Row>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps {
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => Promise<unknown>;
}

/** A screen whose content scrolls, with the standard gutter and gap. */
export function Screen({
  header,
  children,
  footer,
  scrollViewRef,
  onRefresh,
}: ScreenProps): ReactNode {
  const bottomInset = useBottomInset();
  const paddingBottom = SPACE.lg + (footer ? 0 : bottomInset);

  return (
    <ScreenFrame header={header} footer={footer}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={FOCUSED_FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center" },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
