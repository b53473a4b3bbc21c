import { randomUUID } from "node:crypto";

import { createVoidRequestEndpoint } from "@shared/schemas/chargeReviews";
import { reportClockChangeEndpoint } from "@shared/schemas/charges";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

describe("a void request for a cancelled charge", () => {
  async function requestVoid() {
    const { officer, insertCharge } = await createTestOperator(server);
    const charge = await insertCharge({ status: "cancelled" });
    const input = { params: charge, body: { id: randomUUID(), reason: "Wrong plate" } };
    const sendRequest = () => officer.callEndpoint(createVoidRequestEndpoint, input);
    return { response: await sendRequest(), sendRequest };
  }

  it("is stored closed", async () => {
    const { response } = await requestVoid();

    expect(response).toMatchObject({ status: 201, body: { status: "cancelled" } });
  });

  it("returns 200 for a replay", async () => {
    const { response, sendRequest } = await requestVoid();

    expect(await sendRequest()).toMatchObject({ status: 200, body: response.body });
  });
});

describe("POST /charges/:id/clock-change", () => {
  it("opens one review for repeated reports", async () => {
    const { officer, insertCharge } = await createTestOperator(server);
    const params = await insertCharge();
    await officer.callEndpoint(reportClockChangeEndpoint, { params });

    const { body } = await officer.callEndpoint(reportClockChangeEndpoint, { params });

    expect(body.reviews).toMatchObject([{ reason: "clock_changed", status: "open" }]);
  });

  it("opens no review of a cancelled charge", async () => {
    const { officer, insertCharge } = await createTestOperator(server);
    const params = await insertCharge({ status: "cancelled" });

    const { body } = await officer.callEndpoint(reportClockChangeEndpoint, { params });

    expect(body.reviews).toEqual([]);
  });
});
