import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";

import { createPrintEndpoint } from "@shared/schemas/chargePrints";
import { getTimestampFromNow } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { activityEvents } from "../../../db/schema";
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
