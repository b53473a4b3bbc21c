import sharp from "sharp";

import { drawVehiclePicture, type PicturedVehicle } from "../vehiclePicture";

export function renderVehiclePhoto(vehicle: PicturedVehicle, shotIndex: number): Promise<Buffer> {
  return sharp(Buffer.from(drawVehiclePicture(vehicle, shotIndex)))
    .jpeg()
    .toBuffer();
}
