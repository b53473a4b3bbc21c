import {
  buildEvent,
  buildTestTimeline,
  getPositionNorth,
  getTimestampAt,
} from "@test/factories/activity";

import { buildEntries } from "./buildEntries";
import { buildEntryMarkers } from "./entryMarkers";

const TOWN_ZOOM = 14;
const STREET_ZOOM = 17;

const charges = [
  buildEvent("charge", getTimestampAt("09:00"), getPositionNorth(0)),
  buildEvent("charge", getTimestampAt("09:10"), getPositionNorth(50)),
];

function buildMarkers(zoom: number, selectedEntryId?: string) {
  const entries = buildEntries(buildTestTimeline(charges), "UTC", Date.now());
  return buildEntryMarkers(entries, {
    agentName: "Tom Reilly",
    timeZone: "UTC",
    filter: "all",
    zoom,
    selectedEntryId,
  });
}

describe("buildEntryMarkers", () => {
  it("numbers charges that do not overlap", () => {
    expect(buildMarkers(STREET_ZOOM)).toMatchObject([{ label: "1" }, { label: "2" }]);
  });

  it("draws overlapping charges as dots", () => {
    expect(buildMarkers(TOWN_ZOOM)).toMatchObject([{ shape: "dot" }, { shape: "dot" }]);
  });

  it("keeps the number of a selected charge that overlaps another", () => {
    expect(buildMarkers(TOWN_ZOOM, charges[1].id)).toMatchObject([
      { shape: "dot" },
      { label: "2" },
    ]);
  });
});
