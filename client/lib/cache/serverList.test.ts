import { createPinEndpoint } from "@shared/schemas/pins";
import { listFlagsEndpoint } from "@shared/schemas/queue";
import { ZONE_CENTRE } from "@test/factories/entities";
import { addFlag } from "@test/factories/queue";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

async function syncNewPin(session, api) {
  await session.pins.dropPin(api.data.zone.id, ZONE_CENTRE);
  await session.outbox.flushOutbox();
}

describe("a server list", () => {
  it("has its items after a restart without a network", async () => {
    const { api, services } = createFakeApiDevice();
    await syncNewPin(await startTestSession(services), api);
    services.connectivity.setOnline(false);

    const { pins } = await startTestSession(services);

    expect(pins.getState().items).toEqual(api.data.pins);
  });

  it("has a confirmed record in storage before its outbox item is removed", async () => {
    const { api, services } = createFakeApiDevice();
    const session = await startTestSession(services);
    let keysAtRemoval;
    vi.spyOn(services.storage, "removeKeys").mockImplementationOnce(async () => {
      keysAtRemoval = [...services.storage.values.keys()];
    });

    await syncNewPin(session, api);

    expect(keysAtRemoval).toContainEqual(expect.stringContaining(":list:pins:"));
  });

  it("leaves an item in the outbox when its confirmation cannot be stored", async () => {
    const { api, services } = createFakeApiDevice();
    api.setFault(createPinEndpoint, { type: "unreachable" });
    const session = await startTestSession(services);
    await syncNewPin(session, api);
    api.clearFaults();
    services.storage.remainingWriteCount = 0;
    vi.spyOn(console, "warn").mockReturnValue();

    await session.outbox.flushOutbox();

    expect(session.outbox.getState().items).toHaveLength(1);
  });

  it("is downloaded again when a stored item no longer matches its schema", async () => {
    const { api, services } = createFakeApiDevice();
    const flag = addFlag(api);
    await startTestSession(services);
    for (const [key, text] of services.storage.values) {
      if (key.includes(":list:flags:")) {
        services.storage.values.set(key, text.replace('"plate"', '"oldPlate"'));
      }
    }

    const { queue } = await startTestSession(services);

    expect(queue.getState().openItems).toEqual([flag]);
  });

  it("drops an item that the server no longer lists", async () => {
    const { api, services } = createFakeApiDevice();
    addFlag(api);
    const { queue } = await startTestSession(services);
    api.data.flags = [];

    await queue.refreshItems();

    expect(queue.getState().openItems).toEqual([]);
  });
});

describe("a response that was already on its way", () => {
  async function startSlowRefresh() {
    const { api, services } = createFakeApiDevice();
    const flag = addFlag(api);
    const { queue } = await startTestSession(services);
    const requestCount = api.countRequests(listFlagsEndpoint);
    let sendResponse;
    api.setFault(listFlagsEndpoint, {
      type: "delay",
      until: new Promise((resolve) => (sendResponse = resolve)),
    });
    const refresh = queue.refreshItems();
    await waitUntil(() => expect(api.countRequests(listFlagsEndpoint)).toBe(requestCount + 1));

    async function finishRefresh() {
      sendResponse();
      await refresh;
    }
    return { api, flag, queue, finishRefresh };
  }

  it("does not remove a newer record", async () => {
    const { api, queue, finishRefresh } = await startSlowRefresh();
    const newFlag = addFlag(api);
    queue.storeItems([newFlag]);

    await finishRefresh();

    expect(queue.getState().openItems).toContainEqual(newFlag);
  });

  it("never shows the older copy of a changed record", async () => {
    const { flag, queue, finishRefresh } = await startSlowRefresh();
    queue.storeItems([{ ...flag, status: "resolved" }]);
    const shownFlags = [];
    queue.subscribe(({ openItems }) => shownFlags.push(...openItems));

    await finishRefresh();

    expect(shownFlags).toEqual([]);
  });

  it("does not restore a deleted record", async () => {
    const { flag, queue, finishRefresh } = await startSlowRefresh();
    queue.storeItems([], [flag.id]);

    await finishRefresh();

    expect(queue.getState().openItems).toEqual([]);
  });
});
