import { type ReactNode, useRef, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Layout";
import { FieldError } from "@/components/ui/Section";
import { useSession } from "@/context/SessionContext";
import { useCamera } from "@/hooks/camera/useCamera";
import { useAction } from "@/hooks/ui/useAction";
import type { CameraHandle } from "@/services/camera";

import { CameraPreview, TorchButton } from "./CameraPreview";
import { FullScreenLayout } from "./FullScreenModal";
import { ShutterButton } from "./ShutterButton";

interface ViewfinderProps {
  title: string;
  onPicture: (pictureUri: string) => Promise<void>;
  onClose: () => void;
  beforeShutter?: ReactNode;
  belowShutter?: ReactNode;
  /** Adds a button beside the shutter that calls `onClose`. */
  hasDoneButton?: boolean;
  /** Drawn over the preview, from its bottom edge. */
  children: ReactNode;
}

export function Viewfinder({
  title,
  onPicture,
  onClose,
  beforeShutter,
  belowShutter,
  hasDoneButton = false,
  children,
}: ViewfinderProps): ReactNode {
  const { reportError } = useSession();
  const camera = useCamera();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCaptureFailed, setHasCaptureFailed] = useState(false);

  const [capturePicture, isCapturing] = useAction(async () => {
    if (!cameraRef.current) return;
    setHasCaptureFailed(false);
    try {
      await onPicture(await cameraRef.current.takePicture());
    } catch (error) {
      // The camera's modal would cover the toast that `useAction` shows.
      reportError(error);
      setHasCaptureFailed(true);
    }
  });

  const controls = (
    <>
      <Row>
        <Row isFlexible>{beforeShutter}</Row>
        <ShutterButton
          accessibilityLabel="Take photo"
          isDisabled={camera.status !== "ready"}
          isBusy={isCapturing}
          onPress={capturePicture}
        />
        <Row isFlexible justify="flex-end">
          {hasDoneButton && <Button label="Done" isDisabled={isCapturing} onPress={onClose} />}
        </Row>
      </Row>
      {belowShutter}
    </>
  );

  return (
    <FullScreenLayout
      title={title}
      closeLabel="Close camera"
      onClose={onClose}
      trailing={camera.hasPreview && <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      footer={camera.hasPreview && controls}
    >
      <CameraPreview ref={cameraRef} camera={camera} isTorchOn={isTorchOn} isScanning={false}>
        {children}
        {hasCaptureFailed && (
          <Card>
            <FieldError message="Couldn't save the photo. Check the phone's storage and try again." />
          </Card>
        )}
      </CameraPreview>
    </FullScreenLayout>
  );
}
