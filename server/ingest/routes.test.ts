import { randomUUID } from "node:crypto";

import { omit, range } from "es-toolkit";

import { formatReference, getChargeReference } from "@shared/rules/chargeReference";
import { DAY_MS } from "@shared/rules/time";
import type { Endpoint } from "@shared/schemas/endpoint";
import {
  ingestDisputesEndpoint,
  ingestFlagsEndpoint,
  ingestPaymentSessionsEndpoint,
  ingestPermitsEndpoint,
  listIngestZonesEndpoint,
  MAX_BATCH_SIZE,
} from "@shared/schemas/ingest";
import { listFlagsEndpoint } from "@shared/schemas/queue";
import {
  buildPaymentSession,
  buildPermit,
  getTimestampFromNow,
  TEST_PLATE,
} from "@test/factories/entities";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { getReviewReasons } from "@test/support/chargeReviews";
import { setUpTestServer } from "@test/support/setUpTestServer";
import type { TestClient } from "@test/support/testClient";

import { paymentSessions, permits, zones } from "../db/schema";
import { getCharge } from "../features/charges/queries";

const server = setUpTestServer();

let operator: TestOperator;
let provider: TestClient;
beforeEach(async () => {
  operator = await createTestOperator(server);
  provider = await operator.createIngestClient();
});

function sendBatch<E extends Endpoint>(endpoint: E, items: object[], client = provider) {
  return client.callEndpoint(endpoint, { body: { items } });
}

describe("GET /ingest/zones", () => {
  it("lists the ids and names of the operator's zones", async () => {
    const response = await provider.callEndpoint(listIngestZonesEndpoint);

    expect(response.body.items).toEqual([
      { id: operator.zone.id, name: "Market Square", providerCodes: [] },
      { id: operator.otherZone.id, name: "Station Road", providerCodes: [] },
    ]);
  });

  it("returns 401 for a session token", async () => {
    expect((await operator.supervisor.callEndpoint(listIngestZonesEndpoint)).status).toBe(401);
  });
});

describe("POST /ingest/payment-sessions", () => {
  function buildItem(overrides = {}) {
    const payment = omit(buildPaymentSession({ zoneId: operator.zone.id }), ["id", "lat", "lng"]);
    return { externalId: randomUUID(), ...payment, ...overrides };
  }

  function sendPayments(items: object[], client = provider) {
    return sendBatch(ingestPaymentSessionsEndpoint, items, client);
  }

  function listStoredPayments() {
    return operator.db.select({ externalId: paymentSessions.externalId }, paymentSessions);
  }

  it("stores each item once when full batches arrive together in opposite orders", async () => {
    const items = range(MAX_BATCH_SIZE).map(() => buildItem());

    const responses = await Promise.all([sendPayments(items), sendPayments(items.toReversed())]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await listStoredPayments()).toHaveLength(MAX_BATCH_SIZE);
  });

  it("counts a replayed item as unchanged", async () => {
    const item = buildItem();
    await sendPayments([item]);

    const response = await sendPayments([item, buildItem()]);

    expect(response.body).toEqual({ createdCount: 1, updatedCount: 0, unchangedCount: 1 });
  });

  it("stores an item that a batch repeats once", async () => {
    const item = buildItem();

    await sendPayments([item, item]);

    expect(await listStoredPayments()).toEqual([{ externalId: item.externalId }]);
  });

  it("accepts an empty batch", async () => {
    expect((await sendPayments([])).body).toEqual({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 0,
    });
  });

  it("accepts an externalId that another operator has used", async () => {
    const otherOperator = await createTestOperator(server);
    const otherItem = buildItem({ zoneId: otherOperator.zone.id });
    await sendPayments([otherItem], await otherOperator.createIngestClient());

    const response = await sendPayments([buildItem({ externalId: otherItem.externalId })]);

    expect(response.body.createdCount).toBe(1);
  });

  it.each([
    ["a time without an offset", { paidUntil: "2999-01-07T16:03:00" }, "paidUntil"],
    ["a missing start", { startedAt: undefined }, "startedAt"],
    ["an end before the start", { paidUntil: getTimestampFromNow(-DAY_MS) }, "paidUntil"],
    ["a latitude without a longitude", { lat: 50 }, "lng"],
  ])("returns 400 that names the item and field for %s", async (_description, overrides, field) => {
    const response = await sendPayments([buildItem(), buildItem(overrides)]);

    expect(response.status).toBe(400);
    expect(response.error?.fields).toEqual({ [`items.1.${field}`]: expect.any(String) });
  });

  it("returns 400 for another operator's zone", async () => {
    const otherOperator = await createTestOperator(server);

    const response = await sendPayments([buildItem({ zoneId: otherOperator.zone.id })]);

    expect(response.error?.fields).toEqual({ "items.0.zoneId": expect.any(String) });
  });

  it("returns 400 for a batch over the limit", async () => {
    const response = await sendPayments(range(MAX_BATCH_SIZE + 1).map(() => buildItem()));

    expect(response.error?.fields).toEqual({ items: expect.any(String) });
  });

  it("opens a review for a charge that a late payment covers", async () => {
    const issuedAt = getTimestampFromNow(-DAY_MS);
    const charge = await operator.insertCharge({ issuedAt, receivedAt: issuedAt });

    await sendPayments([buildItem(), buildItem({ startedAt: issuedAt })]);

    expect(await getReviewReasons(operator.db, charge.id)).toEqual(["late_authorisation"]);
  });
});

describe("POST /ingest/permits", () => {
  function buildItem(overrides = {}) {
    const permit = omit(buildPermit({ zoneIds: [operator.zone.id] }), ["id"]);
    return { externalId: randomUUID(), ...permit, ...overrides };
  }

  it("opens a review for a charge that a late permit covers", async () => {
    const charge = await operator.insertCharge();

    await sendBatch(ingestPermitsEndpoint, [buildItem({ plate: "kl68 xrt" })]);

    expect(await getReviewReasons(operator.db, charge.id)).toEqual(["late_authorisation"]);
  });

  it("accepts a replay after an administrator edited the permit", async () => {
    const items = [buildItem()];
    await sendBatch(ingestPermitsEndpoint, items);
    await operator.db.update(permits, { type: "Visitor" }, undefined);

    const response = await sendBatch(ingestPermitsEndpoint, items);

    expect(response.body).toEqual({ createdCount: 0, updatedCount: 0, unchangedCount: 1 });
  });

  it("returns 400 when one of the zones is unknown", async () => {
    const item = buildItem({ zoneIds: [operator.zone.id, randomUUID()] });

    const response = await sendBatch(ingestPermitsEndpoint, [item]);

    expect(response.error?.fields).toEqual({ "items.0.zoneIds": expect.any(String) });
  });
});

describe("POST /ingest/flags", () => {
  function buildItem() {
    return { externalId: "1", plate: TEST_PLATE, zoneId: operator.zone.id, reason: "Overstay" };
  }

  it("adds a replayed flag to the officer's queue once", async () => {
    await sendBatch(ingestFlagsEndpoint, [buildItem()]);
    await sendBatch(ingestFlagsEndpoint, [buildItem()]);

    const response = await operator.officer.callEndpoint(listFlagsEndpoint);

    expect(response.body.items).toMatchObject([{ plate: TEST_PLATE, reason: "Overstay" }]);
  });

  it("returns 400 for an archived zone", async () => {
    await operator.db.update(zones, { archivedAt: getTimestampFromNow(0) }, undefined);

    const response = await sendBatch(ingestFlagsEndpoint, [buildItem()]);

    expect(response.error?.fields).toEqual({ "items.0.zoneId": expect.any(String) });
  });
});

describe("POST /ingest/disputes", () => {
  function sendDispute(chargeFields: object) {
    const item = { externalId: "1", statement: "I had paid.", ...chargeFields };
    return sendBatch(ingestDisputesEndpoint, [item]);
  }

  it("disputes a charge by its id", async () => {
    const { id } = await operator.insertCharge();

    await sendDispute({ chargeId: id });

    expect((await getCharge(operator.db, id)).status).toBe("disputed");
  });

  it("disputes a charge by its printed reference and plate", async () => {
    const { id, plate } = await operator.insertCharge();

    await sendDispute({ reference: formatReference(getChargeReference(id)), plate });

    expect((await getCharge(operator.db, id)).status).toBe("disputed");
  });

  it("returns 400 for another operator's charge", async () => {
    const { id } = await (await createTestOperator(server)).insertCharge();

    const response = await sendDispute({ chargeId: id });

    expect(response.error?.fields).toEqual({ "items.0.chargeId": expect.any(String) });
  });

  it("returns 409 for a cancelled charge", async () => {
    const { id } = await operator.insertCharge({ status: "cancelled" });

    const response = await sendDispute({ chargeId: id });

    expect(response).toMatchObject({ status: 409, error: { code: "not_disputable" } });
  });
});
