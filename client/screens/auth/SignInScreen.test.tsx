import { act, screen, waitFor } from "@testing-library/react-native";

import { SECOND_MS } from "@shared/rules/time";
import { startSignInEndpoint } from "@shared/schemas/auth";
import { enterText, pressControl, renderApp } from "@test/support/renderApp";
import { createFakeApiDevice } from "@test/support/testDevice";

async function submitEmail({ api, services }, email = api.data.user.email) {
  await renderApp(services);
  await enterText("Email", email);
  await pressControl("Continue");
}

describe("SignInScreen", () => {
  it("opens Home as soon as the emailed code is entered", async () => {
    const device = createFakeApiDevice({ isSignedIn: false });
    await submitEmail(device);

    await enterText("Code", device.api.data.signInCode);

    expect(await screen.findByRole("heading", { name: /, Priya$/ })).toBeOnTheScreen();
  });

  it("still asks for the code after a restart", async () => {
    const device = createFakeApiDevice({ isSignedIn: false });
    await submitEmail(device);
    await screen.findByLabelText("Code");

    await renderApp(device.services);

    expect(screen.getByLabelText("Code")).toBeOnTheScreen();
  });

  it("shows a field error for an invalid email", async () => {
    await submitEmail(createFakeApiDevice({ isSignedIn: false }), "priya");

    expect(await screen.findByText("Enter a valid email address")).toBeOnTheScreen();
  });

  it("shows a retry message when the server is unreachable", async () => {
    const device = createFakeApiDevice({ isSignedIn: false });
    device.services.connectivity.setOnline(false);

    await submitEmail(device);

    expect(await screen.findByText(/Can't reach the server.*try again/)).toBeOnTheScreen();
  });

  it("says when the code is incorrect", async () => {
    const device = createFakeApiDevice({ isSignedIn: false });
    await submitEmail(device);
    device.api.data.signInCode = "111111";

    await enterText("Code", "222222");

    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  });

  it("clears an incorrect code", async () => {
    const device = createFakeApiDevice({ isSignedIn: false });
    await submitEmail(device);
    device.api.data.signInCode = "111111";

    await enterText("Code", "222222");

    await waitFor(() => expect(screen.getByLabelText("Code")).toHaveDisplayValue(""));
  });

  it("says when the phone holds unsynced work", async () => {
    const { services } = createFakeApiDevice({ isSignedIn: false });
    services.storage.values.set("user:other-user:outbox:item", "{}");

    await renderApp(services);

    expect(screen.getByText("This phone holds unsynced work")).toBeOnTheScreen();
  });

  it("can resend the code after 30 seconds", async () => {
    const device = createFakeApiDevice({ isSignedIn: false });
    await submitEmail(device);
    await screen.findByLabelText("Code");
    act(() => device.services.deviceClock.advanceTime(31 * SECOND_MS));

    await pressControl("Resend code");

    expect(await screen.findByText("New code sent")).toBeOnTheScreen();
    expect(device.api.countRequests(startSignInEndpoint)).toBe(2);
  });
});
