import { MINUTE_MS, toTimestamp } from "@shared/rules/time";
import { buildViolationCode, buildZone } from "@test/factories/entities";
import { buildObservation, buildZoneContext } from "@test/factories/issuing";

import { findObservationForCode, selectActiveObservations } from "./activeObservations";

const NOW_MS = Date.parse("2027-01-08T08:30:00Z");
const zone = buildZone({ maxStayMinutes: 120 });
const violationCode = buildViolationCode({ observationMinutes: 5 });

function observeSince(minutesAgo: number, overrides = {}) {
  return buildObservation({
    zoneId: zone.id,
    violationCodeId: null,
    startedAt: toTimestamp(NOW_MS - minutesAgo * MINUTE_MS),
    ...overrides,
  });
}

function selectActive(observations, overrides = {}) {
  return selectActiveObservations(
    buildZoneContext({
      zones: [zone],
      violationCodes: [violationCode],
      observations,
      ...overrides,
    }),
    NOW_MS,
  );
}

describe("selectActiveObservations", () => {
  it("keeps a vehicle that has overstayed by more than an hour", () => {
    expect(selectActive([observeSince(185)])).toMatchObject([{ remainingMs: -65 * MINUTE_MS }]);
  });

  it("omits an observation after 24 hours", () => {
    expect(selectActive([observeSince(24 * 60)])).toEqual([]);
  });

  it("puts the next due first", () => {
    const [stay, loading] = [
      observeSince(60),
      observeSince(1, { violationCodeId: violationCode.id }),
    ];

    expect(selectActive([stay, loading])).toMatchObject([loading, stay]);
  });

  it("keeps the earlier of two for one plate, zone and code", () => {
    const earlier = observeSince(60);

    expect(selectActive([observeSince(10), earlier])).toMatchObject([earlier]);
  });

  it("counts only the controlled hours of an overnight stay", () => {
    const zones = [{ ...zone, controlledHours: [{ days: [4, 5], from: "08:00", to: "18:00" }] }];

    expect(selectActive([observeSince(15.5 * 60)], { zones })).toMatchObject([
      { remainingMs: 30 * MINUTE_MS, dueAtMs: Date.parse("2027-01-08T09:00Z") },
    ]);
  });

  it("omits a stay in a zone that no longer has a maximum", () => {
    expect(
      selectActive([observeSince(10)], { zones: [{ ...zone, maxStayMinutes: null }] }),
    ).toEqual([]);
  });
});

describe("findObservationForCode", () => {
  it("prefers the observation of that code", () => {
    const loading = observeSince(1, { violationCodeId: violationCode.id });

    expect(
      findObservationForCode(selectActive([observeSince(60), loading]), violationCode),
    ).toMatchObject(loading);
  });
});
