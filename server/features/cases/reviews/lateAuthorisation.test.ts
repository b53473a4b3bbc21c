import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";

import { DAY_MS, HOUR_MS } from "@shared/rules/time";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { permitEndpoints } from "@shared/schemas/console/authorisations";
import { ingestPaymentSessionsEndpoint } from "@shared/schemas/ingest";
import { buildPaymentSession, buildPermit, getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { getReviewReasons } from "@test/support/chargeReviews";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { waitUntil } from "@test/support/waitUntil";

import type { ScopedDatabase } from "../../../db/ScopedDatabase";
import { defineStatement } from "../../../db/statements";
import { saveAuthorisations } from "../../authorisations/save";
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

function addPermit(db: ScopedDatabase, zoneId: string, overrides = {}) {
  const created = [buildPermit({ zoneIds: [zoneId], ...overrides })];
  return saveAuthorisations(db, "permits", { created }, {});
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

  it("accepts two concurrent writes that cover the same charge", async () => {
    const operator = await createTestOperator(server);
    const { db, zone, officer, administrator, buildNotice } = operator;
    const ingestClient = await operator.createIngestClient();
    const permit = buildPermit({ zoneIds: [zone.id] });
    const payment = { ...buildPaymentSession({ zoneId: zone.id }), externalId: randomUUID() };

    // The uncommitted charge blocks both writes, so that they overlap.
    const pendingWrites = await db.runTransaction(async (transaction) => {
      await createCharge(transaction, officer.id, buildNotice());
      const pendingPermit = administrator.callEndpoint(permitEndpoints.create, { body: permit });
      await waitUntilBlocking(transaction);
      const pendingPayment = ingestClient.callEndpoint(ingestPaymentSessionsEndpoint, {
        body: { items: [payment] },
      });
      await waitUntilBlocking(transaction, 2);
      return [pendingPermit, pendingPayment];
    });

    const responses = await Promise.all(pendingWrites);
    expect(responses.map(({ status }) => status)).toEqual([201, 200]);
  });
});
