import { z } from "zod";

import { latitudeSchema, longitudeSchema } from "../common";

export const optionalCoordinateFields = {
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
};

export const coordinatePairCheck = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => (typeof lat === "number") === (typeof lng === "number"),
  { path: ["lng"], error: "Enter both latitude and longitude, or neither" },
);
