import { act, fireEvent, screen } from "@testing-library/react-native";

import { IDLE_TIMEOUT_MS } from "@/lib/shifts/idleShiftMonitor";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@shared/rules/time";
import { buildCharge, buildFlag, getTimestampFromNow, ZONE_CENTRE } from "@test/factories/entities";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { pressControl, renderApp } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";
import { getSession } from "@test/support/testRuntime";

async function renderOnDuty({ api, services } = createFakeApiDevice()) {
  const session = getSession(await renderApp(services, { isOnDuty: true }));
  return { api, services, session };
}

function advanceTime({ deviceClock }, durationMs: number) {
  return act(async () => deviceClock.advanceTime(durationMs));
}

describe("the shift summary", () => {
  it("counts unsynced work offline", async () => {
    const { api, services, session } = await renderOnDuty();
    await act(async () => {
      services.connectivity.setOnline(false);
      await issueTestCharge(session);
      await session.pins.dropPin(api.data.zone.id, ZONE_CENTRE);
      const flag = buildFlag();
      session.queue.storeItems([flag]);
      await session.queue.resolveItem(flag, "gone");
    });

    await pressControl("On duty", "switch");

    expect(await screen.findByLabelText("Charges: 1")).toBeOnTheScreen();
    expect(screen.getByText("1 flag resolved")).toBeOnTheScreen();
    expect(screen.getByText("1 sweep pin dropped")).toBeOnTheScreen();
  });

  it("names an unsent route, which is not an item", async () => {
    const { services } = await renderOnDuty();
    await act(async () => {
      services.connectivity.setOnline(false);
      await services.location.emitFix();
    });

    await pressControl("On duty", "switch");

    expect(await screen.findByText("1 item and route waiting to sync")).toBeOnTheScreen();
  });

  it("counts a synced pin that today's list no longer has", async () => {
    const { api, session } = await renderOnDuty();
    await act(async () => {
      await session.pins.dropPin(api.data.zone.id, ZONE_CENTRE);
      await session.syncNow();
      api.data.pins = [];
      await session.syncNow();
    });

    await pressControl("On duty", "switch");

    expect(await screen.findByText("1 sweep pin dropped")).toBeOnTheScreen();
  });

  it("omits a charge from an earlier shift", async () => {
    const device = createFakeApiDevice();
    const { charges, user } = device.api.data;
    charges.push(buildCharge({ agentId: user.id, issuedAt: getTimestampFromNow(-DAY_MS) }));
    await renderOnDuty(device);

    await pressControl("On duty", "switch");

    expect(await screen.findByLabelText("Charges: 0")).toBeOnTheScreen();
  });
});

describe("the idle shift prompt", () => {
  it("returns to the app on duty when the officer stays", async () => {
    const { services } = await renderOnDuty();
    await advanceTime(services, IDLE_TIMEOUT_MS + MINUTE_MS);

    await pressControl("Stay on duty");

    expect(screen.getByRole("switch", { name: "On duty" })).toBeChecked();
  });

  it("ends the shift with its summary on request", async () => {
    const { services, session } = await renderOnDuty();
    await advanceTime(services, IDLE_TIMEOUT_MS + MINUTE_MS);

    await pressControl("End shift now");

    expect(await screen.findByText("Shift complete")).toBeOnTheScreen();
    expect(session.shift.getState().shift).toBeNull();
  });

  it("is postponed by a touch", async () => {
    const { services } = await renderOnDuty();
    await advanceTime(services, HOUR_MS);

    fireEvent(screen.getAllByRole("heading")[0], "touchStart");
    await advanceTime(services, HOUR_MS + MINUTE_MS);

    expect(screen.queryByText("Still on duty?")).not.toBeOnTheScreen();
  });
});
