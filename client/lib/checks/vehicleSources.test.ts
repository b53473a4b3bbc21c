import { REQUEST_TIMEOUT_MS } from "@/lib/api/apiClient";
import { SECOND_MS } from "@shared/rules/time";
import { userEndpoints } from "@shared/schemas/console/users";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import { buildPaymentSession, TEST_PLATE } from "@test/factories/entities";
import { createTestOperator } from "@test/factories/testOperator";
import { checkPlate } from "@test/support/connectedPhone";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createFakeApiDevice, createRealApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

import { refetchVehicleSources } from "./vehicleSources";

async function setUpRecheck() {
  const { api, services } = createFakeApiDevice();
  const session = await startTestSession(services);
  const zoneId = api.data.zone.id;
  api.data.paymentSessions.push(buildPaymentSession({ zoneId }));
  const query = { plate: TEST_PLATE, zoneId };
  const recheckPlate = () => refetchVehicleSources(session, query);
  return { api, services, session, query, recheckPlate };
}

describe("refetchVehicleSources", () => {
  it("finds a payment that was made after the last sync", async () => {
    const { api, recheckPlate } = await setUpRecheck();

    expect((await recheckPlate()).live.records.paymentSessions).toEqual(api.data.paymentSessions);
  });

  it("falls back to the cache after 2 seconds", async () => {
    const { api, services, recheckPlate } = await setUpRecheck();
    const startMs = services.deviceClock.getMonotonicMs();
    api.setFault(getVehicleEndpoint, { type: "delay", until: new Promise(() => {}) });

    const sources = recheckPlate();
    services.deviceClock.advanceTime(2 * SECOND_MS);

    expect(await sources).toMatchObject({ cached: expect.anything(), hasLiveCheckFailed: true });
    expect(services.deviceClock.getMonotonicMs() - startMs).toBeLessThan(REQUEST_TIMEOUT_MS);
  });

  it("keeps the previous live result when the request fails", async () => {
    const { services, recheckPlate } = await setUpRecheck();
    const { live } = await recheckPlate();
    services.connectivity.setOnline(false);

    expect(await recheckPlate()).toMatchObject({ live, hasLiveCheckFailed: true });
  });
});

describe("the records of a live check", () => {
  it("authorise the plate offline, after a restart", async () => {
    const { services, query, recheckPlate } = await setUpRecheck();
    await recheckPlate();
    services.connectivity.setOnline(false);

    const session = await startTestSession(services);

    expect((await checkPlate(session, query)).verdict).toBe("authorised");
  });

  it("authorise the plate when storage is full", async () => {
    const { services, session, query, recheckPlate } = await setUpRecheck();
    services.storage.capacityBytes = services.storage.getUsedBytes();
    vi.spyOn(console, "warn").mockReturnValue();

    await recheckPlate();

    expect((await checkPlate(session, query)).verdict).toBe("authorised");
  });

  it("remove a cached payment that the server no longer lists", async () => {
    const { api, session, query, recheckPlate } = await setUpRecheck();
    await session.syncNow();
    api.data.paymentSessions = [];

    await recheckPlate();

    expect((await checkPlate(session, query)).verdict).toBe("not_authorised");
  });
});

describe("a live check in a zone that was just unassigned", () => {
  const server = setUpTestServer();

  async function unassignZone() {
    const operator = await createTestOperator(server);
    const { administrator, officer, zone } = operator;
    const session = await startTestSession(createRealApiDevice(server, operator, officer));
    await administrator.callEndpoint(userEndpoints.update, {
      params: officer,
      body: { zoneIds: [] },
    });
    return { session, query: { plate: TEST_PLATE, zoneId: zone.id } };
  }

  it("reports the zone as unassigned, when it searches all zones as Lookup does", async () => {
    const { session, query } = await unassignZone();

    const sources = await refetchVehicleSources(session, { ...query, zoneId: null });

    expect(await checkPlate(session, query, sources)).toMatchObject({
      verdict: "unknown",
      isZoneUnassigned: true,
    });
  });

  it("starts a sync that removes the zone", async () => {
    const { session, query } = await unassignZone();

    await refetchVehicleSources(session, query);

    await waitUntil(() => expect(session.referenceCache.getState().zones).toEqual([]));
  });
});
