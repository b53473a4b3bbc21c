import {
  buildCharge,
  buildPaymentSession,
  buildViolationCode,
  buildZone,
} from "@test/factories/entities";
import { buildAuthorisationRecords, buildVehicleRecords } from "@test/factories/vehicles";

import { findAdvisories } from "./advisories";

const zone = buildZone({ gracePeriodMinutes: 10 });
const violationCode = buildViolationCode();

function findAdvisoryTypes(now: string, records = {}, checkedAt: string | null = now): string[] {
  const advisories = findAdvisories({
    records: buildVehicleRecords(records),
    checkedAt,
    zone,
    violationCodeId: violationCode.id,
    timeZone: "Europe/Berlin",
    nowMs: Date.parse(now),
  });
  return advisories.map(({ type }) => type);
}

function getBerlinTime(time: string, day = "2027-02-15"): string {
  return `${day}T${time}:00+01:00`;
}

function buildPaymentUntil(time: string, zoneId = zone.id) {
  return buildPaymentSession({
    zoneId,
    startedAt: getBerlinTime("15:00"),
    paidUntil: getBerlinTime(time),
  });
}

describe("near_match", () => {
  it("applies to a similar plate's payment in this zone", () => {
    const nearMatches = buildAuthorisationRecords({
      paymentSessions: [buildPaymentUntil("17:00")],
    });

    expect(findAdvisoryTypes(getBerlinTime("16:00"), { nearMatches })).toEqual(["near_match"]);
  });

  it("does not apply to a payment in another zone", () => {
    const paymentSessions = [buildPaymentUntil("17:00", buildZone().id)];
    const nearMatches = buildAuthorisationRecords({ paymentSessions });

    expect(findAdvisoryTypes(getBerlinTime("16:00"), { nearMatches })).toEqual([]);
  });
});

describe("unverified", () => {
  it.each([
    ["60 minutes old", getBerlinTime("15:00"), []],
    ["61 minutes old", getBerlinTime("14:59"), ["unverified"]],
    ["incomplete", null, ["unverified"]],
  ])("is decided for records that are %s", (_description, checkedAt, expected) => {
    expect(findAdvisoryTypes(getBerlinTime("16:00"), {}, checkedAt)).toEqual(expected);
  });
});

describe("grace_period", () => {
  it.each([
    ["16:02", []],
    ["16:03", ["grace_period"]],
    ["16:11", ["grace_period"]],
    ["16:14", []],
  ])("for a payment until 16:03, checked at %s, is %j", (time, expected) => {
    const paymentSessions = [buildPaymentUntil("16:03")];

    expect(findAdvisoryTypes(getBerlinTime(time), { paymentSessions })).toEqual(expected);
  });

  it("does not apply to a payment that was extended", () => {
    const paymentSessions = [buildPaymentUntil("16:03"), buildPaymentUntil("17:03")];

    expect(findAdvisoryTypes(getBerlinTime("16:05"), { paymentSessions })).toEqual([]);
  });
});

describe("duplicate_charge", () => {
  const charge = buildCharge({
    zoneId: zone.id,
    violationCodeId: violationCode.id,
    issuedAt: getBerlinTime("01:43"),
  });

  it("applies later on the same local day", () => {
    expect(findAdvisoryTypes(getBerlinTime("23:59"), { charges: [charge] })).toEqual([
      "duplicate_charge",
    ]);
  });

  it("does not apply on the next local day, though the UTC day is the same", () => {
    expect(findAdvisoryTypes(getBerlinTime("00:32", "2027-02-16"), { charges: [charge] })).toEqual(
      [],
    );
  });

  it.each([
    ["has another code", { violationCodeId: buildViolationCode().id }],
    ["is in another zone", { zoneId: buildZone().id }],
    ["was cancelled", { status: "cancelled" }],
  ])("does not apply to a charge that %s", (_description, changes) => {
    expect(
      findAdvisoryTypes(getBerlinTime("12:00"), { charges: [{ ...charge, ...changes }] }),
    ).toEqual([]);
  });
});
