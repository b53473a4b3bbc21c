import { AxiosError, type AxiosInstance } from "axios";

import { activityEvents, charges } from "@server/db/schema";
import { createChargeEndpoint } from "@shared/schemas/charges";

import { createTestOperator } from "../factories/testOperator";
import { setUpTestServer } from "../support/setUpTestServer";
import { createRealApiDevice } from "../support/testDevice";
import { startTestSession } from "../support/testRuntime";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();

/** Returns a list that receives the status of each POST /charges, the dropped one included. */
function dropFirstChargeResponse(httpClient: AxiosInstance): number[] {
  const statuses: number[] = [];
  httpClient.interceptors.response.use((response) => {
    const { method, url } = response.config;
    if (method !== createChargeEndpoint.method || url !== createChargeEndpoint.path) {
      return response;
    }
    statuses.push(response.status);
    if (statuses.length === 1) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
    return response;
  });
  return statuses;
}

it("acceptance check 6: an outbox item that is sent twice makes exactly one charge", async () => {
  const operator = await createTestOperator(server);
  const services = createRealApiDevice(server, operator, operator.officer);
  const statuses = dropFirstChargeResponse(services.httpClient);
  const session = await startTestSession(services);
  const notice = operator.buildNotice();
  await session.charges.issueCharge(notice, []);
  await waitUntil(() => expect(session.outbox.getState().items).toMatchObject([{ attempts: 1 }]));

  await session.syncNow();

  await waitUntil(() => expect(session.outbox.getState().items).toEqual([]));
  expect(statuses).toEqual([201, 200]);
  expect(await operator.db.select({ id: charges.id }, charges)).toEqual([{ id: notice.id }]);
  expect(await operator.db.select({ refId: activityEvents.refId }, activityEvents)).toEqual([
    { refId: notice.id },
  ]);
});
