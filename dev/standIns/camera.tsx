import { delay } from "es-toolkit";
import { Image } from "expo-image";
import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { StyleSheet } from "react-native";
import { createStore, useStore } from "zustand";

import type { ChargeDraft } from "@/lib/issue/chargeDraft";
import type { CameraViewProps, RecognisedLine, TextRecogniser } from "@/services/camera";

import { type Controls, controlsStore } from "./controls";
import { buildVehicleFrame, EMPTY_FRAME, ROW_FRAMES, type ScanFrame } from "./scanFrames";
import { drawScanPicture, drawVehiclePicture, type PicturedVehicle } from "../vehiclePicture";

const DEFAULT_VEHICLE: PicturedVehicle = { plate: "KL68XRT", colour: "blue" };
const FRAME_DURATION_MS = 500;
const FAST_FRAME_DURATION_MS = 10;

const cameraStore = createStore(() => ({ vehicle: DEFAULT_VEHICLE, rowFrameIndex: 0 }));
let lastPictureLines: RecognisedLine[] = [];

/** Puts the vehicle that `draft` describes in front of the camera, so that its photos match. */
export function aimCamera(draft: ChargeDraft | null): void {
  const vehicle = draft?.colour ? { plate: draft.plate, colour: draft.colour } : DEFAULT_VEHICLE;
  cameraStore.setState({ vehicle });
}

export function restartRow(): void {
  cameraStore.setState({ rowFrameIndex: 0 });
}

function getScanFrame(scene: Controls["scene"], rowFrameIndex: number): ScanFrame {
  if (scene === "One vehicle" || scene === "Darkness") return buildVehicleFrame(DEFAULT_VEHICLE);
  return (scene !== "No plate" && ROW_FRAMES[rowFrameIndex]) || EMPTY_FRAME;
}

function toDataUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

async function takeScanPicture(scene: Controls["scene"], isDark: boolean): Promise<string> {
  await delay(scene === "Row, without pauses" ? FAST_FRAME_DURATION_MS : FRAME_DURATION_MS);
  const { rowFrameIndex } = cameraStore.getState();
  const { vehicles, lines } = getScanFrame(scene, rowFrameIndex);
  if (scene.startsWith("Row")) cameraStore.setState({ rowFrameIndex: rowFrameIndex + 1 });
  lastPictureLines = isDark ? [] : lines;
  return toDataUri(drawScanPicture(vehicles));
}

export function CameraView({
  ref,
  isTorchOn,
  isScanning,
  onReady,
  onError,
}: CameraViewProps): ReactNode {
  const [shotIndex, setShotIndex] = useState(0);
  const { vehicle, rowFrameIndex } = useStore(cameraStore);
  const scene = useStore(controlsStore, (controls) => controls.scene);
  const isBusy = scene === "In use by another app";
  const isDark = scene === "Darkness" && !isTorchOn;
  const uri = toDataUri(
    isScanning
      ? drawScanPicture(getScanFrame(scene, rowFrameIndex).vehicles)
      : drawVehiclePicture(vehicle, shotIndex),
  );

  useImperativeHandle(ref, () => ({
    takePicture: () => {
      if (isScanning) return takeScanPicture(scene, isDark);
      setShotIndex(shotIndex + 1);
      return Promise.resolve(uri);
    },
  }));

  const reportStatus = useEffectEvent(() =>
    isBusy ? onError(new Error("The simulated camera is in use")) : onReady(),
  );
  useEffect(() => reportStatus(), [isBusy]);

  return (
    <Image source={uri} alt="" style={[StyleSheet.absoluteFill, { opacity: isDark ? 0.08 : 1 }]} />
  );
}

export const textRecogniser: TextRecogniser = {
  recogniseLines: () => Promise.resolve(lastPictureLines),
};
