import { act, screen, waitFor } from "@testing-library/react-native";
import { WebSocket } from "ws";

import { UNDO_INTERVAL_MS } from "@/lib/outbox/enqueueWithUndo";
import { createSocketPushChannel } from "@/lib/sync/socketPushChannel";
import { getFlag } from "@server/features/queue/queries";
import { flagEndpoints } from "@shared/schemas/console/flags";

import { createTestOperator } from "../factories/testOperator";
import { pressControl, pressTab, renderApp } from "../support/renderApp";
import { setUpTestServer } from "../support/setUpTestServer";
import { createRealApiDevice } from "../support/testDevice";
import { getSession } from "../support/testRuntime";

const server = setUpTestServer();

/** Opens the officer's queue with no refresh pending, so that only the socket can bring a flag. */
async function openConnectedQueue(operator) {
  const services = createRealApiDevice(server, operator, operator.officer);
  const handleConnect = jest.fn();
  services.createPushChannel = (options) => {
    const channel = createSocketPushChannel(options, (url) => new WebSocket(url));
    channel.onConnect(handleConnect);
    return channel;
  };
  const { queue } = getSession(await renderApp(services));
  await pressTab("Queue");
  await waitFor(() => expect(handleConnect).toHaveBeenCalled());
  await act(queue.refreshItems);
  return services;
}

async function flagPlate({ administrator, zone }, plate) {
  const body = { plate, zoneId: zone.id, reason: "Blocking the loading bay" };
  const response = await act(() => administrator.callEndpoint(flagEndpoints.create, { body }));
  return response.body;
}

it("acceptance check 8: a flag in the officer's zone raises a notification and is listed in Queue", async () => {
  const operator = await createTestOperator(server);
  const { notifications } = await openConnectedQueue(operator);

  await flagPlate(operator, "YE19KPD");

  expect(await screen.findByText("YE19KPD")).toBeOnTheScreen();
  expect(notifications.shownNotifications).toMatchObject([{ title: "YE19KPD flagged" }]);
});

it('acceptance check 8: resolving the flag as "gone" sets its status to resolved', async () => {
  const operator = await createTestOperator(server);
  const { deviceClock } = await openConnectedQueue(operator);
  const { id } = await flagPlate(operator, "YE19KPD");

  await pressControl("Mark YE19KPD as gone");
  await act(async () => deviceClock.advanceTime(UNDO_INTERVAL_MS));

  await waitFor(async () =>
    expect(await getFlag(operator.db, id)).toMatchObject({
      status: "resolved",
      outcome: "gone",
    }),
  );
});
