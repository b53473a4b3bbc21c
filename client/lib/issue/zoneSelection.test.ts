import { MINUTE_MS } from "@shared/rules/time";
import { buildSquareRing, buildZone, TEST_PLATE, ZONE_CENTRE } from "@test/factories/entities";
import { buildDraft, buildFix } from "@test/factories/issuing";

import { selectChargeFix } from "./draftFacts";
import {
  detectZones,
  getDetectedZoneChanges,
  getNextVehicleZone,
  getPickedZoneChanges,
} from "./zoneSelection";

const stationFix = buildFix({ lat: 50.73, lng: -1.97 });
const market = buildZone();
const station = buildZone({}, stationFix);
const stationDetection = { freshFix: stationFix, currentZone: station, detectedZones: [station] };
const emptyDetection = { freshFix: null, currentZone: null, detectedZones: [] };

describe("detectZones", () => {
  it("lists the smallest of overlapping zones first", () => {
    const coordinates = [buildSquareRing(ZONE_CENTRE, 0.0005)];
    const loadingBay = buildZone({ polygon: { type: "Polygon", coordinates } });

    const { detectedZones } = detectZones([market, station, loadingBay], buildFix(), Date.now());

    expect(detectedZones).toEqual([loadingBay, market]);
  });

  describe("outside a bay", () => {
    const coordinates = [buildSquareRing(ZONE_CENTRE, 0.00001)];
    const bay = buildZone({ polygon: { type: "Polygon", coordinates } });

    function detectFrom(metresNorth: number, accuracyM: number) {
      const fix = buildFix({ lat: ZONE_CENTRE.lat + metresNorth / 111_000, accuracyM });
      return detectZones([station, bay], fix, Date.now());
    }

    it("offers it from a few metres away, without selecting it", () => {
      expect(detectFrom(4, 3)).toMatchObject({ currentZone: null, detectedZones: [bay] });
    });

    it("offers it from as far away as the fix can be wrong", () => {
      expect(detectFrom(30, 40).detectedZones).toEqual([bay]);
    });

    it("does not offer it from further away", () => {
      expect(detectFrom(30, 5).detectedZones).toEqual([]);
    });
  });

  it("ignores a fix from a cell tower", () => {
    expect(detectZones([market], buildFix({ accuracyM: 1500 }), Date.now())).toEqual(
      emptyDetection,
    );
  });

  it("ignores a fix older than 2 minutes", () => {
    const fix = buildFix();

    expect(detectZones([market], fix, Date.parse(fix.at) + 2 * MINUTE_MS + 1)).toEqual(
      emptyDetection,
    );
  });
});

describe("getDetectedZoneChanges", () => {
  it("follows the officer while the draft is empty", () => {
    const draft = buildDraft({ zoneId: market.id, zoneSource: "gps" });

    expect(getDetectedZoneChanges(draft, stationDetection)).toMatchObject({ zoneId: station.id });
  });

  it("keeps the zone once a plate is entered", () => {
    const draft = buildDraft({ zoneId: market.id, zoneSource: "gps", plate: TEST_PLATE });

    expect(getDetectedZoneChanges(draft, stationDetection)).toBeNull();
  });

  it("keeps a picked zone", () => {
    const draft = buildDraft({ zoneId: market.id, zoneSource: "manual" });

    expect(getDetectedZoneChanges(draft, stationDetection)).toBeNull();
  });

  it("clears the zone of an empty draft when the fix becomes stale", () => {
    const draft = buildDraft({ zoneId: market.id, zoneSource: "gps" });

    expect(getDetectedZoneChanges(draft, emptyDetection)).toMatchObject({ zoneId: null });
  });

  it("records GPS as the source of a prefilled zone that contains the fix", () => {
    const changes = getDetectedZoneChanges(buildDraft({ zoneId: station.id }), stationDetection);

    expect(changes).toEqual({ zoneSource: "gps", zoneFix: stationFix });
  });
});

it("resets the override reason when another zone is picked", () => {
  const draft = buildDraft({ zoneId: market.id, overrideReason: "Blocking the exit" });

  expect(getPickedZoneChanges(draft, station.id)).toMatchObject({ overrideReason: "" });
});

describe("getNextVehicleZone", () => {
  const draft = buildDraft({ zoneId: market.id, zoneSource: "manual" });

  it("keeps a picked zone while there is no fresh fix", () => {
    expect(getNextVehicleZone(draft, emptyDetection).zoneId).toBe(market.id);
  });

  it("clears a picked zone when GPS shows another", () => {
    expect(getNextVehicleZone(draft, stationDetection).zoneId).toBeNull();
  });
});

describe("selectChargeFix", () => {
  it("returns the fix that selected the zone after the officer has left it", () => {
    const zoneFix = buildFix();

    expect(selectChargeFix(buildDraft({ zoneFix }), market, stationFix)).toBe(zoneFix);
  });

  it("returns the last known fix, unchanged, for a picked zone", () => {
    expect(selectChargeFix(buildDraft(), market, stationFix)).toBe(stationFix);
  });

  it("returns null when the phone has never had a fix", () => {
    expect(selectChargeFix(buildDraft(), market, null)).toBeNull();
  });
});
