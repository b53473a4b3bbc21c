import { createPinEndpoint } from "@shared/schemas/pins";
import { ZONE_CENTRE } from "@test/factories/entities";
import { addFlag } from "@test/factories/queue";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

import { OFFLINE_PROBE_INTERVAL_MS } from "./connectivity";

describe("an outage that the system does not report", () => {
  async function startOutage() {
    const { api, services } = createFakeApiDevice();
    const session = await startTestSession(services);
    services.connectivity.isOnline = false;
    await session.queue.refreshItems();
    await waitUntil(() => expect(session.connectivity.getState().isOnline).toBe(false));
    return { ...session, api, services };
  }

  it("ends with any response", async () => {
    const { services, connectivity, queue } = await startOutage();
    services.connectivity.isOnline = true;

    await queue.refreshItems();

    expect(connectivity.getState().isOnline).toBe(true);
  });

  it("is followed by a sync after the next probe", async () => {
    const { api, services, queue } = await startOutage();
    const flag = addFlag(api);
    services.connectivity.isOnline = true;

    services.deviceClock.advanceTime(OFFLINE_PROBE_INTERVAL_MS);

    await waitUntil(() => expect(queue.getState().openItems).toEqual([flag]));
  });
});

it("stays online when one request fails and the server answers the probe", async () => {
  const { api, services } = createFakeApiDevice();
  const { connectivity, outbox, pins } = await startTestSession(services);
  const handleChange = vi.fn();
  connectivity.subscribe(handleChange);
  api.setFault(createPinEndpoint, { type: "unreachable" });

  await pins.dropPin(api.data.zone.id, ZONE_CENTRE);
  await outbox.flushOutbox();

  expect(handleChange).not.toHaveBeenCalled();
});

it("is offline behind a captive portal", async () => {
  const { services } = createFakeApiDevice();
  services.httpClient.defaults.adapter = async () => ({ status: 200, headers: {}, data: "Wi-Fi" });

  const { connectivity } = await startTestSession(services);

  await waitUntil(() => expect(connectivity.getState().isOnline).toBe(false));
});
