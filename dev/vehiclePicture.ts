import { escape } from "es-toolkit";

import { VEHICLE_SWATCHES } from "@/constants/theme";
import type { VehicleColour } from "@shared/schemas/charges";

export interface PicturedVehicle {
  plate: string;
  colour: VehicleColour;
}

/** The part of the street scene that each shot frames: the plate, the vehicle, then the sign. */
const SHOT_VIEW_BOXES = ["270 560 360 480", "50 110 810 1080", "560 90 330 440"];
const SCAN_VIEW_BOX = "60 240 780 1040";
const BODY_PATH =
  "M305 510h290q42 0 58 42l48 128q38 22 38 78v150q0 42-42 42H203q-42 0-42-42V758q0-56 38-78l48-128q16-42 58-42z";
const SIDE_BY_SIDE_TRANSFORMS = ["translate(-19 380) scale(.62)", "translate(361 380) scale(.62)"];

function drawCar({ plate, colour }: PicturedVehicle, transform = ""): string {
  const paint = VEHICLE_SWATCHES[colour].fill;
  const plateFontSize = Math.min(40, 290 / Math.max(plate.length, 1));

  return `<g transform="${transform}">
  <ellipse cx="450" cy="1010" rx="320" ry="34" opacity=".45"/>
  <rect x="185" y="880" width="92" height="135" rx="24" fill="#15171a"/><rect x="623" y="880" width="92" height="135" rx="24" fill="#15171a"/>
  <path d="${BODY_PATH}" fill="${paint}"/>
  <path d="${BODY_PATH}" fill="url(#shade)"/>
  <path d="M312 540h276q24 0 33 24l38 106H241l38-106q9-24 33-24z" fill="#18232e"/><path d="M380 540h70l-70 130h-70z" fill="#fff" opacity=".08"/>
  <rect x="172" y="716" width="132" height="48" rx="20" fill="#d22b2b"/><rect x="596" y="716" width="132" height="48" rx="20" fill="#d22b2b"/>
  <circle cx="450" cy="724" r="19" fill="#d5d9de" stroke="#6d7278" stroke-width="4"/>
  <rect x="176" y="888" width="548" height="62" rx="24" fill="#1d2024"/>
  <rect x="350" y="776" width="200" height="56" rx="6" fill="#ffd53d" stroke="#111" stroke-width="2"/>
  <text x="450" y="818" font-family="DejaVu Sans Mono, Menlo, Consolas, monospace" font-size="${plateFontSize}">${escape(plate)}</text>
</g>`;
}

function drawStreet(cars: string[], viewBox = SCAN_VIEW_BOX): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="${viewBox}" font-family="DejaVu Sans, Arial, sans-serif" font-weight="bold" text-anchor="middle">
  <linearGradient id="shade" x2="0" y2="1">
    <stop stop-color="#fff" stop-opacity=".25"/><stop offset=".45" stop-opacity="0"/><stop offset="1" stop-opacity=".35"/>
  </linearGradient>
  <rect width="900" height="1200" fill="#a9c3d9"/>
  <path d="M0 170h330v560H0z" fill="#9c6550"/><path d="M330 240h300v490H330z" fill="#d8cdb8"/><path d="M630 60h270v670H630z" fill="#84594a"/>
  <path d="M50 230h80v120H50zM190 230h80v120h-80zM50 410h80v120H50zM190 410h80v120h-80zM380 300h75v110h-75zM505 300h75v110h-75z" fill="#3b4a58" stroke="#f1ede4" stroke-width="8"/>
  <path d="M0 700h900v70H0z" fill="#a3a5a8"/><path d="M0 770h900v510H0z" fill="#4a4f56"/>
  <path d="M770 770l105 430M790 770l125 430" stroke="#e9c53a" stroke-width="12"/>
  <path d="M718 400h14v350h-14z" fill="#6d7278"/>
  <rect x="630" y="170" width="190" height="250" rx="10" fill="#fff" stroke="#222" stroke-width="3"/>
  <rect x="685" y="188" width="80" height="80" rx="8" fill="#1557b0"/><text x="725" y="252" font-size="64" fill="#fff">P</text>
  <g font-size="17"><text x="725" y="300">Mon - Sat</text><text x="725" y="324">8 am - 8 pm</text><text x="725" y="366">Pay at machine</text><text x="725" y="390">or show permit</text></g>
  ${cars.join("")}
</svg>`;
}

/** Draws a parked car from behind, as SVG. `shotIndex` cycles through the three shots. */
export function drawVehiclePicture(vehicle: PicturedVehicle, shotIndex: number): string {
  return drawStreet([drawCar(vehicle)], SHOT_VIEW_BOXES[shotIndex % SHOT_VIEW_BOXES.length]);
}

/** Draws what the scanner sees: an empty bay, or one or two `vehicles`. */
export function drawScanPicture(vehicles: PicturedVehicle[]): string {
  const transforms = vehicles.length > 1 ? SIDE_BY_SIDE_TRANSFORMS : [];
  return drawStreet(vehicles.map((vehicle, index) => drawCar(vehicle, transforms[index])));
}
