import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { type ChargeNotice, createChargeEndpoint } from "@shared/schemas/charges";
import { endObservationEndpoint } from "@shared/schemas/observations";
import {
  buildFlag,
  buildPaymentSession,
  buildPermit,
  buildWhitelistEntry,
  getTimestampFromNow,
} from "@test/factories/entities";
import { buildObservation } from "@test/factories/issuing";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { getReviewReasons } from "@test/support/chargeReviews";
import { setUpTestServer } from "@test/support/setUpTestServer";

import {
  flags,
  observations,
  paymentSessions,
  permits,
  violationCodes,
  whitelistEntries,
  zoneAssignments,
} from "../../../db/schema";

const server = setUpTestServer();

const BEFORE_ISSUE = getTimestampFromNow(-2 * HOUR_MS);
const ISSUED_AT = getTimestampFromNow(-30 * MINUTE_MS);
const AFTER_ISSUE = getTimestampFromNow(-MINUTE_MS);

let operator: TestOperator;
beforeEach(async () => {
  operator = await createTestOperator(server, { timeZone: "Europe/Berlin" });
});

/** Sends a charge as the officer, and returns the reviews that it opened. */
async function submitCharge(overrides: Partial<ChargeNotice> = {}) {
  const body = operator.buildNotice({ issuedAt: ISSUED_AT, ...overrides });
  return (await operator.officer.callEndpoint(createChargeEndpoint, { body })).body.reviews;
}

async function insertPermit(overrides = {}): Promise<void> {
  await operator.db.insert(permits, buildPermit({ zoneIds: [operator.zone.id], ...overrides }));
}

async function insertPayment(overrides = {}): Promise<void> {
  const payment = buildPaymentSession({ zoneId: operator.zone.id, ...overrides });
  await operator.db.insert(paymentSessions, payment);
}

describe("late_authorisation", () => {
  const EXPECTED_REVIEWS = [{ reason: "late_authorisation", status: "open" }];

  it.each([
    ["covered the time of issue and has since expired", { validTo: AFTER_ISSUE }],
    ["covered the time of issue and has since been archived", { archivedAt: AFTER_ISSUE }],
    ["started between issue and arrival", { validFrom: AFTER_ISSUE }],
    ["has another region", { region: "UK" }],
  ])("opens for a permit that %s", async (_description, overrides) => {
    await insertPermit(overrides);

    expect(await submitCharge()).toMatchObject(EXPECTED_REVIEWS);
  });

  it.each([
    ["expired before the time of issue", { validTo: BEFORE_ISSUE }],
    ["was archived before the time of issue", { archivedAt: BEFORE_ISSUE }],
    ["has a confusable plate", { plate: "KL6BXRT" }],
  ])("does not open for a permit that %s", async (_description, overrides) => {
    await insertPermit(overrides);

    expect(await submitCharge()).toEqual([]);
  });

  it("does not open for a permit in another zone", async () => {
    await insertPermit({ zoneIds: [operator.otherZone.id] });

    expect(await submitCharge()).toEqual([]);
  });

  it("opens for a plate that was typed with a combining diaeresis", async () => {
    await insertPermit({ plate: "GÖAB12" });

    expect(await submitCharge({ plate: "go\u0308-ab 12" })).toMatchObject(EXPECTED_REVIEWS);
  });

  it("opens for a whitelist entry", async () => {
    const entry = buildWhitelistEntry({ zoneIds: [operator.zone.id] });
    await operator.db.insert(whitelistEntries, entry);

    expect(await submitCharge()).toMatchObject(EXPECTED_REVIEWS);
  });

  it("opens for a payment that covered the time of issue", async () => {
    await insertPayment({ startedAt: BEFORE_ISSUE, paidUntil: AFTER_ISSUE });

    expect(await submitCharge()).toMatchObject(EXPECTED_REVIEWS);
  });

  it("does not open for a payment that started after the time of issue", async () => {
    await insertPayment({ startedAt: AFTER_ISSUE });

    expect(await submitCharge()).toEqual([]);
  });

  it("opens for a payment that covers the arrival of a charge dated in the future", async () => {
    await insertPayment({ paidUntil: getTimestampFromNow(HOUR_MS) });

    const reviews = await submitCharge({ issuedAt: getTimestampFromNow(2 * HOUR_MS) });

    expect(reviews).toMatchObject([...EXPECTED_REVIEWS, { reason: "clock_changed" }]);
  });

  it("opens although the officer can no longer read the zone's permits", async () => {
    await insertPermit();
    await operator.db.update(zoneAssignments, { unassignedAt: AFTER_ISSUE }, undefined);

    expect(await submitCharge()).toMatchObject(EXPECTED_REVIEWS);
  });
});

describe("override", () => {
  it("opens with the officer's reason, in place of late_authorisation", async () => {
    await insertPermit();
    const overrideReason = "Parked across two bays";

    expect(await submitCharge({ overrideReason })).toMatchObject([
      { reason: "override", detail: overrideReason },
    ]);
  });
});

describe("duplicate_charge", () => {
  it("opens when a colleague charged the same plate, zone and code that day", async () => {
    await operator.insertCharge({ agentId: operator.supervisor.id, issuedAt: ISSUED_AT });

    expect(await submitCharge()).toMatchObject([{ reason: "duplicate_charge" }]);
  });

  it("does not open for different local days within one UTC day", async () => {
    await operator.insertCharge({ issuedAt: "2026-02-15T01:43:00+01:00" });

    expect(await submitCharge({ issuedAt: "2026-02-16T00:32:00+01:00" })).toEqual([]);
  });

  it("does not open for a charge in another zone", async () => {
    await operator.insertCharge({ zoneId: operator.otherZone.id, issuedAt: ISSUED_AT });

    expect(await submitCharge()).toEqual([]);
  });

  it("does not open when the earlier charge is cancelled", async () => {
    await operator.insertCharge({ status: "cancelled", issuedAt: ISSUED_AT });

    expect(await submitCharge()).toEqual([]);
  });

  it("opens for all but one of concurrent duplicates", async () => {
    const reviewLists = await Promise.all(range(5).map(() => submitCharge()));

    expect(reviewLists.flat()).toHaveLength(4);
  });
});

describe("amount_mismatch", () => {
  it("opens when the amount differs from the code's current amount", async () => {
    expect(await submitCharge({ amountMinor: 6000 })).toMatchObject([
      { reason: "amount_mismatch" },
    ]);
  });
});

describe("zone_unassigned", () => {
  it("opens when the zone was taken away before the time of issue", async () => {
    await operator.db.update(zoneAssignments, { unassignedAt: BEFORE_ISSUE }, undefined);

    expect(await submitCharge()).toMatchObject([{ reason: "zone_unassigned" }]);
  });

  it("does not open when the zone was taken away afterwards", async () => {
    await operator.db.update(zoneAssignments, { unassignedAt: AFTER_ISSUE }, undefined);

    expect(await submitCharge()).toEqual([]);
  });
});

describe("flag_resolved", () => {
  async function insertResolvedFlag(overrides): Promise<string> {
    const flag = buildFlag({
      zoneId: operator.zone.id,
      flaggedAt: BEFORE_ISSUE,
      status: "resolved",
      resolutionId: randomUUID(),
      resolvedAt: BEFORE_ISSUE,
      outcome: "gone",
      ...overrides,
    });
    await operator.db.insert(flags, flag);
    return flag.id;
  }

  it.each([
    ["marked gone before the time of issue", {}],
    [
      "marked authorised before the charge arrived",
      { outcome: "authorised", resolvedAt: AFTER_ISSUE },
    ],
    ["withdrawn before the charge arrived", { resolutionId: null, resolvedAt: AFTER_ISSUE }],
  ])("opens when the source flag was %s", async (_description, overrides) => {
    const queueItemId = await insertResolvedFlag(overrides);

    expect(await submitCharge({ queueItemId })).toMatchObject([{ reason: "flag_resolved" }]);
  });

  it.each([
    ["was marked gone after the time of issue", { resolvedAt: AFTER_ISSUE }],
    ["is about another vehicle", { plate: "AB12CDE" }],
  ])("does not open when the source flag %s", async (_description, overrides) => {
    const queueItemId = await insertResolvedFlag(overrides);

    expect(await submitCharge({ queueItemId })).toEqual([]);
  });

  it("does not open for a resolved flag that the charge does not cite", async () => {
    await insertResolvedFlag({ outcome: "authorised" });

    expect(await submitCharge()).toEqual([]);
  });
});

describe("observation_ended", () => {
  async function insertObservation(endedAt: string | null): Promise<string> {
    const { db, zone, violationCode, officer } = operator;
    const observation = buildObservation({
      zoneId: zone.id,
      violationCodeId: violationCode.id,
      agentId: officer.id,
      startedAt: BEFORE_ISSUE,
      endedAt,
    });
    await db.insert(observations, observation);
    return observation.id;
  }

  it.each([
    ["before", BEFORE_ISSUE, [{ reason: "observation_ended" }]],
    ["after", AFTER_ISSUE, []],
  ])("judges a stored end from %s the time of issue", async (_order, endedAt, expectedReviews) => {
    const observationId = await insertObservation(endedAt);

    expect(await submitCharge({ observationId })).toMatchObject(expectedReviews);
  });

  it.each([
    ["before", BEFORE_ISSUE, ["observation_ended"]],
    ["after", AFTER_ISSUE, []],
  ])("judges a late end from %s the time of issue", async (_order, endedAt, expectedReasons) => {
    const observationId = await insertObservation(null);
    const charge = await operator.insertCharge({ observationId, issuedAt: ISSUED_AT });

    await operator.supervisor.callEndpoint(endObservationEndpoint, {
      params: { id: observationId },
      body: { endedAt },
    });

    expect(await getReviewReasons(operator.db, charge.id)).toEqual(expectedReasons);
  });
});

it("opens no review for a flag and an observation that the server lacks", async () => {
  expect(await submitCharge({ queueItemId: randomUUID(), observationId: randomUUID() })).toEqual(
    [],
  );
});

describe("code_archived", () => {
  it("opens when the code was archived before the time of issue", async () => {
    await operator.db.update(violationCodes, { archivedAt: BEFORE_ISSUE }, undefined);

    expect(await submitCharge()).toMatchObject([{ reason: "code_archived" }]);
  });

  it("does not open when the code was archived afterwards", async () => {
    await operator.db.update(violationCodes, { archivedAt: AFTER_ISSUE }, undefined);

    expect(await submitCharge()).toEqual([]);
  });
});

describe("clock_changed", () => {
  it("opens for a charge dated 3 hours ahead", async () => {
    const reviews = await submitCharge({ issuedAt: getTimestampFromNow(3 * HOUR_MS) });

    expect(reviews).toMatchObject([{ reason: "clock_changed" }]);
  });

  it("does not open for a drift of 30 seconds", async () => {
    expect(await submitCharge({ issuedAt: getTimestampFromNow(MINUTE_MS / 2) })).toEqual([]);
  });
});

it("opens no review of an override under a code that applies when authorised", async () => {
  await operator.db.update(violationCodes, { appliesWhenAuthorised: true }, undefined);
  await insertPermit();

  expect(await submitCharge({ overrideReason: "Parked in a disabled bay" })).toEqual([]);
});

it("opens no review of a charge that follows a warning", async () => {
  await submitCharge({ kind: "warning", amountMinor: 0 });

  expect(await submitCharge()).toEqual([]);
});
