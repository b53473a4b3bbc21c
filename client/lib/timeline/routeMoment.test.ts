import {
  buildEvent,
  buildFixes,
  buildTestTimeline,
  getTimestampAt,
} from "@test/factories/activity";
import { buildZone, ZONE_CENTRE } from "@test/factories/entities";

import { buildRouteSegments } from "./routeLayers";
import { getRouteMoment } from "./routeMoment";

const timeline = buildTestTimeline(
  [
    buildEvent("shift_start", getTimestampAt("08:00")),
    buildEvent("charge", getTimestampAt("08:50"), ZONE_CENTRE),
    buildEvent("shift_end", getTimestampAt("09:00")),
  ],
  buildFixes(getTimestampAt("08:00"), getTimestampAt("08:30"), 20),
);

function getMomentAt(time: string) {
  const day = { ...timeline, segments: buildRouteSegments(timeline) };
  return getRouteMoment(day, [buildZone()], getTimestampAt(time));
}

describe("getRouteMoment", () => {
  it.each([
    ["08:05", "Market Square"],
    ["08:25", "Outside zones"],
    ["08:45", "No location"],
    ["09:30", "Off duty"],
  ])('labels %s as "%s"', (time, expectedLabel) => {
    expect(getMomentAt(time).label).toBe(expectedLabel);
  });

  it("stays at the last known position during a gap", () => {
    expect(timeline.route.at(-1)).toMatchObject(getMomentAt("08:45").position);
  });

  it("locates the agent by a charge that was issued during a gap", () => {
    expect(getMomentAt("08:50")).toMatchObject({ position: ZONE_CENTRE, isLocated: true });
  });

  it("keeps that charge's position as the last known one", () => {
    expect(getMomentAt("08:55")).toMatchObject({ position: ZONE_CENTRE, isLocated: false });
  });
});
