import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { DAY_MS, HOUR_MS } from "@shared/rules/time";
import { listAuditEntriesEndpoint } from "@shared/schemas/console/auditEntries";
import {
  paymentSessionEndpoints,
  permitEndpoints,
  whitelistEndpoints,
} from "@shared/schemas/console/authorisations";
import { MAX_BULK_ITEM_COUNT, TABLE_PAGE_SIZE } from "@shared/schemas/console/collection";
import { buildPermitValues } from "@test/factories/console";
import { getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { permits, reviews } from "../db/schema";

const server = setUpTestServer();

async function createOperatorWithPermit() {
  const operator = await createTestOperator(server);
  const body = buildPermitValues(operator.zone);
  const permit = (await operator.administrator.callEndpoint(permitEndpoints.create, { body })).body;
  return { ...operator, permit, params: { id: permit.id } };
}

describe("POST", () => {
  it("returns 201 with the normalised record", async () => {
    const { administrator, zone } = await createTestOperator(server);
    const body = buildPermitValues(zone, { plate: "ab12 cde" });

    const response = await administrator.callEndpoint(permitEndpoints.create, { body });

    expect(response).toMatchObject({ status: 201, body: { ...body, plate: "AB12CDE" } });
  });

  it("stores a repeated zone once", async () => {
    const { administrator, zone } = await createTestOperator(server);
    const body = buildPermitValues(zone, { zoneIds: [zone.id, zone.id] });

    const response = await administrator.callEndpoint(permitEndpoints.create, { body });

    expect(response.body.zoneIds).toEqual([zone.id]);
  });

  it("accepts a payment that has already ended without its start", async () => {
    const { administrator, zone } = await createTestOperator(server);
    const paidUntil = getTimestampFromNow(-HOUR_MS);
    const body = { plate: "AB12CDE", zoneId: zone.id, paidUntil };

    const response = await administrator.callEndpoint(paymentSessionEndpoints.create, { body });

    expect(response).toMatchObject({ status: 201, body: { startedAt: paidUntil, paidUntil } });
  });

  it("refuses another operator's zone", async () => {
    const { administrator } = await createTestOperator(server);
    const body = buildPermitValues((await createTestOperator(server)).zone);

    const response = await administrator.callEndpoint(permitEndpoints.create, { body });

    expect(response.error.fields).toEqual({ zoneIds: expect.any(String) });
  });

  it.each([
    ["permit", permitEndpoints],
    ["whitelist entry", whitelistEndpoints],
    ["payment", paymentSessionEndpoints],
  ])("opens a review when a %s covers an earlier charge", async (_name, endpoints) => {
    const { administrator, zone, db, insertCharge } = await createTestOperator(server);
    const { id, plate } = await insertCharge({ issuedAt: getTimestampFromNow(-HOUR_MS) });
    const permit = buildPermitValues(zone, { plate });
    const payment = { zoneId: zone.id, startedAt: permit.validFrom, paidUntil: permit.validTo };

    await administrator.callEndpoint(endpoints.create, {
      body: { ...permit, ...payment, reason: "Doctor" },
    });

    expect(await db.select({ chargeId: reviews.chargeId }, reviews)).toEqual([{ chargeId: id }]);
  });
});

describe("GET", () => {
  it.each(["ab12 c", "А8l2", "resid", "market"])(
    "finds a permit by the search %j",
    async (search) => {
      const { administrator, otherZone, db, permit } = await createOperatorWithPermit();
      await db.insert(permits, buildPermitValues(otherZone, { plate: "XY99ZZZ", type: "Visitor" }));

      const response = await administrator.callEndpoint(permitEndpoints.list, {
        query: { search },
      });

      expect(response.body.items).toEqual([permit]);
    },
  );

  it.each([
    ["marsh", 1],
    ["okafor", 0],
  ])("matches audit entries by the user's name %j", async (search, expectedCount) => {
    const { administrator } = await createOperatorWithPermit();

    const response = await administrator.callEndpoint(listAuditEntriesEndpoint, {
      query: { search },
    });

    expect(response.body.totalCount).toBe(expectedCount);
  });

  it("does not treat % in a search as a wildcard", async () => {
    const { administrator } = await createOperatorWithPermit();

    const response = await administrator.callEndpoint(permitEndpoints.list, {
      query: { search: "%" },
    });

    expect(response.body.items).toEqual([]);
  });

  it("returns the remaining rows on the second page", async () => {
    const { administrator, zone, db } = await createTestOperator(server);
    await db.insert(permits, Array(TABLE_PAGE_SIZE + 1).fill(buildPermitValues(zone)));
    const { cursor } = (await administrator.callEndpoint(permitEndpoints.list)).body;

    const response = await administrator.callEndpoint(permitEndpoints.list, { query: { cursor } });

    expect(response.body).toMatchObject({
      items: [{}],
      hasMore: false,
      totalCount: TABLE_PAGE_SIZE + 1,
    });
  });
});

describe("PATCH", () => {
  it("changes only the given fields", async () => {
    const { administrator, permit, params } = await createOperatorWithPermit();

    const response = await administrator.callEndpoint(permitEndpoints.update, {
      params,
      body: { type: "Business" },
    });

    expect(response.body).toEqual({ ...permit, type: "Business", version: 2 });
  });

  it("checks a new end against the stored start", async () => {
    const { administrator, params } = await createOperatorWithPermit();
    const body = { validTo: getTimestampFromNow(-2 * DAY_MS) };

    const response = await administrator.callEndpoint(permitEndpoints.update, { params, body });

    expect(response.error.fields).toEqual({ validTo: "The end must not be before the start" });
  });

  it("records who changed which fields, with their old and new values", async () => {
    const { administrator, params } = await createOperatorWithPermit();

    await administrator.callEndpoint(permitEndpoints.update, {
      params,
      body: { type: "Business" },
    });

    const [entry] = (await administrator.callEndpoint(listAuditEntriesEndpoint)).body.items;
    expect(entry).toMatchObject({
      userName: administrator.name,
      entityId: params.id,
      action: "updated",
      changedFields: ["type"],
      oldValues: { type: "Resident" },
      newValues: { type: "Business" },
    });
  });

  it("returns 404 for another operator's record", async () => {
    const { params } = await createOperatorWithPermit();
    const { administrator } = await createTestOperator(server);

    const response = await administrator.callEndpoint(permitEndpoints.update, { params, body: {} });

    expect(response.status).toBe(404);
  });
});

describe("DELETE", () => {
  it("removes the record from the list but keeps its row", async () => {
    const { administrator, db, params } = await createOperatorWithPermit();

    await administrator.callEndpoint(permitEndpoints.archive, { params });

    expect((await administrator.callEndpoint(permitEndpoints.list)).body.items).toEqual([]);
    expect(await db.select({ id: permits.id }, permits)).toEqual([params]);
  });
});

describe("POST /archive", () => {
  it("moves the largest selection to the archived list", async () => {
    const { administrator, zone, db } = await createTestOperator(server);
    const ids = range(MAX_BULK_ITEM_COUNT).map(() => randomUUID());
    await db.insert(
      permits,
      ids.map((id) => ({ ...buildPermitValues(zone), id })),
    );

    await administrator.callEndpoint(permitEndpoints.bulkArchive, { body: { ids } });

    const query = { state: "archived" };
    const response = await administrator.callEndpoint(permitEndpoints.list, { query });
    expect(response.body.totalCount).toBe(MAX_BULK_ITEM_COUNT);
  });

  it("changes nothing when it is repeated", async () => {
    const { administrator, permit } = await createOperatorWithPermit();
    const body = { ids: [permit.id] };
    await administrator.callEndpoint(permitEndpoints.bulkArchive, { body });

    const response = await administrator.callEndpoint(permitEndpoints.bulkArchive, { body });

    expect(response.body).toEqual({ changedCount: 0 });
  });

  it("archives nothing when an id belongs to another operator", async () => {
    const { administrator, permit } = await createOperatorWithPermit();
    const body = { ids: [permit.id, (await createOperatorWithPermit()).permit.id] };

    await administrator.callEndpoint(permitEndpoints.bulkArchive, { body });

    expect((await administrator.callEndpoint(permitEndpoints.list)).body.items).toEqual([permit]);
  });
});

describe("POST /restore", () => {
  async function archiveAndRestorePermit() {
    const operator = await createOperatorWithPermit();
    const { administrator, params } = operator;
    await administrator.callEndpoint(permitEndpoints.archive, { params });
    await administrator.callEndpoint(permitEndpoints.restore, { body: { ids: [params.id] } });
    return operator;
  }

  it("lists the record again, as a new version", async () => {
    const { administrator, permit } = await archiveAndRestorePermit();

    const { items } = (await administrator.callEndpoint(permitEndpoints.list)).body;

    expect(items).toEqual([{ ...permit, version: 3 }]);
  });

  it("logs each action with the record's values", async () => {
    const { administrator } = await archiveAndRestorePermit();

    const { items } = (await administrator.callEndpoint(listAuditEntriesEndpoint)).body;

    expect(items).toMatchObject([
      { action: "restored", newValues: { type: "Resident" } },
      { action: "archived", oldValues: { type: "Resident" } },
      { action: "created", newValues: { type: "Resident" } },
    ]);
  });
});
