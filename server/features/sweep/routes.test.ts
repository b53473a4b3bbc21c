import { randomUUID } from "node:crypto";

import { DAY_MS } from "@shared/rules/time";
import { createPinEndpoint, listPinsEndpoint } from "@shared/schemas/pins";
import { getNoonTimeZone, getTimestampFromNow, ZONE_CENTRE } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { activityEvents, sweepPins } from "../../db/schema";

const server = setUpTestServer();

function buildPin(zone, overrides = {}) {
  const createdAt = getTimestampFromNow(0);
  return { id: randomUUID(), zoneId: zone.id, ...ZONE_CENTRE, createdAt, ...overrides };
}

describe("POST /pins", () => {
  it("returns 201 with the stored pin", async () => {
    const { officer, zone } = await createTestOperator(server);
    const body = buildPin(zone);

    const response = await officer.callEndpoint(createPinEndpoint, { body });

    expect(response).toMatchObject({ status: 201, body: { ...body, agentId: officer.id } });
  });

  it("records one activity event for concurrent replays", async () => {
    const { officer, zone, db } = await createTestOperator(server);
    const body = buildPin(zone);

    const responses = await Promise.all(
      [1, 2, 3].map(() => officer.callEndpoint(createPinEndpoint, { body })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await db.select({ refId: activityEvents.refId }, activityEvents)).toEqual([
      { refId: body.id },
    ]);
  });

  it("returns 409 when the id exists with a different payload", async () => {
    const { officer, zone } = await createTestOperator(server);
    const body = buildPin(zone);
    await officer.callEndpoint(createPinEndpoint, { body });

    const response = await officer.callEndpoint(createPinEndpoint, { body: { ...body, lat: 1 } });

    expect(response).toMatchObject({ status: 409, error: { code: "id_conflict" } });
  });

  it("returns 403 for a zone that was never assigned to the officer", async () => {
    const { officer, otherZone } = await createTestOperator(server);

    const response = await officer.callEndpoint(createPinEndpoint, { body: buildPin(otherZone) });

    expect(response.status).toBe(403);
  });

  it("returns 400 that names an invalid field", async () => {
    const { officer, zone } = await createTestOperator(server);

    const response = await officer.callEndpoint(createPinEndpoint, {
      body: buildPin(zone, { lat: 91 }),
    });

    expect(response).toMatchObject({ status: 400, error: { fields: { lat: expect.any(String) } } });
  });
});

describe("GET /pins", () => {
  it("lists only today's pins in the officer's zones", async () => {
    const { officer, supervisor, zone, otherZone, db } = await createTestOperator(server, {
      timeZone: getNoonTimeZone(),
    });
    const expectedPin = buildPin(zone, { agentId: supervisor.id });
    await db.insert(sweepPins, [
      expectedPin,
      buildPin(otherZone, { agentId: supervisor.id }),
      buildPin(zone, { agentId: supervisor.id, createdAt: getTimestampFromNow(-2 * DAY_MS) }),
    ]);

    const response = await officer.callEndpoint(listPinsEndpoint);

    expect(response.body.items).toEqual([{ ...expectedPin, agentName: supervisor.name }]);
  });

  it("pages through pins that have the same time", async () => {
    const { officer, zone, db } = await createTestOperator(server, { timeZone: getNoonTimeZone() });
    const commonFields = { agentId: officer.id, createdAt: getTimestampFromNow(0) };
    await db.insert(
      sweepPins,
      Array.from({ length: 501 }, () => buildPin(zone, commonFields)),
    );

    const firstPage = (await officer.callEndpoint(listPinsEndpoint)).body;
    const query = { cursor: firstPage.cursor };
    const secondPage = (await officer.callEndpoint(listPinsEndpoint, { query })).body;

    const pinIds = [...firstPage.items, ...secondPage.items].map((pin) => pin.id);
    expect(new Set(pinIds).size).toBe(501);
  });
});
