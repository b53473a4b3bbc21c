import { isAuthorised } from "@shared/rules/authorisation";
import {
  permitEndpoints,
  versionsEndpoints,
  whitelistEndpoints,
  paymentSessionEndpoints,
} from "@shared/schemas/console/authorisations";
import { ingestPaymentSessionsEndpoint } from "@shared/schemas/ingest";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import { buildPaymentSession, buildPermit, buildZone, TEST_PLATE } from "@test/factories/entities";
import { createTestOperator, type TestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";

import { zones } from "../../db/schema";

const server = setUpTestServer();

let operator: TestOperator;
beforeEach(async () => {
  operator = await createTestOperator(server);
});

describe("coversAllZones", () => {
  async function whitelistInAllZones() {
    const body = { plate: TEST_PLATE, region: "GB", reason: "Ambulance", coversAllZones: true };
    return (await operator.administrator.callEndpoint(whitelistEndpoints.create, { body })).body;
  }

  it("authorises the vehicle in a zone that is added later", async () => {
    await whitelistInAllZones();
    const zone = buildZone({ name: "Quay Garage" });
    await operator.db.insert(zones, zone);
    const officer = await operator.createUser({ zoneIds: [zone.id] });

    const response = await officer.callEndpoint(getVehicleEndpoint, {
      params: { plate: TEST_PLATE },
    });

    expect(isAuthorised(response.body, zone.id, Date.now())).toBe(true);
  });

  it("becomes false once zoneIds is given", async () => {
    const params = { id: (await whitelistInAllZones()).id };
    const body = { zoneIds: [operator.zone.id] };

    const response = await operator.administrator.callEndpoint(whitelistEndpoints.update, {
      params,
      body,
    });

    expect(response.body).toMatchObject({ ...body, coversAllZones: false });
  });

  it("replaces a permit's zoneIds", async () => {
    const { administrator, zone } = operator;
    const { body: permit } = await administrator.callEndpoint(permitEndpoints.create, {
      body: buildPermit({ zoneIds: [zone.id] }),
    });

    const response = await administrator.callEndpoint(permitEndpoints.update, {
      params: { id: permit.id },
      body: { coversAllZones: true },
    });

    expect(response.body).toMatchObject({ coversAllZones: true, zoneIds: [] });
  });

  it("cannot become false without zoneIds", async () => {
    const params = { id: (await whitelistInAllZones()).id };

    const response = await operator.administrator.callEndpoint(whitelistEndpoints.update, {
      params,
      body: { coversAllZones: false },
    });

    expect(response.error?.fields).toEqual({ zoneIds: "Choose at least one zone" });
  });
});

describe("a parking session from a feed", () => {
  async function searchDeliveredSessions(search: string) {
    const session = buildPaymentSession({ zoneId: operator.zone.id });
    const items = ["pay-4471", "pay-9000"].map((externalId) => ({ ...session, externalId }));
    const provider = await operator.createIngestClient();
    await provider.callEndpoint(ingestPaymentSessionsEndpoint, { body: { items } });
    const response = await operator.administrator.callEndpoint(paymentSessionEndpoints.list, {
      query: { search },
    });
    return response.body.items;
  }

  it("is found by its externalId", async () => {
    expect(await searchDeliveredSessions("pay-4471")).toMatchObject([{ externalId: "pay-4471" }]);
  });

  it("lists its versions newest first, with their sources", async () => {
    const { administrator } = operator;
    const [{ id }] = await searchDeliveredSessions("pay-4471");
    await administrator.callEndpoint(paymentSessionEndpoints.update, {
      params: { id },
      body: { plate: "AB12CDE" },
    });

    const response = await administrator.callEndpoint(versionsEndpoints.paymentSessions, {
      params: { id },
    });

    expect(response.body.items).toMatchObject([
      { plate: "AB12CDE", source: { type: "form", name: administrator.name } },
      { plate: TEST_PLATE, source: { type: "feed", name: "Payment provider" } },
    ]);
  });
});
