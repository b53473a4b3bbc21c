import { FakeClock } from "@test/fakes/FakeClock";

import { CLOSED_TOAST_MS, createToastStore, type ToastStore } from "./toastStore";

const DURATION_MS = 5000;

let deviceClock: FakeClock;
let toasts: ToastStore;
beforeEach(() => {
  deviceClock = new FakeClock();
  toasts = createToastStore(deviceClock);
});

function showUndoToast(message: string) {
  const action = { label: "Undo", onPress: vi.fn() };
  toasts.showToast({ tone: "success", message, action, durationMs: DURATION_MS });
  return action.onPress;
}

it("keeps an action available when a message follows", () => {
  showUndoToast("First");

  toasts.showToast({ tone: "warning", message: "Already resolved" });

  expect(toasts.getState()).toMatchObject({
    toast: { message: "Already resolved" },
    actionToasts: [{ isClosed: false }],
  });
});

it("hides a message after its duration", () => {
  toasts.showToast({ tone: "warning", message: "Already resolved", durationMs: 1000 });

  deviceClock.advanceTime(1000);

  expect(toasts.getState().toast).toBeNull();
});

it("runs the action of an earlier toast while a later one shows", () => {
  const undoFirst = showUndoToast("First");
  showUndoToast("Second");

  toasts.pressAction(0);

  expect(undoFirst).toHaveBeenCalledOnce();
});

it("keeps a later toast at its index when an earlier one is removed", () => {
  showUndoToast("First");
  deviceClock.advanceTime(DURATION_MS - 1000);
  showUndoToast("Second");

  deviceClock.advanceTime(1000 + CLOSED_TOAST_MS + 100);

  expect(toasts.getState().actionToasts).toMatchObject([null, { message: "Second" }]);
});

it("ignores a press on an action that has just expired", () => {
  const undo = showUndoToast("First");
  deviceClock.advanceTime(DURATION_MS);

  toasts.pressAction(0);

  expect(undo).not.toHaveBeenCalled();
});

it("does not put a new action where one has just expired", () => {
  showUndoToast("First");
  deviceClock.advanceTime(DURATION_MS);

  showUndoToast("Second");

  expect(toasts.getState().actionToasts).toMatchObject([{ isClosed: true }, { message: "Second" }]);
});
