import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Column, Row } from "@/components/ui/Layout";
import { FieldError } from "@/components/ui/Section";
import { SPACE } from "@/constants/theme";
import { useServices } from "@/context/RuntimeContext";
import { useCamera } from "@/hooks/camera/useCamera";
import { usePermissionStatus } from "@/hooks/permissions/usePermissionStatus";

import { CameraDeniedState } from "./CameraDeniedState";
import { FullScreenLayout } from "./FullScreenModal";
import { ShutterButton } from "./ShutterButton";

interface ViewfinderProps {
  title: string;
  shutterLabel: string;
  /** Shown when taking the picture, or `onPicture`, fails. */
  failureMessage: string;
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
  shutterLabel,
  failureMessage,
  onPicture,
  onClose,
  beforeShutter,
  belowShutter,
  hasDoneButton = false,
  children,
}: ViewfinderProps): ReactNode {
  const { CameraView } = useServices();
  const permissionStatus = usePermissionStatus("camera");
  const { cameraRef, ...camera } = useCamera(onPicture);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const hasPreview = permissionStatus === "granted" && camera.status !== "failed";

  const torchButton = (
    <IconButton
      icon={isTorchOn ? "zap" : "zap-off"}
      colour={isTorchOn ? "plate" : "foreground"}
      accessibilityLabel={isTorchOn ? "Turn torch off" : "Turn torch on"}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const controls = (
    <>
      <Row>
        <Row isFlexible>{beforeShutter}</Row>
        <ShutterButton
          accessibilityLabel={shutterLabel}
          isDisabled={camera.status !== "ready"}
          isBusy={camera.isCapturing}
          onPress={camera.capturePicture}
        />
        <Row isFlexible justify="flex-end">
          {hasDoneButton && (
            <Button label="Done" isDisabled={camera.isCapturing} onPress={onClose} />
          )}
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
      trailing={hasPreview && torchButton}
      footer={hasPreview && controls}
    >
      {hasPreview && (
        <>
          <CameraView
            ref={cameraRef}
            isTorchOn={isTorchOn}
            isScanning={false}
            onReady={camera.handleReady}
            onError={camera.handleError}
          />
          <Column gap="md" justify="flex-end" style={[StyleSheet.absoluteFill, styles.overlay]}>
            {children}
            {camera.hasCaptureFailed && (
              <Card>
                <FieldError message={failureMessage} />
              </Card>
            )}
          </Column>
        </>
      )}
      {permissionStatus === "denied" && <CameraDeniedState />}
      {camera.status === "failed" && (
        <EmptyState
          icon="camera-off"
          tone="warning"
          title="The camera didn't start"
          message="Close any other app that is using it, then try again."
        >
          <Button label="Try again" icon="refresh-cw" onPress={camera.restartCamera} />
        </EmptyState>
      )}
    </FullScreenLayout>
  );
}

const styles = StyleSheet.create({ overlay: { padding: SPACE.lg } });
