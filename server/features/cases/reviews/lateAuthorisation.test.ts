import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";
import { range } from "es-toolkit";

import { DAY_MS, HOUR_MS } from "@shared/rules/time";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { permitEndpoints } from "@shared/schemas/console/authorisations";
import { ingestPaymentSessionsEndpoint } from "@shared/schemas/ingest";
import {
  buildPaymentSession,
  buildPermit,
  getTimestampFromNow,
  TEST_PLATE,
} from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { getReviewReasons } from "@test/support/chargeReviews";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { waitUntil } from "@test/support/waitUntil";

import {
  BATCH_SIZE,
  openLateAuthorisationReviews,
  RECENT_CHARGE_AGE_MS,
} from "./lateAuthorisation";
import { permits } from "../../../db/schema";
import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { defineStatement } from "../../../db/statements";
import { createCharge } from "../../charges/service";

const server = setUpTestServer();

const YESTERDAY = getTimestampFromNow(-DAY_MS);

const blockedSessionsStatement = defineStatement(
  "select_blocked_sessions",
  () =>
    sql`select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
);

function waitUntilBlocking(transaction: ScopedDatabase, sessionCount = 1): Promise<void> {
  return waitUntil(async () =>
    expect(await transaction.execute(blockedSessionsStatement, {})).toHaveLength(sessionCount),
  );
}

function addPermit(db: ScopedDatabase, zoneId: string, overrides = {}): Promise<void> {
  return db.runTransaction(async (transaction) => {
    await transaction.insert(permits, buildPermit({ zoneIds: [zoneId], ...overrides }));
    await openLateAuthorisationReviews(transaction, [TEST_PLATE]);
  });
}

describe("openLateAuthorisationReviews", () => {
  it.each([
    ["just now", {}],
    ["yesterday", { issuedAt: YESTERDAY, receivedAt: YESTERDAY }],
  ])("opens a review for a covered charge that was received %s", async (_when, overrides) => {
    const { db, zone, insertCharge } = await createTestOperator(server);
    const charge = await insertCharge(overrides);

    await addPermit(db, zone.id);

    expect(await getReviewReasons(db, charge.id)).toEqual(["late_authorisation"]);
  });

  it("opens a review when a permit covers the receipt of a charge dated in the future", async () => {
    const { db, zone, insertCharge } = await createTestOperator(server);
    const charge = await insertCharge({ issuedAt: getTimestampFromNow(2 * HOUR_MS) });

    await addPermit(db, zone.id, { validTo: getTimestampFromNow(HOUR_MS) });

    expect(await getReviewReasons(db, charge.id)).toEqual(["late_authorisation"]);
  });

  it("opens no second review for a second permit", async () => {
    const { db, zone, insertCharge } = await createTestOperator(server);
    const charge = await insertCharge();
    await addPermit(db, zone.id);

    await addPermit(db, zone.id);

    expect(await getReviewReasons(db, charge.id)).toHaveLength(1);
  });

  it("ignores a permit that starts after the charge was issued", async () => {
    const { db, zone, insertCharge } = await createTestOperator(server);
    const charge = await insertCharge({ issuedAt: YESTERDAY });

    await addPermit(db, zone.id, { validFrom: getTimestampFromNow(-HOUR_MS) });

    expect(await getReviewReasons(db, charge.id)).toEqual([]);
  });

  it.each([
    ["has an override", { overrideReason: "Parked across two bays" }],
    ["is cancelled", { status: "cancelled" as const }],
  ])("ignores a charge that %s", async (_description, overrides) => {
    const { db, zone, insertCharge } = await createTestOperator(server);
    const charge = await insertCharge(overrides);

    await addPermit(db, zone.id);

    expect(await getReviewReasons(db, charge.id)).toEqual([]);
  });

  it("finds a charge among 200,000 plates", async () => {
    const { db, zone, insertCharge } = await createTestOperator(server);
    const charge = await insertCharge({ issuedAt: YESTERDAY, receivedAt: YESTERDAY });
    await db.insert(permits, buildPermit({ zoneIds: [zone.id] }));
    const otherPlates = range(199_999).map((index) => `P${index}`);

    await openLateAuthorisationReviews(db, [...otherPlates, TEST_PLATE]);

    expect(await getReviewReasons(db, charge.id)).toEqual(["late_authorisation"]);
  });

  it("reviews a charge that arrives while the permit is uncommitted", async () => {
    const { db, zone, officer, buildNotice } = await createTestOperator(server);
    const body = buildNotice();

    const { pendingCharge } = await db.runTransaction(async (transaction) => {
      await addPermit(transaction, zone.id);
      const pendingCharge = officer.callEndpoint(createChargeEndpoint, { body });
      await waitUntilBlocking(transaction);
      return { pendingCharge };
    });
    await pendingCharge;

    expect(await getReviewReasons(db, body.id)).toEqual(["late_authorisation"]);
  });

  it("reviews a charge that is uncommitted when the permit arrives", async () => {
    const { db, zone, officer, buildNotice } = await createTestOperator(server);
    const notice = buildNotice();

    const { pendingPermit } = await db.runTransaction(async (transaction) => {
      await createCharge(transaction, officer.id, notice);
      const pendingPermit = addPermit(db, zone.id);
      await waitUntilBlocking(transaction);
      return { pendingPermit };
    });
    await pendingPermit;

    expect(await getReviewReasons(db, notice.id)).toEqual(["late_authorisation"]);
  });

  it("accepts two concurrent writes when a charge is recent for only the first", async () => {
    const operator = await createTestOperator(server);
    const { db, zone, officer, administrator, buildNotice, insertCharge } = operator;
    const ingestClient = await operator.createIngestClient();
    const permit = buildPermit({ zoneIds: [zone.id] });
    const payment = { ...buildPaymentSession({ zoneId: zone.id }), externalId: randomUUID() };

    // The uncommitted charge blocks both writes, so that they overlap.
    const pendingWrites = await db.runTransaction(async (transaction) => {
      await createCharge(transaction, officer.id, buildNotice());
      const pendingPermit = administrator.callEndpoint(permitEndpoints.create, { body: permit });
      await waitUntilBlocking(transaction);
      await insertCharge({ receivedAt: getTimestampFromNow(-RECENT_CHARGE_AGE_MS) });
      const pendingPayment = ingestClient.callEndpoint(ingestPaymentSessionsEndpoint, {
        body: { items: [payment] },
      });
      await waitUntilBlocking(transaction, 2);
      return [pendingPermit, pendingPayment];
    });

    const responses = await Promise.all(pendingWrites);
    expect(responses.map(({ status }) => status)).toEqual([201, 200]);
  });

  it("reviews each charge once when two imports list the plates in opposite orders", async () => {
    const { db, zone, insertCharge } = await createTestOperator(server);
    const chargeIds: string[] = [];
    const plates: string[] = [];
    for (const plate of ["FIRST", "MIDDLE", "LAST"]) {
      chargeIds.push((await insertCharge({ plate, receivedAt: YESTERDAY })).id);
      await db.insert(permits, buildPermit({ plate, zoneIds: [zone.id] }));
      plates.push(plate, ...range(BATCH_SIZE - 1).map((index) => `${plate}${index}`));
    }

    // The uncommitted review blocks both imports, so that they overlap.
    const pendingImports = await db.runTransaction(async (transaction) => {
      await openLateAuthorisationReviews(transaction, ["MIDDLE"]);
      const pendingImports = [
        openLateAuthorisationReviews(db, plates),
        openLateAuthorisationReviews(db, plates.toReversed()),
      ];
      await waitUntilBlocking(transaction, 2);
      return pendingImports;
    });
    await Promise.all(pendingImports);

    for (const chargeId of chargeIds) {
      expect(await getReviewReasons(db, chargeId)).toEqual(["late_authorisation"]);
    }
  });
});
