import type { ReactNode } from "react";

import { CameraHint } from "@/components/camera/CameraHint";
import { CameraPreview } from "@/components/camera/CameraPreview";
import { Button } from "@/components/ui/Button";
import { type PlateScannerOptions, usePlateScanner } from "@/hooks/checks/usePlateScanner";

import { PlateButton } from "./PlateChoices";

interface PlateScannerProps extends PlateScannerOptions {
  isTorchOn: boolean;
  onTorchChange: (isOn: boolean) => void;
  /** The user says that text which the scanner was unsure about is a plate. */
  onConfirm: (plate: string) => void;
}

/** The camera's picture, from which plates are read for as long as it is mounted. */
export function PlateScanner({
  isTorchOn,
  onTorchChange,
  onConfirm,
  ...options
}: PlateScannerProps): ReactNode {
  const { camera, cameraRef, uncertainPlate, isViewEmpty } = usePlateScanner(options);

  return (
    <CameraPreview ref={cameraRef} camera={camera} isTorchOn={isTorchOn} isScanning>
      {uncertainPlate !== null && (
        <CameraHint message="Is this a plate? Tap to check it">
          <PlateButton plate={uncertainPlate} onSelect={onConfirm} />
        </CameraHint>
      )}
      {uncertainPlate === null && isViewEmpty && (
        <CameraHint message={`No plate in view. ${isTorchOn ? "Move closer." : "Is it too dark?"}`}>
          {!isTorchOn && (
            <Button
              label="Use the torch"
              icon="zap"
              size="small"
              onPress={() => onTorchChange(true)}
            />
          )}
        </CameraHint>
      )}
    </CameraPreview>
  );
}
