import { buildPaymentSession, buildPermit, buildWhitelistEntry } from "@test/factories/entities";

import { isAuthorised } from "./authorisation";

const ZONE_ID = "0b0e4f4e-6d1a-4c58-9d3e-0a1b2c3d4e5f";
const START = "2027-01-07T10:00:00.000Z";
const END = "2027-01-07T12:00:00.000Z";
const NO_RECORDS = { permits: [], whitelistEntries: [], paymentSessions: [] };

describe("isAuthorised", () => {
  it.each([
    ["before validFrom", Date.parse(START) - 1, false],
    ["at validFrom", Date.parse(START), true],
    ["at validTo", Date.parse(END), true],
    ["after validTo", Date.parse(END) + 1, false],
  ])("evaluates a permit %s", (_description, atMs, expected) => {
    const permits = [buildPermit({ zoneIds: [ZONE_ID], validFrom: START, validTo: END })];

    expect(isAuthorised({ ...NO_RECORDS, permits }, ZONE_ID, atMs)).toBe(expected);
  });

  it.each([
    ["without validTo", null, true],
    ["with a future validTo", END, true],
    ["at validTo", START, false],
  ])("evaluates a whitelist entry %s", (_description, validTo, expected) => {
    const whitelistEntries = [buildWhitelistEntry({ zoneIds: [ZONE_ID], validTo })];
    const records = { ...NO_RECORDS, whitelistEntries };

    expect(isAuthorised(records, ZONE_ID, Date.parse(START))).toBe(expected);
  });

  it.each([
    ["before startedAt", Date.parse(START) - 1, false],
    ["before paidUntil", Date.parse(END) - 1, true],
    ["at paidUntil", Date.parse(END), false],
  ])("evaluates a payment %s", (_description, atMs, expected) => {
    const payment = buildPaymentSession({ zoneId: ZONE_ID, startedAt: START, paidUntil: END });
    const records = { ...NO_RECORDS, paymentSessions: [payment] };

    expect(isAuthorised(records, ZONE_ID, atMs)).toBe(expected);
  });

  it("ignores a whitelist entry before validFrom", () => {
    const whitelistEntries = [buildWhitelistEntry({ zoneIds: [ZONE_ID], validFrom: END })];

    expect(isAuthorised({ ...NO_RECORDS, whitelistEntries }, ZONE_ID, Date.parse(START))).toBe(
      false,
    );
  });

  it("ignores valid records of other zones", () => {
    const records = {
      permits: [buildPermit()],
      whitelistEntries: [buildWhitelistEntry()],
      paymentSessions: [buildPaymentSession()],
    };

    expect(isAuthorised(records, ZONE_ID, Date.now())).toBe(false);
  });
});
