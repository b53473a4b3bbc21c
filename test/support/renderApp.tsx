import { act, cleanup, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { App } from "@/App";
import type { TabRoutes } from "@/navigation/routes";
import type { Services } from "@/services";

import { getSession, startTestRuntime } from "./testRuntime";
import { buildRecognisedLine } from "../factories/vehicles";
import type { FakeServices } from "../fakes/fakeServices";
import { fakeCamera, FakeCameraView, FakeMapView } from "../fakes/FakeViews";

interface RenderOptions {
  isOnDuty?: boolean;
  MapView?: Services["MapView"];
}

/**
 * Starts the whole app, lets a signed-in session attempt its first sync, and renders the first
 * screen. A second call with the same `services` is a restart.
 */
export async function renderApp(
  services: FakeServices,
  { isOnDuty = false, MapView = FakeMapView }: RenderOptions = {},
) {
  cleanup();
  const runtime = await startTestRuntime({ ...services, CameraView: FakeCameraView, MapView });
  if (isOnDuty) await getSession(runtime).shift.startShift();
  if (runtime.auth.getState().status === "signedIn") await getSession(runtime).syncNow();

  render(<App runtime={runtime} />);
  await screen.findAllByRole("heading");
  return runtime;
}

/** Waits for an enabled control and presses it. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Waits for a text field and replaces its text. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** React Navigation gives a tab the role `button` on iOS. */
export function pressTab(name: keyof TabRoutes): Promise<void> {
  return pressControl(new RegExp(`^${name}(,|$)`), Platform.OS === "ios" ? "button" : "tab");
}

/** Lets the open scanner take one frame of each of `texts`. */
export async function scanFrames(services: FakeServices, ...texts: string[]): Promise<void> {
  for (const text of texts) {
    services.textRecogniser.lines = [buildRecognisedLine(text)];
    await waitFor(() => expect(fakeCamera.finishFrame).not.toBeNull());
    await act(async () => fakeCamera.finishFrame?.());
  }
}
