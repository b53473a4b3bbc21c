import { randomUUID } from "node:crypto";

import { MINUTE_MS } from "@shared/rules/time";
import { getPhotoEndpoint } from "@shared/schemas/chargePhotos";
import { createChargeEndpoint } from "@shared/schemas/charges";
import {
  createObservationEndpoint,
  endObservationEndpoint,
  listObservationsEndpoint,
  recordValvesEndpoint,
} from "@shared/schemas/observations";
import { decideReviewEndpoint } from "@shared/schemas/reviews";
import { buildDecision, openReview } from "@test/factories/decisions";
import { getTimestampFromNow } from "@test/factories/entities";
import { createJpeg } from "@test/factories/images";
import { buildObservation } from "@test/factories/issuing";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { deleteUncitedPhotosJob, storeObservationPhoto } from "./service";
import { photos, violationCodes } from "../../db/schema";
import { findPhoto } from "../photos/service";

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
  return (await operator.supervisor.callEndpoint(createObservationEndpoint, { body: observation }))
    .body;
}

async function postCharge(overrides = {}) {
  return (
    await operator.supervisor.callEndpoint(createChargeEndpoint, {
      body: operator.buildNotice(overrides),
    })
  ).body;
}

async function addPhoto(observation) {
  const upload = { id: randomUUID(), takenAt: observation.startedAt, content: await createJpeg() };
  await storeObservationPhoto(
    { db: operator.db, photoStorage: server.photoStorage },
    observation,
    upload,
  );
  return upload.id;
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

  it("omits an observation after 24 hours", async () => {
    const expectedObservation = await insertObservation({ startedAt: getMinutesAgo(1435) });
    await insertObservation({ plate: "OT11HER", startedAt: getMinutesAgo(1441) });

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

  it("lists only the earlier of two for one plate, zone and code", async () => {
    await insertObservation({ startedAt: getMinutesAgo(5) });
    const { id } = await insertObservation({ startedAt: getMinutesAgo(20) });

    expect(await listObservations()).toMatchObject([{ id }]);
  });

  it("keeps an observation when the plate is charged in another zone", async () => {
    await insertObservation({ startedAt: getMinutesAgo(5) });

    await postCharge({ zoneId: operator.otherZone.id });

    expect(await listObservations()).toHaveLength(1);
  });

  it("keeps a stay when the plate is charged for something else", async () => {
    await insertObservation({ violationCodeId: null, startedAt: getMinutesAgo(5) });

    await postCharge();

    expect(await listObservations()).toHaveLength(1);
  });

  it("omits a stay that a charge cites", async () => {
    const { id } = await insertObservation({ violationCodeId: null, startedAt: getMinutesAgo(5) });

    await postCharge({ observationId: id });

    expect(await listObservations()).toEqual([]);
  });

  it("lists an observation again when its charge is cancelled", async () => {
    await insertObservation({ startedAt: getMinutesAgo(35) });
    const reviewId = await openReview(operator.db, (await postCharge()).id);

    await operator.supervisor.callEndpoint(decideReviewEndpoint, {
      params: { id: reviewId },
      body: buildDecision("cancelled"),
    });

    expect(await listObservations()).toHaveLength(1);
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

    expect(response).toMatchObject({ status: 200, body: { endedAt } });
  });

  it("ends every observation of the vehicle in the zone", async () => {
    await insertObservation({ violationCodeId: null, startedAt: getMinutesAgo(20) });

    await endObservation(await insertObservation({ startedAt: getMinutesAgo(10) }));

    expect(await listObservations()).toEqual([]);
  });

  it("ends an earlier observation that arrives afterwards", async () => {
    await endObservation(await insertObservation({ startedAt: getMinutesAgo(10) }));

    await insertObservation({ startedAt: getMinutesAgo(20) });

    expect(await listObservations()).toEqual([]);
  });

  it("does not end an observation that starts at that time", async () => {
    const movedAt = getMinutesAgo(5);
    const { id } = await insertObservation({ startedAt: movedAt });

    await endObservation(await insertObservation({ startedAt: getMinutesAgo(20) }), movedAt);

    expect(await listObservations()).toMatchObject([{ id }]);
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

describe("POST /observations/:id/valves", () => {
  it("keeps the later positions when earlier ones arrive last", async () => {
    const params = await insertObservation();
    const valves = { front: 3, rear: 10, at: getMinutesAgo(1) };
    await operator.officer.callEndpoint(recordValvesEndpoint, { params, body: valves });

    const { body } = await operator.officer.callEndpoint(recordValvesEndpoint, {
      params,
      body: { front: 1, rear: 1, at: getMinutesAgo(2) },
    });

    expect(body.valves).toEqual(valves);
  });
});

describe("an observation's photo", () => {
  async function runRetention(ageHours: number) {
    await operator.db.update(photos, { receivedAt: getMinutesAgo(ageHours * 60) }, undefined);
    await deleteUncitedPhotosJob.runJob({ ...server, db: operator.db });
  }

  it("is served with a colleague's charge that cites it", async () => {
    const observation = await insertObservation();
    const photoId = await addPhoto(observation);
    const { id } = await operator.insertCharge({ observationId: observation.id });

    const response = await operator.officer.callEndpoint(getPhotoEndpoint, {
      params: { id, photoId },
    });

    expect(response.status).toBe(200);
  });

  it("is deleted with its file after 48 hours", async () => {
    const { id, remoteKey } = await findPhoto(
      operator.db,
      await addPhoto(await insertObservation()),
    );

    await runRetention(49);

    expect(await findPhoto(operator.db, id)).toBeUndefined();
    expect(await server.photoStorage.readPhoto(remoteKey)).toBeNull();
  });

  it("is kept before then", async () => {
    const id = await addPhoto(await insertObservation());

    await runRetention(47);

    expect(await findPhoto(operator.db, id)).toBeDefined();
  });

  it("is kept if a charge cites it", async () => {
    const observation = await insertObservation();
    const id = await addPhoto(observation);
    await operator.insertCharge({ observationId: observation.id });

    await runRetention(49);

    expect(await findPhoto(operator.db, id)).toBeDefined();
  });
});
