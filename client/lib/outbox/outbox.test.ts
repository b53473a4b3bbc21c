import { range } from "es-toolkit";

import { REQUEST_TIMEOUT_MS } from "@/lib/api/apiClient";
import { MINUTE_MS, SECOND_MS } from "@shared/rules/time";
import { uploadPhotoEndpoint } from "@shared/schemas/chargePhotos";
import { createPrintEndpoint } from "@shared/schemas/chargePrints";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { createPinEndpoint } from "@shared/schemas/pins";
import { buildCharge, ZONE_CENTRE } from "@test/factories/entities";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { addFlag, resolveAsOtherUser } from "@test/factories/queue";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";
import { waitUntil } from "@test/support/waitUntil";

import { UNDO_INTERVAL_MS } from "./enqueueWithUndo";
import { MAX_CONCURRENT_UPLOAD_COUNT } from "./outbox";
import { listPendingEntries, selectPendingItemCount } from "./pendingEntries";
import { getRetryDelayMs } from "./retrySchedule";

const NO_RESPONSE = { type: "delay", until: new Promise(() => {}) };
const REFUSAL = { type: "errorResponse", status: 403, code: "forbidden" };

async function startPhone({ isOnline = true } = {}) {
  const { api, services } = createFakeApiDevice();
  const session = await startTestSession(services);
  services.connectivity.setOnline(isOnline);
  const listItems = () => session.outbox.getState().items;
  return { api, services, session, outbox: session.outbox, listItems };
}

describe("storage", () => {
  it("counts a charge with its photos and prints as one pending item", async () => {
    const { session, outbox } = await startPhone({ isOnline: false });

    const notice = await issueTestCharge(session, { photoCount: 3 });
    await session.charges.recordPrint(notice.id);

    expect(selectPendingItemCount(outbox.getState())).toBe(1);
  });

  it("restores a charge and its photo after a restart", async () => {
    const { services, session } = await startPhone({ isOnline: false });
    const notice = await issueTestCharge(session);

    const { outbox } = await startTestSession(services);

    expect(outbox.getState().items).toMatchObject([
      { payload: notice },
      { id: notice.photoIds[0] },
    ]);
  });

  it("keeps and reports an unreadable item, and sends the others", async () => {
    const { api, services, session } = await startPhone({ isOnline: false });
    await session.storage.writeEntries([["outbox:truncated", '{"version":1,"val']]);
    await issueTestCharge(session);
    services.connectivity.isOnline = true;

    const { outbox, storage } = await startTestSession(services);

    expect(outbox.getState()).toMatchObject({ items: [], unreadableItemCount: 1 });
    expect(await storage.listKeys()).toContain("outbox:truncated");
    expect(api.data.charges).toHaveLength(1);
  });

  it("sends a stored payload as it was queued, whatever its schema would make of it", async () => {
    const { api, services, session } = await startPhone({ isOnline: false });
    const { id } = await issueTestCharge(session);
    const envelope = JSON.parse((await session.storage.readValues([`outbox:${id}`]))[0]);
    Object.assign(envelope.value.payload, { make: "Ford ", removedField: true });
    await session.outbox.flushOutbox();
    await session.storage.writeEntries([[`outbox:${id}`, JSON.stringify(envelope)]]);
    services.connectivity.isOnline = true;

    await startTestSession(services);

    expect(api.requests).toContainEqual({
      endpoint: createChargeEndpoint,
      body: envelope.value.payload,
    });
  });

  it("rejects a write that cannot be stored, and does not queue it", async () => {
    const { services, session, listItems } = await startPhone();
    services.storage.capacityBytes = 0;

    await expect(issueTestCharge(session)).rejects.toThrow("SQLITE_FULL");

    expect(listItems()).toEqual([]);
  });

  it("removes the part of a failed write that was stored, as on iOS", async () => {
    const { services, session } = await startPhone({ isOnline: false });
    const { writeEntries } = services.storage;
    services.storage.writeEntries = async (entries) => {
      await writeEntries(entries.slice(0, 1));
      throw new Error("Failed to write value");
    };
    await Promise.allSettled([issueTestCharge(session)]);
    services.storage.writeEntries = writeEntries;

    const { outbox } = await startTestSession(services);

    expect(outbox.getState().items).toEqual([]);
  });
});

describe("a failed attempt", () => {
  it.each([
    ["no connection", { type: "unreachable" }],
    ["a lost response", { type: "lostResponse" }],
    ["a captive portal's page", { type: "captivePortal" }],
    ["408", { type: "errorResponse", status: 408, code: "timeout" }],
    ["429", { type: "errorResponse", status: 429, code: "rate_limited" }],
    ["503", { type: "errorResponse", status: 503, code: "unavailable" }],
  ])("is retried 5 seconds after %s", async (_description, fault) => {
    const { api, services, session, outbox, listItems } = await startPhone();
    api.setFault(createChargeEndpoint, fault);
    await issueTestCharge(session);
    await outbox.sendDueItems();
    api.clearFaults();

    services.deviceClock.advanceTime(5 * SECOND_MS);

    await waitUntil(() => expect(listItems()).toEqual([]));
    expect(api.countRequests(createChargeEndpoint)).toBe(2);
  });

  it("is not repeated during its backoff", async () => {
    const { api, session, outbox } = await startPhone();
    api.setFault(createChargeEndpoint, { type: "unreachable" });
    await issueTestCharge(session);
    await outbox.sendDueItems();

    await outbox.sendDueItems();

    expect(api.countRequests(createChargeEndpoint)).toBe(1);
  });

  it("backs off for 5 s, 30 s, 2 min and then 10 min each time", () => {
    expect(range(1, 6).map(getRetryDelayMs)).toEqual([
      5 * SECOND_MS,
      30 * SECOND_MS,
      2 * MINUTE_MS,
      10 * MINUTE_MS,
      10 * MINUTE_MS,
    ]);
  });

  it("is recorded when no response arrives within 15 seconds", async () => {
    const { api, services, session, listItems } = await startPhone();
    api.setFault(createChargeEndpoint, NO_RESPONSE);
    await issueTestCharge(session);
    await waitUntil(() => expect(api.countRequests(createChargeEndpoint)).toBe(1));

    services.deviceClock.advanceTime(REQUEST_TIMEOUT_MS);

    await waitUntil(() =>
      expect(listItems()[0].lastError).toBe("The request timed out after 15000 ms"),
    );
  });

  it("is recorded when the response has another record's id", async () => {
    const { api, session, outbox, listItems } = await startPhone();
    api.setHandler(createChargeEndpoint, () => buildCharge());

    const notice = await issueTestCharge(session);
    await outbox.sendDueItems();

    expect(listItems()[0]).toMatchObject({ id: notice.id, attempts: 1 });
  });

  it.each([
    ["a change of network", ({ services }) => services.connectivity.emitChange()],
    ["foregrounding", ({ services }) => services.appLifecycle.enterForeground()],
    ["Sync now", (session) => session.syncNow()],
  ])("is retried at once on %s, despite a 10-minute backoff", async (_description, trigger) => {
    const { api, session, outbox, listItems } = await startPhone();
    api.setFault(createChargeEndpoint, { type: "unreachable" });
    await issueTestCharge(session);
    while (listItems()[0].attempts < 4) await outbox.flushOutbox();
    api.clearFaults();

    await trigger(session);

    await waitUntil(() => expect(listItems()).toEqual([]));
  });
});

describe("40 charges on a connection that never responds", () => {
  async function startStalledPhone() {
    const phone = await startPhone();
    phone.api.setFault(createChargeEndpoint, NO_RESPONSE);
    await Promise.all(range(40).map(() => issueTestCharge(phone.session)));
    await waitUntil(() => expect(phone.api.countRequests(createChargeEndpoint)).toBe(1));
    return phone;
  }

  it("all sync within one request timeout of a reconnection", async () => {
    const { api, services, listItems } = await startStalledPhone();
    services.connectivity.setOnline(false);
    api.clearFaults();

    services.connectivity.setOnline(true);
    services.deviceClock.advanceTime(REQUEST_TIMEOUT_MS);

    await waitUntil(() => expect(listItems()).toEqual([]));
  });

  it("do not keep syncNow pending for a timeout each", async () => {
    const { services, session } = await startStalledPhone();
    const sync = session.syncNow();

    services.deviceClock.advanceTime(MINUTE_MS);

    await expect(sync).resolves.toBeUndefined();
  });
});

it("removes a resolution that the server answers with already_resolved", async () => {
  const { api, services, session, outbox, listItems } = await startPhone();
  const flag = addFlag(api);
  await session.queue.resolveItem(flag, "gone");
  resolveAsOtherUser(api, flag);

  services.deviceClock.advanceTime(UNDO_INTERVAL_MS);
  await outbox.sendDueItems();

  expect(listItems()).toEqual([]);
});

it("offers to discard a photo whose file is missing", async () => {
  const { services, session, outbox } = await startPhone({ isOnline: false });
  await issueTestCharge(session);
  services.photoFiles.files.clear();
  services.connectivity.isOnline = true;

  await outbox.flushOutbox();

  expect(listPendingEntries(outbox.getState())).toMatchObject([
    { refusalReason: "A photo's file is missing.", isDiscardable: true },
  ]);
});

describe("a refused item", () => {
  async function startPhoneWithRefusedCharge() {
    const phone = await startPhone();
    phone.api.setFault(createChargeEndpoint, REFUSAL);
    await issueTestCharge(phone.session);
    await phone.outbox.sendDueItems();
    phone.api.clearFaults();
    return phone;
  }

  it("keeps its lastError, and is not sent by a flush", async () => {
    const { outbox, listItems } = await startPhoneWithRefusedCharge();

    await outbox.flushOutbox();

    expect(listItems()[0]).toMatchObject({
      attempts: 1,
      lastError: "403 forbidden: Injected fault",
    });
  });

  it("does not block an independent item", async () => {
    const { api, session, outbox } = await startPhoneWithRefusedCharge();

    await session.pins.dropPin(api.data.zone.id, ZONE_CENTRE);
    await outbox.sendDueItems();

    expect(api.data.pins).toHaveLength(1);
  });

  it("blocks its own photos", async () => {
    const { api } = await startPhoneWithRefusedCharge();

    expect(api.countRequests(uploadPhotoEndpoint)).toBe(0);
  });

  it("blocks its own prints", async () => {
    const { api, session, outbox, listItems } = await startPhoneWithRefusedCharge();

    await session.charges.recordPrint(listItems()[0].id);
    await outbox.flushOutbox();

    expect(api.countRequests(createPrintEndpoint)).toBe(0);
  });

  it("syncs when the user retries it", async () => {
    const { outbox, listItems } = await startPhoneWithRefusedCharge();

    await outbox.retryRefusedItems();

    expect(listItems()).toEqual([]);
  });
});

describe("sending order", () => {
  it("is oldest first, with every record before any photo", async () => {
    const { api, services, session, outbox } = await startPhone({ isOnline: false });
    const first = await issueTestCharge(session);
    const second = await issueTestCharge(session);
    services.connectivity.isOnline = true;

    await outbox.flushOutbox();

    const sentIds = api.requests.filter(({ body }) => body).map(({ body }) => body.id);
    expect(sentIds).toEqual([first.id, second.id, ...first.photoIds, ...second.photoIds]);
  });

  it("lets a record pass stalled uploads, of which at most two run at once", async () => {
    const { api, session } = await startPhone();
    api.setFault(uploadPhotoEndpoint, NO_RESPONSE);
    await issueTestCharge(session, { photoCount: 5 });
    await waitUntil(() =>
      expect(api.countRequests(uploadPhotoEndpoint)).toBe(MAX_CONCURRENT_UPLOAD_COUNT),
    );

    await session.pins.dropPin(api.data.zone.id, ZONE_CENTRE);

    await waitUntil(() => expect(api.countRequests(createPinEndpoint)).toBe(1));
    expect(api.countRequests(uploadPhotoEndpoint)).toBe(MAX_CONCURRENT_UPLOAD_COUNT);
  });
});
