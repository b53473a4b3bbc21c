import { CameraView } from "expo-camera";
import { type ReactNode, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { CameraViewProps } from "@/services/camera";

import { resizePicture } from "./resizePicture";

export function DeviceCameraView({ ref, isTorchOn, onReady, onError }: CameraViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePicture: async () => {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error("takePicture was called while the camera is not mounted");
      return resizePicture(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      // Otherwise an iPhone with its rotation locked stores a landscape picture sideways.
      responsiveOrientationWhenOrientationLocked
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
