import { type ReactNode, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { TorchButton } from "@/components/camera/CameraPreview";
import { FullScreenLayout, FullScreenModal } from "@/components/camera/FullScreenModal";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { Text } from "@/components/ui/Text";
import { getTint, RADIUS } from "@/constants/theme";
import { usePalette } from "@/context/ColourSchemeContext";
import type { ScanContext } from "@/lib/checks/plateReader";
import { playSelectionHaptic } from "@/services/haptics";

import { PLATE_FIELD_HEIGHT } from "./PlateField";
import { PlateScanner } from "./PlateScanner";

interface ScanButtonProps extends ScanContext {
  onPlate: (plate: string) => void;
  isInitiallyOpen?: boolean;
}

/** Opens the scanner until it has read one plate. */
export function ScanButton({
  onPlate,
  isInitiallyOpen = false,
  ...context
}: ScanButtonProps): ReactNode {
  const backgroundColor = getTint(usePalette(), "primary");
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const closeScanner = (): void => setIsOpen(false);

  function openScanner(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function acceptPlate(plate: string): void {
    playSelectionHaptic();
    closeScanner();
    onPlate(plate);
  }

  return (
    <>
      <SpringPressable
        aria-label="Scan plate"
        onPress={openScanner}
        style={[styles.button, { backgroundColor }]}
      >
        <Icon name="camera" size={28} colour="primary" />
      </SpringPressable>
      {isOpen && (
        <FullScreenModal accessibilityLabel="Scanner" onClose={closeScanner}>
          <FullScreenLayout
            title="Scan plate"
            closeLabel="Close camera"
            onClose={closeScanner}
            trailing={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
            footer={
              <Text colour="foregroundMuted" align="center">
                Hold the camera on the plate
              </Text>
            }
          >
            <PlateScanner
              {...context}
              isTorchOn={isTorchOn}
              onTorchChange={setIsTorchOn}
              onRead={({ plate }) => acceptPlate(plate)}
              onConfirm={acceptPlate}
            />
          </FullScreenLayout>
        </FullScreenModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: PLATE_FIELD_HEIGHT,
    height: PLATE_FIELD_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
  },
});
