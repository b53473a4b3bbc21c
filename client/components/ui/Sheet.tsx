import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SPACE } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import { useHardwareBack } from "@/hooks/useHardwareBack";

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

interface SheetProps {
  /** The user closed the sheet or left its screen. The parent then stops rendering it. */
  onClose: () => void;
  /** By default, a sheet is as high as its content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A sheet around one of the library's scrollables. It is open for as long as it is mounted. */
export function SheetFrame({ onClose, isFullHeight = false, children }: SheetProps): ReactNode {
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

/** A sheet whose content scrolls when it exceeds the screen. */
export function Sheet({ children, ...frameProps }: SheetProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.lg;
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: RADIUS.sheet },
  handle: { width: 40, opacity: 0.5 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
});
