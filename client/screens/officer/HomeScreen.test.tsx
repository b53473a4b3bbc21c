import { screen, waitFor } from "@testing-library/react-native";

import { pressControl, pressTab, renderApp } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";

describe("HomeScreen", () => {
  it("records a shift start when the toggle is switched on", async () => {
    const { api, services } = createFakeApiDevice();
    await renderApp(services);

    await pressControl("On duty", "switch");

    await waitFor(() => expect(api.data.shiftEvents).toMatchObject([{ type: "shift_start" }]));
  });

  it("offers to end a break before a charge", async () => {
    const { services } = createFakeApiDevice();
    services.dialogs.answer = false;
    await renderApp(services, { isOnDuty: true });
    await pressControl("Take a break");
    await screen.findByText("On a break");

    await pressControl("Issue charge");

    expect(services.dialogs.requests).toMatchObject([{ title: "End your break?" }]);
  });

  it("is still on duty after a restart", async () => {
    const { services } = createFakeApiDevice();
    await renderApp(services, { isOnDuty: true });

    await renderApp(services);

    expect(screen.getByRole("switch", { name: "On duty" })).toBeChecked();
  });

  it("stays on duty when the officer declines to end the shift", async () => {
    const { services } = createFakeApiDevice();
    services.dialogs.answer = false;
    await renderApp(services, { isOnDuty: true });

    await pressControl("On duty", "switch");

    expect(services.dialogs.requests).toMatchObject([{ title: "End your shift?" }]);
    expect(screen.getByRole("switch", { name: "On duty" })).toBeChecked();
  });

  it.each(["denied", "approximate"])(
    "stays off duty and links to Settings when location is %s",
    async (status) => {
      const { services } = createFakeApiDevice();
      services.permissions.statuses.location = status;
      await renderApp(services);

      await pressControl("On duty", "switch");

      await waitFor(() => expect(services.permissions.settingsOpenCount).toBe(1));
      expect(screen.getByRole("switch", { name: "On duty" })).not.toBeChecked();
    },
  );

  it("has no Supervisor tab for an officer", async () => {
    await renderApp(createFakeApiDevice().services);

    expect(screen.queryByLabelText("Supervisor")).not.toBeOnTheScreen();
  });

  it("offers a restart when a screen fails to render", async () => {
    const { services } = createFakeApiDevice();
    jest.spyOn(console, "error").mockReturnValue();
    jest.spyOn(console, "warn").mockReturnValue();
    await renderApp(services, {
      MapView: () => {
        throw new Error("The map failed to render");
      },
    });
    await pressTab("Sweep");

    await pressControl("Restart Kerbline");

    expect(services.appLifecycle.restartCount).toBe(1);
  });
});
