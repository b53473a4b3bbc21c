import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";

import { Row } from "./Layout";

const FULL_HEIGHT = ["100%"];

function Backdrop(backdropProps: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
    />
  );
}

interface SheetFrameProps {
  /** The user closed the sheet or left its screen. The parent then stops rendering it. */
  onClose: () => void;
  /** By default, a sheet is as high as its content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A sheet around one of the library's scrollables. It is open for as long as it is mounted. */
export function SheetFrame({
  onClose,
  isFullHeight = false,
  children,
}: SheetFrameProps): ReactNode {
  const navigation = useNavigation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  // A sheet is drawn above every screen, so it would cover one that a notification opens.
  useEffect(() => navigation.addListener("blur", () => onClose()), [navigation, onClose]);
  useHardwareBack(true, onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      // After unmounting, the closing animation must not close a sheet that has opened since.
      onDismiss={() => modalRef.current && onClose()}
      // Otherwise a screen reader treats the whole sheet as one element.
      accessible={false}
      stackBehavior="push"
      topInset={top + SPACE.xl}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, { backgroundColor: palette.surface }]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: palette.foregroundMuted }]}
    >
      {children}
    </BottomSheetModal>
  );
}

interface SheetProps extends SheetFrameProps {
  /** Buttons that stay at the bottom while the content scrolls. Give each a `flexGrow`. */
  footer?: ReactNode;
}

/** A sheet whose content scrolls when it exceeds the screen. */
export function Sheet({ children, footer, ...frameProps }: SheetProps): ReactNode {
  const backgroundColor = usePalette().surface;
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + SPACE.lg;
  const [footerHeight, setFooterHeight] = useState(0);
  // The library sizes a sheet by its scrollable's content, so the footer overlaps a spacer there.
  const spacerStyle = { height: footer ? footerHeight : bottomPadding };
  const footerStyle = { backgroundColor, marginTop: -footerHeight, paddingBottom: bottomPadding };

  return (
    <SheetFrame {...frameProps}>
      <BottomSheetScrollView>
        <View style={styles.content}>{children}</View>
        <View style={spacerStyle} />
      </BottomSheetScrollView>
      {footer && (
        <Row
          canWrap
          style={[styles.footer, footerStyle]}
          onLayout={({ nativeEvent }) => setFooterHeight(Math.round(nativeEvent.layout.height))}
        >
          {footer}
        </Row>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: RADIUS.sheet },
  handle: { width: 40, opacity: 0.5 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
