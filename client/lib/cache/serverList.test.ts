import { listPinsEndpoint } from "@shared/schemas/pins";
import { ZONE_CENTRE } from "@test/factories/entities";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

async function syncNewPin(session, api) {
  await session.pins.dropPin(api.data.zone.id, ZONE_CENTRE);
  await session.outbox.flushOutbox();
}

describe("a synced list", () => {
  it("has its items after a restart without a network", async () => {
    const { api, services } = createFakeApiDevice();
    await syncNewPin(await startTestSession(services), api);
    services.connectivity.setOnline(false);

    const { pins } = await startTestSession(services);

    expect(pins.getState().items).toEqual(api.data.pins);
  });

  it("drops an item that the server no longer lists", async () => {
    const { api, services } = createFakeApiDevice();
    const session = await startTestSession(services);
    await syncNewPin(session, api);
    api.data.pins.length = 0;

    await session.pins.refreshItems();

    expect(session.pins.getState().items).toEqual([]);
  });

  it("keeps a record that was confirmed while an older response was on its way", async () => {
    const { api, services } = createFakeApiDevice();
    const session = await startTestSession(services);
    const requestCount = api.countRequests(listPinsEndpoint);
    let sendResponse;
    api.setFault(listPinsEndpoint, {
      type: "delay",
      until: new Promise((resolve) => (sendResponse = resolve)),
    });
    const refresh = session.pins.refreshItems();
    await waitUntil(() => expect(api.countRequests(listPinsEndpoint)).toBe(requestCount + 1));

    await syncNewPin(session, api);
    sendResponse();
    await refresh;

    expect(session.pins.getState().items).toHaveLength(1);
  });
});
