import { act, screen, waitFor } from "@testing-library/react-native";

import { PALETTES } from "@/constants/theme";
import { getPhotoDirectory } from "@/lib/photos/photoPaths";
import { createChargeEndpoint } from "@shared/schemas/charges";
import { issueTestCharge } from "@test/factories/issuedCharge";
import { pressControl, renderApp } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";
import { getSession } from "@test/support/testRuntime";

/** With `chargeFault`, the outbox holds a charge whose first attempt met that fault. */
async function openSettings({ chargeFault } = {}) {
  const { api, services } = createFakeApiDevice();
  const session = getSession(await renderApp(services, { isOnDuty: true }));
  if (chargeFault) {
    api.setFault(createChargeEndpoint, chargeFault);
    await act(() => issueTestCharge(session).then(session.outbox.sendDueItems));
  }
  await pressControl("Settings");
  return { api, services, session };
}

describe("appearance", () => {
  it("keeps the chosen colour scheme after a restart", async () => {
    const { services } = await openSettings();

    await pressControl("Dark");
    await renderApp(services);

    expect(screen.getByRole("heading", { name: /Priya/ })).toHaveStyle({
      color: PALETTES.dark.foreground,
    });
  });
});

describe("sign-out", () => {
  it("ends the shift and returns to sign-in", async () => {
    const { api } = await openSettings();

    await pressControl("Sign out");

    expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
    expect(api.data.shiftEvents.at(-1).type).toBe("shift_end");
  });

  it("keeps the shift when an officer on duty declines", async () => {
    const { services, session } = await openSettings();
    services.dialogs.answer = false;

    await pressControl("Sign out");

    expect(services.dialogs.requests).toMatchObject([{ title: "Sign out and end your shift?" }]);
    expect(session.shift.getState().shift).not.toBeNull();
  });

  it("warns that an unfinished charge will be deleted", async () => {
    const { services, session } = await openSettings();
    await act(() => session.draft.startDraft({ plate: "KL68XRT", make: "Ford" }));
    services.dialogs.answer = false;

    await pressControl("Sign out");

    expect(services.dialogs.requests[0].message).toMatch(/unfinished charge/);
  });

  it("asks an officer who is off duty", async () => {
    const { services, session } = await openSettings();
    await act(() => session.shift.endShift().then(session.outbox.flushOutbox));
    services.dialogs.answer = false;

    await pressControl("Sign out");

    expect(services.dialogs.requests).toMatchObject([{ title: "Sign out?" }]);
  });

  it("is blocked while a charge is unsynced and the user declines the loss", async () => {
    const { services, session } = await openSettings({ chargeFault: { type: "unreachable" } });
    services.dialogs.answer = false;

    await pressControl("Sign out");

    await waitFor(() =>
      expect(services.dialogs.requests).toMatchObject([{ title: "1 item not synced" }]),
    );
    expect(session.signal.aborted).toBe(false);
  });

  it("proceeds with an unsynced charge when the user confirms the loss", async () => {
    await openSettings({ chargeFault: { type: "unreachable" } });

    await pressControl("Sign out");

    expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  });
});

describe("Sync status", () => {
  const chargeFault = { type: "errorResponse", status: 403, code: "forbidden" };

  it("shows the reason for a refusal", async () => {
    await openSettings({ chargeFault });

    await pressControl(/^Sync status/);

    expect(await screen.findByText(/isn't assigned to you/)).toBeOnTheScreen();
  });

  it("opens from Home's notice of a refusal", async () => {
    await openSettings({ chargeFault });
    await pressControl("Back");

    await pressControl("Open Sync status");

    expect(await screen.findByText(/isn't assigned to you/)).toBeOnTheScreen();
  });

  it("says when Sync now has no signal", async () => {
    const { services } = await openSettings();
    await pressControl(/^Sync status/);
    await act(async () => services.connectivity.setOnline(false));

    await pressControl("Sync now");

    expect(await screen.findByText("No signal. Syncing resumes by itself.")).toBeOnTheScreen();
  });

  it("says when Sync now leaves an item unsent", async () => {
    await openSettings({ chargeFault: { type: "unreachable" } });
    await pressControl(/^Sync status/);

    await pressControl("Sync now");

    expect(await screen.findByText("Not synced yet. Kerbline keeps trying.")).toBeOnTheScreen();
  });

  it("discards only the photo whose file is missing", async () => {
    const { api, services, session } = await openSettings({ chargeFault });
    await services.photoFiles.deleteDirectory(getPhotoDirectory(session.userId));
    api.clearFaults();
    await act(session.outbox.retryRefusedItems);
    await pressControl(/^Sync status/);

    await pressControl("Discard photo");

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
    expect(api.data.charges).toHaveLength(1);
  });

  it("retries a refused charge", async () => {
    const { api } = await openSettings({ chargeFault });
    await pressControl(/^Sync status/);
    api.clearFaults();

    await pressControl("Try again");

    expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
  });
});
