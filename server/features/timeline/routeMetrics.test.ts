import { MINUTE_MS } from "@shared/rules/time";
import { buildFix, buildFixes, getPositionNorth, getTimestampAt } from "@test/factories/activity";
import { buildSquareRing, buildZone, ZONE_CENTRE } from "@test/factories/entities";

import { findGaps, getRouteDistanceM, getZoneTimes } from "./routeMetrics";
import { createZoneLocator } from "../zones/zoneLocator";

const findZoneName = createZoneLocator([buildZone()]);

const buildRange = (start, end) => ({ start: getTimestampAt(start), end: getTimestampAt(end) });
const buildRoute = (...times) => times.map((time) => buildFix(getTimestampAt(time)));
const buildSegment = (start, end, metresPerMinute?) =>
  buildFixes(getTimestampAt(start), getTimestampAt(end), metresPerMinute);

describe("findGaps", () => {
  it("reports 10 minutes without a fix, with the last known zone", () => {
    const gaps = findGaps(
      buildRoute("08:01", "08:11"),
      [buildRange("08:00", "08:12")],
      findZoneName,
    );

    expect(gaps).toEqual([
      { ...buildRange("08:01", "08:11"), ...ZONE_CENTRE, zoneName: "Market Square" },
    ]);
  });

  it("ignores less than 10 minutes without a fix", () => {
    const route = buildRoute("08:01", "08:10:59");

    expect(findGaps(route, [buildRange("08:00", "08:12")], findZoneName)).toEqual([]);
  });

  it("reports the time before the first fix and after the last", () => {
    const gaps = findGaps(buildRoute("08:30"), [buildRange("08:00", "09:00")], findZoneName);

    expect(gaps).toMatchObject([buildRange("08:00", "08:30"), buildRange("08:30", "09:00")]);
  });

  it("ignores the time between two shifts", () => {
    const shifts = [buildRange("08:00", "08:05"), buildRange("14:00", "14:05")];

    expect(findGaps(buildRoute("08:01", "14:01"), shifts, findZoneName)).toEqual([]);
  });
});

describe("getRouteDistanceM", () => {
  it.each([70, 5])("measures a walk at %d m a minute", (metresPerMinute) => {
    const segment = buildSegment("08:00", "09:00", metresPerMinute);

    expect(getRouteDistanceM([segment])).toBe(60 * metresPerMinute);
  });

  it("adds nothing for an hour of jitter at one position", () => {
    const segment = buildSegment("08:00", "09:00").map((fix, index) => ({
      ...fix,
      ...getPositionNorth(index % 2 === 0 ? 12 : -12),
      accuracyM: 12,
    }));

    expect(getRouteDistanceM([segment])).toBe(0);
  });

  it("adds nothing for an inaccurate fix", () => {
    const networkFix = buildFix(getTimestampAt("07:59"), {
      ...getPositionNorth(2000),
      accuracyM: 900,
    });

    expect(getRouteDistanceM([[networkFix, ...buildSegment("08:00", "08:04")]])).toBe(0);
  });

  it("adds nothing between segments", () => {
    const segments = [buildSegment("08:00", "08:10", 70), buildSegment("09:00", "09:10", 70)];

    expect(getRouteDistanceM(segments)).toBe(1400);
  });
});

describe("getZoneTimes", () => {
  it("divides the time between a zone and its outside, longest first", () => {
    expect(getZoneTimes([buildSegment("08:00", "08:10", 70)], findZoneName)).toEqual([
      { zoneName: null, durationMs: 6 * MINUTE_MS },
      { zoneName: "Market Square", durationMs: 4 * MINUTE_MS },
    ]);
  });

  it("gives the time in overlapping zones to the smallest", () => {
    const polygon = { type: "Polygon", coordinates: [buildSquareRing(ZONE_CENTRE, 0.0005)] };
    const zones = [buildZone(), buildZone({ name: "Loading bay", polygon })];

    expect(getZoneTimes([buildSegment("08:00", "08:10")], createZoneLocator(zones))).toEqual([
      { zoneName: "Loading bay", durationMs: 10 * MINUTE_MS },
    ]);
  });
});
