import { DAY_MS, HOUR_MS, toTimestamp } from "@shared/rules/time";
import { buildPaymentSession, buildPermit, buildWhitelistEntry } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { getCaseEvidence } from "./evidence";
import { paymentSessions, permits, whitelistEntries } from "../../db/schema";
import { saveAuthorisations } from "../authorisations/save";

const ISSUED_AT = "2026-03-10T12:00:00.000Z";

const server = setUpTestServer();

function getTimeAfterIssue(offsetMs: number): string {
  return toTimestamp(Date.parse(ISSUED_AT) + offsetMs);
}

async function createCharge() {
  const operator = await createTestOperator(server);
  const { db, zone } = operator;
  const charge = await operator.insertCharge({ plate: "KL68XRT", issuedAt: ISSUED_AT });
  return {
    ...operator,
    getEvidence: () => getCaseEvidence(db, charge.id),
    /** By default, the payment covers the charge. */
    insertPayment: (overrides = {}) =>
      db.insert(
        paymentSessions,
        buildPaymentSession({
          zoneId: zone.id,
          startedAt: getTimeAfterIssue(-HOUR_MS),
          paidUntil: getTimeAfterIssue(HOUR_MS),
          ...overrides,
        }),
      ),
  };
}

describe("getCaseEvidence", () => {
  it.each([
    ["that starts at the time of issue", "covered", { startedAt: ISSUED_AT }],
    ["that ends at the time of issue", "expired", { paidUntil: ISSUED_AT }],
    ["that starts just after it", "not_started", { startedAt: getTimeAfterIssue(1) }],
    ["that was archived before it", "archived", { archivedAt: getTimeAfterIssue(-1) }],
    ["that was archived after it", "covered", { archivedAt: getTimeAfterIssue(1) }],
  ])("marks a payment %s as %s", async (_description, coverage, overrides) => {
    const { insertPayment, getEvidence } = await createCharge();
    await insertPayment(overrides);

    expect((await getEvidence()).records).toMatchObject([{ kind: "payment", coverage }]);
  });

  it("marks a payment for another zone as other_zone", async () => {
    const { insertPayment, getEvidence, otherZone } = await createCharge();
    await insertPayment({ zoneId: otherZone.id });

    expect((await getEvidence()).records).toMatchObject([{ coverage: "other_zone" }]);
  });

  it.each(["K168XRT", "KL68XRQ", "KL68"])("includes a payment keyed as %s", async (plate) => {
    const { insertPayment, getEvidence } = await createCharge();
    await insertPayment({ plate });

    expect((await getEvidence()).records).toMatchObject([{ plate, coverage: "covered" }]);
  });

  it.each([
    ["of an unrelated plate", { plate: "KL61ABC" }],
    ["of a similar plate at another time", { plate: "K168XRT", paidUntil: ISSUED_AT }],
    [
      "from two days later",
      { startedAt: getTimeAfterIssue(2 * DAY_MS), paidUntil: getTimeAfterIssue(3 * DAY_MS) },
    ],
  ])("omits a payment %s", async (_description, overrides) => {
    const { insertPayment, getEvidence } = await createCharge();
    await insertPayment(overrides);

    expect((await getEvidence()).records).toEqual([]);
  });

  it("lists a covering whitelist entry before an expired permit", async () => {
    const { db, zone, getEvidence } = await createCharge();
    const period = {
      validFrom: getTimeAfterIssue(-90 * DAY_MS),
      validTo: getTimeAfterIssue(-DAY_MS),
    };
    await db.insert(permits, buildPermit({ ...period, zoneIds: [zone.id] }));
    await db.insert(whitelistEntries, buildWhitelistEntry({ zoneIds: [zone.id] }));

    expect((await getEvidence()).records).toMatchObject([
      { kind: "whitelist_entry", coverage: "covered" },
      { kind: "permit", coverage: "expired" },
    ]);
  });

  it("lists the plate's other charges within a day", async () => {
    const { insertCharge, getEvidence } = await createCharge();
    const { id } = await insertCharge({ issuedAt: getTimeAfterIssue(-HOUR_MS) });
    await insertCharge({ issuedAt: getTimeAfterIssue(2 * DAY_MS) });

    expect((await getEvidence()).otherCharges).toMatchObject([{ id }]);
  });
});

describe("a permit that is changed after the charge", () => {
  async function getEvidenceRecords(valuesAtIssue: object, laterValues: object) {
    const { db, zone, getEvidence } = await createCharge();
    const validFrom = getTimeAfterIssue(-90 * DAY_MS);
    const permit = buildPermit({ zoneIds: [zone.id], validFrom, ...valuesAtIssue });
    await db.insert(permits, { ...permit, createdAt: validFrom });
    await saveAuthorisations(db, "permits", { updated: [{ id: permit.id, ...laterValues }] }, {});
    return (await getEvidence()).records;
  }

  it("is expired if it had lapsed, and has its extension as a later version", async () => {
    const [lapsedAt, extendedTo] = [getTimeAfterIssue(-DAY_MS), getTimeAfterIssue(DAY_MS)];

    const records = await getEvidenceRecords({ validTo: lapsedAt }, { validTo: extendedTo });

    expect(records).toMatchObject([
      {
        coverage: "expired",
        endsAt: lapsedAt,
        laterVersion: { coverage: "covered", endsAt: extendedTo },
      },
    ]);
  });

  it("is listed after it moved to another plate", async () => {
    const records = await getEvidenceRecords({}, { plate: "NEW1" });

    expect(records).toMatchObject([
      { plate: "KL68XRT", coverage: "covered", laterVersion: { plate: "NEW1" } },
    ]);
  });

  it("has no later version if it was only archived", async () => {
    const records = await getEvidenceRecords({}, { isArchived: true });

    expect(records).toMatchObject([
      { coverage: "covered", archivedAt: expect.any(String), laterVersion: null },
    ]);
  });
});
