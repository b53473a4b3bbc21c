import { REQUEST_TIMEOUT_MS } from "@/lib/api/apiClient";
import { SECOND_MS } from "@shared/rules/time";
import { getVehicleEndpoint } from "@shared/schemas/vehicles";
import { buildPaymentSession, TEST_PLATE } from "@test/factories/entities";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

import { refetchVehicleSources } from "./vehicleSources";

async function setUpRecheck() {
  const { api, services } = createFakeApiDevice();
  const session = await startTestSession(services);
  const zoneId = api.data.zone.id;
  api.data.paymentSessions.push(buildPaymentSession({ zoneId }));
  const recheckPlate = () => refetchVehicleSources(session, { plate: TEST_PLATE, zoneId });
  return { api, services, recheckPlate };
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
