import { range } from "es-toolkit";

import { SECOND_MS } from "@shared/rules/time";
import { listFlagsEndpoint } from "@shared/schemas/queue";
import { getTimestampFromNow } from "@test/factories/entities";
import { addFlag, attachFakePushChannel, resolveAsOtherUser } from "@test/factories/queue";
import { createFakeApiDevice } from "@test/support/testDevice";
import { startTestSession } from "@test/support/testRuntime";

async function startAlertSession() {
  const { api, services } = createFakeApiDevice();
  const channel = attachFakePushChannel(services);
  const session = await startTestSession(services);
  const addNewFlag = () => addFlag(api, { flaggedAt: getTimestampFromNow(SECOND_MS) });
  return { ...session, ...services.notifications, api, services, channel, addNewFlag };
}

describe("notifications", () => {
  it("names the plate, the zone and the reason of a pushed flag", async () => {
    const { channel, addNewFlag, shownNotifications } = await startAlertSession();

    await channel.emitFlags([addNewFlag()]);

    expect(shownNotifications).toMatchObject([
      { title: "KL68XRT flagged", body: "Market Square · Blocking the loading bay" },
    ]);
  });

  it("alerts for a flag in a location response", async () => {
    const { flagAlerts, addNewFlag, shownNotifications } = await startAlertSession();

    await flagAlerts.receiveOpenItems([addNewFlag()]);

    expect(shownNotifications).toHaveLength(1);
  });

  it("alerts once for a flag from the channel, a refresh and a location response", async () => {
    const { channel, queue, flagAlerts, addNewFlag, shownNotifications } =
      await startAlertSession();
    const item = addNewFlag();

    await Promise.all([
      channel.emitFlags([item]),
      queue.refreshItems(),
      flagAlerts.receiveOpenItems([item]),
    ]);

    expect(shownNotifications).toHaveLength(1);
  });

  it("does not repeat an alert after a restart", async () => {
    const { services, channel, addNewFlag, shownNotifications } = await startAlertSession();
    const item = addNewFlag();
    await channel.emitFlags([item]);
    const { flagAlerts } = await startTestSession(services);

    await flagAlerts.receiveOpenItems([item]);

    expect(shownNotifications).toHaveLength(1);
  });

  it("does not alert for a flag that was open at sign-in", async () => {
    const { api, services } = createFakeApiDevice();
    const item = addFlag(api);
    const { flagAlerts } = await startTestSession(services);

    await flagAlerts.receiveOpenItems([item]);

    expect(services.notifications.shownNotifications).toEqual([]);
  });

  it("combines a large batch into one alert", async () => {
    const { channel, addNewFlag, shownNotifications } = await startAlertSession();

    await channel.emitFlags(range(40).map(addNewFlag));

    expect(shownNotifications).toMatchObject([{ title: "40 vehicles flagged" }]);
  });

  it("dismisses the alert when another user resolves the item", async () => {
    const { api, channel, addNewFlag, shownNotifications, dismissedIds } =
      await startAlertSession();
    const item = addNewFlag();
    await channel.emitFlags([item]);

    await channel.emitFlags([resolveAsOtherUser(api, item)]);

    expect(dismissedIds).toContain(shownNotifications[0].id);
  });
});

describe("recovery of missed events", () => {
  it("refreshes the queue when the channel connects", async () => {
    const { channel, queue, addNewFlag } = await startAlertSession();
    const item = addNewFlag();

    await channel.emitConnect();

    expect(queue.getState().openItems).toEqual([item]);
  });

  it("reloads the profile when the user's access changes", async () => {
    const { api, channel, profile } = await startAlertSession();
    api.data.user.role = "supervisor";

    await channel.emitAccessChange();

    expect(profile.getState().user.role).toBe("supervisor");
  });

  it("reconnects the channel after a location response", async () => {
    const { channel, flagAlerts } = await startAlertSession();
    channel.registrationCount = 0;

    await flagAlerts.receiveOpenItems([]);

    expect(channel.registrationCount).toBe(1);
  });

  it("removes an item that a location response no longer lists", async () => {
    const { api, channel, queue, flagAlerts, addNewFlag } = await startAlertSession();
    const item = addNewFlag();
    await channel.emitFlags([item]);
    resolveAsOtherUser(api, item);

    await flagAlerts.receiveOpenItems([]);

    expect(queue.getState().openItems).toEqual([]);
  });

  it("does not refresh when a location response agrees with the queue", async () => {
    const { api, channel, flagAlerts, addNewFlag } = await startAlertSession();
    const item = addNewFlag();
    await channel.emitFlags([item]);
    const requestCount = api.countRequests(listFlagsEndpoint);

    await flagAlerts.receiveOpenItems([item]);

    expect(api.countRequests(listFlagsEndpoint)).toBe(requestCount);
  });
});
