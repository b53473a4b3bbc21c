import { Image } from "expo-image";
import { type ReactNode, useImperativeHandle, useState } from "react";
import { StyleSheet } from "react-native";
import { createStore, useStore } from "zustand";

import type { ChargeDraft } from "@/lib/issue/chargeDraft";
import type { CameraViewProps, TextRecogniser } from "@/services/camera";

import { drawVehiclePicture, type PicturedVehicle } from "../vehiclePicture";

const DEFAULT_VEHICLE: PicturedVehicle = { plate: "KL68XRT", colour: "blue" };
const vehicleStore = createStore(() => DEFAULT_VEHICLE);

/** Puts the vehicle that `draft` describes in front of the camera, so that its photos match. */
export function aimCamera(draft: ChargeDraft | null): void {
  vehicleStore.setState(
    draft?.colour ? { plate: draft.plate, colour: draft.colour } : DEFAULT_VEHICLE,
  );
}

export function CameraView({ ref, isTorchOn, onReady }: CameraViewProps): ReactNode {
  const [shotIndex, setShotIndex] = useState(0);
  const picture = drawVehiclePicture(useStore(vehicleStore), shotIndex);
  const uri = `data:image/svg+xml,${encodeURIComponent(picture)}`;

  useImperativeHandle(ref, () => ({
    takePicture: () => {
      setShotIndex(shotIndex + 1);
      return Promise.resolve(uri);
    },
  }));

  return (
    <Image
      source={uri}
      alt=""
      onLoad={onReady}
      style={[StyleSheet.absoluteFill, { opacity: isTorchOn ? 1 : 0.85 }]}
    />
  );
}

export const textRecogniser: TextRecogniser = {
  recogniseLines: () =>
    Promise.resolve([
      { text: "Golf TDI", boundingBox: { x: 60, y: 280, width: 110, height: 22 } },
      {
        text: vehicleStore.getState().plate,
        boundingBox: { x: 150, y: 375, width: 300, height: 62 },
      },
      { text: "Westhaven Motors", boundingBox: { x: 220, y: 442, width: 160, height: 10 } },
    ]),
};
