import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Column } from "@/components/ui/Layout";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { TapGuardOverlay } from "@/components/ui/TapGuardOverlay";
import { SPACE } from "@/constants/theme";
import { ColourSchemeContext, usePalette } from "@/context/ColourSchemeContext";

interface FullScreenModalProps {
  accessibilityLabel: string;
  /** Android's back button was pressed. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app in black, in both colour schemes, for as long as it is mounted. */
export function FullScreenModal({
  accessibilityLabel,
  onClose,
  children,
}: FullScreenModalProps): ReactNode {
  const backgroundColor = usePalette().viewfinder;
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal
      aria-label={accessibilityLabel}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ColourSchemeContext value="dark">
        <StatusBar style="light" />
        <Column isFlexible style={{ backgroundColor, paddingTop: top, paddingBottom: bottom }}>
          {children}
        </Column>
        <TapGuardOverlay />
      </ColourSchemeContext>
    </Modal>
  );
}

interface FullScreenLayoutProps {
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** A control at the end of the header. */
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The content of a `FullScreenModal`: a camera preview or a photo, between its controls. */
export function FullScreenLayout({
  title,
  closeLabel,
  onClose,
  trailing,
  footer,
  children,
}: FullScreenLayoutProps): ReactNode {
  return (
    <>
      <StackHeader
        title={title}
        leading={<IconButton icon="x" accessibilityLabel={closeLabel} onPress={onClose} />}
        trailing={trailing}
      />
      <View style={styles.body}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: "center", overflow: "hidden" },
  footer: { padding: SPACE.lg },
});
