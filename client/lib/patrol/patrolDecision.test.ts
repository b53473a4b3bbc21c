import { buildVehicleCheck } from "@/lib/checks/vehicleCheck";
import { MINUTE_MS } from "@shared/rules/time";
import {
  buildFlag,
  buildPaymentSession,
  buildPermit,
  buildWhitelistEntry,
  buildZone,
  getTimestampFromNow,
  TEST_PLATE,
} from "@test/factories/entities";
import { buildZoneContext } from "@test/factories/issuing";
import { buildAuthorisationRecords, buildVehicleRecords } from "@test/factories/vehicles";

import { decidePatrolStop } from "./patrolDecision";

const zone = buildZone({ gracePeriodMinutes: 10 });
const permits = [buildPermit({ zoneIds: [zone.id] })];

function buildPayments(startMinute: number, endMinute: number) {
  const [startedAt, paidUntil] = [startMinute, endMinute].map((minute) =>
    getTimestampFromNow(minute * MINUTE_MS),
  );
  return { paymentSessions: [buildPaymentSession({ zoneId: zone.id, startedAt, paidUntil })] };
}

function decideStop(records: object | null, flags = []) {
  const live = records
    ? { records: buildVehicleRecords(records), checkedAt: getTimestampFromNow(0) }
    : undefined;
  const check = buildVehicleCheck(
    { plate: TEST_PLATE, zoneId: zone.id },
    { cached: undefined, live, hasLiveCheckFailed: false },
    { ...buildZoneContext(), zones: [zone], ownCharges: [], timeZone: "UTC", nowMs: Date.now() },
  );
  return decidePatrolStop({ check, zoneId: zone.id, flags });
}

it.each([
  ["permit", { permits }],
  ["whitelist", { whitelistEntries: [buildWhitelistEntry({ zoneIds: [zone.id] })] }],
  ["payment", buildPayments(-30, 30)],
])("passes a vehicle for its %s", (reason, records) => {
  expect(decideStop(records)).toMatchObject({ shouldStop: false, reason });
});

it.each([
  ["not_authorised", { permits: [buildPermit({ zoneIds: [buildZone().id] })] }],
  ["payment_expired", buildPayments(-90, -30)],
  ["grace_period", buildPayments(-90, -5)],
  ["payment_not_started", buildPayments(20, 80)],
  ["near_match", { nearMatches: buildAuthorisationRecords({ permits }) }],
  ["unknown", null],
])("stops with the reason %s", (reason, records) => {
  expect(decideStop(records)).toMatchObject({ shouldStop: true, reason });
});

it.each([TEST_PLATE, "KL6BXRT"])(
  "stops for an authorised vehicle that is flagged as %s",
  (plate) => {
    const flag = buildFlag({ plate });

    expect(decideStop({ permits }, [flag])).toEqual({ shouldStop: true, reason: "flagged", flag });
  },
);
