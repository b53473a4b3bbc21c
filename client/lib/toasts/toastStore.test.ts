import { FakeClock } from "@test/fakes/FakeClock";

import { createToastStore, type Toast } from "./toastStore";

const MESSAGE_TOAST: Toast = { tone: "warning", message: "Already resolved", durationMs: 1000 };
const UNDO_TOAST: Toast = {
  tone: "success",
  message: "Resolved",
  action: { label: "Undo", onPress: vi.fn() },
  durationMs: 5000,
};

it("shows a message beside a toast with an action", () => {
  const toasts = createToastStore(new FakeClock());
  toasts.showToast(UNDO_TOAST);

  toasts.showToast(MESSAGE_TOAST);

  expect(toasts.getState()).toEqual({ toast: MESSAGE_TOAST, actionToast: UNDO_TOAST });
});

it("hides each toast after its own duration", () => {
  const deviceClock = new FakeClock();
  const toasts = createToastStore(deviceClock);
  toasts.showToast(UNDO_TOAST);
  toasts.showToast(MESSAGE_TOAST);

  deviceClock.advanceTime(1000);

  expect(toasts.getState()).toEqual({ toast: null, actionToast: UNDO_TOAST });
});
