import { act, screen } from "@testing-library/react-native";

import { PALETTES } from "@/constants/theme";
import { getPhotoDirectory } from "@/lib/photos/photoPaths";
import { formatReference } from "@shared/rules/chargeReference";
import { MINUTE_MS } from "@shared/rules/time";
import { createVoidRequestEndpoint } from "@shared/schemas/chargeReviews";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { pressControl, renderApp } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";
import { getSession } from "@test/support/testRuntime";

/** With `chargeFault`, the outbox holds a charge whose first attempt met that fault. */
async function openScreen(name, { chargeFault } = {}) {
  const { api, services } = createFakeApiDevice();
  const session = getSession(await renderApp(services, { isOnDuty: true, route: { name } }));
  if (chargeFault) {
    api.setFault(createChargeEndpoint, chargeFault);
    await act(() => issueTestCharge(session).then(session.outbox.sendDueItems));
  }
  return { api, services, session };
}

describe("appearance", () => {
  it("keeps the chosen colour scheme after a restart", async () => {
    const { services } = await openScreen("Tabs");
    await pressControl("Settings");

    await pressControl("Dark");
    await renderApp(services);

    expect(screen.getByRole("heading", { name: /Priya/ })).toHaveStyle({
      color: PALETTES.dark.foreground,
    });
  });
});

describe("sign-out", () => {
  it("ends the shift and returns to sign-in once confirmed", async () => {
    const { api } = await openScreen("Settings");
    await pressControl("Sign out");

    await pressControl("Sign out now");

    expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
    expect(api.data.shiftEvents.at(-1).type).toBe("shift_end");
  });
});

describe("sign-out with an unsynced charge", () => {
  async function openSignOutSheet() {
    const phone = await openScreen("Settings", { chargeFault: { type: "unreachable" } });
    await pressControl("Sign out");
    return phone;
  }

  it("keeps the shift when the officer stays signed in", async () => {
    const { session } = await openSignOutSheet();

    await pressControl("Stay signed in");

    expect(session.shift.getState().shift).not.toBeNull();
  });

  it("still asks when the charge syncs meanwhile", async () => {
    const { api } = await openScreen("Settings", { chargeFault: { type: "unreachable" } });
    api.clearFaults();

    await pressControl("Sign out");

    expect(await screen.findByRole("button", { name: "Sign out now" })).toBeOnTheScreen();
  });

  it("can keep the charge on the phone", async () => {
    await openSignOutSheet();

    await pressControl("Keep work and sign out");

    expect(await screen.findByText("This phone holds unsynced work")).toBeOnTheScreen();
  });

  it("is blocked when the officer does not confirm the deletion", async () => {
    const { services, session } = await openSignOutSheet();
    services.dialogs.answer = false;

    await pressControl("Delete work and sign out");

    expect(session.signal.aborted).toBe(false);
  });

  it("deletes the charge when the officer confirms", async () => {
    const { services } = await openSignOutSheet();

    await pressControl("Delete work and sign out");

    await screen.findByRole("heading", { name: "Sign in" });
    expect(services.photoFiles.files.size).toBe(0);
  });
});

describe("Sync status", () => {
  const chargeFault = { type: "errorResponse", status: 403, code: "forbidden" };

  it("is not synced while only the route is unsent", async () => {
    const { services } = await openScreen("Settings");
    await act(async () => {
      services.connectivity.setOnline(false);
      await services.location.emitFix();
    });

    await act(async () => services.deviceClock.advanceTime(MINUTE_MS));

    expect(await screen.findByText("Route waiting to sync")).toBeOnTheScreen();
  });

  it("shows the reason for a refusal", async () => {
    await openScreen("Settings", { chargeFault });

    await pressControl(/^Sync status/);

    expect(await screen.findByText(/isn't assigned to you/)).toBeOnTheScreen();
  });

  it("names the charge of a void request", async () => {
    const { api, session } = await openScreen("Settings");
    api.setFault(createVoidRequestEndpoint, { type: "unreachable" });
    await act(async () => {
      await session.charges.requestVoid((await issueTestCharge(session)).id, "Wrong plate");
      await session.outbox.flushOutbox();
    });

    await pressControl(/^Sync status/);

    const reference = formatReference(api.data.charges[0].reference);
    expect(await screen.findByText(new RegExp(`^${reference} · Saved`))).toBeOnTheScreen();
  });

  it("opens from Home's update, which stays until it is dismissed", async () => {
    const { session } = await openScreen("Tabs");
    await act(() =>
      session.syncNotices.addNotice({ id: "1", tone: "warning", message: "Already resolved" }),
    );
    await pressControl("Open Sync status");

    await pressControl("Got it");

    expect(session.syncNotices.getState().notices).toEqual([]);
  });

  it("opens from Home's notice of a refusal", async () => {
    await openScreen("Tabs", { chargeFault });

    await pressControl("Open Sync status");

    expect(await screen.findByText(/isn't assigned to you/)).toBeOnTheScreen();
  });

  it("says when Sync now has no signal", async () => {
    const { services } = await openScreen("Settings");
    await pressControl(/^Sync status/);
    await act(async () => services.connectivity.setOnline(false));

    await pressControl("Sync now");

    expect(await screen.findByText("No signal. Syncing resumes by itself.")).toBeOnTheScreen();
  });

  it("says when Sync now leaves an item unsent", async () => {
    await openScreen("Settings", { chargeFault: { type: "unreachable" } });
    await pressControl(/^Sync status/);

    await pressControl("Sync now");

    expect(await screen.findByText("Not synced yet. Kerbline keeps trying.")).toBeOnTheScreen();
  });

  it("discards only the photo whose file is missing", async () => {
    const { api, services, session } = await openScreen("Settings", { chargeFault });
    await services.photoFiles.deleteDirectory(getPhotoDirectory(session.userId));
    api.clearFaults();
    await act(session.outbox.retryRefusedItems);
    await pressControl(/^Sync status/);

    await pressControl("Discard photo");

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
    expect(api.data.charges).toHaveLength(1);
  });

  it("retries a refused charge", async () => {
    const { api } = await openScreen("Settings", { chargeFault });
    await pressControl(/^Sync status/);
    api.clearFaults();

    await pressControl("Try again");

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  });
});
