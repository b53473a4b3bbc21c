import fc from "fast-check";

import { buildPaymentSession, buildPermit, getTimestampFromNow } from "@test/factories/entities";

import { matchPlateRecords } from "./nearMatch";
import { MINUTE_MS } from "./time";

function findNearMatches(plate: string, records: object) {
  const candidates = { permits: [], whitelistEntries: [], paymentSessions: [], ...records };
  return matchPlateRecords(candidates, plate, Date.now()).nearMatches;
}

function isNearPayment(plate: string, typedPlate: string): boolean {
  const paymentSessions = [buildPaymentSession({ plate: typedPlate })];
  return findNearMatches(plate, { paymentSessions }).paymentSessions.length > 0;
}

describe("matchPlateRecords", () => {
  it.each([
    ["a zero for an O", "AO12XYZ", "A012XYZ"],
    ["several confusable characters", "BS21ZIL", "852121I"],
    ["the first four characters", "KL68XRT", "KL68"],
  ])("matches a payment keyed with %s", (_description, plate, typedPlate) => {
    expect(isNearPayment(plate, typedPlate)).toBe(true);
  });

  it.each([
    ["the exact plate", "KL68XRT"],
    ["the first three characters", "KL6"],
    ["two wrong characters", "KL68XAA"],
    ["two extra characters", "KL68XRTAA"],
    ["a swap of characters that are not adjacent", "KL68TRX"],
  ])("does not match a payment keyed with %s", (_description, typedPlate) => {
    expect(isNearPayment("KL68XRT", typedPlate)).toBe(false);
  });

  it.each([
    ["wrong", (rest: string) => `9${rest.slice(1)}`],
    ["missing", (rest: string) => rest.slice(1)],
    ["extra", (rest: string) => `9${rest}`],
    ["transposed", (rest: string) => rest.charAt(1) + rest.charAt(0) + rest.slice(2)],
  ])("matches a payment with one %s character at any index", (_description, editText) => {
    const property = fc.property(
      fc.stringMatching(/^[A-HÖ1-8]{2,10}$/),
      fc.nat(10),
      (plate, index) => {
        const typedPlate = plate.slice(0, index) + editText(plate.slice(index));
        return typedPlate === plate || isNearPayment(plate, typedPlate);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it("does not match a payment that has ended", () => {
    const payment = buildPaymentSession({
      plate: "KL68",
      paidUntil: getTimestampFromNow(-MINUTE_MS),
    });

    expect(findNearMatches("KL68XRT", { paymentSessions: [payment] }).paymentSessions).toEqual([]);
  });

  it.each([
    ["Greek letters", "YZN3071", "ΥΖΝ3071"],
    ["Cyrillic letters", "AX3071CT", "АХ3071СТ"],
    ["an accent", "FUAB12", "FÜAB12"],
    ["a zero for a Q", "K3Q71", "K3071"],
  ])("matches a permit stored with %s", (_description, plate, storedPlate) => {
    const permits = [buildPermit({ plate: storedPlate })];

    expect(findNearMatches(plate, { permits }).permits).toEqual(permits);
  });

  it("matches a permit only by confusable characters", () => {
    const permits = [buildPermit({ plate: "K168XRT" }), buildPermit({ plate: "KL68XRA" })];

    expect(findNearMatches("KL68XRT", { permits }).permits).toEqual([permits[0]]);
  });
});
