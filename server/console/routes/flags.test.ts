import { flagEndpoints } from "@shared/schemas/console/flags";
import { listFlagsEndpoint } from "@shared/schemas/queue";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

const server = setUpTestServer();

async function createOperatorWithFlag() {
  const operator = await createTestOperator(server);
  const body = { plate: "YE19KPD", zoneId: operator.zone.id, reason: "Blocking the loading bay" };
  const flag = (await operator.administrator.callEndpoint(flagEndpoints.create, { body })).body;
  return { ...operator, flag, params: { id: flag.id } };
}

describe("flags", () => {
  it("appear in the queue of the zone's officer", async () => {
    const { officer, flag } = await createOperatorWithFlag();

    expect((await officer.callEndpoint(listFlagsEndpoint)).body.items).toEqual([flag]);
  });

  it("leave the queue when they are withdrawn", async () => {
    const { administrator, officer, params } = await createOperatorWithFlag();

    await administrator.callEndpoint(flagEndpoints.archive, { params });

    expect((await officer.callEndpoint(listFlagsEndpoint)).body.items).toEqual([]);
  });

  it("cannot be changed once resolved", async () => {
    const { administrator, params } = await createOperatorWithFlag();
    await administrator.callEndpoint(flagEndpoints.archive, { params });

    const response = await administrator.callEndpoint(flagEndpoints.update, {
      params,
      body: { reason: "Overstay" },
    });

    expect(response).toMatchObject({ status: 409, error: { code: "already_resolved" } });
  });

  it("cannot be moved to another plate", async () => {
    const { administrator, params } = await createOperatorWithFlag();

    const response = await administrator.callEndpoint(flagEndpoints.update, {
      params,
      body: { plate: "AB12CDE" },
    });

    expect(response.error.fields).toEqual({ plate: expect.any(String) });
  });
});
