import { MINUTE_MS, toTimestamp } from "@shared/rules/time";
import { buildCharge, buildViolationCode } from "@test/factories/entities";
import { buildObservation } from "@test/factories/issuing";

import { findObservationForCode, selectActiveObservations } from "./activeObservations";

const NOW_MS = Date.now();
const violationCode = buildViolationCode({ observationMinutes: 5 });

function buildActiveObservation(elapsedMinutes: number) {
  const elapsedMs = elapsedMinutes * MINUTE_MS;
  const startedAt = toTimestamp(NOW_MS - elapsedMs);
  const observation = buildObservation({ violationCodeId: violationCode.id, startedAt });
  return { ...observation, violationCode, elapsedMs };
}

it("expires an observation 60 minutes after its code's duration has passed", () => {
  const observations = [buildActiveObservation(64), buildActiveObservation(65)];

  expect(selectActiveObservations(observations, [violationCode], [], NOW_MS)).toEqual([
    observations[0],
  ]);
});

it("ends an observation when its plate is charged", () => {
  const observations = [buildActiveObservation(6)];

  expect(selectActiveObservations(observations, [violationCode], [buildCharge()], NOW_MS)).toEqual(
    [],
  );
});

it("uses the longest of a vehicle's observations", () => {
  const observations = [buildActiveObservation(1), buildActiveObservation(4)];

  expect(findObservationForCode(observations, violationCode)).toBe(observations[1]);
});

it("ignores an observation that will expire before a longer code can be issued", () => {
  const overstayCode = buildViolationCode({ observationMinutes: 120 });

  expect(findObservationForCode([buildActiveObservation(1)], overstayCode)).toBeUndefined();
});
