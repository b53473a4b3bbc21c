import { randomUUID } from "node:crypto";

import { chunk, mapAsync, range } from "es-toolkit";

import { MINUTE_MS, SECOND_MS, toTimestamp } from "@shared/rules/time";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { createChecksEndpoint } from "@shared/schemas/checks";
import { MAX_LOCATION_BATCH_SIZE } from "@shared/schemas/locations";

import { buildFix, getPositionNorth } from "../factories/activity";
import { TEST_PLATE } from "../factories/entities";
import { postFixes, postShiftEvent } from "../factories/locations";
import type { TestOperator } from "../factories/testOperator";

export const ACTIVITIES = ["walk", "stand", "garage", "drive", "break", "changePhone"] as const;
type Activity = (typeof ACTIVITIES)[number];

const FIX_INTERVAL_MS = 30 * SECOND_MS;

/** Metres north of the zone's centre at each fix. Every activity starts and ends at the centre. */
const PATHS = {
  walk: range(5).flatMap(() => [40, 80, 120, 80, 40, 0]),
  stand: range(6).flatMap(() => [3, 105, -3, 0]),
  drive: [...range(1, 16), ...range(14, -1, -1)].map((step) => step * 250),
};

/** Sends a shift of `activities` through the API, with its fixes last, and returns its true totals. */
export async function workShift(operator: TestOperator, startedAt: string, activities: Activity[]) {
  const { officer, zone } = operator;
  const truth = {
    onDutyMs: 0,
    distanceM: 0,
    checkCount: 0,
    chargeCount: 0,
    gapMs: 0,
    visitCount: 1,
  };
  const fixes = [buildFix(startedAt)];
  let nowMs = Date.parse(startedAt);
  let shiftId = randomUUID();

  function advanceTime(durationMs: number) {
    nowMs += durationMs;
    truth.onDutyMs += durationMs;
    return toTimestamp(nowMs);
  }

  function followPath(offsets: number[]) {
    for (const metres of offsets) {
      fixes.push(buildFix(advanceTime(FIX_INTERVAL_MS), getPositionNorth(metres)));
    }
  }

  const actions: Record<Activity, () => unknown> = {
    stand: () => followPath(PATHS.stand),
    walk: () => {
      followPath(PATHS.walk);
      truth.distanceM += 40 * PATHS.walk.length;
    },
    drive: () => {
      followPath(PATHS.drive);
      truth.distanceM += 250 * PATHS.drive.length;
      truth.visitCount++;
    },
    garage: async () => {
      const checks = range(19).map(() => ({
        id: randomUUID(),
        plate: TEST_PLATE,
        zoneId: zone.id,
        verdict: "authorised",
        source: "scan",
        at: advanceTime(MINUTE_MS),
      }));
      fixes.push(
        ...checks.map(({ at }) => buildFix(at, { ...getPositionNorth(900), accuracyM: 3000 })),
      );
      await officer.callEndpoint(createChecksEndpoint, { body: { checks } });
      await officer.callEndpoint(createChargeEndpoint, {
        body: operator.buildNotice({ issuedAt: toTimestamp(nowMs) }),
      });
      fixes.push(buildFix(advanceTime(MINUTE_MS)));
      truth.checkCount += checks.length;
      truth.chargeCount++;
      truth.gapMs += 20 * MINUTE_MS;
    },
    break: async () => {
      await postShiftEvent(officer, "break_start", toTimestamp(nowMs), { shiftId });
      nowMs += 31 * MINUTE_MS;
      await postShiftEvent(officer, "break_end", toTimestamp(nowMs), { shiftId });
      truth.visitCount++;
    },
    changePhone: async () => {
      const fields = { id: randomUUID(), continuesShiftId: shiftId };
      await postShiftEvent(officer, "shift_start", toTimestamp(nowMs), fields);
      shiftId = fields.id;
    },
  };

  await postShiftEvent(officer, "shift_start", startedAt, { id: shiftId });
  for (const activity of ["stand", ...activities.flatMap((name) => [name, "stand"])]) {
    await actions[activity]();
  }
  await postShiftEvent(officer, "shift_end", toTimestamp(nowMs), { shiftId });

  return {
    truth,
    sendFixes: () =>
      mapAsync(chunk(fixes, MAX_LOCATION_BATCH_SIZE), (batch) => postFixes(officer, batch)),
  };
}
