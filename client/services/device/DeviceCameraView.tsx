import { CameraView } from "expo-camera";
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { StyleSheet } from "react-native";

import type { CameraViewProps } from "@/services/camera";
import { SECOND_MS } from "@shared/rules/time";

import { resizePicture } from "./resizePicture";

/** Android reports no error for a camera that another app holds, and never calls `onCameraReady`. */
const START_TIMEOUT_MS = 6 * SECOND_MS;
/** A preset of iOS. Android selects its nearest size. */
const SCAN_PICTURE_SIZE = "1920x1080";

export function DeviceCameraView({
  ref,
  isTorchOn,
  isScanning,
  onReady,
  onError,
}: CameraViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    takePicture: async () => {
      const picture = await cameraRef.current?.takePictureAsync({ shutterSound: !isScanning });
      if (!picture) throw new Error("takePicture was called while the camera is not mounted");
      return resizePicture(picture.uri);
    },
  }));

  const reportTimeout = useEffectEvent(() =>
    onError(new Error(`The camera was not ready after ${START_TIMEOUT_MS} ms`)),
  );
  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => reportTimeout(), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  function handleReady(): void {
    setIsReady(true);
    onReady();
  }

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      // Otherwise an iPhone with its rotation locked stores a landscape picture sideways.
      responsiveOrientationWhenOrientationLocked
      animateShutter={!isScanning}
      pictureSize={isScanning ? SCAN_PICTURE_SIZE : undefined}
      enableTorch={isTorchOn}
      onCameraReady={handleReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
