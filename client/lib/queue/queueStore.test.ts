import { randomUUID } from "node:crypto";

import { UNDO_INTERVAL_MS } from "@/lib/outbox/enqueueWithUndo";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { listFlagsEndpoint, resolveFlagEndpoint } from "@shared/schemas/queue";
import { buildChargeNotice } from "@test/factories/entities";
import { addFlag, resolveAsOtherUser } from "@test/factories/queue";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

const REFUSAL = { type: "errorResponse", status: 403, code: "forbidden" };

async function startSessionWithItem() {
  const { api, services } = createFakeApiDevice();
  const item = addFlag(api);
  const session = await startTestSession(services);

  async function endUndoInterval() {
    services.deviceClock.advanceTime(UNDO_INTERVAL_MS);
    await session.outbox.flushOutbox();
  }
  return { ...session, api, services, item, endUndoInterval };
}

describe("resolveItem", () => {
  it("removes the item from the open items at once", async () => {
    const { queue, item } = await startSessionWithItem();

    await queue.resolveItem(item, "gone");

    expect(queue.getState().openItems).toEqual([]);
  });

  it("sends nothing during the undo interval", async () => {
    const { api, queue, outbox, item } = await startSessionWithItem();
    await queue.resolveItem(item, "gone");

    await outbox.flushOutbox();

    expect(api.countRequests(resolveFlagEndpoint)).toBe(0);
  });

  it("sends the resolution after the undo interval", async () => {
    const { api, queue, item, endUndoInterval } = await startSessionWithItem();
    await queue.resolveItem(item, "authorised");

    await endUndoInterval();

    expect(api.data.flags).toMatchObject([{ outcome: "authorised" }]);
  });

  it("sends the resolution after a restart during the undo interval", async () => {
    const { api, services, queue, item } = await startSessionWithItem();
    await queue.resolveItem(item, "gone");

    await startTestSession(services);

    expect(api.data.flags).toMatchObject([{ outcome: "gone" }]);
  });

  it("keeps an unsent resolution's item out of a refreshed queue", async () => {
    const { api, queue, item, endUndoInterval } = await startSessionWithItem();
    api.setFault(resolveFlagEndpoint, { type: "unreachable" });
    await queue.resolveItem(item, "gone");
    await endUndoInterval();

    await queue.refreshItems();

    expect(queue.getState().openItems).toEqual([]);
  });

  it("reopens the item when the server refuses the resolution", async () => {
    const { api, queue, item, endUndoInterval } = await startSessionWithItem();
    api.setFault(resolveFlagEndpoint, REFUSAL);
    await queue.resolveItem(item, "gone");

    await endUndoInterval();

    expect(queue.getState().openItems).toEqual([item]);
  });

  it("tells the user when the server refuses the resolution", async () => {
    const { api, queue, toasts, item, endUndoInterval } = await startSessionWithItem();
    api.setFault(resolveFlagEndpoint, REFUSAL);
    await queue.resolveItem(item, "gone");

    await endUndoInterval();

    expect(toasts.getState().toast.message).toBe("Couldn't resolve KL68XRT. See Sync status.");
  });

  it("replaces a refused resolution of the item", async () => {
    const { api, queue, outbox, item, endUndoInterval } = await startSessionWithItem();
    api.setFault(resolveFlagEndpoint, REFUSAL);
    await queue.resolveItem(item, "gone");
    await endUndoInterval();

    await queue.resolveItem(item, "authorised");

    expect(outbox.getState().items).toMatchObject([{ payload: { outcome: "authorised" } }]);
  });
});

describe("when another user resolves first", () => {
  it("names that user in a toast", async () => {
    const { api, queue, toasts, item, endUndoInterval } = await startSessionWithItem();
    await queue.resolveItem(item, "gone");
    resolveAsOtherUser(api, item);

    await endUndoInterval();

    expect(toasts.getState().toast.message).toBe("Already resolved by Sam Okafor");
  });

  it("names the plate in the toast, which can appear long after the tap", async () => {
    const { api, queue, toasts, item, endUndoInterval } = await startSessionWithItem();
    await queue.resolveItem(item, "gone");
    resolveAsOtherUser(api, item);

    await endUndoInterval();

    expect(toasts.getState().toast.detail).toContain(item.plate);
  });

  it("keeps the item resolved although the queue cannot refresh", async () => {
    const { api, queue, item, endUndoInterval } = await startSessionWithItem();
    await queue.resolveItem(item, "gone");
    resolveAsOtherUser(api, item);
    api.setFault(listFlagsEndpoint, { type: "unreachable" });

    await endUndoInterval();

    expect(queue.getState().openItems).toEqual([]);
  });

  it("ignores a delayed open copy of the item", async () => {
    const { api, queue, item } = await startSessionWithItem();
    queue.storeItems([resolveAsOtherUser(api, item)]);

    queue.storeItems([item]);

    expect(queue.getState().openItems).toEqual([]);
  });
});

describe("storeItems", () => {
  it("applies the edited reason of an open item", async () => {
    const { queue, item } = await startSessionWithItem();

    queue.storeItems([{ ...item, reason: "Blocking the exit" }]);

    expect(queue.getState().openItems).toMatchObject([{ reason: "Blocking the exit" }]);
  });

  it("applies a resolution that arrives in one message with its flag", async () => {
    const { api, queue, item } = await startSessionWithItem();
    const newItem = addFlag(api);

    queue.storeItems([newItem, resolveAsOtherUser(api, newItem)]);

    expect(queue.getState().openItems).toEqual([item]);
  });
});

describe("a charge of a flagged vehicle", () => {
  it("resolves the flag while offline", async () => {
    const { queue, charges, services, item } = await startSessionWithItem();
    services.connectivity.setOnline(false);
    const notice = buildChargeNotice({ zoneId: item.zoneId });

    await charges.issueCharge(notice, []);

    expect(queue.getState().resolvedItems).toMatchObject([
      { outcome: "charged", chargeId: notice.id },
    ]);
  });

  it("keeps the flag resolved between its confirmation and the flag's next refresh", async () => {
    const { queue, charges, outbox, item } = await startSessionWithItem();
    await charges.issueCharge(buildChargeNotice({ zoneId: item.zoneId }), []);

    await outbox.flushOutbox();

    expect(queue.getState().openItems).toEqual([]);
  });

  it("leaves its source flag open when the officer changed the zone", async () => {
    const { queue, charges, item } = await startSessionWithItem();

    await charges.issueCharge(
      buildChargeNotice({ zoneId: randomUUID(), queueItemId: item.id }),
      [],
    );

    expect(queue.getState().openItems).toEqual([item]);
  });

  it("leaves the flag open when the server refuses the charge", async () => {
    const { api, queue, charges, outbox, item } = await startSessionWithItem();
    api.setFault(createChargeEndpoint, REFUSAL);
    const notice = buildChargeNotice({ zoneId: item.zoneId });
    await charges.issueCharge(notice, []);

    await outbox.flushOutbox();

    expect(queue.getState().openItems).toEqual([item]);
  });
});
