import { getDistanceMetres } from "@shared/rules/geometry";
import { MINUTE_MS } from "@shared/rules/time";
import type { LiveAgent } from "@shared/schemas/agents";
import { buildLiveAgent, getPositionNorth } from "@test/factories/activity";
import { getTimestampFromNow } from "@test/factories/entities";

import { buildAgentMarkers } from "./agentMarkers";

const ZOOM = 14;
/** The width of a marker at `ZOOM`, at the latitude of the test zone. */
const MARKER_WIDTH_METRES = 193;
const STALE_FIX = { at: getTimestampFromNow(-6 * MINUTE_MS) };

function buildMarkers(agents: Partial<LiveAgent>[]) {
  return buildAgentMarkers(agents.map(buildLiveAgent), ZOOM, Date.now());
}

describe("buildAgentMarkers", () => {
  it("keeps the positions of agents who are apart", () => {
    const positions = [0, 400].map(getPositionNorth);

    expect(buildMarkers(positions).map(({ position }) => position)).toEqual(positions);
  });

  it("omits an agent without a fix", () => {
    expect(buildMarkers([{ lat: null, lng: null, at: null }])).toEqual([]);
  });

  it("draws two agents at one position side by side", () => {
    const [west, east] = buildMarkers([{}, {}]);

    expect(getDistanceMetres(west.position, east.position)).toBeCloseTo(MARKER_WIDTH_METRES, 0);
  });

  it("counts three overlapping agents in one marker", () => {
    expect(buildMarkers([{}, {}, {}])).toMatchObject([{ label: "3", tone: "primary" }]);
  });

  it("gives a group the bounds that separate its agents", () => {
    const [south, north] = [0, 90].map(getPositionNorth);

    const [group] = buildMarkers([south, south, north, north]);

    const expectedBounds = [south.lng, south.lat, north.lng, north.lat];
    expect(group.splitBounds).toEqual(expectedBounds.map((degrees) => expect.closeTo(degrees, 6)));
  });

  it("marks a group that includes a stale agent", () => {
    expect(buildMarkers([{}, {}, {}, STALE_FIX])).toMatchObject([
      { tone: "warning", accessibilityLabel: "Group of 4 on duty · 1 out of touch" },
    ]);
  });

  it("turns a group of stale agents grey", () => {
    expect(buildMarkers(Array(4).fill(STALE_FIX))).toMatchObject([{ tone: "foregroundMuted" }]);
  });
});
