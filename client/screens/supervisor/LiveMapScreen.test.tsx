import { act, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";

import { LIVE_POLL_INTERVAL_MS } from "@/hooks/agents/useAgents";
import { MINUTE_MS } from "@shared/rules/time";
import { listLiveAgentsEndpoint, type LiveAgent } from "@shared/schemas/agents";
import { buildAgent, buildLiveAgent, getPositionNorth } from "@test/factories/activity";
import { createSupervisorDevice } from "@test/factories/supervisorDevice";
import { buildPage } from "@test/fakes/api/readHandlers";
import { fakeMap, getMapProps } from "@test/fakes/FakeViews";
import { enterText, pressControl, pressTab, renderTab } from "@test/support/renderApp";

async function openLiveMap(device = createSupervisorDevice(), renderOptions = {}) {
  await renderTab(device.services, "Supervisor", renderOptions);
  await screen.findByText("Tom Reilly");
  return device;
}

/** Tom Reilly is on duty too, at the centre of the zone. */
async function openLiveMapWith(otherAgents: LiveAgent[]): Promise<void> {
  const device = createSupervisorDevice();
  const page = buildPage([buildLiveAgent(), ...otherAgents]);
  device.api.setHandler(listLiveAgentsEndpoint, () => page);
  await openLiveMap(device);
}

describe("the live map", () => {
  it("opens wide enough for an agent outside the zones", async () => {
    const position = getPositionNorth(3000);

    await openLiveMapWith([buildLiveAgent({ name: "Owen Price", ...position })]);

    expect(fakeMap.fitBounds).toHaveBeenLastCalledWith(expect.arrayContaining([position.lat]));
  });

  it("lists a group of agents that no zoom separates", async () => {
    await openLiveMapWith(range(3).map((index) => buildLiveAgent({ name: `Officer ${index}` })));

    await pressControl("Group of 4 on duty");

    expect(await screen.findByRole("heading", { name: "4 agents here" })).toBeOnTheScreen();
  });

  it("turns a marker grey when no new data arrives", async () => {
    const { api, services } = await openLiveMap();
    api.setFault(listLiveAgentsEndpoint, { type: "unreachable" });

    await act(async () => services.deviceClock.advanceTime(6 * MINUTE_MS));

    await waitFor(() => expect(getMapProps().markers).toMatchObject([{ tone: "foregroundMuted" }]));
  });

  it("says when it last synced after a failed poll", async () => {
    const { api, services } = await openLiveMap();
    api.setFault(listLiveAgentsEndpoint, { type: "unreachable" });

    await act(async () => services.deviceClock.advanceTime(LIVE_POLL_INTERVAL_MS));

    expect(await screen.findByText(/^Offline · Last synced .*\d\d:\d\d$/)).toBeOnTheScreen();
  });

  it("does not poll while another tab is open", async () => {
    const { api, services } = await openLiveMap();
    await pressTab("Home");
    const requestCount = api.countRequests(listLiveAgentsEndpoint);

    await act(async () => services.deviceClock.advanceTime(MINUTE_MS));

    expect(api.countRequests(listLiveAgentsEndpoint)).toBe(requestCount);
  });

  it("opens the timeline of an agent who is off duty", async () => {
    await openLiveMap(createSupervisorDevice({ agents: [buildAgent({ name: "Owen Price" })] }));

    await pressControl(/Owen Price/);

    expect(await screen.findByRole("heading", { name: "Owen Price" })).toBeOnTheScreen();
  });

  it("searches a long list by name", async () => {
    const agents = range(20).map((index) => buildAgent({ name: `Officer ${index}` }));
    await openLiveMap(createSupervisorDevice({ agents }));

    await enterText("Search by name or zone", "officer 17");

    expect(screen.getByText(/^Officer \d+$/)).toHaveTextContent("Officer 17");
  });

  it("lists agents with their zone on a phone without a map", async () => {
    await openLiveMap(createSupervisorDevice(), { MapView: null });

    expect(screen.getByRole("button", { name: /Tom Reilly/ })).toHaveTextContent(/Market Square/);
  });
});
