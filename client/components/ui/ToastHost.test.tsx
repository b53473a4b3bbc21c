import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { RuntimeContext } from "@/context/RuntimeContext";
import { createToastStore } from "@/lib/toasts/toastStore";
import { HOUR_MS } from "@shared/rules/time";
import { FakeClock } from "@test/fakes/FakeClock";

import { TOAST_ACTION_DELAY_MS, ToastHost } from "./ToastHost";

function renderUndoToast() {
  const deviceClock = new FakeClock();
  const toasts = createToastStore(deviceClock);
  const onPress = jest.fn();
  render(
    <RuntimeContext value={{ toasts, services: { deviceClock } }}>
      <ToastHost />
    </RuntimeContext>,
  );
  const action = { label: "Undo", onPress };
  act(() =>
    toasts.showToast({ tone: "success", message: "Resolved", action, durationMs: HOUR_MS }),
  );
  return { deviceClock, onPress };
}

it("ignores a press on an action that has just appeared", () => {
  const { onPress } = renderUndoToast();

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(onPress).not.toHaveBeenCalled();
});

it("runs the action on a press after TOAST_ACTION_DELAY_MS", () => {
  const { deviceClock, onPress } = renderUndoToast();
  act(() => deviceClock.advanceTime(TOAST_ACTION_DELAY_MS));

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
