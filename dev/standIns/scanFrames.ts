import type { RecognisedLine } from "@/services/camera";

import { PARKED_ROW } from "../parkedRow";
import type { PicturedVehicle } from "../vehiclePicture";

const SIGN_TEXTS = ["BAY 12", "Pay at machine", "LEVEL 2", "8 am - 8 pm"];

/** One picture of the scanner, and the text that the recogniser finds in it. */
export interface ScanFrame {
  vehicles: PicturedVehicle[];
  lines: RecognisedLine[];
}

export const EMPTY_FRAME: ScanFrame = { vehicles: [], lines: [] };

function buildLine(text: string, x: number, y: number, height: number): RecognisedLine {
  return { text, boundingBox: { x, y, height, width: text.length * height * 0.6 } };
}

export function buildVehicleFrame(vehicle: PicturedVehicle, plateText = vehicle.plate): ScanFrame {
  return {
    vehicles: [vehicle],
    lines: [
      buildLine("2.0 TDI", 60, 280, 22),
      buildLine(plateText, 150, 375, 62),
      buildLine("Westhaven Motors 01202 555014", 150, 442, 10),
    ],
  };
}

/** Returns the frame that the camera takes while the officer walks up to `vehicle`. */
function buildApproachFrame(vehicle: PicturedVehicle, index: number): ScanFrame {
  const previousVehicle = PARKED_ROW[index - 1];
  if (previousVehicle && index % 8 === 3) {
    return {
      vehicles: [previousVehicle, vehicle],
      lines: [
        buildLine(previousVehicle.plate, 60, 420, 36),
        buildLine(vehicle.plate, 380, 420, 38),
      ],
    };
  }
  if (index % 4 === 1) return buildVehicleFrame(vehicle, vehicle.plate.replace(/.$/, "Z"));
  if (index % 4 === 2) return buildVehicleFrame(vehicle, vehicle.plate.slice(0, -1));
  const signText = SIGN_TEXTS[index % 7];
  return signText ? { vehicles: [], lines: [buildLine(signText, 420, 60, 70)] } : EMPTY_FRAME;
}

/** A walk along the row, with misreads, partial plates, two plates in view, signs and empty bays. */
export const ROW_FRAMES = PARKED_ROW.flatMap((vehicle, index) => [
  buildApproachFrame(vehicle, index),
  buildVehicleFrame(vehicle),
  buildVehicleFrame(vehicle, vehicle.plate.replace(/(?<=^...)8/, "B")),
  buildVehicleFrame(vehicle),
]);
