import { Alert, Appearance, AppState } from "react-native";

import { applyNativeAppearance, deviceAppLifecycle, deviceDialogs } from "./system";

jest.mock("react-native/Libraries/Utilities/Appearance", () => ({ setColorScheme: jest.fn() }));

function openConfirmation() {
  const alertSpy = jest.spyOn(Alert, "alert").mockImplementation();
  const answer = deviceDialogs.askConfirmation({
    title: "Sign out?",
    message: "Unsynced work will be lost.",
    confirmLabel: "Sign out",
    cancelLabel: "Cancel",
  });
  const [, , buttons, options] = alertSpy.mock.lastCall ?? [];
  return { answer, buttons, options };
}

describe("askConfirmation", () => {
  it.each([
    ["Sign out", true],
    ["Cancel", false],
  ])("answers a press on %s with %s", async (label, expectedAnswer) => {
    const { answer, buttons } = openConfirmation();

    buttons?.find((button) => button.text === label)?.onPress?.();

    expect(await answer).toBe(expectedAnswer);
  });

  it("answers false when Android's back button dismisses the dialog", async () => {
    const { answer, options } = openConfirmation();

    options?.onDismiss?.();

    expect(await answer).toBe(false);
  });
});

describe("onForeground", () => {
  it("calls the listener for the active state only", () => {
    const listener = jest.fn();
    deviceAppLifecycle.onForeground(listener);
    const emitAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

    for (const appState of ["inactive", "background", "active"] as const) emitAppState?.(appState);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe("applyNativeAppearance", () => {
  it.each([
    ["dark", "dark"],
    ["system", "unspecified"],
  ] as const)("sets the %s preference as the %s scheme", (appearance, expectedScheme) => {
    applyNativeAppearance({ appearance });

    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});
