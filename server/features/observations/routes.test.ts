import { randomUUID } from "node:crypto";

import { MINUTE_MS } from "@shared/rules/time";
import {
  createObservationEndpoint,
  endObservationEndpoint,
  listObservationsEndpoint,
} from "@shared/schemas/observations";
import { getTimestampFromNow } from "@test/factories/entities";
import { buildObservation } from "@test/factories/issuing";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { observations, violationCodes } from "../../db/schema";

const server = setUpTestServer();
let operator: TestOperator;

beforeEach(async () => {
  operator = await createTestOperator(server);
  await operator.db.update(violationCodes, { observationMinutes: 30 }, undefined);
});

const getMinutesAgo = (minutes: number) => getTimestampFromNow(-minutes * MINUTE_MS);

function buildZoneObservation(overrides = {}) {
  const { zone, violationCode, supervisor } = operator;
  return buildObservation({
    zoneId: zone.id,
    violationCodeId: violationCode.id,
    agentId: supervisor.id,
    agentName: supervisor.name,
    ...overrides,
  });
}

async function insertObservation(overrides = {}) {
  const observation = buildZoneObservation(overrides);
  await operator.db.insert(observations, observation);
  return observation;
}

const postObservation = (body) =>
  operator.officer.callEndpoint(createObservationEndpoint, { body });

function endObservation({ id }, endedAt = getMinutesAgo(0)) {
  return operator.officer.callEndpoint(endObservationEndpoint, {
    params: { id },
    body: { endedAt },
  });
}

async function listObservations() {
  return (await operator.officer.callEndpoint(listObservationsEndpoint)).body.items;
}

describe("POST /observations", () => {
  it("returns 201 with the observation under the caller's name", async () => {
    const { id: agentId, name: agentName } = operator.officer;
    const body = buildZoneObservation();

    const response = await postObservation(body);

    expect(response).toMatchObject({ status: 201, body: { ...body, agentId, agentName } });
  });

  it("returns 200 with endedAt for a replay after the observation ended", async () => {
    const body = buildZoneObservation();
    await postObservation(body);
    await endObservation(body);

    const response = await postObservation(body);

    expect(response).toMatchObject({ status: 200, body: { endedAt: expect.any(String) } });
  });

  it("returns 403 for a zone that was never assigned to the officer", async () => {
    const response = await postObservation(buildZoneObservation({ zoneId: operator.otherZone.id }));

    expect(response.status).toBe(403);
  });

  it("returns 404 for an unknown violation code", async () => {
    const response = await postObservation(buildZoneObservation({ violationCodeId: randomUUID() }));

    expect(response.status).toBe(404);
  });
});

describe("GET /observations", () => {
  it("lists a colleague's observations only in the officer's zones", async () => {
    const expectedObservation = await insertObservation();
    await insertObservation({ zoneId: operator.otherZone.id });

    expect(await listObservations()).toEqual([expectedObservation]);
  });

  it("omits an observation 60 minutes after its code's duration has passed", async () => {
    const expectedObservation = await insertObservation({ startedAt: getMinutesAgo(85) });
    await insertObservation({ startedAt: getMinutesAgo(91) });

    expect(await listObservations()).toEqual([expectedObservation]);
  });

  it("omits an observation whose vehicle is gone", async () => {
    await endObservation(await insertObservation());

    expect(await listObservations()).toEqual([]);
  });

  it("omits an observation whose charge reached the server first", async () => {
    await operator.insertCharge();
    await insertObservation({ startedAt: getMinutesAgo(35) });

    expect(await listObservations()).toEqual([]);
  });

  it("lists an observation that started after the plate's last charge", async () => {
    await operator.insertCharge({ issuedAt: getMinutesAgo(10) });
    const expectedObservation = await insertObservation();

    expect(await listObservations()).toEqual([expectedObservation]);
  });
});

describe("POST /observations/:id/end", () => {
  it("keeps the first endedAt", async () => {
    const observation = await insertObservation({ startedAt: getMinutesAgo(10) });
    const endedAt = getMinutesAgo(5);
    await endObservation(observation, endedAt);

    const response = await endObservation(observation);

    expect(response).toMatchObject({ status: 200, body: { ...observation, endedAt } });
  });

  it("returns 403 for an observation outside the officer's zones", async () => {
    const observation = await insertObservation({ zoneId: operator.otherZone.id });

    expect((await endObservation(observation)).status).toBe(403);
  });

  it("returns 404 for another operator's observation", async () => {
    const observation = await insertObservation();
    operator = await createTestOperator(server);

    expect((await endObservation(observation)).status).toBe(404);
  });
});
