import { range } from "es-toolkit";

import type { VehicleColour } from "@shared/schemas/charges";

import type { ZoneName } from "./town";
import type { PicturedVehicle } from "./vehiclePicture";

const VEHICLE_COUNT = 60;
const LETTERS = "ABCDEFGHJKLMNOPRSTUVWXY";
const COLOURS: VehicleColour[] = ["blue", "silver", "red", "black", "white", "green", "grey"];
const UNAUTHORISED_PLATES_BY_INDEX = new Map([
  [7, "KL68XRT"],
  [18, "WN21TGE"],
  [30, "FD69MPU"],
  [41, "P307HJD"],
  [53, "CE73VKA"],
]);

interface ParkedVehicle extends PicturedVehicle {
  authorisation: "permit" | "payment" | null;
}

function buildParkedVehicle(index: number): ParkedVehicle {
  const colour = COLOURS[index % COLOURS.length] ?? "blue";
  const unauthorisedPlate = UNAUTHORISED_PLATES_BY_INDEX.get(index);
  if (unauthorisedPlate) return { plate: unauthorisedPlate, colour, authorisation: null };

  const pickLetters = (strides: number[]): string =>
    strides
      .map((stride) => LETTERS.charAt((((index + 3) * stride) % 101) % LETTERS.length))
      .join("");
  const plate = `${pickLetters([37, 59])}${15 + ((index * 7) % 10)}${pickLetters([17, 71, 43])}`;
  return { plate, colour, authorisation: index % 3 === 0 ? "payment" : "permit" };
}

/** The seed authorises the row's vehicles in this zone. */
export const PARKED_ROW_ZONE_NAME: ZoneName = "Market Square";

/** The vehicles that the camera stand-in walks past. */
export const PARKED_ROW = range(VEHICLE_COUNT).map(buildParkedVehicle);
