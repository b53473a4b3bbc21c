import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Column } from "@/components/ui/Layout";
import { SPACE } from "@/constants/theme";
import { ColourSchemeContext, usePalette } from "@/context/ColourSchemeContext";
import { useServices } from "@/context/RuntimeContext";
import type { Camera } from "@/hooks/camera/useCamera";
import type { CameraViewProps } from "@/services/camera";

import { CameraDeniedState } from "./CameraDeniedState";

interface CameraPreviewProps extends Omit<CameraViewProps, "onReady" | "onError"> {
  camera: Camera;
  /** Drawn over the preview, from its bottom edge. */
  children: ReactNode;
}

/** Fills its parent with the camera's picture, or with the reason why there is none. */
export function CameraPreview({ camera, children, ...viewProps }: CameraPreviewProps): ReactNode {
  const { CameraView } = useServices();
  const backgroundColor = usePalette().viewfinder;

  if (camera.status === "awaiting_permission") return null;
  if (camera.status === "denied") return <CameraDeniedState />;
  if (camera.status === "failed") {
    return (
      <EmptyState
        icon="camera-off"
        tone="warning"
        title="The camera isn't available"
        message="Close any other app that is using it, then try again."
      >
        <Button label="Try again" icon="refresh-cw" onPress={camera.restartCamera} />
      </EmptyState>
    );
  }
  return (
    <Column style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <CameraView {...viewProps} onReady={camera.handleReady} onError={camera.handleError} />
      <Column gap="md" justify="flex-end" style={[StyleSheet.absoluteFill, styles.overlay]}>
        <ColourSchemeContext value="dark">{children}</ColourSchemeContext>
      </Column>
    </Column>
  );
}

interface TorchButtonProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({ isOn, onChange }: TorchButtonProps): ReactNode {
  return (
    <IconButton
      icon={isOn ? "zap" : "zap-off"}
      colour={isOn ? "warning" : "foreground"}
      accessibilityLabel={isOn ? "Turn torch off" : "Turn torch on"}
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({ overlay: { padding: SPACE.md } });
