import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";
import { omit, pick, range } from "es-toolkit";

import { formatReference, getChargeReference } from "@shared/rules/chargeReference";
import { HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { createVoidRequestEndpoint } from "@shared/schemas/chargeReviews";
import {
  createChargeEndpoint,
  getChargeEndpoint,
  listChargesEndpoint,
} from "@shared/schemas/charges";
import { getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator, type TestUser } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { activityEvents, violationCodes, zones } from "../../db/schema";

const server = setUpTestServer();

async function listChargeIds(user: TestUser, query = {}): Promise<string[]> {
  const response = await user.callEndpoint(listChargesEndpoint, { query });
  return response.body.items.map(({ id }) => id);
}

describe("POST /charges", () => {
  it("returns 201 with the issued charge, although the officer has no shift", async () => {
    const { officer, buildNotice } = await createTestOperator(server);
    const body = buildNotice();

    const response = await officer.callEndpoint(createChargeEndpoint, { body });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      ...body,
      reference: getChargeReference(body.id),
      agentName: officer.name,
      status: "issued",
      reviews: [],
    });
  });

  it("returns 201 for a body with only the required fields", async () => {
    const { officer, buildNotice } = await createTestOperator(server);
    const requiredFields = [
      "id",
      "plate",
      "region",
      "make",
      "colour",
      "bodyType",
      "violationCodeId",
      "amountMinor",
      "zoneId",
      "lat",
      "lng",
      "issuedAt",
      "photoIds",
    ] as const;

    const response = await officer.callEndpoint(createChargeEndpoint, {
      body: pick(buildNotice(), requiredFields),
    });

    expect(response.status).toBe(201);
  });

  it("copies current values into the ticket fields that the request omits", async () => {
    const { officer, buildNotice, zone, violationCode } = await createTestOperator(server, {
      discountPercent: 25,
    });
    const body = omit(buildNotice(), ["zoneName", "violationCode", "discountPercent"]);

    const response = await officer.callEndpoint(createChargeEndpoint, { body });

    expect(response.body).toMatchObject({
      zoneName: zone.name,
      violationCode: violationCode.code,
      discountPercent: 25,
    });
  });

  it("keeps what the ticket says when current values differ", async () => {
    const { officer, buildNotice } = await createTestOperator(server);
    const printedFields = { zoneName: "Old Market", discountPercent: null, discountDays: null };

    const response = await officer.callEndpoint(createChargeEndpoint, {
      body: buildNotice(printedFields),
    });

    expect(response.body).toMatchObject(printedFields);
  });

  it("records one activity event for concurrent replays", async () => {
    const { officer, buildNotice, db } = await createTestOperator(server);
    const body = buildNotice();

    const responses = await Promise.all(
      range(3).map(() => officer.callEndpoint(createChargeEndpoint, { body })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await db.select({ refId: activityEvents.refId }, activityEvents)).toEqual([
      { refId: body.id },
    ]);
  });

  it("returns the unchanged charge for a replay after its code and zone changed", async () => {
    const { officer, buildNotice, db } = await createTestOperator(server);
    const body = omit(buildNotice(), ["zoneName", "violationCode"]);
    const firstResponse = await officer.callEndpoint(createChargeEndpoint, { body });
    await db.update(violationCodes, { code: "99", amountMinor: 1 }, undefined);
    await db.update(zones, { name: "New Market" }, eq(zones.id, body.zoneId));

    const response = await officer.callEndpoint(createChargeEndpoint, { body });

    expect(response).toMatchObject({ status: 200, body: firstResponse.body });
  });

  it("returns 409 when the id exists with a different payload", async () => {
    const { officer, buildNotice } = await createTestOperator(server);
    const body = buildNotice();
    await officer.callEndpoint(createChargeEndpoint, { body });

    const response = await officer.callEndpoint(createChargeEndpoint, {
      body: { ...body, photoIds: [randomUUID()] },
    });

    expect(response).toMatchObject({ status: 409, error: { code: "id_conflict" } });
  });

  it("returns 409 when another user replays the charge", async () => {
    const { officer, supervisor, buildNotice } = await createTestOperator(server);
    const body = buildNotice();
    await officer.callEndpoint(createChargeEndpoint, { body });

    const response = await supervisor.callEndpoint(createChargeEndpoint, { body });

    expect(response.status).toBe(409);
  });

  it.each([
    ["code", violationCodes],
    ["zone", zones],
  ])("accepts a charge whose %s has been archived", async (_name, table) => {
    const { officer, buildNotice, db } = await createTestOperator(server);
    await db.update(table, { archivedAt: getTimestampFromNow(-HOUR_MS) }, undefined);

    const response = await officer.callEndpoint(createChargeEndpoint, { body: buildNotice() });

    expect(response.status).toBe(201);
  });

  it("returns 403 for a zone that was never assigned to the officer", async () => {
    const { officer, buildNotice, otherZone } = await createTestOperator(server);
    const body = buildNotice({ zoneId: otherZone.id });

    const response = await officer.callEndpoint(createChargeEndpoint, { body });

    expect(response.status).toBe(403);
  });

  it("returns 404 for another operator's violation code", async () => {
    const { officer, buildNotice } = await createTestOperator(server);
    const otherOperator = await createTestOperator(server);
    const body = buildNotice({ violationCodeId: otherOperator.violationCode.id });

    const response = await officer.callEndpoint(createChargeEndpoint, { body });

    expect(response.status).toBe(404);
  });

  it.each([
    ["plate", "A"],
    ["photoIds", []],
    ["overrideReason", "Too short"],
    ["issuedAt", "2027-01-07T11:42:00"],
  ])("returns 400 that names an invalid %s", async (field, value) => {
    const { officer, buildNotice } = await createTestOperator(server);
    const body = buildNotice({ [field]: value });

    const response = await officer.callEndpoint(createChargeEndpoint, { body });

    expect(response.error?.fields).toEqual({ [field]: expect.any(String) });
  });
});

describe("GET /charges", () => {
  it("lists only the user's own charges, also for a supervisor", async () => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    await insertCharge();
    const ownCharge = await insertCharge({ agentId: supervisor.id });

    expect(await listChargeIds(supervisor)).toEqual([ownCharge.id]);
  });

  it("puts the oldest of 51 charges on the second page", async () => {
    const { officer, insertCharge } = await createTestOperator(server);
    const oldestCharge = await insertCharge({ issuedAt: getTimestampFromNow(-MINUTE_MS) });
    await Promise.all(range(50).map(() => insertCharge()));

    const { cursor } = (await officer.callEndpoint(listChargesEndpoint)).body;

    expect(await listChargeIds(officer, { cursor })).toEqual([oldestCharge.id]);
  });

  it("filters by days in the operator's time zone", async () => {
    const { officer, insertCharge } = await createTestOperator(server, { timeZone: "Asia/Tokyo" });
    await insertCharge({ issuedAt: "2026-02-14T23:59:59+09:00" });
    const expectedCharge = await insertCharge({ issuedAt: "2026-02-15T00:00:00+09:00" });
    await insertCharge({ issuedAt: "2026-02-16T00:00:00+09:00" });

    const chargeIds = await listChargeIds(officer, { from: "2026-02-15", to: "2026-02-15" });

    expect(chargeIds).toEqual([expectedCharge.id]);
  });

  it("filters by status", async () => {
    const { officer, insertCharge } = await createTestOperator(server);
    await insertCharge();
    const cancelledCharge = await insertCharge({ status: "cancelled" });

    expect(await listChargeIds(officer, { status: "cancelled" })).toEqual([cancelledCharge.id]);
  });

  it("finds a charge by part of its plate as typed", async () => {
    const { officer, insertCharge } = await createTestOperator(server);
    await insertCharge();
    const expectedCharge = await insertCharge({ plate: "GÖAB12" });

    expect(await listChargeIds(officer, { search: "o-a8 1" })).toEqual([expectedCharge.id]);
  });

  it("finds a charge by part of its printed reference", async () => {
    const { officer, insertCharge } = await createTestOperator(server);
    await insertCharge();
    const { id } = await insertCharge();
    const search = formatReference(getChargeReference(id)).slice(1).toLowerCase();

    expect(await listChargeIds(officer, { search })).toEqual([id]);
  });

  it.each(["%", "_", "\\"])("searches for %s as text", async (search) => {
    const { officer, insertCharge } = await createTestOperator(server);
    await insertCharge();

    expect(await listChargeIds(officer, { search })).toEqual([]);
  });
});

describe("GET /charges/:id", () => {
  it("returns the issuer's charge in a zone that they no longer have", async () => {
    const { officer, otherZone, insertCharge } = await createTestOperator(server);
    const { id } = await insertCharge({ zoneId: otherZone.id });

    const response = await officer.callEndpoint(getChargeEndpoint, { params: { id } });

    expect(response).toMatchObject({ status: 200, body: { id } });
  });

  it("returns 403 for a colleague's charge outside the officer's zones", async () => {
    const { officer, supervisor, otherZone, insertCharge } = await createTestOperator(server);
    const { id } = await insertCharge({ zoneId: otherZone.id, agentId: supervisor.id });

    const response = await officer.callEndpoint(getChargeEndpoint, { params: { id } });

    expect(response.status).toBe(403);
  });

  it("returns 404 for another operator's charge", async () => {
    const { supervisor } = await createTestOperator(server);
    const { id } = await (await createTestOperator(server)).insertCharge();

    const response = await supervisor.callEndpoint(getChargeEndpoint, { params: { id } });

    expect(response.status).toBe(404);
  });
});

describe("POST /charges/:id/void-requests", () => {
  function buildVoidRequest({ id }: { id: string }) {
    return { params: { id }, body: { id: randomUUID(), reason: "Wrong plate" } };
  }

  it("opens a review with the officer's reason", async () => {
    const { officer, insertCharge } = await createTestOperator(server);
    const request = buildVoidRequest(await insertCharge());

    const response = await officer.callEndpoint(createVoidRequestEndpoint, request);

    expect(response).toMatchObject({
      status: 201,
      body: { id: request.body.id, reason: "void_request", detail: "Wrong plate", status: "open" },
    });
  });

  it("returns 200 with the same review for a replay", async () => {
    const { officer, insertCharge } = await createTestOperator(server);
    const request = buildVoidRequest(await insertCharge());
    const firstResponse = await officer.callEndpoint(createVoidRequestEndpoint, request);

    const response = await officer.callEndpoint(createVoidRequestEndpoint, request);

    expect(response).toMatchObject({ status: 200, body: firstResponse.body });
  });

  it("returns 403 for a user who did not issue the charge", async () => {
    const { supervisor, insertCharge } = await createTestOperator(server);
    const request = buildVoidRequest(await insertCharge());

    const response = await supervisor.callEndpoint(createVoidRequestEndpoint, request);

    expect(response.status).toBe(403);
  });
});
