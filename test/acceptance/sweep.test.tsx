import { act, screen, waitFor } from "@testing-library/react-native";

import { UNDO_INTERVAL_MS } from "@/lib/outbox/enqueueWithUndo";
import { getLocalDay } from "@shared/rules/time";
import { getTimelineEndpoint } from "@shared/schemas/timeline";

import { createTestOperator, type TestOperator } from "../factories/testOperator";
import { getMapProps } from "../fakes/FakeViews";
import { pressControl, pressTab, renderApp } from "../support/renderApp";
import { setUpTestServer } from "../support/setUpTestServer";
import { createRealApiDevice } from "../support/testDevice";

const server = setUpTestServer();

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
