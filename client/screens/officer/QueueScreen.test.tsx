import { act, screen, waitFor } from "@testing-library/react-native";
import { intersection, noop, range } from "es-toolkit";

import { useResolveItem } from "@/hooks/queue/useResolveItem";
import { getNotificationId } from "@/lib/queue/flagNotifications";
import { TAP_GUARD_MS } from "@/lib/taps/tapGuard";
import { MINUTE_MS } from "@shared/rules/time";
import { getFlagEndpoint, listFlagsEndpoint } from "@shared/schemas/queue";
import {
  buildPaymentSession,
  buildZone,
  getNoonTimeZone,
  getTimestampFromNow,
  ZONE_CENTRE,
} from "@test/factories/entities";
import { addFlag, attachFakePushChannel, resolveAsOtherUser } from "@test/factories/queue";
import { pressControl, pressTab, renderApp, renderTab } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";
import { getSession } from "@test/support/testRuntime";

jest.mock("@/hooks/queue/useResolveItem", () => {
  const actualModule = jest.requireActual("@/hooks/queue/useResolveItem");
  return { ...actualModule, useResolveItem: jest.fn(actualModule.useResolveItem) };
});

// As in FlashList's own Jest set-up. Without sizes, the list would render every item.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 640 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 640 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 188 }),
}));

const NEAR_FLAG = { plate: "YE19KPD", ...getPointNorth(0.0001) };
const FAR_FLAG = { plate: "RV22OLM", ...getPointNorth(0.0004), flaggedAt: "2020-01-01T00:00:00Z" };

afterEach(() => jest.restoreAllMocks());

function getPointNorth(degrees) {
  return { ...ZONE_CENTRE, lat: ZONE_CENTRE.lat + degrees };
}

function createDevice(flags = [NEAR_FLAG, FAR_FLAG]) {
  const { api, services } = createFakeApiDevice();
  api.data.operator.timeZone = getNoonTimeZone();
  return { api, services, items: flags.map((flag) => addFlag(api, flag)) };
}

function addPayment(api, { plate, zoneId }) {
  api.data.paymentSessions.push(buildPaymentSession({ plate, zoneId }));
}

async function openQueue(services) {
  const session = getSession(await renderTab(services, "Queue", { isOnDuty: true }));
  // The first fix sorts the cards by distance, and those that move ignore presses.
  await act(async () => services.deviceClock.advanceTime(TAP_GUARD_MS));
  return session;
}

/** Keeps the undo interval and the tap guard from ending while a slow machine renders. */
function pauseNewTimers({ deviceClock }) {
  jest.spyOn(deviceClock, "startTimer").mockReturnValue(noop);
}

function getListedPlates() {
  return screen.queryAllByText(/^(YE19KPD|RV22OLM|AB\d+)$/).map((text) => text.props.children);
}

describe("the list", () => {
  it("shows a payment that started while another tab was open", async () => {
    const { api, services, items } = createDevice([NEAR_FLAG]);
    await openQueue(services);
    await screen.findByText("Not authorised");
    await pressTab("Home");
    addPayment(api, items[0]);

    await pressTab("Queue");

    expect(await screen.findByText(/^Paid until/)).toBeOnTheScreen();
  });

  it("shows a payment that starts while the list is open", async () => {
    const { api, services, items } = createDevice([NEAR_FLAG]);
    await openQueue(services);
    await screen.findByText("Not authorised");
    addPayment(api, items[0]);

    await act(async () => services.deviceClock.advanceTime(MINUTE_MS));

    expect(await screen.findByText(/^Paid until/)).toBeOnTheScreen();
  });

  it("refreshes on open when there is no push channel", async () => {
    const { api, services } = createDevice([]);
    await renderApp(services);
    addFlag(api, NEAR_FLAG);

    await pressTab("Queue");

    expect(await screen.findByText(NEAR_FLAG.plate)).toBeOnTheScreen();
  });

  it("shows an error when the first request fails", async () => {
    const { api, services } = createDevice();
    api.setFault(listFlagsEndpoint, { type: "unreachable" });

    await openQueue(services);

    expect(await screen.findByText("Couldn't load the queue")).toBeOnTheScreen();
  });

  it("lists only the chosen zone", async () => {
    const { api, services } = createDevice([NEAR_FLAG]);
    const otherZone = buildZone({ name: "Station Road" });
    api.data.zones.push(otherZone);
    addFlag(api, { ...FAR_FLAG, zoneId: otherZone.id });
    await openQueue(services);
    await pressControl("Zone: All zones");

    await pressControl("Station Road", "radio");

    await waitFor(() => expect(getListedPlates()).toEqual([FAR_FLAG.plate]));
  });

  it("keeps its distances, and so its order, after a small movement", async () => {
    const { services } = createDevice([FAR_FLAG]);
    await openQueue(services);
    await screen.findByText(/· 40 m ·/);

    await act(() => services.location.emitFix(getPointNorth(0.0003)));

    expect(screen.getByText(/· 40 m ·/)).toBeOnTheScreen();
  });

  it("removes an item as soon as another user resolves it", async () => {
    const { api, services, items } = createDevice([NEAR_FLAG]);
    const channel = attachFakePushChannel(services);
    await openQueue(services);

    await act(() => channel.emitFlags([resolveAsOtherUser(api, items[0])]));

    expect(await screen.findByText("Queue clear")).toBeOnTheScreen();
  });

  it("shows who resolved an item today", async () => {
    const { api, services, items } = createDevice();
    resolveAsOtherUser(api, items[0]);
    await openQueue(services);

    await pressControl("Done today");

    expect(await screen.findByText(/By Sam Okafor/)).toBeOnTheScreen();
  });
});

describe("one-tap resolution", () => {
  it("withdraws the resolution on Undo", async () => {
    const { services } = createDevice();
    const { outbox } = await openQueue(services);
    pauseNewTimers(services);
    await pressControl("Mark YE19KPD as gone");

    await pressControl("Undo");

    expect(await screen.findByLabelText("Queue, 2 open")).toBeOnTheScreen();
    expect(outbox.getState().items).toEqual([]);
  });

  it("disables the cards that the officer's movement has just reordered", async () => {
    const { services } = createDevice();
    await openQueue(services);
    pauseNewTimers(services);

    await act(() => services.location.emitFix(getPointNorth(0.001)));

    expect(screen.getByRole("button", { name: "Mark RV22OLM as gone" })).toBeDisabled();
  });

  it("disables only the cards below a flag that has just arrived", async () => {
    const { api, services } = createDevice();
    const { queue } = await openQueue(services);
    pauseNewTimers(services);

    await act(async () => queue.storeItems([addFlag(api, getPointNorth(0.0002))]));

    expect(screen.getByRole("button", { name: "Mark YE19KPD as gone" })).toBeEnabled();
    expect(screen.getByRole("button", { name: "Mark RV22OLM as gone" })).toBeDisabled();
  });

  it("renders no other card again when one of 500 items is resolved", async () => {
    const { services } = createDevice(range(500).map((index) => ({ plate: `AB${index}` })));
    // A card calls this hook once in each render.
    const hookSpy = jest.mocked(useResolveItem);
    const { queue } = await openQueue(services);
    await act(queue.refreshItems);
    await screen.findAllByText(/In this zone/);
    const [firstPlate, ...otherPlates] = getListedPlates();
    hookSpy.mockClear();

    await pressControl(`Mark ${firstPlate} as gone`);
    await waitFor(() => expect(getListedPlates()).not.toContain(firstPlate));

    const renderedPlates = hookSpy.mock.calls.map(([{ plate }]) => plate);
    expect(otherPlates).not.toEqual([]);
    expect(intersection([firstPlate, ...otherPlates], renderedPlates)).toEqual([firstPlate]);
  });

  it("opens the issue flow prefilled on Charge, and leaves the item open", async () => {
    const { services } = createDevice([NEAR_FLAG]);
    const { queue } = await openQueue(services);

    await pressControl("Charge YE19KPD");

    expect(await screen.findByDisplayValue("YE19KPD")).toBeOnTheScreen();
    expect(queue.getState().openItems).toHaveLength(1);
  });
});

describe("the detail", () => {
  it("resolves the item with the chosen outcome", async () => {
    const { services } = createDevice([NEAR_FLAG]);
    const { queue } = await openQueue(services);
    await pressControl(/Blocking the loading bay/);
    await pressControl("Resolve");

    await pressControl(/Vehicle gone/);

    await waitFor(() =>
      expect(queue.getState().resolvedItems).toMatchObject([{ outcome: "gone" }]),
    );
  });

  it("opens from the notification that launched the app", async () => {
    const { services, items } = createDevice();
    services.notifications.launchNotificationId = getNotificationId(items[0]);

    await renderApp(services);

    expect(await screen.findByLabelText("Position of YE19KPD")).toBeOnTheScreen();
  });

  it("opens from the notification of an item that has left the queue", async () => {
    const { api, services, items } = createDevice();
    const resolvedItem = resolveAsOtherUser(api, items[0]);
    api.data.flags = [];
    api.setHandler(getFlagEndpoint, () => resolvedItem);
    await renderApp(services);

    await act(() => services.notifications.pressNotification(getNotificationId(resolvedItem)));

    expect(await screen.findByText("Resolved: vehicle gone")).toBeOnTheScreen();
  });
});

describe("claims", () => {
  it("are shown at once without signal", async () => {
    const { services } = createDevice([NEAR_FLAG]);
    await openQueue(services);
    await act(async () => services.connectivity.setOnline(false));

    await pressControl(`On my way to ${NEAR_FLAG.plate}`);

    expect(await screen.findByText("You're on the way")).toBeOnTheScreen();
  });

  it("put a flag that a supervisor assigned first", async () => {
    const { api, services } = createDevice([NEAR_FLAG]);
    addFlag(api, {
      ...FAR_FLAG,
      assignedTo: api.data.user.id,
      assignedByName: "Sam Okafor",
      assignedAt: getTimestampFromNow(0),
    });

    await openQueue(services);

    expect(getListedPlates()).toEqual([FAR_FLAG.plate, NEAR_FLAG.plate]);
  });
});

it("resolves every flag of a vehicle with one tap, and gives each the reason", async () => {
  const { services } = createDevice([NEAR_FLAG, NEAR_FLAG]);
  const session = await openQueue(services);

  await act(() => session.queue.resolveItem(session.queue.getState().openItems[0], "authorised"));
  await pressControl("Blue Badge");

  expect(session.queue.getState().resolvedItems).toMatchObject([
    { outcomeReason: "Blue Badge" },
    { outcomeReason: "Blue Badge" },
  ]);
});
