import { UnreadableResponseError } from "@/lib/api/errors";
import { getRetryDelayMs } from "@/lib/outbox/retrySchedule";
import { SECOND_MS } from "@shared/rules/time";
import { listPermitsEndpoint, listZonesEndpoint } from "@shared/schemas/cachedLists";
import { listFlagsEndpoint } from "@shared/schemas/queue";
import { getChangedListsEndpoint } from "@shared/schemas/sync";
import { buildPermit } from "@test/factories/entities";
import { addFlag, attachFakePushChannel } from "@test/factories/queue";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

import { POLL_INTERVAL_MS } from "./syncTriggers";

const SERVER_ERROR = { type: "errorResponse", status: 500, code: "internal_error" };

function waitForSyncEnd({ listSync }) {
  return waitUntil(() => expect(listSync.getState().isSyncing).toBe(false));
}

describe("a failed pull", () => {
  async function signInWithoutPermits() {
    const { api, services } = createFakeApiDevice();
    attachFakePushChannel(services);
    api.setFault(listPermitsEndpoint, SERVER_ERROR);
    const session = await startTestSession(services);
    await waitForSyncEnd(session);
    api.requests.length = 0;

    function advanceTime(durationMs: number) {
      services.deviceClock.advanceTime(durationMs);
      return waitForSyncEnd(session);
    }
    return { ...session, api, advanceTime };
  }

  it("is reported, and leaves the lists incomplete", async () => {
    const { listSync, referenceCache } = await signInWithoutPermits();

    expect(listSync.getState().syncError).toMatchObject({ status: 500 });
    expect(referenceCache.getState().lastSyncedAt).toBeNull();
  });

  it("is retried after 5 seconds, without the lists that succeeded", async () => {
    const { api, listSync, referenceCache, advanceTime } = await signInWithoutPermits();
    api.clearFaults();

    await advanceTime(5 * SECOND_MS);

    expect(listSync.getState().syncError).toBeNull();
    expect(referenceCache.getState().lastSyncedAt).not.toBeNull();
    expect(api.countRequests(listZonesEndpoint)).toBe(0);
  });

  it("waits longer after a second failure", async () => {
    const { api, advanceTime } = await signInWithoutPermits();
    await advanceTime(getRetryDelayMs(1));

    await advanceTime(getRetryDelayMs(1));
    expect(api.countRequests(listPermitsEndpoint)).toBe(1);

    await advanceTime(getRetryDelayMs(2));
    expect(api.countRequests(listPermitsEndpoint)).toBe(2);
  });

  it("is repeated after a restart, although the server reports no further change", async () => {
    const { api, services } = createFakeApiDevice();
    const session = await startTestSession(services);
    const flag = addFlag(api);
    api.setFault(listFlagsEndpoint, SERVER_ERROR);
    await session.syncNow();
    api.clearFaults();

    const { queue } = await startTestSession(services);

    expect(queue.getState().openItems).toEqual([flag]);
  });
});

it("pulls every list after an update of the app", async () => {
  const { api, services } = createFakeApiDevice();
  await startTestSession(services);
  api.requests.length = 0;
  services.appLifecycle.appVersion = "9.0.0";

  await startTestSession(services);

  expect(api.countRequests(listZonesEndpoint)).toBe(1);
});

it("distinguishes a response that it cannot read from an outage", async () => {
  const { api, services } = createFakeApiDevice();
  api.setHandler(getChangedListsEndpoint, () => ({ format: 2 }));
  vi.spyOn(console, "warn").mockReturnValue();

  const { listSync } = await startTestSession(services);

  expect(listSync.getState().syncError).toBeInstanceOf(UnreadableResponseError);
});

it("pulls the list of a pushed record that it cannot read", async () => {
  const { api, services } = createFakeApiDevice();
  const channel = attachFakePushChannel(services);
  const { referenceCache } = await startTestSession(services);
  const permit = buildPermit();
  api.data.permits.push(permit);
  vi.spyOn(console, "warn").mockReturnValue();

  await channel.emitChange({
    type: "records",
    list: "permits",
    items: [{ id: permit.id }],
    deletedIds: [],
  });

  expect(await referenceCache.listRecords("permits")).toEqual([permit]);
});

describe("polling", () => {
  async function addFlagAndWaitForPoll(api, session) {
    addFlag(api);
    session.services.deviceClock.advanceTime(POLL_INTERVAL_MS);
    await waitForSyncEnd(session);
    return session.queue.getState().openItems;
  }

  it("brings a change to a phone without a socket", async () => {
    const { api, services } = createFakeApiDevice();

    expect(await addFlagAndWaitForPoll(api, await startTestSession(services))).toHaveLength(1);
  });

  it("does not run while the socket is connected", async () => {
    const { api, services } = createFakeApiDevice();
    attachFakePushChannel(services);

    expect(await addFlagAndWaitForPoll(api, await startTestSession(services))).toEqual([]);
  });

  it("does not run in the background", async () => {
    const { api, services } = createFakeApiDevice();
    const session = await startTestSession(services);
    await services.appLifecycle.enterBackground();

    expect(await addFlagAndWaitForPoll(api, session)).toEqual([]);
  });
});
