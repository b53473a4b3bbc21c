import { getDistanceMetres } from "@shared/rules/geometry";
import { zoneGeometrySchema } from "@shared/schemas/zones";

import { buildCircle } from "./zoneShape";

describe.each([
  { lat: 50.715, lng: -1.9875 },
  { lat: 69.649, lng: 18.955 },
  { lat: -33.868, lng: 151.209 },
])("buildCircle around %j", (centre) => {
  const polygon = buildCircle(centre, 75);

  it("is a valid zone shape", () => {
    expect(zoneGeometrySchema.safeParse(polygon).success).toBe(true);
  });

  it("has every vertex at the radius", () => {
    for (const [lng, lat] of polygon.coordinates[0]) {
      expect(getDistanceMetres(centre, { lat, lng })).toBeCloseTo(75, 0);
    }
  });
});
