import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { getLocalDay, MINUTE_MS } from "@shared/rules/time";
import { addNoteEndpoint } from "@shared/schemas/chargeNotes";
import { createPrintEndpoint } from "@shared/schemas/chargePrints";
import { recordServiceEndpoint } from "@shared/schemas/chargeService";
import { exportChargesEndpoint } from "@shared/schemas/reports";
import { getTimestampFromNow } from "@test/factories/entities";
import { createJpeg } from "@test/factories/images";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { activityEvents } from "../../../db/schema";
import { storeChargePhoto } from "../chargePhotos";
import { getCharge } from "../queries";

const server = setUpTestServer();

function buildPrintRequest({ id }: { id: string }) {
  return { params: { id }, body: { id: randomUUID(), printedAt: getTimestampFromNow(0) } };
}

describe("POST /charges/:id/prints", () => {
  it("increments printCount for each print", async () => {
    const { officer, insertCharge, db } = await createTestOperator(server);
    const charge = await insertCharge();

    await officer.callEndpoint(createPrintEndpoint, buildPrintRequest(charge));
    await officer.callEndpoint(createPrintEndpoint, buildPrintRequest(charge));

    expect((await getCharge(db, charge.id)).printCount).toBe(2);
  });

  it("records one activity event for concurrent replays", async () => {
    const { officer, insertCharge, db } = await createTestOperator(server);
    const request = buildPrintRequest(await insertCharge());

    const responses = await Promise.all(
      range(3).map(() => officer.callEndpoint(createPrintEndpoint, request)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    expect(await db.select({ refId: activityEvents.refId }, activityEvents)).toEqual([
      { refId: request.body.id },
    ]);
  });

  it("attributes a reprint to the user who printed it", async () => {
    const { supervisor, insertCharge, db } = await createTestOperator(server);

    await supervisor.callEndpoint(createPrintEndpoint, buildPrintRequest(await insertCharge()));

    expect(await db.select({ agentId: activityEvents.agentId }, activityEvents)).toEqual([
      { agentId: supervisor.id },
    ]);
  });

  it("returns 404 for another operator's charge", async () => {
    const { officer } = await createTestOperator(server);
    const charge = await (await createTestOperator(server)).insertCharge();

    const response = await officer.callEndpoint(createPrintEndpoint, buildPrintRequest(charge));

    expect(response.status).toBe(404);
  });
});

describe("POST /charges/:id/service", () => {
  async function createServedCharge(...records) {
    const operator = await createTestOperator(server);
    const params = await operator.insertCharge();
    const statuses = [];
    for (const body of records) {
      statuses.push(
        (await operator.officer.callEndpoint(recordServiceEndpoint, { params, body })).status,
      );
    }
    return { operator, statuses, charge: await getCharge(operator.db, params.id) };
  }

  const buildService = (method: string, offsetMs = 0) => ({
    id: randomUUID(),
    method,
    at: getTimestampFromNow(offsetMs),
  });

  it("returns 200 for a replay", async () => {
    const service = buildService("handed");

    expect((await createServedCharge(service, service)).statuses).toEqual([201, 200]);
  });

  it("applies the latest record, whatever the order of arrival", async () => {
    const { charge } = await createServedCharge(
      buildService("drove_away"),
      buildService("handed", -MINUTE_MS),
    );

    expect(charge.service.method).toBe("drove_away");
  });

  it("lets the record's photo be uploaded", async () => {
    const id = randomUUID();
    const { operator, charge } = await createServedCharge({
      ...buildService("windscreen"),
      photoIds: [id],
    });

    await storeChargePhoto({ ...server, db: operator.db }, charge, {
      id,
      takenAt: charge.issuedAt,
      content: await createJpeg(),
    });

    expect(await getCharge(operator.db, charge.id)).toMatchObject({
      photos: [],
      servicePhotos: [{ id }],
    });
  });

  it("is in the CSV", async () => {
    const { operator, charge } = await createServedCharge(buildService("drove_away"));
    const day = getLocalDay(charge.issuedAt, operator.timeZone);

    const { body } = await operator.supervisor.callEndpoint(exportChargesEndpoint, {
      query: { from: day, to: day },
    });

    expect(body).toContain(",drove_away,");
  });
});

describe("POST /charges/:id/notes", () => {
  it("appends a note under its author's name", async () => {
    const { db, insertCharge, supervisor } = await createTestOperator(server);
    const params = await insertCharge();

    await supervisor.callEndpoint(addNoteEndpoint, {
      params,
      body: { id: randomUUID(), text: "Driver called", at: params.issuedAt },
    });

    expect((await getCharge(db, params.id)).addedNotes).toMatchObject([
      { text: "Driver called", userName: supervisor.name },
    ]);
  });
});
