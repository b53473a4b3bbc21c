import { act, screen, waitFor } from "@testing-library/react-native";
import { WebSocket } from "ws";

import { UNDO_INTERVAL_MS } from "@/lib/outbox/enqueueWithUndo";
import { createSocketPushChannel } from "@/lib/sync/socketPushChannel";
import { getFlag } from "@server/features/queue/queries";
import { getLocalDay } from "@shared/rules/time";
import { flagEndpoints } from "@shared/schemas/console/flags";
import { getTimelineEndpoint } from "@shared/schemas/timeline";

import { createTestOperator, type TestOperator } from "../factories/testOperator";
import { getMapProps } from "../fakes/FakeViews";
import { enterText, pressControl, pressTab, renderApp } from "../support/renderApp";
import { setUpTestServer } from "../support/setUpTestServer";
import { createRealApiDevice } from "../support/testDevice";
import { getSession } from "../support/testRuntime";

const server = setUpTestServer();

it("acceptance check 1: an uninvited email gets the not-set-up message and loads no data", async () => {
  const services = createRealApiDevice(server);
  const requestSpy = jest.spyOn(services.httpClient, "request");
  await renderApp(services);

  await enterText("Email", "uninvited@operator.test");
  await pressControl("Continue");

  expect(
    await screen.findByText("Your account is not set up. Contact your operator administrator."),
  ).toBeOnTheScreen();
  expect(requestSpy.mock.calls.map(([request]) => request.url)).toEqual(["/auth/start"]);
});

async function listTimelineEventTypes(
  { supervisor, officer, timeZone }: TestOperator,
  atMs: number,
) {
  const { body } = await supervisor.callEndpoint(getTimelineEndpoint, {
    params: { id: officer.id },
    query: { day: getLocalDay(atMs, timeZone) },
  });
  return body.events.map(({ type }) => type);
}

it("acceptance check 2: Sweep shows only the polygon of the officer's own zone", async () => {
  const operator = await createTestOperator(server);
  await renderApp(createRealApiDevice(server, operator, operator.officer));

  await pressTab("Sweep");

  await screen.findByLabelText("Map");
  const { id, polygon } = operator.zone;
  expect(getMapProps().zones).toMatchObject([{ id, polygon }]);
});

it("acceptance check 9: a dropped pin appears at the officer's position and in the timeline", async () => {
  const operator = await createTestOperator(server);
  const services = createRealApiDevice(server, operator, operator.officer);
  const position = { lat: 50.7205, lng: -1.9795 };
  await services.location.emitFix(position);
  await renderApp(services, { isOnDuty: true });
  await pressTab("Sweep");
  const droppedAtMs = Date.now();

  await pressControl("Drop pin");

  await screen.findByLabelText("Your sweep pin");
  expect(getMapProps().markers).toContainEqual(
    expect.objectContaining({ accessibilityLabel: "Your sweep pin", position }),
  );
  await act(async () => services.deviceClock.advanceTime(UNDO_INTERVAL_MS));
  await waitFor(async () =>
    expect(await listTimelineEventTypes(operator, droppedAtMs)).toContain("pin"),
  );
});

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
