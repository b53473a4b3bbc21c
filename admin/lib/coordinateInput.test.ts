import fc from "fast-check";

import { parseCoordinateInput } from "./coordinateInput";

describe("parseCoordinateInput", () => {
  it.each([
    "50.715, -1.9875",
    "50.715,-1.9875",
    " (50.715\t−1.9875) ",
    "50,715, -1,9875",
    "50.71500° N, 1.98750° W",
    "1.9875W 50.715N",
    `50°42'54.0"N 1°59'15.0"W`,
    "50° 42′ 54″ N, 1° 59′ 15″ W",
    "N 50° 42.9' W 1° 59.25'",
    "geo:50.715,-1.9875?z=19",
    "https://www.google.com/maps/@50.715,-1.9875,17z",
    "https://www.google.com/maps/search/50.715,+-1.9875?entry=tts",
    "https://www.google.com/maps/place/Quay/@50.7,-1.9,15z/data=!4m6!8m2!3d50.715!4d-1.9875",
    "https://maps.apple.com/place?coordinate=50.715%2C-1.9875&name=Quay",
    "https://www.openstreetmap.org/#map=18/50.715/-1.9875",
    "https://www.openstreetmap.org/?mlat=50.715&mlon=-1.9875#map=12/50.7/-1.9",
    "https://www.bing.com/maps?cp=50.715%7E-1.9875&lvl=16",
  ])("reads %s", (text) => {
    expect(parseCoordinateInput(text)).toEqual({
      lat: expect.closeTo(50.715, 6),
      lng: expect.closeTo(-1.9875, 6),
    });
  });

  it.each([
    "",
    "50.715",
    "50,71",
    "High Street",
    "151.2, -33.8",
    "50.7 N, 1.9 S",
    "-50.7 N, 1.9 W",
    `50°72'N 1°59'W`,
    "https://maps.app.goo.gl/a1B2c3",
  ])("returns null for %j", (text) => {
    expect(parseCoordinateInput(text)).toBeNull();
  });

  it("does not throw for arbitrary text", () => {
    const textArbitrary = fc.oneof(fc.string({ unit: "binary" }), fc.webUrl());

    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(() => parseCoordinateInput(text)).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});
