import { act, cleanup, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";

import { App } from "@/App";
import type { Session } from "@/lib/session/session";
import type { RootRoutes, TabRoutes } from "@/navigation/routes";
import type { Services } from "@/services";

import { getSession, startTestRuntime } from "./testRuntime";
import { buildRecognisedLine } from "../factories/vehicles";
import type { FakeServices } from "../fakes/fakeServices";
import { fakeCamera, FakeCameraView, FakeMapView } from "../fakes/FakeViews";

interface RenderOptions {
  isOnDuty?: boolean;
  MapView?: Services["MapView"];
  /** Runs after the first sync and before the first render. */
  seedSession?: (session: Session) => Promise<void>;
  /** The only screen in the stack. The default is Home. */
  route?: { name: keyof RootRoutes; params?: object };
}

/**
 * Starts the whole app, lets a signed-in session attempt its first sync, and renders the first
 * screen. A second call with the same `services` is a restart.
 */
export async function renderApp(
  services: FakeServices,
  { isOnDuty = false, MapView = FakeMapView, seedSession, route }: RenderOptions = {},
) {
  cleanup();
  const runtime = await startTestRuntime({ ...services, CameraView: FakeCameraView, MapView });
  if (isOnDuty) await getSession(runtime).shift.startShift();
  if (runtime.auth.getState().status === "signedIn") await getSession(runtime).syncNow();
  await seedSession?.(getSession(runtime));

  render(<App runtime={runtime} initialState={route && { routes: [route] }} />);
  // The app renders nothing until its fonts have loaded.
  await waitFor(() => expect(screen.root).toBeDefined());
  return runtime;
}

/** Starts the app on a tab, without rendering Home. */
export function renderTab(services: FakeServices, name: keyof TabRoutes, options?: RenderOptions) {
  return renderApp(services, { ...options, route: { name: "Tabs", params: { screen: name } } });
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
