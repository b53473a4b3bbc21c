import { hash } from "node:crypto";

import { random, randomInt, range, sample } from "es-toolkit";

import type { ChargeNotice } from "@shared/schemas/charges";
import type { Coordinates } from "@shared/schemas/common";

import { type GridPoint, toCoordinates, ZONE_AREAS, type ZoneName } from "../town";

const PLATE_LETTERS = Array.from("ABCDEFGHJKLMNOPRSTUVWXY");
const PLATE_YEARS = ["15", "17", "19", "21", "22", "24", "66", "68", "70", "72", "73"];

type Vehicle = Pick<ChargeNotice, "plate" | "make" | "model" | "colour" | "bodyType">;

const MODELS: Pick<Vehicle, "make" | "model" | "bodyType">[] = [
  { make: "Ford", model: "Fiesta", bodyType: "car" },
  { make: "Ford", model: "Focus", bodyType: "car" },
  { make: "Ford", model: "Transit", bodyType: "van" },
  { make: "Volkswagen", model: "Golf", bodyType: "car" },
  { make: "Volkswagen", model: "Polo", bodyType: "car" },
  { make: "Vauxhall", model: "Corsa", bodyType: "car" },
  { make: "Vauxhall", model: "Astra", bodyType: "car" },
  { make: "BMW", model: "3 Series", bodyType: "car" },
  { make: "Audi", model: "A3", bodyType: "car" },
  { make: "Toyota", model: "Yaris", bodyType: "car" },
  { make: "Nissan", model: "Qashqai", bodyType: "suv" },
];
const COLOURS: Vehicle["colour"][] = ["black", "white", "grey", "silver", "blue", "red", "green"];

/** Returns the same UUID for `name` on every start, so that seeding again adds no duplicate. */
export function deriveId(name: string): string {
  const digest = hash("sha256", name);
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");
}

export function occursWithProbability(probability: number): boolean {
  return Math.random() < probability;
}

export function generatePlate(): string {
  const generateLetters = (count: number): string =>
    range(count)
      .map(() => sample(PLATE_LETTERS))
      .join("");
  return generateLetters(2) + sample(PLATE_YEARS) + generateLetters(3);
}

export function generateVehicle(): Vehicle {
  return { plate: generatePlate(), colour: sample(COLOURS), ...sample(MODELS) };
}

export function pickJunction(zoneName: ZoneName): GridPoint {
  const { west, south, east, north } = ZONE_AREAS[zoneName];
  return [randomInt(west, east + 1), randomInt(south, north + 1)];
}

/** Returns a position on one of the zone's streets. */
export function pickKerbPosition(zoneName: ZoneName): Coordinates {
  const { west, south, east, north } = ZONE_AREAS[zoneName];
  const [x, y] = pickJunction(zoneName);
  return toCoordinates(
    occursWithProbability(0.5) ? [x, random(south, north)] : [random(west, east), y],
  );
}

export function generateExternalId(): string {
  return `pd-${randomInt(1e9, 1e10)}`;
}
