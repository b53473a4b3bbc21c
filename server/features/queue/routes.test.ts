import { eq } from "drizzle-orm";
import { range } from "es-toolkit";

import { DAY_MS, HOUR_MS } from "@shared/rules/time";
import { getFlagEndpoint, listFlagsEndpoint, resolveFlagEndpoint } from "@shared/schemas/queue";
import { getNoonTimeZone, getTimestampFromNow } from "@test/factories/entities";
import { buildResolution, createFlag } from "@test/factories/queue";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { createFlags } from "./service";
import { activityEvents, zoneAssignments } from "../../db/schema";

const server = setUpTestServer();

async function createOperatorWithFlag() {
  const operator = await createTestOperator(server, { timeZone: getNoonTimeZone() });
  return { ...operator, item: await createFlag(operator) };
}

function resolveItem(user, { id }, body = buildResolution()) {
  return user.callEndpoint(resolveFlagEndpoint, { params: { id }, body });
}

function unassignZones({ db, officer }, unassignedAt) {
  return db.update(zoneAssignments, { unassignedAt }, eq(zoneAssignments.userId, officer.id));
}

describe("GET /queue", () => {
  it("lists only the open items of the officer's zones", async () => {
    const operator = await createOperatorWithFlag();
    await createFlag(operator, { zoneId: operator.otherZone.id });
    await resolveItem(operator.officer, await createFlag(operator));

    const { body } = await operator.officer.callEndpoint(listFlagsEndpoint);

    expect(body.items).toEqual([{ ...operator.item, zoneName: "Market Square" }]);
  });

  it("lists today's resolutions with the resolver's name", async () => {
    const operator = await createOperatorWithFlag();
    const { officer, supervisor, item } = operator;
    const yesterday = buildResolution({ resolvedAt: getTimestampFromNow(-DAY_MS) });
    await resolveItem(supervisor, await createFlag(operator), yesterday);
    await resolveItem(supervisor, item);

    const { body } = await officer.callEndpoint(listFlagsEndpoint, {
      query: { status: "resolved" },
    });

    expect(body.items).toMatchObject([{ id: item.id, resolvedByName: supervisor.name }]);
  });

  it("pages through items that were flagged at the same time", async () => {
    const { db, zone, officer } = await createTestOperator(server);
    await createFlags(
      db,
      range(501).map((index) => ({ plate: `AB${index}`, zoneId: zone.id, reason: "Overstay" })),
    );

    const { body: firstPage } = await officer.callEndpoint(listFlagsEndpoint);
    const { body: lastPage } = await officer.callEndpoint(listFlagsEndpoint, {
      query: { cursor: firstPage.cursor },
    });

    expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(501);
  });
});

describe("GET /queue/:id", () => {
  it("returns a resolved item", async () => {
    const { officer, supervisor, item } = await createOperatorWithFlag();
    const { body: resolvedItem } = await resolveItem(supervisor, item);

    const response = await officer.callEndpoint(getFlagEndpoint, { params: item });

    expect(response.body).toEqual(resolvedItem);
  });

  it("returns 403 outside the officer's zones", async () => {
    const operator = await createTestOperator(server);
    const item = await createFlag(operator, { zoneId: operator.otherZone.id });

    const response = await operator.officer.callEndpoint(getFlagEndpoint, { params: item });

    expect(response.status).toBe(403);
  });
});

describe("POST /queue/:id/resolve", () => {
  it("returns 200 with the resolved item", async () => {
    const { officer, item } = await createOperatorWithFlag();
    const resolution = buildResolution();

    const response = await resolveItem(officer, item, resolution);

    expect(response).toMatchObject({
      status: 200,
      body: {
        status: "resolved",
        outcome: "gone",
        resolutionId: resolution.id,
        resolvedBy: officer.id,
      },
    });
  });

  it("gives 20 concurrent resolutions one winner and one activity event", async () => {
    const { db, createUser, item } = await createOperatorWithFlag();
    const officers = await Promise.all(range(20).map(() => createUser()));

    const responses = await Promise.all(officers.map((officer) => resolveItem(officer, item)));

    const statuses = responses.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([200, ...Array(19).fill(409)]);
    expect(await db.select({ agentId: activityEvents.agentId }, activityEvents)).toEqual([
      { agentId: officers[statuses.indexOf(200)].id },
    ]);
  });

  it("names the winner to a later resolution", async () => {
    const { officer, supervisor, item } = await createOperatorWithFlag();
    await resolveItem(supervisor, item);

    const { error } = await resolveItem(officer, item);

    expect(error).toMatchObject({ code: "already_resolved", resolvedByName: supervisor.name });
  });

  it("returns 200 for concurrent replays of one resolution", async () => {
    const { officer, item } = await createOperatorWithFlag();
    const resolution = buildResolution();

    const responses = await Promise.all(range(3).map(() => resolveItem(officer, item, resolution)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  it("returns id_conflict for the same id with another outcome", async () => {
    const { officer, item } = await createOperatorWithFlag();
    const resolution = buildResolution();
    await resolveItem(officer, item, resolution);

    const response = await resolveItem(officer, item, { ...resolution, outcome: "authorised" });

    expect(response).toMatchObject({ status: 409, error: { code: "id_conflict" } });
  });

  it("returns id_conflict for the same id on another item", async () => {
    const operator = await createOperatorWithFlag();
    const resolution = buildResolution();
    await resolveItem(operator.officer, operator.item, resolution);

    const response = await resolveItem(operator.officer, await createFlag(operator), resolution);

    expect(response).toMatchObject({ status: 409, error: { code: "id_conflict" } });
  });

  it("returns 404 for another operator's item", async () => {
    const { item } = await createOperatorWithFlag();
    const { supervisor } = await createTestOperator(server);

    expect((await resolveItem(supervisor, item)).status).toBe(404);
  });

  it("returns 403 in a zone that the officer never had", async () => {
    const operator = await createTestOperator(server);
    const item = await createFlag(operator, { zoneId: operator.otherZone.id });

    expect((await resolveItem(operator.officer, item)).status).toBe(403);
  });

  it("accepts a resolution that was made before the zone was unassigned", async () => {
    const operator = await createOperatorWithFlag();
    await unassignZones(operator, getTimestampFromNow(HOUR_MS));

    expect((await resolveItem(operator.officer, operator.item)).status).toBe(200);
  });

  it("returns 403 for a backdated resolution of a flag from after the unassignment", async () => {
    const operator = await createOperatorWithFlag();
    await unassignZones(operator, getTimestampFromNow(-HOUR_MS));
    const resolution = buildResolution({ resolvedAt: getTimestampFromNow(-DAY_MS) });

    expect((await resolveItem(operator.officer, operator.item, resolution)).status).toBe(403);
  });

  describe("with the outcome charged", () => {
    const buildCharged = (charge) => buildResolution({ outcome: "charged", chargeId: charge?.id });

    it("stores the chargeId", async () => {
      const { officer, item, insertCharge } = await createOperatorWithFlag();
      const charge = await insertCharge();

      const { body } = await resolveItem(officer, item, buildCharged(charge));

      expect(body.chargeId).toBe(charge.id);
    });

    it("requires a chargeId", async () => {
      const { officer, item } = await createOperatorWithFlag();

      const { error } = await resolveItem(officer, item, buildCharged(undefined));

      expect(error.fields).toHaveProperty("chargeId");
    });

    it("returns 404 for another operator's charge", async () => {
      const { officer, item } = await createOperatorWithFlag();
      const charge = await (await createTestOperator(server)).insertCharge();

      expect((await resolveItem(officer, item, buildCharged(charge))).status).toBe(404);
    });

    it("returns 403 for a charge that the officer cannot read", async () => {
      const { officer, supervisor, otherZone, item, insertCharge } = await createOperatorWithFlag();
      const charge = await insertCharge({ agentId: supervisor.id, zoneId: otherZone.id });

      expect((await resolveItem(officer, item, buildCharged(charge))).status).toBe(403);
    });
  });
});
